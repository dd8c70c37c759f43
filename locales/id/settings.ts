import type { settings as source } from '@/locales/en/settings';
import type { Translation } from '@/locales/translation';

export const settings: Translation<typeof source> = {
  general: 'Umum',
  language: 'Bahasa',
  translation: 'Terjemahan',
  appearance: 'Tampilan',
  themes: { system: 'Ikuti ponsel', light: 'Terang', dark: 'Gelap' },
};
