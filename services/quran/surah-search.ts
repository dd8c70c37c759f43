import { memoize, sortBy } from 'es-toolkit';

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

/** How well a surah matches; lower is better. */
const MatchRank = { name: 0, meaning: 1, namePrefix: 2, meaningWord: 3, misspelledName: 4, namePart: 5 } as const;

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
export function listSurahNameKeys(surah: SurahRow): string[] {
  const names = [surah.name_en, surah.name_id, surah.name_ar, ...(ALIASES_BY_SURAH[surah.number] ?? [])];
  return [...new Set(names.flatMap(listNameKeys))];
}

const getSurahKeys = memoize(
  (surah: SurahRow) => ({
    nameKeys: listSurahNameKeys(surah),
    meanings: [surah.meaning_en, surah.meaning_id].map(normalizeMeaning),
  }),
  { getCacheKey: (surah) => surah.number },
);

function rankSurah(surah: SurahRow, queryKeys: string[], queryMeaning: string): number {
  const { nameKeys, meanings } = getSurahKeys(surah);
  const matchesName = (isMatch: (nameKey: string, queryKey: string) => boolean): boolean =>
    nameKeys.some((nameKey) => queryKeys.some((queryKey) => isMatch(nameKey, queryKey)));

  if (matchesName((nameKey, queryKey) => nameKey === queryKey)) return MatchRank.name;
  if (meanings.includes(queryMeaning)) return MatchRank.meaning;
  if (matchesName((nameKey, queryKey) => nameKey.startsWith(queryKey))) return MatchRank.namePrefix;
  if (meanings.some((meaning) => ` ${meaning}`.includes(` ${queryMeaning}`)) && queryMeaning)
    return MatchRank.meaningWord;
  if (matchesName((nameKey, queryKey) => queryKey.length >= 4 && isWithinOneEdit(nameKey, queryKey)))
    return MatchRank.misspelledName;
  if (matchesName((nameKey, queryKey) => queryKey.length >= 3 && nameKey.includes(queryKey))) return MatchRank.namePart;
  return Infinity;
}

function rankSurahs(surahs: readonly SurahRow[], name: string): { surah: SurahRow; rank: number }[] {
  const queryKeys = [...new Set(listNameKeys(name))];
  const queryMeaning = normalizeMeaning(name);
  const matches = surahs.map((surah) => ({ surah, rank: rankSurah(surah, queryKeys, queryMeaning) }));
  return sortBy(
    matches.filter(({ rank }) => rank !== Infinity),
    ['rank'],
  );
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
  return rankSurahs(surahs, name).map(({ surah }) => surah);
}

/** Returns the surah that `name` names in full, allowing one wrong letter when `allowMisspelling` is set. */
export function findSurahByName(
  surahs: readonly SurahRow[],
  name: string,
  allowMisspelling: boolean,
): SurahRow | undefined {
  const acceptedRanks: number[] = allowMisspelling ? [MatchRank.name, MatchRank.misspelledName] : [MatchRank.name];
  return rankSurahs(surahs, name).find(({ rank }) => acceptedRanks.includes(rank))?.surah;
}
