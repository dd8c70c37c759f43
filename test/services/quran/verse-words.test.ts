import { getReaderContent } from '@/services/quran/quran-content';
import { getVerseWords, splitUthmaniWords } from '@/services/quran/verse-words';
import { openTestContentDatabase } from '@/test/support/content-database';

const database = openTestContentDatabase();

test('the reader’s words equal the word table, for the whole Qur’an', async () => {
  const expected = await database.queryRows(
    'SELECT word_index AS wordIndex, text_ar AS textAr, translit FROM word ORDER BY surah, ayah, word_index',
  );
  const words = [];
  for (let surah = 1; surah <= 114; surah++)
    words.push(...(await getReaderContent(database, surah)).verses.flatMap(getVerseWords));
  expect(JSON.stringify(words) === JSON.stringify(expected)).toBe(true);
});

test.each([
  ['a hizb mark belongs to the next word', '۞ ا ب', ['۞ ا', 'ب']],
  ['a pause mark belongs to the previous word', 'ا ۚ ب', ['ا ۚ', 'ب']],
  ['a sajda mark belongs to the previous word', 'ا ب ۩', ['ا', 'ب ۩']],
])('%s', (_rule, text, expected) => {
  expect(splitUthmaniWords({ surah: 1, ayah: 1, text_ar: text })).toEqual(expected);
});

test('the third and fourth words of 37:130 share one recording', () => {
  expect(splitUthmaniWords({ surah: 37, ayah: 130, text_ar: 'ا ب ت ث' })).toEqual(['ا', 'ب', 'ت ث']);
});
