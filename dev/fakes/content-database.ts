import type initializeSqlite from '@sqlite.org/sqlite-wasm';

import { createLazyContentDatabase } from '@/services/content/lazy-content-database';
import type { ContentDatabase, SqlParameter } from '@/types/content';

// dev/prepare-public-files.ts puts these files there. Metro cannot bundle the SQLite module.
const SQLITE_MODULE_URL = '/generated/sqlite3.mjs';
const CONTENT_URL = '/generated/content.db';

async function loadSqlite(): ReturnType<typeof initializeSqlite> {
  const sqliteModule: { default: typeof initializeSqlite } = await import(/* @metro-ignore */ SQLITE_MODULE_URL);
  return sqliteModule.default();
}

async function fetchContent(): Promise<ArrayBuffer> {
  const response = await fetch(CONTENT_URL);
  if (!response.ok) throw new Error(`GET ${CONTENT_URL} returned status ${response.status}`);
  return response.arrayBuffer();
}

async function openInMemory(): Promise<ContentDatabase> {
  const [{ oo1, capi, wasm }, content] = await Promise.all([loadSqlite(), fetchContent()]);
  const connection = new oo1.DB();
  const pointer = wasm.allocFromTypedArray(content);
  const { byteLength } = content;
  connection.checkRc(
    capi.sqlite3_deserialize(connection, 'main', pointer, byteLength, byteLength, capi.SQLITE_DESERIALIZE_READONLY),
  );
  return {
    queryRows: async <Row>(sql: string, parameters: readonly SqlParameter[] = []) =>
      connection.selectObjects(sql, parameters.length > 0 ? parameters : undefined).map((row) => ({ ...row }) as Row),
  };
}

/** The real content database on SQLite's WebAssembly build, because expo-sqlite's web build has no FTS5. */
export function createPreviewContentDatabase(): ContentDatabase {
  return createLazyContentDatabase(openInMemory);
}
