import pg from 'pg';

import { migrateDatabase } from '../src/database/migrator.js';

const INVALID_CATALOG_NAME = '3D000';

async function executeStatement(databaseUrl: string | URL, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: String(databaseUrl), connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Creates the database of `databaseUrl` if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    const statement = `create database ${getDatabaseIdentifier(databaseUrl)}`;
    await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
  await migrateDatabase(databaseUrl);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database ${getDatabaseIdentifier(databaseUrl)}`;
  await executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
