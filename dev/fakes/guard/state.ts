import type { GuardEvent, GuardPolicy, GuardRequest, InstalledApp, NotificationText } from '@/types/guard';
import type { PermissionName } from '@/types/permissions';
import { toLocalDate } from '@/utils/local-date';

import { JEDA_PACKAGE, SAMPLE_APPS } from './sample-apps';
import { createLedger, type UsageLedger } from './usage-ledger';

export interface ClockReading {
  wallTimeMs: number;
  elapsedMs: number;
  bootCount: number;
  timeZone: string;
}

export interface DeviceProfile {
  manufacturer: string;
  hasVendorAutostart: boolean;
  isProtectionSupported: boolean;
  /** The vendor ignores activity starts from the background, so only the overlay window appears. */
  blocksActivityStart: boolean;
}

/** The part of the phone that is not Jeda. */
export interface PhoneState extends DeviceProfile {
  apps: InstalledApp[];
  /** Two packages in split screen, the focused one last. They are paused while GuardActivity is shown. */
  openPackages: string[];
  isScreenOn: boolean;
  isLocked: boolean;
  isInCall: boolean;
  isServiceRunning: boolean;
  content: { score: number; survivesBack: boolean } | null;
  grantedPermissions: PermissionName[];
  clock: ClockReading;
  lastId: number;
}

export interface GuardNotification extends NotificationText {
  type: 'limitWarning' | 'protectionPaused' | 'request';
}

/** When a feature last ran, and for how long the phone has been in use since. */
export interface Coverage {
  lastRunAt: number;
  missedMs: number;
}

/** What the native module holds. */
export interface GuardState {
  policy: GuardPolicy | null;
  /** Everything that Android has recorded. */
  recordedUsage: UsageLedger;
  /** Equal to `recordedUsage`, except that it does not grow without usage access. */
  usage: UsageLedger;
  request: GuardRequest | null;
  isRequestShown: boolean;
  tapCount: number;
  lastLeave: { packageName: string; elapsedMs: number } | null;
  events: GuardEvent[];
  notifications: GuardNotification[];
  warningKeys: string[];
  isProtectionPaused: boolean;
  coverage: Record<'limits' | 'protection', Coverage | null>;
  lastPollAt: number | null;
  lastFrameAt: number | null;
  wasActivityStartBlocked: boolean;
}

export interface SimulationState {
  phone: PhoneState;
  guard: GuardState;
}

export function createPhoneState(clock: ClockReading, grantedPermissions: PermissionName[]): PhoneState {
  return {
    manufacturer: 'Google',
    hasVendorAutostart: false,
    isProtectionSupported: true,
    blocksActivityStart: false,
    apps: Object.values(SAMPLE_APPS),
    openPackages: [JEDA_PACKAGE],
    isScreenOn: true,
    isLocked: false,
    isInCall: false,
    isServiceRunning: true,
    content: null,
    grantedPermissions,
    clock,
    lastId: 0,
  };
}

export function createGuardState({ wallTimeMs, timeZone }: ClockReading): GuardState {
  const usage = createLedger(toLocalDate(wallTimeMs, timeZone));
  return {
    policy: null,
    recordedUsage: usage,
    usage,
    request: null,
    isRequestShown: false,
    tapCount: 0,
    lastLeave: null,
    events: [],
    notifications: [],
    warningKeys: [],
    isProtectionPaused: false,
    coverage: { limits: null, protection: null },
    lastPollAt: null,
    lastFrameAt: null,
    wasActivityStartBlocked: false,
  };
}
