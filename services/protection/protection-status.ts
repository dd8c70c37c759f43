import { isRecentRun } from '@/services/guard/guard-liveness';
import type { AppServices } from '@/types/app-services';
import type { GuardPermission } from '@/types/guard';

import { PROTECTION_PERMISSIONS, protectionSettingsRecord, type Sensitivity } from './protection-records';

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
    return isRecentRun(services.clock, lastFrameAt) ? 'on' : 'waiting';
  };
  return { state: getState(), sensitivity, missingPermissions };
}
