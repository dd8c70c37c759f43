import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_POSITIONS } from '@/dev/fakes/location';
import { flushUpdates, renderApp } from '@/test/support/render-app';
import { pressButton } from '@/test/support/screen-actions';
import { createTestPhone } from '@/test/support/test-phone';

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates(200);
}

async function openLocationPage() {
  const phone = await renderApp('/prayer', createTestPhone({ grantedPermissions: [] }));
  await pressButton('Choose location');
  return phone;
}

async function saveCoordinates(latitude, longitude) {
  await openLocationPage();
  await pressButton(/Enter coordinates/);
  await typeText('Latitude', latitude);
  if (longitude) await typeText('Longitude', longitude);
  await pressButton('Save');
}

test('GPS sets the location and returns to the times', async () => {
  await openLocationPage();
  await pressButton(/Use my location/);
  expect(screen.getByText('Jakarta · GPS')).toBeOnTheScreen();
});

test('a refused permission links to its setting', async () => {
  const phone = await openLocationPage();
  phone.permissions.setRefusingRequests(true);
  await pressButton(/Use my location/);
  await pressButton(/Jeda needs location permission/);
  expect(phone.permissions.openedSettings).toEqual(['location']);
});

test('a location switch that is off links to its setting', async () => {
  const phone = await openLocationPage();
  phone.location.position.setValue(FAKE_POSITIONS['Location off']);
  await pressButton(/Use my location/);
  await pressButton(/Location is turned off/);
  expect(phone.location.wereSettingsOpened).toBe(true);
});

test('a timeout can be retried', async () => {
  const phone = await openLocationPage();
  phone.location.position.setValue(FAKE_POSITIONS['No signal']);
  await pressButton(/Use my location/);
  phone.location.position.setValue(FAKE_POSITIONS.Bandung);
  await pressButton(/could not be found/);
  expect(screen.getByText('Bandung · GPS')).toBeOnTheScreen();
});

test('a city can be found offline', async () => {
  const phone = await openLocationPage();
  phone.network.setOnline(false);
  await typeText('Search for a city', 'makasar');
  await pressButton(/^Makassar/);
  expect(screen.getByText('Makassar · Manual')).toBeOnTheScreen();
});

test('an unknown city suggests coordinates', async () => {
  await openLocationPage();
  await typeText('Search for a city', 'zzzqqq');
  expect(screen.getByText('No city with that name')).toBeOnTheScreen();
});

test('coordinates with a decimal comma are saved', async () => {
  await saveCoordinates('-6,92', '107,6');
  expect(screen.getByText('Bandung · Manual')).toBeOnTheScreen();
});

test('a pasted pair fills both fields', async () => {
  await saveCoordinates('-6.92, 107.6');
  expect(screen.getByText('Bandung · Manual')).toBeOnTheScreen();
});

test('a latitude out of range names its limits', async () => {
  await saveCoordinates('107,6', '-6,92');
  expect(screen.getByText('Latitude must be between -90 and 90.')).toBeOnTheScreen();
});
