import type { FakePhone } from '@/dev/fakes/fake-phone';
import { deleteAccount, signOut } from '@/services/account/account-service';
import { getSession } from '@/services/account/session';
import { deleteAllData } from '@/services/data/deletion-service';
import { setAppCategory } from '@/services/limits/app-assignment-service';
import { setDailyMinutes, setTherapy } from '@/services/limits/limits-service';
import { AuthorizationRequiredError, endAuthorization, type ProtectedAction } from '@/services/pin/authorization';
import { linkRecoveryAccount, unlinkRecoveryAccount } from '@/services/pin/pin-recovery';
import { enterPin, removePin, setPin } from '@/services/pin/pin-service';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';
import { markGuardLogReviewed } from '@/services/protection/guard-log';
import {
  setProtectionEnabled,
  setSensitivity,
  setUninstallGuardEnabled,
} from '@/services/protection/protection-service';
import { beginSetupRerun } from '@/services/setup/setup-service';
import { signInAs } from '@/test/support/account';
import { EXPORT_TEXT, importText } from '@/test/support/stored-data';
import { createTestPhone } from '@/test/support/test-phone';

import { TEST_PIN } from './pin-fixtures';

const PROTECTED_ACTIONS: [string, ProtectedAction, (phone: FakePhone) => Promise<unknown>][] = [
  ['turning protection off', 'disableProtection', (phone) => setProtectionEnabled(phone, false)],
  ['lowering the sensitivity', 'lowerSensitivity', (phone) => setSensitivity(phone, 'low')],
  ['turning the uninstall guard off', 'changeUninstallGuard', (phone) => setUninstallGuardEnabled(phone, false)],
  ['turning the uninstall guard on', 'changeUninstallGuard', (phone) => setUninstallGuardEnabled(phone, true)],
  ['marking the guard log as read', 'reviewGuardLog', markGuardLogReviewed],
  ['raising a limit', 'changeLimit', (phone) => setDailyMinutes(phone, { social: 120 })],
  ['turning a limit off', 'changeLimit', (phone) => setDailyMinutes(phone, { social: 0 })],
  ['changing therapy', 'changeTherapy', (phone) => setTherapy(phone, { category: 'social', plan: null })],
  [
    'moving an app out of its category',
    'changeAppCategory',
    (phone) => setAppCategory(phone, { packageName: 'com.instagram.android', category: null }),
  ],
  ['turning the prayer pause off', 'changePrayerPause', (phone) => updatePrayerSettings(phone, { pauseMinutes: 0 })],
  ['changing the PIN', 'changePin', (phone) => setPin(phone, '730194')],
  ['removing the PIN', 'removePin', removePin],
  ['linking a recovery account', 'changeRecoveryEmail', linkRecoveryAccount],
  ['unlinking the recovery account', 'changeRecoveryEmail', unlinkRecoveryAccount],
  ['signing out', 'changeAccount', signOut],
  ['changing the account', 'changeAccount', (phone) => signInAs(phone, 'child@example.com')],
  ['deleting the account', 'deleteAccount', deleteAccount],
  ['importing a file', 'importData', (phone) => importText(phone, EXPORT_TEXT)],
  ['deleting all data', 'deleteData', deleteAllData],
  ['rerunning the wizard', 'rerunSetup', beginSetupRerun],
];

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

describe.each(PROTECTED_ACTIONS)('%s', (_name, action, runAction) => {
  test(`asks for the PIN as ${action}`, async () => {
    await expect(runAction(phone)).rejects.toMatchObject({ action });
  });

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

test.each(['medium', 'high'] as const)('choosing the sensitivity %s after medium needs no PIN', async (sensitivity) => {
  await expect(setSensitivity(phone, sensitivity)).resolves.toBeUndefined();
});
