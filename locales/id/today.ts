import type { today as source } from '@/locales/en/today';
import type { Translation } from '@/locales/translation';

export const today: Translation<typeof source> = {};
