import type { KeyValueStore, SecureStore } from '@/types/storage';
import { createObservable, type Observable } from '@/utils/observable';

/** The synchronous storage behind every fake: `localStorage` in the preview, memory in Jest. */
export interface FakeStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  listKeys(): string[];
}

export function createMemoryStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    listKeys: () => [...values.keys()],
  };
}

/** Creates an observable whose JSON value survives a restart of the app. */
export function createPersistedState<Value>(storage: FakeStorage, key: string, initialValue: Value): Observable<Value> {
  const storedText = storage.getItem(key);
  const state = createObservable<Value>(storedText === null ? initialValue : JSON.parse(storedText));
  state.subscribe((value) => storage.setItem(key, JSON.stringify(value)));
  return state;
}

export interface FakeKeyValueStore extends KeyValueStore {
  /** While true, every write rejects as on a full disk. */
  isWriteFailing: boolean;
  /** The keys read and written so far, in order. */
  readKeys: string[];
  writtenKeys: string[];
}

export function createFakeKeyValueStore(storage: FakeStorage): FakeKeyValueStore {
  const prefix = 'app/';
  const assertWritable = (): void => {
    if (store.isWriteFailing) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  };
  const store: FakeKeyValueStore = {
    isWriteFailing: false,
    readKeys: [],
    writtenKeys: [],
    listKeys: async () => storage.listKeys().flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
    getValues: async (keys) =>
      keys.map((key) => {
        store.readKeys.push(key);
        return storage.getItem(prefix + key);
      }),
    setEntries: async (entries) => {
      assertWritable();
      for (const [key, value] of entries) {
        store.writtenKeys.push(key);
        storage.setItem(prefix + key, value);
      }
    },
    removeKeys: async (keys) => {
      assertWritable();
      keys.forEach((key) => storage.removeItem(prefix + key));
    },
  };
  return store;
}

export function createFakeSecureStore(storage: FakeStorage): SecureStore {
  const prefix = 'secure/';
  return {
    getValue: async (key) => storage.getItem(prefix + key),
    setValue: async (key, value) => storage.setItem(prefix + key, value),
    removeKey: async (key) => storage.removeItem(prefix + key),
  };
}
