import { Coordinates as AdhanCoordinates, Qibla } from 'adhan';

import { calculateDistanceKm } from '@/services/prayer/distance';
import type { Coordinates } from '@/types/location';

const KAABA: Coordinates = { latitude: 21.4225, longitude: 39.8262 };

/** Returns the initial great-circle bearing to the Kaaba, in degrees clockwise from true north. */
export function calculateQiblaBearing({ latitude, longitude }: Coordinates): number {
  return Qibla(new AdhanCoordinates(latitude, longitude));
}

export function calculateKaabaDistanceKm(coordinates: Coordinates): number {
  return calculateDistanceKm(coordinates, KAABA);
}
