import type { AppServices } from '@/types/app-services';
import type { ProtectionPolicy } from '@/types/guard';

import { protectionSettingsRecord, type Sensitivity } from './protection-records';

export const POLICY_BY_SENSITIVITY: Record<Sensitivity, ProtectionPolicy> = {
  low: { threshold: 0.9, blockedClasses: ['Porn', 'Hentai'] },
  medium: { threshold: 0.75, blockedClasses: ['Porn', 'Hentai'] },
  high: { threshold: 0.6, blockedClasses: ['Porn', 'Hentai', 'Sexy'] },
};

/** Returns null while protection is off. */
export async function getProtectionPolicy({ repository }: AppServices): Promise<ProtectionPolicy | null> {
  const { isEnabled, sensitivity } = await repository.read(protectionSettingsRecord);
  return isEnabled ? POLICY_BY_SENSITIVITY[sensitivity] : null;
}
