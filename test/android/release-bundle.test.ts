import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { before, test } from 'node:test';

import { difference, uniq } from 'es-toolkit';

import { runExpoTool } from './expo-cli';

const OUTPUT_DIRECTORY = '.cache/android-export';
const MAXIMUM_BYTECODE_SIZE = 6_000_000;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${filePath}`, 'utf8'));
}

function readMetadata() {
  return readJson('metadata.json').fileMetadata.android;
}

function listSources(): string[] {
  return readJson(`${readMetadata().bundle}.map`).sources;
}

function listAssets(extension: string) {
  return readMetadata().assets.filter((asset) => asset.ext === extension);
}

before(() => {
  runExpoTool(
    'expo',
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    OUTPUT_DIRECTORY,
  );
});

test('the bundle holds the device adapters', () => {
  assert.ok(listSources().includes('/device/screen-guard.ts'));
});

test('the bundle holds nothing from dev, test, scripts or server', () => {
  assert.deepEqual(
    listSources().filter((source) => /^\/(dev|test|scripts|server)\//.test(source)),
    [],
  );
});

test('the licence list names every package of the bundle', () => {
  const { packages } = JSON.parse(readFileSync('assets/generated/licenses.json', 'utf8'));
  const bundledNames = listSources().flatMap((source) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? []);
  assert.deepEqual(
    difference(
      uniq(bundledNames),
      packages.map(({ name }) => name),
    ),
    [],
  );
});

test('the bytecode is at most 6 MB', (context) => {
  const { size } = statSync(`${OUTPUT_DIRECTORY}/${readMetadata().bundle}`);
  context.diagnostic(`bytecode size: ${size} bytes`);
  assert.ok(size <= MAXIMUM_BYTECODE_SIZE, `size is ${size}`);
});

test('the generated content database is an asset', () => {
  const [asset] = listAssets('db');
  assert.ok(readFileSync(`${OUTPUT_DIRECTORY}/${asset.path}`).equals(readFileSync('assets/generated/content.db')));
});

test('the only fonts are the icon font and one Arabic weight', () => {
  const fontNames = Object.values(readJson('assetmap.json')).flatMap((asset) =>
    asset.type === 'ttf' ? asset.name : [],
  );
  assert.deepEqual(fontNames.sort(), ['Feather', 'ScheherazadeNew_400Regular']);
});
