import Database from 'better-sqlite3';
import fc from 'fast-check';

import { writeCities } from '@/scripts/content/write-cities';
import { findNearestCity, searchCities } from '@/services/prayer/city-search';

const connection = new Database(':memory:');
writeCities(connection);
const database = { queryRows: async (sql, parameters = []) => connection.prepare(sql).all(...parameters) };

test.each([
  ['Bandung', 'Bandung', 'ID'],
  ['  bandUNG ', 'Bandung', 'ID'],
  ['Kota Bandung', 'Bandung', 'ID'],
  ['kab. bogor', 'Bogor', 'ID'],
  ['jak', 'Jakarta', 'ID'],
  ['Jogja', 'Yogyakarta', 'ID'],
  ['Solo', 'Surakarta', 'ID'],
  ['Makasar', 'Makassar', 'ID'],
  ['tanjungpinang', 'Tanjung Pinang', 'ID'],
  ['aceh', 'Banda Aceh', 'ID'],
  ['Mekah', 'Mecca', 'SA'],
  ['Madinah', 'Medina', 'SA'],
  ['Kota Kinabalu', 'Kota Kinabalu', 'MY'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['İstanbul', 'Istanbul', 'TR'],
  ['Hyderabad, Pakistan', 'Hyderabad', 'PK'],
  ['London Canada', 'London', 'CA'],
])('"%s" finds %s (%s) first', async (query, name, countryCode) => {
  const [city] = await searchCities(database, query);
  expect(city).toMatchObject({ name, countryCode });
});

test('cities of one name are ranked by population and told apart by region', async () => {
  const cities = (await searchCities(database, 'Bandung')).filter((city) => city.name === 'Bandung');
  expect(cities[0].regionName).toBe('Jawa Barat');
  expect(new Set(cities.map((city) => city.regionName)).size).toBe(cities.length);
});

test('a city has its own time zone', async () => {
  const [city] = await searchCities(database, 'Jayapura');
  expect(city.timeZone).toBe('Asia/Jayapura');
});

test.each(['', '%', "'; --", 'zzzqqq'])('"%s" finds nothing', async (query) => {
  expect(await searchCities(database, query)).toEqual([]);
});

test('any text gives at most 30 cities', async () => {
  const property = fc.asyncProperty(
    fc.string({ maxLength: 200 }),
    async (query) => (await searchCities(database, query)).length <= 30,
  );
  await fc.assert(property, { seed: 1 });
});

test.each([
  ['central Jakarta', -6.170089, 106.83105, 'Jakarta'],
  ['southern Jakarta', -6.29, 106.8, 'Jakarta'],
  ['eastern Bandung', -6.93, 107.66, 'Bandung'],
  ['Johor Bahru, beside Singapore', 1.47, 103.76, 'Johor Bahru'],
])('%s is named after its city', async (_description, latitude, longitude, name) => {
  expect((await findNearestCity(database, { latitude, longitude })).name).toBe(name);
});

test('the open ocean has no city', async () => {
  expect(await findNearestCity(database, { latitude: -45, longitude: -130 })).toBeNull();
});
