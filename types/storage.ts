import type { GenericSchema } from 'valibot';

import type { Unsubscribe } from '@/utils/emitter';

export interface KeyValueStore {
  listKeys(): Promise<readonly string[]>;
  /** Resolves with one value per key, in order; null for an absent key. */
  getValues(keys: readonly string[]): Promise<(string | null)[]>;
  /** Writes all `entries` in one transaction. */
  setEntries(entries: [key: string, value: string][]): Promise<void>;
  removeKeys(keys: readonly string[]): Promise<void>;
}

/** Storage encrypted by the Android Keystore. Keys may contain letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string): Promise<void>;
  removeKey(key: string): Promise<void>;
}

/** The name and format shared by one record, or by all records of a family. */
export interface RecordType<Value = unknown> {
  name: string;
  schema: GenericSchema<unknown, Value>;
  /** What a read returns until the first write. */
  defaultValue: Value;
}

export interface StoredRecord<Value = unknown> extends RecordType<Value> {
  /** `name`, or `name/id` in a family. */
  key: string;
}

/** Records of one type that are stored under separate keys, such as one per date. */
export interface RecordFamily<Value = unknown> extends RecordType<Value> {
  getRecord(id: string): StoredRecord<Value>;
}

/** Stored values by record key, parsed from JSON but not validated. */
export type RecordEntries = Record<string, unknown>;

export type RepositoryEvent =
  | { type: 'changed'; name: string; key: string }
  | { type: 'replaced' }
  | { type: 'damaged'; key: string; backupKey: string };

export interface Repository {
  /** Resolves with `record.defaultValue` itself when the record is absent or damaged. */
  read<Value>(record: StoredRecord<Value>): Promise<Value>;
  /** Reads, applies `updateValue` and writes, with no other operation in between. Returning the same value skips the write. */
  update<Value>(record: StoredRecord<Value>, updateValue: (value: Value) => Value): Promise<Value>;
  remove(record: StoredRecord): Promise<void>;
  /** Lists the ids stored in `family`, in ascending order. It scans every key, so keep it off frequent paths. */
  listIds(family: RecordFamily): Promise<string[]>;
  readAll(): Promise<RecordEntries>;
  /** Replaces every record but `keptRecords` with `entries`, atomically. */
  replaceAll(entries: RecordEntries, keptRecords?: StoredRecord[]): Promise<void>;
  /** Returns the text of each value that failed validation, by backup key. */
  readBackups(): Promise<Record<string, string>>;
  /** Removes every record and backup. */
  clear(): Promise<void>;
  subscribe(listener: (event: RepositoryEvent) => void): Unsubscribe;
}
