import { calculateProgress, markPractice, setPrayerDone } from '@/services/worship/worship-day-service';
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
