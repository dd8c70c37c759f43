import { compact, memoize } from 'es-toolkit';
import * as v from 'valibot';

import { formatTime } from '@/services/localization/formatting';
import type { Translator } from '@/services/localization/translator';
import { getLocationName } from '@/services/prayer/location-service';
import type { PrayerLocation } from '@/services/prayer/prayer-records';
import { getForeignZoneLabel } from '@/services/prayer/time-format';
import { localDateSchema } from '@/services/storage/schemas';
import type { Clock } from '@/types/clock';
import type { LocalNotification, NotificationChannel } from '@/types/notifications';
import { type Prayer, PRAYERS, type PrayerTime } from '@/types/prayer';
import { DAY_MS } from '@/utils/local-date';

const STOP_ACTION_ID = 'stop';
export const PRAYED_ACTION_ID = 'prayed';
export const ALARM_ID_PREFIX = 'adhan-';
/** Android drops an app's new notifications, and their tone, while 24 to 50 of its earlier ones are displayed. */
const NOTIFICATION_TIMEOUT_MS = DAY_MS;

/**
 * - `playback`: an exact alarm that starts the foreground service, which decides whether the file may play.
 * - `deferredTone`: an exact alarm without a sound; its handler decides whether the tone may sound.
 * - `immediateTone`: an inexact alarm. Android sounds the tone itself, since the delivery is often late.
 * - `toneNotice`, `followUp`: not alarms, but notifications that a handler shows.
 */
const CHANNEL_BY_KIND = {
  playback: 'prayerSilent',
  deferredTone: 'prayerSilent',
  immediateTone: 'prayerTone',
  toneNotice: 'prayerTone',
  followUp: 'prayerFollowUp',
} satisfies Record<string, NotificationChannel>;

const announcementSchema = v.object({
  prayer: v.picklist(PRAYERS),
  date: localDateSchema,
  atMs: v.number(),
  kind: v.picklist(Object.keys(CHANNEL_BY_KIND) as (keyof typeof CHANNEL_BY_KIND)[]),
  isTest: v.boolean(),
});

/** One prayer time as a notification carries it. */
export type Announcement = v.InferOutput<typeof announcementSchema>;

/** Reads the announcement from a notification's `data`. Null for any other notification. */
export function parseAnnouncement(data: Record<string, unknown>): Announcement | null {
  return typeof data.announcement === 'string' ? v.parse(announcementSchema, JSON.parse(data.announcement)) : null;
}

/** The id includes the instant, so that a changed prayer time never leaves its old alarm behind. */
export function getAlarmId({ prayer, atMs }: PrayerTime): string {
  return `${ALARM_ID_PREFIX}${prayer}-${atMs}`;
}

function getNotificationId(announcement: Announcement): string {
  const { kind, isTest } = announcement;
  const id = isTest ? 'test-adhan' : getAlarmId(announcement);
  // Android removes a foreground service's notification when the service ends, so what follows it needs another id.
  return kind === 'toneNotice' || kind === 'followUp' ? `${id}-notice` : id;
}

/** Returns a function that words an announcement in the user's language, location and time format. */
export function createNotificationBuilder(
  clock: Clock,
  t: Translator,
  location: PrayerLocation | null,
): (announcement: Announcement) => LocalNotification {
  const phoneTimeZone = clock.getTimeZone();
  const timeZone = location?.timeZone ?? phoneTimeZone;
  const uses24HourFormat = clock.uses24HourFormat();
  // A week of alarms repeats each of these texts seven times or more.
  const getTitle = memoize((prayer: Prayer) => t('prayer.timeFor', { prayer: t(`common.prayers.${prayer}`) }));
  const stopAction = { id: STOP_ACTION_ID, title: t('prayer.adhan.stop') };
  const prayedAction = { id: PRAYED_ACTION_ID, title: t('prayer.pause.prayed') };

  return (announcement) => {
    const { prayer, atMs, kind, isTest } = announcement;
    const zoneLabel = getForeignZoneLabel(timeZone, phoneTimeZone, atMs);
    const time = compact([formatTime(atMs, timeZone, uses24HourFormat), zoneLabel]).join(' ');
    return {
      id: getNotificationId(announcement),
      channel: CHANNEL_BY_KIND[kind],
      title: isTest ? t('prayer.adhan.testTitle') : getTitle(prayer),
      body: location ? `${time} · ${getLocationName(location)}` : time,
      actions: compact([kind === 'playback' && stopAction, !isTest && prayedAction]),
      data: { announcement: JSON.stringify(announcement) },
      timeoutMs: NOTIFICATION_TIMEOUT_MS,
    };
  };
}
