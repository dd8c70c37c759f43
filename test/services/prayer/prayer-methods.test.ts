import { searchCities } from '@/services/prayer/city-search';
import { findHighlandRegion } from '@/services/prayer/kemenag-highlands';
import { createMethodParameters } from '@/services/prayer/prayer-methods';
import { JAKARTA_LOCATION } from '@/test/support/prayer-locations';
import { openTestContentDatabase } from '@/test/support/content-database';

const BUKITTINGGI = { latitude: -0.3049, longitude: 100.3725 };
const PUNCAK_JAYA = { latitude: -3.7294, longitude: 137.9667 };
const KM_PER_DEGREE = 111.2;

const getParameters = (method, coordinates = JAKARTA_LOCATION) =>
  createMethodParameters(method, coordinates, '2027-01-15');

test.each([
  ['kemenag', 'the lowlands', JAKARTA_LOCATION, -4],
  ['kemenag', 'the highlands', BUKITTINGGI, -8],
  ['jakim', 'any location', JAKARTA_LOCATION, -1],
  ['ummAlQura', 'any location', JAKARTA_LOCATION, -1],
])('the margin of %s in %s ends Fajr before sunrise', (method, _description, coordinates, expectedMinutes) => {
  expect(getParameters(method, coordinates).methodAdjustments.sunrise).toBe(expectedMinutes);
});

test('JAKIM adds one minute, and two at Dhuhr', () => {
  expect(getParameters('jakim').methodAdjustments).toMatchObject({ fajr: 1, dhuhr: 2, asr: 1, maghrib: 1, isha: 1 });
});

test.each([
  [56, 'MoonsightingCommittee'],
  [-54, 'MoonsightingCommittee'],
  [-55, 'Karachi'],
])('the Moonsighting Committee at latitude %d uses the preset %s', (latitude, expectedPreset) => {
  expect(getParameters('moonsightingCommittee', { latitude, longitude: 0 }).method).toBe(expectedPreset);
});

describe('the Kemenag highlands', () => {
  test.each([
    'Takengon',
    'Kabanjahe',
    'Bukittinggi',
    'Curup',
    'Bogor',
    'Garut',
    'Wonosobo',
    'Salatiga',
    'Batu',
    'Ruteng',
    'Tomohon',
    'Rantepao',
    'Wamena',
  ])('include %s', async (name) => {
    const [city] = await searchCities(openTestContentDatabase(), `${name} Indonesia`);
    expect(findHighlandRegion(city)).toBeDefined();
  });

  test.each([
    [13.9, 2],
    [14.1, 1],
  ])('give a position %d km from a region the Maghrib angle %d', (distanceKm, expectedAngle) => {
    const coordinates = { ...BUKITTINGGI, longitude: BUKITTINGGI.longitude - distanceKm / KM_PER_DEGREE };
    expect(getParameters('kemenag', coordinates).maghribAngle).toBe(expectedAngle);
  });

  test('have steeper Fajr and Isha angles in the highest regions', () => {
    expect(getParameters('kemenag', PUNCAK_JAYA)).toMatchObject({ fajrAngle: 21, ishaAngle: 19 });
  });
});
