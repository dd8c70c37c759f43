import { CONSONANTS, type Letter, parseLetters } from './arabic-letters';

export interface Pronunciation {
  /** The vowel of a leading hamzat al-wasl, which is elided after another word; "" when the word has none. */
  waslVowel: string;
  /** A verb's hamzat al-wasl after a particle is silent, and is written in parentheses: "wa(i)ttaqū". */
  phonemes: string;
}

/** The disconnected letters that open 29 surahs. They are the only words written without vowel marks. */
const OPENING_LETTERS = /^(الم|المص|الر|المر|كهيعص|طه|طسم|طس|يس|ص|حم|عسق|ق|ن)$/;

const LETTER_NAMES: Record<string, string> = {
  ...{ ا: 'alif', ل: 'lām', م: 'mīm', ص: 'ṣād', ر: 'rā', ك: 'kāf', ه: 'hā' },
  ...{ ي: 'yā', ع: '‘ayn', ط: 'ṭā', س: 'sīn', ح: 'ḥā', ق: 'qāf', ن: 'nūn' },
};

/** The particles that can be written before a hamzat al-wasl: any of them before the article, fewer before a verb. */
const PARTICLES_BEFORE_ARTICLE = /^(’a(?!$))?(wa|fa)?(la)?(bi|ka|ta|li|wa)?$/;
const PARTICLES_BEFORE_VERB = /^(’a(?=wa|fa))?(wa|fa)?(la)?$/;

/** Words whose hamzat al-wasl takes "i" although the next vowel is "u". */
const WASL_WITH_KASRA = /^(bn|sm|mru|θn|mšū|qḍū|mḍū|’tū|rmū|hdū)/;

/** Words that are not pronounced as they are spelled. Each pattern applies to the phonemes, without the wasl vowel. */
const IRREGULAR_SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/^((?:’a)?(?:wa|fa)?(?:bi|ta|li|wa|’ā)?)l-?lah(?=[aiu]?$|umma$)/, '$1llāh'],
  [/r-raḥman/, 'r-raḥmān'],
  [/^((?:wa|fa|bi|li|’a)*(?:l-)?)’ilah/, '$1’ilāh'],
  [/^((?:’a)?(?:wa|fa)?(?:bi|li|la|ka)?)ha(?=ð(?:ā|ihi|āni|ayni)$|kaðā$|’ulā’i$)/, '$1hā'],
  [/^((?:’a)?(?:wa|fa)?(?:bi|li|ka)?)ðalik/, '$1ðālik'],
  [/^(wa)?lakin/, '$1lākin'],
  [/^((?:wa|fa)?(?:bi|li)?)’ūl(?:[aā]’ik)/, '$1’ulā’ik'],
  [/^((?:wa|fa)?(?:bi|li)?)’ūl(?=ū$|ī$|āt|ā’)/, '$1’ul'],
  [/(‘amr[aiu]N?)w$/, '$1'],
  [/^(wa)?‘amrū$/, '$1‘amru'],
  [/^majrāhā$/, 'majrēhā'],
];

function isUnvocalized(letter: Letter | undefined, character: string): boolean {
  return letter?.character === character && letter.vowel === '' && !letter.hasShadda;
}

/** Returns `phonemes` extended by `letter`, which is a consonant, lengthens the last vowel, or is silent. */
function appendLetter(phonemes: string, letter: Letter): string {
  const { character, vowel, hasShadda } = letter;
  const isBare = !hasShadda && (vowel === '' || (vowel === 'ā' && 'اى'.includes(character)));

  if (isBare && 'يى'.includes(character) && phonemes.endsWith('i')) return `${phonemes.slice(0, -1)}ī`;
  if (isBare && character === 'و' && phonemes.endsWith('u')) return `${phonemes.slice(0, -1)}ū`;
  if (character === 'ا' || (isBare && character === 'ى')) {
    const isSilent = /([iuāīūN]|aw)$/.test(phonemes);
    return isSilent ? phonemes : `${phonemes.replace(/a$/, '')}ā`;
  }
  return phonemes + (CONSONANTS[character] ?? '').repeat(hasShadda && phonemes !== '' ? 2 : 1) + vowel;
}

function pronounceLetters(letters: Letter[]): string {
  return letters.reduce(appendLetter, '');
}

/** Tells whether `letters`, which follow a hamzat al-wasl, start with the lam of the definite article. */
function startsWithArticle([first, second]: Letter[]): boolean {
  if (first?.character !== 'ل' || !second) return false;
  if (first.hasShadda) return true;
  if (first.vowel === 'i') return second.character === 'ا';
  // The article always assimilates to a ta, so an unassimilated one is a verb such as "iltaqā".
  return first.vowel === '' && (second.character !== 'ت' || second.hasShadda);
}

/** Pronounces `letters`, which start with the lam of the article: "l-ḥamdu", "r-raḥīmi", "llaðī". */
function pronounceDefiniteNoun(letters: Letter[]): string {
  const [lam, ...noun] = letters;
  if (lam?.hasShadda) return `l${pronounceLetters(letters)}`;
  if (lam?.vowel === 'i') return pronounceLetters(letters).replace('l', 'l-');
  const phonemes = pronounceLetters(noun);
  return `${noun[0]?.hasShadda ? phonemes[0] : 'l'}-${phonemes}`;
}

/** Pronounces `letters`, which follow the hamzat al-wasl of a verb or of a noun such as "ism". */
function pronounceAfterWasl(letters: Letter[]): Pronunciation {
  const stem = pronounceLetters(letters);
  const phonemes = letters[0]?.hasShadda ? stem[0] + stem : stem;
  const takesDamma = /^[^aiuāīū]+[uū]/.test(phonemes) && !WASL_WITH_KASRA.test(phonemes);
  return { waslVowel: takesDamma ? 'u' : 'i', phonemes };
}

/** Pronounces a word in which particles precede a hamzat al-wasl, or returns null for any other word. */
function pronounceWithParticles(letters: Letter[]): string | null {
  for (let index = 1; index <= 4; index++) {
    const particles = pronounceLetters(letters.slice(0, index));
    const hasAlef = isUnvocalized(letters[index], 'ا');
    const stem = letters.slice(hasAlef ? index + 1 : index);
    // The alef of the article is not written after the particles "li" and "la".
    const canPrecedeArticle = hasAlef || /l[ia]$/.test(particles);

    if (particles === '’a' && hasAlef && stem[1]?.hasShadda && isUnvocalized(stem[0], 'ل')) {
      return `’ā${pronounceDefiniteNoun(stem)}`;
    }
    if (canPrecedeArticle && PARTICLES_BEFORE_ARTICLE.test(particles) && startsWithArticle(stem)) {
      return particles + pronounceDefiniteNoun(stem);
    }
    const startsWithCluster = stem.length > 1 && (stem[0]?.vowel === '' || stem[0]?.hasShadda);
    if (hasAlef && startsWithCluster && PARTICLES_BEFORE_VERB.test(particles)) {
      const { waslVowel, phonemes } = pronounceAfterWasl(stem);
      return `${particles}(${waslVowel})${phonemes}`;
    }
  }
  return null;
}

function pronounceRegularWord(letters: Letter[]): Pronunciation {
  const [first, ...stem] = letters;
  if (first?.character !== 'ا') {
    return { waslVowel: '', phonemes: pronounceWithParticles(letters) ?? pronounceLetters(letters) };
  }
  return startsWithArticle(stem) ? { waslVowel: 'a', phonemes: pronounceDefiniteNoun(stem) } : pronounceAfterWasl(stem);
}

/** Returns how a vocalized imla'i `word` is pronounced on its own, with its case ending. */
export function pronounceWord(word: string): Pronunciation {
  if (OPENING_LETTERS.test(word)) {
    return { waslVowel: '', phonemes: [...word].map((character) => LETTER_NAMES[character]).join(' ') };
  }
  const { waslVowel, phonemes } = pronounceRegularWord(parseLetters(word));
  return {
    waslVowel,
    phonemes: IRREGULAR_SPELLINGS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      phonemes,
    ),
  };
}
