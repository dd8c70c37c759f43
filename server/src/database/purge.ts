import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Context } from '../context.js';
import { MINUTE_MS } from '../durations.js';

const PURGE_INTERVAL_MS = 10 * MINUTE_MS;
const EXPIRING_TABLES = ['email_code', 'push_message', 'session', 'rate_limit'] as const;

/** Skips locked rows: a request that holds one of them may be waiting for another, and the two would deadlock. */
async function purgeExpiredRows({ database, getTime }: Context): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await sql`delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)} where expires_at <= ${new Date(getTime())} for update skip locked
    ))`.execute(database);
  }
}

/** Deletes expired rows periodically while `app` listens. Every process runs it: the deletes are idempotent. */
export function schedulePurge(app: FastifyInstance, context: Context): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('onListen', async () => {
    timer = setInterval(() => {
      purgeExpiredRows(context).catch((error: unknown) => app.log.error({ err: error }, 'Purge failed'));
    }, PURGE_INTERVAL_MS);
  });
  app.addHook('preClose', async () => clearInterval(timer));
}
