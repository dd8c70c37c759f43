import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { archiveUsage, getActivityWeek } from '@/services/activity/activity-service';
import { deleteAllData } from '@/services/data/deletion-service';
import { createExportText } from '@/services/data/export-service';
import { collectGuardEvents } from '@/services/guard/guard-events';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { setDailyMinutes, setTherapy } from '@/services/limits/limits-service';
import { getLimitsStatus } from '@/services/limits/limits-status';
import { closeCappedApp, continueWithGrace, isGraceAvailable } from '@/services/reminder/reminder-service';
import { findTodayNotice } from '@/services/today/today-notice';
import { createPrayerPhone } from '@/test/support/prayer-phone';
import { importText } from '@/test/support/stored-data';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { createPhoneAtLimit, spendMinutesInApp } from '@/test/support/usage';
import { DAY_MS, MINUTE_MS } from '@/utils/local-date';

/** Eight days of TikTok under therapy, offline: two hours of attempts and one grace a day, in a new process each day. */
async function simulateTherapyWeek() {
  let phone = createTestPhone();
  phone.network.setOnline(false);
  await setDailyMinutes(phone, { social: 60 });
  await setTherapy(phone, { category: 'social', plan: { targetMinutes: 30, stepMinutes: 10 } });
  for (let dayIndex = 0; dayIndex < 8; dayIndex++) {
    if (dayIndex > 0) phone.clock.advance(DAY_MS - 120 * MINUTE_MS);
    phone = restartPhone(phone);
    spendMinutesInApp(phone, SAMPLE_APPS.tikTok, 90);
    await continueWithGrace(phone, phone.screenGuard.getRequest());
    phone.clock.advance(30 * MINUTE_MS);
    await closeCappedApp(phone, phone.screenGuard.getRequest());
  }
  await collectGuardEvents(phone);
  return phone;
}

describe('a week of therapy', () => {
  test('each day holds its limit plus the grace, and the last day is one step lower', async () => {
    const week = await getActivityWeek(await simulateTherapyWeek(), '2027-01-22');

    expect(week.map((day) => day.minutes.social)).toEqual([70, 70, 70, 70, 70, 70, 60]);
  });

  test('each day records one grace and one closed reminder', async () => {
    const week = await getActivityWeek(await simulateTherapyWeek(), '2027-01-22');

    expect(week.map((day) => day.outcomeCounts)).toEqual(Array(7).fill({ closed: 1, grace: 1, abandoned: 0 }));
  });

  test('a new phone shows the same week after an import', async () => {
    const oldPhone = await simulateTherapyWeek();
    const newPhone = createTestPhone({ startMs: oldPhone.clock.getNowMs() });
    await importText(newPhone, await createExportText(oldPhone));

    expect(await getActivityWeek(newPhone, '2027-01-22')).toEqual(await getActivityWeek(oldPhone, '2027-01-22'));
  });
});

test('a grace that cannot be saved stays available', async () => {
  const phone = await createPhoneAtLimit();
  phone.keyValueStore.isWriteFailing = true;
  await expect(continueWithGrace(phone, phone.screenGuard.getRequest())).rejects.toThrow('full');

  expect(await isGraceAvailable(phone, 'social')).toBe(true);
});

describe('importing an export from before the grace', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneAtLimit();
    const exportText = await createExportText(phone);
    await continueWithGrace(phone, phone.screenGuard.getRequest());
    phone.screenGuard.openJeda();
    phone.clock.advance(10 * MINUTE_MS);
    await importText(phone, exportText);
  });

  test('does not renew the usage', () => {
    phone.screenGuard.openApp(SAMPLE_APPS.instagram.packageName);

    expect(phone.screenGuard.getRequest()?.type).toBe('reminder');
  });

  test('does not renew the grace', async () => {
    expect(await isGraceAvailable(phone, 'social')).toBe(false);
  });
});

test('usage after a corrected clock is archived', async () => {
  const phone = createTestPhone();
  await syncGuardPolicy(phone);
  const correctMs = phone.clock.getNowMs();
  phone.clock.setWallClock(correctMs + 100 * DAY_MS);
  await archiveUsage(phone);
  phone.clock.setWallClock(correctMs);
  spendMinutesInApp(phone, SAMPLE_APPS.tikTok, 20);
  phone.screenGuard.goHome();
  phone.clock.advance(3 * DAY_MS);
  await archiveUsage(phone);
  await phone.screenGuard.clearData();

  expect((await getActivityWeek(phone, '2027-01-15')).at(-1).minutes.social).toBe(20);
});

test('a stopped guard is not reported as active after the clock is set back', async () => {
  const phone = createTestPhone();
  await setDailyMinutes(phone, { social: 60 });
  phone.screenGuard.setServiceRunning(false);
  phone.clock.setWallClock(phone.clock.getNowMs() - DAY_MS);

  expect(await getLimitsStatus(phone)).toBe('notRunning');
});

test('Today reports a missing permission when only the prayer pause is on', async () => {
  const phone = await createPrayerPhone({ pauseMinutes: 10 });
  phone.permissions.setGranted('overlay', false);

  expect(await findTodayNotice(phone)).toEqual({ type: 'limits', problem: 'overlay' });
});

test('a policy sync during the deletion of all data leaves no limit behind', async () => {
  const phone = await createPhoneAtLimit();
  const { clearData } = phone.screenGuard;
  let pendingSync;
  jest.spyOn(phone.screenGuard, 'clearData').mockImplementation(async () => {
    await clearData();
    pendingSync = syncGuardPolicy(phone);
    await new Promise((resolve) => setTimeout(resolve));
  });
  await deleteAllData(phone);
  await pendingSync;
  spendMinutesInApp(phone, SAMPLE_APPS.instagram, 6);

  expect(phone.screenGuard.getRequest()).toBeNull();
});
