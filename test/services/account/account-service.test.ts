import {
  deleteAccount,
  dismissSignInNotice,
  requestCode,
  signOut,
  verifyPinResetCode,
} from '@/services/account/account-service';
import { getAccount, getSession, runWithToken, updateSession } from '@/services/account/session';
import { ApiError } from '@/services/api/api-error';
import { AuthorizationRequiredError } from '@/services/pin/authorization';
import { setUpLockedPin } from '@/test/services/pin/pin-fixtures';
import { signInAs, TEST_EMAIL } from '@/test/support/account';
import { getTestApi } from '@/test/support/api';
import { createTestPhone, restartPhone } from '@/test/support/test-phone';

async function createSignedInPhone() {
  const phone = createTestPhone();
  await signInAs(phone);
  return phone;
}

test("the code is requested in the app's language", async () => {
  const phone = createTestPhone({ locale: 'id-ID' });
  await requestCode(phone, TEST_EMAIL, 'signIn');
  expect(getTestApi(phone).mails).toMatchObject([{ language: 'id' }]);
});

test('the session survives a restart', async () => {
  expect(await getAccount(restartPhone(await createSignedInPhone()))).toMatchObject({ email: TEST_EMAIL });
});

test('the token is in the secure store', async () => {
  const phone = await createSignedInPhone();
  expect(await phone.secureStore.getValue('account.session')).toContain('token-');
});

test('the token is not among the records', async () => {
  const phone = await createSignedInPhone();
  expect(JSON.stringify(await phone.repository.readAll())).not.toContain('token-');
});

test.each([
  '{"token":',
  '{"account":{"id":"1","email":"a@example.com"}}',
  '{"token":"secret","account":{"id":"1"}}',
  '{"token":1,"account":{"id":"1","email":"a@example.com"}}',
])('the damaged session %s counts as signed out', async (text) => {
  const phone = createTestPhone();
  await phone.secureStore.setValue('account.session', text);
  expect(await getSession(phone)).toBeNull();
});

test('a damaged session is logged without its token', async () => {
  const phone = createTestPhone();
  const logError = jest.spyOn(phone.system, 'logError');
  await phone.secureStore.setValue('account.session', '{"token":["secret"]}');
  await getSession(phone);
  expect(logError.mock.calls).toEqual([[new Error('The value of account.session is not a valid session')]]);
});

test('a normal sign-in logs no error', async () => {
  const phone = createTestPhone();
  const logError = jest.spyOn(phone.system, 'logError');
  await signInAs(phone);
  await getSession(phone);
  expect(logError).not.toHaveBeenCalled();
});

test('a sign-in revokes the token that it replaces', async () => {
  const phone = await createSignedInPhone();
  await signInAs(phone, 'umar@example.com');
  await new Promise(setImmediate);
  expect([...getTestApi(phone).sessions.values()]).toEqual([{ email: 'umar@example.com' }]);
});

test('signing in to another account needs the PIN', async () => {
  const phone = await createSignedInPhone();
  await setUpLockedPin(phone);
  await expect(signInAs(phone, 'child@example.com')).rejects.toThrow(AuthorizationRequiredError);
});

test('a rejection of an old token keeps the session that replaced it', async () => {
  const phone = await createSignedInPhone();
  const request = runWithToken(phone, async () => {
    await signInAs(phone, 'umar@example.com');
    throw new ApiError('invalid_token');
  });
  await request.catch(() => {});
  expect(await getAccount(phone)).toMatchObject({ email: 'umar@example.com' });
});

test('dismissing the sign-in notice changes nothing else in the session', async () => {
  const phone = await createSignedInPhone();
  const session = await getSession(phone);
  await updateSession(phone, () => ({ ...session, newSignInAtMs: 1 }));
  await dismissSignInNotice(phone);
  expect(await getSession(phone)).toEqual(session);
});

test('a PIN reset code leaves the session unchanged', async () => {
  const phone = await createSignedInPhone();
  const session = await getSession(phone);
  await requestCode(phone, 'umar@example.com', 'pinReset');
  await verifyPinResetCode(phone, 'umar@example.com', getTestApi(phone).getLatestCode('umar@example.com'));
  expect(await getSession(phone)).toEqual(session);
});

test('sign-out revokes the token', async () => {
  const phone = await createSignedInPhone();
  await signOut(phone);
  await new Promise(setImmediate);
  expect(getTestApi(phone).sessions.size).toBe(0);
});

test('sign-out works offline', async () => {
  const phone = await createSignedInPhone();
  phone.network.setOnline(false);
  await signOut(phone);
  expect(await getAccount(phone)).toBeNull();
});

test('a failed deletion keeps the session', async () => {
  const phone = await createSignedInPhone();
  phone.network.setOnline(false);
  await expect(deleteAccount(phone)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await getAccount(phone)).not.toBeNull();
});

test('a deletion with an expired token fails and signs the phone out', async () => {
  const phone = await createSignedInPhone();
  getTestApi(phone).sessions.clear();
  await expect(deleteAccount(phone)).rejects.toMatchObject({ code: 'invalid_token' });
  expect(await getAccount(phone)).toBeNull();
});
