import { downloadFile, type DownloadResult } from '@/services/downloads/file-download';
import type { AppServices } from '@/types/app-services';
import { createObservable } from '@/utils/observable';
import { defineSingleton } from '@/utils/singleton';

import { RECORDING_PATH, setSoundSource, type SoundSlot } from './adhan-sound';

/** "Beautiful adhan" by Adam-synagda, CC0. */
export const RECORDING_URL =
  process.env.EXPO_PUBLIC_ADHAN_URL || 'https://upload.wikimedia.org/wikipedia/commons/b/b0/Beautiful_adhan.ogg';

interface RecordingDownload {
  fraction: number;
  cancel: () => void;
}

/** The download in progress, or null. It continues when the user leaves the page. */
export const getRecordingDownload = defineSingleton((_services: AppServices) =>
  createObservable<RecordingDownload | null>(null),
);

/** Downloads the recording and selects it for `slot`. A call during another download is cancelled. */
export async function downloadRecording(services: AppServices, slot: SoundSlot): Promise<DownloadResult> {
  const download = getRecordingDownload(services);
  if (download.getValue()) return { status: 'failed', reason: 'cancelled' };

  const controller = new AbortController();
  const setFraction = (fraction: number): void => download.setValue({ fraction, cancel: () => controller.abort() });
  setFraction(0);
  try {
    const result = await downloadFile(services.files, {
      url: RECORDING_URL,
      path: RECORDING_PATH,
      format: 'ogg',
      signal: controller.signal,
      onProgress: ({ receivedBytes, totalBytes }) => setFraction(totalBytes ? receivedBytes / totalBytes : 0),
    });
    if (result.status === 'complete') await setSoundSource(services, slot, 'recording');
    return result;
  } finally {
    download.setValue(null);
  }
}
