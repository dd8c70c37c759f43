export function PrayerHeroCard(): null {
  return null;
}
