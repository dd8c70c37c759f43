import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { openPreview } from '@/test/e2e/support/preview';
import { defineScreenshots } from '@/test/e2e/support/screenshots';
import { createPrayerRecords, TROMSO_LOCATION } from '@/test/support/prayer-locations';

defineScreenshots('prayer times and their settings', async ({ page, t, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  await openPreview(page, '/', { records: createPrayerRecords() });
  await capture('prayer-hero');
  await page.goto('/prayer');
  await page.getByRole('switch').nth(1).click();
  await capture('prayer-times');
  await pressButton(t('prayer.nextDay'));
  await page.getByRole('button', { name: t('prayer.backToToday') }).scrollIntoViewIfNeeded();
  await capture('prayer-times-other-day');
  await pressButton(t('prayer.asrSchool.title'));
  await capture('prayer-asr-school');
  await pressButton(t('common.cancel'));
  await page.getByText(t('prayer.adhan.test')).scrollIntoViewIfNeeded();
  await capture('prayer-times-settings');
  await pressButton(t('prayer.method.title'));
  await capture('prayer-method');
  await page.goto('/prayer-settings/adjustments');
  await pressButton(t('common.increase', { label: t('common.prayers.maghrib') }));
  await capture('prayer-adjustments');
  await page.goto('/prayer-timetable');
  await page.getByText(t('prayer.imsak')).waitFor();
  await capture('prayer-timetable');
  await page.goto('/prayer-settings/location');
  await page.getByText(t('prayer.location.current')).waitFor();
  await capture('location-current');
});

defineScreenshots('the Adhan sound', async ({ page, t, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  await openPreview(page, '/prayer-settings/sound', { records: createPrayerRecords() });
  await page.getByText('15:30').waitFor();
  await capture('adhan-sound');
  await page.evaluate(() => window.phone.files.transferFault.setValue('stall'));
  await pressButton(t('prayer.sound.sources.recording'));
  await capture('adhan-downloading');
  await page.evaluate(() => window.phone.files.transferFault.setValue('none'));
  await pressButton(t('common.cancel'));
  await page.evaluate(() => window.phone.network.setOnline(false));
  await capture('adhan-offline');
  await page.evaluate(() => window.phone.network.setOnline(true));
  await pressButton(t('prayer.sound.sources.recording'));
  await page.getByText(t('prayer.sound.recordingDescription')).waitFor();
  await pressButton(t('prayer.adhan.test'));
  await page.getByText(t('prayer.adhan.playing')).scrollIntoViewIfNeeded();
  await capture('adhan-playing');
});

defineScreenshots('choosing a location', async ({ page, t, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  await openPreview(page, '/', { grantedPermissions: [] });
  await capture('prayer-hero-no-location');
  await page.evaluate(() => window.phone.permissions.setRefusingRequests(true));
  await page.goto('/prayer');
  await page.getByText(t('prayer.location.missingTitle')).waitFor();
  await capture('prayer-times-no-location');
  await pressButton(t('prayer.location.choose'));
  await pressButton(t('prayer.location.useGps'));
  await capture('location-refused');
  await pressButton(t('prayer.location.enterCoordinates'));
  await page.getByLabel(t('prayer.location.latitude.label'), { exact: true }).fill('107,6');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture('location-coordinates');
  await pressButton(t('common.cancel'));
  await page.getByLabel(t('prayer.location.search')).fill('bandung');
  await page.getByText('Tulungagung').first().waitFor();
  await capture('location-search');
  await page.getByLabel(t('prayer.location.search')).fill('zzzqqq');
  await page.getByText(t('prayer.location.noCityTitle')).waitFor();
  await capture('location-no-city');
});

defineScreenshots('a polar night on a 12-hour clock, without permissions', async ({ page, t, capture }) => {
  await openPreview(page, '/', {
    records: createPrayerRecords({ location: TROMSO_LOCATION }),
    grantedPermissions: [],
    time: '2027-01-15T21:30:00+01:00',
  });
  await page.evaluate(() => window.phone.clock.set24HourFormat(false));
  await capture('prayer-hero-night');
  await page.goto('/prayer');
  await page.getByRole('switch').first().waitFor();
  await capture('prayer-times-estimated');
  await page.getByText(t('prayer.calculation')).scrollIntoViewIfNeeded();
  await capture('prayer-times-notices');
});

defineScreenshots('Qibla', async ({ page, t, capture }) => {
  const updateCompass = (changes) => page.evaluate((state) => window.phone.sensors.updateState(state), changes);
  await openPreview(page, '/prayer/qibla', { records: createPrayerRecords() });
  await updateCompass({ fieldMicrotesla: 120 });
  await page.getByText(t('qibla.lowAccuracy.title')).waitFor();
  await capture('qibla');
  await updateCompass({ magneticHeading: 294.5, fieldMicrotesla: 44 });
  await page.getByText(t('qibla.aligned')).waitFor();
  await capture('qibla-aligned');
  await updateCompass({ hasCompass: false });
  await page.reload();
  await page.getByText(t('qibla.noCompass.title')).waitFor();
  await capture('qibla-no-compass');
});

defineScreenshots('the prayer pause', async ({ page, t, capture }) => {
  await openPreview(page, '/guard', { records: createPrayerRecords(), time: '2027-01-15T15:31:00+07:00' });
  await page.getByRole('button', { name: t('prayer.pause.title') }).click();
  await capture('prayer-pause-choices');
  await page.getByRole('radio').nth(2).click();
  await page.evaluate(
    (packageName) => window.phone.screenGuard.openApp(packageName),
    SAMPLE_APPS.instagram.packageName,
  );
  await page.getByRole('button', { name: t('prayer.pause.prayed') }).waitFor();
  await capture('prayer-pause');
});
