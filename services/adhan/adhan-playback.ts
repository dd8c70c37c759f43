import { getTranslator } from '@/services/localization/translator';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { getPreferences } from '@/services/preferences/preferences-service';
import type { AppServices } from '@/types/app-services';
import { MINUTE_MS, SECOND_MS } from '@/utils/local-date';
import { createObservable } from '@/utils/observable';
import { defineSingleton } from '@/utils/singleton';

import { type Announcement, createNotificationBuilder, parseAnnouncement } from './adhan-notification';
import { MAXIMUM_DELIVERY_DELAY_MS } from './adhan-schedule';
import { getAdhanSounds, getSoundPath } from './adhan-sound';

const MAXIMUM_SOUND_DELAY_MS = 5 * MINUTE_MS;
/** Ends a picked file that turns out to be a lecture, and a player that never reports its end. */
const MAXIMUM_PLAYBACK_MS = 10 * MINUTE_MS;

interface AdhanPlayback {
  controller: AbortController;
  /** False once the user has ticked the prayer or swiped the notification away. */
  needsFollowUp: boolean;
}

/** The Adhan that is playing, or null. */
export const getAdhanPlayback = defineSingleton((_services: AppServices) =>
  createObservable<AdhanPlayback | null>(null),
);

export function stopAdhan(services: AppServices, { needsFollowUp = true } = {}): void {
  const playback = getAdhanPlayback(services).getValue();
  if (!playback) return;
  playback.needsFollowUp = needsFollowUp;
  playback.controller.abort();
}

export function isPhoneQuiet({ audioState }: AppServices): boolean {
  return audioState.getRingerMode() !== 'normal' || audioState.isCallActive();
}

export function isAnnouncementExpired({ clock }: AppServices, { atMs }: Announcement): boolean {
  return clock.getNowMs() - atMs > MAXIMUM_DELIVERY_DELAY_MS;
}

/** expo-audio plays even without audio focus, so every condition is checked here. */
export async function isSoundAllowed(services: AppServices, { atMs }: Announcement): Promise<boolean> {
  if (services.clock.getNowMs() - atMs > MAXIMUM_SOUND_DELAY_MS || isPhoneQuiet(services)) return false;
  // Without a visible notification, the user would have no Stop button.
  return (
    (await services.permissions.isGranted('notifications')) &&
    !(await services.notifications.isChannelBlocked('prayerSilent'))
  );
}

export async function showNotice(
  services: AppServices,
  announcement: Announcement,
  kind: 'toneNotice' | 'followUp',
): Promise<void> {
  const t = getTranslator((await getPreferences(services)).language);
  const { location } = await services.repository.read(prayerSettingsRecord);
  const buildNotification = createNotificationBuilder(services.clock, t, location);
  await services.notifications.showNotification(buildNotification({ ...announcement, kind }));
}

/** Plays the file until it ends, `signal` aborts, or the phone turns quiet. Resolves to false when it cannot be played. */
function playFile(services: AppServices, path: string, signal: AbortSignal): Promise<boolean> {
  if (signal.aborted) return Promise.resolve(true);
  return new Promise((resolve) => {
    const deadlineMs = services.clock.getElapsedRealtimeMs() + MAXIMUM_PLAYBACK_MS;
    // An interrupted Adhan is not resumed later, so a pause ends it.
    const player = services.audio.createPlayer((status) => {
      if (status !== 'loading' && status !== 'playing') finishPlayback(status !== 'failed');
    });
    const timer = setInterval(() => {
      if (isPhoneQuiet(services) || services.clock.getElapsedRealtimeMs() > deadlineMs) finishPlayback(true);
    }, SECOND_MS);
    const handleAbort = (): void => finishPlayback(true);

    function finishPlayback(wasPlayable: boolean): void {
      clearInterval(timer);
      signal.removeEventListener('abort', handleAbort);
      player.release();
      resolve(wasPlayable);
    }

    signal.addEventListener('abort', handleAbort);
    player.play(services.files.getUri(path));
  });
}

/** The body of the foreground service, which ends when this resolves. A missing or broken file falls back to the tone. */
export async function runAdhanPlayback(services: AppServices, data: Record<string, unknown>): Promise<void> {
  const announcement = parseAnnouncement(data);
  if (!announcement || isAnnouncementExpired(services, announcement)) return;

  const playback = { controller: new AbortController(), needsFollowUp: true };
  getAdhanPlayback(services).setValue(playback);
  try {
    if (await isSoundAllowed(services, announcement)) {
      const path = getSoundPath(await getAdhanSounds(services), announcement.prayer);
      const wasPlayable = path !== null && (await playFile(services, path, playback.controller.signal));
      if (!wasPlayable) return await showNotice(services, announcement, 'toneNotice');
      if (announcement.isTest) return;
    }
    if (playback.needsFollowUp) await showNotice(services, announcement, 'followUp');
  } finally {
    getAdhanPlayback(services).setValue(null);
  }
}
