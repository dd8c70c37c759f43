import { updateGuardSetting } from '@/services/guard/guard-policy';
import { requireAuthorization } from '@/services/pin/authorization';
import type { AppServices } from '@/types/app-services';

import { logProtectedChange } from './guard-log';
import { protectionSettingsRecord, SENSITIVITIES, type Sensitivity } from './protection-records';

/** Turning protection off requires the PIN. */
export async function setProtectionEnabled(services: AppServices, isEnabled: boolean): Promise<void> {
  if (!isEnabled) await requireAuthorization(services, 'disableProtection');
  await updateGuardSetting(services, protectionSettingsRecord, (settings) => ({ ...settings, isEnabled }));
  if (!isEnabled) await logProtectedChange(services, { type: 'protectionDisabled' });
}

/** Lowering the sensitivity requires the PIN. */
export async function setSensitivity(services: AppServices, sensitivity: Sensitivity): Promise<void> {
  const currentSettings = await services.repository.read(protectionSettingsRecord);
  if (SENSITIVITIES.indexOf(sensitivity) < SENSITIVITIES.indexOf(currentSettings.sensitivity)) {
    await requireAuthorization(services, 'lowerSensitivity');
  }
  await updateGuardSetting(services, protectionSettingsRecord, (settings) => ({ ...settings, sensitivity }));
}

/** Turning the uninstall guard on opens Android's confirmation, so read the `deviceAdmin` permission afterwards. */
export async function setUninstallGuardEnabled(services: AppServices, isEnabled: boolean): Promise<void> {
  await requireAuthorization(services, 'changeUninstallGuard');
  if (isEnabled) await services.permissions.request('deviceAdmin');
  else await services.screenGuard.removeDeviceAdmin();
}
