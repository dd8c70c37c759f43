import type { limits as source } from '@/locales/en/limits';
import type { Translation } from '@/locales/translation';

export const limits: Translation<typeof source> = {};
