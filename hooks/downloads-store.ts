import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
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
import type { AppServices } from '@/types/app-services';
import type { FileStore } from '@/types/files';
import { defineSingleton } from '@/utils/singleton';

import { getQueryCache } from './query-cache';
import { useServiceQuery } from './service-query';
import { useServices } from './services-provider';

const STORAGE_KEY = 'audioStorage';

export interface AudioStorage {
  recitations: StoredRecitation[];
  /** Recitations and cached words together. */
  usedBytes: number;
  freeBytes: number;
}

/** One subscription serves every row, so that a change refetches each query once. */
const subscribeToStorageChanges = defineSingleton((services: AppServices) => {
  const { queryClient } = getQueryCache(services);
  const filters = { queryKey: [STORAGE_KEY] };
  return getRecitationDownloads(services).storageChanges.subscribe(
    () => void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters)),
  );
});

/** Reads from the stored audio files, again whenever a download or a deletion changes them. */
function useStorageQuery<Value>(key: QueryKey, load: (files: FileStore) => Promise<Value>): UseQueryResult<Value> {
  const services = useServices();
  useEffect(() => void subscribeToStorageChanges(services), [services]);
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
