import { readFileSync } from 'node:fs';
import path from 'node:path';

import { zipObject } from 'es-toolkit';

/** Reads a tab-separated file under content/ whose first line names the columns. Skips blank and `#` lines. */
export function readContentTable<Column extends string>(relativePath: string): Record<Column, string>[] {
  const [header = [], ...rows] = readFileSync(path.resolve(__dirname, '../../content', relativePath), 'utf8')
    .split(/\r?\n/)
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.split('\t'));
  return rows.map((row) => {
    if (row.length !== header.length) {
      throw new Error(`${relativePath}: row "${row[0]}" has ${row.length} columns, expected ${header.length}`);
    }
    return zipObject(header as Column[], row);
  });
}
