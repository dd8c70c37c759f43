import { findSurahByName, listSurahs } from '@/services/quran/surah-search';
import type { ContentDatabase, SurahRow } from '@/types/content';

import { type HighlightWords, listHighlightWords } from './highlight';
import type { ReferenceQuery } from './reference-query';
import { runVerseSearch, type SearchOptions, type VerseResult } from './verse-search';

const MAXIMUM_SURAH_NAME_LENGTH = 20;

/** What the Search tab shows for `query`. */
export interface SearchPage extends SearchOptions {
  query: string;
  verses: VerseResult[];
  hasMoreVerses: boolean;
  highlightWords: HighlightWords;
  /** Set when the query is a reference, whether or not that verse exists. */
  reference: ReferenceQuery | null;
  /** Set when a text query is also a surah's name, as "Maryam" is. */
  surah: SurahRow | null;
}

export async function loadSearchPage(
  database: ContentDatabase,
  query: string,
  { language, limit }: SearchOptions,
): Promise<SearchPage> {
  const { verses, plan, reference } = await runVerseSearch(database, query, { language, limit: limit + 1 });
  const mayNameSurah = plan !== undefined && query.length <= MAXIMUM_SURAH_NAME_LENGTH;
  const surah = mayNameSurah ? findSurahByName(await listSurahs(database), query, false) : undefined;
  return {
    query,
    language,
    limit,
    verses: verses.slice(0, limit),
    hasMoreVerses: verses.length > limit,
    highlightWords: await listHighlightWords(database, plan),
    reference: reference ?? null,
    surah: surah ?? null,
  };
}
