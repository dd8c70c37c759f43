import { analyzeQuery } from '@/services/search/query-words';
import { openTestContentDatabase } from '@/test/support/content-database';

function analyze(query, language = 'en') {
  return analyzeQuery(openTestContentDatabase(), query, language);
}

test.each([
  ['orphaning', 'en', 'en:orphan'],
  ['kesabarannyalah', 'id', 'id_root:sabar'],
  ['zolimnya', 'id', 'id_root:zalim'],
])('the unseen form "%s" in %s has the root %s', async (query, language, root) => {
  expect(await analyze(query, language)).toMatchObject([{ terms: { root }, confidence: 1 }]);
});

test.each([
  ['unfinished', 'orph', 'en:orphan'],
  ['missing a letter', 'paradse', 'en:paradis'],
  ['with an extra letter', 'orpphans', 'en:orphan'],
  ['with a wrong second letter', 'puradise', 'en:paradis'],
  ['with a wrong last letter', 'orphak', 'en:orphan'],
])('a word %s, "%s", is guessed as %s', async (_kind, query, stem) => {
  expect(await analyze(query)).toMatchObject([{ terms: { stem }, confidence: 0.5 }]);
});

test.each([
  ['too short to complete', 'orp'],
  ['too short to correct', 'hello'],
  ['two edits away', 'paraxxse'],
])('a word %s, "%s", has no terms', async (_kind, query) => {
  expect(await analyze(query)).toMatchObject([{ terms: null }]);
});

test('only three words of a query are guessed', async () => {
  const words = await analyze('paradse puradise orphak orpphans');
  expect(words.map(({ terms }) => terms !== null)).toEqual([true, true, true, false]);
});

test.each([
  ['Allah yang suci', 'en', ['id', 'id', 'id']],
  ['the mercy of Allah', 'id', ['en', 'en', 'en', 'en']],
  ['Allah', 'en', ['en']],
  ['Allah', 'id', ['id']],
  ['the reward of sedekah', 'en', ['en', 'en', 'en', 'id']],
])('the words of "%s" with the %s translation are read as %j', async (query, language, expectedLanguages) => {
  expect((await analyze(query, language)).map(({ terms }) => terms?.stem.slice(0, 2))).toEqual(expectedLanguages);
});
