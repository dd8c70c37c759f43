import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as Network from 'expo-network';
import { AppState, Linking, Share } from 'react-native';

import type { AppLifecycle, HapticKind, NetworkStatus, SystemServices } from '@/types/system';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: Haptics.selectionAsync,
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function logError(error: unknown): void {
  console.error(error);
}

export function createLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',
    subscribe: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}

export function createNetworkStatus(): NetworkStatus {
  return {
    isOnline: async () => (await Network.getNetworkStateAsync()).isConnected === true,
    subscribe: (listener) => {
      const subscription = Network.addNetworkStateListener((state) => listener(state.isConnected === true));
      return () => subscription.remove();
    },
  };
}

export function createSystemServices(): SystemServices {
  return {
    getLanguageCode: () => getLocales()[0].languageCode,
    getRegionCode: () => getLocales()[0].regionCode,
    getAppVersion: () => Constants.expoConfig?.version ?? '',
    createId: Crypto.randomUUID,
    getRandomBytes: (byteCount) => Crypto.getRandomValues(new Uint8Array(byteCount)),
    playHaptic: (kind) => void HAPTICS[kind]().catch(logError),
    keepScreenAwake: () => {
      const tag = Crypto.randomUUID();
      activateKeepAwakeAsync(tag).catch(logError);
      return () => void deactivateKeepAwake(tag).catch(logError);
    },
    copyText: async (text) => void (await Clipboard.setStringAsync(text)),
    shareText: async (text) => void (await Share.share({ message: text })),
    openUrl: async (url) => void (await Linking.openURL(url)),
    logError,
  };
}
