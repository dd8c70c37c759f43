import { attempt, delay, isPlainObject, mapValues, memoize, pick } from 'es-toolkit';
import type { Schema, SchemaFieldDescription } from 'yup';

import type { RecordEntries } from '@/types/storage';

import { findExportedRecord } from './record-catalog';

/** Android cannot read a database row that exceeds its 2 MB cursor window. */
const MAXIMUM_RECORD_BYTES = 1_500_000;

/** Years of records take seconds, and the reminder screen shares the JavaScript thread. */
const ENTRIES_PER_TASK = 100;

const describeSchema = memoize((schema: Schema) => schema.describe());

/** A strict yup validation lets unknown fields through, and a cast would also coerce types and fill in defaults. */
function removeUnknownFields(value: unknown, description: SchemaFieldDescription | undefined): unknown {
  if (!description) return value;
  if (Array.isArray(value) && 'innerType' in description) {
    return value.map((item) => removeUnknownFields(item, description.innerType as SchemaFieldDescription));
  }
  if (isPlainObject(value) && 'fields' in description) {
    const { fields } = description;
    return mapValues(pick(value, Object.keys(fields)), (fieldValue, name) =>
      removeUnknownFields(fieldValue, fields[name]),
    );
  }
  return value;
}

/** Returns `value` without unknown fields. Throws when an export may not hold it under `key`. */
function parseEntry(key: string, value: unknown): unknown {
  const record = findExportedRecord(key);
  if (!record) throw new RangeError(`key "${key}" names no exported record`);
  const knownValue = removeUnknownFields(value, describeSchema(record.schema));
  const byteCount = new TextEncoder().encode(JSON.stringify(knownValue)).length;
  if (byteCount > MAXIMUM_RECORD_BYTES) throw new RangeError(`record "${key}" has ${byteCount} bytes`);
  return record.schema.validateSync(knownValue, { strict: true });
}

/** Export and import share this check, so that every export can be imported. */
export async function validateEntries(
  entries: RecordEntries,
): Promise<{ validEntries: RecordEntries; invalidKeys: string[] }> {
  const validEntries: RecordEntries = {};
  const invalidKeys: string[] = [];
  for (const [index, [key, value]] of Object.entries(entries).entries()) {
    if (index > 0 && index % ENTRIES_PER_TASK === 0) await delay(0);
    const [error, validValue] = attempt(() => parseEntry(key, value));
    if (error) invalidKeys.push(key);
    else validEntries[key] = validValue;
  }
  return { validEntries, invalidKeys };
}
