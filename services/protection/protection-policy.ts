import type { AppServices } from '@/types/app-services';
import type { ProtectionPolicy } from '@/types/guard';

import type { ProtectionSettings, Sensitivity } from './protection-records';

export const POLICY_BY_SENSITIVITY: Record<Sensitivity, ProtectionPolicy> = {
  low: { threshold: 0.9, blockedClasses: ['Porn', 'Hentai'] },
  medium: { threshold: 0.75, blockedClasses: ['Porn', 'Hentai'] },
  high: { threshold: 0.6, blockedClasses: ['Porn', 'Hentai', 'Sexy'] },
};

/** Returns null while protection is off, and below Android 11, where an import can turn on a setting that has no switch. */
export async function getProtectionPolicy(
  { screenGuard }: AppServices,
  { isEnabled, sensitivity }: ProtectionSettings,
): Promise<ProtectionPolicy | null> {
  return isEnabled && (await screenGuard.getStatus()).isProtectionSupported ? POLICY_BY_SENSITIVITY[sensitivity] : null;
}
