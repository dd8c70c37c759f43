import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { FAKE_POSITIONS } from '@/dev/fakes/location';
import { reconcileAlarms } from '@/services/adhan/adhan-schedule';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { AuthorizationRequiredError, endAuthorization } from '@/services/pin/authorization';
import { setPin } from '@/services/pin/pin-service';
import { refreshGpsLocation } from '@/services/prayer/location-service';
import { endTickedPause, leavePause } from '@/services/prayer/pause-ending';
import { listPrayerPauses } from '@/services/prayer/prayer-pauses';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';
import { setPrayerDone } from '@/services/worship/worship-day-service';
import { worshipDays } from '@/services/worship/worship-records';
import { MAKASSAR_LOCATION } from '@/test/support/prayer-locations';
import { advanceTo, createPrayerPhone } from '@/test/support/prayer-phone';
import { DAY_MS } from '@/utils/local-date';

const EVERY_ADHAN_OFF = { fajr: false, dhuhr: false, asr: false, maghrib: false, isha: false };

function openAppAt(phone, time, app = SAMPLE_APPS.instagram) {
  advanceTo(phone, time);
  phone.screenGuard.openApp(app.packageName);
  phone.screenGuard.poll();
  return phone.screenGuard.getRequest();
}

test('the pause is off by default', async () => {
  expect(openAppAt(await createPrayerPhone(), '15:31')).toBeNull();
});

test.each([
  ['15:29', undefined],
  ['15:30', 'asr'],
  ['15:44', 'asr'],
  ['15:45', undefined],
])('with a 15-minute pause, a capped app at %s is paused for %s', async (time, prayer) => {
  expect(openAppAt(await createPrayerPhone({ pauseMinutes: 15 }), time)?.prayer).toBe(prayer);
});

test('the notification action ends the pause', async () => {
  const phone = await createPrayerPhone({ pauseMinutes: 15 });
  await reconcileAlarms(phone);
  advanceTo(phone, '15:30');
  await phone.notifications.deliverDueAlarms();
  await phone.notifications.pressAction(phone.notifications.listDisplayed()[0].id, 'prayed');
  expect(openAppAt(phone, '15:36')).toBeNull();
});

test.each([
  [false, ['asr']],
  [true, []],
])('leaving the pause with isExcused %s ticks %j', async (isExcused, expectedPrayers) => {
  const phone = await createPrayerPhone();
  await updatePrayerSettings(phone, { pauseMinutes: 10 });
  const [pause] = await listPrayerPauses(phone);
  const dayRecord = worshipDays.getRecord(pause.date);
  await phone.repository.update(dayRecord, (day) => ({ ...day, isExcused }));
  await leavePause(phone, pause);
  expect((await phone.repository.read(dayRecord)).prayers).toEqual(expectedPrayers);
});

test('no pause is listed while it is off', async () => {
  expect(await listPrayerPauses(await createPrayerPhone())).toEqual([]);
});

test('ticking another prayer does not end the pause', async () => {
  const phone = await createPrayerPhone({ pauseMinutes: 15 });
  advanceTo(phone, '15:31');
  await setPrayerDone(phone, '2027-01-15', 'dhuhr', true);
  await endTickedPause(phone);
  expect(openAppAt(phone, '15:32')).toMatchObject({ type: 'prayerPause' });
});

test('a prayer ticked in advance is still paused', async () => {
  const phone = await createPrayerPhone({ pauseMinutes: 15 });
  await setPrayerDone(phone, '2027-01-15', 'asr', true);
  await endTickedPause(phone);
  advanceTo(phone, '15:30');
  await syncGuardPolicy(phone);
  expect(openAppAt(phone, '15:31')).toMatchObject({ type: 'prayerPause' });
});

test.each([10, 40])('with every Adhan off, the pause still applies after %d days without the app', async (dayCount) => {
  const phone = await createPrayerPhone({ pauseMinutes: 20, isAdhanOn: EVERY_ADHAN_OFF });
  await reconcileAlarms(phone);
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    phone.clock.advance(DAY_MS);
    await phone.notifications.deliverDueAlarms();
  }
  const date = new Date(phone.clock.getNowMs()).toISOString().slice(0, 10);
  expect(openAppAt(phone, `${date}T18:25+07:00`)).toMatchObject({ type: 'prayerPause', prayer: 'maghrib', date });
});

describe('while a PIN is set', () => {
  async function createLockedPhone(pauseMinutes) {
    const phone = await createPrayerPhone({ pauseMinutes });
    await setPin(phone, '482915');
    endAuthorization(phone);
    return phone;
  }

  test.each([
    { pauseMinutes: 0 },
    { pauseMinutes: 10 },
    { location: MAKASSAR_LOCATION },
    { method: 'tehran' },
    { asrSchool: 'hanafi' },
    { adjustmentMinutes: { asr: 30 } },
  ])('%j needs the PIN while the pause is on', async (changes) => {
    await expect(updatePrayerSettings(await createLockedPhone(15), changes)).rejects.toThrow(
      AuthorizationRequiredError,
    );
  });

  test.each([{ pauseMinutes: 20 }, { isAdhanOn: { asr: false } }, { hijriAdjustmentDays: 1 }])(
    '%j needs no PIN',
    async (changes) => {
      await expect(updatePrayerSettings(await createLockedPhone(15), changes)).resolves.toBeUndefined();
    },
  );

  test('the location needs no PIN while the pause is off', async () => {
    await expect(
      updatePrayerSettings(await createLockedPhone(0), { location: MAKASSAR_LOCATION }),
    ).resolves.toBeUndefined();
  });

  test('travel moves the pauses without the PIN', async () => {
    const phone = await createLockedPhone(15);
    phone.location.position.setValue(FAKE_POSITIONS.Bandung);
    await refreshGpsLocation(phone);
    expect(openAppAt(phone, '15:28')).toMatchObject({ prayer: 'asr' });
  });
});
