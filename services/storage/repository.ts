import { Mutex } from 'async-mutex';
import { attempt } from 'es-toolkit';
import * as v from 'valibot';

import type { KeyValueStore, RecordEntries, Repository, RepositoryEvent, StoredRecord } from '@/types/storage';
import { createEmitter } from '@/utils/emitter';

import { unreportedDamageRecord } from './damage-records';
import { getSchemaVersion, migrateEntries, MIGRATIONS } from './migrations';

const VERSION_KEY = 'schemaVersion';
const BACKUP_PREFIX = 'backup/';
/** Marks a key as removed inside a write transaction, because the store cannot write and remove in one. */
const TOMBSTONE = '';

function isRecordKey(key: string): boolean {
  return key !== VERSION_KEY && !key.startsWith(BACKUP_PREFIX);
}

function assertValidValue(record: StoredRecord, value: unknown): void {
  const [issue] = v.safeParse(record.schema, value, { abortEarly: true }).issues ?? [];
  if (issue)
    throw new Error(`Record ${record.key} is invalid at ${v.getDotPath(issue) ?? 'its root'}: ${issue.message}`);
}

export function createRepository(store: KeyValueStore, migrations = MIGRATIONS): Repository {
  const mutex = new Mutex();
  const emitter = createEmitter<RepositoryEvent>();
  const versionEntry: [string, string] = [VERSION_KEY, String(getSchemaVersion(migrations))];
  /** The last text of each key that passed validation, which is most of the cost of a read. */
  const validTextByKey = new Map<string, string>();
  let isMigrated = false;

  /** Throws when `text` is not a valid value of `record`. */
  function parseValue<Value>(record: StoredRecord<Value>, text: string): Value {
    const value = JSON.parse(text) as Value;
    if (validTextByKey.get(record.key) !== text) assertValidValue(record, value);
    validTextByKey.set(record.key, text);
    return value;
  }

  async function readTexts(isIncluded: (key: string) => boolean): Promise<[string, string][]> {
    const keys = (await store.listKeys()).filter(isIncluded);
    const texts = await store.getValues(keys);
    return keys.map((key, index): [string, string] => [key, texts[index] ?? TOMBSTONE]).filter(([, text]) => text);
  }

  async function moveToBackup(key: string, text: string): Promise<void> {
    const backupCount = (await store.listKeys()).filter((storedKey) => storedKey.startsWith(BACKUP_PREFIX)).length;
    const backupKey = `${BACKUP_PREFIX}${backupCount + 1}/${key}`;
    await store.setEntries([
      [backupKey, text],
      [key, TOMBSTONE],
      [unreportedDamageRecord.key, JSON.stringify(true)],
    ]);
    emitter.emit({ type: 'damaged', key, backupKey });
  }

  async function readEntries(): Promise<RecordEntries> {
    const entries: RecordEntries = {};
    for (const [key, text] of await readTexts(isRecordKey)) {
      const [parseError, value] = attempt((): unknown => JSON.parse(text));
      if (parseError) await moveToBackup(key, text);
      else entries[key] = value;
    }
    return entries;
  }

  async function writeEntries(entries: RecordEntries, keptKeys: string[] = []): Promise<void> {
    const isStale = (key: string): boolean => isRecordKey(key) && !(key in entries) && !keptKeys.includes(key);
    const staleKeys = (await store.listKeys()).filter(isStale);
    await store.setEntries([
      ...Object.entries(entries).map(([key, value]): [string, string] => [key, JSON.stringify(value)]),
      ...staleKeys.map((key): [string, string] => [key, TOMBSTONE]),
      versionEntry,
    ]);
    await store.removeKeys(staleKeys);
  }

  async function migrateStore(): Promise<void> {
    const [storedVersion] = await store.getValues([VERSION_KEY]);
    if (storedVersion && storedVersion !== versionEntry[1]) {
      await writeEntries(migrateEntries(await readEntries(), Number(storedVersion), migrations));
    }
    if (!storedVersion) await store.setEntries([versionEntry]);
    isMigrated = true;
  }

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!isMigrated) await migrateStore();
      return operation();
    });
  }

  async function readValue<Value>(record: StoredRecord<Value>): Promise<Value> {
    const [text] = await store.getValues([record.key]);
    if (!text) return record.defaultValue;
    const [error, value] = attempt(() => parseValue(record, text));
    if (!error) return value as Value;
    await moveToBackup(record.key, text);
    return record.defaultValue;
  }

  return {
    subscribe: emitter.subscribe,
    read: (record) => runExclusive(() => readValue(record)),
    update: (record, updateValue) =>
      runExclusive(async () => {
        const currentValue = await readValue(record);
        const newValue = updateValue(currentValue);
        if (newValue === currentValue) return currentValue;
        // The text is validated, not the value, because JSON turns NaN and Infinity into null.
        const text = JSON.stringify(newValue);
        parseValue(record, text);
        await store.setEntries([[record.key, text]]);
        emitter.emit({ type: 'changed', name: record.name, key: record.key });
        return newValue;
      }),
    remove: (record) =>
      runExclusive(async () => {
        await store.removeKeys([record.key]);
        emitter.emit({ type: 'changed', name: record.name, key: record.key });
      }),
    listIds: (family) =>
      runExclusive(async () => {
        const prefix = `${family.name}/`;
        const keys = (await store.listKeys()).filter((key) => key.startsWith(prefix));
        return keys.map((key) => key.slice(prefix.length)).sort();
      }),
    readAll: () => runExclusive(readEntries),
    replaceAll: (entries, keptRecords = []) =>
      runExclusive(async () => {
        const keptKeys = keptRecords.map(({ key }) => key);
        await writeEntries(entries, keptKeys);
        emitter.emit({ type: 'replaced' });
      }),
    readBackups: () =>
      runExclusive(async () => Object.fromEntries(await readTexts((key) => key.startsWith(BACKUP_PREFIX)))),
    clear: () =>
      runExclusive(async () => {
        await store.removeKeys((await store.listKeys()).filter((key) => key !== VERSION_KEY));
        validTextByKey.clear();
        emitter.emit({ type: 'replaced' });
      }),
  };
}
