import type { MatsuratProgress } from '@/services/worship/worship-records';
import type { Clock } from '@/types/clock';
import type { MatsuratItem, MatsuratPeriod } from '@/types/matsurat';
import { toTimeOfDay } from '@/utils/local-date';

const NOON_HOUR = 12;

export function getCurrentPeriod(clock: Clock): MatsuratPeriod {
  return toTimeOfDay(clock.getNowMs(), clock.getTimeZone()).hour < NOON_HOUR ? 'morning' : 'evening';
}

export function isReadingFinished(progress: MatsuratProgress): boolean {
  return progress.isDone && progress.position === null;
}

/** Returns the index of the open item, or of the next one when `items` is an edition that omits it. */
export function getItemIndex(progress: MatsuratProgress, items: MatsuratItem[]): number {
  const index = items.findIndex((item) => item.position >= (progress.position ?? 1));
  return index === -1 ? items.length - 1 : index;
}

export function getTapCount(progress: MatsuratProgress, item: MatsuratItem): number {
  return progress.tapCounts[item.position - 1] ?? 0;
}

export function openItem(progress: MatsuratProgress, item: MatsuratItem): MatsuratProgress {
  return { ...progress, position: item.position };
}

/** Returns whether one more tap completes the open item. */
export function isLastTap(progress: MatsuratProgress, items: MatsuratItem[]): boolean {
  const item = items[getItemIndex(progress, items)]!;
  return getTapCount(progress, item) + 1 >= item.repeatCount;
}

/** Counts one recitation. A completed item opens the next one, and the last item finishes the reading. */
export function countRecitation(progress: MatsuratProgress, items: MatsuratItem[]): MatsuratProgress {
  if (isReadingFinished(progress)) return progress;
  const index = getItemIndex(progress, items);
  const item = items[index]!;
  const nextItem = isLastTap(progress, items) ? items[index + 1] : item;
  if (!nextItem) return { isDone: true, position: null, tapCounts: [] };

  const length = Math.max(progress.tapCounts.length, item.position);
  const tapCounts = Array.from({ length }, (_, countIndex) => progress.tapCounts[countIndex] ?? 0);
  tapCounts[item.position - 1] = Math.min(getTapCount(progress, item) + 1, item.repeatCount);
  return { ...progress, position: nextItem.position, tapCounts };
}
