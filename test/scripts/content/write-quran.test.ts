import { statSync } from 'node:fs';

import { openTestContentDatabase } from '@/test/support/content-database';

const database = openTestContentDatabase();

test.each([
  ['surah', 114],
  ['juz', 30],
  ['ayah', 6236],
  ['word', 77429],
])('table %s has %d rows', async (table, rowCount) => {
  expect(await database.queryRows(`SELECT count(*) AS rowCount FROM ${table}`)).toEqual([{ rowCount }]);
});

test('the words of every verse join to its Uthmani text', async () => {
  const mismatches = await database.queryRows(`
    SELECT surah, ayah FROM ayah AS verse WHERE text_ar <> (
      SELECT group_concat(text_ar, ' ' ORDER BY word_index) FROM word WHERE surah = verse.surah AND ayah = verse.ayah
    )`);
  expect(mismatches).toEqual([]);
});

test('the sajda verses are those with the sajda mark', async () => {
  expect(await database.queryRows(`SELECT id FROM ayah WHERE is_sajda <> (instr(text_ar, '۩') > 0)`)).toEqual([]);
});

test('2:255 is in juz 3 on page 42', async () => {
  const rows = await database.queryRows('SELECT juz, page FROM ayah WHERE surah = 2 AND ayah = 255');
  expect(rows).toEqual([{ juz: 3, page: 42 }]);
});

test('the first verse of a surah does not include the basmala', async () => {
  const rows = await database.queryRows('SELECT text_imlai FROM ayah WHERE surah = 2 AND ayah = 1');
  expect(rows).toEqual([{ text_imlai: 'الم' }]);
});

test('the database is at most 25 MB', () => {
  expect(statSync('assets/generated/content.db').size).toBeLessThanOrEqual(25_000_000);
});
