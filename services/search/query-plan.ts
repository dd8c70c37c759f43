import { isSubset, maxBy, orderBy, sumBy, uniqBy } from 'es-toolkit';

import type { ContentDatabase, TranslationLanguage } from '@/types/content';

import { analyzeQuery, type QueryWord } from './query-words';
import { calculateIdf, type Expansion, parseExpansions } from './search-index';
import { formatNearExpression, getMeaningTerm, type WordTerms } from './text-analysis';
import { matchTopics, type TopicMatch } from './topic-match';

const FRAMING_WORD_WEIGHT = 0.15;
/** A word that the texts lack counts as if this many documents had it, and a rarer word counts no higher. */
const MINIMUM_DOCUMENT_COUNT = 10;
const ROOT_CONFIDENCE = 0.7;
const TRANSLATION_CONFIDENCE = 0.9;
const SYNONYM_CONFIDENCE = 0.5;
const PARTIAL_NAME_WEIGHT = 0.4;
const TOPIC_WEIGHT = 2;
const TOPIC_RANK_DECAY = 0.1;
const TOPIC_COVERAGE_EXPONENT = 1.25;
const WORD_PAIR_WEIGHT = 0.3;
const PHRASE_WEIGHT = 1;
const MAXIMUM_TOPIC_COUNT = 6;
const MAXIMUM_WORD_PAIR_COUNT = 6;
const MAXIMUM_PHRASE_LENGTH = 12;
/** Scoring time is proportional to the number of matches, so a query's clauses may match this many in total. */
const MATCH_BUDGET = 2500;

/** One posting list. Clauses with the same `keywordIndex` are alternatives for the same word of the query. */
export interface TermClause {
  keywordIndex: number;
  term: string;
  documentCount: number;
  /** From 0 to 1: the share of the user's query that a match accounts for. It multiplies the match's score. */
  coverage: number;
}

/** An FTS5 phrase or NEAR query. */
export interface ProximityClause {
  expression: string;
  /** Multiplies the clause's BM25 score. */
  weight: number;
}

export interface TopicBoost {
  score: number;
  coverage: number;
}

export interface QueryPlan {
  /** In descending order of coverage. */
  termClauses: TermClause[];
  proximityClauses: ProximityClause[];
  boostsByVerseId: Map<number, TopicBoost>;
  /** True when a word other than a stop word is not in the index as typed. */
  hasUnknownWord: boolean;
}

interface Keyword {
  terms: WordTerms;
  /** The word's share of the query's total inverse document frequency. */
  share: number;
  idf: number;
  alternatives: Expansion[];
}

interface TermRow {
  term: string;
  document_count: number;
  translations: string;
}

type QueryTopic = TopicMatch & { keywords: Keyword[]; coverage: number };

async function weighKeywords(database: ContentDatabase, words: QueryWord[]): Promise<Keyword[]> {
  const rows = await database.queryRows<TermRow>(
    'SELECT term, document_count, translations FROM search_term WHERE term IN (SELECT value FROM json_each(?))',
    [JSON.stringify(words.flatMap(({ terms }) => (terms ? [terms.stem, terms.root] : [])))],
  );
  const rowsByTerm = new Map(rows.map((row) => [row.term, row]));
  const createExpansion = (term: string, confidence: number): Expansion => [
    term,
    rowsByTerm.get(term)?.document_count ?? 0,
    confidence,
  ];

  const weightedWords = words.map((word) => {
    const row = word.terms && rowsByTerm.get(getMeaningTerm(word.terms));
    const idf = calculateIdf(Math.max(row?.document_count ?? 0, MINIMUM_DOCUMENT_COUNT));
    return { ...word, row, idf, weight: word.role === 'framing' ? idf * FRAMING_WORD_WEIGHT : idf };
  });
  const totalWeight = sumBy(weightedWords, ({ weight }) => weight);

  return weightedWords.flatMap(({ terms, row, idf, weight, confidence }) => {
    if (!terms) return [];
    const translations = parseExpansions(row?.translations ?? '[]').map(
      ([term, documentCount, similarity]): Expansion => [term, documentCount, similarity * TRANSLATION_CONFIDENCE],
    );
    const alternatives = [
      createExpansion(terms.stem, 1),
      createExpansion(terms.root, ROOT_CONFIDENCE),
      ...translations,
    ];
    return [{ terms, idf, share: (confidence * weight) / totalWeight, alternatives }];
  });
}

/** An alternative counts as the word itself would, unless it is the more common of the two. */
function createClause(keywordIndex: number, share: number, idf: number, alternative: Expansion): TermClause {
  const [term, documentCount, confidence] = alternative;
  const alternativeIdf = calculateIdf(documentCount);
  const coverage = share * confidence * Math.min(1, alternativeIdf / idf);
  return { keywordIndex, term, documentCount, coverage };
}

/** Finds the topics that the keywords name, each with the share of the query that its best name covers. */
async function findTopics(database: ContentDatabase, keywords: Keyword[]): Promise<QueryTopic[]> {
  const matches = await matchTopics(
    database,
    keywords.flatMap(({ terms }) => [terms.stem, terms.root]),
  );
  const namedTopics = matches.map((match) => ({
    ...match,
    keywords: keywords.filter(({ terms }) => match.terms.includes(terms.stem) || match.terms.includes(terms.root)),
  }));
  const topics = namedTopics.map((topic) => {
    // "day of judgment" says more than the "judgment" within it.
    const isPartOfLongerName = namedTopics.some(
      (other) => other.keywords.length > topic.keywords.length && isSubset(other.keywords, topic.keywords),
    );
    const coverage = sumBy(topic.keywords, ({ share }) => share) * topic.confidence;
    return { ...topic, coverage: isPartOfLongerName ? coverage * PARTIAL_NAME_WEIGHT : coverage };
  });
  return uniqBy(orderBy(topics, ['coverage'], ['desc']), ({ id }) => id).slice(0, MAXIMUM_TOPIC_COUNT);
}

function createSynonymClauses(topic: QueryTopic, keywords: Keyword[]): TermClause[] {
  const keyword = maxBy(topic.keywords, ({ share }) => share);
  if (!keyword) return [];
  const share = topic.coverage * SYNONYM_CONFIDENCE;
  return parseExpansions(topic.expansions).map((expansion) =>
    createClause(keywords.indexOf(keyword), share, keyword.idf, expansion),
  );
}

/** Keeps the clauses that say the most for the matches they cost, until `MATCH_BUDGET` is spent. */
function selectClauses(clauses: TermClause[]): TermClause[] {
  const strongestFirst = clauses
    .filter(({ documentCount }) => documentCount > 0)
    .sort((first, second) => second.coverage - first.coverage);
  let matchCount = 0;
  return uniqBy(strongestFirst, ({ keywordIndex, term }) => `${keywordIndex} ${term}`).filter(({ documentCount }) => {
    if (matchCount > 0 && matchCount + documentCount > MATCH_BUDGET) return false;
    matchCount += documentCount;
    return true;
  });
}

/** Rewards adjacent keywords that are also close in a document, and the whole query as an exact phrase. */
function createProximityClauses(words: QueryWord[], keywords: Keyword[]): ProximityClause[] {
  // bm25() of a phrase is about this when the phrase is rare.
  const phraseIdf = calculateIdf(MINIMUM_DOCUMENT_COUNT);
  const pairs = keywords.flatMap((keyword, index) => {
    const nextKeyword = keywords[index + 1];
    if (!nextKeyword) return [];
    const expression = formatNearExpression([getMeaningTerm(keyword.terms), getMeaningTerm(nextKeyword.terms)], 3);
    const weight =
      (WORD_PAIR_WEIGHT * 2 * Math.min(keyword.share, nextKeyword.share)) / (keyword.idf + nextKeyword.idf);
    return [{ expression, weight }];
  });
  const clauses = orderBy(pairs, ['weight'], ['desc']).slice(0, MAXIMUM_WORD_PAIR_COUNT);

  const stems = words.flatMap(({ terms }) => (terms ? [terms.stem] : []));
  if (stems.length === words.length && stems.length > 1) {
    const expression = `"${stems.slice(0, MAXIMUM_PHRASE_LENGTH).join(' ')}"`;
    clauses.push({ expression, weight: (PHRASE_WEIGHT * Math.min(stems.length - 1, 4)) / 2 / phraseIdf });
  }
  return clauses;
}

function calculateTopicBoosts(topics: QueryTopic[]): Map<number, TopicBoost> {
  const boostsByVerseId = new Map<number, TopicBoost>();
  for (const { coverage, verseIds } of topics) {
    const firstScore = TOPIC_WEIGHT * coverage ** TOPIC_COVERAGE_EXPONENT;
    (JSON.parse(verseIds) as number[]).forEach((verseId, rank) => {
      const score = firstScore / (1 + TOPIC_RANK_DECAY * rank);
      const boost = boostsByVerseId.get(verseId) ?? { score: 0, coverage: 0 };
      boostsByVerseId.set(verseId, { score: boost.score + score, coverage: boost.coverage + coverage });
    });
  }
  return boostsByVerseId;
}

/** Turns `query` into weighted clauses, and boosts for the verses of the topics that it names. */
export async function planQuery(
  database: ContentDatabase,
  query: string,
  language: TranslationLanguage,
): Promise<QueryPlan> {
  const words = await analyzeQuery(database, query, language);
  const significantWords = words.filter(({ role }) => role !== 'stop');
  const keywords = await weighKeywords(
    database,
    uniqBy(significantWords, ({ terms, text }) => (terms ? getMeaningTerm(terms) : text)),
  );
  const topics = await findTopics(database, keywords);

  const wordClauses = keywords.flatMap(({ share, idf, alternatives }, index) =>
    alternatives.map((alternative) => createClause(index, share, idf, alternative)),
  );
  const synonymClauses = topics.flatMap((topic) => createSynonymClauses(topic, keywords));
  return {
    termClauses: selectClauses([...wordClauses, ...synonymClauses]),
    proximityClauses: createProximityClauses(words, keywords),
    boostsByVerseId: calculateTopicBoosts(topics),
    hasUnknownWord: significantWords.some(({ terms, confidence }) => !terms || confidence < 1),
  };
}
