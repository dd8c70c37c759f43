import { getTranslator } from '@/services/localization/translator';

test.each([
  ['en', 'Cancel'],
  ['id', 'Batal'],
] as const)('the translator for %s gives "%s"', (language, expectedText) => {
  expect(getTranslator(language)('common.cancel')).toBe(expectedText);
});

test.each(['Ali ‘Imran & <b>"x"</b>/', '$t(common.cancel)', '{{label}}', '$& $1'])(
  'the interpolated text %s stays as it is',
  (label) => {
    expect(getTranslator('en')('common.increase', { label })).toBe(`Increase ${label}`);
  },
);
