import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { reconcileAlarms } from '@/services/adhan/adhan-schedule';
import { adhanSoundsRecord } from '@/services/adhan/adhan-sound';
import { refreshGpsLocation } from '@/services/prayer/location-service';
import { prayerSettingsRecord } from '@/services/prayer/prayer-records';
import { endTickedPause } from '@/services/prayer/pause-ending';
import { preferencesRecord } from '@/services/preferences/preferences-service';
import { isLocationRequested } from '@/services/setup/setup-plan';
import { setupProgressRecord } from '@/services/setup/setup-records';
import { worshipDays } from '@/services/worship/worship-records';

import { NEXT_ADHAN_KEY } from './adhan-store';
import { useToday } from './clock-store';
import { useIsForeground } from './lifecycle-store';
import { useIsPermissionGranted } from './permissions-store';
import { usePhoneTimeZone, usePrayerSettings } from './prayer-store';
import { useRecord } from './service-query';
import { useServices } from './services-provider';
import { useSetupAnswers } from './setup-store';

const ALARM_RECORD_NAMES = [prayerSettingsRecord, adhanSoundsRecord, preferencesRecord].map((record) => record.name);

/** The permission alone is no request for prayer times, because it outlasts "Delete all data". */
function useFollowsLocation(): boolean {
  const hasPermission = useIsPermissionGranted('location') ?? false;
  const hasLocation = Boolean(usePrayerSettings().data?.location);
  const answers = useSetupAnswers().data ?? null;
  const progress = useRecord(setupProgressRecord).data ?? null;
  return hasPermission && (hasLocation || isLocationRequested(answers, progress));
}

/** Keeps the location and the alarms current: on return to the app, at midnight, and when an input of theirs changes. */
export function usePrayerTasks(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const today = useToday();
  const timeZone = usePhoneTimeZone();
  const followsLocation = useFollowsLocation();
  const hasAlarmPermission = useIsPermissionGranted('exactAlarms');

  const updateAlarms = useCallback(() => {
    reconcileAlarms(services)
      .then(() => queryClient.invalidateQueries({ queryKey: NEXT_ADHAN_KEY }))
      .catch(services.system.logError);
  }, [services, queryClient]);

  useEffect(() => {
    if (isForeground && followsLocation) refreshGpsLocation(services).catch(services.system.logError);
  }, [services, isForeground, followsLocation, today, timeZone]);

  useEffect(() => {
    if (isForeground && hasAlarmPermission !== undefined) updateAlarms();
  }, [updateAlarms, isForeground, hasAlarmPermission, today, timeZone]);

  useEffect(
    () =>
      services.repository.subscribe((event) => {
        const changedName = event.type === 'changed' ? event.name : '';
        if (event.type === 'replaced' || ALARM_RECORD_NAMES.includes(changedName)) updateAlarms();
        if (changedName === worshipDays.name) endTickedPause(services).catch(services.system.logError);
      }),
    [services, updateAlarms],
  );
}
