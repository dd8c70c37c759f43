import { range } from 'es-toolkit';

import { getAyahCount, hasBasmalaHeader, type VerseReference } from '@/services/quran/verse-reference';

import { type ReciterId, RECITERS } from './reciters';

const RECITATION_BASE_URL = 'https://everyayah.com/data';
const WORD_BASE_URL = 'https://audio.qurancdn.com/wbw';

export const RECITATION_DIRECTORY = 'recitation';
export const WORD_DIRECTORY = 'word-audio';

/** The number that stands for the unnumbered basmala before a surah. */
export const BASMALA_AYAH = 0;

export interface WordReference extends VerseReference {
  /** 1-based. */
  wordIndex: number;
}

/** Where a recording is served, and where its downloaded copy is stored. */
export interface AudioSource {
  url: string;
  path: string;
}

function padNumber(value: number): string {
  return String(value).padStart(3, '0');
}

export function getSurahDirectory(reciterId: ReciterId, surah: number): string {
  return `${RECITATION_DIRECTORY}/${reciterId}/${padNumber(surah)}`;
}

/** The basmala is the recording of 1:1. Each surah's directory has its own copy, so surahs are deleted independently. */
export function getVerseSource(reciterId: ReciterId, { surah, ayah }: VerseReference): AudioSource {
  const fileName = ayah === BASMALA_AYAH ? '001001.mp3' : `${padNumber(surah)}${padNumber(ayah)}.mp3`;
  return {
    url: `${RECITATION_BASE_URL}/${RECITERS[reciterId].directory}/${fileName}`,
    path: `${getSurahDirectory(reciterId, surah)}/${fileName}`,
  };
}

/** Lists the verse numbers of `surah` that have a recording, with `BASMALA_AYAH` where a basmala precedes it. */
export function listRecordedAyahs(surah: number): number[] {
  return range(hasBasmalaHeader(surah) ? BASMALA_AYAH : 1, getAyahCount(surah) + 1);
}

export function getWordSource({ surah, ayah, wordIndex }: WordReference): AudioSource {
  const fileName = `${[surah, ayah, wordIndex].map(padNumber).join('_')}.mp3`;
  return { url: `${WORD_BASE_URL}/${fileName}`, path: `${WORD_DIRECTORY}/${fileName}` };
}
