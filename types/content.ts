export type SqlParameter = string | number | null;

/** The bundled read-only SQLite file. docs/content.md describes its tables. */
export interface ContentDatabase {
  /** Runs `sql` with `parameters` bound to its `?` placeholders in order. */
  queryRows<Row>(sql: string, parameters?: readonly SqlParameter[]): Promise<Row[]>;
}

export type TranslationLanguage = 'en' | 'id';

/** The contents of assets/generated/content-manifest.json, which identifies one build of content.db. */
export interface ContentManifest {
  /** The file's MD5, in hexadecimal. */
  contentHash: string;
  byteCount: number;
}

export interface SurahRow {
  number: number;
  name_ar: string;
  name_en: string;
  name_id: string;
  meaning_en: string;
  meaning_id: string;
  revelation: 'meccan' | 'medinan';
  ayah_count: number;
  /** The search keys of its names, each between spaces: " alfatiha fatiha ". */
  name_keys: string;
  /** Its normalized meanings, each between "| " and " |": "| opener | pembukaan |". */
  meaning_keys: string;
}

/** A juz and its first verse. */
export interface JuzRow {
  number: number;
  surah: number;
  ayah: number;
}

export interface AyahRow {
  /** The verse's position in the whole Qur'an, from 1 to 6,236. */
  id: number;
  surah: number;
  ayah: number;
  /** Uthmani script, with pause, hizb and sajda marks. */
  text_ar: string;
  /** Vocalized modern spelling, with the same marks. */
  text_imlai: string;
  translit: string;
  /** The `translit` of each of its words, joined by "|", so that the reader needs no row of the `word` table. */
  word_translits: string;
  trans_id: string;
  trans_en: string;
  juz: number;
  page: number;
  is_sajda: 0 | 1;
}

export interface WordRow {
  surah: number;
  ayah: number;
  /** 1-based, as in the word audio's file names. */
  word_index: number;
  /** Uthmani script, with the adjacent pause, hizb or sajda mark. */
  text_ar: string;
  /** Vocalized modern spelling without marks. It contains a space where one Uthmani word is two in this spelling. */
  text_imlai: string;
  translit: string;
}
