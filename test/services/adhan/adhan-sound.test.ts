import {
  getAdhanSounds,
  getSoundPath,
  MAXIMUM_SOUND_FILE_BYTES,
  pickSoundFile,
  RECORDING_PATH,
} from '@/services/adhan/adhan-sound';
import { downloadRecording } from '@/services/adhan/recording-download';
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

test('a file that is not audio is refused', async () => {
  expect(await pickFile(createTestPhone(), 'general', '%PDF-1.7')).toBe('notAudio');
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

test('two taps start one download', async () => {
  const phone = createTestPhone();
  await Promise.all([downloadRecording(phone, 'general'), downloadRecording(phone, 'general')]);
  expect(phone.files.requestedUrls).toHaveLength(1);
});
