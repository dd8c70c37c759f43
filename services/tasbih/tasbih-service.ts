import type { Repository } from '@/types/storage';
import { addDays, listDates, type LocalDate } from '@/utils/local-date';

import { getDayTotal } from './tasbih-counter';
import { tasbihDays, tasbihRecord, type DayTotal, type Tasbih } from './tasbih-records';

const RECENT_DAY_COUNT = 7;

function hasTotalOfOtherDate(tasbih: Tasbih, date: LocalDate): boolean {
  return tasbih.dayTotal !== null && tasbih.dayTotal.date !== date;
}

async function archiveDayTotal(repository: Repository, { dayTotal, target }: Tasbih): Promise<void> {
  if (dayTotal) await repository.update(tasbihDays.getRecord(dayTotal.date), () => ({ count: dayTotal.count, target }));
}

/**
 * Applies `updateValue` with one read and one write, except that the first update on `date` archives the previous
 * `dayTotal` beforehand. Archiving is idempotent, so concurrent updates or a failed write cannot lose or double a total.
 */
export async function updateTasbih(
  repository: Repository,
  date: LocalDate,
  updateValue: (tasbih: Tasbih) => Tasbih,
): Promise<Tasbih> {
  const storedTasbih = await repository.update(tasbihRecord, (tasbih) =>
    hasTotalOfOtherDate(tasbih, date) ? tasbih : updateValue(tasbih),
  );
  if (!hasTotalOfOtherDate(storedTasbih, date)) return storedTasbih;

  await archiveDayTotal(repository, storedTasbih);
  // Above 0 when a change of time zone or clock returns to an archived date.
  const { count: archivedCount } = await repository.read(tasbihDays.getRecord(date));
  return repository.update(tasbihRecord, (tasbih) =>
    updateValue({ ...tasbih, dayTotal: { date, count: getDayTotal(tasbih, date, archivedCount) } }),
  );
}

/** Lists the totals of the `RECENT_DAY_COUNT` dates up to `today`, latest first. */
export async function listRecentTotals(repository: Repository, today: LocalDate): Promise<DayTotal[]> {
  const tasbih = await repository.read(tasbihRecord);
  const dates = listDates(addDays(today, 1 - RECENT_DAY_COUNT), RECENT_DAY_COUNT).reverse();
  return Promise.all(
    dates.map(async (date) => {
      const { count: archivedCount } = await repository.read(tasbihDays.getRecord(date));
      return { date, count: getDayTotal(tasbih, date, archivedCount) };
    }),
  );
}
