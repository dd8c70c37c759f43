import type { AppServices } from '@/types/app-services';
import type { ProtectionPolicy } from '@/types/guard';

export async function getProtectionPolicy(_services: AppServices): Promise<ProtectionPolicy | null> {
  return null;
}
