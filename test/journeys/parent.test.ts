import type { FakePhone } from '@/dev/fakes/fake-phone';
import { createSampleApp, SAMPLE_APPS } from '@/dev/fakes/guard/sample-apps';
import { requestCode, signOut } from '@/services/account/account-service';
import { archiveUsage, getActivityWeek } from '@/services/activity/activity-service';
import { deleteAllData } from '@/services/data/deletion-service';
import { initializeAppReview, markAppsReviewed } from '@/services/limits/app-assignment-service';
import { getAppAssignments, isAppNew } from '@/services/limits/app-categories';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { AuthorizationRequiredError, endAuthorization } from '@/services/pin/authorization';
import { linkRecoveryAccount, resetPin } from '@/services/pin/pin-recovery';
import { enterPin, getPinStatus, setPin } from '@/services/pin/pin-service';
import { setProtectionEnabled } from '@/services/protection/protection-service';
import { acceptLimits, completeSetup, updateSetupProgress } from '@/services/setup/setup-service';
import { TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { signInAs } from '@/test/support/account';
import { getTestApi } from '@/test/support/api';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { spendMinutesInApp } from '@/test/support/usage';
import { DAY_MS } from '@/utils/local-date';

const PARENT_EMAIL = 'parent@example.com';

let phone: FakePhone;

beforeEach(async () => {
  phone = createTestPhone();
  await completeSetup(phone);
  await setDailyMinutes(phone, { games: 30 });
  await setProtectionEnabled(phone, true);
  await signInAs(phone, PARENT_EMAIL);
  await setPin(phone, TEST_PIN);
  await linkRecoveryAccount(phone);
  await signOut(phone);
  endAuthorization(phone);
});

test('a child who signs in cannot keep the parent from resetting the PIN', async () => {
  await signInAs(phone, 'child@example.com');
  await signInAs(phone, PARENT_EMAIL);
  await requestCode(phone, PARENT_EMAIL, 'pinReset');
  await resetPin(phone, { code: getTestApi(phone).getLatestCode(PARENT_EMAIL), newPin: '730194' });

  expect(await enterPin(phone, '730194')).toBe('accepted');
});

test('a visit to tomorrow leaves no usage on that date', async () => {
  spendMinutesInApp(phone, SAMPLE_APPS.roblox, 30);
  phone.screenGuard.openJeda();
  const correctMs = phone.clock.getNowMs();
  phone.clock.setWallClock(correctMs + DAY_MS);
  await archiveUsage(phone);
  phone.clock.setWallClock(correctMs);
  phone.clock.advance(DAY_MS);
  const week = await getActivityWeek(phone, '2027-01-16');

  expect(week.slice(-2).map((day) => day.minutes.games)).toEqual([30, 0]);
});

test('a child who opens the app list does not clear the mark of a new app', async () => {
  await initializeAppReview(phone);
  phone.clock.advance(DAY_MS);
  phone.screenGuard.installApp(createSampleApp('com.example.films', 'Films', 'video'));
  await markAppsReviewed(phone);

  expect(isAppNew(phone.screenGuard.listApps().at(-1), await getAppAssignments(phone))).toBe(true);
});

describe('the first-run wizard that follows a damaged setup record', () => {
  beforeEach(() => {
    phone.storage.setItem('app/setup', '{');
    phone = restartPhone(phone);
  });

  test('cannot raise a limit', async () => {
    await expect(acceptLimits(phone, { social: 0, messaging: 0, games: 720 })).rejects.toThrow(
      AuthorizationRequiredError,
    );
  });

  test('cannot turn the limits off by removing their goal', async () => {
    await acceptLimits(phone, { social: 0, messaging: 0, games: 30 });
    await updateSetupProgress(phone, { goals: ['worship'] });

    await expect(completeSetup(phone)).rejects.toThrow(AuthorizationRequiredError);
  });
});

describe('deleting all data', () => {
  beforeEach(() => enterPin(phone, TEST_PIN));

  test('removes the PIN although the parent leaves the app meanwhile', async () => {
    jest.spyOn(phone.files, 'deletePath').mockImplementation(async () => phone.lifecycle.setForeground(false));
    await deleteAllData(phone);

    expect((await getPinStatus(phone)).isSet).toBe(false);
  });

  test('keeps the limits enforced when the records cannot be deleted', async () => {
    phone.keyValueStore.isWriteFailing = true;
    await expect(deleteAllData(phone)).rejects.toThrow('full');
    spendMinutesInApp(phone, SAMPLE_APPS.roblox, 31);

    expect(phone.screenGuard.getRequest()?.type).toBe('reminder');
  });

  test('keeps the uninstall guard when the records cannot be deleted', async () => {
    phone.keyValueStore.isWriteFailing = true;
    await expect(deleteAllData(phone)).rejects.toThrow('full');

    expect(phone.permissions.hasPermission('deviceAdmin')).toBe(true);
  });
});
