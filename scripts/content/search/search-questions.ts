import { readFileSync } from 'node:fs';

import type { SearchLanguage } from '@/services/search/text-analysis';

import { parseTable } from '../read-table';

const QUESTIONS_PATH = 'test/fixtures/search/questions.tsv';

export interface SearchQuestion {
  language: SearchLanguage;
  text: string;
  /** The verses that answer the question, as "2:255". */
  verseKeys: string[];
}

/** Reads the model-labelled questions that the tests and the benchmark share. The working directory must be the project root. */
export function readSearchQuestions(): SearchQuestion[] {
  return parseTable<'language' | 'question' | 'verses'>(readFileSync(QUESTIONS_PATH, 'utf8'), QUESTIONS_PATH).map(
    (row) => ({
      language: row.language as SearchLanguage,
      text: row.question,
      verseKeys: row.verses.split(' '),
    }),
  );
}
