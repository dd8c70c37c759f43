import Constants from 'expo-constants';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore, TransferOutcome } from '@/types/files';

/** Wikimedia, which hosts the Adhan recording, refuses requests with an HTTP library's default User-Agent. */
const USER_AGENT = `Jeda/${Constants.expoConfig?.version} (Android; ${Constants.expoConfig?.android?.package})`;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

/** Returns the file or the directory at `path`, or null when there is neither. */
function findEntry(path: string): File | Directory | null {
  const file = getFile(path);
  if (file.exists) return file;
  const directory = getDirectory(path);
  return directory.exists ? directory : null;
}

function getWritableFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** expo-file-system passes on the messages of OkHttp and of the kernel, without a code for either. */
function classifyTransferError(error: unknown): TransferOutcome {
  const message = String(error);
  if (message.includes('response has status')) return 'httpError';
  return /ENOSPC|EDQUOT/.test(message) ? 'diskFull' : 'connectionError';
}

export function createFileStore(): FileStore {
  return {
    getSize: async (path) => findEntry(path)?.size ?? null,
    listNames: async (directoryPath) => {
      const directory = getDirectory(directoryPath);
      // Unlike list(), info() creates no native object for each entry.
      return directory.exists ? (directory.info().files ?? []) : [];
    },
    deletePath: async (path) => findEntry(path)?.delete(),
    moveFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).move(getWritableFile(destinationPath), { overwrite: true }),
    readText: async (path) => getFile(path).text(),
    writeText: async (path, text) => getWritableFile(path).write(text),
    readFirstBytes: async (path, byteCount) => {
      const handle = getFile(path).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    getUri: (path) => getFile(path).uri,
    getFreeBytes: async () => Paths.availableDiskSpace,
    transferToFile: async ({ url, path, signal, onProgress }) => {
      try {
        // OkHttp rejects a body that ends before its Content-Length.
        await File.downloadFileAsync(url, getWritableFile(path), {
          headers: { 'User-Agent': USER_AGENT },
          idempotent: true,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress({ receivedBytes: bytesWritten, totalBytes: totalBytes < 0 ? null : totalBytes }),
        });
        return 'complete';
      } catch (error) {
        return classifyTransferError(error);
      }
    },
    pickFile: async (mimeType = '*/*') => {
      const result = await getDocumentAsync({ type: mimeType, copyToCacheDirectory: false });
      const asset = result.assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: asset.size ?? file.size,
        readText: () => file.text(),
        copyTo: async (path) => file.copy(getWritableFile(path), { overwrite: true }),
      };
    },
    shareFile: (path, { mimeType, title }) => shareAsync(getFile(path).uri, { mimeType, dialogTitle: title }),
  };
}
