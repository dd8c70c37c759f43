import { createApiClient } from '@/services/api/api-client';
import type { ApiClient } from '@/types/api';

export function createApi(): ApiClient {
  return createApiClient(process.env.EXPO_PUBLIC_API_URL);
}
