import type { quran as source } from '@/locales/en/quran';
import type { Translation } from '@/locales/translation';

export const quran: Translation<typeof source> = {};
