import type { AppServices } from '@/types/app-services';

export function registerBackgroundHandlers(_services: AppServices): void {}
