import { createApiClient } from '@/services/api/api-client';
import type { ApiClient } from '@/types/api';

import { createPersistedState, type FakeStorage } from './key-value-store';
import type { PhoneState } from './phone-state';

/** Playwright stores the address of its own server under `apiUrl`. */
export function getPreviewApiUrl(storage: FakeStorage): string {
  return createPersistedState(storage, 'apiUrl', process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000').getValue();
}

/** The real client of the development server. Its requests fail while the fake phone is offline. */
export function createPreviewApi({ network, storage }: PhoneState): ApiClient {
  return createApiClient(getPreviewApiUrl(storage), async (request) => {
    if (!(await network.isOnline())) throw new TypeError('Network request failed');
    return fetch(request);
  });
}
