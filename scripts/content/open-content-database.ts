import path from 'node:path';

import Database from 'better-sqlite3';

import type { ContentDatabase, SqlParameter } from '@/types/content';

/** Opens the output of `npm run build:content` in Node. The working directory must be the project root. */
export function openBuiltContentDatabase(): ContentDatabase {
  const connection = new Database(path.resolve('assets/generated/content.db'), { readonly: true, fileMustExist: true });
  return {
    queryRows: async <Row>(sql: string, parameters: readonly SqlParameter[] = []) =>
      connection.prepare<SqlParameter[], Row>(sql).all(...parameters),
  };
}
