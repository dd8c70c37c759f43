import { getAyahCount, getPreviousVerse, hasBasmalaHeader, isValidVerse } from '@/services/quran/verse-reference';
import { openTestContentDatabase } from '@/test/support/content-database';

const listVerses = () => openTestContentDatabase().queryRows('SELECT surah, ayah FROM ayah ORDER BY id');

test('the verse counts match the content database', async () => {
  const surahs = await openTestContentDatabase().queryRows('SELECT number, ayah_count FROM surah');
  expect(surahs.map(({ number }) => getAyahCount(number))).toEqual(surahs.map((surah) => surah.ayah_count));
});

test('the previous verse crosses every surah boundary and starts with null', async () => {
  const verses = await listVerses();
  expect(verses.map(getPreviousVerse)).toEqual([null, ...verses.slice(0, -1)]);
});

test.each([
  [0, 1],
  [115, 1],
  [1, 0],
  [1, 8],
  [2, 1.5],
  [NaN, NaN],
])('%d:%d is not a verse', (surah, ayah) => {
  expect(isValidVerse({ surah, ayah })).toBe(false);
});

test('surahs 1 and 9 have no basmala header', () => {
  expect([1, 2, 9].map(hasBasmalaHeader)).toEqual([false, true, false]);
});
