import { delay } from 'es-toolkit';
import * as v from 'valibot';

import type { RecordEntries } from '@/types/storage';

import { findExportedRecord } from './record-catalog';

/** Android cannot read a database row that exceeds its 2 MB cursor window. */
const MAXIMUM_RECORD_BYTES = 1_500_000;

/** The reminder screen shares the JavaScript thread, so a long history is validated in several tasks. */
const ENTRIES_PER_TASK = 200;

function isTooLarge(value: unknown): boolean {
  const text = JSON.stringify(value);
  // A UTF-16 code unit takes at most 3 bytes, so only a long text needs to be encoded.
  return text.length * 3 > MAXIMUM_RECORD_BYTES && new TextEncoder().encode(text).length > MAXIMUM_RECORD_BYTES;
}

/** Returns `value` without unknown fields, or undefined when an export may not hold it under `key`. */
function parseEntry(key: string, value: unknown): unknown {
  const schema = findExportedRecord(key)?.schema;
  if (!schema) return undefined;
  const { success, output } = v.safeParse(schema, value, { abortEarly: true });
  return success && !isTooLarge(output) ? output : undefined;
}

/** Export and import share this check, so that every export can be imported. */
export async function validateEntries(
  entries: RecordEntries,
): Promise<{ validEntries: RecordEntries; invalidKeys: string[] }> {
  const validEntries: RecordEntries = {};
  const invalidKeys: string[] = [];
  for (const [index, [key, value]] of Object.entries(entries).entries()) {
    if (index > 0 && index % ENTRIES_PER_TASK === 0) await delay(0);
    const validValue = parseEntry(key, value);
    if (validValue === undefined) invalidKeys.push(key);
    else validEntries[key] = validValue;
  }
  return { validEntries, invalidKeys };
}
