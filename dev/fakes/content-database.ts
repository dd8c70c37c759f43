import type { ContentDatabase } from '@/types/content';

export function createPreviewContentDatabase(): ContentDatabase {
  return {} as ContentDatabase;
}
