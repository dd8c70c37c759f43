import { IslamicUmalquraCalendar, parseDate, toCalendar } from '@internationalized/date';

import type { LocalDate } from '@/utils/local-date';

const HIJRI_MONTHS = [
  'muharram',
  'safar',
  'rabiAlAwwal',
  'rabiAlAkhir',
  'jumadaAlUla',
  'jumadaAlAkhirah',
  'rajab',
  'shaban',
  'ramadan',
  'shawwal',
  'dhulQadah',
  'dhulHijjah',
] as const;

type HijriMonth = (typeof HIJRI_MONTHS)[number];

interface HijriDate {
  year: number;
  month: HijriMonth;
  day: number;
}

/** Converts `date` to the Umm al-Qura calendar. A positive `adjustmentDays` gives a later Hijri date. */
export function toHijriDate(date: LocalDate, adjustmentDays = 0): HijriDate {
  const { year, month, day } = toCalendar(parseDate(date).add({ days: adjustmentDays }), new IslamicUmalquraCalendar());
  return { year, month: HIJRI_MONTHS[month - 1] as HijriMonth, day };
}
