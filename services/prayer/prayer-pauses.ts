import type { AppServices } from '@/types/app-services';
import type { PrayerPause } from '@/types/guard';

export async function listPrayerPauses(_services: AppServices): Promise<PrayerPause[]> {
  return [];
}
