import type { activity as source } from '@/locales/en/activity';
import type { Translation } from '@/locales/translation';

export const activity: Translation<typeof source> = {};
