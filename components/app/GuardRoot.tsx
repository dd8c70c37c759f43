import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PrayerPauseScreen } from '@/components/prayer/PrayerPauseScreen';
import { BlockScreen } from '@/components/protection/BlockScreen';
import { ReminderScreen } from '@/components/reminder/ReminderScreen';
import { DuskSurface } from '@/components/ui/DuskSurface';
import { Snackbar } from '@/components/ui/Snackbar';
import type { AppServices } from '@/types/app-services';

import { AppProviders } from './AppProviders';

/** The root of GuardActivity, which the guard opens over another app. It has no navigation and ignores Back. */
export function GuardRoot({ services }: { services: AppServices }): ReactElement {
  const { screenGuard } = services;
  const request = useSyncExternalStore(screenGuard.subscribeToRequest, screenGuard.getRequest);
  const requestId = request?.id;

  useEffect(() => {
    // Both roots share one list of Back handlers, so this one is registered only while a request is open.
    if (!requestId) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [requestId]);

  return (
    <AppProviders services={services}>
      <SafeAreaProvider>
        <DuskSurface variant="screen">
          {request?.type === 'reminder' && <ReminderScreen key={request.id} request={request} />}
          {request?.type === 'prayerPause' && <PrayerPauseScreen key={request.id} request={request} />}
          {request?.type === 'block' && <BlockScreen key={request.id} request={request} />}
          <Snackbar />
        </DuskSurface>
      </SafeAreaProvider>
    </AppProviders>
  );
}
