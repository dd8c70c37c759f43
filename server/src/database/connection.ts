import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import { ApiError } from '../http/api-error.js';
import type { Database, Tables } from './tables.js';

const CONNECTION_TIMEOUT_MS = 3000;
const QUERY_TIMEOUT_MS = 5000;

/**
 * SQLSTATE classes 08 (connection exception), 53 (insufficient resources) and 57 (operator intervention), and 25006
 * (read-only transaction), which a former primary returns after a failover.
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57|25006)/;

export function createPool(databaseUrl: string, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An "error" event without a listener terminates the process. The pool discards the failed connection, and a query
  // that was using it rejects, so the failure is reported by the request that it affects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/**
 * Checks a client out of `pool`. A connection failure or timeout rejects with `database_unavailable` and destroys the
 * connection on release, because it may still have an open transaction.
 */
async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new ApiError('database_unavailable', { cause });
  });
  let connectionError: ApiError | undefined;

  async function executeQuery(statement: string, parameters: unknown[]): Promise<pg.QueryResult> {
    if (connectionError) throw connectionError;
    try {
      return await client.query(statement, parameters);
    } catch (cause) {
      if (cause instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? '')) throw cause;
      connectionError = new ApiError('database_unavailable', { cause });
      throw connectionError;
    }
  }

  // The cast omits the cursor overload of query(), which only Kysely's stream() calls.
  return {
    query: executeQuery as unknown as PostgresPoolClient['query'],
    release: () => client.release(connectionError),
  };
}

export function createDatabase(pool: pg.Pool): Database {
  const dialect = new PostgresDialect({ pool: { connect: () => acquireClient(pool), end: () => pool.end() } });
  return new Kysely<Tables>({ dialect });
}
