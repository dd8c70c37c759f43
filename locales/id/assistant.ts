import type { assistant as source } from '@/locales/en/assistant';
import type { Translation } from '@/locales/translation';

export const assistant: Translation<typeof source> = {};
