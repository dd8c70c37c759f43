import fc from 'fast-check';

import { hasArabicLetter, normalizeArabic, normalizeDigits, splitArabicWords } from '@/utils/arabic';

test.each([
  ['vowel signs', 'الرَّحْمَٰنِ', 'الرحمن'],
  ['alef variants', 'أإآٱ', 'اااا'],
  ['alef maqsura and ta marbuta', 'هدى ورحمة', 'هدي ورحمه'],
  ['Persian keyboard letters', 'کریم', 'كريم'],
  ['presentation forms', 'ﻻ', 'لا'],
  ['tatweel', 'رحـــيم', 'رحيم'],
])('normalization unifies %s', (_name, text, expected) => {
  expect(normalizeArabic(text)).toBe(expected);
});

test('splitting drops pause marks, punctuation and other scripts', () => {
  expect(splitArabicWords('لَا رَيْبَ ۛ فِيهِ، ok')).toEqual(['لا', 'ريب', 'فيه']);
});

test('a text without Arabic has no words', () => {
  expect(splitArabicWords('mercy')).toEqual([]);
});

test('a pause mark is not a letter', () => {
  expect(hasArabicLetter('ۛ ۞ ۩')).toBe(false);
});

test('Arabic-Indic and Persian digits become ASCII digits', () => {
  expect(normalizeDigits('٢:٢٥٥ ۳۶')).toBe('2:255 36');
});

test('splitting normalized words again changes nothing', () => {
  const arabicText = fc.string({
    unit: fc.integer({ min: 0x600, max: 0x6ff }).map((code) => String.fromCodePoint(code)),
  });
  fc.assert(
    fc.property(arabicText, (text) => {
      const words = splitArabicWords(text);
      expect(splitArabicWords(words.join(' '))).toEqual(words);
    }),
    { seed: 1 },
  );
});
