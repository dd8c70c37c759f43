import type { PushService } from '@/types/push';

import type { PhoneState } from './phone-state';

export function createFakePushService(_state: PhoneState): PushService {
  return {} as PushService;
}
