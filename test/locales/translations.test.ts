import { flattenObject } from 'es-toolkit';

import { en } from '@/locales/en';
import { id } from '@/locales/id';

function listPlaceholders(text: string) {
  return [...new Set(String(text).match(/{{\w+}}/g))].sort();
}

test('each Indonesian text has the placeholders of its English text', () => {
  const englishTexts = flattenObject(en);
  const mismatchedKeys = Object.entries(flattenObject(id))
    .filter(([key, text]) => String(listPlaceholders(text)) !== String(listPlaceholders(englishTexts[key])))
    .map(([key]) => key);
  expect(mismatchedKeys).toEqual([]);
});

test.each([
  'Close app',
  'Continue 10 min',
  'Mark last read',
  'Protection paused — permission needed',
  'Forgot PIN',
  'Set your location',
  'Compass not available on this device',
  'Audio needs internet',
  "Couldn't hear you, try again",
  'Add your first practice',
  'Grant usage access to see your day',
  'Assistant needs internet; try verse search',
  'Code not valid',
])('the specified message "%s" exists word for word', (message) => {
  expect(Object.values(flattenObject(en))).toContain(message);
});
