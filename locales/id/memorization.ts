import type { memorization as source } from '@/locales/en/memorization';
import type { Translation } from '@/locales/translation';

export const memorization: Translation<typeof source> = {};
