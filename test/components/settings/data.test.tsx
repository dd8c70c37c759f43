import { screen } from '@testing-library/react-native';

import { lastReadRecord } from '@/services/quran/reading-marks';
import { typePin } from '@/test/components/pin/keypad-helpers';
import { setUpLockedPin, TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressControl } from '@/test/support/screen-actions';
import { createPhoneWithData, EXPORT_TEXT } from '@/test/support/stored-data';
import { createTestPhone } from '@/test/support/test-phone';

async function pickFile(text: string, phone = createTestPhone()) {
  await renderApp('/settings', phone);
  phone.files.fileToPick = { name: 'jeda.json', text };
  await pressControl('button', /Import data/);
  return phone;
}

async function confirmDeletion(phone) {
  await renderApp('/settings', phone);
  await pressControl('button', 'Delete all data');
  await pressControl('button', 'Delete');
  await flushUpdates();
}

test('a failed export is reported', async () => {
  const phone = await renderApp('/settings');
  phone.files.transferFault.setValue('diskFull');
  await pressControl('button', /Export data/);
  expect(screen.getByText(/The export did not finish/)).toBeOnTheScreen();
});

test('an export that is too large to import is reported', async () => {
  await renderApp('/settings', createPhoneWithData({ 'backup/1/chat': 'x'.repeat(20_000_000) }));
  await pressControl('button', /Export data/);
  expect(screen.getByText(/This export is above 20 MB/)).toBeOnTheScreen();
});

test('an import shows what the file holds', async () => {
  await pickFile(EXPORT_TEXT);
  expect(screen.getByLabelText('Import this file?')).toHaveTextContent(/15 Jan 2027.*Bookmarks2.*ProtectionOn/);
});

test('a cancelled import changes nothing', async () => {
  const phone = await pickFile(EXPORT_TEXT);
  await pressControl('button', 'Cancel');
  expect(await phone.repository.read(lastReadRecord)).toBeNull();
});

test('an import that cannot be written is reported', async () => {
  const phone = await pickFile(EXPORT_TEXT);
  phone.keyValueStore.isWriteFailing = true;
  await pressControl('button', 'Import');
  expect(screen.getByText(/The import did not finish/)).toBeOnTheScreen();
});

test('a refused file gets a message that names the cause', async () => {
  await pickFile(EXPORT_TEXT.replace('"version":1', '"version":2'));
  expect(screen.getByText(/comes from a newer version of Jeda/)).toBeOnTheScreen();
});

test('an import is applied after the PIN', async () => {
  const phone = createTestPhone();
  await setUpLockedPin(phone);
  await pickFile(EXPORT_TEXT, phone);
  await pressControl('button', 'Import');
  await typePin(TEST_PIN);
  expect(await screen.findByText('Your data has been imported.')).toBeOnTheScreen();
});

test('deleting all data returns to the first page of the wizard', async () => {
  await confirmDeletion(createPhoneWithData());
  expect(screen).toHavePathname('/setup');
  expect(screen.getByRole('button', { name: 'Restore my data' })).toBeOnTheScreen();
});

test('no open screen writes the deleted data back', async () => {
  const phone = createPhoneWithData();
  await confirmDeletion(phone);
  await flushUpdates(5000);
  expect(await phone.repository.readAll()).toEqual({});
});

describe('with a PIN, deleting all data', () => {
  beforeEach(async () => {
    const phone = createPhoneWithData();
    await setUpLockedPin(phone);
    await confirmDeletion(phone);
  });

  test('waits for the PIN', () => {
    expect(screen).toHavePathname('/settings');
  });

  test('runs after the PIN', async () => {
    await typePin(TEST_PIN);
    expect(await screen.findByText('Welcome to Jeda')).toBeOnTheScreen();
  });
});
