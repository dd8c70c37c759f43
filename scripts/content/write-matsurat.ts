import path from 'node:path';

import type { Database } from 'better-sqlite3';
import * as yup from 'yup';

import { MATSURAT_PERIODS, type MatsuratPeriod } from '@/types/matsurat';

import { arabicTextSchema, assertUniqueKeys, localizedTextSchema, readSourceFiles } from './text-sources';
import { transliterateText } from './transliteration';

const MATSURAT_DIRECTORY = path.join(__dirname, '../../content/matsurat');
const SURAH_COUNT = 114;

const versesSchema = yup
  .object({
    surah: yup.number().required().integer().min(1).max(SURAH_COUNT),
    firstAyah: yup.number().required().integer().min(1),
    lastAyah: yup.number().required().integer().min(yup.ref('firstAyah')),
  })
  .noUnknown();

const wordingSchema = yup.object({ arabic: arabicTextSchema, translation: localizedTextSchema }).noUnknown();

// `verses` alone is a range of whole verses, `wording` alone is a du'a, and both together are part of a verse.
const itemSchema = yup
  .object({
    id: yup
      .string()
      .required()
      .matches(/^[a-z0-9-]+$/),
    title: localizedTextSchema,
    repeatCount: yup.number().required().integer().min(1),
    isKubraOnly: yup.boolean(),
    verses: versesSchema.optional(),
    wording: wordingSchema.optional(),
    eveningWording: wordingSchema.optional(),
  })
  .noUnknown()
  .test('has-text', '${path} must have verses or wording', (item) => Boolean(item.verses ?? item.wording))
  .test('has-wording', '${path} has eveningWording but no wording', (item) => !item.eveningWording || !!item.wording);

type MatsuratItem = yup.InferType<typeof itemSchema>;

const CREATE_TABLES_SQL = `
  CREATE TABLE matsurat_item (
    period TEXT NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    title_id TEXT NOT NULL,
    title_en TEXT NOT NULL,
    repeat_count INTEGER NOT NULL,
    is_kubra_only INTEGER NOT NULL,
    surah INTEGER,
    first_ayah INTEGER,
    last_ayah INTEGER,
    text_ar TEXT,
    translit TEXT,
    trans_id TEXT,
    trans_en TEXT,
    PRIMARY KEY (period, position)
  );
  CREATE VIEW dua AS
    SELECT DISTINCT text_ar, translit, trans_id, trans_en FROM matsurat_item WHERE surah IS NULL`;

const INSERT_SQL = `
  INSERT INTO matsurat_item VALUES (
    @period, @position, @id, @title_id, @title_en, @repeat_count, @is_kubra_only, @surah, @first_ayah, @last_ayah,
    @text_ar, @translit, @trans_id, @trans_en
  )`;

function buildItemRow(
  item: MatsuratItem,
  period: MatsuratPeriod,
  position: number,
): Record<string, string | number | null> {
  const wording = period === 'evening' ? (item.eveningWording ?? item.wording) : item.wording;
  return {
    period,
    position,
    id: item.id,
    title_id: item.title.id,
    title_en: item.title.en,
    repeat_count: item.repeatCount,
    is_kubra_only: item.isKubraOnly ? 1 : 0,
    surah: item.verses?.surah ?? null,
    first_ayah: item.verses?.firstAyah ?? null,
    last_ayah: item.verses?.lastAyah ?? null,
    text_ar: wording?.arabic ?? null,
    translit: wording ? transliterateText(wording.arabic) : null,
    trans_id: wording?.translation.id ?? null,
    trans_en: wording?.translation.en ?? null,
  };
}

/**
 * Creates the `matsurat_item` table, with one row per period and item, and the `dua` view from the JSON files in
 * `sourceDirectory`. A row whose `text_ar` is NULL takes its text from the `ayah` table.
 */
export function writeMatsurat(database: Database, sourceDirectory: string = MATSURAT_DIRECTORY): void {
  const items = readSourceFiles(sourceDirectory, yup.array(itemSchema).required().min(1)).flat();
  assertUniqueKeys(
    items.map((item) => item.id),
    sourceDirectory,
  );
  const rows = MATSURAT_PERIODS.flatMap((period) => items.map((item, index) => buildItemRow(item, period, index + 1)));

  database.exec(CREATE_TABLES_SQL);
  const insertStatement = database.prepare(INSERT_SQL);
  database.transaction(() => rows.forEach((row) => insertStatement.run(row)))();
}
