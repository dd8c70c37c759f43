import { retry } from 'es-toolkit';

import { overlayModule, parseJson, screenScannerModule, usageStatsModule } from '@/modules/screen-guard';
import type { GuardRequest, ScreenGuard } from '@/types/guard';
import { createObservable } from '@/utils/observable';

/** Resolves once Android, which removes an admin asynchronously, reports it as inactive. */
async function removeDeviceAdmin(): Promise<void> {
  await screenScannerModule.removeDeviceAdmin();
  const assertInactive = async (): Promise<void> => {
    if (await overlayModule.isPermissionGranted('deviceAdmin')) throw new Error('Device admin is still active');
  };
  await retry(assertInactive, { retries: 50, delay: 100 });
}

export function createScreenGuard(): ScreenGuard {
  const request = createObservable<GuardRequest | null>(null);
  const readRequest = (): void => {
    const nativeRequest = parseJson(overlayModule.getRequest());
    if (nativeRequest?.id !== request.getValue()?.id) request.setValue(nativeRequest);
  };
  // The request that started this JavaScript runtime was published before there was a listener.
  overlayModule.addListener('onRequestChanged', readRequest);
  readRequest();

  return {
    setPolicy: (policy) => usageStatsModule.setPolicy(JSON.stringify(policy)),
    getUsageDay: async () => parseJson(await usageStatsModule.getUsageDay()),
    getDailyUsage: async (fromDate, toDate) => parseJson(await usageStatsModule.getDailyUsage(fromDate, toDate)),
    getStatus: async () => ({
      ...parseJson(await usageStatsModule.getStatus()),
      isProtectionSupported: screenScannerModule.isSupported(),
    }),
    openVendorSetting: (setting) => overlayModule.openVendorSetting(setting),
    getInstalledApps: async () => parseJson(await usageStatsModule.getInstalledApps()),
    getEvents: async () => parseJson(await usageStatsModule.getEvents()),
    acknowledgeEvents: (eventIds) => usageStatsModule.acknowledgeEvents(eventIds),
    subscribeToEvents: (listener) => {
      const subscription = usageStatsModule.addListener('onEventLogged', listener);
      return () => subscription.remove();
    },
    getRequest: request.getValue,
    subscribeToRequest: request.subscribe,
    setReminderTapCount: (requestId, tapCount) => overlayModule.setReminderTapCount(requestId, tapCount),
    finishRequest: (requestId, resolution) => overlayModule.finishRequest(requestId, resolution),
    removeDeviceAdmin,
    setWindowSecure: (isSecure) => screenScannerModule.setWindowSecure(isSecure),
    clearData: () => usageStatsModule.clearData(),
  };
}
