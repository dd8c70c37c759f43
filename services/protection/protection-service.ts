import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { requireAuthorization } from '@/services/pin/authorization';
import type { AppServices } from '@/types/app-services';

import { protectionSettingsRecord, SENSITIVITIES, type Sensitivity } from './protection-records';

/** Turning protection off requires the PIN. */
export async function setProtectionEnabled(services: AppServices, isEnabled: boolean): Promise<void> {
  if (!isEnabled) await requireAuthorization(services, 'disableProtection');
  await services.repository.update(protectionSettingsRecord, (settings) => ({ ...settings, isEnabled }));
  await syncGuardPolicy(services);
}

/** Lowering the sensitivity requires the PIN. */
export async function setSensitivity(services: AppServices, sensitivity: Sensitivity): Promise<void> {
  const currentSettings = await services.repository.read(protectionSettingsRecord);
  if (SENSITIVITIES.indexOf(sensitivity) < SENSITIVITIES.indexOf(currentSettings.sensitivity)) {
    await requireAuthorization(services, 'lowerSensitivity');
  }
  await services.repository.update(protectionSettingsRecord, (settings) => ({ ...settings, sensitivity }));
  await syncGuardPolicy(services);
}

/** Turning the uninstall guard on opens Android's confirmation, so read the `deviceAdmin` permission afterwards. */
export async function setUninstallGuardEnabled(services: AppServices, isEnabled: boolean): Promise<void> {
  await requireAuthorization(services, 'changeUninstallGuard');
  if (isEnabled) await services.permissions.request('deviceAdmin');
  else await services.screenGuard.removeDeviceAdmin();
}
