import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildDatabase } from '@/scripts/content/build-database';

let directory;
let options;

const readOutput = (fileName) => readFileSync(path.join(options.outputDirectory, fileName));
const readContentHash = () => JSON.parse(readOutput('content-manifest.json')).contentHash;
const writeInput = (text) => writeFileSync(options.inputPaths[0], text);

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'content-build-'));
  const inputPath = path.join(directory, 'input.txt');
  options = {
    outputDirectory: path.join(directory, 'output'),
    inputPaths: [inputPath],
    writeTables: (database) => database.exec(`CREATE TABLE ${readFileSync(inputPath, 'utf8')} (value)`),
  };
  writeInput('first');
  buildDatabase(options);
});

afterEach(() => rmSync(directory, { recursive: true }));

test('unchanged inputs skip the build', () => {
  expect(buildDatabase(options)).toBe('unchanged');
});

test('a changed input gives a new content hash', () => {
  const previousHash = readContentHash();
  writeInput('second');
  buildDatabase(options);
  expect(readContentHash()).not.toBe(previousHash);
});

test('the same inputs give the same bytes', () => {
  const previousBytes = readOutput('content.db');
  rmSync(options.outputDirectory, { recursive: true });
  buildDatabase(options);
  expect(readOutput('content.db').equals(previousBytes)).toBe(true);
});

test('a damaged output is rebuilt', () => {
  writeFileSync(path.join(options.outputDirectory, 'content.db'), 'truncated');
  expect(buildDatabase(options)).toBe('built');
});

test('a failed step leaves the previous output and no temporary file', () => {
  const previousBytes = readOutput('content.db');
  writeInput('not valid sql');
  expect(() => buildDatabase(options)).toThrow('syntax error');
  expect(readOutput('content.db').equals(previousBytes)).toBe(true);
  expect(readdirSync(options.outputDirectory)).toEqual(['content-manifest.json', 'content.db']);
});
