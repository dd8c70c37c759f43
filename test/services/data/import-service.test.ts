import fc from 'fast-check';

import { ImportError, parseExport, serializeExport } from '@/services/data/export-format';
import { createExportText } from '@/services/data/export-service';
import { pickExportFile, summarizeRecords } from '@/services/data/import-service';
import { validateEntries } from '@/services/data/record-validation';
import { AuthorizationRequiredError } from '@/services/pin/authorization';
import { enterPin, getPinStatus } from '@/services/pin/pin-service';
import exportFixture from '@/test/fixtures/data/export-v1.json';
import storageFixture from '@/test/fixtures/data/storage-v1.json';
import { setUpLockedPin, TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { createPhoneWithData, EXPORT_TEXT, importText } from '@/test/support/stored-data';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { listDates } from '@/utils/local-date';

const OLD_RECORDS = { lastRead: { surah: 1, ayah: 1, updatedAt: 0 }, 'memorizeAttempts/2026-12-01': [] };
const { records } = exportFixture;

afterEach(() => jest.restoreAllMocks());

function changeExport(changes: object) {
  return JSON.stringify({ ...exportFixture, ...changes });
}

function changeRecords(changes: object) {
  return changeExport({ records: { ...records, ...changes } });
}

/** Gives a record of 700,000 characters, of which 600,000 are `character`. */
function changeAppChoices(character: string) {
  return changeRecords({ 'app-choices': Array(3000).fill({ packageName: character.repeat(200), category: null }) });
}

describe('a file that was saved again', () => {
  const indentedText = JSON.stringify(exportFixture, null, '\t');
  test.each([
    ['a byte-order mark', `\uFEFF${EXPORT_TEXT}`],
    ['indentation', indentedText],
    ['CRLF line ends', `${indentedText}\n`.replaceAll('\n', '\r\n')],
    ['CR line ends', indentedText.replaceAll('\n', '\r')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(exportFixture).reverse()))],
  ])('with %s imports the same', async (_name, text) => {
    expect(await parseExport(text)).toEqual({ exportedAtMs: Date.parse(exportFixture.exportedAt), records });
  });
});

describe.each([
  ['an empty file', ' \n', 'empty'],
  ['a photo', '\uFFFD\uFFFD\0\x10JFIF', 'foreign'],
  ['the JSON of another app', '{"version":1,"records":{}}', 'foreign'],
  ['a JSON list', '[]', 'foreign'],
  ['UTF-16', Buffer.from(`\uFEFF${EXPORT_TEXT}`, 'utf16le').toString(), 'encoding'],
  ['a truncated export', EXPORT_TEXT.slice(0, 900), 'damaged'],
  ['an export without records', changeExport({ records: undefined }), 'damaged'],
  ['a version written as text', changeExport({ version: '1' }), 'damaged'],
  ['an export date after other text', changeExport({ exportedAt: 'on 2027-01-15' }), 'damaged'],
  ['version 0', changeExport({ version: 0 }), 'damaged'],
  ['an impossible export date', changeExport({ exportedAt: '2027-45-15T07:00:00Z' }), 'damaged'],
  ['a newer version', changeExport({ version: 2, records: [] }), 'newerVersion'],
  ['a file above 20 MB', EXPORT_TEXT.padEnd(20_000_001), 'tooLarge'],
  ['a verse that does not exist', changeRecords({ lastRead: { surah: 1, ayah: 8, updatedAt: 0 } }), 'invalidRecord'],
  ['an instant that is no date', changeRecords({ lastRead: { surah: 1, ayah: 1, updatedAt: 1e300 } }), 'invalidRecord'],
  ['an unknown record', changeRecords({ schemaVersion: 9 }), 'invalidRecord'],
  ['a record of one phone', changeRecords({ graces: {} }), 'invalidRecord'],
  ['a date that does not exist', changeRecords({ 'memorizeAttempts/2027-02-31': [] }), 'invalidRecord'],
  ['a surah that does not exist', changeRecords({ 'memorizeProgress/115': null }), 'invalidRecord'],
  ['a surah with a leading zero', changeRecords({ 'memorizeProgress/01': null }), 'invalidRecord'],
  ['a fractional surah', changeRecords({ 'memorizeProgress/1.5': null }), 'invalidRecord'],
  ['an unknown family', changeRecords({ 'television/2027-01-01': [] }), 'invalidRecord'],
  ['a key with a prefix', changeRecords({ 'backup/memorizeAttempts/2027-01-01': [] }), 'invalidRecord'],
  ['a key with a line break', changeRecords({ 'memorizeAttempts/2027-01-01\n': [] }), 'invalidRecord'],
  ['a number written as text', changeRecords({ lastRead: { surah: '1', ayah: 1, updatedAt: 0 } }), 'invalidRecord'],
  ['a list in place of an object', changeRecords({ lastRead: [1] }), 'invalidRecord'],
  ['a list in place of optional settings', changeRecords({ preferences: ['en'] }), 'invalidRecord'],
  ['a number that JSON reads as Infinity', EXPORT_TEXT.replace(/"worship":\d+/, '"worship":1e999'), 'invalidRecord'],
  ['a number in place of a list', changeRecords({ bookmarks: 1 }), 'invalidRecord'],
  ['a record above 1.5 MB, which Android could not read back', changeAppChoices('€'), 'invalidRecord'],
])('%s', (_name, text, problem) => {
  test(`is refused as ${problem} and changes nothing`, async () => {
    const phone = createPhoneWithData(OLD_RECORDS);
    await expect(importText(phone, text)).rejects.toMatchObject({ problem });
    expect(await phone.repository.readAll()).toEqual(OLD_RECORDS);
  });
});

test('a file of exactly 20 MB is accepted', async () => {
  await expect(importText(createTestPhone(), EXPORT_TEXT.padEnd(20_000_000))).resolves.toBeUndefined();
});

test.each([
  ['a record of 0.7 MB', changeAppChoices('a')],
  ['the last surah', changeRecords({ 'memorizeProgress/114': null })],
])('%s is accepted', async (_name, text) => {
  await expect(parseExport(text)).resolves.toBeDefined();
});

test.each([
  [10, 0],
  [500, 2],
])('the validation of %d records yields the thread %d times', async (recordCount, timerCount) => {
  const startTimer = jest.spyOn(globalThis, 'setTimeout');
  await validateEntries(
    Object.fromEntries(listDates('2020-01-01', recordCount).map((date) => [`blockEvents/${date}`, []])),
  );
  expect(startTimer).toHaveBeenCalledTimes(timerCount);
});

test('a refusal names the invalid record', async () => {
  await expect(parseExport(changeRecords({ tasbih: null }))).rejects.toThrow(
    new ImportError('invalidRecord', 'tasbih'),
  );
});

test.each([
  ['a record', { limits: { ...records.limits, television: 5 } }],
  ['a list item', { bookmarks: records.bookmarks.map((bookmark) => ({ ...bookmark, colour: 'red' })) }],
])('an unknown field of %s is dropped', async (_name, changes) => {
  expect((await parseExport(changeRecords(changes))).records).toEqual(records);
});

test('any edit of the text is either refused or importable again', async () => {
  const edits = fc.tuple(fc.nat(EXPORT_TEXT.length), fc.nat(12), fc.string({ maxLength: 3 }));
  await fc.assert(
    fc.asyncProperty(edits, async ([index, removedCount, insertedText]) => {
      try {
        const content = await parseExport(
          EXPORT_TEXT.slice(0, index) + insertedText + EXPORT_TEXT.slice(index + removedCount),
        );
        return Boolean(await parseExport(serializeExport(content, { appVersion: '', backups: {} })));
      } catch (error) {
        return error instanceof ImportError;
      }
    }),
    { seed: 9, numRuns: 300 },
  );
});

test('any question text survives an export', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      const content = { exportedAtMs: 0, records: { chat: [{ ...records.chat[0], text }] } };
      expect(await parseExport(serializeExport(content, { appVersion: '', backups: {} }))).toEqual(content);
    }),
    { seed: 9 },
  );
});

test('cancelling the picker gives no content', async () => {
  expect(await pickExportFile(createTestPhone())).toBeNull();
});

test('the summary counts what the file holds', () => {
  expect(summarizeRecords(records)).toEqual({
    counts: { limits: 2, worshipDays: 1, activityDays: 1, practices: 1, bookmarks: 2, recitations: 1 },
    isProtectionEnabled: true,
  });
});

test('records that the file lacks are removed', async () => {
  const phone = createPhoneWithData(OLD_RECORDS);
  await importText(phone, EXPORT_TEXT);
  expect(await phone.repository.readAll()).toEqual(records);
});

test('the records of this phone are kept', async () => {
  const phoneRecords = { graces: storageFixture.graces, 'autostart-visited': true };
  const phone = createPhoneWithData(phoneRecords);
  await importText(phone, EXPORT_TEXT);
  expect(await phone.repository.readAll()).toMatchObject(phoneRecords);
});

test('the usage that this phone has counted is in the next export', async () => {
  const phone = createTestPhone();
  phone.screenGuard.seedUsage('2027-01-02', { games: 60_000 });
  await createExportText(phone);
  await importText(phone, EXPORT_TEXT);
  expect((await parseExport(await createExportText(phone))).records).toHaveProperty(['activity-day/2027-01-02']);
});

test('the guard gets the imported limits', async () => {
  const phone = createTestPhone();
  await importText(phone, EXPORT_TEXT);
  expect(phone.screenGuard.getPolicy()?.limitSchedules.games).toMatchObject([{ dailyMinutes: 45 }]);
});

test('the Adhan is scheduled for the imported location', async () => {
  const phone = createTestPhone();
  await importText(phone, EXPORT_TEXT);
  expect(phone.notifications.listAlarms().length).toBeGreaterThanOrEqual(28);
});

describe('a process that is killed', () => {
  async function importUntil(operation: 'setEntries' | 'removeKeys') {
    const phone = createPhoneWithData({ schemaVersion: 1, ...OLD_RECORDS });
    await new Promise((resolve) => {
      jest.spyOn(phone.keyValueStore, operation).mockImplementation(() => new Promise(() => resolve(null)));
      void importText(phone, EXPORT_TEXT);
    });
    return restartPhone(phone).repository.readAll();
  }

  test('before the transaction leaves all of the old data', async () => {
    expect(await importUntil('setEntries')).toEqual(OLD_RECORDS);
  });

  test('after the transaction leaves only the new data', async () => {
    expect(await importUntil('removeKeys')).toEqual(records);
  });
});

test('a full disk changes nothing', async () => {
  const phone = createPhoneWithData({ schemaVersion: 1, ...OLD_RECORDS });
  phone.keyValueStore.isWriteFailing = true;
  await expect(importText(phone, EXPORT_TEXT)).rejects.toThrow('SQLITE_FULL');
  expect(await phone.repository.readAll()).toEqual(OLD_RECORDS);
});

test('is refused without the PIN', async () => {
  const phone = createPhoneWithData(OLD_RECORDS);
  await setUpLockedPin(phone);
  await expect(importText(phone, EXPORT_TEXT)).rejects.toThrow(AuthorizationRequiredError);
  expect(await phone.repository.readAll()).toEqual(OLD_RECORDS);
});

test('keeps the PIN', async () => {
  const phone = createTestPhone();
  await setUpLockedPin(phone);
  await enterPin(phone, TEST_PIN);
  await importText(phone, EXPORT_TEXT);
  expect(await getPinStatus(phone)).toMatchObject({ isSet: true });
});
