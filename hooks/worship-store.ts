import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { insertPractice, listPracticesOnDate, removePractice } from '@/services/worship/practices';
import { calculateProgress, type WorshipProgress } from '@/services/worship/worship-day-service';
import {
  MAXIMUM_PRACTICE_COUNT,
  practicesRecord,
  worshipDays,
  type Practice,
  type WorshipDay,
} from '@/services/worship/worship-records';
import type { LocalDate } from '@/utils/local-date';

import { useTranslation } from './preferences-provider';
import { useGetLatestValue, useRecordUpdate } from './record-update';
import { useServiceMutation } from './service-mutation';
import { useRecord } from './service-query';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

export function useWorshipDay(date: LocalDate): UseQueryResult<WorshipDay> {
  return useRecord(worshipDays.getRecord(date));
}

export function usePractices(): UseQueryResult<Practice[]> {
  return useRecord(practicesRecord);
}

export type MarkDay = (updateDay: (day: WorshipDay) => WorshipDay) => void;

export function useMarkDay(date: LocalDate): MarkDay {
  const { system } = useServices();
  const updateRecord = useRecordUpdate(worshipDays.getRecord(date));
  return (updateDay) => {
    system.playHaptic('selection');
    updateRecord(updateDay);
  };
}

/** Undefined until both records are read. */
export function useDayProgress(
  date: LocalDate,
  today: LocalDate,
): (WorshipProgress & { isExcused: boolean }) | undefined {
  const { data: day } = useWorshipDay(date);
  const { data: practices } = usePractices();
  if (!day || !practices) return undefined;
  return { ...calculateProgress(day, listPracticesOnDate(practices, date, today)), isExcused: day.isExcused };
}

/** Adds or replaces a practice. It is not optimistic and shows no message, because the form stays open on a failure. */
export function useSavePractice(): UseMutationResult<Practice[], Error, Practice> {
  return useServiceMutation(
    ({ repository }, practice: Practice) =>
      repository.update(practicesRecord, (practices) => {
        const index = practices.findIndex(({ id }) => id === practice.id);
        return insertPractice(practices, practice, index === -1 ? practices.length : index);
      }),
    { getErrorMessage: () => null },
  );
}

/** Returns a function that runs `action` if one more practice fits, and otherwise tells the user the limit. */
export function useRunIfPracticeFits(): (action: () => void) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getPractices = useGetLatestValue(practicesRecord);
  return (action) => {
    if (getPractices().length < MAXIMUM_PRACTICE_COUNT) action();
    else showSnackbar({ message: t('worship.practices.limitReached', { maximum: MAXIMUM_PRACTICE_COUNT }) });
  };
}

export function useDeletePractice(): (practice: Practice) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getPractices = useGetLatestValue(practicesRecord);
  const updatePractices = useRecordUpdate(practicesRecord);
  const runIfPracticeFits = useRunIfPracticeFits();

  return (practice) => {
    const index = getPractices().findIndex(({ id }) => id === practice.id);
    const restorePractice = (): void => updatePractices((practices) => insertPractice(practices, practice, index));
    updatePractices(
      (practices) => removePractice(practices, practice.id),
      () =>
        showSnackbar({
          message: t('worship.practices.deleted', { title: practice.title }),
          action: { label: t('common.undo'), onPress: () => runIfPracticeFits(restorePractice) },
        }),
    );
  };
}
