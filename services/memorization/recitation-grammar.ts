import { normalizeArabic } from '@/utils/arabic';

import { BASMALA_WORDS, listLetterNamePhrases, TAAWWUDH_WORDS, toMatchKey, UNKNOWN_TOKEN } from './spoken-forms';

/** Particles, pronouns and verse endings that reciters exchange for one another. */
const COMMON_DISTRACTORS = `
  من في ما لا إن أن إلا على إلى عن ثم أو لم لن قد بل إذ إذا هو هم له لهم لكم به بما الذي الذين ذلك هذا قال قل كان الله رب ربك
  ربكم ربهم الناس الأرض السماء يوم عليم حكيم رحيم غفور عزيز عظيم أليم كريم مبين قدير بصير خبير سميع يعلمون يعملون يؤمنون يشعرون
  يعقلون المؤمنين الكافرين الظالمين العالمين`
  .trim()
  .split(/\s+/);

/** Each rule turns a word into one that differs by a typical slip. */
const SLIP_RULES: [pattern: RegExp, replacement: string][] = [
  [/^([وفل]?)ي(?=...)/, '$1ت'],
  [/^([وفل]?)ت(?=...)/, '$1ي'],
  [/^و(?=..)/, 'ف'],
  [/^ف(?=...)/, 'و'],
  [/^[وف](?=...)/, ''],
  [/هم$/, 'كم'],
  [/كم$/, 'هم'],
  [/(..)ون$/, '$1ين'],
  [/(..)ين$/, '$1ون'],
];

/** Spells `word` as a recognizer's vocabulary does: with its hamzas, without vowel signs. */
function removeDiacritics(word: string): string {
  return word.replace(/[^\u0621-\u063a\u0641-\u064a ]/g, '').trim();
}

/**
 * Builds the Vosk grammar for `verses`, each a list of vocalized imla'i words. Vosk derives word-pair probabilities from
 * the phrases and ignores words outside its vocabulary. Without distractors it would hear any speech as the range.
 */
export function buildRecitationGrammar(verses: readonly (readonly string[])[]): string[] {
  const vocalizedWords = [...new Set(verses.flat())];
  const words = vocalizedWords.map(removeDiacritics);
  const phrases = [
    TAAWWUDH_WORDS.join(' '),
    BASMALA_WORDS.join(' '),
    ...verses.map((verseWords) => verseWords.map(removeDiacritics).join(' ')),
    ...vocalizedWords.flatMap((word) => listLetterNamePhrases(word, toMatchKey(word))),
    // A vocabulary may list a word only in its simplified spelling.
    ...words.map(normalizeArabic),
    ...words.flatMap((word) => SLIP_RULES.map(([pattern, replacement]) => word.replace(pattern, replacement))),
    ...COMMON_DISTRACTORS,
    UNKNOWN_TOKEN,
  ];
  return [...new Set(phrases)];
}
