import type { FakePhone } from '@/dev/fakes/fake-phone';
import { requestCode } from '@/services/account/account-service';
import { updateSession } from '@/services/account/session';
import { endAuthorization } from '@/services/pin/authorization';
import { linkRecoveryAccount, maskEmail, resetPin, unlinkRecoveryAccount } from '@/services/pin/pin-recovery';
import { enterPin, getPinStatus, removePin, setPin } from '@/services/pin/pin-service';
import { guardLogRecord } from '@/services/protection/protection-records';
import { signInAs } from '@/test/support/account';
import { getTestApi } from '@/test/support/api';
import { createTestPhone } from '@/test/support/test-phone';

import { enterWrongPins, setUpLockedPin, TEST_PIN } from './pin-fixtures';

const PARENT_EMAIL = 'parent@example.com';
const CHILD_EMAIL = 'child@example.com';
const NEW_PIN = '730194';

let phone: FakePhone;

beforeEach(() => {
  phone = createTestPhone();
});

async function requestResetCode(email: string) {
  await requestCode(phone, email, 'pinReset');
  return getTestApi(phone).getLatestCode(email);
}

const resetWithCode = (code: string, newPin = NEW_PIN) => resetPin(phone, { code, newPin });
const expireSession = () => updateSession(phone, () => null);

describe('without a link', () => {
  test('linking is refused while nobody is signed in', async () => {
    await setPin(phone, TEST_PIN);

    await expect(linkRecoveryAccount(phone)).rejects.toThrow('requires a signed-in account');
  });

  test('an account that signed in after the PIN was set is refused', async () => {
    await setUpLockedPin(phone);
    await signInAs(phone, CHILD_EMAIL);

    await expect(resetWithCode(await requestResetCode(CHILD_EMAIL))).rejects.toThrow('"unlinked"');
  });

  test('an account that was signed in before the PIN was set is refused', async () => {
    await signInAs(phone, CHILD_EMAIL);
    await setUpLockedPin(phone);

    await expect(resetWithCode(await requestResetCode(CHILD_EMAIL))).rejects.toThrow('"unlinked"');
  });
});

describe('with the parent’s account linked', () => {
  beforeEach(async () => {
    await signInAs(phone, PARENT_EMAIL);
    await setPin(phone, TEST_PIN);
    await linkRecoveryAccount(phone);
    endAuthorization(phone);
  });

  test('a fresh code replaces the PIN', async () => {
    await resetWithCode(await requestResetCode(PARENT_EMAIL));

    expect([await enterPin(phone, TEST_PIN), await enterPin(phone, NEW_PIN)]).toEqual(['wrong', 'accepted']);
  });

  test('the session is not enough without a fresh code', async () => {
    const usedSignInCode = getTestApi(phone).getLatestCode(PARENT_EMAIL);

    await expect(resetWithCode(usedSignInCode)).rejects.toMatchObject({ code: 'invalid_code' });
    expect(await enterPin(phone, TEST_PIN)).toBe('accepted');
  });

  test('a code that was sent to another email is refused', async () => {
    await expect(resetWithCode(await requestResetCode(CHILD_EMAIL))).rejects.toMatchObject({ code: 'invalid_code' });
  });

  test('signing in with another email and then resetting is refused', async () => {
    await expireSession();
    await signInAs(phone, CHILD_EMAIL);

    await expect(resetWithCode(await requestResetCode(CHILD_EMAIL))).rejects.toThrow('"otherAccount"');
  });

  test('a reset is refused while nobody is signed in', async () => {
    await expireSession();

    await expect(resetWithCode(await requestResetCode(PARENT_EMAIL))).rejects.toThrow('"signedOut"');
  });

  test('the parent can reset after signing in again', async () => {
    await expireSession();
    await signInAs(phone, PARENT_EMAIL);
    await resetWithCode(await requestResetCode(PARENT_EMAIL));

    expect(await enterPin(phone, NEW_PIN)).toBe('accepted');
  });

  test('a reset ends a lockout', async () => {
    await enterWrongPins(phone, 5);
    await resetWithCode(await requestResetCode(PARENT_EMAIL));

    expect((await getPinStatus(phone)).lockoutRemainingMs).toBe(0);
  });

  test('a reset is logged', async () => {
    await resetWithCode(await requestResetCode(PARENT_EMAIL));

    expect(await phone.repository.read(guardLogRecord)).toMatchObject([{ type: 'pinReset' }]);
  });

  test('a new PIN that breaks a rule does not use up the code', async () => {
    const code = await requestResetCode(PARENT_EMAIL);
    await expect(resetWithCode(code, '111111')).rejects.toThrow('repeated');

    await expect(resetWithCode(code)).resolves.toBeUndefined();
  });

  test('changing the PIN keeps the link', async () => {
    await enterPin(phone, TEST_PIN);
    await setPin(phone, NEW_PIN);

    expect((await getPinStatus(phone)).recoveryEmail).toBe(PARENT_EMAIL);
  });

  test.each([removePin, unlinkRecoveryAccount])('the next PIN has no link after %p', async (runAction) => {
    await enterPin(phone, TEST_PIN);
    await runAction(phone);
    await setPin(phone, NEW_PIN);

    expect((await getPinStatus(phone)).recoveryEmail).toBeNull();
  });
});

test('a masked email keeps its first letter and domain', () => {
  expect(maskEmail('aisyah@example.com')).toBe('a•••@example.com');
});
