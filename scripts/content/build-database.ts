import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import type { ContentManifest } from '@/types/content';

interface BuildOptions {
  outputDirectory: string;
  /** Every file that the output depends on. */
  inputPaths: string[];
  writeTables: (database: Database.Database) => void;
}

interface BuildManifest extends ContentManifest {
  inputHash: string;
}

/** MD5, because expo-file-system can calculate it on the phone to verify the installed copy. */
function hashFiles(filePaths: string[]): string {
  const hash = createHash('md5');
  for (const filePath of [...filePaths].sort()) hash.update(readFileSync(filePath));
  return hash.digest('hex');
}

function formatManifest(databasePath: string, inputHash: string): string {
  const byteCount = readFileSync(databasePath).byteLength;
  const manifest: BuildManifest = { contentHash: hashFiles([databasePath]), byteCount, inputHash };
  return `${JSON.stringify(manifest, null, 2)}\n`;
}

/** Has `writeFile` write a temporary file, then renames it, so that `filePath` is never partial. */
function replaceFile(filePath: string, writeFile: (temporaryPath: string) => void): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  try {
    writeFile(temporaryPath);
    renameSync(temporaryPath, filePath);
  } finally {
    rmSync(temporaryPath, { force: true });
  }
}

/** Writes content.db and content-manifest.json, unless both already match the inputs. */
export function buildDatabase({ outputDirectory, inputPaths, writeTables }: BuildOptions): 'built' | 'unchanged' {
  const databasePath = path.join(outputDirectory, 'content.db');
  const manifestPath = path.join(outputDirectory, 'content-manifest.json');
  const inputHash = hashFiles(inputPaths);

  const hasOutput = existsSync(databasePath) && existsSync(manifestPath);
  if (hasOutput && readFileSync(manifestPath, 'utf8') === formatManifest(databasePath, inputHash)) return 'unchanged';

  mkdirSync(outputDirectory, { recursive: true });
  const database = new Database(':memory:');
  try {
    database.transaction(writeTables)(database);
    replaceFile(databasePath, (temporaryPath) => database.prepare('VACUUM INTO ?').run(temporaryPath));
  } finally {
    database.close();
  }
  replaceFile(manifestPath, (temporaryPath) => writeFileSync(temporaryPath, formatManifest(databasePath, inputHash)));
  return 'built';
}
