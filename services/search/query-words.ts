import { maxBy, sumBy, uniq } from 'es-toolkit';

import type { ContentDatabase, TranslationLanguage } from '@/types/content';
import { normalizeArabic } from '@/utils/arabic';
import { isWithinOneEdit } from '@/utils/edit-distance';

import { isFramingWord, isStopWord } from './stop-words';
import {
  ANALYZERS,
  formatRootTerm,
  formatStemTerm,
  type SearchLanguage,
  splitWords,
  type WordTerms,
} from './text-analysis';

/** Matched after `normalizeArabic`, which also expands the honorific ligatures. */
const HONORIFICS =
  /صلي الله عليه وسلم|عليه(?:ا|م|ما)? (?:الصلاه و)?السلام|جل جلاله|عز وجل|سبحانه وتعالي|peace be upon him|'?alaihis? ?salam/gi;
const MAXIMUM_GUESSED_WORD_COUNT = 3;
const MINIMUM_GUESSED_WORD_LENGTH = 4;
/** A shorter word is often one edit from an unrelated one: hello, hell. */
const MINIMUM_CORRECTED_WORD_LENGTH = 6;
const GUESS_CONFIDENCE = 0.5;

export interface QueryWord {
  text: string;
  role: 'stop' | 'framing' | 'content';
  /** Null when neither the texts nor the lexicon have the word. */
  terms: WordTerms | null;
  /** Below 1 when `terms` belong to a guessed completion or correction of `text`. */
  confidence: number;
}

type WordRow = WordTerms & { word: string; frequency: number };

/** Splits `query` into words once for each of `languages`, and looks all of them up in one statement. */
async function readWords(
  database: ContentDatabase,
  query: string,
  languages: SearchLanguage[],
): Promise<QueryWord[][]> {
  const textLists = languages.map((language) => splitWords(query, language));
  const rows = await database.queryRows<WordTerms & { language: SearchLanguage; word: string }>(
    `SELECT language, word, stem, root FROM search_word
     WHERE language IN (SELECT value FROM json_each(?)) AND word IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(languages), JSON.stringify(textLists.flat())],
  );
  const rowsByKey = new Map(rows.map((row) => [`${row.language} ${row.word}`, row]));
  return languages.map((language, index) =>
    (textLists[index] ?? []).map((text) => ({
      text,
      role: isStopWord(text, language) ? 'stop' : isFramingWord(text, language) ? 'framing' : 'content',
      terms: rowsByKey.get(`${language} ${text}`) ?? null,
      confidence: 1,
    })),
  );
}

/** Finds the terms of a word that the index has only in another inflection or derivation. */
async function findInflectedTerms(
  database: ContentDatabase,
  word: string,
  language: SearchLanguage,
): Promise<WordTerms | null> {
  const { listStems, listRoots } = ANALYZERS[language];
  // Indonesians often write o for the a of an Arabic word: romadon, zolim.
  const spellings = language === 'id' ? uniq([word, word.replaceAll('o', 'a')]) : [word];
  const stems = uniq(spellings.flatMap(listStems));
  const stemTerms = stems.map((stem) => formatStemTerm(stem, language));
  const rootTerms = stems.flatMap(listRoots).map((root) => formatRootTerm(root, language));
  const [row] = await database.queryRows<{ term: string; root: string }>(
    `SELECT term, search_term.root FROM json_each(?) AS candidate CROSS JOIN search_term ON term = candidate.value
     ORDER BY candidate.key LIMIT 1`,
    [JSON.stringify([...stemTerms, ...rootTerms])],
  );
  return row ? { stem: row.term, root: row.root } : null;
}

/** Finds the most frequent word that completes `word`, or else that differs from it by one letter after the first. */
async function guessTerms(
  database: ContentDatabase,
  word: string,
  language: SearchLanguage,
): Promise<WordTerms | null> {
  const [completion] = await database.queryRows<WordRow>(
    `SELECT stem, root FROM search_word WHERE language = ? AND word > ? AND word < ? || char(0xffff)
     ORDER BY frequency DESC, word LIMIT 1`,
    [language, word, word],
  );
  if (completion) return completion;
  if (word.length < MINIMUM_CORRECTED_WORD_LENGTH) return null;

  // One edit leaves either the first two or the last two letters unchanged.
  const firstLetter = word.charAt(0);
  const rows = await database.queryRows<WordRow>(
    `SELECT word, stem, root, frequency FROM search_word
     WHERE language = ? AND word > ? AND word < ? || char(0xffff) AND length(word) BETWEEN ? AND ?
       AND (substr(word, 1, 2) = ? OR substr(word, -2) = ?)`,
    [language, firstLetter, firstLetter, word.length - 1, word.length + 1, word.slice(0, 2), word.slice(-2)],
  );
  return (
    maxBy(
      rows.filter((row) => isWithinOneEdit(row.word, word)),
      (row) => row.frequency,
    ) ?? null
  );
}

/** Finds the terms of `words`, which the index lacks as typed. Only the first few of them are guessed. */
async function resolveUnknownWords(
  database: ContentDatabase,
  words: string[],
  language: SearchLanguage,
): Promise<Map<string, Partial<QueryWord>>> {
  const resolutions = new Map<string, Partial<QueryWord>>();
  let guessCount = 0;
  for (const word of words) {
    const terms = await findInflectedTerms(database, word, language);
    if (terms) {
      resolutions.set(word, { terms });
    } else if (word.length >= MINIMUM_GUESSED_WORD_LENGTH && guessCount < MAXIMUM_GUESSED_WORD_COUNT) {
      guessCount++;
      resolutions.set(word, { terms: await guessTerms(database, word, language), confidence: GUESS_CONFIDENCE });
    }
  }
  return resolutions;
}

function countRecognizedWords(words: QueryWord[]): number {
  return sumBy(words, ({ role, terms }) => Number(role !== 'content') + Number(terms !== null));
}

/** Reads Latin-script `query` in both languages and keeps the better reading; a tie goes to `preferred`. */
async function readLatinWords(
  database: ContentDatabase,
  query: string,
  preferred: TranslationLanguage,
): Promise<[SearchLanguage, QueryWord[]]> {
  const other = preferred === 'en' ? 'id' : 'en';
  const [preferredWords = [], otherWords = []] = await readWords(database, query, [preferred, other]);
  const isOtherBetter = countRecognizedWords(otherWords) > countRecognizedWords(preferredWords);
  const [words, fallbackWords] = isOtherBetter ? [otherWords, preferredWords] : [preferredWords, otherWords];
  const mergedWords = words.map((word, index) => {
    const fallbackWord = fallbackWords[index];
    return word.role === 'content' && !word.terms && fallbackWord?.terms ? fallbackWord : word;
  });
  return [isOtherBetter ? other : preferred, mergedWords];
}

/** Splits `query` into words and finds each one's index terms. The query's language is detected from its words. */
export async function analyzeQuery(
  database: ContentDatabase,
  query: string,
  translationLanguage: TranslationLanguage,
): Promise<QueryWord[]> {
  const text = normalizeArabic(query).replace(HONORIFICS, ' ');
  const isArabic = splitWords(text, 'ar').length > splitWords(text, 'en').length;
  const [language, words]: [SearchLanguage, QueryWord[]] = isArabic
    ? ['ar', (await readWords(database, text, ['ar'])).flat()]
    : await readLatinWords(database, text, translationLanguage);

  const unknownTexts = words.filter(({ role, terms }) => role === 'content' && terms === null).map((word) => word.text);
  const resolutions = await resolveUnknownWords(database, uniq(unknownTexts), language);
  return words.map((word) => ({ ...word, ...resolutions.get(word.text) }));
}
