import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { sql } from 'kysely';
import { Type } from 'typebox';

import type { Context } from '../context.js';
import { ERROR_RESPONSES } from './schemas.js';

export const healthRoutes: FastifyPluginAsyncTypebox<{ context: Context }> = async (app, { context }) => {
  app.get(
    '/health',
    {
      logLevel: 'warn',
      schema: {
        operationId: 'getHealth',
        summary: 'Checks the process and its PostgreSQL connection',
        response: { 200: Type.Object({ status: Type.Literal('ok') }), ...ERROR_RESPONSES },
      },
    },
    async () => {
      await sql`select 1`.execute(context.database);
      return { status: 'ok' as const };
    },
  );
};
