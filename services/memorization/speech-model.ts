import { Mutex } from 'async-mutex';

import { type DownloadFailureReason, downloadFile } from '@/services/downloads/file-download';
import type { AppServices } from '@/types/app-services';
import { createObservable, type Observable } from '@/utils/observable';
import { defineSingleton } from '@/utils/singleton';

/** The sizes of vosk-model-small-ar-0.3. */
export const MODEL_DOWNLOAD_BYTES = 104_351_896;
export const MODEL_UNPACKED_BYTES = 301_000_000;
/** The archive and the unpacked model exist side by side until the installation ends. */
const MODEL_REQUIRED_BYTES = MODEL_DOWNLOAD_BYTES + MODEL_UNPACKED_BYTES;
/** The required space with the reserve that every download keeps, rounded up. */
export const MODEL_RECOMMENDED_FREE_BYTES = 450_000_000;

const SPEECH_DIRECTORY = 'speech';
const ARCHIVE_PATH = `${SPEECH_DIRECTORY}/model.zip`;
export const MODEL_PATH = `${SPEECH_DIRECTORY}/model`;

type ModelFailureReason = Exclude<DownloadFailureReason, 'cancelled'> | 'offline' | 'storageError';

export type SpeechModelState =
  | { status: 'checking' }
  | { status: 'absent' }
  | { status: 'downloading'; receivedBytes: number; totalBytes: number }
  | { status: 'unpacking' }
  | { status: 'failed'; reason: ModelFailureReason }
  | { status: 'installed'; sizeBytes: number };

export interface SpeechModel {
  state: Observable<SpeechModelState>;
  /** Downloads and installs the model, unless it is installed. Failures appear in `state`. */
  install(): Promise<void>;
  cancelDownload(): void;
  /** Cancels a download and deletes every file of the model. */
  remove(): Promise<void>;
}

function createSpeechModel({ files, network, speech, system }: AppServices): SpeechModel {
  const state = createObservable<SpeechModelState>({ status: 'checking' });
  const mutex = new Mutex();
  let controller = new AbortController();

  async function readStoredState(): Promise<SpeechModelState> {
    const sizeBytes = await files.getSize(MODEL_PATH);
    // A process that was stopped during an installation leaves hundreds of megabytes behind.
    await files.deletePath(sizeBytes === null ? SPEECH_DIRECTORY : ARCHIVE_PATH);
    return sizeBytes === null ? { status: 'absent' } : { status: 'installed', sizeBytes };
  }

  async function downloadAndUnpack(signal: AbortSignal): Promise<SpeechModelState> {
    if (!(await network.isOnline())) return { status: 'failed', reason: 'offline' };
    state.setValue({ status: 'downloading', receivedBytes: 0, totalBytes: MODEL_DOWNLOAD_BYTES });
    const download = await downloadFile(files, {
      url: speech.modelArchive.url,
      path: ARCHIVE_PATH,
      format: 'zip',
      requiredBytes: MODEL_REQUIRED_BYTES,
      signal,
      onProgress: ({ receivedBytes, totalBytes }) =>
        state.setValue({ status: 'downloading', receivedBytes, totalBytes: totalBytes ?? MODEL_DOWNLOAD_BYTES }),
    });
    if (download.status === 'failed') {
      return download.reason === 'cancelled' ? { status: 'absent' } : { status: 'failed', reason: download.reason };
    }

    state.setValue({ status: 'unpacking' });
    try {
      const outcome = await speech.installModel({
        archiveUri: files.getUri(ARCHIVE_PATH),
        checksum: speech.modelArchive.checksum,
        modelUri: files.getUri(MODEL_PATH),
      });
      return outcome === 'installed' ? await readStoredState() : { status: 'failed', reason: outcome };
    } finally {
      await files.deletePath(ARCHIVE_PATH);
    }
  }

  function updateState(resolveState: () => Promise<SpeechModelState>): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        state.setValue(await resolveState());
      } catch (error) {
        system.logError(error);
        state.setValue({ status: 'failed', reason: 'storageError' });
      }
    });
  }

  function cancelDownload(): void {
    controller.abort();
    controller = new AbortController();
  }

  void updateState(readStoredState);

  return {
    state,
    cancelDownload,
    install: () => {
      const { signal } = controller;
      return updateState(async () => {
        const storedState = await readStoredState();
        if (storedState.status === 'installed') return storedState;
        return downloadAndUnpack(signal).finally(system.keepScreenAwake());
      });
    },
    remove: () => {
      cancelDownload();
      return mutex.runExclusive(async () => {
        await files.deletePath(SPEECH_DIRECTORY);
        state.setValue({ status: 'absent' });
      });
    },
  };
}

export const getSpeechModel = defineSingleton(createSpeechModel);

export function deleteSpeechModel(services: AppServices): Promise<void> {
  return getSpeechModel(services).remove();
}
