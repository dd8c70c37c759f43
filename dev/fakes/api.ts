import type { ApiClient } from '@/types/api';

import type { PhoneState } from './phone-state';

export function createPreviewApi(_state: PhoneState): ApiClient {
  return {} as ApiClient;
}
