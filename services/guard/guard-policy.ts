import type { AppServices } from '@/types/app-services';

export async function syncGuardPolicy(_services: AppServices): Promise<void> {}
