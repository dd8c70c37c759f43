import fc from 'fast-check';

import { searchCollection } from '@/services/hadith/collection-search';
import { openTestContentDatabase } from '@/test/support/content-database';

const searchArbain = (query, language = 'en') => searchCollection(openTestContentDatabase(), 'arbain', query, language);

test.each([
  ['16', 'en', 16],
  [' Hadith no. 16 ', 'en', 16],
  ['hadits ke-16', 'id', 16],
  ['hadis nomor 16', 'id', 16],
  ['hadit 16', 'id', 16],
  ['١٦', 'en', 16],
  ['INTENT', 'en', 1],
  ['emigra', 'en', 1],
  ['niat', 'id', 1],
  ['لا تغضب', 'en', 16],
  ['lā taghḍ', 'en', 16],
  ['la taghdab', 'en', 16],
  ['Tamim', 'en', 7],
  ['what did the Prophet say about being angry?', 'en', 16],
])('%j in %s finds Arbain %i first', async (query, language, expectedNumber) => {
  expect((await searchArbain(query, language))[0]).toBe(expectedNumber);
});

test('a number finds only that hadith', async () => {
  expect(await searchArbain('number 4')).toEqual([4]);
});

test.each(['angry 2', '2 angry'])('%j is not read as a number', async (query) => {
  expect(await searchArbain(query)).toContain(16);
});

test('a match in the title precedes the ranking', async () => {
  expect((await searchArbain('man'))[0]).toBe(4);
});

test('the ranking precedes a hadith that merely has every word', async () => {
  expect((await searchArbain('what is faith'))[0]).not.toBe(2);
});

test('a word that is still being typed is found in the translation', async () => {
  expect(await searchArbain('abou')).toContain(6);
});

test('the middle of a word finds nothing', async () => {
  expect(await searchArbain('ephe')).toEqual([]);
});

test('punctuation finds nothing', async () => {
  expect(await searchArbain('?!')).toEqual([]);
});

test('results come only from the open collection', async () => {
  const numbers = await searchArbain('prayer');
  expect(numbers.filter((number) => number <= 42)).toEqual(numbers);
});

test('any text gives results without duplicates', async () => {
  const property = fc.asyncProperty(fc.string(), async (query) => {
    const matches = await searchArbain(query);
    expect(new Set(matches).size).toBe(matches.length);
  });
  await fc.assert(property, { seed: 1 });
});
