import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { renderGuard } from '@/test/support/render-app';
import { advanceClock, pressButton } from '@/test/support/screen-actions';
import { createPhoneAtLimit } from '@/test/support/usage';
import { MINUTE_MS } from '@/utils/local-date';

async function renderReminder() {
  const phone = await createPhoneAtLimit();
  await renderGuard(phone);
  return phone;
}

function tapDhikr(tapCount: number) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) fireEvent.press(screen.getByLabelText(/^Count a dhikr/));
}

test('acceptance check 2: after 6 minutes under a 5-minute limit the reminder appears and Back does nothing', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderReminder();
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(exitApp).not.toHaveBeenCalled();
  expect(screen.getByText('5 min of social media today')).toBeOnTheScreen();
});

test('acceptance check 3: Continue gives 10 minutes, then the reminder returns without a second Continue', async () => {
  const phone = await renderReminder();
  tapDhikr(9);
  await pressButton('Continue 10 min');
  await advanceClock(phone, 10 * MINUTE_MS - 1000);
  expect(phone.screenGuard.getForeground().type).toBe('app');
  await advanceClock(phone, 1000);
  tapDhikr(9);
  expect(screen.getByRole('button', { name: 'Close app' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue 10 min' })).toBeNull();
});

test('eight taps offer no way out', async () => {
  await renderReminder();
  tapDhikr(8);
  expect(screen.getAllByRole('button')).toEqual([screen.getByLabelText('Count a dhikr, 8 of 9')]);
});

test.each([
  [0, 'Subḥānallāh'],
  [3, 'Al-ḥamdu lillāh'],
  [6, 'Allāhu akbar'],
])('after %i taps the phrase is %s', async (tapCount, expectedPhrase) => {
  await renderReminder();
  tapDhikr(tapCount);
  expect(screen.getByText(expectedPhrase)).toBeOnTheScreen();
});

test('each of the nine taps has a haptic, and the last is distinct', async () => {
  const phone = await renderReminder();
  tapDhikr(11);
  expect(phone.system.haptics).toEqual([...Array(8).fill('tap'), 'success']);
});

test('Close app goes to the launcher', async () => {
  const phone = await renderReminder();
  tapDhikr(9);
  await pressButton('Close app');
  expect(phone.screenGuard.getForeground().type).toBe('launcher');
});

test.each([
  ['Close app', 'closed'],
  ['Continue 10 min', 'grace'],
])('%s is recorded as %s', async (name, outcome) => {
  const phone = await renderReminder();
  tapDhikr(9);
  await pressButton(name);
  expect(await phone.screenGuard.getEvents()).toMatchObject([{ type: 'reminderEnded', tapCount: 9, outcome }]);
});

test('a grace that cannot be saved is reported', async () => {
  const phone = await renderReminder();
  tapDhikr(9);
  phone.keyValueStore.isWriteFailing = true;
  await pressButton('Continue 10 min');
  expect(screen.getByText(/was not saved/)).toBeOnTheScreen();
});
