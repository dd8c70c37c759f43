import type { pin as source } from '@/locales/en/pin';
import type { Translation } from '@/locales/translation';

export const pin: Translation<typeof source> = {};
