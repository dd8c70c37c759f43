import { readFileSync } from 'node:fs';
import path from 'node:path';

import { zipObject } from 'es-toolkit';

/** Parses tab-separated `text` whose first line names the columns. Skips blank and `#` lines. */
export function parseTable<Column extends string>(text: string, sourceName: string): Record<Column, string>[] {
  const [header = [], ...rows] = text
    .split(/\r?\n/)
    .filter((line) => line.trim() !== '' && !line.startsWith('#'))
    .map((line) => line.split('\t'));
  return rows.map((row) => {
    if (row.length !== header.length) {
      throw new Error(`${sourceName}: row "${row[0]}" has ${row.length} columns, expected ${header.length}`);
    }
    return zipObject(header as Column[], row);
  });
}

/** Reads a tab-separated file under content/. */
export function readContentTable<Column extends string>(relativePath: string): Record<Column, string>[] {
  return parseTable(readFileSync(path.resolve(__dirname, '../../content', relativePath), 'utf8'), relativePath);
}
