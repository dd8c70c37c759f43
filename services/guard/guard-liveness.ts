import type { Clock } from '@/types/clock';
import { SECOND_MS } from '@/utils/local-date';

const MAXIMUM_RUN_AGE_MS = 10 * SECOND_MS;

/** Takes the absolute age of `lastRunAt`, because an old run lies in the future after the clock is set back. */
export function isRecentRun(clock: Clock, lastRunAt: number | null): boolean {
  return lastRunAt !== null && Math.abs(clock.getNowMs() - lastRunAt) <= MAXIMUM_RUN_AGE_MS;
}
