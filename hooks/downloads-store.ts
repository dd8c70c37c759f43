import { type QueryKey, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';

import { WORD_DIRECTORY } from '@/services/audio/audio-sources';
import { type DownloadJob, getJobKey, getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import {
  getStoredRecitation,
  listStoredRecitations,
  type StoredRecitation,
  type SurahRecitation,
} from '@/services/downloads/stored-recitations';
import type { FileStore } from '@/types/files';

import { useServiceQuery } from './service-query';
import { useServices } from './services-provider';

const STORAGE_KEY = 'audioStorage';

export interface AudioStorage {
  recitations: StoredRecitation[];
  /** Recitations and cached words together. */
  usedBytes: number;
  freeBytes: number;
}

/** Reads from the stored audio files, again whenever a download or a deletion changes them. */
function useStorageQuery<Value>(key: QueryKey, load: (files: FileStore) => Promise<Value>): UseQueryResult<Value> {
  const { storageChanges } = getRecitationDownloads(useServices());
  const queryClient = useQueryClient();
  useEffect(
    () =>
      storageChanges.subscribe(
        () => void queryClient.invalidateQueries({ queryKey: [STORAGE_KEY] }, { cancelRefetch: false }),
      ),
    [storageChanges, queryClient],
  );
  return useServiceQuery([STORAGE_KEY, ...key], ({ files }) => load(files), { isLive: true });
}

export function useStoredRecitation(recitation: SurahRecitation): StoredRecitation | undefined {
  return useStorageQuery([getJobKey(recitation)], (files) => getStoredRecitation(files, recitation)).data;
}

export function useAudioStorage(): UseQueryResult<AudioStorage> {
  return useStorageQuery(['all'], async (files) => {
    const recitations = await listStoredRecitations(files);
    const wordBytes = (await files.getSize(WORD_DIRECTORY)) ?? 0;
    const usedBytes = wordBytes + sumBy(recitations, (recitation) => recitation.sizeBytes);
    return { recitations, usedBytes, freeBytes: await files.getFreeBytes() };
  });
}

/** Renders again only when the result of `select` changes, not at every step of every download. */
export function useDownloadJob<Selection>(
  recitation: SurahRecitation,
  select: (job: DownloadJob | undefined) => Selection,
): Selection {
  const { jobs } = getRecitationDownloads(useServices());
  return useSyncExternalStore(jobs.subscribe, () => select(jobs.getValue()[getJobKey(recitation)]));
}
