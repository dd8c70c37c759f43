import type { FileStore, TransferOutcome, TransferProgress } from '@/types/files';

import { type FileFormat, hasFormatSignature, SIGNATURE_BYTE_COUNT } from './file-format';

const DEFAULT_STALL_TIMEOUT_MS = 20_000;

/** Downloads leave this much space free, so that the app can still save the user's data. */
const RESERVED_BYTES = 20_000_000;

export type DownloadFailureReason =
  'cancelled' | 'connectionError' | 'stalled' | 'httpError' | 'invalidContent' | 'diskFull';

export type DownloadResult = { status: 'complete' } | { status: 'failed'; reason: DownloadFailureReason };

export interface DownloadRequest {
  url: string;
  path: string;
  format: FileFormat;
  /** The free space that the caller needs, when it is known before the request. */
  requiredBytes?: number;
  stallTimeoutMs?: number;
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

/** Runs the transfer, and aborts it when `request.signal` aborts or no data arrives within the stall timeout. */
async function runTransfer(
  files: FileStore,
  request: DownloadRequest,
  partialPath: string,
): Promise<TransferOutcome | 'cancelled' | 'stalled'> {
  if (request.signal?.aborted) return 'cancelled';
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const startStallTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(abortTransfer, request.stallTimeoutMs ?? DEFAULT_STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  request.signal?.addEventListener('abort', abortTransfer);

  try {
    const outcome = await files.transferToFile({
      url: request.url,
      path: partialPath,
      signal: controller.signal,
      onProgress: (progress) => {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        request.onProgress?.(progress);
      },
    });
    if (request.signal?.aborted) return 'cancelled';
    return outcome !== 'complete' && controller.signal.aborted ? 'stalled' : outcome;
  } finally {
    clearTimeout(stallTimer);
    request.signal?.removeEventListener('abort', abortTransfer);
  }
}

/**
 * Downloads `request.url` to `request.path`. The file appears there only when it is complete and has the signature of
 * `request.format`; a failure leaves no partial file. Callers must not download to the same path concurrently.
 */
export async function downloadFile(files: FileStore, request: DownloadRequest): Promise<DownloadResult> {
  const partialPath = `${request.path}.part`;
  await files.deletePath(partialPath);
  if ((await files.getFreeBytes()) < (request.requiredBytes ?? 0) + RESERVED_BYTES) {
    return { status: 'failed', reason: 'diskFull' };
  }

  try {
    const outcome = await runTransfer(files, request, partialPath);
    if (outcome !== 'complete') return { status: 'failed', reason: outcome };

    const firstBytes = await files.readFirstBytes(partialPath, SIGNATURE_BYTE_COUNT);
    if (!hasFormatSignature(firstBytes, request.format)) return { status: 'failed', reason: 'invalidContent' };

    await files.moveFile(partialPath, request.path);
    return { status: 'complete' };
  } finally {
    await files.deletePath(partialPath);
  }
}
