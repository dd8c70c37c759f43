import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';

import { MIGRATIONS } from '../../migrations/index.js';

/** Applies the pending migrations and returns their names. An advisory lock serializes concurrent callers. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  // A separate pool, because a migration may take longer than the query timeout of requests.
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1, connectionTimeoutMillis: 10_000 });
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error, results = [] } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
