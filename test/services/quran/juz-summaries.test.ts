import { listJuzSummaries } from '@/services/quran/juz-summaries';
import { openTestContentDatabase } from '@/test/support/content-database';
import { normalizeArabic } from '@/utils/arabic';

const getSummary = async (number) => (await listJuzSummaries(openTestContentDatabase()))[number - 1];

test.each([
  [1, { surah: 2, ayah: 141 }],
  [13, { surah: 14, ayah: 52 }],
  [30, { surah: 114, ayah: 6 }],
])('juz %i ends at %j', async (number, expected) => {
  expect((await getSummary(number)).lastVerse).toEqual(expected);
});

test.each([
  [3, 'تلك الرسل'],
  [6, 'لا يحب الله'],
  [14, 'الر'],
])('juz %i is named %s, without hizb and pause marks', async (number, expected) => {
  expect(normalizeArabic((await getSummary(number)).openingWords)).toBe(expected);
});

test('juz 3 starts at 2:253', async () => {
  expect((await getSummary(3)).firstVerse).toEqual({ surah: 2, ayah: 253 });
});
