import type { AyahRow, SurahRow, TranslationLanguage } from '@/types/content';

import { formatVerseReference } from './verse-reference';
import { splitUthmaniWords } from './verse-words';

const EXCERPT_WORD_COUNT = 5;

type TranslatedVerse = Pick<AyahRow, 'surah' | 'ayah' | 'text_ar' | 'trans_en' | 'trans_id'>;

export function getSurahName(surah: SurahRow, language: TranslationLanguage): string {
  return surah[`name_${language}`];
}

export function getSurahMeaning(surah: SurahRow, language: TranslationLanguage): string {
  return surah[`meaning_${language}`];
}

export function getTranslation(verse: TranslatedVerse, language: TranslationLanguage): string {
  return verse[`trans_${language}`];
}

/** Shortens the Arabic of `verse` between two words, because a text view's own ellipsis would cut a word of the Qur'an. */
export function getArabicExcerpt(verse: TranslatedVerse): string {
  const words = splitUthmaniWords(verse);
  return words.length > EXCERPT_WORD_COUNT ? `${words.slice(0, EXCERPT_WORD_COUNT).join(' ')} …` : verse.text_ar;
}

/** Returns the text that is copied or shared: the Arabic, the translation and the citation. */
export function formatSharedVerse(verse: TranslatedVerse, surah: SurahRow, language: TranslationLanguage): string {
  const citation = `(${language === 'id' ? 'QS.' : 'Qur’an,'} ${getSurahName(surah, language)} ${formatVerseReference(verse)})`;
  return [verse.text_ar, getTranslation(verse, language), citation].join('\n\n');
}
