import fc from 'fast-check';

import { emailFormSchema, extractCode } from '@/services/account/account-input';

test('the email is trimmed and lower-cased', () => {
  expect(emailFormSchema.validateSync({ email: ' Aisyah@Example.COM\n' })).toEqual({ email: 'aisyah@example.com' });
});

test.each(['', 'aisyah', 'aisyah@gmail', 'a b@example.com'])('the email "%s" is refused', (email) => {
  expect(emailFormSchema.isValidSync({ email })).toBe(false);
});

test.each([
  ['12', '1', '12'],
  ['1', '12', '1'],
  ['12a', '12', '12'],
  ['1234567', '123456', '123456'],
  [' 482 915\n', '', '482915'],
  ['12482-915', '12', '482915'],
  ['12482915', '12', '482915'],
  ['Valid for 10 minutes: 482915.', '', '482915'],
])('the text %j after %j gives the code %j', (text, previousCode, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});

test('a pasted code replaces whatever digits were typed', () => {
  const property = fc.property(fc.stringMatching(/^\d{0,6}$/), fc.stringMatching(/^\d{6}$/), (typed, pasted) => {
    expect(extractCode(typed + pasted, typed)).toBe(pasted);
  });
  fc.assert(property, { seed: 6 });
});
