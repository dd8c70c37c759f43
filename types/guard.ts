export type LimitCategory = 'social' | 'messaging' | 'games';

/** The values of Android's `ApplicationInfo.category`, which each app declares for itself. */
export type SystemCategory =
  'game' | 'audio' | 'video' | 'image' | 'social' | 'news' | 'maps' | 'productivity' | 'accessibility';

export type ClassifierClass = 'Drawing' | 'Hentai' | 'Neutral' | 'Porn' | 'Sexy';

/** `dailyMinutes` applies from the local date `fromDate` until the next entry. 0 means no limit. */
export interface LimitScheduleEntry {
  fromDate: string;
  dailyMinutes: number;
}

/** A deadline on the monotonic clock. It is void once the boot count differs. */
export interface GraceDeadline {
  bootCount: number;
  untilElapsedMs: number;
}

/** Every app that has a category is paused from `startsAt` (inclusive) to `endsAt` (exclusive). */
export interface PrayerPause {
  prayer: 'fajr' | 'dhuhr' | 'asr' | 'maghrib' | 'isha';
  /** The date of the prayer, which may precede the date of `startsAt`. */
  date: string;
  startsAt: number;
  endsAt: number;
}

/** A tile is blocked when the sum of its `blockedClasses` probabilities is at least `threshold`. */
export interface ProtectionPolicy {
  threshold: number;
  blockedClasses: ClassifierClass[];
}

export interface NotificationText {
  title: string;
  body: string;
}

/** Translated text for what Kotlin shows while JavaScript is not running. */
export interface GuardLabels {
  serviceChannelName: string;
  alertChannelName: string;
  /** The ongoing notification of the foreground service. */
  serviceNotification: NotificationText;
  /** Posted once per category, limit and usage day, when 5 minutes or less remain. */
  limitWarnings: Record<LimitCategory, NotificationText>;
  protectionPaused: NotificationText;
  /** The title of the overlay window, and of the notification that opens a request whose activity did not start. */
  overlayTitles: Record<GuardRequest['type'], string>;
  /** The overlay's only button, which starts the activity again. */
  overlayButton: string;
}

/** Everything that the guard enforces. modules/screen-guard mirrors it in GuardPolicy.kt. */
export interface GuardPolicy {
  version: 1;
  /** By package name. `null` is the explicit choice of no category and overrides `systemCategories`. */
  packageCategories: Record<string, LimitCategory | null>;
  /** The category of a package that `packageCategories` does not list. */
  systemCategories: Partial<Record<SystemCategory, LimitCategory>>;
  /** Each in ascending order of `fromDate`. The first entry also applies to earlier dates; an empty list is no limit. */
  limitSchedules: Record<LimitCategory, LimitScheduleEntry[]>;
  /** A grace period suspends the category's limit, but not a prayer pause. */
  graceDeadlines: Partial<Record<LimitCategory, GraceDeadline>>;
  prayerPauses: PrayerPause[];
  /** `null` while protection is off. */
  protection: ProtectionPolicy | null;
  labels: GuardLabels;
}

export interface DailyUsage {
  date: string;
  durationsMs: Record<LimitCategory, number>;
}

/**
 * The usage that limits are compared with. It ends when local midnight passes. A change of the wall clock or time zone
 * moves it to another `date` and keeps its `id` and `durationsMs`.
 */
export interface UsageDay extends DailyUsage {
  id: string;
}

export interface GuardStatus {
  /** The service polls every second while the screen is on. `null` when it has not polled in this process. */
  lastPollAt: number | null;
  /** When a frame was last classified. `null` when none was in this process. */
  lastFrameAt: number | null;
  /** False below Android 11. */
  isProtectionSupported: boolean;
  /** `Build.MANUFACTURER`, such as "Xiaomi". */
  manufacturer: string;
  /** The vendor stops background apps unless autostart is allowed. Android cannot report whether it is. */
  hasVendorAutostart: boolean;
  /** The latest attempt to start GuardActivity from the background had no effect. */
  wasActivityStartBlocked: boolean;
}

export type VendorSetting = 'autostart' | 'backgroundActivityStart';

export interface InstalledApp {
  packageName: string;
  label: string;
  /** A URI for `<Image>`, or `null` when the icon cannot be loaded. */
  iconUri: string | null;
  systemCategory: SystemCategory | null;
  installedAt: number;
}

export type GuardPermission = 'usageAccess' | 'overlay' | 'accessibility';

export type GuardEventDetails =
  | { type: 'contentBlocked'; packageName: string }
  /** Logged exactly once for each reminder request, also when the process dies while it is open. */
  | { type: 'reminderEnded'; category: LimitCategory; tapCount: number; outcome: 'closed' | 'grace' | 'abandoned' }
  /** The phone was used for a minute or more between `startedAt` and `at` while `feature` was on but not running. */
  | { type: 'notRunning'; feature: 'limits' | 'protection'; startedAt: number }
  | { type: 'permissionRevoked'; permission: GuardPermission }
  /** The local time moved by `shiftMs`, through the wall clock or the time zone. */
  | { type: 'clockChanged'; shiftMs: number }
  /** Device admin was deactivated in Android's settings. `removeDeviceAdmin` does not log this. */
  | { type: 'uninstallGuardDisabled' };

/** `id` is unique and the same on every read. */
export type GuardEvent = { id: string; at: number } & GuardEventDetails;

export type GuardRequestDetails =
  { type: 'reminder'; category: LimitCategory } | ({ type: 'prayerPause' } & PrayerPause) | { type: 'block' };

/** The screen that GuardRoot must show over the app `packageName`. */
export type GuardRequest = { id: string; packageName: string } & GuardRequestDetails;

/**
 * - `continue` reveals the app. Set a policy that allows it first, or a new request follows.
 * - `close` goes to the launcher.
 * - `leaveContent` sends Back to the app, or goes to the launcher when Back has just failed to leave the content.
 */
export type GuardResolution = 'continue' | 'close' | 'leaveContent';

export interface ScreenGuard {
  /** Stores `policy`, applies it at once and starts the service. */
  setPolicy(policy: GuardPolicy): Promise<void>;
  getUsageDay(): Promise<UsageDay>;
  /** The dates with usage from `fromDate` to `toDate` inclusive, ascending, today included. 400 days are kept. */
  getDailyUsage(fromDate: string, toDate: string): Promise<DailyUsage[]>;
  getStatus(): Promise<GuardStatus>;
  /** Opens the vendor's screen for `setting`, or Jeda's page in Android's settings when there is none. */
  openVendorSetting(setting: VendorSetting): Promise<void>;
  /** The launchable apps other than Jeda, in no particular order. */
  getInstalledApps(): Promise<InstalledApp[]>;

  /** The unacknowledged events, oldest first. Store them, deduplicated by `id`, then acknowledge them. */
  getEvents(): Promise<GuardEvent[]>;
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  /** Calls `listener` after an event is logged. Returns the unsubscribe function. */
  subscribeToEvents(listener: () => void): () => void;

  /** Returns the same object until the request changes, so it can back `useSyncExternalStore`. */
  getRequest(): GuardRequest | null;
  subscribeToRequest(listener: () => void): () => void;
  /** Sets the `tapCount` of the reminder's `reminderEnded` event. Ignored when `requestId` is not current. */
  setReminderTapCount(requestId: string, tapCount: number): Promise<void>;
  /** Ends the request and closes GuardRoot. Ignored when `requestId` is not current. */
  finishRequest(requestId: string, resolution: GuardResolution): Promise<void>;

  removeDeviceAdmin(): Promise<void>;
  /** Hides the current activity from screenshots and screen recordings. A dialog copies this when it opens. */
  setWindowSecure(isSecure: boolean): Promise<void>;
  /** Deletes the policy, usage and events, and stops enforcement until the next `setPolicy`. */
  clearData(): Promise<void>;
}
