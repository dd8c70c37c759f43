import { romanizePhonemes } from './arabic-letters';
import { type Pronunciation, pronounceWord } from './word-pronunciation';

const WORD_CHARACTERS = '\\u0621-\\u0652\\u0670\\u0671';

/** Matches a word and everything between it and the next word. */
const WORD_AND_SEPARATOR = new RegExp(`([${WORD_CHARACTERS}]+)([^${WORD_CHARACTERS}]*)`, 'g');
const LEADING_SEPARATOR = new RegExp(`^[^${WORD_CHARACTERS}]*`);

/** The Qur'anic signs at which a reciter stops: sala, qala, mim and jim. The other signs are dropped. */
const STOP_SIGNS = /\s*[\u06d6-\u06d8\u06da]/g;
const OTHER_SIGNS = /[\u06d9\u06db-\u06ed\ufeff]/g;

const LATIN_PUNCTUATION: Record<string, string> = {
  '،': ',',
  '؛': ';',
  '؟': '?',
  '«': '“',
  '»': '”',
  '﴿': '“',
  '﴾': '”',
};

/** A colon is not a pause, so that "qāla:" keeps its vowel. */
const PAUSE_PUNCTUATION = /[.,;?!”…\n]/;

const SHORT_VOWELS: Record<string, string> = { ā: 'a', ī: 'i', ū: 'u' };

/** Words that end in a short vowel and "hu" or "hi" that is not the lengthened pronoun. */
const UNLENGTHENED_ENDINGS = /(-.*|fqahu|fawākih[iu]|[yt]antahi|yarḍahu|[’ytn]akrahu|šbihu|šābihu)$/;

function convertSeparator(separator: string): string {
  return separator
    .replace(STOP_SIGNS, ',')
    .replace(OTHER_SIGNS, '')
    .replace(/[،؛؟«»﴿﴾]/g, (character) => LATIN_PUNCTUATION[character] ?? character)
    .replace(/ +/g, ' ');
}

/** Pronounces a word that no other word is joined to. Two hamzas never meet, so "i’ti" becomes "īti". */
function getInitialForm({ waslVowel, phonemes }: Pronunciation): string {
  return (waslVowel + phonemes).replace(/^i’/, 'ī').replace(/^u’/, 'ū');
}

function getPausalForm(phonemes: string): string {
  return phonemes
    .replace(/T([aiu]N?)?$/, 'h')
    .replace(/aN$/, 'ā')
    .replace(/[aiu]N?$/, '')
    .replace(/uw$/, 'ū')
    .replace(/iy$/, 'ī');
}

/** Before a hamzat al-wasl a long vowel is shortened, and a consonant takes a helping vowel. */
function getFormBeforeWasl(phonemes: string): string {
  return phonemes.replace(/[āīū]$/, (vowel) => SHORT_VOWELS[vowel] ?? vowel).replace(/[^aiu]$/, '$&i');
}

/** In continued speech the pronoun "hu" or "hi" is long after a short vowel, and "anā" and "lākinnā" (18:38) end short. */
function getContinuedForm(phonemes: string): string {
  if (UNLENGTHENED_ENDINGS.test(phonemes)) return phonemes;
  return phonemes
    .replace(/([aiu])hu$/, '$1hū')
    .replace(/([aiu])hi$/, '$1hī')
    .replace(/^(wa|fa)?’anā$/, '$1’ana')
    .replace(/^lākinnā$/, 'lākinna');
}

function transliterateWords(text: string, endsInPause: boolean): string {
  const words = [...text.matchAll(WORD_AND_SEPARATOR)].map(([, word = '', separator = '']) => ({
    pronunciation: pronounceWord(word),
    separator: convertSeparator(separator),
  }));
  const isJoinedToNext = (index: number): boolean =>
    words[index]?.separator === ' ' && Boolean(words[index + 1]?.pronunciation.waslVowel);

  const parts = words.map(({ pronunciation, separator }, index) => {
    const phonemes = isJoinedToNext(index - 1) ? pronunciation.phonemes : getInitialForm(pronunciation);
    if (isJoinedToNext(index)) return getFormBeforeWasl(phonemes);
    if (index === words.length - 1) return (endsInPause ? getPausalForm(phonemes) : phonemes) + separator;
    return (PAUSE_PUNCTUATION.test(separator) ? getPausalForm(phonemes) : getContinuedForm(phonemes)) + separator;
  });

  // A hamza is not written at the start of a word or after the article.
  const phonemes = parts.join('').replace(/(?<![\p{L}‘’)])’/gu, '');
  const leadingSeparator = convertSeparator(LEADING_SEPARATOR.exec(text)?.[0] ?? '');
  return (leadingSeparator + romanizePhonemes(phonemes)).trim().replace(/,$/, '');
}

/** Transliterates a vocalized imla'i word as it stands alone, with its case ending: "ar-raḥmāni", "wa(i)ttaqū". */
export function transliterateWord(text: string): string {
  return transliterateWords(text, false);
}

/**
 * Transliterates a verse or vocalized prose as it is recited: "bismillāhir-raḥmānir-raḥīm". Hamzat al-wasl is elided,
 * and a word takes its pausal form at a stop sign, at punctuation and at the end of `text`.
 */
export function transliterateText(text: string): string {
  // In 25:69, Hafs lengthens the pronoun although it follows a long vowel.
  return transliterateWords(text, true)
    .replace(/\([iu]\)/g, '')
    .replace('fīhi muhānā', 'fīhī muhānā');
}
