import type { LocationProvider } from '@/types/location';

import type { PhoneState } from './phone-state';

export function createFakeLocationProvider(_state: PhoneState): LocationProvider {
  return {} as LocationProvider;
}
