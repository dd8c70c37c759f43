import type { ContentDatabase } from '@/types/content';

import { type HighlightWords, listHighlightWords } from './highlight';
import type { ReferenceQuery } from './reference-query';
import { lookUpSurahName } from './surah-name-lookup';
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
  /** The surah's number when a text query is also its name, as "Maryam" is. */
  surah: number | null;
}

export async function loadSearchPage(
  database: ContentDatabase,
  query: string,
  { language, limit }: SearchOptions,
): Promise<SearchPage> {
  const { verses, plan, reference } = await runVerseSearch(database, query, { language, limit: limit + 1 });
  const mayNameSurah = plan !== undefined && query.length <= MAXIMUM_SURAH_NAME_LENGTH;
  const [highlightWords, surah] = await Promise.all([
    listHighlightWords(database, plan),
    mayNameSurah ? lookUpSurahName(database, [query]) : null,
  ]);
  return {
    query,
    language,
    limit,
    verses: verses.slice(0, limit),
    hasMoreVerses: verses.length > limit,
    highlightWords,
    reference: reference ?? null,
    surah,
  };
}
