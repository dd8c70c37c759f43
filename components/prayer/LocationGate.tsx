import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePrayerCalculation, usePrayerSettings } from '@/hooks/prayer-store';
import { useTranslation } from '@/hooks/preferences-provider';
import type { PrayerLocation, PrayerSettings } from '@/services/prayer/prayer-records';
import type { PrayerCalculation } from '@/types/prayer';

export interface LocatedSettings {
  settings: PrayerSettings;
  location: PrayerLocation;
  calculation: PrayerCalculation;
}

export function openLocationPage(): void {
  router.navigate('/prayer-settings/location');
}

function MissingLocation(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        icon="map-pin"
        title={t('prayer.location.missingTitle')}
        description={t('prayer.location.missingDescription')}
        action={{ label: t('prayer.location.choose'), onPress: openLocationPage }}
      />
    </ScrollContent>
  );
}

interface LocationGateProps {
  /** Replaces the default prompt to set a location. */
  fallback?: ReactNode;
  children: (locatedSettings: LocatedSettings) => ReactNode;
}

/** Renders `children` once the prayer settings are loaded and hold a location. */
export function LocationGate({ fallback = <MissingLocation />, children }: LocationGateProps): ReactElement {
  const settingsQuery = usePrayerSettings();
  const calculation = usePrayerCalculation();
  return (
    <QueryView query={settingsQuery}>
      {(settings) =>
        settings.location && calculation ? children({ settings, location: settings.location, calculation }) : fallback
      }
    </QueryView>
  );
}
