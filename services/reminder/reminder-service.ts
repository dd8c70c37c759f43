import { DHIKR_PHRASES, type DhikrPhrase } from '@/constants/dhikr';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import type { AppServices } from '@/types/app-services';
import type { GuardRequest, LimitCategory } from '@/types/guard';
import { MINUTE_MS } from '@/utils/local-date';

import { gracesRecord } from './reminder-records';

export const REQUIRED_TAP_COUNT = 9;
const TAPS_PER_PHRASE = 3;
const GRACE_DURATION_MS = 10 * MINUTE_MS;

export type ReminderRequest = Extract<GuardRequest, { type: 'reminder' }>;

/** Returns the phrase to say with the next tap, after `tapCount` taps. */
export function getReminderPhrase(tapCount: number): DhikrPhrase {
  if (tapCount < TAPS_PER_PHRASE) return DHIKR_PHRASES.subhanallah;
  return tapCount < 2 * TAPS_PER_PHRASE ? DHIKR_PHRASES.alhamdulillah : DHIKR_PHRASES.allahuAkbar;
}

/** A grace belongs to the guard's usage day, so changing the phone's date does not renew it. */
export async function isGraceAvailable(
  { repository, screenGuard }: AppServices,
  category: LimitCategory,
): Promise<boolean> {
  const [graces, usageDay] = await Promise.all([repository.read(gracesRecord), screenGuard.getUsageDay()]);
  return graces[category]?.usageDayId !== usageDay.id;
}

/** Starts today's grace period unless it was used, and reveals the app. With no grace left, a new reminder follows. */
export async function continueWithGrace(services: AppServices, { id, category }: ReminderRequest): Promise<void> {
  const { clock, repository, screenGuard } = services;
  const { id: usageDayId } = await screenGuard.getUsageDay();
  const deadline = {
    bootCount: clock.getBootCount(),
    untilElapsedMs: clock.getElapsedRealtimeMs() + GRACE_DURATION_MS,
  };
  await repository.update(gracesRecord, (graces) =>
    graces[category]?.usageDayId === usageDayId ? graces : { ...graces, [category]: { usageDayId, ...deadline } },
  );
  await syncGuardPolicy(services);
  await screenGuard.finishRequest(id, 'continue');
}

export function closeCappedApp({ screenGuard }: AppServices, request: ReminderRequest): Promise<void> {
  return screenGuard.finishRequest(request.id, 'close');
}
