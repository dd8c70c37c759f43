import fc from 'fast-check';
import { array, boolean, number, object, string } from 'yup';

import { RECORD_TYPES } from '@/services/data/record-catalog';
import { matchesSchema } from '@/services/storage/schema-matcher';
import storageFixture from '@/test/fixtures/data/storage-v1.json';

const { schemaVersion, ...storedRecords } = storageFixture;

describe.each([
  ['a minimum number', number().min(1), 1, 0.5],
  ['a maximum number', number().max(3), 3, 3.5],
  ['an exclusive minimum', number().positive(), 0.1, 0],
  ['an integer', number().integer(), 2, 2.5],
  ['a type', boolean(), false, 'false'],
  ['a required value', number().required(), 0, null],
  ['a nullable value', string().max(1).nullable().defined(), null, undefined],
  ['an optional value', string().max(1), undefined, null],
  ['a required text', string().required(), ' ', ''],
  ['a maximum text length', string().max(2), 'ab', 'abc'],
  ['a pattern', string().matches(/^a/), 'ab', 'ba'],
  ['a second pattern', string().matches(/^a/).matches(/b$/), 'ab', 'aa'],
  ['a choice', string().oneOf(['a']), 'a', 'b'],
  ['an excluded choice', string().notOneOf(['b']), 'a', 'b'],
  ['a custom test with the name of a built-in one', string().test('max', (text) => text !== 'b'), 'a', 'b'],
  ['a custom test, without casting', number().test('any', () => true), 1, '1'],
  ['a maximum list length', array().max(1), [1], [1, 2]],
  ['the items of a list', array(number()), [1, 2], [1, '2']],
  ['the fields of an object', object({ a: number(), b: number().required() }), { b: 1 }, { a: 1 }],
  ['the field names of an object', object({ a: number() }), { a: 1 }, { a: 1, constructor: 1 }],
])('the rule for %s', (_name, schema, validValue, invalidValue) => {
  test(`accepts ${JSON.stringify(validValue)}`, () => {
    expect(matchesSchema(schema, validValue)).toBe(true);
  });

  test(`rejects ${JSON.stringify(invalidValue)}`, () => {
    expect(matchesSchema(schema, invalidValue)).toBe(false);
  });
});

/** Returns `value` with `replacement` at the position that `childIndexes` select, one per level. */
function replaceDescendant(value, [childIndex, ...remainingIndexes]: number[], replacement) {
  const keys = Object.keys(typeof value === 'object' ? (value ?? {}) : {});
  if (childIndex === undefined || keys.length === 0) return replacement;
  const key = keys[childIndex % keys.length];
  const child = replaceDescendant(value[key], remainingIndexes, replacement);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: child });
}

test.each(Object.entries(storedRecords))('yup gives the same verdict on any change to the record %s', (key, value) => {
  const { schema } = RECORD_TYPES.find(({ name }) => name === key.split('/')[0])!;
  const replacements = fc.oneof(
    fc.constantFrom(null, undefined, true, '', '2027-02-30', 'x'.repeat(5000), [], {}, 1.5, 1e300),
    fc.integer({ min: -2, max: 120 }),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(fc.nat(), { maxLength: 5 }), replacements, (childIndexes, replacement) => {
      const changedValue = replaceDescendant(value, childIndexes, replacement);
      expect(matchesSchema(schema, changedValue)).toBe(schema.isValidSync(changedValue, { strict: true }));
    }),
    { seed: 10, numRuns: 200 },
  );
});
