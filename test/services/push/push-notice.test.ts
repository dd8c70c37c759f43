import { getSession } from '@/services/account/session';
import { presentPushMessage } from '@/services/push/push-notice';
import { signInAs } from '@/test/support/account';
import { createTestPhone } from '@/test/support/test-phone';

const MESSAGE = { id: '7', type: 'newSignIn', createdAt: Date.UTC(2027, 0, 15, 7, 16) };

async function createSignedInPhone(options?) {
  const phone = createTestPhone(options);
  await signInAs(phone);
  return { phone, showNotification: jest.spyOn(phone.notifications, 'showNotification') };
}

test("the notification has the sign-in's local date and time", async () => {
  const { phone, showNotification } = await createSignedInPhone();
  await presentPushMessage(phone, MESSAGE);
  expect(showNotification).toHaveBeenCalledWith({
    id: 'push-7',
    channel: 'messages',
    title: 'A new phone signed in',
    body: expect.stringMatching(/15 January.*14:16/),
  });
});

test('a posted notification resolves to true', async () => {
  expect(await presentPushMessage((await createSignedInPhone()).phone, MESSAGE)).toBe(true);
});

test('without the permission it resolves to false', async () => {
  expect(await presentPushMessage((await createSignedInPhone({ grantedPermissions: [] })).phone, MESSAGE)).toBe(false);
});

test('with the channel blocked it resolves to false', async () => {
  const { phone } = await createSignedInPhone();
  jest.spyOn(phone.notifications, 'isChannelBlocked').mockResolvedValue(true);
  expect(await presentPushMessage(phone, MESSAGE)).toBe(false);
});

test('the session keeps the time of the sign-in', async () => {
  const { phone } = await createSignedInPhone();
  await presentPushMessage(phone, MESSAGE);
  expect(await getSession(phone)).toMatchObject({ newSignInAtMs: MESSAGE.createdAt });
});

test('a message of an unknown type posts nothing', async () => {
  const { phone, showNotification } = await createSignedInPhone();
  await presentPushMessage(phone, { ...MESSAGE, type: 'future' });
  expect(showNotification).not.toHaveBeenCalled();
});
