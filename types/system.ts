import type { Unsubscribe } from '@/utils/emitter';

export interface AppLifecycle {
  /** True while the main activity is in front. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type HapticKind = 'selection' | 'tap' | 'success' | 'error';

export interface SystemServices {
  /** The phone's first language as an ISO 639 code. */
  getLanguageCode(): string | null;
  /** The phone's region as an ISO 3166 alpha-2 code. */
  getRegionCode(): string | null;
  getAppVersion(): string;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns cryptographically random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
  playHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Writes an error that has no screen to appear on to the device log. */
  logError(error: unknown): void;
}
