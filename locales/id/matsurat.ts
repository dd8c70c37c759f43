import type { matsurat as source } from '@/locales/en/matsurat';
import type { Translation } from '@/locales/translation';

export const matsurat: Translation<typeof source> = {};
