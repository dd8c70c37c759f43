import type { Database } from 'better-sqlite3';
import { createHafs } from 'quran-meta';

import { createSurahSearchKeys } from '@/services/quran/surah-search';
import { WORD_SEPARATOR } from '@/services/quran/verse-words';

import { readSourceSurahs, type SourceVerse } from './quran-sources';
import { readContentTable } from './read-table';
import { splitVerseWords } from './split-words';
import { transliterateText, transliterateWord } from './transliteration';

const SCHEMA = `
  CREATE TABLE surah (
    number INTEGER PRIMARY KEY, name_ar TEXT NOT NULL, name_en TEXT NOT NULL, name_id TEXT NOT NULL,
    meaning_en TEXT NOT NULL, meaning_id TEXT NOT NULL, revelation TEXT NOT NULL, ayah_count INTEGER NOT NULL,
    name_keys TEXT NOT NULL, meaning_keys TEXT NOT NULL
  );
  CREATE TABLE juz (number INTEGER PRIMARY KEY, surah INTEGER NOT NULL, ayah INTEGER NOT NULL);
  CREATE TABLE ayah (
    id INTEGER PRIMARY KEY, surah INTEGER NOT NULL, ayah INTEGER NOT NULL,
    text_ar TEXT NOT NULL, text_imlai TEXT NOT NULL, translit TEXT NOT NULL, word_translits TEXT NOT NULL,
    trans_id TEXT NOT NULL, trans_en TEXT NOT NULL,
    juz INTEGER NOT NULL, page INTEGER NOT NULL, is_sajda INTEGER NOT NULL,
    UNIQUE (surah, ayah)
  );
  CREATE TABLE word (
    surah INTEGER NOT NULL, ayah INTEGER NOT NULL, word_index INTEGER NOT NULL,
    text_ar TEXT NOT NULL, text_imlai TEXT NOT NULL, translit TEXT NOT NULL,
    PRIMARY KEY (surah, ayah, word_index)
  ) WITHOUT ROWID;
`;

/** The source spells these names with a missing or misplaced hamza. */
const CORRECTED_ARABIC_NAMES: Record<number, string> = {
  14: 'إبراهيم',
  34: 'سبأ',
  76: 'الإنسان',
  78: 'النبأ',
  82: 'الانفطار',
  84: 'الانشقاق',
};

function writeSurahs(database: Database): void {
  const insertSurah = database.prepare(
    `INSERT INTO surah VALUES
       (@number, @name_ar, @name_en, @name_id, @meaning_en, @meaning_id, @revelation, @ayah_count, @name_keys, @meaning_keys)`,
  );
  const nameRows = readContentTable<'name_en' | 'name_id' | 'meaning_en' | 'meaning_id'>('quran/surah-names.tsv');
  for (const { id, name, type, verses } of readSourceSurahs()) {
    const names = { ...nameRows[id - 1]!, number: id, name_ar: CORRECTED_ARABIC_NAMES[id] ?? name };
    insertSurah.run({ ...names, ...createSurahSearchKeys(names), revelation: type, ayah_count: verses.length });
  }
}

function writeVerses(database: Database, verses: SourceVerse[]): void {
  const insertJuz = database.prepare('INSERT INTO juz VALUES (?, ?, ?)');
  const insertAyah = database.prepare(
    `INSERT INTO ayah VALUES
       (@id, @surah, @ayah, @uthmani, @imlai, @translit, @wordTranslits, @indonesian, @english, @juz, @page, @isSajda)`,
  );
  const insertWord = database.prepare('INSERT INTO word VALUES (?, ?, ?, ?, ?, ?)');

  const hafs = createHafs();
  verses.forEach((verse, index) => {
    const id = index + 1;
    const { juz, page, isSajdahAyah, isStartOfJuz } = hafs.getAyahMeta(id);
    if (isStartOfJuz) insertJuz.run(juz, verse.surah, verse.ayah);
    const words = splitVerseWords(verse).map((word) => ({ ...word, translit: transliterateWord(word.imlai) }));
    insertAyah.run({
      ...verse,
      id,
      translit: transliterateText(verse.imlai),
      wordTranslits: words.map((word) => word.translit).join(WORD_SEPARATOR),
      juz,
      page,
      isSajda: Number(isSajdahAyah),
    });
    words.forEach(({ uthmani, imlai, translit }, wordIndex) => {
      insertWord.run(verse.surah, verse.ayah, wordIndex + 1, uthmani, imlai, translit);
    });
  });
}

/** Creates and fills the surah, juz, ayah and word tables. */
export function writeQuran(database: Database, verses: SourceVerse[]): void {
  database.exec(SCHEMA);
  writeSurahs(database);
  writeVerses(database, verses);
}
