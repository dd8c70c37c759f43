import { getAccount } from '@/services/account/session';
import { createServerPushService } from '@/services/push/server-push-service';
import { signInAs } from '@/test/support/account';
import { getTestApi } from '@/test/support/api';
import { createTestPhone } from '@/test/support/test-phone';

async function createRegisteredPhone() {
  const phone = createTestPhone();
  const push = createServerPushService(phone);
  const handler = jest.fn(async () => {});
  const unsubscribe = push.onMessage(handler);
  await signInAs(phone);
  await push.register();
  return {
    phone,
    push,
    handler,
    unsubscribe,
    signInOnAnotherPhone: () => signInAs(createTestPhone({ createApi: () => phone.api })),
    async returnToForeground() {
      phone.lifecycle.setForeground(false);
      phone.lifecycle.setForeground(true);
      await new Promise(setImmediate);
    },
  };
}

test('a sign-in on another phone is delivered once, on the return to the foreground', async () => {
  const { handler, signInOnAnotherPhone, returnToForeground } = await createRegisteredPhone();
  await signInOnAnotherPhone();
  await returnToForeground();
  await returnToForeground();
  expect(handler.mock.calls).toEqual([[expect.objectContaining({ type: 'newSignIn' })]]);
});

test('a message whose handler failed is delivered again', async () => {
  const { handler, signInOnAnotherPhone, returnToForeground } = await createRegisteredPhone();
  handler.mockRejectedValueOnce(new Error('Storage is full'));
  await signInOnAnotherPhone();
  await returnToForeground();
  await returnToForeground();
  expect(handler).toHaveBeenCalledTimes(2);
});

test('a message waits on the server while there is no handler', async () => {
  const { push, unsubscribe, signInOnAnotherPhone } = await createRegisteredPhone();
  unsubscribe();
  await signInOnAnotherPhone();
  await push.register();
  const nextHandler = jest.fn(async () => {});
  push.onMessage(nextHandler);
  await push.register();
  expect(nextHandler).toHaveBeenCalledTimes(1);
});

test('leaving the foreground sends nothing', async () => {
  const { phone } = await createRegisteredPhone();
  const registerPush = jest.spyOn(phone.api, 'registerPush');
  phone.lifecycle.setForeground(false);
  await new Promise(setImmediate);
  expect(registerPush).not.toHaveBeenCalled();
});

test('an unreachable server keeps the session', async () => {
  const { phone, returnToForeground } = await createRegisteredPhone();
  phone.network.setOnline(false);
  await returnToForeground();
  expect(await getAccount(phone)).not.toBeNull();
});

test('a revoked token signs the phone out', async () => {
  const { phone, returnToForeground } = await createRegisteredPhone();
  getTestApi(phone).sessions.clear();
  await returnToForeground();
  expect(await getAccount(phone)).toBeNull();
});

test('registration sends nothing while signed out', async () => {
  const phone = createTestPhone();
  const registerPush = jest.spyOn(phone.api, 'registerPush');
  await createServerPushService(phone).register();
  expect(registerPush).not.toHaveBeenCalled();
});
