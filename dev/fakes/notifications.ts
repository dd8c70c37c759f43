import type { Notifications } from '@/types/notifications';

import type { PhoneState } from './phone-state';

export function createFakeNotifications(_state: PhoneState): Notifications {
  return {} as Notifications;
}
