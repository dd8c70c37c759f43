import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import { deleteAllData } from '@/services/data/deletion-service';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { getLimits } from '@/services/limits/current-limits';
import { setDailyMinutes } from '@/services/limits/limits-service';
import { enterPin, getPinStatus } from '@/services/pin/pin-service';
import { updateStoredPin } from '@/services/pin/pin-storage';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';
import { setProtectionEnabled } from '@/services/protection/protection-service';
import { completeSetup, updateSetupProgress } from '@/services/setup/setup-service';
import { typePin } from '@/test/components/pin/keypad-helpers';
import { enterWrongPins, setUpLockedPin, TEST_PIN } from '@/test/services/pin/pin-fixtures';
import { signInAs } from '@/test/support/account';
import { JAKARTA_LOCATION } from '@/test/support/prayer-locations';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';
import { HOUR_MS } from '@/utils/local-date';

const ROUTE_URLS = (readdirSync('app', { recursive: true }) as string[])
  .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
  .map((path) => `/${path.replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$|[[\]+]/g, '')}`);
const INVALID_PARAMETERS = '?surah=999&ayah=-1&fromAyah=x&toAyah=1e9&period=noon&query=%22*&step=summary';

let phone: FakePhone;

beforeEach(() => {
  phone = createTestPhone();
});

async function leaveAndReturn() {
  act(() => phone.lifecycle.setForeground(false));
  await flushUpdates();
  act(() => phone.lifecycle.setForeground(true));
  await flushUpdates();
}

describe('a child’s phone', () => {
  beforeEach(async () => {
    await setDailyMinutes(phone, { games: 30 });
    await setProtectionEnabled(phone, true);
    await updatePrayerSettings(phone, { location: JAKARTA_LOCATION, pauseMinutes: 10 });
    await setUpLockedPin(phone);
  });

  test.each(ROUTE_URLS)('a link to %s with invalid parameters opens a page and changes no rule', async (url) => {
    const policy = phone.screenGuard.getPolicy();
    await renderApp(url + INVALID_PARAMETERS, phone);

    expect([phone.system.loggedErrors, phone.screenGuard.getPolicy()]).toEqual([[], policy]);
  });

  test('a PIN prompt that the child left open does not run the child’s action for the parent', async () => {
    await renderApp('/pin/setup', phone);
    await typePin('730194');
    await typePin('730194');
    await leaveAndReturn();
    // The parent opens the wizard, which asks for the PIN.
    act(() => router.push('/setup'));
    await flushUpdates();
    await typePin(TEST_PIN);

    expect(await enterPin(phone, '730194')).toBe('wrong');
  });

  test('the keypad tells the parent that the child is linking an email', async () => {
    await signInAs(phone, 'child@example.com');
    await renderApp('/pin/recovery', phone);
    await pressButton('Link child@example.com');

    expect(screen.getByText('To choose which email can reset the PIN')).toBeOnTheScreen();
  });

  test('an entry approves only the action that the keypad names', async () => {
    await renderApp('/pin/setup', phone);
    await typePin('730194');
    await typePin('730194');
    act(() => router.push('/setup'));
    await flushUpdates();
    await typePin(TEST_PIN);

    expect(await enterPin(phone, '730194')).toBe('wrong');
  });

  test('the keypad closes when the app is left', async () => {
    await renderApp('/setup', phone);
    await leaveAndReturn();

    expect(screen.queryByText('Enter your PIN')).not.toBeOnTheScreen();
  });

  test('Forgot PIN stays open while the parent reads the mail', async () => {
    await renderApp('/setup', phone);
    await pressButton('Forgot PIN');
    await leaveAndReturn();

    expect(screen.getByText('No email is linked')).toBeOnTheScreen();
  });

  test('Forgot PIN offers a sign-in while the child’s account is signed in', async () => {
    await updateStoredPin(phone, (storedPin) => ({ ...storedPin, recoveryEmail: 'parent@example.com' }));
    await signInAs(phone, 'child@example.com');
    await renderApp('/setup', phone);
    await pressButton('Forgot PIN');
    await pressButton('Sign in');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('a lockout that has ended does not return after a reboot', async () => {
    await enterWrongPins(phone, 5);
    phone.clock.advance(HOUR_MS);
    await renderApp('/', phone);
    act(() => phone.clock.reboot());

    expect((await getPinStatus(phone)).lockoutRemainingMs).toBe(0);
  });

  test('damage that was found while the app was closed is reported at the next launch', async () => {
    phone.storage.setItem('app/limits', '{');
    await syncGuardPolicy(phone);
    await renderApp('/', restartPhone(phone));

    expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
  });

  test('Today keeps a limit whose record is found damaged while the app is open', async () => {
    await renderApp('/', phone);
    phone.storage.setItem('app/limits', '{');
    await act(() => getLimits(phone));
    await flushUpdates();

    expect(screen.getByText(/30 min/)).toBeOnTheScreen();
  });

  test('the parent still finds the damage after the child has seen its notice', async () => {
    phone.storage.setItem('app/limits', '{');
    await renderApp('/', phone);
    screen.unmount();
    await renderApp('/guard/protection', restartPhone(phone));
    await pressButton(/1 new entry in the guard log/);

    expect(screen.getByText('A damaged setting was restored')).toBeOnTheScreen();
  });
});

describe('after all data is deleted, while Android still grants the location', () => {
  const getLocation = async () => (await phone.repository.read(prayerSettingsRecord)).location;

  async function runAction(action: () => Promise<void>) {
    await act(action);
    await flushUpdates();
  }

  beforeEach(async () => {
    await renderApp('/', phone);
    await runAction(() => deleteAllData(phone));
  });

  test('returning to the app stores no location', async () => {
    await leaveAndReturn();

    expect(await getLocation()).toBeNull();
  });

  test('the permissions step of the wizard finds the location', async () => {
    await runAction(() => updateSetupProgress(phone, { step: 'permissions' }));

    expect(await getLocation()).not.toBeNull();
  });

  test('a user who chooses only screen time gets no Adhan', async () => {
    await runAction(() => updateSetupProgress(phone, { goals: ['screenTime'], step: 'summary' }));
    await runAction(() => completeSetup(phone));
    await leaveAndReturn();

    expect(phone.notifications.listAlarms()).toEqual([]);
  });
});
