import { normalizeArabic } from '@/utils/arabic';

/** The token that Vosk emits for speech outside its grammar. */
export const UNKNOWN_TOKEN = '[unk]';

export const TAAWWUDH_WORDS = ['أعوذ', 'بالله', 'من', 'الشيطان', 'الرجيم'];
export const BASMALA_WORDS = ['بسم', 'الله', 'الرحمن', 'الرحيم'];

const TOKENS = /[\u0621-\u064a]+|\[unk\]/g;
const OPENING_LETTERS = /^(الم|المص|الر|المر|كهيعص|طه|طسم|طس|يس|ص|حم|عسق|ق|ن)$/;
/** Opening letters are written without these, which tells "alif lām mīm" from "alam". */
const VOWEL_OR_HAMZA = /[\u064b-\u0650أ]/;
const TANWIN = /[\u064b-\u064d]/;
const CONJUNCTION = /^[وف]\u064e/;

const LETTER_NAMES: Record<string, string[]> = {
  ا: ['ألف'],
  ح: ['حا', 'حاء'],
  ر: ['را', 'راء'],
  س: ['سين'],
  ص: ['صاد'],
  ط: ['طا', 'طاء'],
  ع: ['عين'],
  ق: ['قاف'],
  ك: ['كاف'],
  ل: ['لام'],
  م: ['ميم'],
  ن: ['نون'],
  ه: ['ها', 'هاء'],
  ي: ['يا', 'ياء'],
};

/** Splits `text` into normalized words. The seat of a hamza is dropped too, because it is not audible. */
export function splitTokens(text: string): string[] {
  return normalizeArabic(text).replace(/[ؤئ]/g, 'ء').match(TOKENS) ?? [];
}

/** Returns the letters by which `text` is compared. They hold no spaces, so split and joined words compare equal. */
export function toMatchKey(text: string): string {
  return splitTokens(text).join('');
}

/** Lists the ways to say opening letters by name, such as "حا ميم" for "حم". Returns none for any other word. */
export function listLetterNamePhrases(word: string, matchKey: string): string[] {
  if (!OPENING_LETTERS.test(matchKey) || VOWEL_OR_HAMZA.test(word)) return [];
  return [...matchKey].reduce(
    (phrases, letter) =>
      phrases.flatMap((phrase) => (LETTER_NAMES[letter] ?? []).map((name) => `${phrase} ${name}`.trim())),
    [''],
  );
}

/**
 * Lists the other keys under which a recognizer may write a correct recitation of the vocalized `word`.
 * They differ from `matchKey` by vowels and silent letters only; another consonant is always a mistake.
 */
export function listAlternativeKeys(word: string, matchKey: string): string[] {
  const keys = listLetterNamePhrases(word, matchKey).map(toMatchKey);
  const lastLetter = matchKey[matchKey.length - 1];
  const stem = matchKey.slice(0, -1);

  if (word.includes('ة')) {
    // Ta marbuta sounds as ta in connected speech.
    keys.push(`${stem}ت`);
  } else if (TANWIN.test(word)) {
    // Tanwin sounds as nun, and its alef is only the seat of the sign. Two letters alone are usually another word.
    keys.push(lastLetter === 'ا' ? `${stem}ن` : `${matchKey}ن`);
    if (lastLetter === 'ا' && stem.length > 2) keys.push(stem);
  } else if (matchKey.endsWith('وا')) {
    // The alef after the plural waw is silent.
    keys.push(stem);
  }

  // Alef with madda stands for a hamza followed by a long alef.
  if (word.includes('آ')) keys.push(toMatchKey(word.replace('آ', 'أا')), toMatchKey(word.replace('آ', 'ءا')));

  // Hamzat al-wasl is silent after wa- and fa-. In a short word, that alef is more often a long vowel.
  if (matchKey.length >= 5 && matchKey[1] !== 'ا' && CONJUNCTION.test(word)) {
    keys.push(`${matchKey[0]}ا${matchKey.slice(1)}`);
  }
  return keys;
}
