export const PRAYER_ICONS = { fajr: 'sunrise', dhuhr: 'sun', asr: 'cloud', maghrib: 'sunset', isha: 'moon' } as const;
