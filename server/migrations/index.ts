import type { Migration } from 'kysely';

import * as createTables from './0001-create-tables.js';
import * as createRateLimitFunction from './0002-create-rate-limit-function.js';

/** Applied in the alphabetical order of the keys. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-create-tables': createTables,
  '0002-create-rate-limit-function': createRateLimitFunction,
};
