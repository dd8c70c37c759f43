import type { ContentDatabase } from '@/types/content';

import { findHadith, type HadithResult } from './hadith-search';
import { runVerseSearch, type SearchOptions, type VerseResult } from './verse-search';

/** A real match covers this share of the question. For a verse, its text and the topics that list it both count. */
const MINIMUM_COVERAGE = 0.55;
/** Verses keep the larger share of the results, unless the question asks for hadith. */
const HADITH_SHARE = 0.4;
const REQUESTED_HADITH_SHARE = 0.6;
const HADITH_REQUEST = /\b(?:hadi[st]|sunn?ah)|حديث/i;

export type Passage = ({ kind: 'verse' } & VerseResult) | ({ kind: 'hadith' } & HadithResult);

/** Returns the verses and then the hadith that best answer `question`; none when nothing really matches it. */
export async function searchPassages(
  database: ContentDatabase,
  question: string,
  options: SearchOptions,
): Promise<Passage[]> {
  const search = await runVerseSearch(database, question, options);
  const verses = search.maximumCoverage >= MINIMUM_COVERAGE ? search.verses : [];
  const hadithMatches = search.plan ? await findHadith(database, search.plan, options.limit) : [];

  const hadithShare = HADITH_REQUEST.test(question) ? REQUESTED_HADITH_SHARE : HADITH_SHARE;
  const hadithLimit = Math.max(Math.floor(options.limit * hadithShare), options.limit - verses.length);
  const hadiths = hadithMatches.filter(({ coverage }) => coverage >= MINIMUM_COVERAGE).slice(0, hadithLimit);
  return [
    ...verses.slice(0, options.limit - hadiths.length).map((verse) => ({ kind: 'verse' as const, ...verse })),
    ...hadiths.map((hadith) => ({ kind: 'hadith' as const, ...hadith })),
  ];
}
