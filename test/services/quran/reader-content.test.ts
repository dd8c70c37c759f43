import { parseAyahInput } from '@/services/quran/ayah-input';
import { listJuzSummaries } from '@/services/quran/juz-summaries';
import { getVerseWords, listReaderVerses, listVersesByReference } from '@/services/quran/quran-content';
import { bookmarksRecord, lastReadRecord } from '@/services/quran/reading-marks';
import { getArabicExcerpt } from '@/services/quran/verse-text';
import { openTestContentDatabase } from '@/test/support/content-database';

const database = openTestContentDatabase();

test('the reader’s words equal the word table, for the whole Qur’an', async () => {
  const expected = await database.queryRows(
    'SELECT word_index AS wordIndex, text_ar AS textAr, translit FROM word ORDER BY surah, ayah, word_index',
  );
  const words = [];
  for (let surah = 1; surah <= 114; surah++)
    words.push(...(await listReaderVerses(database, surah)).flatMap(getVerseWords));
  expect(JSON.stringify(words) === JSON.stringify(expected)).toBe(true);
});

test('verses are returned in the order of their references', async () => {
  const references = [
    { surah: 36, ayah: 1 },
    { surah: 2, ayah: 255 },
  ];
  expect(await listVersesByReference(database, references)).toMatchObject(references);
});

test('an excerpt ends between two words, and keeps a pause mark with its word', () => {
  expect(getArabicExcerpt('ا ب ت ث ج ۚ ح')).toBe('ا ب ت ث ج ۚ …');
});

test('each juz ends before the next one starts, and the last at 114:6', async () => {
  const summaries = await listJuzSummaries(database);
  expect([0, 12, 29].map((index) => summaries[index].lastVerse)).toEqual([
    { surah: 2, ayah: 141 },
    { surah: 14, ayah: 52 },
    { surah: 114, ayah: 6 },
  ]);
});

test.each([
  ['255', 255],
  [' 007 ', 7],
  ['٢٥٥', 255],
  ['287', null],
  ['0', null],
  ['', null],
  ['1.5', null],
  ['1e2', null],
  ['-3', null],
])('the typed verse number "%s" of Al-Baqarah is %s', (text, expected) => {
  expect(parseAyahInput(text, 2)).toBe(expected);
});

test('a stored or imported mark must be a verse that exists', () => {
  expect(lastReadRecord.schema.isValidSync({ surah: 1, ayah: 8, updatedAt: 0 })).toBe(false);
  expect(bookmarksRecord.schema.isValidSync([{ surah: 115, ayah: 1, createdAt: 0 }])).toBe(false);
});
