import { countBy, groupBy, isEqual, mapValues, pick, sum, uniqBy } from 'es-toolkit';

import type { AppServices } from '@/types/app-services';
import type { DailyUsage, GuardEvent } from '@/types/guard';
import { LIMIT_CATEGORIES, type ActivityCategory } from '@/types/limits';
import type { RecordEntries } from '@/types/storage';
import { createKeyedObject } from '@/utils/keyed-object';
import {
  addDays,
  getStartOfDayMs,
  getToday,
  listDates,
  MINUTE_MS,
  toLocalDate,
  type LocalDate,
} from '@/utils/local-date';

import { activityDays, MAXIMUM_DAILY_REMINDER_COUNT, usageArchiveDateRecord } from './activity-records';

export const WEEK_DAY_COUNT = 7;

type StoredDay = typeof activityDays.defaultValue;

export interface ActivityDay {
  date: LocalDate;
  minutes: Record<ActivityCategory, number>;
  /** The sum of `minutes`. */
  totalMinutes: number;
  outcomeCounts: Record<StoredDay['reminders'][number]['outcome'], number>;
}

export function toWholeMinutes(durationMs: number): number {
  return Math.floor(durationMs / MINUTE_MS);
}

/** Takes the larger total, because imported history can exceed what this phone's guard has seen. */
function mergeUsage(day: StoredDay, usage: DailyUsage): StoredDay {
  const mergedMs = createKeyedObject(LIMIT_CATEGORIES, (category) =>
    Math.max(day.durationsMs[category], usage.durationsMs[category]),
  );
  const durationsMs = { ...day.durationsMs, ...mergedMs };
  return isEqual(durationsMs, day.durationsMs) ? day : { ...day, durationsMs };
}

/** Returns the seven days that end on `endDate`, oldest first. */
export async function getActivityWeek(
  { repository, screenGuard }: AppServices,
  endDate: LocalDate,
): Promise<ActivityDay[]> {
  const startDate = addDays(endDate, 1 - WEEK_DAY_COUNT);
  const guardDays = await screenGuard.getDailyUsage(startDate, endDate);
  return Promise.all(
    listDates(startDate, WEEK_DAY_COUNT).map(async (date) => {
      const storedDay = await repository.read(activityDays.getRecord(date));
      const day = guardDays.filter((usage) => usage.date === date).reduce(mergeUsage, storedDay);
      const minutes = mapValues(day.durationsMs, toWholeMinutes);
      const { closed = 0, grace = 0, abandoned = 0 } = countBy(day.reminders, (reminder) => reminder.outcome);
      return { date, minutes, totalMinutes: sum(Object.values(minutes)), outcomeCounts: { closed, grace, abandoned } };
    }),
  );
}

/**
 * Copies the guard's totals into storage, where they outlive the guard's 400 days. The current usage day is left out,
 * because a change of the clock or time zone moves it to another date and the copy would count it twice.
 */
export async function archiveUsage({ repository, screenGuard }: AppServices): Promise<void> {
  const { date: currentDate } = await screenGuard.getUsageDay();
  const archiveDate = await repository.read(usageArchiveDateRecord);
  // An `archiveDate` in the future was stored under a wrong clock, and says nothing about the dates before it.
  const startDate = archiveDate <= currentDate ? archiveDate : usageArchiveDateRecord.defaultValue;
  for (const usage of await screenGuard.getDailyUsage(startDate, currentDate)) {
    if (usage.date === currentDate) continue;
    await repository.update(activityDays.getRecord(usage.date), (day) => mergeUsage(day, usage));
  }
  await repository.update(usageArchiveDateRecord, () => currentDate);
}

/** Returns the record of the current usage day with the guard's totals, or no entry while the guard has none. */
export async function readCurrentUsageEntries({ repository, screenGuard }: AppServices): Promise<RecordEntries> {
  const { date } = await screenGuard.getUsageDay();
  const [usage] = await screenGuard.getDailyUsage(date, date);
  const record = activityDays.getRecord(date);
  return usage ? { [record.key]: mergeUsage(await repository.read(record), usage) } : {};
}

/** Adds the `durationMs` that end now to the worship time, split at local midnight. */
export async function addWorshipTime({ clock, repository }: AppServices, durationMs: number): Promise<void> {
  const today = getToday(clock);
  const todayMs = Math.min(durationMs, clock.getNowMs() - getStartOfDayMs(today, clock.getTimeZone()));
  const durationByDate = { [addDays(today, -1)]: durationMs - todayMs, [today]: todayMs };
  for (const [date, addedMs] of Object.entries(durationByDate)) {
    if (addedMs <= 0) continue;
    await repository.update(activityDays.getRecord(date), (day) => ({
      ...day,
      durationsMs: { ...day.durationsMs, worship: day.durationsMs.worship + addedMs },
    }));
  }
}

/** Stores the reminder outcomes among `events`. An event that is already stored is ignored. */
export async function storeReminderEvents({ clock, repository }: AppServices, events: GuardEvent[]): Promise<void> {
  const reminders = events
    .filter((event) => event.type === 'reminderEnded')
    .map((event) => pick(event, ['id', 'at', 'category', 'tapCount', 'outcome']));
  const remindersByDate = groupBy(reminders, (reminder) => toLocalDate(reminder.at, clock.getTimeZone()));
  for (const [date, newReminders] of Object.entries(remindersByDate)) {
    await repository.update(activityDays.getRecord(date), (day) => ({
      ...day,
      reminders: uniqBy([...day.reminders, ...newReminders], ({ id }) => id).slice(-MAXIMUM_DAILY_REMINDER_COUNT),
    }));
  }
}
