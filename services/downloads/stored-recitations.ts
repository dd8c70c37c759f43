import {
  type AudioSource,
  getSurahDirectory,
  getVerseSource,
  listRecordedAyahs,
  RECITATION_DIRECTORY,
} from '@/services/audio/audio-sources';
import { RECITER_IDS, type ReciterId } from '@/services/audio/reciters';
import { getAyahCount } from '@/services/quran/verse-reference';
import type { FileStore } from '@/types/files';

export interface SurahRecitation {
  reciterId: ReciterId;
  surah: number;
}

export interface StoredRecitation extends SurahRecitation {
  sizeBytes: number;
  /** The share of the surah's recordings that is stored, from 0 to 1. */
  progress: number;
}

/** The files on disk are the only record of what is downloaded, so that record can never be out of date. */
export async function listMissingSources(
  files: FileStore,
  { reciterId, surah }: SurahRecitation,
): Promise<AudioSource[]> {
  const directory = getSurahDirectory(reciterId, surah);
  const storedPaths = new Set((await files.listNames(directory)).map((name) => `${directory}/${name}`));
  return listRecordedAyahs(surah)
    .map((ayah) => getVerseSource(reciterId, { surah, ayah }))
    .filter(({ path }) => !storedPaths.has(path));
}

export function getProgress(surah: number, missingCount: number): number {
  return 1 - missingCount / listRecordedAyahs(surah).length;
}

export async function getStoredRecitation(files: FileStore, recitation: SurahRecitation): Promise<StoredRecitation> {
  const missingSources = await listMissingSources(files, recitation);
  const sizeBytes = (await files.getSize(getSurahDirectory(recitation.reciterId, recitation.surah))) ?? 0;
  return { ...recitation, sizeBytes, progress: getProgress(recitation.surah, missingSources.length) };
}

/** Lists every surah of which at least one recording is stored. */
export async function listStoredRecitations(files: FileStore): Promise<StoredRecitation[]> {
  const recitations: StoredRecitation[] = [];
  for (const reciterId of RECITER_IDS) {
    const surahs = (await files.listNames(`${RECITATION_DIRECTORY}/${reciterId}`)).sort().map(Number);
    for (const surah of surahs.filter(getAyahCount)) {
      recitations.push(await getStoredRecitation(files, { reciterId, surah }));
    }
  }
  return recitations.filter(({ sizeBytes }) => sizeBytes > 0);
}
