export interface Letter {
  character: string;
  /** "a", "i", "u", one of them followed by "N" for tanwin, "ā" for a superscript alef, or "" for none. */
  vowel: string;
  hasShadda: boolean;
}

const SHADDA = '\u0651';

/** The superscript alef comes first, because it replaces a fatha on the same letter. */
const VOWEL_MARKS: [mark: string, vowel: string][] = [
  ['\u0670', 'ā'],
  ['\u064b', 'aN'],
  ['\u064c', 'uN'],
  ['\u064d', 'iN'],
  ['\u064e', 'a'],
  ['\u064f', 'u'],
  ['\u0650', 'i'],
];

/** One character per consonant, so that rules can count them. `romanizePhonemes` expands θ x ð š ġ and T (ta marbuta). */
export const CONSONANTS: Record<string, string> = {
  ...{ ء: '’', أ: '’', إ: '’', ؤ: '’', ئ: '’', ب: 'b', ت: 't', ة: 'T', ث: 'θ', ج: 'j', ح: 'ḥ', خ: 'x' },
  ...{ د: 'd', ذ: 'ð', ر: 'r', ز: 'z', س: 's', ش: 'š', ص: 'ṣ', ض: 'ḍ', ط: 'ṭ', ظ: 'ẓ', ع: '‘', غ: 'ġ' },
  ...{ ف: 'f', ق: 'q', ك: 'k', ل: 'l', م: 'm', ن: 'n', ه: 'h', و: 'w', ي: 'y', ى: 'y' },
};

const EXPANSIONS: Record<string, string> = { θ: 'th', x: 'kh', ð: 'dh', š: 'sh', ġ: 'gh', T: 't', N: 'n' };

/** Splits a vocalized Arabic `word` into letters with their marks. */
export function parseLetters(word: string): Letter[] {
  const normalizedWord = word
    .normalize('NFC')
    .replaceAll('\u0640', '')
    .replaceAll('ٱ', 'ا')
    .replaceAll('آ', 'ءَا')
    // The name of God is often typed without its shadda and fatha.
    .replace(/(ال|ل\u0650)له(?=[\u064e-\u0650]?($|م))/, '$1ل\u064e\u0651ه')
    // Some typists put the tanwin on the alef instead of on the letter before it.
    .replace(/([اى])\u064b/g, '\u064b$1');

  return [...normalizedWord.matchAll(/([\u0621-\u064a])([\u064b-\u0652\u0670]*)/g)].map(
    ([, character = '', marks = '']) => ({
      character,
      vowel: VOWEL_MARKS.find(([mark]) => marks.includes(mark))?.[1] ?? (character === 'إ' ? 'i' : ''),
      hasShadda: marks.includes(SHADDA),
    }),
  );
}

/** Expands the one-character phonemes. A hyphen keeps "t" followed by "h" from being read as "th". */
export function romanizePhonemes(phonemes: string): string {
  return phonemes.replace(/([tdks])h/g, '$1-h').replace(/[θxðšġTN]/g, (phoneme) => EXPANSIONS[phoneme] ?? phoneme);
}
