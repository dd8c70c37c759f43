import type { qibla as source } from '@/locales/en/qibla';
import type { Translation } from '@/locales/translation';

export const qibla: Translation<typeof source> = {};
