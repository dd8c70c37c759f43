import { uniq } from 'es-toolkit';

import type { ContentDatabase, SurahRow } from '@/types/content';
import { hasArabicLetter, normalizeDigits, splitArabicWords } from '@/utils/arabic';
import { removeLatinDiacritics } from '@/utils/diacritics';
import { isWithinOneEdit } from '@/utils/edit-distance';
import { toRomanizationKey } from '@/utils/romanization';

/** Other names in common use, and Kemenag spellings that differ by more than their digraphs. */
const ALIASES_BY_SURAH: Record<number, string[]> = {
  1: ['Ummul Kitab', 'Ummul Quran'],
  3: ['Al-Imran', 'Aal-e-Imran'],
  9: ["Bara'ah"],
  17: ['Bani Israil'],
  40: ["Al-Mu'min"],
  41: ['Ha Mim Sajdah'],
  45: ['Al-Jasiyah'],
  58: ['Al-Mujadalah'],
  67: ['Tabarak'],
  74: ['Al-Muddassir', 'Al-Muddatsir'],
  76: ['Ad-Dahr'],
  78: ['Amma'],
  94: ['Alam Nashrah'],
  96: ['Iqra'],
  99: ['Az-Zilzal'],
  102: ['At-Takasur'],
  108: ['Al-Kausar'],
  111: ['Tabbat'],
};

const SURAH_WORD = /^(?:q\.?s\.?|s[ou]+ra[ht]?|surat?ul|chapter|سور[هة])(?:\s+|(?=\d))/;
const LATIN_ARTICLE = /^a(?:l|n|r|s[hy]?|t[hs]?|d[hz]?|z)[\s-]+(?=\S)/;
const MEANING_ARTICLE = /^(?:the|para|nabi)\s+/;

const MINIMUM_MISSPELLED_KEY_LENGTH = 4;
const MINIMUM_PARTIAL_KEY_LENGTH = 3;

type MatchKind = 'name' | 'meaning' | 'namePrefix' | 'meaningWord' | 'misspelledName' | 'namePart';

type SurahNames = Pick<SurahRow, 'number' | 'name_ar' | 'name_en' | 'name_id' | 'meaning_en' | 'meaning_id'>;

function normalizeText(text: string): string {
  return removeLatinDiacritics(normalizeDigits(text).toLowerCase()).trim();
}

/** Returns the spelling-independent forms of `name`, with and without its article. */
export function listNameKeys(name: string): string[] {
  if (hasArabicLetter(name)) {
    const key = splitArabicWords(name).join('');
    return [key, key.replace(/^ال(?=.)/, '')];
  }
  const text = normalizeText(name);
  return [text, text.replace(LATIN_ARTICLE, ''), text.replace(LATIN_ARTICLE, 'al')]
    .map(toRomanizationKey)
    .filter((key) => key !== '');
}

function normalizeMeaning(meaning: string): string {
  return normalizeText(meaning)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replace(MEANING_ARTICLE, '');
}

/** Returns the keys of every name of `surah`: English, Indonesian, Arabic and the aliases. */
export function listSurahNameKeys(surah: SurahNames): string[] {
  const names = [surah.name_en, surah.name_id, surah.name_ar, ...(ALIASES_BY_SURAH[surah.number] ?? [])];
  return uniq(names.flatMap(listNameKeys));
}

/** Returns the columns that `searchSurahs` reads. The content build stores them, so no keystroke derives them. */
export function createSurahSearchKeys(surah: SurahNames): Pick<SurahRow, 'name_keys' | 'meaning_keys'> {
  return {
    name_keys: ` ${listSurahNameKeys(surah).join(' ')} `,
    meaning_keys: `| ${normalizeMeaning(surah.meaning_en)} | ${normalizeMeaning(surah.meaning_id)} |`,
  };
}

/** Returns one predicate per kind of match with `name`, the best kind first. */
function createMatchers(name: string): Record<MatchKind, (surah: SurahRow) => boolean> {
  const keys = uniq(listNameKeys(name));
  const meaning = normalizeMeaning(name);
  const misspelledKeys = keys.filter((key) => key.length >= MINIMUM_MISSPELLED_KEY_LENGTH);
  const partialKeys = keys.filter((key) => key.length >= MINIMUM_PARTIAL_KEY_LENGTH);
  return {
    name: (surah) => keys.some((key) => surah.name_keys.includes(` ${key} `)),
    meaning: (surah) => surah.meaning_keys.includes(`| ${meaning} |`),
    namePrefix: (surah) => keys.some((key) => surah.name_keys.includes(` ${key}`)),
    meaningWord: (surah) => meaning !== '' && surah.meaning_keys.includes(` ${meaning}`),
    misspelledName: (surah) =>
      misspelledKeys.some((key) => surah.name_keys.split(' ').some((nameKey) => isWithinOneEdit(nameKey, key))),
    namePart: (surah) => partialKeys.some((key) => surah.name_keys.includes(key)),
  };
}

/** Returns `query` in lower case, without a leading "surah", "surat" or "QS". */
function stripSurahWord(query: string): string {
  return normalizeText(query).replace(SURAH_WORD, '');
}

export function listSurahs(database: ContentDatabase): Promise<SurahRow[]> {
  return database.queryRows('SELECT * FROM surah ORDER BY number');
}

/** Returns the surahs that match a number, a name in any common spelling, or a meaning, best first. */
export function searchSurahs(surahs: readonly SurahRow[], query: string): SurahRow[] {
  const name = stripSurahWord(query);
  if (name === '') return [...surahs];
  if (/^\d+\.?$/.test(name)) {
    // The rows are in order, so the exact number precedes the longer numbers that start with it.
    return surahs.filter((surah) => String(surah.number).startsWith(String(parseInt(name, 10))));
  }
  return uniq(Object.values(createMatchers(name)).flatMap((isMatch) => surahs.filter(isMatch)));
}

/** Returns the surah that `name` names in full, or else with one wrong letter. */
export function findSurahByName(surahs: readonly SurahRow[], name: string): SurahRow | undefined {
  const matchers = createMatchers(name);
  return surahs.find(matchers.name) ?? surahs.find(matchers.misspelledName);
}
