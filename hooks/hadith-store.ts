import type { UseQueryResult } from '@tanstack/react-query';

import {
  countHadith,
  filterHadith,
  formatSharedHadith,
  getDailyHadith,
  listHadith,
} from '@/services/hadith/hadith-content';
import type { HadithCollection, HadithRow } from '@/types/hadith';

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

export function useHadithList(collection: HadithCollection): UseQueryResult<HadithRow[]> {
  return useServiceQuery(['hadith', 'list', collection], ({ contentDatabase }) =>
    listHadith(contentDatabase, collection),
  );
}

/** The rows of `hadiths`, which is all of `collection`, that match `query`. A blank query matches every row. */
export function useHadithMatches(
  collection: HadithCollection,
  hadiths: HadithRow[],
  query: string,
): UseQueryResult<HadithRow[]> {
  const { translationLanguage } = usePreferences();
  return useServiceQuery(
    ['hadith', 'matches', collection, translationLanguage, query],
    async ({ contentDatabase }) =>
      query === '' ? hadiths : filterHadith(contentDatabase, hadiths, query, translationLanguage),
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
