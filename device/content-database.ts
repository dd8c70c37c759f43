import type { ContentDatabase } from '@/types/content';

export function createContentDatabase(): ContentDatabase {
  throw new Error('createContentDatabase is not implemented');
}
