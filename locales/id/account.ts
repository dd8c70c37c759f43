import type { account as source } from '@/locales/en/account';
import type { Translation } from '@/locales/translation';

export const account: Translation<typeof source> = {};
