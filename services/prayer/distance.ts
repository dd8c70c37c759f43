import type { Coordinates } from '@/types/location';
import { toRadians } from '@/utils/angle';

const EARTH_RADIUS_KM = 6371;

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(start: Coordinates, end: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(end.latitude - start.latitude) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(end.longitude - start.longitude) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(start.latitude)) * Math.cos(toRadians(end.latitude)) * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
