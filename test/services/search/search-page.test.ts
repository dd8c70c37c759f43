import { loadSearchPage } from '@/services/search/search-page';
import { openTestContentDatabase } from '@/test/support/content-database';

const loadPage = (query, limit = 5) => loadSearchPage(openTestContentDatabase(), query, { language: 'en', limit });

test.each([
  [3, true],
  [4, false],
])('with a limit of %i, hasMoreVerses is %s for a surah of 4 verses', async (limit, expected) => {
  expect((await loadPage('surah 112', limit)).hasMoreVerses).toBe(expected);
});

test('a page has no more verses than its limit', async () => {
  expect((await loadPage('mercy', 7)).verses).toHaveLength(7);
});

test('a common word still has more verses after 1,000', async () => {
  expect((await loadPage('Allah', 1000)).hasMoreVerses).toBe(true);
});

test.each([
  ['Yaseen', 36],
  ['مريم', 19],
  ['mercy', null],
  ['surah maryam', null],
])('for "%s", the offered surah is %s', async (query, expectedSurah) => {
  expect((await loadPage(query)).surah).toBe(expectedSurah);
});
