import { listMissedWords, listSurahProgress, removeReview } from '@/services/memorization/memorization-progress';
import { memorizeAttemptRecords } from '@/services/memorization/memorization-records';
import { createPhoneWithAttempts, IKHLAS } from '@/test/support/memorization';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

const readAttempts = (phone) => phone.repository.read(memorizeAttemptRecords.getRecord('2027-01-15'));

const listMistakes = async (phone) =>
  (await listMissedWords(phone, 112)).map((word) => [word.ayah, word.word_index, word.mistakeCount]);

test('keeps attempts across a restart', async () => {
  const phone = await createPhoneWithAttempts({ score: 80 }, { score: 60 });

  expect(await readAttempts(restartPhone(phone))).toMatchObject([{ score: 80 }, { score: 60 }]);
});

test('stores an attempt once when saving is repeated', async () => {
  expect(await readAttempts(await createPhoneWithAttempts({ id: 'same' }, { id: 'same' }))).toHaveLength(1);
});

test('stores an attempt at all of Al-Baqarah', async () => {
  const phone = await createPhoneWithAttempts({ surah: 2, toAyah: 286, score: 50, wordResults: 'cw'.repeat(3058) });

  expect(await readAttempts(phone)).toHaveLength(1);
});

test('keeps the best and the latest score of a surah', async () => {
  const phone = await createPhoneWithAttempts({ score: 40 }, { score: 80 }, { score: 60 });

  expect(await listSurahProgress(phone)).toMatchObject([{ best: { score: 80 }, latest: { score: 60 } }]);
});

test('lists the most often missed word first', async () => {
  const phone = await createPhoneWithAttempts({ wordResults: 'cccccccccwccccc' }, { wordResults: 'cmcccccccmccccc' });

  expect(await listMistakes(phone)).toEqual([
    [3, 4, 2],
    [1, 2, 1],
  ]);
});

test('counts only the word at which the reciter stopped', async () => {
  expect(await listMistakes(await createPhoneWithAttempts({ wordResults: 'ccccccmmmmmmmmm' }))).toEqual([[3, 1, 1]]);
});

test('keeps the 100 most often missed words', async () => {
  const phone = await createPhoneWithAttempts({ surah: 67, toAyah: 30, wordResults: 'w'.repeat(300) });

  expect((await listSurahProgress(phone))[0].mistakes.match(/;/g)).toHaveLength(100);
});

test('counts a word past nine mistakes, in a verse past 99', async () => {
  const phone = await createPhoneWithAttempts(
    ...Array(11).fill({ surah: 2, fromAyah: 282, toAyah: 282, wordResults: `${'c'.repeat(127)}w` }),
  );

  expect(await listMissedWords(phone, 2)).toMatchObject([{ ayah: 282, word_index: 128, mistakeCount: 11 }]);
});

test('lists six missed words at most', async () => {
  expect(await listMistakes(await createPhoneWithAttempts({ wordResults: 'w'.repeat(15) }))).toHaveLength(6);
});

test('lists no missed words for a surah without attempts', async () => {
  expect(await listMistakes(createTestPhone())).toEqual([]);
});

test('the later of two equal scores is the best', async () => {
  const phone = await createPhoneWithAttempts({ textMode: 'shown' }, { textMode: 'hidden' });

  expect(await listSurahProgress(phone)).toMatchObject([{ best: { textMode: 'hidden' } }]);
});

test('removing a review keeps the surah’s other reviews', async () => {
  const phone = await createPhoneWithAttempts({ fromAyah: 3 }, { score: 50 });
  await removeReview(phone, IKHLAS);

  expect(await listSurahProgress(phone)).toMatchObject([{ reviews: [{ fromAyah: 3 }] }]);
});

test('lists the most recently recited surah first', async () => {
  const phone = await createPhoneWithAttempts({ surah: 112 }, { surah: 114 }, { surah: 113 });

  expect((await listSurahProgress(phone)).map(({ latest }) => latest.surah)).toEqual([113, 114, 112]);
});
