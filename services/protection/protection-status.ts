import type { AppServices } from '@/types/app-services';
import type { GuardPermission } from '@/types/guard';
import { SECOND_MS } from '@/utils/local-date';

import { PROTECTION_PERMISSIONS, protectionSettingsRecord, type Sensitivity } from './protection-records';

const MAXIMUM_FRAME_AGE_MS = 10 * SECOND_MS;

export interface ProtectionStatus {
  /** `waiting` is on and permitted, but without a recent frame: it is starting, or Android has stopped the service. */
  state: 'unsupported' | 'off' | 'paused' | 'waiting' | 'on';
  sensitivity: Sensitivity;
  missingPermissions: GuardPermission[];
}

/** Reports what the scanner is doing, which may differ from the setting. */
export async function getProtectionStatus(services: AppServices): Promise<ProtectionStatus> {
  const [{ isEnabled, sensitivity }, { isProtectionSupported, lastFrameAt }, grants] = await Promise.all([
    services.repository.read(protectionSettingsRecord),
    services.screenGuard.getStatus(),
    Promise.all(PROTECTION_PERMISSIONS.map((name) => services.permissions.isGranted(name))),
  ]);
  const missingPermissions = PROTECTION_PERMISSIONS.filter((_name, index) => !grants[index]);

  const getState = (): ProtectionStatus['state'] => {
    if (!isProtectionSupported) return 'unsupported';
    if (!isEnabled) return 'off';
    if (missingPermissions.length > 0) return 'paused';
    if (lastFrameAt === null) return 'waiting';
    // The absolute value also rejects an old frame that lies in the future after the clock was set back.
    return Math.abs(services.clock.getNowMs() - lastFrameAt) <= MAXIMUM_FRAME_AGE_MS ? 'on' : 'waiting';
  };
  return { state: getState(), sensitivity, missingPermissions };
}
