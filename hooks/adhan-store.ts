import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { findNextScheduledAdhan, scheduleTestAdhan, TEST_DELAY_MS } from '@/services/adhan/adhan-schedule';
import { isPhoneQuiet } from '@/services/adhan/adhan-playback';
import {
  type AdhanSounds,
  adhanSoundsRecord,
  getAdhanSounds,
  MAXIMUM_SOUND_FILE_BYTES,
  pickSoundFile,
  type SoundSlot,
} from '@/services/adhan/adhan-sound';
import { downloadRecording } from '@/services/adhan/recording-download';
import { formatByteCount } from '@/services/localization/formatting';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import type { Prayer, PrayerTime } from '@/types/prayer';
import { MINUTE_MS, SECOND_MS } from '@/utils/local-date';

import { PERMISSIONS_KEY } from './permissions-store';
import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useServiceQuery } from './service-query';
import { useSnackbar } from './snackbar-provider';

export const NEXT_ADHAN_KEY = ['next-adhan'];

export function useAdhanSounds(): UseQueryResult<AdhanSounds> {
  return useServiceQuery(['adhan-sounds'], getAdhanSounds, { dependsOn: [adhanSoundsRecord], isLive: true });
}

export function useNextScheduledAdhan(): UseQueryResult<PrayerTime | null> {
  return useServiceQuery(NEXT_ADHAN_KEY, findNextScheduledAdhan, {
    dependsOn: [prayerSettingsRecord],
    isLive: true,
    refetchInterval: MINUTE_MS,
  });
}

export function useIsPrayerChannelBlocked(): boolean {
  const query = useServiceQuery(
    [...PERMISSIONS_KEY, 'prayer-channels'],
    async ({ notifications }) =>
      (await notifications.isChannelBlocked('prayerSilent')) || (await notifications.isChannelBlocked('prayerTone')),
    { isLive: true },
  );
  return query.data ?? false;
}

/** Asks for the notification permission if it is missing, then schedules the test. */
export function useSendTestAdhan(): UseMutationResult<void, Error, Prayer> {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return useServiceMutation(
    async (services, prayer: Prayer) => {
      const { permissions } = services;
      if (!(await permissions.isGranted('notifications')) && !(await permissions.request('notifications'))) {
        return showSnackbar({ message: t('prayer.adhan.channelOff') });
      }
      await scheduleTestAdhan(services, prayer);
      const seconds = TEST_DELAY_MS / SECOND_MS;
      showSnackbar({
        message: isPhoneQuiet(services) ? t('prayer.adhan.testQuiet') : t('prayer.adhan.testSent', { seconds }),
      });
    },
    { invalidates: [PERMISSIONS_KEY], getErrorMessage: () => t('prayer.adhan.testFailed') },
  );
}

export function useDownloadRecording(): UseMutationResult<void, Error, SoundSlot> {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return useServiceMutation(async (services, slot: SoundSlot) => {
    const result = await downloadRecording(services, slot);
    if (result.status === 'complete' || result.reason === 'cancelled') return;
    showSnackbar({
      message: t(result.reason === 'diskFull' ? 'prayer.sound.diskFull' : 'prayer.sound.downloadFailed'),
    });
  });
}

export function usePickSoundFile(): UseMutationResult<void, Error, SoundSlot> {
  const { t, language } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return useServiceMutation(async (services, slot: SoundSlot) => {
    const outcome = await pickSoundFile(services, slot);
    if (outcome === 'selected' || outcome === 'cancelled') return;
    showSnackbar({
      message: t(`prayer.sound.${outcome}`, { size: formatByteCount(MAXIMUM_SOUND_FILE_BYTES, language) }),
    });
  });
}
