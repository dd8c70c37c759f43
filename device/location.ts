import type { LocationProvider } from '@/types/location';

export function createLocationProvider(): LocationProvider {
  throw new Error('createLocationProvider is not implemented');
}
