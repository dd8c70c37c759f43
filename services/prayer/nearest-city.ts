import { minBy } from 'es-toolkit';

import type { ContentDatabase } from '@/types/content';
import type { Coordinates } from '@/types/location';
import { toRadians } from '@/utils/angle';

import { type City, SELECT_CITY } from './city-table';
import { calculateDistanceKm } from './distance';

/** About 55 km and 330 km. The small box is enough wherever people live close together. */
const SEARCH_BOX_DEGREES = [0.5, 3];
const MINIMUM_CITY_RADIUS_KM = 2;

function queryInBox(database: ContentDatabase, center: Coordinates, boxDegrees: number): Promise<City[]> {
  const longitudeDegrees = boxDegrees / Math.max(Math.cos(toRadians(center.latitude)), 0.1);
  const parameters = [
    center.latitude - boxDegrees,
    center.latitude + boxDegrees,
    center.longitude,
    longitudeDegrees,
    // A difference near 360° is a short distance across the antimeridian.
    360 - longitudeDegrees,
  ];
  return database.queryRows<City>(
    `${SELECT_CITY} WHERE latitude_e4 BETWEEN ? AND ? AND abs(longitude_e4 - ?) NOT BETWEEN ? AND ?`,
    parameters.map((degrees) => degrees * 1e4),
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
