import type { Coordinates } from '@/types/location';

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

/** Selects `City` rows. A join, a condition or an order may follow it. */
export const SELECT_CITY = `
  SELECT city.id, city.name, latitude_e4 / 1e4 AS latitude, longitude_e4 / 1e4 AS longitude, population,
    city_region.name AS regionName, country_code AS countryCode, time_zone AS timeZone,
    name_en AS countryNameEn, name_id AS countryNameId
  FROM city JOIN city_region ON city_region.id = region_id JOIN country ON country.code = country_code`;
