import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildDatabase } from './content/build-database';
import { writeContent } from './content/write-content';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Lists the build's own modules, the files in content/, and the lock file, which stands for the source packages. */
function listInputPaths(): string[] {
  const modulePaths = Object.keys(require.cache).filter((modulePath) => !modulePath.includes('node_modules'));
  const contentPaths = readdirSync(path.join(PROJECT_DIRECTORY, 'content'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return [...modulePaths, ...contentPaths, path.join(PROJECT_DIRECTORY, 'package-lock.json')];
}

const result = buildDatabase({
  outputDirectory: path.join(PROJECT_DIRECTORY, 'assets/generated'),
  inputPaths: listInputPaths(),
  writeTables: writeContent,
});
console.log(`assets/generated/content.db: ${result}`);
