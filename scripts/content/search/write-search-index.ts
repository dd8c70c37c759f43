import type { Database } from 'better-sqlite3';
import { countBy, groupBy, mapValues, orderBy, round, uniq, uniqBy } from 'es-toolkit';

import { listSurahNameKeys } from '@/services/quran/surah-search';
import { formatVerseReference } from '@/services/quran/verse-reference';
import { ROWID_OFFSETS, type Expansion } from '@/services/search/search-index';
import { isStopWord } from '@/services/search/stop-words';
import { getMeaningTerm, type SearchLanguage, splitWords, type WordTerms } from '@/services/search/text-analysis';
import type { SurahRow } from '@/types/content';
import { toRomanizationKey } from '@/utils/romanization';

import type { SourceVerse } from '../quran-sources';
import { readTopics, SEARCH_LANGUAGES, type Topic, type TopicName } from './lexicon';
import { learnTermTranslations } from './term-translations';
import { createTermWriter, type TermWriter } from './term-writer';
import { buildVocabulary, type Vocabulary } from './vocabulary';

const SCHEMA = `
  CREATE VIRTUAL TABLE search_index USING fts5(terms, content = '', tokenize = "ascii tokenchars ':_'");
  CREATE TABLE search_document (id INTEGER PRIMARY KEY, prior REAL NOT NULL);
  CREATE VIRTUAL TABLE search_romanization USING fts5(
    romanization_key, tokenize = 'trigram case_sensitive 1', detail = none, columnsize = 0
  );
  CREATE TABLE search_surah_name (name_key TEXT NOT NULL, surah INTEGER NOT NULL, PRIMARY KEY (name_key, surah)) WITHOUT ROWID;
  CREATE TABLE search_word (
    language TEXT NOT NULL, word TEXT NOT NULL, stem TEXT NOT NULL, root TEXT NOT NULL, frequency INTEGER NOT NULL,
    PRIMARY KEY (language, word)
  ) WITHOUT ROWID;
  CREATE TABLE search_term (
    term TEXT PRIMARY KEY, root TEXT NOT NULL, document_count INTEGER NOT NULL, words TEXT NOT NULL, translations TEXT NOT NULL,
    hadith_postings BLOB NOT NULL, verse_postings BLOB NOT NULL
  );
  CREATE TABLE search_topic (id INTEGER PRIMARY KEY, verse_ids TEXT NOT NULL, expansions TEXT NOT NULL);
  CREATE TABLE search_topic_name (
    first_term TEXT NOT NULL, terms TEXT NOT NULL, topic_id INTEGER NOT NULL, confidence REAL NOT NULL,
    PRIMARY KEY (first_term, terms, topic_id)
  ) WITHOUT ROWID;
`;

/** BM25 favours short documents more than suits verses, of which the shortest are fragments of a sentence. */
const LENGTH_PRIOR_EXPONENT = 0.2;
const TYPICAL_ENGLISH_WORD_COUNT = 25;
/** A verse that many topics list is a well-known one. */
const TOPIC_COUNT_PRIOR_WEIGHT = 0.15;
/** A topic name that more documents contain is too general to stand in for the topic's other names. */
const MAXIMUM_EXPANSION_DOCUMENT_COUNT = 400;
const MINIMUM_EXPANSION_CONFIDENCE = 0.5;
/** An Arabic root spans more meanings than an Indonesian one. */
const ROOT_NAME_CONFIDENCE: Record<SearchLanguage, number> = { en: 1, id: 0.6, ar: 0.25 };

interface SearchDocument {
  id: number;
  words: Record<SearchLanguage, string[]>;
}

type Vocabularies = Record<SearchLanguage, Vocabulary>;

function readDocuments(database: Database, verses: SourceVerse[]): SearchDocument[] {
  const hadiths = database
    .prepare<[], Record<SearchLanguage, string> & { documentId: number }>(
      `SELECT id + ${ROWID_OFFSETS.hadith} AS documentId, text_ar AS ar,
         concat_ws(' ', title_en, title_en, narrator_en, trans_en) AS en,
         concat_ws(' ', title_id, title_id, narrator_id, trans_id) AS id
       FROM hadith ORDER BY hadith.id`,
    )
    .all();
  const verseTexts = verses.map((verse, index) => ({
    documentId: index + 1,
    en: verse.english,
    id: `${verse.indonesian} ${verse.revisedIndonesian}`,
    ar: verse.imlai,
  }));
  return [...verseTexts, ...hadiths].map(({ documentId, ...texts }) => ({
    id: documentId,
    words: mapValues(texts, splitWords),
  }));
}

function lookUpTerms(words: string[], vocabulary: Vocabulary): WordTerms[] {
  return words.flatMap((word) => vocabulary.get(word) ?? []);
}

function listSignificantTerms({ words, language }: TopicName, vocabularies: Vocabularies): WordTerms[] {
  return lookUpTerms(
    words.filter((word) => !isStopWord(word, language)),
    vocabularies[language],
  );
}

/** Indexes each language's stems and then its roots, both in the order of the text, so that phrases match in either. */
function writeDocuments(
  database: Database,
  documents: SearchDocument[],
  vocabularies: Vocabularies,
  topicVerseIds: number[],
): void {
  const insertTerms = database.prepare('INSERT INTO search_index (rowid, terms) VALUES (?, ?)');
  const insertDocument = database.prepare('INSERT INTO search_document VALUES (?, ?)');
  const topicCounts = countBy(topicVerseIds, (id) => id);
  for (const { id, words } of documents) {
    const terms = SEARCH_LANGUAGES.flatMap((language) => {
      const wordTerms = lookUpTerms(words[language], vocabularies[language]);
      return [
        ...wordTerms.map(({ stem }) => stem),
        ...wordTerms.filter(({ stem, root }) => root !== stem).map(({ root }) => root),
      ];
    });
    insertTerms.run(id, terms.join(' '));
    const lengthPrior = (words.en.length / TYPICAL_ENGLISH_WORD_COUNT) ** LENGTH_PRIOR_EXPONENT;
    insertDocument.run(
      id,
      round(lengthPrior * (1 + TOPIC_COUNT_PRIOR_WEIGHT * Math.log2(1 + (topicCounts[id] ?? 0))), 3),
    );
  }
  database.exec(`INSERT INTO search_index (search_index) VALUES ('optimize')`);
}

function writeVocabularies(
  database: Database,
  termWriter: TermWriter,
  documents: SearchDocument[],
  vocabularies: Vocabularies,
): void {
  const insertWord = database.prepare('INSERT INTO search_word VALUES (@language, @word, @stem, @root, @frequency)');
  const translationsByTerm = learnTermTranslations(
    documents.map(({ words }) =>
      SEARCH_LANGUAGES.flatMap((language) =>
        listSignificantTerms({ language, words: words[language] }, vocabularies),
      ).map(getMeaningTerm),
    ),
  );

  const entries = SEARCH_LANGUAGES.flatMap((language) =>
    [...vocabularies[language]].map(([word, entry]) => ({ language, word, ...entry })),
  );
  entries.forEach((entry) => insertWord.run(entry));

  const termEntries = entries.flatMap((entry) => uniq([entry.stem, entry.root]).map((term) => ({ term, ...entry })));
  for (const [term, group] of Object.entries(groupBy(termEntries, (entry) => entry.term))) {
    const translations = (translationsByTerm.get(term) ?? []).map(({ term: translation, similarity }): Expansion => [
      translation,
      termWriter.countDocuments(translation),
      similarity,
    ]);
    const words = group.filter(({ word, language }) => !isStopWord(word, language)).map(({ word }) => word);
    // A query's stop words are dropped, so a term that only they have needs no row.
    if (words.length > 0) termWriter.insertTerm(term, { root: group[0]?.root ?? term, words, translations });
  }
}

/** Returns the stems of `name`, and then its roots, which match more words and less surely. */
function listNameForms(name: TopicName, vocabularies: Vocabularies): { terms: string[]; confidence: number }[] {
  const wordTerms = listSignificantTerms(name, vocabularies);
  if (wordTerms.length === 0) return [];
  // The other words of a longer name rule out most wrong senses of a root.
  const rootConfidence = ROOT_NAME_CONFIDENCE[name.language] ** (1 / wordTerms.length ** 2);
  return [
    { terms: uniq(wordTerms.map(({ stem }) => stem)).sort(), confidence: 1 },
    { terms: uniq(wordTerms.map(({ root }) => root)).sort(), confidence: round(rootConfidence, 2) },
  ];
}

function writeTopics(
  database: Database,
  termWriter: TermWriter,
  topics: (Topic & { verseIds: number[] })[],
  vocabularies: Vocabularies,
): void {
  const insertTopic = database.prepare('INSERT INTO search_topic VALUES (?, ?, ?)');
  const insertName = database.prepare('INSERT INTO search_topic_name VALUES (?, ?, ?, ?)');

  topics.forEach(({ names, verseIds }, topicId) => {
    const allForms = names.flatMap((name) => listNameForms(name, vocabularies));
    const forms = uniqBy(orderBy(allForms, ['confidence'], ['desc']), ({ terms }) => terms.join());
    for (const { terms, confidence } of forms) insertName.run(terms[0], JSON.stringify(terms), topicId, confidence);
    const expansions = forms
      .filter(({ confidence }) => confidence >= MINIMUM_EXPANSION_CONFIDENCE)
      .map(({ terms, confidence }): Expansion => {
        const term = terms.join(' ');
        return [term, termWriter.countDocuments(term), confidence];
      })
      .filter(([, documentCount]) => documentCount > 0 && documentCount <= MAXIMUM_EXPANSION_DOCUMENT_COUNT);
    for (const [term] of expansions) termWriter.insertTerm(term, { root: term, words: [], translations: [] });
    insertTopic.run(topicId, JSON.stringify(verseIds), JSON.stringify(expansions));
  });
}

function writeRomanizations(database: Database): void {
  database.function('to_romanization_key', toRomanizationKey);
  database.exec(`
    INSERT INTO search_romanization (rowid, romanization_key) SELECT id, to_romanization_key(translit) FROM ayah;
    INSERT INTO search_romanization (search_romanization) VALUES ('optimize');
  `);
}

function writeSurahNames(database: Database): void {
  const insertName = database.prepare('INSERT INTO search_surah_name VALUES (?, ?)');
  for (const surah of database.prepare<[], SurahRow>('SELECT * FROM surah').all()) {
    for (const nameKey of listSurahNameKeys(surah)) insertName.run(nameKey, surah.number);
  }
}

/** Creates the search tables. The surah, ayah and hadith tables must be filled first. */
export function writeSearchIndex(database: Database, verses: SourceVerse[]): void {
  const verseIdsByKey = new Map(verses.map((verse, index) => [formatVerseReference(verse), index + 1]));
  const topics = readTopics().map((topic) => ({
    ...topic,
    verseIds: uniq(topic.verseKeys).flatMap((key) => verseIdsByKey.get(key) ?? []),
  }));
  const documents = readDocuments(database, verses);
  const buildLanguageVocabulary = (language: SearchLanguage): Vocabulary => {
    const names = topics.flatMap((topic) => topic.names).filter((name) => name.language === language);
    return buildVocabulary(
      [...documents.flatMap(({ words }) => words[language]), ...names.flatMap(({ words }) => words)],
      language,
    );
  };
  const vocabularies = {
    en: buildLanguageVocabulary('en'),
    id: buildLanguageVocabulary('id'),
    ar: buildLanguageVocabulary('ar'),
  };

  database.exec(SCHEMA);
  writeDocuments(
    database,
    documents,
    vocabularies,
    topics.flatMap(({ verseIds }) => verseIds),
  );
  const termWriter = createTermWriter(database);
  writeVocabularies(database, termWriter, documents, vocabularies);
  writeTopics(database, termWriter, topics, vocabularies);
  writeRomanizations(database);
  writeSurahNames(database);
}
