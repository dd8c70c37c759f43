import type { FakePhone } from '@/dev/fakes/fake-phone';
import { deleteAccount, signOut } from '@/services/account/account-service';
import { getSession } from '@/services/account/session';
import { setAppCategory } from '@/services/limits/app-assignment-service';
import { setDailyMinutes, setTherapy } from '@/services/limits/limits-service';
import { AuthorizationRequiredError, endAuthorization } from '@/services/pin/authorization';
import { linkRecoveryAccount, unlinkRecoveryAccount } from '@/services/pin/pin-recovery';
import { enterPin, removePin, setPin } from '@/services/pin/pin-service';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';
import {
  setProtectionEnabled,
  setSensitivity,
  setUninstallGuardEnabled,
} from '@/services/protection/protection-service';
import { signInAs } from '@/test/support/account';
import { createTestPhone } from '@/test/support/test-phone';

import { TEST_PIN } from './pin-fixtures';

const PROTECTED_ACTIONS: Record<string, (phone: FakePhone) => Promise<unknown>> = {
  'turning protection off': (phone) => setProtectionEnabled(phone, false),
  'lowering the sensitivity': (phone) => setSensitivity(phone, 'low'),
  'turning the uninstall guard off': (phone) => setUninstallGuardEnabled(phone, false),
  'turning the uninstall guard on': (phone) => setUninstallGuardEnabled(phone, true),
  'raising a limit': (phone) => setDailyMinutes(phone, { social: 120 }),
  'turning a limit off': (phone) => setDailyMinutes(phone, { social: 0 }),
  'changing therapy': (phone) => setTherapy(phone, { category: 'social', plan: null }),
  'moving an app out of its category': (phone) =>
    setAppCategory(phone, { packageName: 'com.instagram.android', category: null }),
  'turning the prayer pause off': (phone) => updatePrayerSettings(phone, { pauseMinutes: 0 }),
  'changing the PIN': (phone) => setPin(phone, '730194'),
  'removing the PIN': removePin,
  'linking a recovery account': linkRecoveryAccount,
  'unlinking the recovery account': unlinkRecoveryAccount,
  'signing out': signOut,
  'changing the account': (phone) => signInAs(phone, 'child@example.com'),
  'deleting the account': deleteAccount,
};

let phone: FakePhone;

beforeEach(async () => {
  phone = createTestPhone();
  await signInAs(phone);
  await setProtectionEnabled(phone, true);
  await setDailyMinutes(phone, { social: 60 });
  await updatePrayerSettings(phone, { pauseMinutes: 10 });
  await setPin(phone, TEST_PIN);
  await linkRecoveryAccount(phone);
  endAuthorization(phone);
});

async function readPhoneState() {
  return {
    records: await phone.repository.readAll(),
    pin: await phone.secureStore.getValue('pin'),
    session: await getSession(phone),
    policy: phone.screenGuard.getPolicy(),
    isDeviceAdmin: phone.permissions.hasPermission('deviceAdmin'),
  };
}

describe.each(Object.entries(PROTECTED_ACTIONS))('%s', (_name, runAction) => {
  test('is refused without the PIN and changes nothing', async () => {
    const stateBefore = await readPhoneState();

    await expect(runAction(phone)).rejects.toThrow(AuthorizationRequiredError);
    expect(await readPhoneState()).toEqual(stateBefore);
  });

  test('is allowed after the PIN', async () => {
    await enterPin(phone, TEST_PIN);

    await expect(runAction(phone)).resolves.not.toThrow();
  });
});

test('turning protection on needs no PIN', async () => {
  await expect(setProtectionEnabled(phone, true)).resolves.toBeUndefined();
});

test('raising the sensitivity needs no PIN', async () => {
  await expect(setSensitivity(phone, 'high')).resolves.toBeUndefined();
});
