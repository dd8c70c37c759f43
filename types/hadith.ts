export const HADITH_COLLECTIONS = ['arbain', 'riyad', 'qudsi'] as const;
export type HadithCollection = (typeof HADITH_COLLECTIONS)[number];

export type HadithTheme = 'time' | 'speech' | 'gaze' | 'prayer' | 'dhikr' | 'quran' | 'family' | 'character';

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
