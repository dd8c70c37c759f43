import { formatSharedVerse, getArabicExcerpt, getSurahMeaning } from '@/services/quran/verse-text';

const VERSE = { surah: 94, ayah: 5, text_ar: 'ا ب', trans_en: 'ease', trans_id: 'kemudahan' };
const SURAH = { name_en: 'Ash-Sharh', name_id: 'Al-Insyirah', meaning_en: 'The Relief', meaning_id: 'Lapang' };

test('an excerpt ends between two words, and keeps a pause mark with its word', () => {
  expect(getArabicExcerpt({ ...VERSE, text_ar: 'ا ب ت ث ج ۚ ح' })).toBe('ا ب ت ث ج ۚ …');
});

test('a verse of five words is its own excerpt', () => {
  expect(getArabicExcerpt({ ...VERSE, text_ar: 'ا ب ت ث ج' })).toBe('ا ب ت ث ج');
});

test('the meaning of a surah is in the requested language', () => {
  expect(getSurahMeaning(SURAH, 'id')).toBe('Lapang');
});

test.each([
  ['en', 'ا ب\n\nease\n\n(Qur’an, Ash-Sharh 94:5)'],
  ['id', 'ا ب\n\nkemudahan\n\n(QS. Al-Insyirah 94:5)'],
])('a verse shared in "%s" is cited in that language', (language, expected) => {
  expect(formatSharedVerse(VERSE, SURAH, language)).toBe(expected);
});
