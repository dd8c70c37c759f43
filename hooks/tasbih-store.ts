import type { UseQueryResult } from '@tanstack/react-query';

import { countTap, getCount, isAtTarget, resetCount, undoReset } from '@/services/tasbih/tasbih-counter';
import { tasbihRecord, type Tasbih } from '@/services/tasbih/tasbih-records';

import { useToday } from './clock-store';
import { useTranslation } from './preferences-provider';
import { useGetLatestValue, useRecordUpdate } from './record-update';
import { useRecord } from './service-query';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

export function useTasbih(): UseQueryResult<Tasbih> {
  return useRecord(tasbihRecord);
}

export function useCountTap(): () => void {
  const { system } = useServices();
  const today = useToday();
  const getTasbih = useGetLatestValue(tasbihRecord);
  const updateTasbih = useRecordUpdate(tasbihRecord);
  return () => {
    system.playHaptic(isAtTarget(countTap(getTasbih(), today)) ? 'success' : 'tap');
    updateTasbih((tasbih) => countTap(tasbih, today));
  };
}

export function useResetTasbih(): () => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getTasbih = useGetLatestValue(tasbihRecord);
  const updateTasbih = useRecordUpdate(tasbihRecord);
  return () => {
    const tasbihBeforeReset = getTasbih();
    const restoreCount = (): void => updateTasbih((tasbih) => undoReset(tasbih, tasbihBeforeReset));
    updateTasbih(resetCount, () =>
      showSnackbar({
        message: t('tasbih.wasReset', { total: getCount(tasbihBeforeReset) }),
        action: { label: t('common.undo'), onPress: restoreCount },
      }),
    );
  };
}

export function useConfigureTasbih(): (changes: Partial<Pick<Tasbih, 'phraseId' | 'target'>>) => void {
  const updateTasbih = useRecordUpdate(tasbihRecord);
  return (changes) => updateTasbih((tasbih) => ({ ...tasbih, ...changes }));
}
