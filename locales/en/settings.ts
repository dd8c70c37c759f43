export const settings = {
  general: 'General',
  language: 'Language',
  translation: 'Translation',
  appearance: 'Appearance',
  themes: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
};
