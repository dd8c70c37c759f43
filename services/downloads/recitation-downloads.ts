import { Mutex } from 'async-mutex';
import { omit, omitBy } from 'es-toolkit';

import { getSurahDirectory, RECITATION_DIRECTORY, WORD_DIRECTORY } from '@/services/audio/audio-sources';
import type { AppServices } from '@/types/app-services';
import { createEmitter, type Emitter } from '@/utils/emitter';
import { createObservable, type Observable } from '@/utils/observable';
import { defineSingleton } from '@/utils/singleton';

import { downloadFile, type DownloadFailureReason } from './file-download';
import { getProgress, listMissingSources, type SurahRecitation } from './stored-recitations';

/** Parallel requests hide the latency between a surah's many small files. */
const CONCURRENT_FILE_COUNT = 3;

export type DownloadJob =
  | { status: 'queued' }
  | { status: 'downloading'; progress: number }
  | { status: 'failed'; reason: DownloadFailureReason };

export interface RecitationDownloads {
  /** The unfinished jobs, by `getJobKey`. */
  jobs: Observable<Record<string, DownloadJob>>;
  /** Emits when a job or a deletion has finished changing the stored files. */
  storageChanges: Emitter<void>;
  /** Queues the missing recordings of a surah, and resolves when the job ends. Surahs download one at a time. */
  startDownload(recitation: SurahRecitation): Promise<void>;
  /** Stops a job or dismisses its failure. Complete files stay, so that a later download continues from them. */
  cancelDownload(recitation: SurahRecitation): Promise<void>;
  deleteDownload(recitation: SurahRecitation): Promise<void>;
  /** Cancels every job, then deletes every recitation and the cached words. */
  deleteAllDownloads(): Promise<void>;
}

export function getJobKey({ reciterId, surah }: SurahRecitation): string {
  return `${reciterId}/${surah}`;
}

/** A full disk does not count, because streaming still works then. */
export function hasNetworkFailure(job: DownloadJob | undefined): boolean {
  return job?.status === 'failed' && job.reason !== 'diskFull';
}

/** Downloads the missing files of `recitation`. Resolves to the first failure, after which no file is started. */
async function downloadSurah(
  { files, network }: AppServices,
  recitation: SurahRecitation,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<DownloadFailureReason | null> {
  const pendingSources = await listMissingSources(files, recitation);
  let missingCount = pendingSources.length;
  let failureReason: DownloadFailureReason | null = null;
  if (missingCount > 0 && !(await network.isOnline())) return 'connectionError';
  onProgress(getProgress(recitation.surah, missingCount));

  async function runWorker(): Promise<void> {
    for (let source = pendingSources.shift(); source && !failureReason; source = pendingSources.shift()) {
      const result = await downloadFile(files, { ...source, format: 'mp3', signal });
      if (result.status === 'failed') failureReason ??= result.reason;
      else onProgress(getProgress(recitation.surah, --missingCount));
    }
  }

  const workers = Array.from({ length: CONCURRENT_FILE_COUNT }, runWorker);
  // Every worker must have stopped writing before the job ends, also when one of them throws.
  await Promise.allSettled(workers);
  await Promise.all(workers);
  return failureReason;
}

function createRecitationDownloads(services: AppServices): RecitationDownloads {
  const jobs = createObservable<Record<string, DownloadJob>>({});
  const storageChanges = createEmitter();
  const queue = new Mutex();
  /** The controllers of the queued and running jobs, by key. */
  const controllers = new Map<string, AbortController>();
  let runningJob: { key: string; completion: Promise<void> } | null = null;

  function setJob(key: string, job: DownloadJob | null): void {
    jobs.setValue(job ? { ...jobs.getValue(), [key]: job } : omit(jobs.getValue(), [key]));
  }

  async function runJob(key: string, recitation: SurahRecitation, signal: AbortSignal): Promise<void> {
    const reportProgress = (progress: number): void => {
      if (!signal.aborted) setJob(key, { status: 'downloading', progress });
    };
    const reason = await downloadSurah(services, recitation, signal, reportProgress).catch((error: unknown) => {
      // Only the file system throws here, and a full disk is its one failure that a user can act on.
      services.system.logError(error);
      return 'diskFull' as const;
    });
    storageChanges.emit();
    if (signal.aborted) return;
    controllers.delete(key);
    setJob(key, reason && { status: 'failed', reason });
  }

  async function cancelJob(key: string): Promise<void> {
    controllers.get(key)?.abort();
    controllers.delete(key);
    setJob(key, null);
    if (runningJob?.key === key) await runningJob.completion;
  }

  // A failure disables playback, which is worth trying again on a new connection.
  services.network.subscribe((isOnline) => {
    if (isOnline) jobs.setValue(omitBy(jobs.getValue(), hasNetworkFailure) as Record<string, DownloadJob>);
  });

  return {
    jobs,
    storageChanges,
    startDownload: async (recitation) => {
      const key = getJobKey(recitation);
      if (controllers.has(key)) return;
      const controller = new AbortController();
      controllers.set(key, controller);
      setJob(key, { status: 'queued' });

      await queue.runExclusive(async () => {
        if (controller.signal.aborted) return;
        runningJob = { key, completion: runJob(key, recitation, controller.signal) };
        await runningJob.completion;
      });
    },
    cancelDownload: (recitation) => cancelJob(getJobKey(recitation)),
    deleteDownload: async (recitation) => {
      await cancelJob(getJobKey(recitation));
      await services.files.deletePath(getSurahDirectory(recitation.reciterId, recitation.surah));
      storageChanges.emit();
    },
    deleteAllDownloads: async () => {
      await Promise.all(Object.keys(jobs.getValue()).map(cancelJob));
      await queue.waitForUnlock();
      await services.files.deletePath(RECITATION_DIRECTORY);
      await services.files.deletePath(WORD_DIRECTORY);
      storageChanges.emit();
    },
  };
}

export const getRecitationDownloads = defineSingleton(createRecitationDownloads);
