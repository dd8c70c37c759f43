import { CalculationMethod, CalculationParameters, Rounding } from 'adhan';

import type { Coordinates } from '@/types/location';
import type { AsrSchool, PrayerMethod } from '@/types/prayer';
import type { LocalDate } from '@/utils/local-date';

import { toHijriDate } from './hijri-date';
import { findHighlandRegion } from './kemenag-highlands';

const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

const METHOD_BY_COUNTRY: Record<string, PrayerMethod> = {
  ID: 'kemenag',
  TL: 'kemenag',
  MY: 'jakim',
  SG: 'singapore',
  BN: 'singapore',
  SA: 'ummAlQura',
  YE: 'ummAlQura',
  TR: 'turkey',
  QA: 'qatar',
  KW: 'kuwait',
  AE: 'dubai',
  IR: 'tehran',
  EG: 'egyptian',
  SD: 'egyptian',
  LY: 'egyptian',
  PK: 'karachi',
  IN: 'karachi',
  BD: 'karachi',
  AF: 'karachi',
  US: 'northAmerica',
  CA: 'northAmerica',
  GB: 'moonsightingCommittee',
};

const HANAFI_COUNTRIES = ['PK', 'IN', 'BD', 'AF'];

export function getDefaultMethod(countryCode: string | null): PrayerMethod {
  return METHOD_BY_COUNTRY[countryCode ?? ''] ?? 'muslimWorldLeague';
}

export function getDefaultAsrSchool(countryCode: string | null): AsrSchool {
  return HANAFI_COUNTRIES.includes(countryCode ?? '') ? 'hanafi' : 'standard';
}

/** The stock Singapore preset, which other apps use for Indonesia, puts Maghrib 2 to 8 minutes before Kemenag's. */
function createKemenagParameters(coordinates: Coordinates): CalculationParameters {
  const highland = findHighlandRegion(coordinates);
  const parameters = new CalculationParameters('Other', highland?.fajrAngle ?? 20, highland?.ishaAngle ?? 18);
  parameters.maghribAngle = highland ? 2 : 1;
  parameters.rounding = Rounding.Up;
  // adhan has no sunrise angle, so the sunrise offset mirrors Maghrib's angle and margin.
  parameters.methodAdjustments = { fajr: 2, sunrise: highland ? -8 : -4, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 };
  return parameters;
}

function createJakimParameters(): CalculationParameters {
  const parameters = new CalculationParameters('Other', 18, 18);
  parameters.rounding = Rounding.Up;
  parameters.methodAdjustments = { fajr: 1, sunrise: -1, dhuhr: 2, asr: 1, maghrib: 1, isha: 1 };
  return parameters;
}

function createUmmAlQuraParameters(_coordinates: Coordinates, date: LocalDate): CalculationParameters {
  const parameters = CalculationMethod.UmmAlQura();
  parameters.rounding = Rounding.Up;
  parameters.methodAdjustments.sunrise = -1;
  if (toHijriDate(date).month === 'ramadan') parameters.ishaInterval = RAMADAN_ISHA_INTERVAL_MINUTES;
  return parameters;
}

/** adhan applies this method's high-latitude rule only in the north; Karachi has the same two angles. */
function createMoonsightingParameters({ latitude }: Coordinates): CalculationParameters {
  return latitude <= -55 ? CalculationMethod.Karachi() : CalculationMethod.MoonsightingCommittee();
}

const PARAMETER_FACTORIES: Record<PrayerMethod, (coordinates: Coordinates, date: LocalDate) => CalculationParameters> =
  {
    kemenag: createKemenagParameters,
    jakim: createJakimParameters,
    singapore: CalculationMethod.Singapore,
    ummAlQura: createUmmAlQuraParameters,
    turkey: CalculationMethod.Turkey,
    qatar: CalculationMethod.Qatar,
    kuwait: CalculationMethod.Kuwait,
    dubai: CalculationMethod.Dubai,
    tehran: CalculationMethod.Tehran,
    egyptian: CalculationMethod.Egyptian,
    karachi: CalculationMethod.Karachi,
    northAmerica: CalculationMethod.NorthAmerica,
    muslimWorldLeague: CalculationMethod.MuslimWorldLeague,
    moonsightingCommittee: createMoonsightingParameters,
  };

export function createMethodParameters(
  method: PrayerMethod,
  coordinates: Coordinates,
  date: LocalDate,
): CalculationParameters {
  return PARAMETER_FACTORIES[method](coordinates, date);
}
