import type { protection as source } from '@/locales/en/protection';
import type { Translation } from '@/locales/translation';

export const protection: Translation<typeof source> = {};
