import { createRangeSchema, parseAyahInput } from '@/services/quran/ayah-input';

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

describe('a typed range', () => {
  const parseRange = (fromAyah, toAyah) => createRangeSchema(112).validateSync({ surah: 112, fromAyah, toAyah });

  test('may be one verse', () => {
    expect(parseRange('٢', ' 2')).toEqual({ surah: 112, fromAyah: 2, toAyah: 2 });
  });

  test('may not be reversed', () => {
    expect(() => parseRange('3', '2')).toThrow(expect.objectContaining({ path: 'toAyah', type: 'order' }));
  });

  test('may not leave the surah', () => {
    expect(() => parseRange('1', '5')).toThrow(expect.objectContaining({ path: 'toAyah' }));
  });
});
