import fc from 'fast-check';

import { searchCities } from '@/services/prayer/city-search';
import { openTestContentDatabase } from '@/test/support/content-database';

const database = openTestContentDatabase();

test.each([
  ['Bandung', 'Bandung', 'ID'],
  ['  bandUNG ', 'Bandung', 'ID'],
  ['Kota Bandung', 'Bandung', 'ID'],
  ['kab. bogor', 'Bogor', 'ID'],
  ['Kota Administrasi Jakarta Timur', 'Jakarta', 'ID'],
  ['Kota Bandung, Jawa Barat', 'Bandung', 'ID'],
  ['Bandung Jabar', 'Bandung', 'ID'],
  ['Sumatera Barat', 'Padang', 'ID'],
  ['jak', 'Jakarta', 'ID'],
  ['Jogja', 'Yogyakarta', 'ID'],
  ['Solo', 'Surakarta', 'ID'],
  ['Makasar', 'Makassar', 'ID'],
  ['tanjungpinang', 'Tanjung Pinang', 'ID'],
  ['aceh', 'Banda Aceh', 'ID'],
  ['Mekah', 'Mecca', 'SA'],
  ['Madinah', 'Medina', 'SA'],
  ['Kota Kinabalu', 'Kota Kinabalu', 'MY'],
  ['Kota Kinabalu Sabah', 'Kota Kinabalu', 'MY'],
  ['Kota', 'Kota', 'IN'],
  ['Sana’a', 'Sanaa', 'YE'],
  ['Batu', 'Batu', 'ID'],
  ['sao paulo', 'São Paulo', 'BR'],
  ['İstanbul', 'Istanbul', 'TR'],
  ['Hyderabad, Pakistan', 'Hyderabad', 'PK'],
  ['London Canada', 'London', 'CA'],
  ['London Kana', 'London', 'CA'],
  ['London CA', 'London', 'CA'],
])('"%s" finds %s (%s) first', async (query, name, countryCode) => {
  const [city] = await searchCities(database, query);
  expect(city).toMatchObject({ name, countryCode });
});

describe('cities of one name', () => {
  const listRegions = async (query) =>
    (await searchCities(database, query)).filter((city) => city.name === 'Bandung').map((city) => city.regionName);

  test('are ranked by population', async () => {
    expect((await listRegions('Bandung'))[0]).toBe('Jawa Barat');
  });

  test('are told apart by region', async () => {
    const regions = await listRegions('Bandung');
    expect(new Set(regions).size).toBe(regions.length);
  });

  test('begin with the one whose region has every typed word', async () => {
    expect((await listRegions('Bandung Jawa Timur'))[0]).toMatch(/Jawa Timur$/);
  });
});

test('a province lists its capital', async () => {
  expect((await searchCities(database, 'Bali')).slice(0, 3).map((city) => city.name)).toContain('Denpasar');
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
