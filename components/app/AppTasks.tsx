import { useDamagedDataNotice } from '@/hooks/damage-notice';
import { useGuardTasks } from '@/hooks/guard-tasks';
import { usePrayerTasks } from '@/hooks/prayer-tasks';
import { usePushTasks } from '@/hooks/push-tasks';

/** Runs the work that belongs to no screen, for as long as the main activity exists. */
export function AppTasks(): null {
  useDamagedDataNotice();
  useGuardTasks();
  usePrayerTasks();
  usePushTasks();
  return null;
}
