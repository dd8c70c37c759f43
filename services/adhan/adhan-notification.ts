import { boolean, type InferType, number, object, string } from 'yup';

import { formatTime } from '@/services/localization/formatting';
import { getTranslator } from '@/services/localization/translator';
import { getLocationName } from '@/services/prayer/location-service';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { getForeignZoneLabel } from '@/services/prayer/time-format';
import { getPreferences } from '@/services/preferences/preferences-service';
import { localDateSchema } from '@/services/storage/records';
import type { AppServices } from '@/types/app-services';
import type { LocalNotification, NotificationChannel } from '@/types/notifications';
import { PRAYERS } from '@/types/prayer';

const STOP_ACTION_ID = 'stop';
export const PRAYED_ACTION_ID = 'prayed';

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

const announcementSchema = object({
  prayer: string().oneOf(PRAYERS).required(),
  date: localDateSchema,
  atMs: number().required(),
  kind: string()
    .oneOf(Object.keys(CHANNEL_BY_KIND) as (keyof typeof CHANNEL_BY_KIND)[])
    .required(),
  isTest: boolean().required(),
});

/** One prayer time as a notification carries it. */
export type Announcement = InferType<typeof announcementSchema>;

/** Reads the announcement from a notification's `data`. Null for any other notification. */
export function parseAnnouncement(data: Record<string, unknown>): Announcement | null {
  return typeof data.announcement === 'string' ? announcementSchema.validateSync(JSON.parse(data.announcement)) : null;
}

/** The id includes the instant, so that a changed prayer time never leaves its old alarm behind. */
function getNotificationId({ prayer, atMs, kind, isTest }: Announcement): string {
  const id = isTest ? 'test-adhan' : `adhan-${prayer}-${atMs}`;
  // Android removes a foreground service's notification when the service ends, so what follows it needs another id.
  return kind === 'toneNotice' || kind === 'followUp' ? `${id}-notice` : id;
}

/** Returns a function that words an announcement in the user's language, location and time format. */
export async function createNotificationBuilder(
  services: AppServices,
): Promise<(announcement: Announcement) => LocalNotification> {
  const { clock } = services;
  const t = getTranslator((await getPreferences(services)).language);
  const { location } = await services.repository.read(prayerSettingsRecord);
  const phoneTimeZone = clock.getTimeZone();
  const timeZone = location?.timeZone ?? phoneTimeZone;
  const uses24HourFormat = clock.uses24HourFormat();
  const zoneLabel = getForeignZoneLabel(timeZone, phoneTimeZone, clock.getNowMs());

  return (announcement) => {
    const { prayer, atMs, kind, isTest } = announcement;
    const time = [formatTime(atMs, timeZone, uses24HourFormat), zoneLabel].filter(Boolean).join(' ');
    return {
      id: getNotificationId(announcement),
      channel: CHANNEL_BY_KIND[kind],
      title: isTest ? t('prayer.adhan.testTitle') : t('prayer.timeFor', { prayer: t(`common.prayers.${prayer}`) }),
      body: location ? `${time} · ${getLocationName(location)}` : time,
      actions: [
        ...(kind === 'playback' ? [{ id: STOP_ACTION_ID, title: t('prayer.adhan.stop') }] : []),
        ...(isTest ? [] : [{ id: PRAYED_ACTION_ID, title: t('prayer.pause.prayed') }]),
      ],
      data: { announcement: JSON.stringify(announcement) },
    };
  };
}
