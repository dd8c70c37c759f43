import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import type { AppServices } from '@/types/app-services';

import { AppProviders } from './AppProviders';

interface AppRootProps {
  services: AppServices;
  /** The `require.context` of the app directory. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

/** The root of the main activity. */
export function AppRoot({ services, routes }: AppRootProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
