import { getPreferences, updatePreferences } from '@/services/preferences/preferences-service';
import { createTestPhone } from '@/test/support/test-phone';

test.each([
  ['id-ID', 'id'],
  ['in-ID', 'id'],
  ['en-ID', 'en'],
  ['ar-SA', 'en'],
])('a phone with locale %s starts in language %s and follows its theme', async (locale, language) => {
  const preferences = await getPreferences(createTestPhone({ locale }));
  expect(preferences).toEqual({ language, translationLanguage: language, themeMode: 'system' });
});

test('the translation follows the chosen language', async () => {
  const phone = createTestPhone();
  await updatePreferences(phone, { language: 'id' });
  expect((await getPreferences(phone)).translationLanguage).toBe('id');
});

test('a chosen translation survives a change of language', async () => {
  const phone = createTestPhone();
  await updatePreferences(phone, { translationLanguage: 'en' });
  await updatePreferences(phone, { language: 'id' });
  expect(await getPreferences(phone)).toMatchObject({ language: 'id', translationLanguage: 'en' });
});
