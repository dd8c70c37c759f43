export const MATSURAT_PERIODS = ['morning', 'evening'] as const;
export type MatsuratPeriod = (typeof MATSURAT_PERIODS)[number];

export const MATSURAT_EDITIONS = ['sughra', 'kubra'] as const;
export type MatsuratEdition = (typeof MATSURAT_EDITIONS)[number];

/** One verse or one du'a. */
export interface MatsuratPassage {
  /** Null for a du'a, for part of a verse and for the basmala before a surah. */
  ayah: number | null;
  text_ar: string;
  translit: string;
  trans_id: string;
  trans_en: string;
}

export interface MatsuratItem {
  /** 1-based, in the kubra. The sughra omits some positions. */
  position: number;
  title_id: string;
  title_en: string;
  repeatCount: number;
  /** Such as `2:255–257`. Null for an item that is not from the Qur'an. */
  verseReference: string | null;
  passages: MatsuratPassage[];
}
