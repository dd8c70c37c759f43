import { setDailyMinutes } from '@/services/limits/limits-service';
import { getLimitsStatus, resolveLimitsProblem } from '@/services/limits/limits-status';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { createTestPhone } from '@/test/support/test-phone';

async function createPhoneWithLimit() {
  const phone = createTestPhone();
  await setDailyMinutes(phone, { social: 60 });
  return phone;
}

test('limits are not reported as active while none is set', async () => {
  expect(await getLimitsStatus(createTestPhone())).toBe('noLimits');
});

test('limits are active while the guard polls', async () => {
  expect(await getLimitsStatus(await createPhoneWithLimit())).toBe('active');
});

test.each(['usageAccess', 'overlay', 'battery'])('a missing %s permission is reported', async (name) => {
  const phone = await createPhoneWithLimit();
  phone.permissions.setGranted(name, false);
  expect(await getLimitsStatus(phone)).toBe(name);
});

test('a stopped guard is reported until it is restarted', async () => {
  const phone = await createPhoneWithLimit();
  phone.screenGuard.setServiceRunning(false);
  phone.clock.advance(60_000);
  expect(await getLimitsStatus(phone)).toBe('notRunning');
  await resolveLimitsProblem(phone, 'notRunning');
  expect(await getLimitsStatus(phone)).toBe('active');
});

test('the vendor autostart setting is reported until it was opened', async () => {
  const phone = await createPhoneWithLimit();
  phone.screenGuard.setDeviceProfile({ hasVendorAutostart: true });
  expect(await getLimitsStatus(phone)).toBe('autostart');
  await resolveLimitsProblem(phone, 'autostart');
  expect(await getLimitsStatus(phone)).toBe('active');
});

test('a missing permission is reported when only the prayer pause is on', async () => {
  const phone = createTestPhone({ grantedPermissions: ['usageAccess'] });
  await phone.repository.update(prayerSettingsRecord, (settings) => ({ ...settings, pauseMinutes: 10 }));
  expect(await getLimitsStatus(phone)).toBe('overlay');
});
