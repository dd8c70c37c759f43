import { router } from 'expo-router';

import type { VerseReference } from '@/services/quran/verse-reference';

export function openReader({ surah, ayah }: VerseReference): void {
  router.push({ pathname: '/reader', params: { surah, ayah } });
}

/** Moves the open reader to `verse`, without adding to the history. */
export function moveReader({ surah, ayah }: VerseReference): void {
  router.setParams({ surah, ayah });
}
