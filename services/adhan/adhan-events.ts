import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { endTickedPause } from '@/services/prayer/pause-ending';
import { setPrayerDone } from '@/services/worship/worship-day-service';
import type { AppServices } from '@/types/app-services';
import type { NotificationEvent } from '@/types/notifications';

import { type Announcement, parseAnnouncement, PRAYED_ACTION_ID } from './adhan-notification';
import { isAnnouncementExpired, isSoundAllowed, showNotice, stopAdhan } from './adhan-playback';
import { reconcileAlarms, REFILL_ALARM_ID } from './adhan-schedule';

/** Renews the alarms and the guard's prayer pauses. Neither depends on the other's success. */
export async function refillPrayerSchedules(services: AppServices): Promise<void> {
  const results = await Promise.allSettled([reconcileAlarms(services), syncGuardPolicy(services)]);
  for (const result of results) {
    if (result.status === 'rejected') services.system.logError(result.reason);
  }
}

async function handleDelivery(
  services: AppServices,
  notificationId: string,
  announcement: Announcement,
): Promise<void> {
  const { kind } = announcement;
  if (kind === 'toneNotice' || kind === 'followUp') return;
  try {
    if (isAnnouncementExpired(services, announcement)) {
      await services.notifications.dismissNotification(notificationId);
    } else if (kind === 'deferredTone' && (await isSoundAllowed(services, announcement))) {
      await showNotice(services, announcement, 'toneNotice');
      await services.notifications.dismissNotification(notificationId);
    }
  } finally {
    await refillPrayerSchedules(services);
  }
}

/** Handles an event of any notification, whether or not the app is open. */
export async function handleNotificationEvent(services: AppServices, event: NotificationEvent): Promise<void> {
  if (event.notificationId === REFILL_ALARM_ID && event.type === 'delivered') {
    await services.notifications.dismissNotification(REFILL_ALARM_ID);
    return refillPrayerSchedules(services);
  }

  const announcement = parseAnnouncement(event.data);
  if (!announcement) return;
  const isPlayback = announcement.kind === 'playback';
  switch (event.type) {
    case 'delivered':
      return handleDelivery(services, event.notificationId, announcement);
    case 'playbackRejected':
      if (isAnnouncementExpired(services, announcement)) return;
      return showNotice(
        services,
        announcement,
        (await isSoundAllowed(services, announcement)) ? 'toneNotice' : 'followUp',
      );
    case 'dismissed':
      if (isPlayback) stopAdhan(services, { needsFollowUp: false });
      return;
    case 'actionPressed':
      if (event.actionId !== PRAYED_ACTION_ID) return stopAdhan(services);
      if (isPlayback) stopAdhan(services, { needsFollowUp: false });
      await setPrayerDone(services, announcement.date, announcement.prayer, true);
      await endTickedPause(services);
      return services.notifications.dismissNotification(event.notificationId);
  }
}
