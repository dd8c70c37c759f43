import type { ContentDatabase } from '@/types/content';

import type { QueryPlan } from './query-plan';
import { ANALYZERS, type SearchLanguage } from './text-analysis';

/** A clause's words are highlighted when it covers this share of what the strongest clause covers. */
const MINIMUM_RELATIVE_COVERAGE = 0.25;
const ELLIPSIS = '…';

/** Normalized words by language. */
export type HighlightWords = Record<SearchLanguage, string[]>;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns every word of the texts that one of the main clauses of `plan` matches. */
export async function listHighlightWords(
  database: ContentDatabase,
  plan: QueryPlan | undefined,
): Promise<HighlightWords> {
  const clauses = plan?.termClauses ?? [];
  if (clauses.length === 0) return { en: [], id: [], ar: [] };
  const minimumCoverage = MINIMUM_RELATIVE_COVERAGE * Math.max(...clauses.map(({ coverage }) => coverage));
  const terms = clauses.filter(({ coverage }) => coverage >= minimumCoverage).map(({ term }) => term);
  // A term starts with its language.
  const rows = await database.queryRows<{ language: SearchLanguage; words: string }>(
    `SELECT substr(term, 1, 2) AS language, group_concat(words, ' ') AS words FROM search_term
     WHERE term IN (SELECT value FROM json_each(?)) AND words != '' GROUP BY 1`,
    [JSON.stringify(terms)],
  );
  const listWords = (language: SearchLanguage): string[] =>
    rows.find((row) => row.language === language)?.words.split(' ') ?? [];
  return { en: listWords('en'), id: listWords('id'), ar: listWords('ar') };
}

/** Splits `text` at its matching words. The segments join to `text`. */
export function splitAtMatches(text: string, language: SearchLanguage, highlightWords: HighlightWords): TextSegment[] {
  const { tokenPattern, normalizeToken } = ANALYZERS[language];
  const words = new Set(highlightWords[language]);
  const segments: TextSegment[] = [];
  let endIndex = 0;
  for (const { 0: token, index } of text.matchAll(tokenPattern)) {
    if (!words.has(normalizeToken(token))) continue;
    segments.push({ text: text.slice(endIndex, index), isMatch: false }, { text: token, isMatch: true });
    endIndex = index + token.length;
  }
  return [...segments, { text: text.slice(endIndex), isMatch: false }].filter((segment) => segment.text !== '');
}

/**
 * Returns at most `wordCount` whole words of `text` that include its first match, with an ellipsis where text is omitted.
 * Clipping by lines instead would cut a word of the Qur'an in two, and could hide the match.
 */
export function createExcerpt(
  text: string,
  language: SearchLanguage,
  highlightWords: HighlightWords,
  wordCount: number,
): TextSegment[] {
  const segments = splitAtMatches(text, language, highlightWords);
  const words = text.split(' ');
  if (words.length <= wordCount) return segments;

  const [first, second] = segments;
  const matchIndex = first && second && !first.isMatch ? first.text.split(' ').length - 1 : 0;
  const halfCount = Math.floor(wordCount / 2);
  const startIndex = matchIndex < wordCount ? 0 : Math.min(matchIndex - halfCount, words.length - wordCount);
  const endIndex = startIndex + wordCount;
  const excerpt = [
    startIndex > 0 ? ELLIPSIS : '',
    ...words.slice(startIndex, endIndex),
    endIndex < words.length ? ELLIPSIS : '',
  ];
  return splitAtMatches(excerpt.join(' ').trim(), language, highlightWords);
}
