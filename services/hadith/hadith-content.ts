import { uniq } from 'es-toolkit';

import { getTranslator } from '@/services/localization/translator';
import { searchHadith } from '@/services/search/hadith-search';
import type { ContentDatabase, TranslationLanguage } from '@/types/content';
import { HADITH_COLLECTIONS, type HadithCollection, type HadithRow } from '@/types/hadith';
import { normalizeArabic, normalizeDigits } from '@/utils/arabic';
import { removeLatinDiacritics } from '@/utils/diacritics';
import { countDaysBetween, type LocalDate } from '@/utils/local-date';

/** More than the hadith of all collections, because the ranking is filtered by collection afterwards. */
const RANKING_LIMIT = 500;
const NUMBER_QUERY = /^(?:hadith|hadits?|hadis)? ?(?:no|nomor|number|ke)? ?(\d+)$/;
const ROTATION_START_DATE = '1970-01-01';

export function isHadithCollection(value: unknown): value is HadithCollection {
  return HADITH_COLLECTIONS.some((collection) => collection === value);
}

export function listHadith(database: ContentDatabase, collection: HadithCollection): Promise<HadithRow[]> {
  return database.queryRows('SELECT * FROM hadith WHERE collection = ? ORDER BY id', [collection]);
}

export function countHadith(database: ContentDatabase): Promise<{ collection: HadithCollection; count: number }[]> {
  return database.queryRows('SELECT collection, count(*) AS count FROM hadith GROUP BY collection');
}

/** Rotates through Riyad as-Salihin, whose entries are short. Ordering by number mixes the themes. */
export async function getDailyHadith(database: ContentDatabase, date: LocalDate): Promise<HadithRow> {
  const [hadith] = await database.queryRows<HadithRow>(
    `WITH riyad AS (SELECT * FROM hadith WHERE collection = 'riyad')
     SELECT * FROM riyad ORDER BY number LIMIT 1 OFFSET ? % (SELECT count(*) FROM riyad)`,
    [countDaysBetween(ROTATION_START_DATE, date)],
  );
  if (!hadith) throw new Error(`the content database has no hadith for date ${date}`);
  return hadith;
}

/** Splits `text` into lowercase words without diacritics, apostrophes or punctuation. */
function splitWords(text: string): string[] {
  const letters = removeLatinDiacritics(normalizeArabic(normalizeDigits(text)).toLowerCase()).replace(/['‘’]/g, '');
  return letters.match(/[a-z\d\u0621-\u064a]+/g) ?? [];
}

function hasWordPrefixes(texts: string[], prefixes: string[]): boolean {
  const words = splitWords(texts.join(' '));
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/**
 * Returns the rows of `hadiths` that match `query`: by number; or else by title or narrator, then by the search index's
 * ranking, then by word prefixes in the text, which find a word that is still being typed.
 */
export async function filterHadith(
  database: ContentDatabase,
  hadiths: HadithRow[],
  query: string,
  language: TranslationLanguage,
): Promise<HadithRow[]> {
  const words = splitWords(query);
  if (words.length === 0) return [];
  const number = NUMBER_QUERY.exec(words.join(' '))?.[1];
  if (number) return hadiths.filter((hadith) => hadith.number === Number(number));

  const results = await searchHadith(database, query, { language, limit: RANKING_LIMIT });
  return uniq([
    ...hadiths.filter((row) => hasWordPrefixes([row.title_en, row.title_id, row.narrator_en, row.narrator_id], words)),
    ...results.flatMap((result) =>
      hadiths.filter((row) => row.collection === result.collection && row.number === result.number),
    ),
    ...hadiths.filter((row) => hasWordPrefixes([row[`trans_${language}`], row.translit, row.text_ar], words)),
  ]);
}

/** Returns the text that is shared, all in `language`. It carries the notice about the translation. */
export function formatSharedHadith(hadith: HadithRow, language: TranslationLanguage): string {
  const t = getTranslator(language);
  const citation = t('hadith.citation', {
    narrator: hadith[`narrator_${language}`],
    source: hadith[`source_${language}`],
    collection: t(`hadith.collections.${hadith.collection}.title`),
    number: hadith.number,
  });
  return [hadith.text_ar, hadith[`trans_${language}`], `${citation}\n${t('hadith.translationNotice')}`].join('\n\n');
}
