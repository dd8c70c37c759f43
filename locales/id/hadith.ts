import type { hadith as source } from '@/locales/en/hadith';
import type { Translation } from '@/locales/translation';

export const hadith: Translation<typeof source> = {};
