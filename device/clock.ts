import type { Clock } from '@/types/clock';

export function createClock(): Clock {
  throw new Error('createClock is not implemented');
}
