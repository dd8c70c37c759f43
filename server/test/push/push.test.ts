import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/durations.js';
import { startServer } from '../support/test-server.js';

async function startWithRegisteredPhone() {
  const server = await startServer();
  const { headers } = await server.signIn();
  await server.post('/push/register', undefined, { headers });
  async function listMessages(sessionHeaders = headers) {
    const response = await server.app.inject({ url: '/push/messages', headers: sessionHeaders });
    return response.json<{ messages: { id: string }[] }>().messages;
  }
  return { server, headers, listMessages };
}

test('a registered phone is told about a new sign-in', async () => {
  const { server, listMessages } = await startWithRegisteredPhone();
  await server.signIn();
  expect(await listMessages()).toEqual([
    { id: expect.any(String), type: 'newSignIn', createdAt: Date.UTC(2027, 0, 10) },
  ]);
});

test('a phone is not told about its own sign-in', async () => {
  const { listMessages } = await startWithRegisteredPhone();
  expect(await listMessages()).toEqual([]);
});

test("a phone is not told about another account's sign-in", async () => {
  const { server, listMessages } = await startWithRegisteredPhone();
  await server.signIn('umar@example.com');
  expect(await listMessages()).toEqual([]);
});

test('a phone that has not registered is not told', async () => {
  const { server, listMessages } = await startWithRegisteredPhone();
  const { headers } = await server.signIn();
  await server.signIn();
  expect(await listMessages(headers)).toEqual([]);
});

test('a message expires after 30 days', async () => {
  const { server, listMessages } = await startWithRegisteredPhone();
  await server.signIn();
  server.advanceTime(30 * DAY_MS);
  expect(await listMessages()).toEqual([]);
});

test('acknowledging one message keeps the others', async () => {
  const { server, headers, listMessages } = await startWithRegisteredPhone();
  await server.signIn();
  await server.signIn();
  const [first, second] = await listMessages();
  await server.post('/push/acknowledge', { ids: [first!.id] }, { headers });
  expect(await listMessages()).toEqual([second]);
});

test('an acknowledged message is not listed again', async () => {
  const { server, headers, listMessages } = await startWithRegisteredPhone();
  await server.signIn();
  const ids = (await listMessages()).map(({ id }) => id);
  await server.post('/push/acknowledge', { ids }, { headers });
  expect(await listMessages()).toEqual([]);
});

test("a session cannot acknowledge another session's message", async () => {
  const { server, listMessages } = await startWithRegisteredPhone();
  const { headers } = await server.signIn();
  const ids = (await listMessages()).map(({ id }) => id);
  await server.post('/push/acknowledge', { ids }, { headers });
  expect(await listMessages()).toHaveLength(1);
});
