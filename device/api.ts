import type { ApiClient } from '@/types/api';

export function createApi(): ApiClient {
  throw new Error('createApi is not implemented');
}
