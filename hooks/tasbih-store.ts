import type { UseQueryResult } from '@tanstack/react-query';

import { countTap, getCount, getDayTotal, isAtTarget, resetCount, undoReset } from '@/services/tasbih/tasbih-counter';
import { tasbihDays, tasbihRecord, type DayTotal, type Tasbih } from '@/services/tasbih/tasbih-records';
import { listRecentTotals, updateTasbih } from '@/services/tasbih/tasbih-service';
import type { LocalDate } from '@/utils/local-date';

import { useToday } from './clock-store';
import { useTranslation } from './preferences-provider';
import { useGetLatestValue } from './record-update';
import { useServiceMutation } from './service-mutation';
import { useRecord, useServiceQuery } from './service-query';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

type UpdateValue = (tasbih: Tasbih) => Tasbih;

export function useTasbih(): UseQueryResult<Tasbih> {
  return useRecord(tasbihRecord);
}

export function useTodayTotal(tasbih: Tasbih): number {
  const today = useToday();
  const { data: archivedDay } = useRecord(tasbihDays.getRecord(today));
  return getDayTotal(tasbih, today, archivedDay?.count);
}

export function useRecentTotals(): UseQueryResult<DayTotal[]> {
  const today = useToday();
  return useServiceQuery(['tasbihTotals', today], ({ repository }) => listRecentTotals(repository, today), {
    dependsOn: [tasbihRecord, tasbihDays],
    gcTime: 0,
  });
}

/** Returns a function that updates the tasbih optimistically. `onSaved` runs after the write. */
function useChangeTasbih(): (updateValue: UpdateValue, onSaved?: () => void) => void {
  const today = useToday();
  const { mutate } = useServiceMutation(
    ({ repository }, change: { date: LocalDate; updateValue: UpdateValue }) =>
      updateTasbih(repository, change.date, change.updateValue),
    { getOptimisticUpdate: ({ updateValue }) => ({ record: tasbihRecord, updateValue }) },
  );
  return (updateValue, onSaved) => mutate({ date: today, updateValue }, { onSuccess: onSaved });
}

export function useCountTap(): () => void {
  const { system } = useServices();
  const today = useToday();
  const getTasbih = useGetLatestValue(tasbihRecord);
  const changeTasbih = useChangeTasbih();
  return () => {
    system.playHaptic(isAtTarget(countTap(getTasbih(), today)) ? 'success' : 'tap');
    changeTasbih((tasbih) => countTap(tasbih, today));
  };
}

export function useResetTasbih(): () => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getTasbih = useGetLatestValue(tasbihRecord);
  const changeTasbih = useChangeTasbih();
  return () => {
    const tasbihBeforeReset = getTasbih();
    const restoreCount = (): void => changeTasbih((tasbih) => undoReset(tasbih, tasbihBeforeReset));
    changeTasbih(resetCount, () =>
      showSnackbar({
        message: t('tasbih.wasReset', { total: getCount(tasbihBeforeReset) }),
        action: { label: t('common.undo'), onPress: restoreCount },
      }),
    );
  };
}

export function useConfigureTasbih(): (changes: Partial<Pick<Tasbih, 'phraseId' | 'target'>>) => void {
  const changeTasbih = useChangeTasbih();
  return (changes) => changeTasbih((tasbih) => ({ ...tasbih, ...changes }));
}
