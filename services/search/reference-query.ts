import { range } from 'es-toolkit';

import { findSurahByName, listSurahs } from '@/services/quran/surah-search';
import { getAyahCount } from '@/services/quran/verse-reference';
import type { ContentDatabase } from '@/types/content';
import { normalizeArabic, normalizeDigits } from '@/utils/arabic';

import { lookUpSurahName } from './surah-name-lookup';

const SURAH_WORD = /(?:^|[\s(])(?:q\.?s\.?|s[ou]+ra[ht]?|chapter|سوره)(?:\s+|(?=\d))/;
const VERSE_WORD = '(?:ayat|ayah|aya|verses?|الايه|ايه)(?:\\s+ke)?';
const VERSE_NUMBERS = '(\\d+)(?:\\s*[-–]\\s*(\\d+))?';
/** "2:255", "2:255-257" and "2 ayat 255", anywhere in the query. */
const NUMERIC_REFERENCE = new RegExp(`(\\d+)[\\])]?\\s*(?::|,?\\s*${VERSE_WORD})\\s*${VERSE_NUMBERS}`);
/** "2 255" and "2.255", as the whole query. */
const BARE_NUMERIC_REFERENCE = new RegExp(`^(?:q\\s*)?(\\d+)[\\s.,/]+${VERSE_NUMBERS}$`);
const NAME_AND_VERSE = new RegExp(`^(\\D+?)[\\s,]*(:|\\s${VERSE_WORD})?[\\s-]*${VERSE_NUMBERS}(\\D*)$`);
const NAME_WITH_ARTICLE = /^a(?:li?|n|r|s[hy]?|t[hs]?|d[hz]?|z)[\s-]+\S+$/;
/** "jam 4:30" and "4:30 am" are times of day. */
const CLOCK_TIME = /\b(?:jam|pukul)\s*\d+[:.]\d+|\d+[:.]\d\d\s*(?:[ap]\.?m|wib|wita?)\b/g;
const MAXIMUM_NAME_WORD_COUNT = 3;

/** A surah and a range of verse numbers as typed. Neither is known to exist. */
export interface ReferenceQuery {
  surah: number;
  firstAyah: number;
  lastAyah: number;
}

function createRange(surah: number, firstAyah = '1', lastAyah = firstAyah): ReferenceQuery {
  return { surah, firstAyah: Number(firstAyah), lastAyah: Math.max(Number(firstAyah), Number(lastAyah)) };
}

function createSurahRange(surah: number): ReferenceQuery {
  return { surah, firstAyah: 1, lastAyah: getAyahCount(surah) };
}

/** Lists the runs of words at the given end of `text` that could be a surah's name, longest first. */
function listEdgeNames(text: string, edge: 'start' | 'end'): string[] {
  const words = text.trim().split(/\s+/);
  return range(Math.min(words.length, MAXIMUM_NAME_WORD_COUNT), 0, -1).map((wordCount) =>
    (edge === 'start' ? words.slice(0, wordCount) : words.slice(-wordCount)).join(' '),
  );
}

/** Finds the surah named by `name` or one of `edgeNames`, or else by `name` with one wrong letter. */
async function findSurahNumber(database: ContentDatabase, name: string, edgeNames: string[]): Promise<number | null> {
  const surah = await lookUpSurahName(database, [name, ...edgeNames]);
  return surah ?? findSurahByName(await listSurahs(database), name)?.number ?? null;
}

async function parseNamedReference(
  database: ContentDatabase,
  text: string,
  hasSurahWord: boolean,
): Promise<ReferenceQuery | null> {
  const [, name, verseMarker, firstAyah, lastAyah, rest] = NAME_AND_VERSE.exec(text) ?? [];
  if (name === undefined) {
    if (!hasSurahWord && !NAME_WITH_ARTICLE.test(text)) return null;
    const surah = await (hasSurahWord
      ? findSurahNumber(database, text, listEdgeNames(text, 'start'))
      : lookUpSurahName(database, [text]));
    return surah ? createSurahRange(surah) : null;
  }
  // Without a marker, a name and a number inside a sentence ("Yusuf 11 bintang") are not a reference.
  const isMarked = hasSurahWord || verseMarker !== undefined;
  if (!isMarked && rest !== '') return null;
  const surah = await findSurahNumber(database, name, isMarked ? listEdgeNames(name, 'end') : []);
  return surah ? createRange(surah, firstAyah, lastAyah) : null;
}

/** Parses "2:255", "al baqarah 255", "surat yasin" and the like, also inside a question. Returns null for other text. */
export async function parseReferenceQuery(database: ContentDatabase, query: string): Promise<ReferenceQuery | null> {
  const fullText = normalizeArabic(normalizeDigits(query)).toLowerCase().replace(CLOCK_TIME, ' ').trim();
  const surahWord = SURAH_WORD.exec(fullText);
  const text = surahWord ? fullText.slice(surahWord.index + surahWord[0].length) : fullText;

  const [, surah, firstAyah, lastAyah] = NUMERIC_REFERENCE.exec(fullText) ?? BARE_NUMERIC_REFERENCE.exec(text) ?? [];
  if (surah !== undefined) return createRange(Number(surah), firstAyah, lastAyah);
  if (/^\d+\W*$/.test(text)) return createSurahRange(parseInt(text, 10));
  return parseNamedReference(database, text, surahWord !== null);
}
