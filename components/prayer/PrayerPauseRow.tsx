export function PrayerPauseRow(): null {
  return null;
}
