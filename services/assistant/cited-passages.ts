import { getTranslator } from '@/services/localization/translator';
import { getSurah, listVersesByReference } from '@/services/quran/quran-content';
import { formatVerseReference, type VerseReference } from '@/services/quran/verse-reference';
import { getSurahName, getTranslation } from '@/services/quran/verse-text';
import type { Passage } from '@/services/search/passage-search';
import type { ContentDatabase, TranslationLanguage } from '@/types/content';
import type { HadithRow } from '@/types/hadith';

export interface CitedPassage {
  /** `quran:SURAH:AYAH` or `hadith:COLLECTION:NUMBER`. */
  reference: string;
  title: string;
  /** Verses only. */
  arabic?: string;
  translation: string;
  /** The source collections of a hadith. */
  attribution?: string;
  /** The route that opens the passage. */
  href: string;
}

type PassageContent = Omit<CitedPassage, 'reference'>;

export function formatPassageReference(passage: Passage): string {
  return passage.kind === 'verse'
    ? `quran:${formatVerseReference(passage)}`
    : `hadith:${passage.collection}:${passage.number}`;
}

async function findVerse(
  database: ContentDatabase,
  reference: VerseReference,
  language: TranslationLanguage,
): Promise<PassageContent | undefined> {
  const [verse] = await listVersesByReference(database, [reference]);
  if (!verse) return undefined;
  return {
    title: `${getSurahName(await getSurah(database, verse.surah), language)} ${formatVerseReference(verse)}`,
    arabic: verse.text_ar,
    translation: getTranslation(verse, language),
    href: `/reader?surah=${verse.surah}&ayah=${verse.ayah}`,
  };
}

async function findHadith(
  database: ContentDatabase,
  collection: string,
  number: number,
  language: TranslationLanguage,
): Promise<PassageContent | undefined> {
  const [row] = await database.queryRows<HadithRow>('SELECT * FROM hadith WHERE collection = ? AND number = ?', [
    collection,
    number,
  ]);
  if (!row) return undefined;
  return {
    title: `${getTranslator(language)(`hadith.collections.${row.collection}.title`)} ${number}`,
    translation: row[`trans_${language}`],
    attribution: row[`source_${language}`],
    href: `/hadith/${collection}/${number}`,
  };
}

/** Reads `references` from the bundled database, in order. A reference that it does not contain is omitted. */
export async function listCitedPassages(
  database: ContentDatabase,
  references: string[],
  language: TranslationLanguage,
): Promise<CitedPassage[]> {
  const passages = await Promise.all(
    references.map(async (reference) => {
      const [kind, parent = '', number] = reference.split(':');
      const content = await (kind === 'quran'
        ? findVerse(database, { surah: Number(parent), ayah: Number(number) }, language)
        : findHadith(database, parent, Number(number), language));
      return content ? [{ reference, ...content }] : [];
    }),
  );
  return passages.flat();
}
