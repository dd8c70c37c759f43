import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as Network from 'expo-network';
import { AppState, Linking, Share } from 'react-native';

import type { ScreenGuard } from '@/types/guard';
import type { AppLifecycle, HapticKind, NetworkStatus, SystemServices } from '@/types/system';
import { createObservable } from '@/utils/observable';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: Haptics.selectionAsync,
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function logError(error: unknown): void {
  console.error(error);
}

/** `AppState` is also active while GuardActivity is in front, when the main activity is not visible. */
export function createLifecycle(screenGuard: ScreenGuard): AppLifecycle {
  const readIsForeground = (): boolean => AppState.currentState === 'active' && screenGuard.getRequest() === null;
  const state = createObservable(readIsForeground());
  const updateState = (): void => {
    if (readIsForeground() !== state.getValue()) state.setValue(readIsForeground());
  };
  AppState.addEventListener('change', updateState);
  screenGuard.subscribeToRequest(updateState);
  return { isForeground: readIsForeground, subscribe: state.subscribe };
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
