import type { LocationProvider, PositionResult } from '@/types/location';
import type { Observable } from '@/utils/observable';

import { createPersistedState } from './key-value-store';
import type { PhoneState } from './phone-state';

export const FAKE_POSITIONS = {
  Jakarta: { status: 'found', coordinates: { latitude: -6.170089, longitude: 106.83105 } },
  Bandung: { status: 'found', coordinates: { latitude: -6.921583, longitude: 107.605997 } },
  'Cape Town': { status: 'found', coordinates: { latitude: -33.9249, longitude: 18.4241 } },
  Tromsø: { status: 'found', coordinates: { latitude: 69.6492, longitude: 18.9553 } },
  'No signal': { status: 'timeout' },
  'Location off': { status: 'disabled' },
} satisfies Record<string, PositionResult>;

export interface FakeLocationProvider extends LocationProvider {
  /** The answer to the next request. At first the phone is in Jakarta. */
  position: Observable<PositionResult>;
  wereSettingsOpened: boolean;
}

export function createFakeLocationProvider({ storage, permissions }: PhoneState): FakeLocationProvider {
  const provider: FakeLocationProvider = {
    position: createPersistedState<PositionResult>(storage, 'position', FAKE_POSITIONS.Jakarta),
    wereSettingsOpened: false,
    getCurrentPosition: async () => {
      if (!permissions.hasPermission('location')) throw new Error('Not authorized to use location services');
      return provider.position.getValue();
    },
    openLocationSettings: async () => {
      provider.wereSettingsOpened = true;
    },
  };
  return provider;
}
