import { addWorshipTime, archiveUsage, getActivityWeek } from '@/services/activity/activity-service';
import { collectGuardEvents } from '@/services/guard/guard-events';
import { createTestPhone } from '@/test/support/test-phone';
import { createPhoneAtLimit } from '@/test/support/usage';
import { MINUTE_MS } from '@/utils/local-date';

async function getDay(phone, date = '2027-01-15') {
  return (await getActivityWeek(phone, date)).at(-1);
}

test('worship time across midnight is split between the two days', async () => {
  const phone = createTestPhone({ startMs: Date.parse('2027-01-16T00:02:00+07:00') });
  await addWorshipTime(phone, 5 * MINUTE_MS);
  const days = await getActivityWeek(phone, '2027-01-16');
  expect(days.slice(-2).map((day) => day.minutes.worship)).toEqual([3, 2]);
});

test('archived usage outlives the data of the guard', async () => {
  const phone = createTestPhone();
  phone.screenGuard.seedUsage('2027-01-10', { games: 30 * MINUTE_MS });
  await archiveUsage(phone);
  await phone.screenGuard.clearData();
  expect((await getDay(phone, '2027-01-10')).minutes.games).toBe(30);
});

test('archiving twice does not count usage twice', async () => {
  const phone = createTestPhone();
  phone.screenGuard.seedUsage('2027-01-14', { games: 30 * MINUTE_MS });
  await archiveUsage(phone);
  await archiveUsage(phone);
  expect((await getDay(phone, '2027-01-14')).minutes.games).toBe(30);
});

test('leaving the reminder through Home is recorded as abandoned', async () => {
  const phone = await createPhoneAtLimit();
  phone.screenGuard.goHome();
  await collectGuardEvents(phone);
  expect((await getDay(phone)).outcomeCounts).toEqual({ closed: 0, grace: 0, abandoned: 1 });
});

test('an outcome is kept by the guard while it cannot be stored', async () => {
  const phone = await createPhoneAtLimit();
  phone.screenGuard.goHome();
  phone.keyValueStore.isWriteFailing = true;
  await expect(collectGuardEvents(phone)).rejects.toThrow('full');
  phone.keyValueStore.isWriteFailing = false;
  await collectGuardEvents(phone);
  expect((await getDay(phone)).outcomeCounts.abandoned).toBe(1);
});

test('an outcome that is collected twice at once is stored once', async () => {
  const phone = await createPhoneAtLimit();
  phone.screenGuard.goHome();
  await Promise.all([collectGuardEvents(phone), collectGuardEvents(phone)]);
  expect((await getDay(phone)).outcomeCounts.abandoned).toBe(1);
});
