import type { ContentManifest } from '@/types/content';

const STAGING_FILE_NAME = 'content.partial';

/** The directory that holds the installed content database and nothing else. */
export interface ContentDirectory {
  listFileNames(): string[];
  getByteCount(fileName: string): number;
  calculateMd5(fileName: string): string | null;
  /** Copies the database that is bundled with the app. It may leave a partial file when it fails. */
  copyBundledFile(fileName: string): Promise<void>;
  renameFile(fileName: string, newFileName: string): void;
  deleteFile(fileName: string): void;
}

/**
 * Makes `directory` hold exactly the database that `manifest` describes, and returns its file name. That name contains
 * the content hash and is given only to a verified copy, so neither an old nor a partial file is ever opened.
 */
export async function installContent(directory: ContentDirectory, manifest: ContentManifest): Promise<string> {
  const installedFileName = `content-${manifest.contentHash}.db`;
  const isInstalled = (fileName: string): boolean =>
    fileName === installedFileName && directory.getByteCount(fileName) === manifest.byteCount;
  const deleteOtherFiles = (): void => {
    for (const fileName of directory.listFileNames()) if (!isInstalled(fileName)) directory.deleteFile(fileName);
  };

  // Deleting first frees the space that the copy needs.
  deleteOtherFiles();
  if (directory.listFileNames().includes(installedFileName)) return installedFileName;

  try {
    await directory.copyBundledFile(STAGING_FILE_NAME);
    const copyHash = directory.calculateMd5(STAGING_FILE_NAME);
    if (copyHash !== manifest.contentHash) {
      throw new Error(`The copied content database has MD5 ${copyHash}, expected ${manifest.contentHash}`);
    }
    directory.renameFile(STAGING_FILE_NAME, installedFileName);
  } finally {
    deleteOtherFiles();
  }
  return installedFileName;
}
