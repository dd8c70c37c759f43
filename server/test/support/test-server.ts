import type { InjectOptions } from 'fastify';
import { sql } from 'kysely';
import { afterAll, beforeAll, onTestFinished } from 'vitest';

import { dropDatabase, prepareDatabase } from '../../dev/database-admin.js';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.js';
import { startMailbox } from '../../dev/mailbox.js';
import { buildApp, createContext } from '../../src/app.js';
import { parseServerConfig } from '../../src/config.js';
import type { Context } from '../../src/context.js';
import { createDatabase, createPool } from '../../src/database/connection.js';
import { createChatCompletionsModel } from '../../src/model/chat-model.js';
import { fixedAnswerModel } from './fixed-answer-model.js';
import { type Responder, startModelMock } from './model-mock.js';
import { generateDatabaseUrl } from './test-database.js';

export const EMAIL = 'aisyah@example.com';
const TABLE_NAMES = ['account', 'email_code', 'session', 'push_message', 'rate_limit'] as const;

/** The database of the current test file: Vitest evaluates this module once per file. */
export const databaseUrl = generateDatabaseUrl();
const database = createDatabase(createPool(databaseUrl, 1));

beforeAll(() => prepareDatabase(databaseUrl));

afterAll(async () => {
  await database.destroy();
  await dropDatabase(databaseUrl);
});

export function readRows(tableName: (typeof TABLE_NAMES)[number]) {
  return database.selectFrom(tableName).selectAll().execute();
}

export async function dumpDatabase() {
  return JSON.stringify(await Promise.all(TABLE_NAMES.map(readRows)));
}

async function deleteAllRows() {
  await sql.raw(TABLE_NAMES.map((name) => `delete from ${name};`).join('')).execute(database);
}

function getBearerHeaders(token: string) {
  return { authorization: `Bearer ${token}` };
}

/** Starts the real model client against a loopback mock. */
export async function startModel(responder?: Responder, timeoutMs?: number) {
  const mock = await startModelMock(responder);
  onTestFinished(mock.close);
  return { ...mock, model: createChatCompletionsModel(mock.config, timeoutMs) };
}

/** Builds the app on real PostgreSQL and SMTP. Servers of one test share the database, like separate processes. */
export async function startServer({
  environment,
  ...overrides
}: Partial<Context> & { environment?: NodeJS.ProcessEnv } = {}) {
  const mailbox = await startMailbox();
  const config = parseServerConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    LOG_LEVEL: 'debug',
    ...environment,
  });
  let now = Date.UTC(2027, 0, 10);
  const logLines: string[] = [];
  const context = { ...createContext(config, fixedAnswerModel), getTime: () => now, ...overrides };
  const app = await buildApp(config, context, { write: (line) => logLines.push(line) });
  onTestFinished(async () => {
    await app.close();
    await mailbox.close();
    await deleteAllRows();
  });

  function post(url: string, payload?: object, options?: InjectOptions) {
    return app.inject({ method: 'POST', url, payload, ...options });
  }

  async function requestCode(email = EMAIL, purpose = 'signIn') {
    await post('/auth/code', { email, purpose });
    return mailbox.messages[0]!.code;
  }

  async function signIn(email = EMAIL) {
    const response = await post('/auth/verify', { email, code: await requestCode(email) });
    const { token, account } = response.json<{ token: string; account: { id: string; email: string } }>();
    return { token, account, headers: getBearerHeaders(token) };
  }

  return {
    app,
    mailbox,
    logLines,
    post,
    requestCode,
    signIn,
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    advanceTime(durationMs: number) {
      now += durationMs;
    },
  };
}

/** Sends `count` concurrent requests and returns the number of responses per status code. */
export async function countStatusCodes(count: number, sendRequest: (index: number) => Promise<{ statusCode: number }>) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
  const counts: Record<number, number> = {};
  for (const { statusCode } of responses) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}
