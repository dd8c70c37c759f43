import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { dropDatabase } from '../dev/database-admin.js';
import { DEVELOPMENT_ENVIRONMENT } from '../dev/environment.js';
import { respondWithText } from './support/model-mock.js';
import { SAMPLE_QUESTION } from './support/sample-question.js';
import { startTcpProxy } from './support/tcp-proxy.js';
import { generateDatabaseUrl } from './support/test-database.js';
import { databaseUrl, startModel } from './support/test-server.js';

function spawnEntryPoint(path: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], { env: { PORT: '0', ...environment } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    child.kill();
    await result;
  });
  const waitForBaseUrl = () => vi.waitUntil(() => output.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0], { timeout: 20_000 });
  return { child, result, waitForBaseUrl };
}

function postQuestion(baseUrl: string) {
  const headers = { 'content-type': 'application/json' };
  return fetch(`${baseUrl}/assistant`, { method: 'POST', headers, body: JSON.stringify(SAMPLE_QUESTION) });
}

describe('production entry', () => {
  async function startProduction() {
    const { config, requests } = await startModel();
    const environment = { ...DEVELOPMENT_ENVIRONMENT, ...config, DATABASE_URL: databaseUrl, LOG_LEVEL: 'info' };
    const entryPoint = spawnEntryPoint('src/main.ts', environment);
    return { ...entryPoint, requests, baseUrl: await entryPoint.waitForBaseUrl() };
  }

  test('refuses to start and names every missing variable', async () => {
    const { exitCode, output } = await spawnEntryPoint('src/main.ts', {}).result;
    expect([exitCode, output.match(/[A-Z]+_[A-Z_]+/g)?.join(' ')]).toEqual([
      1,
      'DATABASE_URL HASH_SECRET TRUSTED_PROXIES SMTP_URL MAIL_FROM MODEL_BASE_URL MODEL_API_KEY MODEL_NAME',
    ]);
  });

  test('has no mailbox route', async () => {
    const { baseUrl } = await startProduction();
    expect((await fetch(`${baseUrl}/dev/mailbox`)).status).toBe(404);
  });

  test('imports nothing from dev/ or test/', () => {
    const paths = readdirSync('src', { recursive: true, encoding: 'utf8' }).filter((path) => path.endsWith('.ts'));
    expect(paths.filter((path) => /\.\.\/(dev|test)\//.test(readFileSync(`src/${path}`, 'utf8')))).toEqual([]);
  });

  test('completes the request in flight after SIGTERM, then exits with 0', async () => {
    const { child, result, requests, baseUrl } = await startProduction();
    const response = postQuestion(baseUrl);
    await vi.waitUntil(() => requests.length === 1, { timeout: 10_000 });
    child.kill('SIGTERM');
    await once(child.stdout, 'data');
    respondWithText('Pray [quran:2:153].')(requests[0]!.response);
    expect([(await response).status, (await result).exitCode]).toEqual([200, 0]);
  });
});

describe('development entry', () => {
  test('answers with a model that labels itself as a fake', async () => {
    const baseUrl = await spawnEntryPoint('dev/main.ts', { DATABASE_URL: databaseUrl }).waitForBaseUrl();
    expect(await (await postQuestion(baseUrl)).json()).toMatchObject({ answer: expect.stringContaining('fake model') });
  });

  test('creates and migrates a missing database', async () => {
    const DATABASE_URL = generateDatabaseUrl();
    onTestFinished(() => dropDatabase(DATABASE_URL));
    const baseUrl = await spawnEntryPoint('dev/main.ts', { DATABASE_URL }).waitForBaseUrl();
    expect((await postQuestion(baseUrl)).status).toBe(200);
  });

  test('prints one line and exits when PostgreSQL is unreachable', async () => {
    const proxy = await startTcpProxy(databaseUrl, 5432);
    proxy.setForwarding(false);
    expect(await spawnEntryPoint('dev/main.ts', { DATABASE_URL: proxy.url }).result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^.*PostgreSQL is unreachable.*DATABASE_URL.*\n$/),
    });
  });
});

test('the migration entry succeeds on a database that is up to date', async () => {
  const { result } = spawnEntryPoint('src/migrate.ts', { DATABASE_URL: databaseUrl });
  expect(await result).toEqual({ exitCode: 0, output: 'Applied migrations: none\n' });
});
