import { sortBy } from 'es-toolkit';

import { handleNotificationEvent } from '@/services/adhan/adhan-events';
import { runAdhanPlayback } from '@/services/adhan/adhan-playback';
import type { AppServices } from '@/types/app-services';
import type {
  Alarm,
  LocalNotification,
  NotificationChannel,
  NotificationEvent,
  Notifications,
} from '@/types/notifications';
import { DAY_MS } from '@/utils/local-date';

import { createPersistedState } from './key-value-store';
import type { PhoneState } from './phone-state';

/** notifee's documented limit. */
const MAXIMUM_ALARM_COUNT = 50;
/** The lowest of Android's limits. While an app displays this many notifications, its new ones are dropped. */
const MAXIMUM_DISPLAYED_COUNT = 24;

type DisplayedNotification = LocalNotification & { shownAtMs: number };

interface NotificationHandlers {
  handleEvent(event: NotificationEvent): Promise<void>;
  runPlayback(data: Record<string, unknown>): Promise<void>;
}

export interface FakeNotifications extends Notifications {
  /** In order of time. */
  listAlarms(): Alarm[];
  listDisplayed(): LocalNotification[];
  blockedChannels: NotificationChannel[];
  setHandlers(handlers: NotificationHandlers): void;
  /** Delivers every due alarm together, as after a boot. Resolves without waiting for the playback service. */
  deliverDueAlarms(): Promise<void>;
  pressAction(notificationId: string, actionId: string): Promise<void>;
  swipeAway(notificationId: string): Promise<void>;
}

/** Does for the fake what device/background-handlers.ts does for notifee. */
export function connectAdhanHandlers(phone: AppServices & { notifications: FakeNotifications }): void {
  phone.notifications.setHandlers({
    handleEvent: (event) => handleNotificationEvent(phone, event),
    runPlayback: (data) => runAdhanPlayback(phone, data),
  });
}

export function createFakeNotifications({ storage, clock, permissions, system }: PhoneState): FakeNotifications {
  const alarms = createPersistedState<Alarm[]>(storage, 'alarms', []);
  const displayed = createPersistedState<DisplayedNotification[]>(storage, 'notifications', []);
  let handlers: NotificationHandlers | undefined;
  let isServiceRunning = false;

  const removeAlarms = (ids: string[]): void =>
    alarms.setValue(alarms.getValue().filter((alarm) => !ids.includes(alarm.notification.id)));
  const addAlarm = (alarm: Alarm): void => alarms.setValue(sortBy([...alarms.getValue(), alarm], ['atMs']));
  const listDisplayed = (): DisplayedNotification[] =>
    displayed.getValue().filter(({ shownAtMs, timeoutMs }) => !timeoutMs || clock.getNowMs() < shownAtMs + timeoutMs);
  const removeDisplayed = (id: string): void =>
    displayed.setValue(listDisplayed().filter((notification) => notification.id !== id));

  function addDisplayed(notification: LocalNotification): void {
    removeDisplayed(notification.id);
    if (!permissions.hasPermission('notifications') || fake.blockedChannels.includes(notification.channel)) return;
    if (listDisplayed().length >= MAXIMUM_DISPLAYED_COUNT) return;
    displayed.setValue([...listDisplayed(), { ...notification, shownAtMs: clock.getNowMs() }]);
  }

  function describeSource({ id, data = {} }: LocalNotification): Pick<NotificationEvent, 'notificationId' | 'data'> {
    return { notificationId: id, data };
  }

  function getDisplayed(id: string): LocalNotification {
    const notification = listDisplayed().find((candidate) => candidate.id === id);
    if (!notification) throw new Error(`Notification ${id} is not displayed`);
    return notification;
  }

  async function runService(notification: LocalNotification): Promise<void> {
    isServiceRunning = true;
    await handlers?.runPlayback(notification.data ?? {}).catch(system.logError);
    isServiceRunning = false;
    removeDisplayed(notification.id);
  }

  async function deliverAlarm(alarm: Alarm): Promise<void> {
    const { notification, startsPlayback } = alarm;
    removeAlarms([notification.id]);
    if (alarm.repeatsDaily)
      addAlarm({ ...alarm, atMs: alarm.atMs + (Math.floor((clock.getNowMs() - alarm.atMs) / DAY_MS) + 1) * DAY_MS });
    if (alarm.isExact && !permissions.hasPermission('exactAlarms')) return;

    if (startsPlayback && isServiceRunning) {
      await handlers?.handleEvent({ ...describeSource(notification), type: 'playbackRejected' });
    } else {
      addDisplayed(notification);
      if (startsPlayback) void runService(notification);
    }
    await handlers?.handleEvent({ ...describeSource(notification), type: 'delivered' });
  }

  const fake: FakeNotifications = {
    blockedChannels: [],
    listAlarms: alarms.getValue,
    listDisplayed,
    setHandlers: (newHandlers) => {
      handlers = newHandlers;
    },
    deliverDueAlarms: async () => {
      await Promise.all(
        alarms
          .getValue()
          .filter((alarm) => alarm.atMs <= clock.getNowMs())
          .map(deliverAlarm),
      );
    },
    pressAction: async (id, actionId) =>
      handlers?.handleEvent({ ...describeSource(getDisplayed(id)), type: 'actionPressed', actionId }),
    swipeAway: async (id) => {
      const source = describeSource(getDisplayed(id));
      removeDisplayed(id);
      await handlers?.handleEvent({ ...source, type: 'dismissed' });
    },
    showNotification: async (notification) => {
      addDisplayed(notification);
      await handlers?.handleEvent({ ...describeSource(notification), type: 'delivered' });
    },
    dismissNotification: async (id) => removeDisplayed(id),
    isChannelBlocked: async (channel) => fake.blockedChannels.includes(channel),
    scheduleAlarm: async (alarm) => {
      if (alarm.atMs <= clock.getNowMs()) throw new Error(`atMs ${alarm.atMs} must be in the future`);
      removeAlarms([alarm.notification.id]);
      if (alarms.getValue().length >= MAXIMUM_ALARM_COUNT) throw new Error(`More than ${MAXIMUM_ALARM_COUNT} alarms`);
      addAlarm(alarm);
    },
    listAlarmIds: async () => alarms.getValue().map((alarm) => alarm.notification.id),
    cancelAlarms: async (ids) => removeAlarms(ids),
    cancelAll: async () => {
      alarms.setValue([]);
      displayed.setValue([]);
    },
  };
  return fake;
}
