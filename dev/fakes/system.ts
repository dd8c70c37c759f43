import { randomBytes } from '@noble/hashes/utils.js';

import type { AudioState, RingerMode } from '@/types/audio-state';
import type { AppLifecycle, HapticKind, NetworkStatus, SystemServices } from '@/types/system';
import { createObservable, type Observable } from '@/utils/observable';

import packageJson from '../../package.json';
import { createPersistedState, type FakeStorage } from './key-value-store';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const state = createObservable(true);
  return {
    isForeground: state.getValue,
    subscribe: state.subscribe,
    setForeground: (isForeground) => {
      if (isForeground !== state.getValue()) state.setValue(isForeground);
    },
  };
}

export interface FakeNetwork extends NetworkStatus {
  state: Observable<boolean>;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(storage: FakeStorage): FakeNetwork {
  const state = createPersistedState(storage, 'network', true);
  return { state, isOnline: async () => state.getValue(), subscribe: state.subscribe, setOnline: state.setValue };
}

export interface FakeAudioState extends AudioState {
  ringerMode: Observable<RingerMode>;
  callState: Observable<boolean>;
}

export function createFakeAudioState(): FakeAudioState {
  const ringerMode = createObservable<RingerMode>('normal');
  const callState = createObservable(false);
  return { ringerMode, callState, getRingerMode: ringerMode.getValue, isCallActive: callState.getValue };
}

/** Records what the app asked the phone to do, in order. */
export interface FakeSystem extends SystemServices {
  haptics: HapticKind[];
  copiedTexts: string[];
  sharedTexts: string[];
  openedUrls: string[];
  loggedErrors: unknown[];
  wakeLockCount: number;
}

/** `locale` is a tag such as `id-ID`. */
export function createFakeSystem(locale: string): FakeSystem {
  const [languageCode = null, regionCode = null] = locale.split('-');
  const system: FakeSystem = {
    haptics: [],
    copiedTexts: [],
    sharedTexts: [],
    openedUrls: [],
    loggedErrors: [],
    wakeLockCount: 0,
    getLanguageCode: () => languageCode,
    getRegionCode: () => regionCode,
    getAppVersion: () => packageJson.version,
    createId: () => crypto.randomUUID(),
    getRandomBytes: randomBytes,
    playHaptic: (kind) => void system.haptics.push(kind),
    keepScreenAwake: () => {
      system.wakeLockCount++;
      return () => void system.wakeLockCount--;
    },
    copyText: async (text) => void system.copiedTexts.push(text),
    shareText: async (text) => void system.sharedTexts.push(text),
    openUrl: async (url) => void system.openedUrls.push(url),
    logError: (error) => void system.loggedErrors.push(error),
  };
  return system;
}
