import { stem as stemEnglishWord } from 'porter2';

import type { TranslationLanguage } from '@/types/content';
import { normalizeArabic } from '@/utils/arabic';

import { listArabicRoots, listArabicStems } from './arabic-stemmer';
import { listIndonesianRoots, listIndonesianStems, normalizeIndonesianSpelling } from './indonesian-stemmer';

export type SearchLanguage = TranslationLanguage | 'ar';

/** A word's two index terms, such as "id:kesabaran" and "id_root:sabar". In English both are the Porter stem. */
export interface WordTerms {
  stem: string;
  root: string;
}

interface Analyzer {
  tokenPattern: RegExp;
  normalizeToken: (token: string) => string;
  /** These two list candidates in order of preference. The last one applies when a dictionary knows none. */
  listStems: (word: string) => string[];
  listRoots: (stem: string) => string[];
}

const LATIN_TOKEN = /[a-z\u00c0-\u024f\u0300-\u036f\u1e00-\u1eff]+(?:['`‘’ʼʾʿ][a-z\u00c0-\u024f\u1e00-\u1eff]+)*/gi;
const ARABIC_TOKEN = /[\u0621-\u065f\u0670-\u06d3\u06df-\u06e8\u06ea-\u06ed]+/g;

function normalizeLatinToken(token: string): string {
  if (/^[a-z]+$/i.test(token)) return token.toLowerCase();
  return token
    .toLowerCase()
    .normalize('NFD')
    .replace(/[`‘’ʼʾʿ]/g, "'")
    .replace(/[^a-z']/g, '');
}

export const ANALYZERS: Record<SearchLanguage, Analyzer> = {
  en: {
    tokenPattern: LATIN_TOKEN,
    normalizeToken: (token) => normalizeLatinToken(token).replace(/'s$|'/g, ''),
    listStems: (word) => [stemEnglishWord(word)],
    listRoots: (stem) => [stem],
  },
  id: {
    tokenPattern: LATIN_TOKEN,
    normalizeToken: (token) => normalizeIndonesianSpelling(normalizeLatinToken(token)),
    listStems: listIndonesianStems,
    listRoots: listIndonesianRoots,
  },
  ar: {
    tokenPattern: ARABIC_TOKEN,
    normalizeToken: (token) => normalizeArabic(token).replace(/[^\u0621-\u064a]/g, ''),
    listStems: listArabicStems,
    listRoots: listArabicRoots,
  },
};

/** Returns the normalized words of `text`. They contain only letters, so they are safe inside an FTS5 string. */
export function splitWords(text: string, language: SearchLanguage): string[] {
  const { tokenPattern, normalizeToken } = ANALYZERS[language];
  return (text.match(tokenPattern) ?? []).map(normalizeToken).filter((word) => word !== '');
}

export function formatStemTerm(stem: string, language: SearchLanguage): string {
  return `${language}:${stem}`;
}

export function formatRootTerm(root: string, language: SearchLanguage): string {
  return language === 'en' ? formatStemTerm(root, language) : `${language}_root:${root}`;
}

/** Returns the term that best stands for a word's meaning: its root, except in Arabic, where a root has too many. */
export function getMeaningTerm({ stem, root }: WordTerms): string {
  return stem.startsWith('ar:') ? stem : root;
}

/** Returns an FTS5 expression for `terms` in any order, with at most `maximumGap` words between them. */
export function formatNearExpression(terms: string[], maximumGap: number): string {
  const strings = terms.map((term) => `"${term}"`).join(' ');
  return terms.length === 1 ? strings : `NEAR(${strings}, ${maximumGap})`;
}
