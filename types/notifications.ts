/**
 * - `messages`: push messages, with the phone's notification tone.
 * - `prayerTone`: a prayer time, with the notification tone.
 * - `prayerSilent`: a prayer time without a tone, used while the recording plays or when sound is not allowed.
 * - `prayerFollowUp`: stays after the recording ends, without vibrating or appearing on top again.
 * - `maintenance`: the daily refill, which is dismissed as soon as it is delivered.
 */
export type NotificationChannel = 'messages' | 'prayerTone' | 'prayerSilent' | 'prayerFollowUp' | 'maintenance';

export interface NotificationAction {
  id: string;
  title: string;
}

export interface LocalNotification {
  /** A second notification or alarm with the same `id` replaces the first. */
  id: string;
  channel: NotificationChannel;
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
  actions?: NotificationAction[];
  /** Returned in the notification's events. */
  data?: Record<string, string>;
  /** Android removes the notification this long after it appears. */
  timeoutMs?: number;
}

export interface Alarm {
  notification: LocalNotification;
  /** Must be in the future when the alarm is scheduled. */
  atMs: number;
  /** Needs the exact-alarm permission; without it, Android never delivers the alarm. */
  isExact: boolean;
  /** Starts the foreground service that plays the Adhan. Only exact alarms may do so. */
  startsPlayback?: boolean;
  repeatsDaily?: boolean;
}

export type NotificationEvent = { notificationId: string; data: Record<string, unknown> } & (
  | { type: 'delivered' | 'dismissed' }
  /** An alarm with `startsPlayback` was not displayed, because the foreground service was already running. */
  | { type: 'playbackRejected' }
  | { type: 'actionPressed'; actionId: string }
);

/** Local notifications and the alarms that display them later. */
export interface Notifications {
  /** Displays `notification` now. Pressing it opens the app. */
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(notificationId: string): Promise<void>;
  /** Resolves to true when the user has turned `channel` off in Android's settings. */
  isChannelBlocked(channel: NotificationChannel): Promise<boolean>;
  scheduleAlarm(alarm: Alarm): Promise<void>;
  listAlarmIds(): Promise<string[]>;
  cancelAlarms(alarmIds: string[]): Promise<void>;
  /** Cancels every alarm and dismisses every notification. */
  cancelAll(): Promise<void>;
}
