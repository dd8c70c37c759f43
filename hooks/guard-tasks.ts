import { useEffect } from 'react';

import { archiveUsage } from '@/services/activity/activity-service';
import { collectGuardEvents } from '@/services/guard/guard-events';
import { syncGuardPolicy } from '@/services/guard/guard-policy';
import { initializeAppReview } from '@/services/limits/app-assignment-service';
import { storeDueSteps } from '@/services/limits/current-limits';
import { removeEndedLockout } from '@/services/pin/pin-service';

import { useForegroundTask, useIsForeground } from './lifecycle-store';
import { useTranslation } from './preferences-provider';
import { useServices } from './services-provider';
import { useWorshipTimer } from './worship-timer';

/** Keeps the guard's policy current, and brings its totals and events into storage. */
export function useGuardTasks(): void {
  const services = useServices();
  const isForeground = useIsForeground();
  const { language } = useTranslation();

  // The policy holds translated labels, so it also depends on `language`.
  useEffect(() => {
    if (isForeground) syncGuardPolicy(services).catch(services.system.logError);
  }, [isForeground, language, services]);
  useEffect(
    () =>
      services.screenGuard.subscribeToEvents(() => void collectGuardEvents(services).catch(services.system.logError)),
    [services],
  );
  // A sync restores a damaged setting.
  useEffect(
    () =>
      services.repository.subscribe((event) => {
        if (event.type === 'damaged') syncGuardPolicy(services).catch(services.system.logError);
      }),
    [services],
  );
  useForegroundTask(collectGuardEvents);
  useForegroundTask(archiveUsage);
  useForegroundTask(storeDueSteps);
  useForegroundTask(initializeAppReview);
  useForegroundTask(removeEndedLockout);
  useWorshipTimer();
}
