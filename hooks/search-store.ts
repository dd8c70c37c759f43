import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { loadSearchPage, type SearchPage } from '@/services/search/search-page';
import { MINUTE_MS } from '@/utils/local-date';

import { usePreferences } from './preferences-provider';
import { useServiceQuery } from './service-query';

/** Keeps the previous page while the next one loads, so that the list does not blink at each keystroke. */
export function useSearchPage(query: string, limit: number): UseQueryResult<SearchPage> {
  const { translationLanguage: language } = usePreferences();
  return useServiceQuery(
    ['search', query, language, limit],
    ({ contentDatabase }) => loadSearchPage(contentDatabase, query, { language, limit }),
    { placeholderData: keepPreviousData, gcTime: MINUTE_MS },
  );
}
