import { FAKE_POSITIONS } from '@/dev/fakes/location';
import {
  describeCoordinates,
  getLocationName,
  locatePhone,
  refreshGpsLocation,
  toManualLocation,
} from '@/services/prayer/location-service';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { updatePrayerSettings } from '@/services/prayer/prayer-settings';
import { JAKARTA_LOCATION, MAKASSAR_LOCATION } from '@/test/support/prayer-locations';
import { createPrayerPhone } from '@/test/support/prayer-phone';
import { createTestPhone } from '@/test/support/test-phone';

const KM_PER_DEGREE = 111.2;
const readLocation = async (phone) => (await phone.repository.read(prayerSettingsRecord)).location;

async function moveSouth(distanceKm) {
  const phone = await createPrayerPhone();
  const coordinates = {
    latitude: JAKARTA_LOCATION.latitude - distanceKm / KM_PER_DEGREE,
    longitude: JAKARTA_LOCATION.longitude,
  };
  phone.location.position.setValue({ status: 'found', coordinates });
  await refreshGpsLocation(phone);
  return { coordinates, location: await readLocation(phone) };
}

test('a granted permission sets and names the first location', async () => {
  const phone = createTestPhone();
  await refreshGpsLocation(phone);
  expect(await readLocation(phone)).toEqual(JAKARTA_LOCATION);
});

test('a refresh never asks for the permission', async () => {
  const phone = createTestPhone({ grantedPermissions: [] });
  await refreshGpsLocation(phone);
  expect(phone.permissions.hasPermission('location')).toBe(false);
});

test.each([
  [false, 'found'],
  [true, 'denied'],
])('locating the phone asks for the permission, and with isRefusing %s gives %s', async (isRefusing, status) => {
  const phone = createTestPhone({ grantedPermissions: [] });
  phone.permissions.setRefusingRequests(isRefusing);
  expect((await locatePhone(phone)).status).toBe(status);
});

test('a move of 9.9 km keeps the location', async () => {
  expect((await moveSouth(9.9)).location).toEqual(JAKARTA_LOCATION);
});

test('a move of 10.1 km replaces the location', async () => {
  const { coordinates, location } = await moveSouth(10.1);
  expect(location).toMatchObject(coordinates);
});

test('a phone that has not moved does not search the city table', async () => {
  const queryRows = jest.fn();
  await refreshGpsLocation(await createPrayerPhone({}, { contentDatabase: { queryRows } }));
  expect(queryRows).not.toHaveBeenCalled();
});

test('a manual location does not follow the phone', async () => {
  const phone = await createPrayerPhone({ location: MAKASSAR_LOCATION });
  await refreshGpsLocation(phone);
  expect(await readLocation(phone)).toEqual(MAKASSAR_LOCATION);
});

test('locating the phone names its city', async () => {
  expect(await locatePhone(createTestPhone())).toEqual({ status: 'found', location: JAKARTA_LOCATION });
});

test('locating the phone reports a timeout', async () => {
  const phone = createTestPhone();
  phone.location.position.setValue({ status: 'timeout' });
  expect(await locatePhone(phone)).toEqual({ status: 'timeout' });
});

test('a timeout keeps the last location', async () => {
  const phone = await createPrayerPhone();
  phone.location.position.setValue(FAKE_POSITIONS['No signal']);
  await refreshGpsLocation(phone);
  expect(await readLocation(phone)).toEqual(JAKARTA_LOCATION);
});

test('a city chosen while a fix is pending is not replaced', async () => {
  const phone = await createPrayerPhone();
  phone.location.getCurrentPosition = async () => {
    await updatePrayerSettings(phone, { location: MAKASSAR_LOCATION });
    return FAKE_POSITIONS.Bandung;
  };
  await refreshGpsLocation(phone);
  expect(await readLocation(phone)).toEqual(MAKASSAR_LOCATION);
});

test('typed coordinates take the time zone of the nearest city', async () => {
  const location = await describeCoordinates(createTestPhone(), { latitude: -2.54, longitude: 140.7 }, 'manual');
  expect(location).toMatchObject({ name: 'Jayapura', timeZone: 'Asia/Jayapura' });
});

test('a position far from any city is named by its coordinates', async () => {
  const location = await describeCoordinates(createTestPhone(), { latitude: -45, longitude: -130 }, 'gps');
  expect(getLocationName(location)).toBe('-45.00, -130.00');
});

test('a position at sea has the country of the coast, but no name', async () => {
  const location = await describeCoordinates(createTestPhone(), { latitude: -9.5, longitude: 107.5 }, 'gps');
  expect(location).toMatchObject({ name: null, countryCode: 'ID' });
});

test("a city whose time zone the phone does not know follows the phone's", () => {
  expect(toManualLocation({ ...MAKASSAR_LOCATION, timeZone: 'Asia/Nowhere' }).timeZone).toBeNull();
});

test('an unknown time zone cannot be stored', async () => {
  const location = { ...MAKASSAR_LOCATION, timeZone: 'Asia/Nowhere' };
  await expect(updatePrayerSettings(createTestPhone(), { location })).rejects.toThrow('not an IANA time zone');
});
