import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';

import { requireSession } from '../auth/sessions.js';
import type { Context } from '../context.js';
import { BEARER_SECURITY, EMPTY_RESPONSES, ERROR_RESPONSES } from '../http/schemas.js';
import { deletePushMessages, listPushMessages, MAX_MESSAGE_COUNT, registerSession } from './push-messages.js';

// Not format "uuid", which also accepts a "urn:uuid:" prefix that PostgreSQL rejects.
const MessageIdSchema = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' });

const MessageSchema = Type.Object({
  id: MessageIdSchema,
  type: Type.Enum(['newSignIn']),
  createdAt: Type.Integer({ description: 'Epoch milliseconds.' }),
});

export const pushRoutes: FastifyPluginAsyncTypebox<{ context: Context }> = async (app, { context }) => {
  app.post(
    '/push/register',
    {
      schema: {
        operationId: 'registerPush',
        summary: "Subscribes the session to the account's messages and renews the session",
        security: BEARER_SECURITY,
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      const session = await requireSession(context, request);
      await registerSession(context, session.id);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/push/messages',
    {
      schema: {
        operationId: 'listPushMessages',
        summary: "Lists the session's unacknowledged messages, oldest first",
        security: BEARER_SECURITY,
        response: { 200: Type.Object({ messages: Type.Array(MessageSchema) }), ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const session = await requireSession(context, request);
      reply.header('cache-control', 'no-store');
      return { messages: await listPushMessages(context, session.id) };
    },
  );

  app.post(
    '/push/acknowledge',
    {
      schema: {
        operationId: 'acknowledgePushMessages',
        summary: 'Deletes delivered messages',
        security: BEARER_SECURITY,
        body: Type.Object({ ids: Type.Array(MessageIdSchema, { minItems: 1, maxItems: MAX_MESSAGE_COUNT }) }),
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      const session = await requireSession(context, request);
      await deletePushMessages(context, session.id, request.body.ids);
      return reply.code(204).send(null);
    },
  );
};
