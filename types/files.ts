export interface TransferProgress {
  receivedBytes: number;
  /** The response's Content-Length, or null when the server declared none. */
  totalBytes: number | null;
}

export interface TransferRequest {
  url: string;
  path: string;
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

/** `connectionError` also covers an aborted request and a body shorter than its Content-Length. */
export type TransferOutcome = 'complete' | 'httpError' | 'connectionError' | 'diskFull';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
  /** Copies the file to `path` in the app's private files. */
  copyTo(path: string): Promise<void>;
}

/**
 * The app's private files. Every path is relative, with forward slashes: "recitation/alafasy/001/001001.mp3".
 * Methods that write create the parent directories and replace an existing file.
 */
export interface FileStore {
  /** Returns the size in bytes of a file, or of all files under a directory; null when `path` does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Returns the names of the files and directories directly inside `directoryPath`; none when it does not exist. */
  listNames(directoryPath: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns at most `byteCount` bytes from the start of the file. */
  readFirstBytes(path: string, byteCount: number): Promise<Uint8Array>;
  /** Returns the file:// URI of `path`, for an audio player or a native module. */
  getUri(path: string): string;
  getFreeBytes(): Promise<number>;
  /** Streams a response to disk, and may leave a partial file. Features call `downloadFile`, which wraps this. */
  transferToFile(request: TransferRequest): Promise<TransferOutcome>;
  /** Opens the system file picker, filtered by `mimeType` ("audio/*"). Resolves to null when the user cancels. */
  pickFile(mimeType?: string): Promise<PickedFile | null>;
  /** Opens the system share sheet for the file at `path`. */
  shareFile(path: string, options: { mimeType: string; title: string }): Promise<void>;
}
