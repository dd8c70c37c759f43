import type { FileStore } from '@/types/files';

export function createFileStore(): FileStore {
  throw new Error('createFileStore is not implemented');
}
