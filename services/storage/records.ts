import { number, string, type InferType, type Schema } from 'yup';

import type { RecordFamily, StoredRecord } from '@/types/storage';
import { LOCAL_DATE_PATTERN } from '@/utils/local-date';

/** Epoch milliseconds that can be shown as a date. */
export const instantSchema = number().min(0).max(Date.UTC(9999, 0)).required();

/** `Date` rejects a day past the end of its month or moves it into the next one. */
export function isLocalDate(text: string): boolean {
  return LOCAL_DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(-2));
}

export const localDateSchema = string().required().test('date', '${path} is not a date as YYYY-MM-DD', isLocalDate);

/** Defines the single record stored under `name`. `schema` is applied strictly: it neither casts nor fills defaults. */
export function defineRecord<RecordSchema extends Schema>(
  name: string,
  schema: RecordSchema,
  defaultValue: InferType<RecordSchema>,
): StoredRecord<InferType<RecordSchema>> {
  return { name, key: name, schema, defaultValue };
}

/** Defines the records stored under `name/id`, where `id` is usually a date or a month. */
export function defineRecordFamily<RecordSchema extends Schema>(
  name: string,
  schema: RecordSchema,
  defaultValue: InferType<RecordSchema>,
): RecordFamily<InferType<RecordSchema>> {
  return { name, schema, defaultValue, getRecord: (id) => ({ name, key: `${name}/${id}`, schema, defaultValue }) };
}
