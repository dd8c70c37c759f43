import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
  type Notification,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { escape, memoize } from 'es-toolkit';
import { getLocales } from 'expo-localization';

import { LIGHT_COLORS } from '@/constants/colors';
import { getTranslator } from '@/services/localization/translator';
import type { LocalNotification, NotificationChannel, Notifications } from '@/types/notifications';

/** Android never changes the sound or importance of an existing channel. To change one, increase its id's version. */
const CHANNELS: Record<NotificationChannel, Omit<AndroidChannel, 'name'>> = {
  messages: { id: 'messages-v1', importance: AndroidImportance.DEFAULT, sound: 'default' },
  prayerTone: { id: 'prayer-tone-v1', importance: AndroidImportance.HIGH, sound: 'default' },
  prayerSilent: { id: 'prayer-silent-v1', importance: AndroidImportance.HIGH },
  prayerFollowUp: { id: 'prayer-follow-up-v1', importance: AndroidImportance.LOW, vibration: false },
  maintenance: { id: 'maintenance-v1', importance: AndroidImportance.MIN, vibration: false, badge: false },
};

/** Channel names appear in Android's settings, so they follow the phone's language. */
const createChannel = memoize((channel: NotificationChannel): Promise<string> => {
  const t = getTranslator(getLocales()[0].languageTag.startsWith('id') ? 'id' : 'en');
  return notifee.createChannel({ ...CHANNELS[channel], name: t(`prayer.channels.${channel}`) });
});

async function toNotifeeNotification(notification: LocalNotification, startsPlayback = false): Promise<Notification> {
  const { id, channel, title, body, actions = [], data = {}, timeoutMs } = notification;
  return {
    id,
    // notifee parses this text as HTML.
    title: escape(title),
    body: escape(body),
    data,
    android: {
      channelId: await createChannel(channel),
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.primary,
      visibility: channel === 'messages' ? AndroidVisibility.PRIVATE : AndroidVisibility.PUBLIC,
      showTimestamp: true,
      timeoutAfter: timeoutMs,
      pressAction: { id: 'default' },
      actions: actions.map((action) => ({ title: escape(action.title), pressAction: { id: action.id } })),
      asForegroundService: startsPlayback,
    },
  };
}

export function createNotifications(): Notifications {
  return {
    showNotification: async (notification) => {
      await notifee.displayNotification(await toNotifeeNotification(notification));
    },
    dismissNotification: (notificationId) => notifee.cancelDisplayedNotification(notificationId),
    isChannelBlocked: (channel) => notifee.isChannelBlocked(CHANNELS[channel].id),
    scheduleAlarm: async ({ notification, atMs, isExact, startsPlayback, repeatsDaily }) => {
      await notifee.createTriggerNotification(await toNotifeeNotification(notification, startsPlayback), {
        type: TriggerType.TIMESTAMP,
        timestamp: atMs,
        repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
        alarmManager: { type: isExact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    listAlarmIds: () => notifee.getTriggerNotificationIds(),
    cancelAlarms: (alarmIds) => notifee.cancelTriggerNotifications(alarmIds),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
