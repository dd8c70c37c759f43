import { isValidVerse, type VerseReference } from '@/services/quran/verse-reference';
import type { ContentDatabase, TranslationLanguage } from '@/types/content';
import { hasArabicLetter } from '@/utils/arabic';
import { toRomanizationKey } from '@/utils/romanization';

import { rankVerses } from './document-ranking';
import { planQuery, type QueryPlan } from './query-plan';
import { parseReferenceQuery, type ReferenceQuery } from './reference-query';
import { MAXIMUM_QUERY_LENGTH } from './search-index';

/** A shorter key would match unrelated verses by chance. */
const MINIMUM_ROMANIZATION_KEY_LENGTH = 9;

export interface SearchOptions {
  /** The translation to return, and the language assumed for an ambiguous query. */
  language: TranslationLanguage;
  limit: number;
}

export interface VerseResult extends VerseReference {
  /** The vocalized imla'i text. */
  arabic: string;
  translation: string;
}

/** A reference query has `reference`, and a text query has `plan`. A refused query has neither. */
export interface VerseSearch {
  verses: VerseResult[];
  /** The highest `RankedDocument.coverage` among `verses`. It is 1 for a reference or a quote. */
  maximumCoverage: number;
  reference?: ReferenceQuery;
  plan?: QueryPlan;
}

export function isSearchable(query: string, limit: number): boolean {
  return query.length <= MAXIMUM_QUERY_LENGTH && query.trim() !== '' && limit >= 1;
}

function formatVerseColumns(language: TranslationLanguage): string {
  return `surah, ayah, text_imlai AS arabic, trans_${language} AS translation`;
}

function loadVerses(database: ContentDatabase, ids: number[], language: TranslationLanguage): Promise<VerseResult[]> {
  return database.queryRows(
    `SELECT ${formatVerseColumns(language)} FROM json_each(?) AS result CROSS JOIN ayah ON ayah.id = value
     ORDER BY result.rowid`,
    [JSON.stringify(ids)],
  );
}

async function findReferencedVerses(
  database: ContentDatabase,
  { surah, firstAyah, lastAyah }: ReferenceQuery,
  { language, limit }: SearchOptions,
): Promise<VerseResult[]> {
  if (!isValidVerse({ surah, ayah: firstAyah })) return [];
  return database.queryRows(
    `SELECT ${formatVerseColumns(language)} FROM ayah WHERE surah = ? AND ayah BETWEEN ? AND ? ORDER BY ayah`,
    [surah, firstAyah, Math.min(lastAyah, firstAyah + limit - 1)],
  );
}

/** Finds the verses that `query` quotes in Latin letters, such as "inna ma'al usri yusra", shortest first. */
async function findRomanizedQuotes(
  database: ContentDatabase,
  query: string,
  { language, limit }: SearchOptions,
): Promise<VerseResult[]> {
  // The last vowel depends on whether the reciter pauses there.
  const key = toRomanizationKey(query).replace(/[aiu]$/, '');
  if (hasArabicLetter(query) || key.length < MINIMUM_ROMANIZATION_KEY_LENGTH) return [];
  // The trigram index serves GLOB. `key` has only the letters a to z, so it adds no wildcard.
  return database.queryRows(
    `SELECT ${formatVerseColumns(language)} FROM search_romanization CROSS JOIN ayah ON ayah.id = search_romanization.rowid
     WHERE romanization_key GLOB ? ORDER BY length(romanization_key), ayah.id LIMIT ?`,
    [`*${key}*`, limit],
  );
}

/** Runs a search, and returns with its verses how the query was read. */
export async function runVerseSearch(
  database: ContentDatabase,
  query: string,
  options: SearchOptions,
): Promise<VerseSearch> {
  if (!isSearchable(query, options.limit)) return { verses: [], maximumCoverage: 0 };

  const reference = await parseReferenceQuery(database, query);
  if (reference)
    return { reference, verses: await findReferencedVerses(database, reference, options), maximumCoverage: 1 };

  const plan = await planQuery(database, query, options.language);
  const quotes = plan.hasUnknownWord ? await findRomanizedQuotes(database, query, options) : [];
  if (quotes.length > 0) return { plan, verses: quotes, maximumCoverage: 1 };

  const matches = await rankVerses(database, plan, options.limit);
  const verses = await loadVerses(
    database,
    matches.map(({ id }) => id),
    options.language,
  );
  return { plan, verses, maximumCoverage: Math.max(0, ...matches.map(({ coverage }) => coverage)) };
}

/** Returns the best verses for words, a question, a reference or a well-known name, in English, Indonesian or Arabic. */
export async function searchVerses(
  database: ContentDatabase,
  query: string,
  options: SearchOptions,
): Promise<VerseResult[]> {
  return (await runVerseSearch(database, query, options)).verses;
}
