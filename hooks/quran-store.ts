import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { type JuzSummary, listJuzSummaries } from '@/services/quran/juz-summaries';
import { getReaderContent, listVersesByReference, type ReaderContent } from '@/services/quran/quran-content';
import { listSurahs } from '@/services/quran/surah-search';
import { formatVerseReference, type VerseReference } from '@/services/quran/verse-reference';
import { getSurahName } from '@/services/quran/verse-text';
import type { AyahRow, SurahRow } from '@/types/content';

import { useTranslation } from './preferences-provider';
import { useServiceQuery } from './service-query';

export function useSurahs(): UseQueryResult<SurahRow[]> {
  return useServiceQuery(['quran', 'surahs'], ({ contentDatabase }) => listSurahs(contentDatabase));
}

/** Returns a function that names a surah in the app's language; it returns "" until the surahs are read. */
export function useGetSurahName(): (surah: number) => string {
  const { data: surahs } = useSurahs();
  const { language } = useTranslation();
  return (surah) => {
    const row = surahs?.[surah - 1];
    return row ? getSurahName(row, language) : '';
  };
}

/** Returns a function that labels a verse as "Al-Baqarah 2:255". */
export function useGetVerseLabel(): (verse: VerseReference) => string {
  const getName = useGetSurahName();
  return (verse) => `${getName(verse.surah)} ${formatVerseReference(verse)}`.trim();
}

export function useJuzSummaries(): UseQueryResult<JuzSummary[]> {
  return useServiceQuery(['quran', 'juz'], ({ contentDatabase }) => listJuzSummaries(contentDatabase));
}

export function useReaderContent(surah: number): UseQueryResult<ReaderContent> {
  return useServiceQuery(['quran', 'reader', surah], ({ contentDatabase }) => getReaderContent(contentDatabase, surah));
}

export function useVerses(references: VerseReference[]): UseQueryResult<AyahRow[]> {
  return useServiceQuery(
    ['quran', 'verses', references.map(formatVerseReference)],
    ({ contentDatabase }) => listVersesByReference(contentDatabase, references),
    { placeholderData: keepPreviousData },
  );
}
