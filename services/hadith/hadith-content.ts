import { getTranslator } from '@/services/localization/translator';
import type { ContentDatabase, TranslationLanguage } from '@/types/content';
import { HADITH_COLLECTIONS, type HadithCollection, type HadithRow, type HadithSummary } from '@/types/hadith';
import { countDaysBetween, type LocalDate } from '@/utils/local-date';

const ROTATION_START_DATE = '1970-01-01';
/** More than the two lines of a list row hold, also on a tablet. */
const EXCERPT_LENGTH = 400;

export function isHadithCollection(value: unknown): value is HadithCollection {
  return HADITH_COLLECTIONS.some((collection) => collection === value);
}

export function listHadith(
  database: ContentDatabase,
  collection: HadithCollection,
  language: TranslationLanguage,
): Promise<HadithSummary[]> {
  return database.queryRows(
    `SELECT collection, number, theme, title_id, title_en, narrator_id, narrator_en,
       substr(trans_${language}, 1, ${EXCERPT_LENGTH}) AS excerpt
     FROM hadith WHERE collection = ? ORDER BY id`,
    [collection],
  );
}

export async function findHadithByNumber(
  database: ContentDatabase,
  collection: HadithCollection,
  number: number,
): Promise<HadithRow | null> {
  const sql = 'SELECT * FROM hadith WHERE collection = ? AND number = ?';
  const [hadith] = await database.queryRows<HadithRow>(sql, [collection, number]);
  return hadith ?? null;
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
