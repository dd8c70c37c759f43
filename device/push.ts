import type { PushService } from '@/types/push';
import type { AppServices } from '@/types/app-services';

export function createPushService(_services: Omit<AppServices, 'push'>): PushService {
  throw new Error('createPushService is not implemented');
}
