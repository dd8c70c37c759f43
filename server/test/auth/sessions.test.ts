import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/durations.js';
import { dumpDatabase, readRows, startServer } from '../support/test-server.js';

test('an email keeps its account id across sign-ins', async () => {
  const server = await startServer();
  expect((await server.signIn()).account).toEqual((await server.signIn()).account);
});

test('the token is not stored', async () => {
  const server = await startServer();
  const { token } = await server.signIn();
  expect(await dumpDatabase()).not.toContain(token);
});

test('a token expires after 180 days', async () => {
  const server = await startServer();
  const { headers } = await server.signIn();
  server.advanceTime(180 * DAY_MS);
  expect((await server.app.inject({ url: '/push/messages', headers })).json().code).toBe('invalid_token');
});

test('a server with another HASH_SECRET rejects the token', async () => {
  const { headers } = await (await startServer()).signIn();
  const otherServer = await startServer({ environment: { HASH_SECRET: 'x'.repeat(32) } });
  expect((await otherServer.app.inject({ url: '/push/messages', headers })).statusCode).toBe(401);
});

test('push registration renews the token', async () => {
  const server = await startServer();
  const { headers } = await server.signIn();
  server.advanceTime(179 * DAY_MS);
  await server.post('/push/register', undefined, { headers });
  server.advanceTime(179 * DAY_MS);
  expect((await server.app.inject({ url: '/push/messages', headers })).statusCode).toBe(200);
});

test('sign-out revokes only its own token', async () => {
  const server = await startServer();
  const sessions = [await server.signIn(), await server.signIn()];
  await server.post('/auth/sign-out', undefined, { headers: sessions[0]!.headers });
  const responses = await Promise.all(
    sessions.map(({ headers }) => server.app.inject({ url: '/push/messages', headers })),
  );
  expect(responses.map((response) => response.statusCode)).toEqual([401, 200]);
});

test('account deletion removes the account, its sessions, messages and codes', async () => {
  const server = await startServer();
  const { headers } = await server.signIn();
  await server.post('/push/register', undefined, { headers });
  await server.signIn();
  await server.app.inject({ method: 'DELETE', url: '/account', headers });
  const rows = await Promise.all((['account', 'session', 'push_message', 'email_code'] as const).map(readRows));
  expect(rows.flat()).toEqual([]);
});

test('account deletion keeps other accounts', async () => {
  const server = await startServer();
  await server.signIn('umar@example.com');
  const { headers } = await server.signIn();
  await server.app.inject({ method: 'DELETE', url: '/account', headers });
  expect(await readRows('account')).toMatchObject([{ email: 'umar@example.com' }]);
});

test.each([
  ['DELETE', '/account'],
  ['POST', '/auth/sign-out'],
  ['POST', '/push/register'],
  ['GET', '/push/messages'],
] as const)('%s %s requires a token', async (method, url) => {
  const server = await startServer();
  expect((await server.app.inject({ method, url })).statusCode).toBe(401);
});
