import type { Database } from 'better-sqlite3';
import { memoize, partition } from 'es-toolkit';

import { encodePostingList, type Posting } from '@/services/search/posting-list';
import { calculateIdf, ROWID_OFFSETS, type Expansion } from '@/services/search/search-index';
import { formatNearExpression } from '@/services/search/text-analysis';

interface TermDetails {
  root: string;
  /** The words of the texts to highlight for the term. */
  words: string[];
  translations: Expansion[];
}

/** A term is a stem or a root, or several of them separated by spaces, which match when they are close together. */
export interface TermWriter {
  countDocuments(term: string): number;
  /** Writes the term with its posting lists, unless it is already written. */
  insertTerm(term: string, details: TermDetails): void;
}

/** Creates a writer of `search_term`. The FTS5 table and `search_document` must be filled first. */
export function createTermWriter(database: Database): TermWriter {
  const selectMatches = database.prepare<[string], Posting>(
    `SELECT id, -bm25(search_index) * prior AS score
     FROM search_index(?) CROSS JOIN search_document ON id = search_index.rowid`,
  );
  const insertRow = database.prepare('INSERT OR IGNORE INTO search_term VALUES (?, ?, ?, ?, ?, ?, ?)');
  const findMatches = memoize((term: string) => {
    const parts = term.split(' ');
    return selectMatches.all(formatNearExpression(parts, parts.length + 1));
  });

  return {
    countDocuments: (term) => findMatches(term).length,
    insertTerm(term, { root, words, translations }) {
      const matches = findMatches(term);
      // The query plan weighs a term by its rarity, so the stored score excludes that factor.
      const idf = calculateIdf(matches.length);
      const [hadithPostings, versePostings] = partition(
        matches.map(({ id, score }) => ({ id, score: score / idf })),
        ({ id }) => id > ROWID_OFFSETS.hadith,
      );
      insertRow.run(
        term,
        root,
        matches.length,
        words.join(' '),
        JSON.stringify(translations),
        encodePostingList(hadithPostings.map(({ id, score }) => ({ id: id - ROWID_OFFSETS.hadith, score }))),
        encodePostingList(versePostings),
      );
    },
  };
}
