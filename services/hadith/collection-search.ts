import { intersection, uniq } from 'es-toolkit';

import { searchHadith } from '@/services/search/hadith-search';
import type { ContentDatabase, TranslationLanguage } from '@/types/content';
import type { HadithCollection } from '@/types/hadith';

import { markWordStarts, splitHadithWords } from './hadith-words';

/** More than the hadith of all collections, because the ranking is filtered by collection afterwards. */
const RANKING_LIMIT = 500;
const NUMBER_QUERY = /^(?:hadith|hadits?|hadis)? ?(?:no|nomor|number|ke)? ?(\d+)$/;

interface PrefixMatch {
  number: number;
  isInHeading: 0 | 1;
}

function listNumbers(matches: { number: number }[]): number[] {
  return matches.map((match) => match.number);
}

/** Lists the hadith in whose heading, or in whose text, each of `prefixes` begins a word. */
function queryByPrefixes(
  database: ContentDatabase,
  collection: HadithCollection,
  prefixes: string[],
  language: TranslationLanguage,
): Promise<PrefixMatch[]> {
  return database.queryRows(
    `WITH prefix AS MATERIALIZED (SELECT value FROM json_each(?))
     SELECT number, NOT EXISTS (SELECT 1 FROM prefix WHERE NOT instr(heading, value)) AS isInHeading
     FROM hadith_words WHERE collection = ? AND (
       isInHeading OR NOT EXISTS (SELECT 1 FROM prefix WHERE NOT (instr(trans_${language}, value) OR instr(arabic, value)))
     ) ORDER BY id`,
    [JSON.stringify(markWordStarts(prefixes)), collection],
  );
}

/**
 * Returns the numbers that `query` finds in `collection`: the number that it is; or else the matches by title or narrator,
 * then the search index's ranking, then word prefixes in the text, which find a word that is still being typed.
 */
export async function searchCollection(
  database: ContentDatabase,
  collection: HadithCollection,
  query: string,
  language: TranslationLanguage,
): Promise<number[]> {
  const words = splitHadithWords(query);
  if (words.length === 0) return [];
  const number = NUMBER_QUERY.exec(words.join(' '))?.[1];
  if (number) return [Number(number)];

  const [prefixMatches, rankedResults] = await Promise.all([
    queryByPrefixes(database, collection, words, language),
    searchHadith(database, query, { language, limit: RANKING_LIMIT }),
  ]);
  const rankedNumbers = listNumbers(rankedResults.filter((result) => result.collection === collection));
  const prefixNumbers = listNumbers(prefixMatches);
  // The index lacks the transliteration, and ranks "la taghdab" by a guess at another word.
  const isRankingGuessed = intersection(rankedNumbers, prefixNumbers).length === 0;
  return uniq([
    ...listNumbers(prefixMatches.filter((match) => match.isInHeading)),
    ...(isRankingGuessed ? prefixNumbers : []),
    ...rankedNumbers,
    ...prefixNumbers,
  ]);
}
