import { existsSync } from 'node:fs';

import fastifyCors from '@fastify/cors';

import { buildApp, createContext } from '../src/app.js';
import { parseModelConfig, parseServerConfig } from '../src/config.js';
import { listenUntilShutdown, runEntryPoint } from '../src/lifecycle.js';
import { createChatCompletionsModel } from '../src/model/chat-model.js';
import { prepareDatabase } from './database-admin.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { fakeModel } from './fake-model.js';
import { startMailbox } from './mailbox.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

runEntryPoint('The server did not start', async () => {
  if (existsSync('.env')) process.loadEnvFile();
  const mailbox = await startMailbox(({ recipient, code }) => console.log(`Code for ${recipient}: ${code}`));
  const config = parseServerConfig({ ...DEVELOPMENT_ENVIRONMENT, ...process.env, SMTP_URL: mailbox.smtpUrl });

  await prepareDatabase(config.DATABASE_URL).catch((cause: NodeJS.ErrnoException) => {
    const { host, pathname } = new URL(config.DATABASE_URL);
    throw new Error(
      `PostgreSQL is unreachable at ${host}${pathname} (${cause.message || cause.code}). Start it or set ` +
        'DATABASE_URL. The app still runs, without sign-in and the assistant.',
    );
  });

  const model = process.env.MODEL_BASE_URL ? createChatCompletionsModel(parseModelConfig(process.env)) : fakeModel;
  const app = await buildApp(config, createContext(config, model));
  await app.register(fastifyCors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  app.get('/dev/mailbox', async () => ({ messages: mailbox.messages }));
  app.addHook('onClose', () => mailbox.close());

  const baseUrl = await listenUntilShutdown(app, config);
  console.log(`Server: ${baseUrl} (${model === fakeModel ? 'fake' : 'configured'} model, mail at /dev/mailbox)`);
});
