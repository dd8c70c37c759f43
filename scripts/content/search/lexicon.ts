import { readdirSync } from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

import { formatVerseReference, isValidVerse } from '@/services/quran/verse-reference';
import { type SearchLanguage, splitWords } from '@/services/search/text-analysis';

import { readContentTable } from '../read-table';

const TOPIC_DIRECTORY = 'lexicon/topics';

export const SEARCH_LANGUAGES: SearchLanguage[] = ['en', 'id', 'ar'];

export interface TopicName {
  language: SearchLanguage;
  words: string[];
}

export interface Topic {
  names: TopicName[];
  /** References such as "2:255", most relevant first. */
  verseKeys: string[];
}

/** Expands "2:255" or "2:255-257" to one key per verse. */
function parseVerseRange(text: string): string[] {
  const [, surah, firstAyah, lastAyah = firstAyah] = /^(\d+):(\d+)(?:-(\d+))?$/.exec(text) ?? [];
  const verses = surah
    ? range(Number(firstAyah), Number(lastAyah) + 1).map((ayah) => ({ surah: Number(surah), ayah }))
    : [];
  if (verses.length === 0 || !verses.every(isValidVerse))
    throw new Error(`${TOPIC_DIRECTORY}: invalid verse range "${text}"`);
  return verses.map(formatVerseReference);
}

export function readTopics(): Topic[] {
  return readdirSync(path.resolve(__dirname, '../../../content', TOPIC_DIRECTORY))
    .sort()
    .flatMap((fileName) => readContentTable<SearchLanguage | 'verses'>(`${TOPIC_DIRECTORY}/${fileName}`))
    .map((row) => ({
      names: SEARCH_LANGUAGES.flatMap((language) =>
        row[language].split(',').map((name) => ({ language, words: splitWords(name, language) })),
      ),
      verseKeys: row.verses === '-' ? [] : row.verses.split(' ').flatMap(parseVerseRange),
    }));
}

/** Returns the standard word for each variant spelling or irregular form in `language`. */
export function readVariants(language: SearchLanguage): Map<string, string> {
  return new Map(
    readContentTable<'language' | 'word' | 'variants'>('lexicon/variants.tsv')
      .filter((row) => row.language === language)
      .flatMap((row) =>
        splitWords(row.variants, language).map((variant) => [variant, splitWords(row.word, language).join('')]),
      ),
  );
}
