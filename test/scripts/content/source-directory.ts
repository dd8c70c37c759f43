import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

/** Runs `writeTables` on a temporary directory whose only file, `source.json`, holds `fileContent`. */
export function writeFromSource(writeTables, fileContent) {
  const sourceDirectory = mkdtempSync(path.join(tmpdir(), 'jeda-content-'));
  const database = new Database(':memory:');
  try {
    writeFileSync(path.join(sourceDirectory, 'source.json'), JSON.stringify(fileContent));
    writeTables(database, sourceDirectory);
  } finally {
    database.close();
    rmSync(sourceDirectory, { recursive: true });
  }
}
