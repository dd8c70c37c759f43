import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { getSession } from '@/services/account/session';
import { deleteAllData } from '@/services/data/deletion-service';
import { MAXIMUM_FILE_BYTES, parseExport } from '@/services/data/export-format';
import { createExportText, shareExport } from '@/services/data/export-service';
import { setPin } from '@/services/pin/pin-service';
import { readStoredPin } from '@/services/pin/pin-storage';
import { bookmarksRecord } from '@/services/quran/reading-marks';
import exportFixture from '@/test/fixtures/data/export-v1.json';
import storageFixture from '@/test/fixtures/data/storage-v1.json';
import { TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { signInAs, TEST_EMAIL } from '@/test/support/account';
import { createPhoneWithData, importText } from '@/test/support/stored-data';
import { createPhoneAtLimit, spendMinutesInApp } from '@/test/support/usage';
import { DAY_MS, MINUTE_MS } from '@/utils/local-date';

async function exportDocument(phone) {
  return JSON.parse(await createExportText(phone));
}

test('shares one JSON file that is named after the date', async () => {
  const phone = createPhoneWithData();
  const shareFile = jest.spyOn(phone.files, 'shareFile');
  await shareExport(phone);
  expect(shareFile.mock.calls).toEqual([
    ['export/jeda-2027-01-15.json', { mimeType: 'application/json', title: 'Export data' }],
  ]);
});

test('the shared file is versioned, and lacks the records that describe only this phone', async () => {
  const phone = createPhoneWithData();
  await shareExport(phone);
  const [{ text }] = phone.files.sharedFiles;
  expect(JSON.parse(text)).toEqual({ ...exportFixture, appVersion: phone.system.getAppVersion() });
});

test('does not depend on the order in which the records were stored', async () => {
  const reversedFixture = Object.fromEntries(Object.entries(storageFixture).reverse());
  const text = await createExportText(createPhoneWithData(reversedFixture));
  expect(text).toBe(await createExportText(createPhoneWithData()));
});

test('holds no PIN hash, token or email', async () => {
  const phone = createPhoneWithData();
  await signInAs(phone);
  await setPin(phone, TEST_PIN);
  const { hash, salt } = (await readStoredPin(phone))!.digest;
  const text = await createExportText(phone);
  for (const secret of [hash, salt, (await getSession(phone))!.token, TEST_EMAIL]) expect(text).not.toContain(secret);
});

test('is ASCII, although the data is not', async () => {
  expect(await createExportText(createPhoneWithData())).toMatch(/^[ -~]+$/);
});

test('includes the usage that only the guard has counted', async () => {
  const { records } = await exportDocument(await createPhoneAtLimit());
  expect(records['activity-day/2027-01-15'].durationsMs.social).toBeGreaterThanOrEqual(5 * MINUTE_MS);
});

test('includes the events that the guard still holds', async () => {
  const phone = await createPhoneAtLimit();
  await phone.screenGuard.finishRequest(phone.screenGuard.getRequest()!.id, 'close');
  const { records } = await exportDocument(phone);
  expect(records['activity-day/2027-01-15'].reminders).toMatchObject([{ outcome: 'closed' }]);
});

test('includes the backup of a damaged record', async () => {
  const phone = createPhoneWithData({ bookmarks: 'damaged' });
  await phone.repository.read(bookmarksRecord);
  expect((await exportDocument(phone)).backups).toEqual({ 'backup/1/bookmarks': '"damaged"' });
});

describe('a damaged record that was never read', () => {
  const DAMAGED_RECORDS = { 'worship-day/2020-01-01': 7 };

  test('becomes a backup', async () => {
    const { backups } = await exportDocument(createPhoneWithData(DAMAGED_RECORDS));
    expect(backups).toEqual({ 'worship-day/2020-01-01': '7' });
  });

  test('leaves the export importable', async () => {
    const text = await createExportText(createPhoneWithData(DAMAGED_RECORDS));
    expect((await parseExport(text)).records).toEqual({});
  });
});

test('keeps only the latest file on the phone', async () => {
  const phone = createPhoneWithData();
  await shareExport(phone);
  phone.clock.advance(DAY_MS);
  await shareExport(phone);
  expect(phone.files.listPaths()).toEqual(['export/jeda-2027-01-16.json']);
});

test.each([
  [0, true],
  [1, false],
])('an export that is %d bytes above the import limit has isImportable %s', async (excessBytes, isImportable) => {
  const createPhone = (length: number) => createPhoneWithData({ 'backup/1/chat': 'x'.repeat(length) });
  const freeBytes = MAXIMUM_FILE_BYTES - (await createExportText(createPhone(0))).length;
  expect(await shareExport(createPhone(freeBytes + excessBytes))).toEqual({ isImportable });
});

test('export, delete and import give back identical data', async () => {
  const phone = createPhoneWithData();
  await importText(phone, await createExportText(phone));
  spendMinutesInApp(phone, SAMPLE_APPS.instagram, 6);
  phone.screenGuard.openJeda();
  const text = await createExportText(phone);

  await deleteAllData(phone);
  await importText(phone, text);

  expect(await createExportText(phone)).toBe(text);
});
