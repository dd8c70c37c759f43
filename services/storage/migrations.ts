import type { RecordEntries } from '@/types/storage';

export type Migration = (entries: RecordEntries) => RecordEntries;

/** `MIGRATIONS[n]` converts format version n + 1 to n + 2. Append only: stored data and export files both use them. */
export const MIGRATIONS: readonly Migration[] = [];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`schemaVersion ${storedVersion} is newer than the supported version ${supportedVersion}`);
  }
}

export function getSchemaVersion(migrations = MIGRATIONS): number {
  return migrations.length + 1;
}

/** Converts `entries` from `storedVersion` to the current version. */
export function migrateEntries(entries: RecordEntries, storedVersion: number, migrations = MIGRATIONS): RecordEntries {
  const supportedVersion = getSchemaVersion(migrations);
  if (storedVersion > supportedVersion) throw new NewerSchemaError(storedVersion, supportedVersion);
  return migrations.slice(storedVersion - 1).reduce((migratedEntries, migrate) => migrate(migratedEntries), entries);
}
