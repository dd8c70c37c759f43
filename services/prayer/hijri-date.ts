import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';

import type { LocalDate } from '@/utils/local-date';

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhul Hijjah). */
  month: number;
  day: number;
}

/** Converts `date` to the Umm al-Qura calendar. A positive `adjustmentDays` gives a later Hijri date. */
export function toHijriDate(date: LocalDate, adjustmentDays = 0): HijriDate {
  const { year, month, day } = toCalendar(parseDate(date).add({ days: adjustmentDays }), new IslamicUmalquraCalendar());
  return { year, month, day };
}
