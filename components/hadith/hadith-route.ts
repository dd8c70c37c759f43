import { router } from 'expo-router';

import type { HadithRow } from '@/types/hadith';

export function openHadith({ collection, number }: Pick<HadithRow, 'collection' | 'number'>): void {
  router.push(`/hadith/${collection}/${number}`);
}
