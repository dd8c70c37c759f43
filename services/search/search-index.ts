// Limits of a search, and the formats that the index's writer (scripts/content/search) shares with its readers.

export const MAXIMUM_QUERY_LENGTH = 200;

export type DocumentKind = 'verse' | 'hadith';

/** A document's id is `ayah.id` or `hadith.id`. Its rowid in the FTS5 table is that id plus this offset. */
export const ROWID_OFFSETS: Record<DocumentKind, number> = { verse: 0, hadith: 10_000 };

/**
 * A row of `search_term` that stands in for a query word, as the index stores it in JSON. `confidence`, from 0 to 1, is
 * how surely a match means what the query word means.
 */
export type Expansion = [term: string, documentCount: number, confidence: number];

export function parseExpansions(json: string): Expansion[] {
  return JSON.parse(json) as Expansion[];
}

/** Verses and hadith, rounded up. It exceeds every document id. */
export const DOCUMENT_COUNT = 6400;

/** Returns the inverse document frequency as FTS5's bm25() calculates it, but at least 0.1. */
export function calculateIdf(documentCount: number): number {
  return Math.max(0.1, Math.log((DOCUMENT_COUNT - documentCount + 0.5) / (documentCount + 0.5)));
}
