import type { Database } from 'better-sqlite3';

import { readSourceVerses } from './quran-sources';
import { writeSearchIndex } from './search/write-search-index';
import { writeCities } from './write-cities';
import { writeHadith } from './write-hadith';
import { writeMatsurat } from './write-matsurat';
import { writeQuran } from './write-quran';

/** Runs every build step on the empty `database`. Each step creates its own tables. */
export function writeContent(database: Database): void {
  const verses = readSourceVerses();
  writeQuran(database, verses);
  writeCities(database);
  writeHadith(database);
  writeMatsurat(database);
  writeSearchIndex(database, verses);
}
