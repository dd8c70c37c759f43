import { expect, onTestFinished, test, vi } from 'vitest';

import { createPool } from '../../src/database/connection.js';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { databaseUrl, readRows, startServer } from '../support/test-server.js';

async function countRowsPerTable() {
  const tables = await Promise.all((['email_code', 'rate_limit', 'push_message', 'session'] as const).map(readRows));
  return tables.map((rows) => rows.length);
}

async function startWithRows() {
  const server = await startServer();
  const { headers } = await server.signIn();
  await server.post('/push/register', undefined, { headers });
  await server.signIn();
  return server;
}

async function triggerPurge(server: Awaited<ReturnType<typeof startServer>>, ageMs: number) {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  await server.listen();
  server.advanceTime(ageMs);
  vi.advanceTimersByTime(10 * MINUTE_MS);
  vi.useRealTimers();
}

test.each([
  [DAY_MS, [0, 0, 1, 2]],
  [180 * DAY_MS, [0, 0, 0, 0]],
])('the periodic purge deletes only the rows that have expired after %i ms', async (ageMs, expectedRowCounts) => {
  await triggerPurge(await startWithRows(), ageMs);
  await expect.poll(countRowsPerTable, { timeout: 5000 }).toEqual(expectedRowCounts);
});

test('the purge does not wait for a counter that a request has locked', async () => {
  const server = await startWithRows();
  const pool = createPool(databaseUrl, 1);
  onTestFinished(() => pool.end());
  await pool.query('begin; select from rate_limit limit 1 for update');
  await triggerPurge(server, DAY_MS);
  await expect.poll(() => readRows('rate_limit'), { timeout: 4000 }).toHaveLength(1);
});
