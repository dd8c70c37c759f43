import { findNearestCity } from '@/services/prayer/nearest-city';
import { openTestContentDatabase } from '@/test/support/content-database';

const database = openTestContentDatabase();

test.each([
  ['central Jakarta', -6.170089, 106.83105, 'Jakarta'],
  ['southern Jakarta', -6.29, 106.8, 'Jakarta'],
  ['eastern Bandung', -6.93, 107.66, 'Bandung'],
  ['Johor Bahru, beside Singapore', 1.47, 103.76, 'Johor Bahru'],
])('%s is named after its city', async (_description, latitude, longitude, name) => {
  expect((await findNearestCity(database, { latitude, longitude })).name).toBe(name);
});

test('the centre of a city beside a larger one keeps its own name', async () => {
  expect((await findNearestCity(database, { latitude: -6.595, longitude: 106.79 })).name).toBe('Bogor');
});

test('the open ocean has no city', async () => {
  expect(await findNearestCity(database, { latitude: -45, longitude: -130 })).toBeNull();
});

test.each([
  ['the north of Singapore, nearer the centre of Johor Bahru', 1.43, 103.78, 'Asia/Singapore'],
  ['the shore of Belakangpadang, across the strait from Singapore', 1.17, 103.89, 'Asia/Jakarta'],
  ['the sea 200 km south of Java', -9.5, 107.5, 'Asia/Jakarta'],
  ['Taveuni, across the antimeridian from its city', -16.8, -179.97, 'Pacific/Fiji'],
  ['the Norwegian Sea, 5° of longitude west of Bodø', 67.3, 9.4, 'Europe/Oslo'],
])('%s has the time zone of the closest place', async (_description, latitude, longitude, timeZone) => {
  expect((await findNearestCity(database, { latitude, longitude })).timeZone).toBe(timeZone);
});
