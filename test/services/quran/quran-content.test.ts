import { getReaderContent, getSurah, listVerses, listVersesByReference } from '@/services/quran/quran-content';
import { openTestContentDatabase } from '@/test/support/content-database';

const database = openTestContentDatabase();

test('the reader’s basmala is the text of 1:1', async () => {
  const { basmala, verses } = await getReaderContent(database, 1);
  expect(basmala).toBe(verses[0].text_ar);
});

test('a range includes both of its ends', async () => {
  const verses = await listVerses(database, { surah: 2, fromAyah: 255, toAyah: 257 });
  expect(verses.map((verse) => verse.ayah)).toEqual([255, 256, 257]);
});

test('verses are returned in the order of their references', async () => {
  const references = [
    { surah: 36, ayah: 1 },
    { surah: 2, ayah: 255 },
  ];
  expect(await listVersesByReference(database, references)).toMatchObject(references);
});

test('reading a surah that does not exist fails with its number', async () => {
  await expect(getSurah(database, 115)).rejects.toThrow('surah 115');
});
