import type { search as source } from '@/locales/en/search';
import type { Translation } from '@/locales/translation';

export const search: Translation<typeof source> = {};
