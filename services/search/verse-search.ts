import type { VerseReference } from '@/services/quran/verse-reference';
import type { ContentDatabase, TranslationLanguage } from '@/types/content';
import { hasArabicLetter } from '@/utils/arabic';
import { toRomanizationKey } from '@/utils/romanization';

import { type RankedDocument, rankVerses } from './document-ranking';
import { planQuery, type QueryPlan } from './query-plan';
import { listReferencedVerses, parseReferenceQuery, type ReferenceQuery } from './reference-query';
import { MAXIMUM_QUERY_LENGTH } from './search-index';

/** A shorter key would match unrelated verses by chance. */
const MINIMUM_ROMANIZATION_KEY_LENGTH = 9;

export interface SearchOptions {
  /** The translation to return, and the language assumed for an ambiguous query. */
  language: TranslationLanguage;
  limit: number;
}

export interface VerseResult extends VerseReference {
  surahName: string;
  /** The vocalized imla'i text. */
  arabic: string;
  translation: string;
  /** As in `RankedDocument`. Both are 1 for a referenced or quoted verse. */
  textCoverage: number;
  topicCoverage: number;
}

/** A reference query has `reference`, and a text query has `plan`. A refused query has neither. */
export interface VerseSearch {
  verses: VerseResult[];
  reference?: ReferenceQuery;
  plan?: QueryPlan;
}

type VerseMatch = Omit<RankedDocument, 'score'>;

export function isSearchable(query: string, limit: number): boolean {
  return query.length <= MAXIMUM_QUERY_LENGTH && query.trim() !== '' && limit >= 1;
}

function loadVerses(
  database: ContentDatabase,
  matches: VerseMatch[],
  language: TranslationLanguage,
): Promise<VerseResult[]> {
  const [nameColumn, translationColumn] = language === 'id' ? ['name_id', 'trans_id'] : ['name_en', 'trans_en'];
  return database.queryRows(
    `SELECT surah, ayah, ${nameColumn} AS surahName, text_imlai AS arabic, ${translationColumn} AS translation,
       result.value ->> 1 AS textCoverage, result.value ->> 2 AS topicCoverage
     FROM json_each(?) AS result CROSS JOIN ayah ON ayah.id = result.value ->> 0 JOIN surah ON surah.number = ayah.surah
     ORDER BY result.key`,
    [JSON.stringify(matches.map(({ id, textCoverage, topicCoverage }) => [id, textCoverage, topicCoverage]))],
  );
}

function findReferencedVerses(
  database: ContentDatabase,
  reference: ReferenceQuery,
  limit: number,
): Promise<VerseMatch[]> {
  const verses = listReferencedVerses(reference, limit);
  return database.queryRows(
    'SELECT id, 1 AS textCoverage, 1 AS topicCoverage FROM ayah WHERE surah = ? AND ayah BETWEEN ? AND ? ORDER BY id',
    [reference.surah, verses[0]?.ayah ?? 0, verses.at(-1)?.ayah ?? 0],
  );
}

/** Finds the verses that `query` quotes in Latin letters, such as "inna ma'al usri yusra". */
async function findRomanizedQuotes(database: ContentDatabase, query: string, limit: number): Promise<VerseMatch[]> {
  // The last vowel depends on whether the reciter pauses there.
  const key = toRomanizationKey(query).replace(/[aiu]$/, '');
  if (hasArabicLetter(query) || key.length < MINIMUM_ROMANIZATION_KEY_LENGTH) return [];
  return database.queryRows(
    `SELECT id, 1 AS textCoverage, 1 AS topicCoverage FROM search_romanization WHERE instr(romanization_key, ?)
     ORDER BY length(romanization_key), id LIMIT ?`,
    [key, limit],
  );
}

/** Runs a search, and returns with its verses how the query was read. */
export async function runVerseSearch(
  database: ContentDatabase,
  query: string,
  { language, limit }: SearchOptions,
): Promise<VerseSearch> {
  if (!isSearchable(query, limit)) return { verses: [] };

  const reference = await parseReferenceQuery(database, query);
  if (reference) {
    return {
      reference,
      verses: await loadVerses(database, await findReferencedVerses(database, reference, limit), language),
    };
  }

  const plan = await planQuery(database, query, language);
  const quotes = plan.hasUnknownWord ? await findRomanizedQuotes(database, query, limit) : [];
  const matches = quotes.length > 0 ? quotes : await rankVerses(database, plan, limit);
  return { plan, verses: await loadVerses(database, matches, language) };
}

/** Returns the best verses for words, a question, a reference or a well-known name, in English, Indonesian or Arabic. */
export async function searchVerses(
  database: ContentDatabase,
  query: string,
  options: SearchOptions,
): Promise<VerseResult[]> {
  return (await runVerseSearch(database, query, options)).verses;
}
