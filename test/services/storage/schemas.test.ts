import * as v from 'valibot';

import { finiteNumberSchema, instantSchema, localDateSchema } from '@/services/storage/schemas';

test.each([
  ['2028-02-29', true],
  ['2027-12-31', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['2027-1-5', false],
  ['2027-01-05T00:05', false],
])('the validity of the date %s is %s', (text, isValid) => {
  expect(v.is(localDateSchema, text)).toBe(isValid);
});

test.each([
  [0, true],
  [-1, false],
  [Date.UTC(9999, 0), true],
  [Date.UTC(10_000, 0), false],
])('the validity of the instant %d is %s', (epochMs, isValid) => {
  expect(v.is(instantSchema, epochMs)).toBe(isValid);
});

test.each([
  ['-1e308', true],
  ['1e999', false],
])('the validity of the JSON number %s is %s', (text, isValid) => {
  expect(v.is(finiteNumberSchema, JSON.parse(text))).toBe(isValid);
});
