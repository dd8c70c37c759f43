import type { Notifications } from '@/types/notifications';

export function createNotifications(): Notifications {
  throw new Error('createNotifications is not implemented');
}
