import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { uniq } from 'es-toolkit';
import * as v from 'valibot';

import { RECORD_TYPES } from '@/services/data/record-catalog';
import exportFixture from '@/test/fixtures/data/export-v1.json';
import storageFixture from '@/test/fixtures/data/storage-v1.json';
import { createPhoneWithData, EXPORT_TEXT, importText } from '@/test/support/stored-data';
import { createTestPhone } from '@/test/support/test-phone';

function listDefinedNames() {
  return ['services', 'hooks', 'components']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, String(name))),
    )
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(/\bdefineRecord(?:Family)?\(\s*'([^']+)'/g)])
    .map(([, name]) => name);
}

const getRecordType = (key) => RECORD_TYPES.find(({ name }) => name === key.split('/')[0])!;
const listedNames = RECORD_TYPES.map(({ name }) => name).sort();
const { schemaVersion, ...storedRecords } = storageFixture;

test('the catalog lists each defined record type once', () => {
  expect(listedNames).toEqual(listDefinedNames().sort());
});

test('no two record types share a name', () => {
  expect(listedNames).toEqual(uniq(listedNames));
});

test.each(Object.entries(storedRecords))('the stored record %s of format version 1 opens', async (key, value) => {
  expect(await createPhoneWithData().repository.read({ ...getRecordType(key), key })).toEqual(value);
});

test.each(Object.entries(storedRecords))('the schema of %s declares every stored field', (key, value) => {
  expect(v.parse(getRecordType(key).schema, value)).toEqual(value);
});

test.each(RECORD_TYPES)('the default of $name is valid', ({ schema, defaultValue }) => {
  expect(v.is(schema, defaultValue)).toBe(true);
});

test('the export of format version 1 opens', async () => {
  const phone = createTestPhone();
  await importText(phone, EXPORT_TEXT);
  expect(await phone.repository.readAll()).toEqual(exportFixture.records);
});
