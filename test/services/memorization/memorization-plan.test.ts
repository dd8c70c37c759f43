import { range } from 'es-toolkit';

import { getSurahRange } from '@/services/quran/quran-content';
import { createPhoneWithAttempts, getPlan, IKHLAS } from '@/test/support/memorization';
import { DAY_MS, HOUR_MS } from '@/utils/local-date';

const createRange = (surah, fromAyah, toAyah) => ({ surah, fromAyah, toAyah });

const getNextStep = async (...attempts) => (await getPlan(await createPhoneWithAttempts(...attempts))).nextStep;

describe('the next step', () => {
  test('is Al-Fatihah at first', async () => {
    expect(await getNextStep()).toEqual({ kind: 'first', range: createRange(1, 1, 7) });
  });

  test('is the same range after a score below 90', async () => {
    expect(await getNextStep({ score: 89 })).toMatchObject({ kind: 'again', range: IKHLAS });
  });

  test.each(['shown', 'firstWords'])('is the same range by heart after 90 in text mode "%s"', async (textMode) => {
    expect(await getNextStep({ score: 90, textMode })).toMatchObject({ kind: 'byHeart', range: IKHLAS });
  });

  test.each([
    ['An-Nas follows Al-Fatihah', [getSurahRange(1)], createRange(114, 1, 6)],
    ['Juz ‘Amma is learned backwards', [IKHLAS], createRange(111, 1, 5)],
    ['the other surahs are learned forwards', [getSurahRange(67)], createRange(68, 1, 5)],
    ['a surah continues after the latest range', [createRange(2, 255, 257)], createRange(2, 258, 262)],
    ['the last verse of a surah is not skipped', [createRange(112, 1, 3)], createRange(112, 4, 4)],
    [
      'verses that were recited before are skipped',
      [createRange(2, 7, 7), createRange(2, 6, 6), createRange(2, 1, 5)],
      createRange(2, 8, 12),
    ],
    ['An-Naba follows An-Nazi‘at', [getSurahRange(79)], createRange(78, 1, 5)],
    ['a skipped surah of Juz ‘Amma comes before surah 77', [getSurahRange(78)], createRange(114, 1, 6)],
    ['An-Nas follows surah 77', [getSurahRange(77)], createRange(114, 1, 6)],
    ['surah 76 follows surahs 114 to 77', range(114, 76, -1).map(getSurahRange), createRange(76, 1, 5)],
    ['a review of Al-Fatihah is followed by the next new surah', [114, 113, 1].map(getSurahRange), IKHLAS],
  ])('after a remembered range: %s', async (_rule, attempts, expectedRange) => {
    expect(await getNextStep(...attempts)).toEqual({ kind: 'next', range: expectedRange });
  });

  test('is a review from the start of its due date', async () => {
    const phone = await createPhoneWithAttempts({ score: 40 });
    phone.clock.advance(10 * HOUR_MS);

    expect((await getPlan(phone)).nextStep).toMatchObject({ kind: 'review', range: IKHLAS });
  });

  test('is the longest overdue review', async () => {
    const phone = await createPhoneWithAttempts({ score: 40 }, getSurahRange(114));
    phone.clock.advance(30 * DAY_MS);

    expect((await getPlan(phone)).nextStep.range).toMatchObject(IKHLAS);
  });
});

describe('with twelve ranges', () => {
  async function getPlanAfter(dayCount) {
    const phone = await createPhoneWithAttempts(...range(114, 102, -1).map(getSurahRange));
    phone.clock.advance(dayCount * DAY_MS);
    return getPlan(phone);
  }

  test('three upcoming reviews are listed', async () => {
    expect((await getPlanAfter(0)).reviews).toHaveLength(3);
  });

  test('ten due reviews are listed', async () => {
    expect((await getPlanAfter(30)).reviews).toHaveLength(10);
  });

  test('every due review is counted', async () => {
    expect((await getPlanAfter(30)).dueCount).toBe(12);
  });
});
