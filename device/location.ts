import { delay } from 'es-toolkit';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
} from 'expo-location';
import { Linking } from 'react-native';

import type { LocationProvider } from '@/types/location';
import { MINUTE_MS } from '@/utils/local-date';

/** A fix this recent is used at once: nobody travels far enough in that time to change a prayer time. */
const MAXIMUM_FIX_AGE_MS = 5 * MINUTE_MS;

async function requestFix(): Promise<LocationObject | null> {
  try {
    // High accuracy also uses satellites, so it works without a network.
    return await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false });
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE') return null;
    throw error;
  }
}

export function createLocationProvider(): LocationProvider {
  return {
    getCurrentPosition: async (timeoutMs) => {
      if (!(await hasServicesEnabledAsync())) return { status: 'disabled' };
      const fix =
        (await getLastKnownPositionAsync({ maxAge: MAXIMUM_FIX_AGE_MS })) ??
        (await Promise.race([requestFix(), delay(timeoutMs)]));
      if (!fix) return { status: 'timeout' };
      return { status: 'found', coordinates: { latitude: fix.coords.latitude, longitude: fix.coords.longitude } };
    },
    openLocationSettings: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
