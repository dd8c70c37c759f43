import createContextHook from '@nkzw/create-context-hook';
import { useMemo } from 'react';

import { getTranslator, type Translator } from '@/services/localization/translator';
import { preferencesRecord, resolvePreferences } from '@/services/preferences/preferences-service';
import type { Language, Preferences } from '@/types/preferences';

import { useRecord } from './service-query';
import { useServices } from './services-provider';

/** Follows the phone until the stored preferences are read, and when they cannot be. */
export const [PreferencesProvider, usePreferences] = createContextHook((): Preferences & { isPending: boolean } => {
  const services = useServices();
  const { data: choices = preferencesRecord.defaultValue, isPending } = useRecord(preferencesRecord);
  return useMemo(() => ({ ...resolvePreferences(services, choices), isPending }), [services, choices, isPending]);
});

export function useTranslation(): { t: Translator; language: Language } {
  const { language } = usePreferences();
  return { t: getTranslator(language), language };
}
