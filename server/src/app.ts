import fastifySwagger from '@fastify/swagger';
import fastify, { type FastifyInstance } from 'fastify';

import { assistantRoutes } from './assistant/assistant-routes.js';
import { authRoutes } from './auth/auth-routes.js';
import type { ServerConfig } from './config.js';
import type { Context } from './context.js';
import { createDatabase, createPool } from './database/connection.js';
import { schedulePurge } from './database/purge.js';
import { ApiError } from './http/api-error.js';
import { handleError } from './http/error-handler.js';
import { healthRoutes } from './http/health-routes.js';
import { LOG_SERIALIZERS } from './http/log-serializers.js';
import { ErrorSchema } from './http/schemas.js';
import { createSmtpMailer } from './mail/mailer.js';
import type { ChatModel } from './model/chat-model.js';
import { pushRoutes } from './push/push-routes.js';
import { createRateLimits } from './rate-limit/rate-limits.js';
import { setupRoutes } from './setup/setup-routes.js';

const BODY_LIMIT_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** Creates the dependencies of the routes. It opens no connection. */
export function createContext(config: ServerConfig, model: ChatModel): Context {
  return {
    database: createDatabase(createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE)),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    model,
    rateLimits: createRateLimits(config.MODEL_DAILY_CALL_LIMIT),
    hashSecret: config.HASH_SECRET,
    getTime: Date.now,
  };
}

/** Builds the application without a listener. Closing it closes `context.database`. */
export async function buildApp(
  config: ServerConfig,
  context: Context,
  logStream: { write(line: string): void } = process.stdout,
): Promise<FastifyInstance> {
  const app = fastify({
    logger: { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
    trustProxy: config.TRUSTED_PROXIES === 'none' ? false : config.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false } },
  });

  await app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Jeda API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: (schema) => String(schema.$id) },
  });
  app.addSchema(ErrorSchema);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });

  for (const routes of [healthRoutes, authRoutes, assistantRoutes, setupRoutes, pushRoutes]) {
    await app.register(routes, { context });
  }

  schedulePurge(app, context);
  app.addHook('onClose', () => context.database.destroy());
  return app;
}
