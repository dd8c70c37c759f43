import path from 'node:path';

import type { Database } from 'better-sqlite3';
import { uniq } from 'es-toolkit';
import * as yup from 'yup';

import { markWordStarts, splitHadithWords } from '@/services/hadith/hadith-words';
import { HADITH_COLLECTIONS, HADITH_THEMES, type HadithRow } from '@/types/hadith';

import { arabicTextSchema, assertUniqueKeys, localizedTextSchema, readSourceFiles } from './text-sources';
import { transliterateText } from './transliteration';

const HADITH_DIRECTORY = path.join(__dirname, '../../content/hadith');

const hadithSchema = yup
  .object({
    number: yup.number().required().integer().positive(),
    title: localizedTextSchema,
    narrator: localizedTextSchema,
    source: localizedTextSchema,
    arabic: arabicTextSchema,
    translation: localizedTextSchema,
  })
  .noUnknown();

const hadithFileSchema = yup
  .object({
    collection: yup.string().required().oneOf(HADITH_COLLECTIONS),
    theme: yup
      .string()
      .oneOf(HADITH_THEMES)
      .when('collection', { is: 'riyad', then: (schema) => schema.required() }),
    hadiths: yup.array(hadithSchema).required().min(1),
  })
  .noUnknown();

const CREATE_TABLES_SQL = `
  CREATE TABLE hadith (
    id INTEGER PRIMARY KEY,
    collection TEXT NOT NULL,
    number INTEGER NOT NULL,
    theme TEXT,
    title_id TEXT NOT NULL,
    title_en TEXT NOT NULL,
    narrator_id TEXT NOT NULL,
    narrator_en TEXT NOT NULL,
    source_id TEXT NOT NULL,
    source_en TEXT NOT NULL,
    text_ar TEXT NOT NULL,
    translit TEXT NOT NULL,
    trans_id TEXT NOT NULL,
    trans_en TEXT NOT NULL,
    UNIQUE (collection, number)
  );
  CREATE TABLE hadith_words (
    id INTEGER PRIMARY KEY,
    collection TEXT NOT NULL,
    number INTEGER NOT NULL,
    heading TEXT NOT NULL,
    arabic TEXT NOT NULL,
    trans_id TEXT NOT NULL,
    trans_en TEXT NOT NULL
  )`;

const INSERT_SQL = `
  INSERT INTO hadith VALUES (
    NULL, @collection, @number, @theme, @title_id, @title_en, @narrator_id, @narrator_en, @source_id, @source_en,
    @text_ar, @translit, @trans_id, @trans_en
  )`;

/** Fills `hadith_words` with each hadith's distinct normalized words, so that a search normalizes only its query. */
function writeHadithWords(database: Database): void {
  const joinWords = (...texts: string[]): string => markWordStarts(uniq(texts.flatMap(splitHadithWords))).join('');
  const insertStatement = database.prepare('INSERT INTO hadith_words VALUES (?, ?, ?, ?, ?, ?, ?)');
  for (const row of database.prepare<[], HadithRow>('SELECT * FROM hadith').all()) {
    insertStatement.run(
      row.id,
      row.collection,
      row.number,
      joinWords(row.title_en, row.title_id, row.narrator_en, row.narrator_id),
      joinWords(row.text_ar, row.translit),
      joinWords(row.trans_id),
      joinWords(row.trans_en),
    );
  }
}

/**
 * Creates the hadith tables from the JSON files in `sourceDirectory`. `id` is the display order and changes when
 * entries are added; `(collection, number)` is the stable key.
 */
export function writeHadith(database: Database, sourceDirectory: string = HADITH_DIRECTORY): void {
  const rows = readSourceFiles(sourceDirectory, hadithFileSchema).flatMap(({ collection, theme, hadiths }) =>
    hadiths.map(({ number, title, narrator, source, arabic, translation }) => ({
      collection,
      number,
      theme: theme ?? null,
      title_id: title.id,
      title_en: title.en,
      narrator_id: narrator.id,
      narrator_en: narrator.en,
      source_id: source.id,
      source_en: source.en,
      text_ar: arabic,
      translit: transliterateText(arabic),
      trans_id: translation.id,
      trans_en: translation.en,
    })),
  );
  assertUniqueKeys(
    rows.map((row) => `${row.collection} ${row.number}`),
    sourceDirectory,
  );

  database.exec(CREATE_TABLES_SQL);
  const insertStatement = database.prepare(INSERT_SQL);
  database.transaction(() => {
    rows.forEach((row) => insertStatement.run(row));
    writeHadithWords(database);
  })();
}
