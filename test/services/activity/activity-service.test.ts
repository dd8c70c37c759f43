import { range } from 'es-toolkit';
import * as v from 'valibot';

import { activityDays, usageArchiveDateRecord } from '@/services/activity/activity-records';
import {
  addWorshipTime,
  archiveUsage,
  getActivityWeek,
  storeReminderEvents,
} from '@/services/activity/activity-service';
import { collectGuardEvents } from '@/services/guard/guard-events';
import { createTestPhone } from '@/test/support/test-phone';
import { createPhoneAtLimit } from '@/test/support/usage';
import { DAY_MS, MINUTE_MS } from '@/utils/local-date';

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

test('an archive date from a clock that was ahead does not stop archiving', async () => {
  const phone = createTestPhone();
  await phone.repository.update(usageArchiveDateRecord, () => '2030-01-01');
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

test('a day shows the larger of the stored and the guard’s total of each category', async () => {
  const phone = createTestPhone();
  await phone.repository.update(activityDays.getRecord('2027-01-14'), (day) => ({
    ...day,
    durationsMs: { ...day.durationsMs, social: 50 * MINUTE_MS, games: 10 * MINUTE_MS },
  }));
  phone.screenGuard.seedUsage('2027-01-14', { social: 20 * MINUTE_MS, games: 30 * MINUTE_MS });
  expect((await getDay(phone, '2027-01-14')).minutes).toEqual({ worship: 0, social: 50, messaging: 0, games: 30 });
});

test('archiving asks the guard only for the days since the previous run', async () => {
  const phone = createTestPhone();
  await archiveUsage(phone);
  phone.clock.advance(DAY_MS);
  const getDailyUsage = jest.spyOn(phone.screenGuard, 'getDailyUsage');
  await archiveUsage(phone);
  expect(getDailyUsage.mock.calls).toEqual([['2027-01-15', '2027-01-16']]);
});

test('worship time within one day writes one record', async () => {
  const phone = createTestPhone();
  await addWorshipTime(phone, MINUTE_MS);
  expect(await phone.repository.listIds(activityDays)).toEqual(['2027-01-15']);
});

test('a full day of reminders drops its first', async () => {
  const phone = createTestPhone();
  const reminder = { at: phone.clock.getNowMs(), type: 'reminderEnded', category: 'games', tapCount: 0 };
  const events = range(1001).map((index) => ({ ...reminder, id: `${index}`, outcome: index ? 'closed' : 'grace' }));
  await storeReminderEvents(phone, events);
  expect((await getDay(phone)).outcomeCounts).toEqual({ closed: 1000, grace: 0, abandoned: 0 });
});

test('a block event is not stored as a reminder', async () => {
  const phone = createTestPhone();
  await storeReminderEvents(phone, [
    { id: '1', at: phone.clock.getNowMs(), type: 'contentBlocked', packageName: 'app' },
  ]);
  expect(await phone.repository.listIds(activityDays)).toEqual([]);
});

test.each([
  { durationsMs: { worship: -1, social: 0, messaging: 0, games: 0 } },
  { reminders: [{ id: '1', at: 0, category: 'games', tapCount: 9, outcome: 'skipped' }] },
])('a day with %j is invalid', (damage) => {
  expect(v.is(activityDays.schema, { ...activityDays.defaultValue, ...damage })).toBe(false);
});
