import { groupBy, round } from 'es-toolkit';

const MINIMUM_SHARED_DOCUMENT_COUNT = 2;
const MINIMUM_SIMILARITY = 0.2;
const TRANSLATIONS_PER_LANGUAGE = 2;

export interface TermTranslation {
  term: string;
  /** From 0 to 1. */
  similarity: number;
}

const getLanguage = (term: string): string => term.slice(0, 2);

/**
 * Learns a dictionary from the parallel texts. Two terms of different languages translate each other to the degree
 * that they occur in the same documents (Dice's coefficient, smoothed against chance among rare terms).
 */
export function learnTermTranslations(termsByDocument: string[][]): Map<string, TermTranslation[]> {
  const terms = [...new Set(termsByDocument.flat())];
  const termIds = new Map(terms.map((term, termId) => [term, termId]));
  const documents = termsByDocument.map((documentTerms) =>
    [...new Set(documentTerms)].map((term) => termIds.get(term) ?? 0),
  );
  const postings = terms.map((): number[][] => []);
  for (const document of documents) for (const termId of document) postings[termId]?.push(document);

  const sharedCounts = new Uint16Array(terms.length);
  const findTranslations = (term: string, termDocuments: number[][]): TermTranslation[] => {
    const sharedTermIds: number[] = [];
    for (const document of termDocuments) {
      for (const termId of document) {
        sharedCounts[termId] = (sharedCounts[termId] ?? 0) + 1;
        if (sharedCounts[termId] === MINIMUM_SHARED_DOCUMENT_COUNT) sharedTermIds.push(termId);
      }
    }
    const candidates = sharedTermIds
      .map((termId) => ({
        term: terms[termId] ?? '',
        similarity: round(
          (2 * (sharedCounts[termId] ?? 0)) / (termDocuments.length + (postings[termId]?.length ?? 0) + 2),
          2,
        ),
      }))
      .filter(
        (candidate) => candidate.similarity >= MINIMUM_SIMILARITY && getLanguage(candidate.term) !== getLanguage(term),
      )
      .sort((first, second) => second.similarity - first.similarity);
    sharedCounts.fill(0);
    return Object.values(groupBy(candidates, (candidate) => getLanguage(candidate.term))).flatMap((group) =>
      group.slice(0, TRANSLATIONS_PER_LANGUAGE),
    );
  };
  return new Map(terms.map((term, termId) => [term, findTranslations(term, postings[termId] ?? [])]));
}
