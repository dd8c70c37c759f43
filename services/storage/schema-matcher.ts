import { isPlainObject, memoize } from 'es-toolkit';
import { ArraySchema, ObjectSchema, type Schema, type SchemaDescription } from 'yup';

type Matcher = (value: unknown) => boolean;

/** Numbers are compared by value, and strings and arrays by length. */
function getSize(value: unknown): number {
  return typeof value === 'number' ? value : (value as string | unknown[]).length;
}

/** Returns the equivalent of one of yup's own tests, or null for any other test. */
function createTestMatcher({ name, params = {} }: SchemaDescription['tests'][number]): Matcher | null {
  const { min, max, regex } = params;
  if (name === 'min' && typeof min === 'number') return (value) => getSize(value) >= min;
  if (name === 'max' && typeof max === 'number') return (value) => getSize(value) <= max;
  if (name === 'matches' && regex instanceof RegExp) return (value) => (value as string).search(regex) >= 0;
  if (name === 'required') return (value) => value !== '';
  return name === 'integer' ? Number.isInteger : null;
}

/** Applies the rules of `schema` itself, without those of its fields or items. */
function createRuleMatchers(schema: Schema, { tests, oneOf, notOneOf }: SchemaDescription): Matcher[] {
  const matchers = tests.map(createTestMatcher).filter((matcher) => matcher !== null);
  if (matchers.length < schema.tests.length || notOneOf.length > 0) {
    return [(value) => schema.isValidSync(value, { strict: true, recursive: false })];
  }
  return oneOf.length > 0 ? [...matchers, (value) => oneOf.includes(value)] : matchers;
}

function createFieldsMatcher(fields: Record<string, Schema>): Matcher {
  const fieldMatchers = Object.entries(fields).map(([name, field]) => ({ name, matches: getMatcher(field) }));
  return (value) =>
    isPlainObject(value) &&
    Object.keys(value).every((name) => Object.hasOwn(fields, name)) &&
    fieldMatchers.every(({ name, matches }) => matches(value[name]));
}

const getMatcher = memoize((schema: Schema): Matcher => {
  const matchers = createRuleMatchers(schema, schema.describe());
  if (schema instanceof ObjectSchema) matchers.unshift(createFieldsMatcher(schema.fields as Record<string, Schema>));
  if (schema instanceof ArraySchema && schema.innerType) {
    const matchesItem = getMatcher(schema.innerType as Schema);
    matchers.unshift((items) => (items as unknown[]).every(matchesItem));
  }
  return (value) =>
    schema.isType(value) && (value === null || value === undefined || matchers.every((matches) => matches(value)));
});

/**
 * Returns whether the JSON `value` passes a strict validation by `schema` and has no unknown field. It is faster
 * than yup, which builds the path and context of a possible error for every value. `schema` must not use `when`, `ref`,
 * `lazy` or `tuple`, and its custom tests do not see null or undefined.
 */
export function matchesSchema(schema: Schema, value: unknown): boolean {
  return getMatcher(schema)(value);
}
