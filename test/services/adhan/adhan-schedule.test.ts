import { refillPrayerSchedules } from '@/services/adhan/adhan-events';
import { findNextScheduledAdhan, reconcileAlarms, scheduleTestAdhan } from '@/services/adhan/adhan-schedule';
import { downloadRecording } from '@/services/adhan/recording-download';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';
import { MAKASSAR_LOCATION, TROMSO_LOCATION } from '@/test/support/prayer-locations';
import { advanceTo, createPrayerPhone } from '@/test/support/prayer-phone';
import { createTestPhone } from '@/test/support/test-phone';
import { DAY_MS } from '@/utils/local-date';

const listAdhanAlarms = (phone) => phone.notifications.listAlarms().filter((alarm) => !alarm.repeatsDaily);

async function createScheduledPhone(settings, options) {
  const phone = await createPrayerPhone(settings, options);
  await reconcileAlarms(phone);
  return phone;
}

test('seven days of Adhan are scheduled', async () => {
  expect(listAdhanAlarms(await createScheduledPhone())).toHaveLength(35);
});

test('an alarm names its prayer, time and location', async () => {
  expect(listAdhanAlarms(await createScheduledPhone())[0]).toMatchObject({
    atMs: Date.parse('2027-01-15T15:30+07:00'),
    notification: { title: 'It is time for Asr', body: '15:30 · Jakarta' },
  });
});

test('nothing is scheduled without a location', async () => {
  const phone = createTestPhone();
  await reconcileAlarms(phone);
  expect(phone.notifications.listAlarms()).toEqual([]);
});

test('running the scheduler three times adds no alarm', async () => {
  const phone = await createScheduledPhone();
  const alarms = phone.notifications.listAlarms();
  await Promise.all([reconcileAlarms(phone), reconcileAlarms(phone), reconcileAlarms(phone)]);
  expect(phone.notifications.listAlarms()).toEqual(alarms);
});

test('a burst of requests schedules each alarm once', async () => {
  const phone = await createPrayerPhone();
  const scheduleAlarm = jest.spyOn(phone.notifications, 'scheduleAlarm');
  await Promise.all(Array.from({ length: 10 }, () => reconcileAlarms(phone)));
  expect(scheduleAlarm).toHaveBeenCalledTimes(36);
});

test('a setting that changes during a reconciliation is applied by the next request', async () => {
  const phone = await createPrayerPhone();
  let secondRun;
  jest.spyOn(phone.notifications, 'cancelAlarms').mockImplementationOnce(async () => {
    await updatePrayerSettings(phone, { isAdhanOn: { asr: false } });
    secondRun = reconcileAlarms(phone);
  });
  await reconcileAlarms(phone);
  await secondRun;
  expect(listAdhanAlarms(phone)).toHaveLength(28);
});

test('a prayer that is switched off loses its alarms', async () => {
  const phone = await createScheduledPhone();
  await updatePrayerSettings(phone, { isAdhanOn: { asr: false } });
  await reconcileAlarms(phone);
  expect(listAdhanAlarms(phone)).toHaveLength(28);
  expect(await findNextScheduledAdhan(phone)).toMatchObject({ prayer: 'maghrib' });
});

test('a prayer that moves into the past leaves no alarm at its old time', async () => {
  const phone = await createScheduledPhone();
  advanceTo(phone, '15:20');
  await updatePrayerSettings(phone, { adjustmentMinutes: { asr: -15 } });
  await reconcileAlarms(phone);
  expect(listAdhanAlarms(phone)[0].notification.title).toBe('It is time for Maghrib');
});

test('an inexact alarm that Android has yet to deliver is kept', async () => {
  const phone = await createScheduledPhone({}, { grantedPermissions: ['notifications'] });
  advanceTo(phone, '15:40');
  await reconcileAlarms(phone);
  expect(listAdhanAlarms(phone)[0].notification.title).toBe('It is time for Asr');
});

test('a pending test Adhan survives a reconciliation', async () => {
  const phone = await createScheduledPhone();
  await scheduleTestAdhan(phone, 'asr');
  await reconcileAlarms(phone);
  expect(listAdhanAlarms(phone)[0].notification.title).toBe('Test Adhan');
});

test('a manual city in another time zone has its alarm at its own time', async () => {
  const phone = await createScheduledPhone(
    { location: MAKASSAR_LOCATION },
    { startMs: Date.parse('2026-06-21T09:00Z') },
  );
  expect(listAdhanAlarms(phone)[0]).toMatchObject({
    atMs: Date.parse('2026-06-21T10:02Z'),
    notification: { title: 'It is time for Maghrib', body: '18:02 WITA · Makassar' },
  });
});

test('an alarm after a change to daylight saving names the new offset', async () => {
  const phone = await createScheduledPhone({ location: TROMSO_LOCATION }, { startMs: Date.parse('2027-03-25T12:00Z') });
  expect(listAdhanAlarms(phone).at(-1).notification.body).toContain('UTC+2');
});

test('alarms are inexact and use the tone while exact alarms are denied', async () => {
  const phone = await createPrayerPhone({}, { grantedPermissions: ['notifications'] });
  await downloadRecording(phone, 'general');
  await reconcileAlarms(phone);
  expect(listAdhanAlarms(phone)[0]).toMatchObject({
    isExact: false,
    startsPlayback: false,
    notification: { channel: 'prayerTone' },
  });
});

test('alarms become exact once the permission is granted', async () => {
  const phone = await createScheduledPhone({}, { grantedPermissions: ['notifications'] });
  phone.permissions.setGranted('exactAlarms', true);
  await reconcileAlarms(phone);
  expect(listAdhanAlarms(phone).map((alarm) => alarm.isExact)).toEqual(Array(35).fill(true));
});

describe('after 10 days without the app or a swipe', () => {
  const END_MS = Date.parse('2027-01-25T12:30+07:00');
  let phone;
  beforeAll(async () => {
    phone = await createScheduledPhone();
    while (phone.notifications.listAlarms()[0].atMs <= END_MS) {
      phone.clock.advance(phone.notifications.listAlarms()[0].atMs - phone.clock.getNowMs());
      await phone.notifications.deliverDueAlarms();
    }
  });

  test('the alarms still reach seven days ahead', () => {
    expect(listAdhanAlarms(phone).at(-1).atMs).toBeGreaterThan(END_MS + 6 * DAY_MS);
  });

  test('the latest prayer is still announced with the tone', () => {
    expect(phone.notifications.listDisplayed().at(-1)).toMatchObject({
      channel: 'prayerTone',
      title: 'It is time for Dhuhr',
      shownAtMs: phone.clock.getNowMs(),
    });
  });
});

test('a delivery refills the alarms', async () => {
  const phone = await createScheduledPhone();
  advanceTo(phone, '15:35');
  await phone.notifications.deliverDueAlarms();
  expect(listAdhanAlarms(phone).at(-1).notification.title).toBe('It is time for Asr');
});

test('a failure of the alarms is logged and still renews the pauses', async () => {
  const phone = await createPrayerPhone({ pauseMinutes: 10 });
  const error = new Error('notifee is unavailable');
  jest.spyOn(phone.notifications, 'listAlarmIds').mockRejectedValue(error);
  const logError = jest.spyOn(phone.system, 'logError').mockImplementation(() => {});
  advanceTo(phone, '16:00');
  await refillPrayerSchedules(phone);
  expect([logError.mock.calls, phone.screenGuard.getPolicy().prayerPauses[0].prayer]).toEqual([[[error]], 'maghrib']);
});

test('a reconciliation at the instant of a prayer does not schedule it again', async () => {
  const phone = await createScheduledPhone();
  advanceTo(phone, '15:30');
  await expect(reconcileAlarms(phone)).resolves.toBeUndefined();
});

test('no Adhan is next until the alarms are scheduled', async () => {
  expect(await findNextScheduledAdhan(await createPrayerPhone())).toBeNull();
});

test('an overdue alarm is not the next Adhan', async () => {
  const phone = await createScheduledPhone();
  advanceTo(phone, '15:30');
  expect(await findNextScheduledAdhan(phone)).toMatchObject({ prayer: 'maghrib' });
});

test('a test Adhan comes after 5 seconds', async () => {
  const phone = await createPrayerPhone();
  await scheduleTestAdhan(phone, 'asr');
  expect(listAdhanAlarms(phone)[0].atMs).toBe(Date.parse('2027-01-15T14:00:05+07:00'));
});

test('a test Adhan cannot tick a prayer', async () => {
  const phone = await createPrayerPhone();
  await scheduleTestAdhan(phone, 'asr');
  expect(listAdhanAlarms(phone)[0].notification.actions).toEqual([]);
});

test('the daily refill needs no exact-alarm permission', async () => {
  const { notifications } = await createScheduledPhone();
  expect(notifications.listAlarms().find((alarm) => alarm.repeatsDaily).isExact).toBe(false);
});

test('the daily refill leaves no notification', async () => {
  const phone = await createScheduledPhone({ isAdhanOn: { asr: false, maghrib: false, isha: false } });
  advanceTo(phone, '2027-01-16T00:05+07:00');
  await phone.notifications.deliverDueAlarms();
  expect(phone.notifications.listDisplayed()).toEqual([]);
});

test('a time-zone change while the app is closed rewords the alarms', async () => {
  const phone = await createScheduledPhone();
  phone.clock.setTimeZone('Asia/Makassar');
  await refillPrayerSchedules(phone);
  expect(listAdhanAlarms(phone)[0].notification.body).toBe('16:30 · Jakarta');
});

test('a time-zone change while the app is closed moves the refill to the new midnight', async () => {
  const phone = await createScheduledPhone();
  phone.clock.setTimeZone('Asia/Makassar');
  await refillPrayerSchedules(phone);
  expect(phone.notifications.listAlarms().find((alarm) => alarm.repeatsDaily).atMs).toBe(
    Date.parse('2027-01-16T00:05+08:00'),
  );
});

test('setting the clock back a month moves the alarms with it', async () => {
  const phone = await createScheduledPhone();
  phone.clock.setWallClock(Date.parse('2026-12-15T14:00+07:00'));
  await refillPrayerSchedules(phone);
  expect(listAdhanAlarms(phone)).toHaveLength(35);
  expect(await findNextScheduledAdhan(phone)).toMatchObject({ prayer: 'asr', date: '2026-12-15' });
});
