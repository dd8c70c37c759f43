import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import { en } from '@/locales/en';
import { id } from '@/locales/id';
import type { Language } from '@/types/preferences';

export type Translator = TFunction;

const i18n = createInstance({
  resources: { en: { translation: en }, id: { translation: id } },
  lng: 'en',
  initAsync: false,
  // Text is rendered by React Native and by Android views, never as HTML.
  interpolation: { escapeValue: false },
});
void i18n.init();

const TRANSLATORS: Record<Language, Translator> = { en: i18n.getFixedT('en'), id: i18n.getFixedT('id') };

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}
