import * as v from 'valibot';

import { defineRecord } from '@/services/storage/records';
import { createOptionalFieldsSchema } from '@/services/storage/schemas';
import type { AppServices } from '@/types/app-services';
import { LANGUAGES, THEME_MODES, type Preferences } from '@/types/preferences';

const preferencesSchema = createOptionalFieldsSchema({
  language: v.picklist(LANGUAGES),
  translationLanguage: v.picklist(LANGUAGES),
  themeMode: v.picklist(THEME_MODES),
});

/** Holds only what the user chose; everything else follows the phone. */
export const preferencesRecord = defineRecord('preferences', preferencesSchema, {});

/** `in` is the code that Android reported for Indonesian before version 15. */
const INDONESIAN_LANGUAGE_CODES = ['id', 'in'];

export function resolvePreferences(
  services: AppServices,
  choices: v.InferOutput<typeof preferencesSchema>,
): Preferences {
  const phoneLanguage = INDONESIAN_LANGUAGE_CODES.includes(services.system.getLanguageCode() ?? '') ? 'id' : 'en';
  const language = choices.language ?? phoneLanguage;
  return {
    language,
    translationLanguage: choices.translationLanguage ?? language,
    themeMode: choices.themeMode ?? 'system',
  };
}

export async function getPreferences(services: AppServices): Promise<Preferences> {
  return resolvePreferences(services, await services.repository.read(preferencesRecord));
}

export async function updatePreferences(services: AppServices, changes: Partial<Preferences>): Promise<void> {
  await services.repository.update(preferencesRecord, (choices) => ({ ...choices, ...changes }));
}
