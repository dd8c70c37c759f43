import { minBy, partition } from 'es-toolkit';

import type { ContentDatabase } from '@/types/content';
import type { Coordinates } from '@/types/location';
import { toRadians } from '@/utils/angle';

import { createCitySearchKey, splitCityWords } from './city-name';
import { calculateDistanceKm } from './distance';

export const MAXIMUM_CITY_QUERY_LENGTH = 80;
const RESULT_LIMIT = 30;
/** Words that people type before a name and that the city table leaves out. */
const ADMINISTRATIVE_PREFIXES = ['kota', 'kabupaten', 'kab', 'kecamatan', 'kec', 'desa'];
/** About 55 km and 330 km. The small box is enough wherever people live close together. */
const SEARCH_BOX_DEGREES = [0.5, 3];
const MINIMUM_CITY_RADIUS_KM = 2;

export interface City extends Coordinates {
  id: number;
  name: string;
  /** Empty where the source data has none. */
  regionName: string;
  countryCode: string;
  countryNameEn: string;
  countryNameId: string;
  timeZone: string;
  population: number;
}

const SELECT_CITY = `
  SELECT city.id, city.name, latitude_e4 / 1e4 AS latitude, longitude_e4 / 1e4 AS longitude, population,
    city_region.name AS regionName, country_code AS countryCode, time_zone AS timeZone,
    name_en AS countryNameEn, name_id AS countryNameId
  FROM city JOIN city_region ON city_region.id = region_id JOIN country ON country.code = country_code`;

/** Ranks by population, weighted so that a full match beats a prefix and a name beats an alias. */
function queryByPrefix(database: ContentDatabase, words: string[], limit: number): Promise<City[]> {
  const key = createCitySearchKey(words);
  // Keys hold only a-z and 0-9, which sort before "~".
  return database.queryRows<City>(
    `${SELECT_CITY} JOIN (
       SELECT city_id, MAX(IIF(search_key = ?, 100, 5) / IIF(is_alias, 5, 1)) AS weight
       FROM city_search_key WHERE search_key >= ? AND search_key < ? GROUP BY city_id
     ) ON city_id = city.id
     ORDER BY (population + 1000) * weight DESC LIMIT ?`,
    [key, key, `${key}~`, limit],
  );
}

function isInArea(city: City, areaWords: string[]): boolean {
  const area = `${city.regionName} ${city.countryNameEn} ${city.countryNameId} ${city.countryCode}`;
  const cityAreaWords = splitCityWords(area);
  return areaWords.every((word) => cityAreaWords.some((cityWord) => cityWord.startsWith(word)));
}

async function searchWords(database: ContentDatabase, words: string[]): Promise<City[]> {
  for (let nameLength = words.length; nameLength > 0; nameLength -= 1) {
    const areaWords = words.slice(nameLength);
    const cities = await queryByPrefix(database, words.slice(0, nameLength), RESULT_LIMIT);
    // A name followed by an unknown area ("Bandung Jabar") still lists the cities of that name.
    if (cities.length > 0) return partition(cities, (city) => isInArea(city, areaWords)).flat();
  }
  return [];
}

/** Finds cities by the start of a name. A region or country may follow the name: "Hyderabad, Pakistan". */
export async function searchCities(database: ContentDatabase, query: string): Promise<City[]> {
  const words = splitCityWords(query.slice(0, MAXIMUM_CITY_QUERY_LENGTH));
  const [firstWord = '', ...laterWords] = words;
  if (laterWords.length === 0 || !ADMINISTRATIVE_PREFIXES.includes(firstWord)) return searchWords(database, words);
  const citiesWithPrefix = await queryByPrefix(database, words, RESULT_LIMIT);
  return citiesWithPrefix.length > 0 ? citiesWithPrefix : searchWords(database, laterWords);
}

function queryInBox(database: ContentDatabase, center: Coordinates, boxDegrees: number): Promise<City[]> {
  const longitudeDegrees = boxDegrees / Math.max(Math.cos(toRadians(center.latitude)), 0.1);
  const bounds = [
    center.latitude - boxDegrees,
    center.latitude + boxDegrees,
    center.longitude - longitudeDegrees,
    center.longitude + longitudeDegrees,
  ];
  return database.queryRows<City>(
    `${SELECT_CITY} WHERE latitude_e4 BETWEEN ? AND ? AND longitude_e4 BETWEEN ? AND ?`,
    bounds.map((degrees) => degrees * 1e4),
  );
}

/** Estimates the radius of the built-up area, at about 7,000 people per square kilometre. */
function estimateRadiusKm(city: City): number {
  return Math.max(MINIMUM_CITY_RADIUS_KM, Math.sqrt(city.population) / 150);
}

/**
 * Finds the city that a person at `coordinates` would name: the closest relative to its size, so that the outskirts
 * of Jakarta are Jakarta. The country and time zone are those of the closest place. Null far from any city.
 */
export async function findNearestCity(database: ContentDatabase, coordinates: Coordinates): Promise<City | null> {
  for (const boxDegrees of SEARCH_BOX_DEGREES) {
    const cities = await queryInBox(database, coordinates, boxDegrees);
    const closestCity = minBy(cities, (city) => calculateDistanceKm(city, coordinates));
    if (!closestCity) continue;
    const candidates = cities.filter((city) => city.timeZone === closestCity.timeZone);
    return minBy(candidates, (city) => calculateDistanceKm(city, coordinates) / estimateRadiusKm(city)) ?? closestCity;
  }
  return null;
}
