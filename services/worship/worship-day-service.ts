import { union, without } from 'es-toolkit';

import type { AppServices } from '@/types/app-services';
import { MATSURAT_PERIODS, type MatsuratPeriod } from '@/types/matsurat';
import { PRAYERS, type Prayer } from '@/types/prayer';
import type { LocalDate } from '@/utils/local-date';

import { worshipDays, type Practice, type WorshipDay } from './worship-records';

export interface WorshipProgress {
  doneCount: number;
  totalCount: number;
}

function setMembership<Item>(items: Item[], item: Item, isMember: boolean): Item[] {
  return isMember ? union(items, [item]) : without(items, item);
}

export function markPrayer(day: WorshipDay, prayer: Prayer, isDone: boolean): WorshipDay {
  return { ...day, prayers: setMembership(day.prayers, prayer, isDone) };
}

export function markPractice(day: WorshipDay, practiceId: string, isDone: boolean): WorshipDay {
  return { ...day, practiceIds: setMembership(day.practiceIds, practiceId, isDone) };
}

export function markMatsurat(day: WorshipDay, period: MatsuratPeriod, isDone: boolean): WorshipDay {
  return { ...day, [period]: { ...day[period], isDone } };
}

export function markExcused(day: WorshipDay, isExcused: boolean): WorshipDay {
  return { ...day, isExcused };
}

/** Counts the five prayers, both Al-Ma'tsurat periods and `practices`, which are the ones that apply to the day. */
export function calculateProgress(day: WorshipDay, practices: Practice[]): WorshipProgress {
  const doneStates = [
    ...PRAYERS.map((prayer) => day.prayers.includes(prayer)),
    ...MATSURAT_PERIODS.map((period) => day[period].isDone),
    ...practices.map((practice) => day.practiceIds.includes(practice.id)),
  ];
  return { doneCount: doneStates.filter(Boolean).length, totalCount: doneStates.length };
}

export async function setPrayerDone(
  services: AppServices,
  date: LocalDate,
  prayer: Prayer,
  isDone: boolean,
): Promise<void> {
  await services.repository.update(worshipDays.getRecord(date), (day) => markPrayer(day, prayer, isDone));
}
