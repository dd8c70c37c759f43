import type { GenericSchema } from 'valibot';

import type { RecordFamily, StoredRecord } from '@/types/storage';

/** Defines the single record stored under `name`. `schema` must neither transform values nor fill in defaults. */
export function defineRecord<Value>(
  name: string,
  schema: GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
): StoredRecord<Value> {
  return { name, key: name, schema, defaultValue };
}

/** Defines the records stored under `name/id`, where `id` is usually a date or a month. */
export function defineRecordFamily<Value>(
  name: string,
  schema: GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
): RecordFamily<Value> {
  return { name, schema, defaultValue, getRecord: (id) => ({ name, key: `${name}/${id}`, schema, defaultValue }) };
}
