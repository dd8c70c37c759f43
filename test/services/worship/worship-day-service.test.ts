import {
  calculateProgress,
  markMatsurat,
  markPractice,
  markPrayer,
  setPrayerDone,
} from '@/services/worship/worship-day-service';
import { worshipDays } from '@/services/worship/worship-records';
import { createTestPhone } from '@/test/support/test-phone';
import { PRAYERS } from '@/types/prayer';

test('concurrent and repeated marks store each prayer once', async () => {
  const phone = createTestPhone();
  await Promise.all([...PRAYERS, ...PRAYERS].map((prayer) => setPrayerDone(phone, '2027-01-15', prayer, true)));
  expect((await phone.repository.read(worshipDays.getRecord('2027-01-15'))).prayers).toEqual(PRAYERS);
});

test('the tick of a deleted practice is not counted', () => {
  const day = markPractice(worshipDays.defaultValue, 'deleted-id', true);
  expect(calculateProgress(day, [])).toEqual({ doneCount: 0, totalCount: 7 });
});

test("a prayer, a period of Al-Ma'tsurat and a practice each count once", () => {
  const day = markPractice(
    markMatsurat(markPrayer(worshipDays.defaultValue, 'asr', true), 'evening', true),
    'witr',
    true,
  );
  expect(calculateProgress(day, [{ id: 'witr' }, { id: 'dhuha' }])).toEqual({ doneCount: 3, totalCount: 9 });
});

test('marking a period done keeps its open item and counts', () => {
  const morning = { isDone: false, position: 2, tapCounts: [1] };
  const day = markMatsurat({ ...worshipDays.defaultValue, morning }, 'morning', true);
  expect(day.morning).toEqual({ ...morning, isDone: true });
});
