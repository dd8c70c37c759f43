import { partition } from 'es-toolkit';

import type { ContentDatabase } from '@/types/content';

import { createCitySearchKey, splitCityWords } from './city-name';
import { type City, SELECT_CITY } from './city-table';

export const MAXIMUM_CITY_QUERY_LENGTH = 80;
const RESULT_LIMIT = 30;
/** A key that equals the query weighs this many times as much as one that only begins with it. */
const FULL_MATCH_FACTOR = 20;
/** Words that people type before a name and that the city table leaves out. */
const ADMINISTRATIVE_PREFIXES = ['kota', 'administrasi', 'kabupaten', 'kab', 'kecamatan', 'kec', 'kelurahan', 'desa'];

/** Ranks by each key's weight, which grows with the population and is lower for an alias. */
function queryByPrefix(database: ContentDatabase, words: string[]): Promise<City[]> {
  const key = createCitySearchKey(words);
  // Keys hold only a-z and 0-9, which sort before "~".
  return database.queryRows<City>(
    `${SELECT_CITY} JOIN (
       SELECT city_id, MAX(weight * IIF(search_key = ?, ${FULL_MATCH_FACTOR}, 1)) AS score
       FROM city_search_key WHERE search_key >= ? AND search_key < ?
       GROUP BY city_id ORDER BY score DESC LIMIT ${RESULT_LIMIT}
     ) ON city_id = city.id ORDER BY score DESC`,
    [key, key, `${key}~`],
  );
}

function isInArea(city: City, areaWords: string[]): boolean {
  if (areaWords.length === 0) return true;
  const area = `${city.regionName} ${city.countryNameEn} ${city.countryNameId} ${city.countryCode}`;
  const cityAreaWords = splitCityWords(area);
  return areaWords.every((word) => cityAreaWords.some((cityWord) => cityWord.startsWith(word)));
}

async function searchWords(database: ContentDatabase, words: string[]): Promise<City[]> {
  const [firstWord = '', ...laterWords] = words;
  for (let nameLength = words.length; nameLength > 0; nameLength -= 1) {
    const areaWords = words.slice(nameLength);
    const cities = await queryByPrefix(database, words.slice(0, nameLength));
    // A name followed by an unknown area ("Bandung Jabar") still lists the cities of that name.
    if (cities.length > 0) return partition(cities, (city) => isInArea(city, areaWords)).flat();
    // "Kota Kinabalu Sabah" keeps its first word, and "Kota Bandung" loses it.
    if (nameLength === 2 && ADMINISTRATIVE_PREFIXES.includes(firstWord)) return searchWords(database, laterWords);
  }
  return [];
}

/** Finds cities by the start of a name. A region or country may follow the name: "Hyderabad, Pakistan". */
export function searchCities(database: ContentDatabase, query: string): Promise<City[]> {
  return searchWords(database, splitCityWords(query.slice(0, MAXIMUM_CITY_QUERY_LENGTH)));
}
