import type { FileStore } from '@/types/files';

import type { PhoneState } from './phone-state';

export function createFakeFileStore(_state: PhoneState): FileStore {
  return {} as FileStore;
}
