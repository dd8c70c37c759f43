import type { ContentDatabase, SqlParameter } from '@/types/content';

/** Returns a database that calls `openDatabase` at the first query, and again at the next query if that failed. */
export function createLazyContentDatabase(openDatabase: () => Promise<ContentDatabase>): ContentDatabase {
  let opening: Promise<ContentDatabase> | null = null;
  return {
    async queryRows<Row>(sql: string, parameters?: readonly SqlParameter[]): Promise<Row[]> {
      opening ??= openDatabase().catch((error: unknown) => {
        opening = null;
        throw error;
      });
      return (await opening).queryRows<Row>(sql, parameters);
    },
  };
}
