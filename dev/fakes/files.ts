import { delay, sum, uniq } from 'es-toolkit';

import type { FileStore, PickedFile, TransferOutcome, TransferRequest } from '@/types/files';
import { createObservable, type Observable } from '@/utils/observable';

import type { PhoneState } from './phone-state';

const KEY_PREFIX = 'file/';
const FREE_BYTES = 8_000_000_000;
const PROGRESS_STEP_COUNT = 4;

/** `text` is the whole content of a text file, and only the signature of a downloaded one. */
interface FakeFile {
  text: string;
  sizeBytes: number;
}

const RESPONSES: [urlPattern: RegExp, file: FakeFile][] = [
  [/\.zip$/, { text: 'PK\x03\x04', sizeBytes: 104_351_896 }],
  [/\.ogg$/, { text: 'OggS', sizeBytes: 2_400_000 }],
  [/\/wbw\//, { text: 'ID3\x04', sizeBytes: 24_000 }],
  [/\.mp3$/, { text: 'ID3\x04', sizeBytes: 240_000 }],
];

export const TRANSFER_FAULTS = ['none', 'httpError', 'connectionError', 'stall', 'diskFull'] as const;

export type TransferFault = (typeof TRANSFER_FAULTS)[number];

export interface FakeFiles extends FileStore {
  /** How the next transfers end. */
  transferFault: Observable<TransferFault>;
  requestedUrls: string[];
  sharedFiles: { path: string; text: string }[];
  /** What the picker returns next; null cancels it. */
  fileToPick: { name: string; text: string } | null;
  listPaths(): string[];
  writeFile(path: string, file: FakeFile): void;
  /** Set by the preview. Without it, a transfer completes at once. */
  getTransferDurationMs?: (sizeBytes: number) => number;
  /** Set by the preview, in place of `fileToPick`. */
  openPicker?: (mimeType?: string) => Promise<{ name: string; text: string } | null>;
  /** Set by the preview. */
  onShare?: (name: string, text: string) => void;
}

/** Keeps files in `storage`. A download requests no address: it invents a file from the URL's extension. */
export function createFakeFileStore({ storage, network }: PhoneState): FakeFiles {
  const listPathsUnder = (path: string): string[] =>
    files.listPaths().filter((storedPath) => storedPath === path || storedPath.startsWith(`${path}/`));
  const writeFile = (path: string, file: FakeFile): void => storage.setItem(KEY_PREFIX + path, JSON.stringify(file));

  function readFile(path: string): FakeFile {
    const storedText = storage.getItem(KEY_PREFIX + path);
    if (storedText === null) throw new Error(`ENOENT: no file at path "${path}"`);
    return JSON.parse(storedText);
  }

  async function transferToFile({ url, path, signal, onProgress }: TransferRequest): Promise<TransferOutcome> {
    files.requestedUrls.push(url);
    const response = RESPONSES.find(([urlPattern]) => urlPattern.test(url))?.[1];
    if (!response) return 'httpError';

    for (let step = 1; step <= PROGRESS_STEP_COUNT; step++) {
      const durationMs = files.getTransferDurationMs?.(response.sizeBytes);
      if (durationMs) await delay(durationMs / PROGRESS_STEP_COUNT);
      const fault = files.transferFault.getValue();
      if (fault === 'stall' && !signal.aborted)
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
      if (fault === 'stall' || signal.aborted || !network.state.getValue()) return 'connectionError';
      if (fault !== 'none') return fault;

      const receivedBytes = (response.sizeBytes * step) / PROGRESS_STEP_COUNT;
      writeFile(path, { ...response, sizeBytes: receivedBytes });
      onProgress({ receivedBytes, totalBytes: response.sizeBytes });
    }
    return 'complete';
  }

  async function pickFile(mimeType?: string): Promise<PickedFile | null> {
    const file = files.openPicker ? await files.openPicker(mimeType) : files.fileToPick;
    return (
      file && {
        name: file.name,
        sizeBytes: file.text.length,
        readText: async () => file.text,
        copyTo: (path) => files.writeText(path, file.text),
      }
    );
  }

  const files: FakeFiles = {
    transferFault: createObservable<TransferFault>('none'),
    requestedUrls: [],
    sharedFiles: [],
    fileToPick: null,
    writeFile,
    transferToFile,
    pickFile,
    listPaths: () =>
      storage.listKeys().flatMap((key) => (key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : [])),
    getSize: async (path) => {
      const paths = listPathsUnder(path);
      return paths.length > 0 ? sum(paths.map((storedPath) => readFile(storedPath).sizeBytes)) : null;
    },
    listNames: async (directoryPath) =>
      uniq(listPathsUnder(directoryPath).map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''))),
    deletePath: async (path) =>
      listPathsUnder(path).forEach((storedPath) => storage.removeItem(KEY_PREFIX + storedPath)),
    moveFile: async (sourcePath, destinationPath) => {
      writeFile(destinationPath, readFile(sourcePath));
      storage.removeItem(KEY_PREFIX + sourcePath);
    },
    readText: async (path) => readFile(path).text,
    writeText: async (path, text) => {
      if (files.transferFault.getValue() === 'diskFull') throw new Error(`ENOSPC: no space for path "${path}"`);
      writeFile(path, { text, sizeBytes: text.length });
    },
    readFirstBytes: async (path, byteCount) =>
      Uint8Array.from(readFile(path).text.slice(0, byteCount), (character) => character.charCodeAt(0)),
    getUri: (path) => `file:///data/jeda/${path}`,
    getFreeBytes: async () => (files.transferFault.getValue() === 'diskFull' ? 0 : FREE_BYTES),
    shareFile: async (path) => {
      const { text } = readFile(path);
      files.sharedFiles.push({ path, text });
      files.onShare?.(path.replace(/.*\//, ''), text);
    },
  };
  return files;
}
