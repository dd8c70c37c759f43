// Copies the files that the preview fetches at run time into dev/public/generated.
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const SQLITE_DIRECTORY = 'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm';
const SOURCE_PATHS = [
  `${SQLITE_DIRECTORY}/sqlite3.mjs`,
  `${SQLITE_DIRECTORY}/sqlite3.wasm`,
  'assets/generated/content.db',
];

const outputDirectory = path.join(__dirname, 'public/generated');
mkdirSync(outputDirectory, { recursive: true });
for (const sourcePath of SOURCE_PATHS) {
  copyFileSync(path.join(__dirname, '..', sourcePath), path.join(outputDirectory, path.basename(sourcePath)));
}
