import { isPlainObject } from 'es-toolkit';
import * as v from 'valibot';

import { LOCAL_DATE_PATTERN } from '@/utils/local-date';

/** `JSON.parse` reads `1e999` as Infinity, which `JSON.stringify` would store as null. */
export const finiteNumberSchema = v.pipe(v.number(), v.finite());

/** Both bounds are inclusive. */
export function createNumberSchema(minimum: number, maximum = Number.MAX_VALUE): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

/** Both bounds are inclusive. */
export function createIntegerSchema(minimum: number, maximum = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

export const nonEmptyTextSchema = v.pipe(v.string(), v.nonEmpty());

/** Accepts the empty string. */
export function createTextSchema(maximumLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.maxLength(maximumLength));
}

export function createIdSchema(maximumLength: number): v.GenericSchema<string> {
  return v.pipe(nonEmptyTextSchema, v.maxLength(maximumLength));
}

export function createListSchema<Item>(
  itemSchema: v.GenericSchema<Item>,
  maximumLength: number,
): v.GenericSchema<Item[]> {
  return v.pipe(v.array(itemSchema), v.maxLength(maximumLength));
}

/** `v.object` alone accepts an array when all of its fields are optional. */
export function createOptionalFieldsSchema<Fields extends v.ObjectEntries>(
  fields: Fields,
): v.GenericSchema<unknown, Partial<v.InferOutput<v.ObjectSchema<Fields, undefined>>>> {
  return v.pipe(v.unknown(), v.check(isPlainObject, 'The value is not an object'), v.partial(v.object(fields)));
}

/** Epoch milliseconds that can be shown as a date. */
export const instantSchema = createNumberSchema(0, Date.UTC(9999, 0));

/** `Date` rejects a day past the end of its month or moves it into the next one. */
export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(-2));
}

export const localDateSchema = v.pipe(v.string(), v.check(isLocalDate, 'The text is not a date as YYYY-MM-DD'));
