import type { setup as source } from '@/locales/en/setup';
import type { Translation } from '@/locales/translation';

export const setup: Translation<typeof source> = {};
