import type { FastifyInstance } from 'fastify';

import type { Context } from '../context.js';
import { MINUTE_MS } from '../durations.js';

const PURGE_INTERVAL_MS = 10 * MINUTE_MS;
const EXPIRING_TABLES = ['email_code', 'push_message', 'session', 'rate_limit'] as const;

async function purgeExpiredRows({ database, getTime }: Context): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expires_at', '<=', new Date(getTime())).execute();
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
