import { act, screen } from '@testing-library/react-native';

import type { FakePhone } from '@/dev/fakes/fake-phone';
import { getTranslator } from '@/services/localization/translator';
import { endAuthorization } from '@/services/pin/authorization';
import { linkRecoveryAccount } from '@/services/pin/pin-recovery';
import { enterPin, getPinStatus, setPin } from '@/services/pin/pin-service';
import { protectionSettingsRecord } from '@/services/protection/protection-records';
import { setProtectionEnabled } from '@/services/protection/protection-service';
import { enterWrongPins, setUpLockedPin, TEST_PIN, WRONG_PIN } from '@/test/services/pin/pin-fixtures';
import { signInAs, TEST_EMAIL } from '@/test/support/account';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton, pressControl } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

import { typePin } from './keypad-helpers';

let phone: FakePhone;

beforeEach(() => {
  phone = createTestPhone();
});

describe('setting a PIN', () => {
  beforeEach(() => renderApp('/pin/setup', phone));

  test('a confirmed PIN is saved', async () => {
    await typePin(TEST_PIN);
    await typePin(TEST_PIN);

    expect([await enterPin(phone, WRONG_PIN), await enterPin(phone, TEST_PIN)]).toEqual(['wrong', 'accepted']);
  });

  test('a confirmed PIN is followed by the offer of a recovery link', async () => {
    await typePin(TEST_PIN);
    await typePin(TEST_PIN);

    expect(screen.getByText('Sign in and link')).toBeOnTheScreen();
  });

  test('an easy PIN is refused with its reason', async () => {
    await typePin('123456');

    expect(screen.getByText('Digits in order are too easy to guess.')).toBeOnTheScreen();
  });

  test('another PIN at the confirmation saves nothing', async () => {
    await typePin(TEST_PIN);
    await typePin(WRONG_PIN);

    expect(screen.getByText(/not the same PIN/)).toBeOnTheScreen();
    expect((await getPinStatus(phone)).isSet).toBe(false);
  });

  test('Start over discards the first PIN', async () => {
    await typePin(TEST_PIN);
    await pressButton('Start over');

    expect(screen.getByText('Choose a new PIN')).toBeOnTheScreen();
  });

  test('the delete key removes one digit', async () => {
    await typePin('482');
    await pressButton('Delete the last digit');

    expect(screen.getByLabelText('2 of 6 digits entered')).toBeOnTheScreen();
  });
});

describe('the prompt', () => {
  const isProtectionEnabled = async () => (await phone.repository.read(protectionSettingsRecord)).isEnabled;

  async function openPrompt() {
    await setProtectionEnabled(phone, true);
    await renderApp('/guard/protection', phone);
    await pressControl('switch', /Block explicit images/);
  }

  beforeEach(() => setUpLockedPin(phone));

  test('the correct PIN completes the action', async () => {
    await openPrompt();
    await typePin(TEST_PIN);

    expect(await isProtectionEnabled()).toBe(false);
  });

  test('Back cancels the action', async () => {
    await openPrompt();
    await pressButton('Back');

    expect(screen.queryByText('Enter your PIN')).toBeNull();
    expect(await isProtectionEnabled()).toBe(true);
  });

  test('a wrong PIN shows the remaining tries', async () => {
    await openPrompt();
    await typePin(WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
  });

  test('a seventh digit during the check is not a second attempt', async () => {
    await openPrompt();
    await typePin(`${WRONG_PIN}7`);

    expect((await getPinStatus(phone)).remainingAttemptCount).toBe(4);
  });

  test('acceptance check 5: the fifth wrong PIN disables the keypad and shows 5:00', async () => {
    await openPrompt();
    for (let index = 0; index < 5; index++) await typePin(WRONG_PIN);

    expect(screen.getByText('5:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '7' })).toBeDisabled();
  });

  test('the keypad returns when the countdown ends', async () => {
    await enterWrongPins(phone, 5);
    await openPrompt();
    act(() => phone.clock.advance(300_000));
    await flushUpdates(1000);

    expect(screen.getByRole('button', { name: '7' })).toBeEnabled();
  });

  test('Forgot PIN without a link explains that only clearing the data helps', async () => {
    await openPrompt();
    await pressButton('Forgot PIN');

    expect(screen.getByText('The only way out is to clear Jeda’s data')).toBeOnTheScreen();
  });

  test('Forgot PIN says so when the code cannot be sent', async () => {
    await signInAs(phone);
    await enterPin(phone, TEST_PIN);
    await linkRecoveryAccount(phone);
    endAuthorization(phone);
    phone.network.setOnline(false);
    await openPrompt();
    await pressButton('Forgot PIN');
    await pressButton('Send code');

    expect(screen.getByText(getTranslator('en')('account.errors.unreachable'))).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  test('the setup page asks for the current PIN before it replaces it', async () => {
    await setUpLockedPin(phone);
    await renderApp('/pin/setup', phone);
    await typePin(WRONG_PIN);
    await typePin(WRONG_PIN);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(await enterPin(phone, WRONG_PIN)).toBe('wrong');
  });

  test('the recovery page asks for the PIN before it links', async () => {
    await setUpLockedPin(phone);
    await signInAs(phone);
    await renderApp('/pin/recovery', phone);
    await pressButton(`Link ${TEST_EMAIL}`);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect((await getPinStatus(phone)).recoveryEmail).toBeNull();
  });
});

describe('just after an entry', () => {
  beforeEach(async () => {
    await setPin(phone, TEST_PIN);
    await renderApp('/guard/protection', phone);
  });

  test.each([/Change PIN/, /Recovery email/])('%s asks for the PIN again', async (name) => {
    await pressButton(name);

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test('removing the PIN asks for it again', async () => {
    await pressButton(/Remove PIN/);
    await pressButton('Remove');

    expect(screen.getByText('To remove the PIN')).toBeOnTheScreen();
  });

  test('a removed PIN can be set again', async () => {
    await pressButton(/Remove PIN/);
    await pressButton('Remove');
    await typePin(TEST_PIN);

    expect(screen.getByText('Set a PIN')).toBeOnTheScreen();
  });

  test('Lock now ends the entry', async () => {
    await pressButton(/Lock now/);

    expect((await getPinStatus(phone)).isUnlocked).toBe(false);
  });
});

describe('screen recording', () => {
  beforeEach(() => setUpLockedPin(phone));

  async function openPrompt() {
    await renderApp('/guard/protection', phone);
    await pressButton(/Change PIN/);
  }

  test.each([
    ['the prompt', openPrompt],
    ['the page that sets a PIN', () => renderApp('/pin/setup', phone)],
  ])('%s cannot be recorded', async (_name, openKeypad) => {
    await openKeypad();

    expect(phone.screenGuard.isWindowSecure()).toBe(true);
  });

  test('the app can be recorded again after the prompt', async () => {
    await openPrompt();
    await pressButton('Back');

    expect(phone.screenGuard.isWindowSecure()).toBe(false);
  });

  test('the page that sets a PIN stays secure after a prompt over it', async () => {
    await renderApp('/pin/setup', phone);
    await typePin(WRONG_PIN);
    await typePin(WRONG_PIN);
    await pressButton('Back');

    expect(phone.screenGuard.isWindowSecure()).toBe(true);
  });

  test('the prompt waits for the window to be secure', async () => {
    phone.screenGuard.setWindowSecure = () => new Promise(() => {});
    await openPrompt();

    expect(screen.queryByText('Enter your PIN')).toBeNull();
  });

  test('the prompt opens when the window cannot be secured', async () => {
    phone.screenGuard.setWindowSecure = () => Promise.reject(new Error('No current activity'));
    await openPrompt();

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });
});
