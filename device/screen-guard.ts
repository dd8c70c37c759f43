import type { ScreenGuard } from '@/types/guard';

export function createScreenGuard(): ScreenGuard {
  throw new Error('createScreenGuard is not implemented');
}
