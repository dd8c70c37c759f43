import type { FakePhone } from '@/dev/fakes/fake-phone';
import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { getAdhanPlayback } from '@/services/adhan/adhan-playback';
import { reconcileAlarms } from '@/services/adhan/adhan-schedule';
import { pickSoundFile } from '@/services/adhan/adhan-sound';
import { downloadRecording } from '@/services/adhan/recording-download';
import { getRecitationPlayer } from '@/services/audio/recitation-player';
import { deleteAllData } from '@/services/data/deletion-service';
import { shareExport } from '@/services/data/export-service';
import { getRecitationDownloads } from '@/services/downloads/recitation-downloads';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { getSpeechModel } from '@/services/memorization/speech-model';
import { AuthorizationRequiredError, endAuthorization } from '@/services/pin/authorization';
import { getPinStatus, setPin } from '@/services/pin/pin-service';
import storageFixture from '@/test/fixtures/data/storage-v1.json';
import { TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { signInAs } from '@/test/support/account';
import { getTestApi } from '@/test/support/api';
import { createPhoneWithData } from '@/test/support/stored-data';
import { spendMinutesInApp } from '@/test/support/usage';

let phone: FakePhone;

function startDownloads() {
  return Promise.all([
    getRecitationDownloads(phone).startDownload({ reciterId: 'alafasy', surah: 112 }),
    downloadRecording(phone, 'general'),
    getSpeechModel(phone).install(),
  ]);
}

function listStoredKeys(prefix: string) {
  return phone.storage.listKeys().filter((key) => key.startsWith(prefix));
}

beforeEach(async () => {
  phone = createPhoneWithData({ ...storageFixture, 'backup/1/chat': 'damaged' });
  await signInAs(phone);
  await setPin(phone, TEST_PIN);
  await syncGuardPolicy(phone);
});

test('clears the records and their backups', async () => {
  await deleteAllData(phone);
  expect(listStoredKeys('app/')).toEqual(['app/schemaVersion']);
});

test('clears secure storage', async () => {
  await deleteAllData(phone);
  expect(listStoredKeys('secure/')).toEqual([]);
});

test('ends the session on the server', async () => {
  await deleteAllData(phone);
  expect(getTestApi(phone).sessions.size).toBe(0);
});

test('works offline', async () => {
  phone.network.setOnline(false);
  await deleteAllData(phone);
  expect(listStoredKeys('secure/')).toEqual([]);
});

test('deletes the downloads, a picked Adhan and the last export', async () => {
  await startDownloads();
  phone.files.fileToPick = { name: 'subuh.ogg', text: 'OggS' };
  await pickSoundFile(phone, 'fajr');
  await shareExport(phone);
  expect(new Set(phone.files.listPaths().map((path) => path.split('/')[0])).size).toBe(4);

  await deleteAllData(phone);

  expect(phone.files.listPaths()).toEqual([]);
});

test('stops the downloads in progress', async () => {
  phone.files.transferFault.setValue('stall');
  const downloads = startDownloads();
  await new Promise(setImmediate);
  await deleteAllData(phone);
  await downloads;
  expect(phone.files.listPaths()).toEqual([]);
});

test('stops playback', async () => {
  const player = getRecitationPlayer(phone);
  const idleState = player.state.getValue();
  await player.playRange({ surah: 1, fromAyah: 1, toAyah: 7 });
  await deleteAllData(phone);
  expect(player.state.getValue()).toEqual(idleState);
});

test('stops the Adhan without a follow-up notification', async () => {
  const playback = { controller: new AbortController(), needsFollowUp: true };
  getAdhanPlayback(phone).setValue(playback);
  await deleteAllData(phone);
  expect(playback).toMatchObject({ controller: { signal: { aborted: true } }, needsFollowUp: false });
});

test('cancels the alarms', async () => {
  await reconcileAlarms(phone);
  await deleteAllData(phone);
  expect(phone.notifications.listAlarms()).toEqual([]);
});

test("clears the guard's policy", async () => {
  await deleteAllData(phone);
  expect(phone.screenGuard.getPolicy()).toBeNull();
});

test("clears the guard's totals", async () => {
  spendMinutesInApp(phone, SAMPLE_APPS.instagram, 1.5);
  await deleteAllData(phone);
  expect(await phone.screenGuard.getDailyUsage('2027-01-01', '2027-01-31')).toEqual([]);
});

test('turns the uninstall guard off', async () => {
  await deleteAllData(phone);
  expect(phone.permissions.hasPermission('deviceAdmin')).toBe(false);
});

test('is refused without the PIN, and deletes nothing', async () => {
  endAuthorization(phone);
  const keysBefore = phone.storage.listKeys();
  await expect(deleteAllData(phone)).rejects.toThrow(AuthorizationRequiredError);
  expect(phone.storage.listKeys()).toEqual(keysBefore);
});

test('keeps the PIN when the records cannot be deleted', async () => {
  phone.keyValueStore.isWriteFailing = true;
  await expect(deleteAllData(phone)).rejects.toThrow();
  expect(await getPinStatus(phone)).toMatchObject({ isSet: true });
});
