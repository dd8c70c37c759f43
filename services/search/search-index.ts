// Limits of a search, and the formats that the index's writer (scripts/content/search) shares with its readers.

export const MAXIMUM_QUERY_LENGTH = 200;

/** Every search ranks this many candidates, so a larger limit extends its results without reordering them. */
export const MAXIMUM_RESULT_COUNT = 400;

/** A verse's document id is `ayah.id`. A hadith's is `hadith.id` plus this offset. */
export const HADITH_ID_OFFSET = 10_000;

/** An FTS5 expression that stands in for a query word, with the number of documents that match it. */
export interface Expansion {
  expression: string;
  documentCount: number;
  /** From 0 to 1: how surely a match means what the query word means. */
  confidence: number;
}

/** `Expansion` as the index stores it in JSON. */
export type StoredExpansion = [expression: string, documentCount: number, confidence: number];

export function parseExpansions(json: string): Expansion[] {
  return (JSON.parse(json) as StoredExpansion[]).map(([expression, documentCount, confidence]) => ({
    expression,
    documentCount,
    confidence,
  }));
}

/** Verses and hadith, rounded. Only the logarithm of this count is used. */
const DOCUMENT_COUNT = 6400;

/** Returns the inverse document frequency as FTS5's bm25() calculates it, but at least 0.1. */
export function calculateIdf(documentCount: number): number {
  return Math.max(0.1, Math.log((DOCUMENT_COUNT - documentCount + 0.5) / (documentCount + 0.5)));
}
