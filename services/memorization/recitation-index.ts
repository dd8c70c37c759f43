import { BASMALA_WORDS, listAlternativeKeys, TAAWWUDH_WORDS, toMatchKey } from './spoken-forms';

const MAX_SPAN_WORD_COUNT = 3;

/** The words from index `start` up to, but excluding, `end`. */
export interface WordSpan {
  start: number;
  end: number;
}

export interface RecitationIndex {
  /** The match key of each word: the optional opening formulas first, then the range. */
  wordKeys: string[];
  /** The index in `wordKeys` of the range's first word. */
  rangeStart: number;
  /** The indexes at which a reciter may begin: the start of each formula, and `rangeStart`. */
  entryIndexes: number[];
  /** Every run of up to three words under its joined letters, in reading order. */
  spansByKey: Map<string, WordSpan[]>;
}

export function buildRecitationIndex(expectedWords: readonly string[]): RecitationIndex {
  const startsWithBasmala = toMatchKey(expectedWords.slice(0, 4).join(' ')) === BASMALA_WORDS.join('');
  const formulaWords = startsWithBasmala ? TAAWWUDH_WORDS : [...TAAWWUDH_WORDS, ...BASMALA_WORDS];
  const words = [...formulaWords, ...expectedWords];
  const wordKeys = words.map(toMatchKey);
  const spansByKey = new Map<string, WordSpan[]>();

  function addSpan(key: string, start: number, end: number): void {
    const spans = spansByKey.get(key);
    if (spans) spans.push({ start, end });
    else spansByKey.set(key, [{ start, end }]);
  }

  words.forEach((word, start) => {
    let key = wordKeys[start]!;
    addSpan(key, start, start + 1);
    for (const alternativeKey of listAlternativeKeys(word, key)) addSpan(alternativeKey, start, start + 1);
    for (let end = start + 2; end <= Math.min(start + MAX_SPAN_WORD_COUNT, words.length); end++) {
      key += wordKeys[end - 1];
      addSpan(key, start, end);
    }
  });

  const rangeStart = formulaWords.length;
  return { wordKeys, rangeStart, entryIndexes: [0, TAAWWUDH_WORDS.length, rangeStart], spansByKey };
}
