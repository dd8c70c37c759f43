import type { AppServices } from '@/types/app-services';
import type { GuardEvent } from '@/types/guard';

export async function storeProtectionEvents(_services: AppServices, _events: GuardEvent[]): Promise<void> {}
