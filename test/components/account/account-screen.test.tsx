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
    expect(await getAccount(phone)).toMatchObject({ email: TEST_EMAIL });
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
    expect(await getAccount(phone)).toBeNull();
  });

  test('an unreachable server is explained', async () => {
    const phone = await submitEmail();
    phone.network.setOnline(false);
    await enterCode('000000');
    expect(screen.getByText(/could not connect/)).toBeOnTheScreen();
  });

  test('a wrong code is cleared', async () => {
    await submitEmail();
    await enterCode('000000');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('Confirm asks for the rest of an incomplete code', async () => {
    await submitEmail();
    await enterCode('123');
    await pressButton('Confirm');
    expect(screen.getByText('Enter all 6 digits')).toBeOnTheScreen();
  });

  test('"Use a different email" returns to the form with the address kept', async () => {
    await submitEmail();
    await pressButton('Use a different email');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_EMAIL);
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

  test('a countdown precedes a new code', async () => {
    await submitEmail();
    expect(screen.getByText('Resend in 30 s')).toBeOnTheScreen();
  });

  test('a new code can be requested after 30 s', async () => {
    const phone = await submitEmail();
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
    expect(getTestApi(phone).sessions.size).toBe(0);
  });

  test.each(['Sign out', 'Delete account'])('"%s" returns to the email form', async (name) => {
    await renderSignedIn();
    await pressButton(name);
    await pressButton(name);
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  test('the screen shows the address', async () => {
    await renderSignedIn();
    expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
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

  test('a push message stays on the account screen', async () => {
    const phone = await renderSignedIn();
    await act(phone.push.emitTestMessage);
    await flushUpdates();
    expect(screen.getByText(/15 January/)).toBeOnTheScreen();
  });

  test('Close dismisses a push message', async () => {
    const phone = await renderSignedIn();
    await act(phone.push.emitTestMessage);
    await flushUpdates();
    await pressButton('Close');
    expect(screen.queryByText(/15 January/)).toBeNull();
  });
});
