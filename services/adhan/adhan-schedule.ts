import { Mutex } from 'async-mutex';

import { getTranslator, type Translator } from '@/services/localization/translator';
import {
  type PrayerLocation,
  type PrayerSettings,
  prayerSettingsRecord,
  toPrayerCalculation,
} from '@/services/prayer/prayer-records';
import { listPrayerTimes } from '@/services/prayer/prayer-times';
import { getPreferences } from '@/services/preferences/preferences-service';
import type { AppServices } from '@/types/app-services';
import type { Clock } from '@/types/clock';
import type { Alarm } from '@/types/notifications';
import type { Prayer, PrayerTime } from '@/types/prayer';
import { addDays, DAY_MS, getStartOfDayMs, getToday, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/local-date';
import { defineSingleton } from '@/utils/singleton';

import { ALARM_ID_PREFIX, createNotificationBuilder, getAlarmId } from './adhan-notification';
import { getAdhanSounds, getSoundPath } from './adhan-sound';

export const REFILL_ALARM_ID = `${ALARM_ID_PREFIX}refill`;
/** Android may deliver an inexact alarm up to an hour late. A later delivery means that the phone was off. */
export const MAXIMUM_DELIVERY_DELAY_MS = HOUR_MS;
export const TEST_DELAY_MS = 5 * SECOND_MS;

const SCHEDULED_DAY_COUNT = 7;
const REFILL_TIME_OF_DAY_MS = 5 * MINUTE_MS;

interface Scheduler {
  mutex: Mutex;
  /** The reconciliation that waits for `mutex`. It has read nothing yet, so later requests can share it. */
  queuedRun: Promise<void> | null;
}

const getScheduler = defineSingleton((_services: AppServices): Scheduler => ({ mutex: new Mutex(), queuedRun: null }));

/** Lists the prayers whose Adhan is on, from those whose alarm may still be pending to 7 days ahead. */
function listAdhanTimes(clock: Clock, settings: PrayerSettings): PrayerTime[] {
  const calculation = toPrayerCalculation(settings, clock.getTimeZone());
  if (!calculation) return [];
  const nowMs = clock.getNowMs();
  return listPrayerTimes(calculation, nowMs - MAXIMUM_DELIVERY_DELAY_MS, nowMs + SCHEDULED_DAY_COUNT * DAY_MS).filter(
    ({ prayer }) => settings.isAdhanOn[prayer],
  );
}

async function createAlarmBuilder(
  services: AppServices,
  t: Translator,
  location: PrayerLocation | null,
): Promise<(time: PrayerTime, isTest: boolean) => Alarm> {
  const buildNotification = createNotificationBuilder(services.clock, t, location);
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
function createRefillAlarm(clock: Clock, t: Translator): Alarm {
  return {
    notification: { id: REFILL_ALARM_ID, channel: 'maintenance', title: t('prayer.adhan.refillTitle'), body: '' },
    atMs: getStartOfDayMs(addDays(getToday(clock), 1), clock.getTimeZone()) + REFILL_TIME_OF_DAY_MS,
    isExact: false,
    repeatsDaily: true,
  };
}

async function listExpectedAlarms(services: AppServices): Promise<Alarm[]> {
  const settings = await services.repository.read(prayerSettingsRecord);
  if (!settings.location) return [];
  const t = getTranslator((await getPreferences(services)).language);
  const buildAlarm = await createAlarmBuilder(services, t, settings.location);
  const adhanAlarms = listAdhanTimes(services.clock, settings).map((time) => buildAlarm(time, false));
  return [...adhanAlarms, createRefillAlarm(services.clock, t)];
}

/** Recreates every future alarm, because notifee still lists one that Android dropped at a force stop or a revoked permission. */
async function replaceAlarms(services: AppServices): Promise<void> {
  const { notifications, clock } = services;
  const alarms = await listExpectedAlarms(services);
  const expectedIds = new Set(alarms.map((alarm) => alarm.notification.id));
  const scheduledIds = await notifications.listAlarmIds();
  await notifications.cancelAlarms(scheduledIds.filter((id) => id.startsWith(ALARM_ID_PREFIX) && !expectedIds.has(id)));
  for (const alarm of alarms) {
    // An alarm that is due stays as it is: either it has been delivered, or Android is about to deliver it.
    if (alarm.atMs > clock.getNowMs() + SECOND_MS) await notifications.scheduleAlarm(alarm);
  }
}

/** Makes the scheduled alarms match the settings, permissions and clock. It is idempotent. */
export function reconcileAlarms(services: AppServices): Promise<void> {
  const scheduler = getScheduler(services);
  scheduler.queuedRun ??= scheduler.mutex.runExclusive(() => {
    scheduler.queuedRun = null;
    return replaceAlarms(services);
  });
  return scheduler.queuedRun;
}

/** Finds the next prayer whose alarm is really scheduled, after any reconciliation in progress. */
export function findNextScheduledAdhan(services: AppServices): Promise<PrayerTime | null> {
  const { clock, notifications, repository } = services;
  return getScheduler(services).mutex.runExclusive(async () => {
    const times = listAdhanTimes(clock, await repository.read(prayerSettingsRecord));
    const scheduledIds = await notifications.listAlarmIds();
    return times.find((time) => time.atMs > clock.getNowMs() && scheduledIds.includes(getAlarmId(time))) ?? null;
  });
}

/** Schedules a real alarm a few seconds ahead, with the sound of `prayer`, so the user can lock the screen first. */
export async function scheduleTestAdhan(services: AppServices, prayer: Prayer): Promise<void> {
  const { clock, notifications, repository } = services;
  const t = getTranslator((await getPreferences(services)).language);
  const buildAlarm = await createAlarmBuilder(services, t, (await repository.read(prayerSettingsRecord)).location);
  const time = { prayer, date: getToday(clock), atMs: clock.getNowMs() + TEST_DELAY_MS };
  await notifications.scheduleAlarm(buildAlarm(time, true));
}
