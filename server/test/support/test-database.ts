import { randomUUID } from 'node:crypto';

import { replaceDatabaseName } from '../../dev/database-admin.js';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';

/** Returns the URL of a database that does not exist yet, on the PostgreSQL server of DATABASE_URL. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(DEVELOPMENT_ENVIRONMENT.DATABASE_URL, `jeda_test_${randomUUID().replaceAll('-', '')}`);
}
