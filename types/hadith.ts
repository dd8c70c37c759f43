export const HADITH_COLLECTIONS = ['arbain', 'riyad', 'qudsi'] as const;
export type HadithCollection = (typeof HADITH_COLLECTIONS)[number];

export const HADITH_THEMES = ['time', 'speech', 'gaze', 'prayer', 'dhikr', 'quran', 'family', 'character'] as const;
export type HadithTheme = (typeof HADITH_THEMES)[number];

export interface HadithRow {
  /** The display order. It changes when entries are added; `collection` and `number` are the stable key. */
  id: number;
  collection: HadithCollection;
  number: number;
  /** Only Riyad as-Salihin is grouped by theme. */
  theme: HadithTheme | null;
  title_id: string;
  title_en: string;
  narrator_id: string;
  narrator_en: string;
  source_id: string;
  source_en: string;
  text_ar: string;
  translit: string;
  trans_id: string;
  trans_en: string;
}

/** What a row of a collection's list shows. */
export interface HadithSummary extends Pick<
  HadithRow,
  'collection' | 'number' | 'theme' | 'title_id' | 'title_en' | 'narrator_id' | 'narrator_en'
> {
  /** The start of the translation. */
  excerpt: string;
}
