import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAKASSAR_LOCATION } from '@/test/support/prayer-locations';
import { createPrayerPhone } from '@/test/support/prayer-phone';
import { flushUpdates, renderApp } from '@/test/support/render-app';

async function openQibla(phone) {
  await renderApp('/prayer/qibla', phone);
  await flushUpdates(100);
  return phone;
}

async function updateCompass(phone, changes) {
  phone.sensors.updateState(changes);
  await flushUpdates(1500);
}

test('acceptance check 8: in airplane mode the compass shows a bearing', async () => {
  const phone = await createPrayerPhone();
  phone.network.setOnline(false);
  await openQibla(phone);
  expect(screen.getByText('Qibla is 295° from north')).toBeOnTheScreen();
  expect(screen.getByText('Turn 23° right')).toBeOnTheScreen();
});

test('it works with a manual city and no permission', async () => {
  const phone = await openQibla(await createPrayerPhone({ location: MAKASSAR_LOCATION }, { grantedPermissions: [] }));
  await updateCompass(phone, { magneticHeading: 332 });
  expect(screen.getByText('Turn 40° left')).toBeOnTheScreen();
});

test('facing the Qibla replaces the instruction', async () => {
  await updateCompass(await openQibla(await createPrayerPhone()), { magneticHeading: 294 });
  expect(screen.getByText('Facing the Qibla')).toBeOnTheScreen();
});

test('facing the Qibla gives one haptic', async () => {
  const phone = await openQibla(await createPrayerPhone());
  await updateCompass(phone, { magneticHeading: 294 });
  expect(phone.system.haptics).toEqual(['success']);
});

test('readings do not re-render the screen', async () => {
  const phone = await openQibla(await createPrayerPhone());
  const bearingProps = screen.getByText('Qibla is 295° from north').props;
  await updateCompass(phone, { magneticHeading: 100 });
  expect(screen.getByText('Qibla is 295° from north').props).toBe(bearingProps);
});

test('a disturbed field shows the calibration hint', async () => {
  const phone = await openQibla(await createPrayerPhone());
  await updateCompass(phone, { fieldMicrotesla: 120 });
  expect(screen.getByText('Compass accuracy is low')).toBeOnTheScreen();
});

test('without a magnetometer the bearing is still shown', async () => {
  const phone = await createPrayerPhone();
  phone.sensors.updateState({ hasCompass: false });
  await openQibla(phone);
  expect(screen.getByText('Compass not available on this device')).toBeOnTheScreen();
  expect(screen.getByText('Qibla is 295° from north')).toBeOnTheScreen();
});

test('in Mecca the screen says to follow the nearest mosque', async () => {
  await openQibla(await createPrayerPhone({ location: { ...MAKASSAR_LOCATION, latitude: 21.4, longitude: 39.85 } }));
  expect(screen.getByText('You are close to the Kaaba')).toBeOnTheScreen();
});

test('the sensors stop on another tab', async () => {
  const phone = await openQibla(await createPrayerPhone());
  expect(phone.sensors.subscriberCount).toBe(1);
  fireEvent.press(screen.getByRole('tab', { name: 'Times' }));
  await flushUpdates();
  expect(phone.sensors.subscriberCount).toBe(0);
});

test('the sensors stop in the background', async () => {
  const phone = await openQibla(await createPrayerPhone());
  act(() => phone.lifecycle.setForeground(false));
  await flushUpdates();
  expect(phone.sensors.subscriberCount).toBe(0);
});
