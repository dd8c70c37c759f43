import { Mutex } from 'async-mutex';

import { getTranslator } from '@/services/localization/translator';
import { prayerSettingsRecord, toPrayerCalculation } from '@/services/prayer/prayer-records';
import { listPrayerTimes } from '@/services/prayer/prayer-times';
import { getPreferences } from '@/services/preferences/preferences-service';
import type { AppServices } from '@/types/app-services';
import type { Alarm } from '@/types/notifications';
import type { PrayerTime } from '@/types/prayer';
import { addDays, DAY_MS, getStartOfDayMs, HOUR_MS, MINUTE_MS, SECOND_MS, toLocalDate } from '@/utils/local-date';
import { defineSingleton } from '@/utils/singleton';

import { createNotificationBuilder } from './adhan-notification';
import { getAdhanSounds, getSoundPath } from './adhan-sound';

export const REFILL_ALARM_ID = 'adhan-refill';
/** Android may deliver an inexact alarm up to an hour late. A later delivery means that the phone was off. */
export const MAXIMUM_DELIVERY_DELAY_MS = HOUR_MS;
export const TEST_DELAY_MS = 5 * SECOND_MS;

const SCHEDULED_DAY_COUNT = 7;
const SCHEDULED_ID_PREFIX = 'adhan-';
const REFILL_TIME_OF_DAY_MS = 5 * MINUTE_MS;

const getScheduleMutex = defineSingleton((_services: AppServices) => new Mutex());

/** Lists the prayers whose Adhan is on, from those whose alarm may still be pending to 7 days ahead. */
async function listAdhanTimes({ repository, clock }: AppServices): Promise<PrayerTime[]> {
  const settings = await repository.read(prayerSettingsRecord);
  const calculation = toPrayerCalculation(settings, clock.getTimeZone());
  if (!calculation) return [];
  const nowMs = clock.getNowMs();
  return listPrayerTimes(calculation, nowMs - MAXIMUM_DELIVERY_DELAY_MS, SCHEDULED_DAY_COUNT + 1).filter(
    ({ prayer, atMs }) => settings.isAdhanOn[prayer] && atMs <= nowMs + SCHEDULED_DAY_COUNT * DAY_MS,
  );
}

async function createAlarmBuilder(services: AppServices): Promise<(time: PrayerTime, isTest: boolean) => Alarm> {
  const buildNotification = await createNotificationBuilder(services);
  const sounds = await getAdhanSounds(services);
  const isExact = await services.permissions.isGranted('exactAlarms');
  return (time, isTest) => {
    const exactKind = getSoundPath(sounds, time.prayer) ? 'playback' : 'deferredTone';
    const kind = isExact ? exactKind : 'immediateTone';
    const notification = buildNotification({ ...time, kind, isTest });
    return { notification, atMs: time.atMs, isExact, startsPlayback: kind === 'playback' };
  };
}

/** Wakes the app after each midnight, so that prayer pauses are renewed even when every Adhan is off. */
async function listRefillAlarms(services: AppServices): Promise<Alarm[]> {
  const { location } = await services.repository.read(prayerSettingsRecord);
  if (!location) return [];
  const t = getTranslator((await getPreferences(services)).language);
  const timeZone = services.clock.getTimeZone();
  const tomorrow = addDays(toLocalDate(services.clock.getNowMs(), timeZone), 1);
  return [
    {
      notification: { id: REFILL_ALARM_ID, channel: 'maintenance', title: t('prayer.adhan.refillTitle'), body: '' },
      atMs: getStartOfDayMs(tomorrow, timeZone) + REFILL_TIME_OF_DAY_MS,
      isExact: false,
      repeatsDaily: true,
    },
  ];
}

/**
 * Makes the scheduled alarms match the settings, permissions and clock. It is idempotent. Every future alarm is
 * recreated, because notifee still lists an alarm that Android has dropped after a force stop or a revoked permission.
 */
export function reconcileAlarms(services: AppServices): Promise<void> {
  const { notifications, clock } = services;
  return getScheduleMutex(services).runExclusive(async () => {
    const buildAlarm = await createAlarmBuilder(services);
    const adhanAlarms = (await listAdhanTimes(services)).map((time) => buildAlarm(time, false));
    const alarms = [...adhanAlarms, ...(await listRefillAlarms(services))];

    const expectedIds = new Set(alarms.map((alarm) => alarm.notification.id));
    const scheduledIds = await notifications.listAlarmIds();
    await notifications.cancelAlarms(
      scheduledIds.filter((id) => id.startsWith(SCHEDULED_ID_PREFIX) && !expectedIds.has(id)),
    );
    for (const alarm of alarms) {
      // An alarm that is due stays as it is: either it has been delivered, or Android is about to deliver it.
      if (alarm.atMs > clock.getNowMs() + SECOND_MS) await notifications.scheduleAlarm(alarm);
    }
  });
}

/** Finds the next prayer whose alarm is really scheduled, after any reconciliation in progress. */
export function findNextScheduledAdhan(services: AppServices): Promise<PrayerTime | null> {
  return getScheduleMutex(services).runExclusive(async () => {
    const buildAlarm = await createAlarmBuilder(services);
    const scheduledIds = await services.notifications.listAlarmIds();
    const isScheduled = (time: PrayerTime): boolean =>
      time.atMs > services.clock.getNowMs() && scheduledIds.includes(buildAlarm(time, false).notification.id);
    return (await listAdhanTimes(services)).find(isScheduled) ?? null;
  });
}

/** Schedules a real alarm a few seconds ahead, with the sound of `prayer`, so the user can lock the screen first. */
export async function scheduleTestAdhan(services: AppServices, prayer: PrayerTime['prayer']): Promise<void> {
  const buildAlarm = await createAlarmBuilder(services);
  const atMs = services.clock.getNowMs() + TEST_DELAY_MS;
  const date = toLocalDate(atMs, services.clock.getTimeZone());
  await services.notifications.scheduleAlarm(buildAlarm({ prayer, date, atMs }, true));
}
