import notifee, { type Event, EventType } from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import { handleNotificationEvent, refillPrayerSchedules } from '@/services/adhan/adhan-events';
import { runAdhanPlayback } from '@/services/adhan/adhan-playback';
import type { AppServices } from '@/types/app-services';
import type { NotificationEvent } from '@/types/notifications';

/** Started by modules/screen-guard when the time zone or the clock changes. */
const TIME_CHANGE_TASK = 'JedaTimeChange';

function toNotificationEvent({ type, detail: { notification, pressAction } }: Event): NotificationEvent | null {
  if (!notification?.id) return null;
  const source = { notificationId: notification.id, data: notification.data ?? {} };
  switch (type) {
    case EventType.DELIVERED:
      return { ...source, type: 'delivered' };
    case EventType.DISMISSED:
      return { ...source, type: 'dismissed' };
    case EventType.FG_ALREADY_EXIST:
      return { ...source, type: 'playbackRejected' };
    case EventType.ACTION_PRESS:
      return pressAction ? { ...source, type: 'actionPressed', actionId: pressAction.id } : null;
    default:
      return null;
  }
}

/** Must run when the bundle loads, because Android starts these handlers without an activity. */
export function registerBackgroundHandlers(services: AppServices): void {
  const { logError } = services.system;
  // React Native never finishes a headless task that rejects, so each handler logs its error instead.
  const handleEvent = async (notifeeEvent: Event): Promise<void> => {
    const event = toNotificationEvent(notifeeEvent);
    if (event) await handleNotificationEvent(services, event).catch(logError);
  };

  // notifee sends an event to only one of these, depending on whether an activity of the app is resumed.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee.registerForegroundService(async (notification) => {
    await runAdhanPlayback(services, notification.data ?? {}).catch(logError);
    await notifee.stopForegroundService().catch(logError);
  });
  AppRegistry.registerHeadlessTask(TIME_CHANGE_TASK, () => () => refillPrayerSchedules(services));
}
