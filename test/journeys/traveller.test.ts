import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { FAKE_POSITIONS } from '@/dev/fakes/location';
import { archiveUsage, getActivityWeek } from '@/services/activity/activity-service';
import { findNextScheduledAdhan, reconcileAlarms } from '@/services/adhan/adhan-schedule';
import { deleteAllData } from '@/services/data/deletion-service';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { refreshGpsLocation } from '@/services/prayer/location-service';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { createPrayerPhone } from '@/test/support/prayer-phone';
import { createTestPhone } from '@/test/support/test-phone';
import { spendMinutesInApp } from '@/test/support/usage';

async function flyToCapeTown(phone) {
  phone.network.setOnline(false);
  phone.clock.setTimeZone('Africa/Johannesburg');
  phone.location.position.setValue(FAKE_POSITIONS['Cape Town']);
  await refreshGpsLocation(phone);
  await reconcileAlarms(phone);
}

test('offline after a flight, the next Adhan is the local one', async () => {
  const phone = await createPrayerPhone();
  await reconcileAlarms(phone);
  await flyToCapeTown(phone);

  // It is 09:00 in Cape Town, and Asr would be next in Jakarta.
  expect((await findNextScheduledAdhan(phone)).prayer).toBe('dhuhr');
});

test('after a flight, no alarm of the previous city remains', async () => {
  const phone = await createPrayerPhone();
  await reconcileAlarms(phone);
  await flyToCapeTown(phone);

  expect(phone.notifications.listAlarms().filter(({ notification }) => /Jakarta/.test(notification.body))).toEqual([]);
});

test('usage is counted on one date when a flight changes the date', async () => {
  const phone = createTestPhone();
  await syncGuardPolicy(phone);
  spendMinutesInApp(phone, SAMPLE_APPS.youTube, 40);
  phone.screenGuard.openJeda();
  await archiveUsage(phone);
  // It is still 14 January there.
  phone.clock.setTimeZone('Pacific/Honolulu');
  await archiveUsage(phone);
  const week = await getActivityWeek(phone, '2027-01-15');

  expect(week.slice(-2).map((day) => day.minutes.social)).toEqual([40, 0]);
});

test('a GPS fix that arrives after all data is deleted is not stored', async () => {
  const phone = await createPrayerPhone();
  jest.spyOn(phone.location, 'getCurrentPosition').mockImplementation(async () => {
    await deleteAllData(phone);
    return FAKE_POSITIONS.Bandung;
  });
  await refreshGpsLocation(phone);

  expect((await phone.repository.read(prayerSettingsRecord)).location).toBeNull();
});
