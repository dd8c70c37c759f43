import fc from 'fast-check';

import { createExcerpt, splitAtMatches } from '@/services/search/highlight';
import { loadSearchPage } from '@/services/search/search-page';
import { openTestContentDatabase } from '@/test/support/content-database';

async function listMatches(query, text, language) {
  const { highlightWords } = await loadSearchPage(openTestContentDatabase(), query, { language: 'en', limit: 1 });
  return splitAtMatches(text, language, highlightWords).flatMap((segment) => (segment.isMatch ? [segment.text] : []));
}

test('another spelling of the query is highlighted', async () => {
  expect(await listMatches('sholat', 'Dan dirikanlah shalat, tunaikanlah zakat', 'id')).toEqual(['shalat']);
});

test('a derived form of the query is highlighted', async () => {
  expect(await listMatches('sabar', 'Maka bersabarlah kamu', 'id')).toEqual(['bersabarlah']);
});

test('a synonym from the lexicon is highlighted', async () => {
  expect(await listMatches('gossip', 'And do not spy or backbite each other.', 'en')).toEqual(['backbite']);
});

test('a vocalized Arabic word is highlighted whole', async () => {
  expect(await listMatches('قبور', 'وَإِذَا الْقُبُورُ بُعْثِرَتْ', 'ar')).toEqual(['الْقُبُورُ']);
});

test('the words that frame a question are not highlighted', async () => {
  expect(await listMatches('what does Allah say about orphans', 'What Allah says about the orphan', 'en')).toEqual([
    'orphan',
  ]);
});

test('the segments of any text join to that text', () => {
  const text = fc.string({
    unit: fc.oneof(fc.constantFrom(' mercy ', 'Mercy'), fc.string({ unit: 'grapheme', maxLength: 2 })),
  });
  fc.assert(
    fc.property(text, (value) => {
      const segments = splitAtMatches(value, 'en', { en: ['mercy'], id: [], ar: [] });
      expect(segments.map((segment) => segment.text).join('')).toBe(value);
    }),
    { seed: 1 },
  );
});

test.each([
  ['two', 'one two three four …'],
  ['six', '… four five six seven …'],
  ['eight', '… five six seven eight'],
  ['absent', 'one two three four …'],
])('an excerpt for "%s" has whole words around it', (word, expected) => {
  const excerpt = createExcerpt('one two three four five six seven eight', 'en', { en: [word], id: [], ar: [] }, 4);
  expect(excerpt.map((segment) => segment.text).join('')).toBe(expected);
});

test('the translation of an Arabic query is highlighted', async () => {
  expect(await listMatches('قبور', 'those in the graves', 'en')).toEqual(['graves']);
});
