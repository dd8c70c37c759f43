import { SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { getLimitsStatus, resolveLimitsProblem } from '@/services/limits/limits-status';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { createPrayerPhone } from '@/test/support/prayer-phone';
import { createTestPhone } from '@/test/support/test-phone';
import { spendMinutesInApp } from '@/test/support/usage';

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

describe.each([
  [
    'notRunning',
    (phone) => {
      phone.screenGuard.setServiceRunning(false);
      phone.clock.advance(60_000);
    },
  ],
  ['autostart', (phone) => phone.screenGuard.setDeviceProfile({ hasVendorAutostart: true })],
] as const)('the problem %s', (problem, causeProblem) => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithLimit();
    causeProblem(phone);
  });

  test('is reported', async () => {
    expect(await getLimitsStatus(phone)).toBe(problem);
  });

  test('ends when it is resolved', async () => {
    await resolveLimitsProblem(phone, problem);
    expect(await getLimitsStatus(phone)).toBe('active');
  });
});

test('a reminder that the vendor kept from opening is reported', async () => {
  const phone = await createPhoneWithLimit();
  phone.screenGuard.setDeviceProfile({ blocksActivityStart: true });
  spendMinutesInApp(phone, SAMPLE_APPS.instagram, 61);
  expect(await getLimitsStatus(phone)).toBe('backgroundActivityStart');
});

test.each(['autostart', 'backgroundActivityStart'] as const)(
  'resolving %s opens its vendor setting',
  async (problem) => {
    const phone = await createPhoneWithLimit();
    await resolveLimitsProblem(phone, problem);
    expect(phone.screenGuard.openedVendorSettings).toEqual([problem]);
  },
);

test('a missing overlay permission is no problem while nothing is enforced', async () => {
  expect(await getLimitsStatus(createTestPhone({ grantedPermissions: ['usageAccess'] }))).toBe('noLimits');
});

test('the prayer pause alone does not make limits active', async () => {
  expect(await getLimitsStatus(await createPrayerPhone({ pauseMinutes: 10 }))).toBe('noLimits');
});

test('a missing permission is reported when only the prayer pause is on', async () => {
  const phone = createTestPhone({ grantedPermissions: ['usageAccess'] });
  await phone.repository.update(prayerSettingsRecord, (settings) => ({ ...settings, pauseMinutes: 10 }));
  expect(await getLimitsStatus(phone)).toBe('overlay');
});

test('resolving a missing permission requests it', async () => {
  const phone = createTestPhone({ grantedPermissions: [] });
  await resolveLimitsProblem(phone, 'overlay');
  expect(phone.permissions.hasPermission('overlay')).toBe(true);
});
