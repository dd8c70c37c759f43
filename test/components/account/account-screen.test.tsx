import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { getAccount } from '@/services/account/session';
import { ApiError } from '@/services/api/api-error';
import { signInAs, TEST_EMAIL } from '@/test/support/account';
import { getTestApi } from '@/test/support/api';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

async function submitEmail(email = TEST_EMAIL, phone = createTestPhone()) {
  await renderApp('/settings/account', phone);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
  return phone;
}

async function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await flushUpdates();
}

async function renderSignedIn(phone = createTestPhone()) {
  await signInAs(phone);
  return renderApp('/settings/account', phone);
}

describe('sign-in', () => {
  test('a pasted code signs in with the normalized email', async () => {
    const phone = await submitEmail(' Aisyah@Example.com ');
    await enterCode(`Your code: ${getTestApi(phone).getLatestCode(TEST_EMAIL)}`);
    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
  });

  test('a sign-in registers the phone for push', async () => {
    const phone = await submitEmail();
    await enterCode(getTestApi(phone).getLatestCode(TEST_EMAIL));
    expect(phone.push.registrationCount).toBe(1);
  });

  test('a malformed email is explained beside the field', async () => {
    await submitEmail('aisyah@gmail');
    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  });

  test('a wrong code shows "Code not valid"', async () => {
    await submitEmail();
    await enterCode('000000');
    expect(screen.getByText('Code not valid')).toBeOnTheScreen();
  });

  test('an unreachable server leaves the user signed out', async () => {
    const phone = await submitEmail();
    phone.network.setOnline(false);
    await enterCode(getTestApi(phone).getLatestCode(TEST_EMAIL));
    expect(screen.getByText(/could not connect/)).toBeOnTheScreen();
    expect(await getAccount(phone)).toBeNull();
  });

  test('Confirm resubmits the code after a connection failure', async () => {
    const phone = await submitEmail();
    jest.spyOn(phone.api, 'verifyCode').mockRejectedValueOnce(new ApiError('timeout'));
    await enterCode(getTestApi(phone).getLatestCode(TEST_EMAIL));
    await pressButton('Confirm');
    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  test('a rate limit says how long to wait', async () => {
    const phone = createTestPhone();
    jest.spyOn(phone.api, 'requestCode').mockRejectedValue(new ApiError('rate_limited', { retryAfterSeconds: 550 }));
    await submitEmail(TEST_EMAIL, phone);
    expect(screen.getByText('Too many tries. Please try again in 10 min.')).toBeOnTheScreen();
  });

  test('a new code can be requested after 30 s', async () => {
    const phone = await submitEmail();
    expect(screen.getByText('Resend in 30 s')).toBeOnTheScreen();
    act(() => phone.clock.advance(30_000));
    await flushUpdates(1000);
    await pressButton('Send a new code');
    expect(getTestApi(phone).mails).toHaveLength(2);
  });
});

describe('signed in', () => {
  test.each(['Sign out', 'Delete account'])('"%s" ends the session after a confirmation', async (name) => {
    const phone = await renderSignedIn();
    await pressButton(name);
    await pressButton(name);
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    expect(getTestApi(phone).sessions.size).toBe(0);
  });

  test('the PIN reset row opens Protection, where the email is linked', async () => {
    await renderSignedIn();
    await pressButton(/Reset a forgotten PIN/);
    expect(screen.getPathname()).toBe('/guard/protection');
  });

  test('a push message becomes a notification', async () => {
    const phone = await renderSignedIn();
    const showNotification = jest.spyOn(phone.notifications, 'showNotification');
    await act(phone.push.emitTestMessage);
    expect(showNotification).toHaveBeenCalledWith(expect.objectContaining({ title: 'A new phone signed in' }));
  });

  test('without the notification permission, a push message becomes a snackbar', async () => {
    const phone = await renderSignedIn(createTestPhone({ grantedPermissions: [] }));
    await act(phone.push.emitTestMessage);
    expect(screen.getByRole('button', { name: 'View' })).toBeOnTheScreen();
  });

  test('a push message stays on the account screen until it is dismissed', async () => {
    const phone = await renderSignedIn();
    await act(phone.push.emitTestMessage);
    await flushUpdates();
    expect(screen.getByText(/15 January/)).toBeOnTheScreen();
    await pressButton('Close');
    expect(screen.queryByText(/15 January/)).toBeNull();
  });
});
