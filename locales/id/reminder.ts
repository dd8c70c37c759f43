import type { reminder as source } from '@/locales/en/reminder';
import type { Translation } from '@/locales/translation';

export const reminder: Translation<typeof source> = {};
