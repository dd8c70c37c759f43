import type { audio as source } from '@/locales/en/audio';
import type { Translation } from '@/locales/translation';

export const audio: Translation<typeof source> = {};
