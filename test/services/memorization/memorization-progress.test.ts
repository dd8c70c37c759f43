import { createMemorizationPlan } from '@/services/memorization/memorization-plan';
import { listMissedWords, listSurahProgress, saveAttempt } from '@/services/memorization/memorization-progress';
import { memorizeAttemptRecords } from '@/services/memorization/memorization-records';
import { createAttempt, IKHLAS } from '@/test/support/memorization';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

async function createPhoneWithAttempts(...overridesList) {
  const phone = createTestPhone();
  for (const overrides of overridesList) await saveAttempt(phone, createAttempt(phone, overrides));
  return phone;
}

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

describe('the next step', () => {
  const getNextStep = async (phone, today = '2027-01-15') =>
    createMemorizationPlan(await listSurahProgress(phone), today, 'Asia/Jakarta').nextStep;

  test('is Al-Fatihah at first', async () => {
    expect(await getNextStep(createTestPhone())).toEqual({
      kind: 'first',
      range: { surah: 1, fromAyah: 1, toAyah: 7 },
    });
  });

  test('is the preceding surah after one of Juz ‘Amma is remembered', async () => {
    expect(await getNextStep(await createPhoneWithAttempts({}))).toMatchObject({ kind: 'next', range: { surah: 111 } });
  });

  test('is the same range after it was read from the text', async () => {
    const phone = await createPhoneWithAttempts({ textMode: 'shown' });

    expect(await getNextStep(phone)).toMatchObject({ kind: 'again', range: IKHLAS });
  });

  test('is a review on its due date', async () => {
    const phone = await createPhoneWithAttempts({ score: 40 });

    expect(await getNextStep(phone, '2027-01-16')).toMatchObject({ kind: 'review', range: IKHLAS });
  });
});
