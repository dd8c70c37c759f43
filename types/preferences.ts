export const LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_MODES)[number];

export interface Preferences {
  language: Language;
  /** The language of the Qur'an, hadith and du'a translations. */
  translationLanguage: Language;
  themeMode: ThemePreference;
}
