import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import contentAssetId from '@/assets/generated/content.db';
import contentManifest from '@/assets/generated/content-manifest.json';
import { type ContentDirectory, installContent } from '@/services/content/content-installation';
import { createLazyContentDatabase } from '@/services/content/lazy-content-database';
import type { ContentDatabase } from '@/types/content';

/** expo-asset extracts the file from the APK into the cache directory. Moving it from there saves a second copy. */
async function extractBundledFile(destination: File): Promise<void> {
  // The shared Asset remembers its cached file, which a previous attempt has moved away.
  const { name, type, hash, uri } = Asset.fromModule(contentAssetId);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (!localUri) throw new Error(`expo-asset returned no local file for ${uri}`);
  await new File(localUri).move(destination);
}

function createContentDirectory(directory: Directory): ContentDirectory {
  return {
    listFileNames: () => directory.list().map((entry) => entry.name),
    getByteCount: (fileName) => new File(directory, fileName).size,
    calculateMd5: (fileName) => new File(directory, fileName).md5,
    copyBundledFile: (fileName) => extractBundledFile(new File(directory, fileName)),
    renameFile: (fileName, newFileName) => new File(directory, fileName).rename(newFileName),
    deleteFile: (fileName) => new File(directory, fileName).delete(),
  };
}

async function openInstalledDatabase(): Promise<ContentDatabase> {
  const directory = new Directory(Paths.document, 'content');
  directory.create({ idempotent: true });
  const fileName = await installContent(createContentDirectory(directory), contentManifest);

  // FTS5 finalizes its own statements on close; expo-sqlite must not finalize them first.
  const connection = await openDatabaseAsync(fileName, { finalizeUnusedStatementsBeforeClosing: false }, directory.uri);
  // expo-sqlite has no read-only open flag.
  await connection.execAsync('PRAGMA query_only = ON');
  return { queryRows: (sql, parameters = []) => connection.getAllAsync(sql, [...parameters]) };
}

export function createContentDatabase(): ContentDatabase {
  return createLazyContentDatabase(openInstalledDatabase);
}
