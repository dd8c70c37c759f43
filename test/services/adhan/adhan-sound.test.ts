import {
  getAdhanSounds,
  getSoundPath,
  MAXIMUM_SOUND_FILE_BYTES,
  pickSoundFile,
  RECORDING_PATH,
} from '@/services/adhan/adhan-sound';
import { downloadRecording, getRecordingDownload } from '@/services/adhan/recording-download';
import { createTestPhone } from '@/test/support/test-phone';

const getPath = async (phone, prayer) => getSoundPath(await getAdhanSounds(phone), prayer);

function pickFile(phone, slot, text) {
  phone.files.fileToPick = { name: 'azan.mp3', text };
  return pickSoundFile(phone, slot);
}

test('Fajr follows the general sound until it has its own', async () => {
  const phone = createTestPhone();
  await downloadRecording(phone, 'general');
  expect(await getPath(phone, 'fajr')).toBe(RECORDING_PATH);
});

test('Fajr follows a file that is picked for the other prayers', async () => {
  const phone = createTestPhone();
  await pickFile(phone, 'general', 'ID3\x04 general');
  expect(await phone.files.readText(await getPath(phone, 'fajr'))).toBe('ID3\x04 general');
});

test('a picked file that is missing, as after an import, falls back to the tone', async () => {
  const phone = createTestPhone();
  await pickFile(phone, 'general', 'ID3\x04');
  await phone.files.deletePath(await getPath(phone, 'asr'));
  expect(await getPath(phone, 'asr')).toBeNull();
});

test('a cancelled picker selects nothing', async () => {
  expect(await pickSoundFile(createTestPhone(), 'general')).toBe('cancelled');
});

test('a very long file name is shortened', async () => {
  const phone = createTestPhone();
  phone.files.fileToPick = { name: 'a'.repeat(300), text: 'ID3\x04' };
  await pickSoundFile(phone, 'general');
  expect((await getAdhanSounds(phone)).fileNames.general).toHaveLength(255);
});

test('a refused file leaves no copy', async () => {
  const phone = createTestPhone();
  await pickFile(phone, 'general', '%PDF-1.7');
  expect(phone.files.listPaths()).toEqual([]);
});

test('a file picked for Fajr applies only to Fajr', async () => {
  const phone = createTestPhone();
  await pickFile(phone, 'fajr', 'ID3\x04 fajr');
  expect(await phone.files.readText(await getPath(phone, 'fajr'))).toBe('ID3\x04 fajr');
  expect(await getPath(phone, 'dhuhr')).toBeNull();
});

test.each(['OggS....', 'RIFF....', 'fLaC....', '\0\0\0\x20ftypM4A'])(
  'a file that starts with %j is accepted',
  async (text) => {
    expect(await pickFile(createTestPhone(), 'general', text)).toBe('selected');
  },
);

test.each(['%PDF-1.7', 'The RIFF'])('a file that starts with %j is refused', async (text) => {
  expect(await pickFile(createTestPhone(), 'general', text)).toBe('notAudio');
});

test('a refused file keeps the previous one', async () => {
  const phone = createTestPhone();
  await pickFile(phone, 'general', 'ID3\x04 first');
  await pickFile(phone, 'general', '%PDF-1.7');
  expect(await phone.files.readText(await getPath(phone, 'asr'))).toBe('ID3\x04 first');
});

test('a file over the size limit is refused before it is copied', async () => {
  const phone = createTestPhone();
  expect(await pickFile(phone, 'general', 'x'.repeat(MAXIMUM_SOUND_FILE_BYTES + 1))).toBe('tooLarge');
  expect(phone.files.listPaths()).toEqual([]);
});

test('a failed download keeps the tone', async () => {
  const phone = createTestPhone();
  phone.files.transferFault.setValue('connectionError');
  await downloadRecording(phone, 'general');
  expect(await getPath(phone, 'asr')).toBeNull();
});

test('a failed download keeps a picked file selected', async () => {
  const phone = createTestPhone();
  await pickFile(phone, 'general', 'ID3\x04');
  phone.files.transferFault.setValue('connectionError');
  await downloadRecording(phone, 'general');
  expect((await getAdhanSounds(phone)).sources.general).toBe('file');
});

test('a download reports its progress up to the whole, and then its end', async () => {
  const phone = createTestPhone();
  const fractions = [];
  getRecordingDownload(phone).subscribe((download) => fractions.push(download?.fraction));
  await downloadRecording(phone, 'general');
  expect([fractions[0], ...fractions.slice(-2)]).toEqual([0, 1, undefined]);
});

test('a download can be cancelled', async () => {
  const phone = createTestPhone();
  const result = downloadRecording(phone, 'general');
  getRecordingDownload(phone).getValue().cancel();
  expect(await result).toEqual({ status: 'failed', reason: 'cancelled' });
});

test('two taps start one download', async () => {
  const phone = createTestPhone();
  await Promise.all([downloadRecording(phone, 'general'), downloadRecording(phone, 'general')]);
  expect(phone.files.requestedUrls).toHaveLength(1);
});
