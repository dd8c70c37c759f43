import { prayerSettingsRecord } from '@/services/prayer/prayer-records';

export const JAKARTA_LOCATION = {
  latitude: -6.170089,
  longitude: 106.83105,
  name: 'Jakarta',
  countryCode: 'ID',
  source: 'gps',
  timeZone: null,
};

export const MAKASSAR_LOCATION = {
  latitude: -5.1486,
  longitude: 119.4319,
  name: 'Makassar',
  countryCode: 'ID',
  source: 'manual',
  timeZone: 'Asia/Makassar',
};

export const TROMSO_LOCATION = {
  latitude: 69.6492,
  longitude: 18.9553,
  name: 'Tromsø',
  countryCode: 'NO',
  source: 'manual',
  timeZone: 'Europe/Oslo',
};

/** The stored records of a phone whose location is Jakarta, for `openPreview`. */
export function createPrayerRecords(settings = {}) {
  return {
    [prayerSettingsRecord.key]: { ...prayerSettingsRecord.defaultValue, location: JAKARTA_LOCATION, ...settings },
  };
}
