import { mapValues } from 'es-toolkit';

import type { DailyUsage, LimitCategory, UsageDay } from '@/types/guard';

type Durations = DailyUsage['durationsMs'];

export interface UsageLedger {
  dayIndex: number;
  day: UsageDay;
  /** The usage days that have ended, by date. */
  history: Record<string, Durations>;
}

export const NO_USAGE: Durations = { social: 0, messaging: 0, games: 0 };

export function createLedger(date: string, dayIndex = 0, history: UsageLedger['history'] = {}): UsageLedger {
  return { dayIndex, day: { id: `${dayIndex}:${date}`, date, durationsMs: NO_USAGE }, history };
}

export function addUsage(ledger: UsageLedger, categories: LimitCategory[], durationMs: number): UsageLedger {
  const durationsMs = mapValues(ledger.day.durationsMs, (totalMs, category) =>
    categories.includes(category) ? totalMs + durationMs : totalMs,
  );
  return { ...ledger, day: { ...ledger.day, durationsMs } };
}

/** Returns the history including the current usage day. */
export function getTotalsByDate({ day, history }: UsageLedger): UsageLedger['history'] {
  const earlierDurations = history[day.date] ?? NO_USAGE;
  const durationsMs = mapValues(day.durationsMs, (totalMs, category) => totalMs + earlierDurations[category]);
  return Object.values(durationsMs).some((totalMs) => totalMs > 0) ? { ...history, [day.date]: durationsMs } : history;
}

export function startNextDay(ledger: UsageLedger, date: string): UsageLedger {
  return createLedger(date, ledger.dayIndex + 1, getTotalsByDate(ledger));
}

export function moveDay(ledger: UsageLedger, date: string): UsageLedger {
  return { ...ledger, day: { ...ledger.day, date } };
}

/** Replaces the totals of `date`. */
export function setUsage(ledger: UsageLedger, date: string, durationsMs: Durations): UsageLedger {
  if (date === ledger.day.date) return { ...ledger, day: { ...ledger.day, durationsMs } };
  return { ...ledger, history: { ...ledger.history, [date]: durationsMs } };
}
