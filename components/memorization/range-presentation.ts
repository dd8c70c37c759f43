import type { Href } from 'expo-router';

import { useGetSurahName } from '@/hooks/quran-store';
import type { TextMode } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';

export function getSessionHref({ surah, fromAyah, toAyah }: VerseRange, textMode: TextMode = 'shown'): Href {
  return { pathname: '/memorize', params: { surah, fromAyah, toAyah, text: textMode } };
}

/** Returns the verses of `range` as "1–4", or as "255" for a single verse. */
export function formatVerses({ fromAyah, toAyah }: VerseRange): string {
  return fromAyah === toAyah ? String(fromAyah) : `${fromAyah}–${toAyah}`;
}

/** Rounds `score` to a whole percentage that is 100 only when every word is correct. */
export function formatScore(score: number): string {
  return `${score < 100 ? Math.min(99, Math.round(score)) : 100}%`;
}

/** Returns a function that labels a range as "Al-Ikhlas 1–4". */
export function useGetRangeLabel(): (range: VerseRange) => string {
  const getSurahName = useGetSurahName();
  return (range) => `${getSurahName(range.surah)} ${formatVerses(range)}`;
}
