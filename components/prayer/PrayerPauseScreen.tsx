import type { GuardRequest } from '@/types/guard';

export function PrayerPauseScreen(_props: { request: Extract<GuardRequest, { type: 'prayerPause' }> }): null {
  return null;
}
