import type { tasbih as source } from '@/locales/en/tasbih';
import type { Translation } from '@/locales/translation';

export const tasbih: Translation<typeof source> = {};
