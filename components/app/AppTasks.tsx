import { useEffect } from 'react';

import { useGuardTasks } from '@/hooks/guard-tasks';
import { usePrayerTasks } from '@/hooks/prayer-tasks';
import { useTranslation } from '@/hooks/preferences-provider';
import { usePushTasks } from '@/hooks/push-tasks';
import { useServices } from '@/hooks/services-provider';
import { useSnackbar } from '@/hooks/snackbar-provider';

function useDamagedDataNotice(): void {
  const { repository } = useServices();
  const { showSnackbar } = useSnackbar();
  const { t } = useTranslation();
  useEffect(
    () =>
      repository.subscribe((event) => {
        if (event.type === 'damaged') showSnackbar({ message: t('common.damagedData') });
      }),
    [repository, showSnackbar, t],
  );
}

/** Runs the work that belongs to no screen, for as long as the main activity exists. */
export function AppTasks(): null {
  useDamagedDataNotice();
  useGuardTasks();
  usePrayerTasks();
  usePushTasks();
  return null;
}
