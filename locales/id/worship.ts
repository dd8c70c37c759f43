import type { worship as source } from '@/locales/en/worship';
import type { Translation } from '@/locales/translation';

export const worship: Translation<typeof source> = {};
