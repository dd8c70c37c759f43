import { deleteAccount, requestCode, signOut, verifyPinResetCode } from '@/services/account/account-service';
import { getAccount, getSession } from '@/services/account/session';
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

test('the token is in the secure store only', async () => {
  const phone = await createSignedInPhone();
  expect(await phone.secureStore.getValue('account.session')).toContain('token-');
  expect(JSON.stringify(await phone.repository.readAll())).not.toContain('token-');
});

test('a damaged session counts as signed out', async () => {
  const phone = createTestPhone();
  await phone.secureStore.setValue('account.session', '{"token":');
  expect(await getAccount(phone)).toBeNull();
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
