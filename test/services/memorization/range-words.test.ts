import { listRangeVerses, suggestNextRange, suggestRange } from '@/services/memorization/range-words';
import { openTestContentDatabase } from '@/test/support/content-database';

test.each([
  [93, 11],
  [65, 5],
])('the suggested range of surah %i ends at verse %i', (surah, toAyah) => {
  expect(suggestRange(surah)).toEqual({ surah, fromAyah: 1, toAyah });
});

test.each([
  ['2:5', '2:6'],
  ['1:7', '114:1'],
  ['78:40', '77:1'],
  ['67:30', '68:1'],
])('the range after %s starts at %s', (lastVerse, expected) => {
  const [surah, toAyah] = lastVerse.split(':').map(Number);
  const nextRange = suggestNextRange({ surah, fromAyah: 1, toAyah });
  expect(`${nextRange.surah}:${nextRange.fromAyah}`).toBe(expected);
});

test('each verse has the offset of its first word in the range', async () => {
  expect(await listRangeVerses(openTestContentDatabase(), { surah: 112, fromAyah: 2, toAyah: 4 })).toMatchObject([
    { ayah: 2, wordOffset: 0 },
    { ayah: 3, wordOffset: 2 },
    { ayah: 4, wordOffset: 6 },
  ]);
});
