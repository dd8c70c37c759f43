import { listStoredRecitations } from '@/services/downloads/stored-recitations';
import { createTestPhone } from '@/test/support/test-phone';

async function listStoredSurahs(textByPath) {
  const { files } = createTestPhone();
  for (const [path, text] of Object.entries(textByPath)) await files.writeText(`recitation/alafasy/${path}`, text);
  return (await listStoredRecitations(files)).map((recitation) => recitation.surah);
}

test('lists the surahs in order, whatever the order of the directories', async () => {
  expect(await listStoredSurahs({ '114/114001.mp3': 'ID3', '002/002001.mp3': 'ID3' })).toEqual([2, 114]);
});

test('skips a directory that is not a surah', async () => {
  expect(await listStoredSurahs({ '115/115001.mp3': 'ID3' })).toEqual([]);
});

test('skips a surah without a stored byte', async () => {
  expect(await listStoredSurahs({ '114/114001.mp3.part': '' })).toEqual([]);
});
