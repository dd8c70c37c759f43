export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const PRAYER_METHODS = [
  'kemenag',
  'jakim',
  'singapore',
  'ummAlQura',
  'turkey',
  'qatar',
  'kuwait',
  'dubai',
  'tehran',
  'egyptian',
  'karachi',
  'northAmerica',
  'muslimWorldLeague',
  'moonsightingCommittee',
] as const;
export type PrayerMethod = (typeof PRAYER_METHODS)[number];

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];
