import { isEqual, pick, sortBy } from 'es-toolkit';

import type { FakeStorage } from '@/dev/fakes/key-value-store';
import type { FakePermissions } from '@/dev/fakes/permissions';
import type { Clock } from '@/types/clock';
import type { DailyUsage, GuardPolicy, GuardRequest, InstalledApp, ScreenGuard, VendorSetting } from '@/types/guard';
import { PERMISSION_NAMES, type PermissionName } from '@/types/permissions';
import type { Unsubscribe } from '@/utils/emitter';
import { createObservable, type Observable } from '@/utils/observable';

import { endRequest, enforcePolicy, resolveRequest, showRequest, updatePermissions } from './enforcement';
import { JEDA_PACKAGE, LAUNCHER_PACKAGE } from './sample-apps';
import {
  type ClockReading,
  createGuardState,
  createPhoneState,
  type DeviceProfile,
  type GuardNotification,
  type PhoneState,
  type SimulationState,
} from './state';
import { advanceTo, updateLedgers } from './timeline';
import { getTotalsByDate, NO_USAGE, setUsage } from './usage-ledger';

const STORAGE_KEY = 'screen-guard';

/** What the phone shows. `request` is GuardRoot; `overlay` is the native window that stays when GuardRoot cannot start. */
export type Foreground =
  | { type: 'screenOff' | 'launcher' | 'jeda' }
  | { type: 'app'; app: InstalledApp }
  | { type: 'request' | 'overlay'; request: GuardRequest };

/** The guard, and the rest of the phone around it. */
export interface FakeScreenGuard extends ScreenGuard {
  /** Catches up with a clock that runs by itself. Every other method and every clock change does so too. */
  poll(): void;
  getPolicy(): GuardPolicy | null;
  listApps(): InstalledApp[];
  /** Installs or reinstalls `app` at the current time. */
  installApp(app: InstalledApp): void;
  uninstallApp(packageName: string): void;
  /** Opens one app, or two in split screen with the last one focused. */
  openApp(...packageNames: string[]): void;
  openJeda(): void;
  goHome(): void;
  setScreenOn(isScreenOn: boolean): void;
  setLocked(isLocked: boolean): void;
  setInCall(isInCall: boolean): void;
  /** Shows content that the classifier gives `score`, until the user leaves it. */
  showContent(score: number, options?: { survivesBack: boolean }): void;
  /** Presses the button of the overlay window, or taps the request's notification. */
  openRequest(): void;
  /** Kills or restarts the guard's process. Android records usage in the meantime. */
  setServiceRunning(isServiceRunning: boolean): void;
  setDeviceProfile(profile: Partial<DeviceProfile>): void;
  /** Replaces the totals of `date`, which may be today. */
  seedUsage(date: string, durationsMs: Partial<DailyUsage['durationsMs']>): void;
  /** The notifications that the service has posted and not cancelled, oldest first. */
  getNotifications(): GuardNotification[];
  openedVendorSettings: VendorSetting[];
  isWindowSecure(): boolean;
  /** Returns the same object until the foreground changes. */
  getForeground(): Foreground;
  subscribeToForeground(listener: () => void): Unsubscribe;
}

interface FakeScreenGuardOptions {
  clock: Clock;
  permissions: FakePermissions;
  storage: FakeStorage;
}

function readClock(clock: Clock): ClockReading {
  return {
    wallTimeMs: clock.getNowMs(),
    elapsedMs: clock.getElapsedRealtimeMs(),
    bootCount: clock.getBootCount(),
    timeZone: clock.getTimeZone(),
  };
}

function findForeground({ phone, guard }: SimulationState): Foreground {
  if (!phone.isScreenOn) return { type: 'screenOff' };
  if (guard.request) return { type: guard.isRequestShown ? 'request' : 'overlay', request: guard.request };
  const focusedPackage = phone.openPackages.at(-1);
  const app = phone.apps.find(({ packageName }) => packageName === focusedPackage);
  if (app) return { type: 'app', app };
  return { type: focusedPackage === JEDA_PACKAGE ? 'jeda' : 'launcher' };
}

function publishChange<Value>(observable: Observable<Value>, value: Value): void {
  if (!isEqual(observable.getValue(), value)) observable.setValue(value);
}

export function createFakeScreenGuard({ clock, permissions, storage }: FakeScreenGuardOptions): FakeScreenGuard {
  const listGranted = (): PermissionName[] => PERMISSION_NAMES.filter(permissions.hasPermission);
  const storedText = storage.getItem(STORAGE_KEY);
  const state: SimulationState = storedText
    ? JSON.parse(storedText)
    : { phone: createPhoneState(readClock(clock), listGranted()), guard: createGuardState(readClock(clock)) };
  const { phone, guard } = state;
  const foreground = createObservable(findForeground(state));
  const request = createObservable(guard.request);
  const lastEventId = createObservable(guard.events.at(-1)?.id);

  /** Catches up with the clock, applies `change`, polls, saves, and notifies the listeners. */
  const update = (change?: () => void): void => {
    advanceTo(state, readClock(clock));
    updatePermissions(state, listGranted());
    change?.();
    enforcePolicy(state);
    storage.setItem(STORAGE_KEY, JSON.stringify(state));
    publishChange(request, guard.request);
    publishChange(foreground, findForeground(state));
    if (guard.events.length > 0) publishChange(lastEventId, guard.events.at(-1)?.id);
  };
  const updatePhone = (changes: Partial<PhoneState>): void => update(() => Object.assign(phone, changes));
  const leaveScreen = (changes: Partial<PhoneState>): void =>
    update(() => {
      endRequest(state, 'abandoned');
      Object.assign(phone, changes);
    });
  const openPackages = (...packageNames: string[]): void =>
    leaveScreen({ openPackages: packageNames, isScreenOn: true, content: null });
  const readCurrent = async <Value>(read: () => Value): Promise<Value> => {
    update();
    return read();
  };
  const listOtherApps = (packageName: string): InstalledApp[] =>
    phone.apps.filter((app) => app.packageName !== packageName);
  const openedVendorSettings: VendorSetting[] = [];
  let isWindowSecure = false;

  clock.subscribe(() => update());
  permissions.subscribe(() => update());

  return {
    setPolicy: async (policy) =>
      update(() => {
        guard.policy = policy;
        phone.isServiceRunning = true;
      }),
    getUsageDay: () => readCurrent(() => guard.usage.day),
    getDailyUsage: (fromDate, toDate) =>
      readCurrent(() => {
        const days = Object.entries(getTotalsByDate(guard.usage)).map(([date, durationsMs]) => ({ date, durationsMs }));
        return sortBy(days, ['date']).filter(({ date }) => fromDate <= date && date <= toDate);
      }),
    getStatus: () =>
      readCurrent(() => ({
        ...pick(guard, ['lastPollAt', 'lastFrameAt', 'wasActivityStartBlocked']),
        ...pick(phone, ['isProtectionSupported', 'manufacturer', 'hasVendorAutostart']),
      })),
    openVendorSetting: async (setting) => void openedVendorSettings.push(setting),
    getInstalledApps: async () => phone.apps,
    getEvents: () => readCurrent(() => guard.events),
    acknowledgeEvents: async (eventIds) =>
      update(() => {
        guard.events = guard.events.filter(({ id }) => !eventIds.includes(id));
      }),
    subscribeToEvents: (listener) => lastEventId.subscribe(() => listener()),
    getRequest: request.getValue,
    subscribeToRequest: (listener) => request.subscribe(() => listener()),
    setReminderTapCount: async (requestId, tapCount) =>
      update(() => {
        if (guard.request?.id === requestId) guard.tapCount = tapCount;
      }),
    finishRequest: async (requestId, resolution) =>
      update(() => {
        if (guard.request?.id === requestId) resolveRequest(state, guard.request.packageName, resolution);
      }),
    removeDeviceAdmin: async () => {
      phone.grantedPermissions = phone.grantedPermissions.filter((name) => name !== 'deviceAdmin');
      permissions.setGranted('deviceAdmin', false);
    },
    setWindowSecure: async (isSecure) => {
      isWindowSecure = isSecure;
    },
    clearData: async () => update(() => Object.assign(guard, createGuardState(phone.clock))),

    poll: () => update(),
    getPolicy: () => guard.policy,
    listApps: () => phone.apps,
    installApp: (app) =>
      updatePhone({ apps: [...listOtherApps(app.packageName), { ...app, installedAt: clock.getNowMs() }] }),
    uninstallApp: (packageName) => updatePhone({ apps: listOtherApps(packageName) }),
    openApp: openPackages,
    openJeda: () => openPackages(JEDA_PACKAGE),
    goHome: () => openPackages(LAUNCHER_PACKAGE),
    setScreenOn: (isScreenOn) => (isScreenOn ? updatePhone({ isScreenOn }) : leaveScreen({ isScreenOn })),
    setLocked: (isLocked) => updatePhone({ isLocked }),
    setInCall: (isInCall) => updatePhone({ isInCall }),
    showContent: (score, options) => updatePhone({ content: { score, survivesBack: options?.survivesBack ?? false } }),
    openRequest: () => update(() => showRequest(state)),
    setServiceRunning: (isServiceRunning) => leaveScreen({ isServiceRunning }),
    setDeviceProfile: updatePhone,
    seedUsage: (date, durationsMs) =>
      update(() => updateLedgers(state, (ledger) => setUsage(ledger, date, { ...NO_USAGE, ...durationsMs }))),
    getNotifications: () => guard.notifications,
    openedVendorSettings,
    isWindowSecure: () => isWindowSecure,
    getForeground: foreground.getValue,
    subscribeToForeground: (listener) => foreground.subscribe(() => listener()),
  };
}
