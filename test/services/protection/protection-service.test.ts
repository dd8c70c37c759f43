import type { FakePhone } from '@/dev/fakes/fake-phone';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { PROTECTION_PERMISSIONS } from '@/services/protection/protection-records';
import {
  setProtectionEnabled,
  setSensitivity,
  setUninstallGuardEnabled,
} from '@/services/protection/protection-service';
import { getProtectionStatus } from '@/services/protection/protection-status';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { DAY_MS, MINUTE_MS } from '@/utils/local-date';

let phone: FakePhone;

beforeEach(async () => {
  phone = createTestPhone();
  await setProtectionEnabled(phone, true);
});

const getState = async (services = phone) => (await getProtectionStatus(services)).state;

test('protection is off on a new phone', async () => {
  expect(await getProtectionStatus(createTestPhone())).toMatchObject({ state: 'off', sensitivity: 'medium' });
});

test.each([
  ['low', 0.9, ['Porn', 'Hentai']],
  ['medium', 0.75, ['Porn', 'Hentai']],
  ['high', 0.6, ['Porn', 'Hentai', 'Sexy']],
] as const)('%s sensitivity gives the guard the threshold %d', async (sensitivity, threshold, blockedClasses) => {
  await setSensitivity(phone, sensitivity);

  expect(phone.screenGuard.getPolicy()?.protection).toEqual({ threshold, blockedClasses });
});

test('turning protection off reaches the guard at once', async () => {
  await setProtectionEnabled(phone, false);

  expect(phone.screenGuard.getPolicy()?.protection).toBeNull();
});

test.each(PROTECTION_PERMISSIONS)('revoking %s pauses protection', async (name) => {
  phone.permissions.setGranted(name, false);

  expect(await getProtectionStatus(phone)).toMatchObject({ state: 'paused', missingPermissions: [name] });
});

test('a revoked permission sends one notification', async () => {
  phone.permissions.setGranted('accessibility', false);
  phone.clock.advance(10 * MINUTE_MS);

  expect(phone.screenGuard.getNotifications()).toMatchObject([{ title: 'Protection paused — permission needed' }]);
});

test('the status is not on without a recent frame', async () => {
  phone.screenGuard.setServiceRunning(false);
  phone.clock.advance(MINUTE_MS);

  expect(await getState()).toBe('waiting');
});

test('setting the clock back does not make an old frame recent', async () => {
  phone.screenGuard.setServiceRunning(false);
  phone.clock.setWallClock(phone.clock.getNowMs() - DAY_MS);

  expect(await getState()).toBe('waiting');
});

test('sampling resumes after the screen is locked and unlocked', async () => {
  phone.screenGuard.setScreenOn(false);
  phone.clock.advance(MINUTE_MS);
  const stateWhileLocked = await getState();
  phone.screenGuard.setScreenOn(true);

  expect([stateWhileLocked, await getState()]).toEqual(['waiting', 'on']);
});

test('sampling resumes after the phone restarts', async () => {
  phone.clock.reboot();
  phone.clock.advance(MINUTE_MS);

  expect(await getState(restartPhone(phone))).toBe('on');
});

test('protection is unsupported below Android 11', async () => {
  phone.screenGuard.setDeviceProfile({ isProtectionSupported: false });

  expect(await getState()).toBe('unsupported');
});

test('a setting that is on below Android 11 does not reach the guard', async () => {
  phone.screenGuard.setDeviceProfile({ isProtectionSupported: false });
  await syncGuardPolicy(phone);

  expect(phone.screenGuard.getPolicy()?.protection).toBeNull();
});

test('turning the uninstall guard on requests device admin', async () => {
  phone.permissions.setGranted('deviceAdmin', false);
  await setUninstallGuardEnabled(phone, true);

  expect(phone.permissions.hasPermission('deviceAdmin')).toBe(true);
});

test('turning the uninstall guard off removes device admin', async () => {
  await setUninstallGuardEnabled(phone, false);

  expect(phone.permissions.hasPermission('deviceAdmin')).toBe(false);
});
