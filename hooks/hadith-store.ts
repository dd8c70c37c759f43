import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { searchCollection } from '@/services/hadith/collection-search';
import {
  countHadith,
  findHadithByNumber,
  formatSharedHadith,
  getDailyHadith,
  listHadith,
} from '@/services/hadith/hadith-content';
import type { HadithCollection, HadithRow, HadithSummary } from '@/types/hadith';

import { useToday } from './clock-store';
import { usePreferences, useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useServiceQuery } from './service-query';

export function useHadithCounts(): UseQueryResult<{ collection: HadithCollection; count: number }[]> {
  return useServiceQuery(['hadith', 'counts'], ({ contentDatabase }) => countHadith(contentDatabase));
}

export function useDailyHadith(): UseQueryResult<HadithRow> {
  const today = useToday();
  return useServiceQuery(['hadith', 'daily', today], ({ contentDatabase }) => getDailyHadith(contentDatabase, today));
}

export function useHadithList(collection: HadithCollection): UseQueryResult<HadithSummary[]> {
  const { translationLanguage } = usePreferences();
  return useServiceQuery(['hadith', 'list', collection, translationLanguage], ({ contentDatabase }) =>
    listHadith(contentDatabase, collection, translationLanguage),
  );
}

/** Null when `collection` has no such number. While the next hadith loads, the previous one stays. */
export function useHadith(collection: HadithCollection, number: number): UseQueryResult<HadithRow | null> {
  return useServiceQuery(
    ['hadith', 'text', collection, number],
    ({ contentDatabase }) => findHadithByNumber(contentDatabase, collection, number),
    { placeholderData: keepPreviousData },
  );
}

/** The rows of `hadiths`, which is all of `collection`, that match `query`. A blank query matches every row. */
export function useHadithMatches(
  collection: HadithCollection,
  hadiths: HadithSummary[],
  query: string,
): UseQueryResult<HadithSummary[]> {
  const { translationLanguage } = usePreferences();
  return useServiceQuery(
    ['hadith', 'matches', collection, translationLanguage, query],
    async ({ contentDatabase }) => {
      if (query === '') return hadiths;
      const numbers = await searchCollection(contentDatabase, collection, query, translationLanguage);
      return numbers.flatMap((number) => hadiths.find((hadith) => hadith.number === number) ?? []);
    },
    { placeholderData: (previousMatches) => previousMatches ?? hadiths },
  );
}

export function useShareHadith(): (hadith: HadithRow) => void {
  const { t } = useTranslation();
  const { translationLanguage } = usePreferences();
  return useServiceMutation(
    ({ system }, hadith: HadithRow) => system.shareText(formatSharedHadith(hadith, translationLanguage)),
    { getErrorMessage: () => t('hadith.shareFailed') },
  ).mutate;
}
