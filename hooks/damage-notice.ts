import { useEffect } from 'react';

import { unreportedDamageRecord } from '@/services/storage/damage-records';

import { useIsForeground } from './lifecycle-store';
import { useTranslation } from './preferences-provider';
import { useRecord } from './service-query';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

/** Tells the user that a damaged record was reset, also when that happened while the app was closed. */
export function useDamagedDataNotice(): void {
  const { repository, system } = useServices();
  const { showSnackbar } = useSnackbar();
  const { t } = useTranslation();
  const isForeground = useIsForeground();
  const hasUnreportedDamage = useRecord(unreportedDamageRecord).data;

  useEffect(() => {
    if (!isForeground || !hasUnreportedDamage) return;
    showSnackbar({ message: t('common.damagedData') });
    repository.remove(unreportedDamageRecord).catch(system.logError);
  }, [hasUnreportedDamage, isForeground, repository, showSnackbar, system, t]);
}
