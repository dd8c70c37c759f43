import fc from 'fast-check';

import { filterHadith, getDailyHadith, listHadith } from '@/services/hadith/hadith-content';
import { openTestContentDatabase } from '@/test/support/content-database';
import { listDates } from '@/utils/local-date';

const database = openTestContentDatabase();

async function searchArbain(query, language = 'en') {
  return filterHadith(database, await listHadith(database, 'arbain'), query, language);
}

test.each([
  ['16', 'en', 16],
  [' Hadith no. 16 ', 'en', 16],
  ['hadits ke-16', 'id', 16],
  ['١٦', 'en', 16],
  ['INTENT', 'en', 1],
  ['emigra', 'en', 1],
  ['niat', 'id', 1],
  ['لا تغضب', 'en', 16],
  ['Tamim', 'en', 7],
  ['what did the Prophet say about being angry?', 'en', 16],
])('%j in %s finds Arbain %i first', async (query, language, expectedNumber) => {
  expect((await searchArbain(query, language))[0]?.number).toBe(expectedNumber);
});

test('results come only from the open collection', async () => {
  const collections = (await searchArbain('prayer')).map((hadith) => hadith.collection);
  expect(new Set(collections)).toEqual(new Set(['arbain']));
});

test('any text gives results without duplicates', async () => {
  const property = fc.asyncProperty(fc.string(), async (query) => {
    const matches = await searchArbain(query);
    expect(new Set(matches).size).toBe(matches.length);
  });
  await fc.assert(property, { seed: 1 });
});

test('the hadith of the day does not repeat within 60 days', async () => {
  const hadiths = await Promise.all(listDates('2027-01-15', 60).map((date) => getDailyHadith(database, date)));
  expect(new Set(hadiths.map((hadith) => hadith.number)).size).toBe(60);
});
