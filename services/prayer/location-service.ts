import { isEqual } from 'es-toolkit';

import { syncGuardPolicy } from '@/services/guard/guard-policy';
import type { AppServices } from '@/types/app-services';
import type { Coordinates } from '@/types/location';

import type { City } from './city-table';
import { calculateDistanceKm } from './distance';
import { findNearestCity } from './nearest-city';
import { isKnownTimeZone, type PrayerLocation, prayerSettingsRecord } from './prayer-records';

const POSITION_TIMEOUT_MS = 15_000;
const MOVE_THRESHOLD_KM = 10;
/** Beyond this distance a city gives a position its country and time zone, but not its name. */
const MAXIMUM_NAMING_DISTANCE_KM = 50;

export type LocateResult =
  { status: 'found'; location: PrayerLocation } | { status: 'denied' | 'disabled' | 'timeout' };

/** A phone with old time-zone data lacks names such as Europe/Kyiv. The location then follows the phone's zone. */
function getCityTimeZone({ timeZone }: City): string | null {
  return isKnownTimeZone(timeZone) ? timeZone : null;
}

/** Names `coordinates` from the city table. A GPS location follows the phone's time zone, and a manual one the city's. */
export async function describeCoordinates(
  services: AppServices,
  { latitude, longitude }: Coordinates,
  source: PrayerLocation['source'],
): Promise<PrayerLocation> {
  const city = await findNearestCity(services.contentDatabase, { latitude, longitude });
  const isNearCity = city && calculateDistanceKm(city, { latitude, longitude }) <= MAXIMUM_NAMING_DISTANCE_KM;
  return {
    latitude,
    longitude,
    name: isNearCity ? city.name : null,
    countryCode: city?.countryCode ?? null,
    source,
    timeZone: city && source === 'manual' ? getCityTimeZone(city) : null,
  };
}

export function toManualLocation(city: City): PrayerLocation {
  const { latitude, longitude, name, countryCode } = city;
  return { latitude, longitude, name, countryCode, timeZone: getCityTimeZone(city), source: 'manual' };
}

export function getLocationName({ name, latitude, longitude }: PrayerLocation): string {
  return name ?? `${latitude.toFixed(2)}, ${longitude.toFixed(2)}`;
}

/** Asks for the location permission if necessary, then finds the phone's position. It saves nothing. */
export async function locatePhone(services: AppServices): Promise<LocateResult> {
  const { permissions, location } = services;
  if (!(await permissions.isGranted('location')) && !(await permissions.request('location')))
    return { status: 'denied' };
  const position = await location.getCurrentPosition(POSITION_TIMEOUT_MS);
  if (position.status !== 'found') return position;
  return { status: 'found', location: await describeCoordinates(services, position.coordinates, 'gps') };
}

/**
 * Follows the phone without showing a dialog: sets a missing location, and replaces a GPS location after a move of
 * more than 10 km. It needs no authorization, because the user does not choose the result.
 */
export async function refreshGpsLocation(services: AppServices): Promise<void> {
  const { repository, permissions } = services;
  const { location: storedLocation } = await repository.read(prayerSettingsRecord);
  if (storedLocation?.source === 'manual' || !(await permissions.isGranted('location'))) return;
  const position = await services.location.getCurrentPosition(POSITION_TIMEOUT_MS);
  if (position.status !== 'found') return;
  if (storedLocation && calculateDistanceKm(storedLocation, position.coordinates) <= MOVE_THRESHOLD_KM) return;

  const location = await describeCoordinates(services, position.coordinates, 'gps');
  // The user may have chosen a city, or deleted all data, while the fix was pending.
  const updatedSettings = await repository.update(prayerSettingsRecord, (settings) =>
    isEqual(settings.location, storedLocation) ? { ...settings, location } : settings,
  );
  if (updatedSettings.pauseMinutes > 0) await syncGuardPolicy(services);
}
