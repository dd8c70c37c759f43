import type { prayer as source } from '@/locales/en/prayer';
import type { Translation } from '@/locales/translation';

export const prayer: Translation<typeof source> = {};
