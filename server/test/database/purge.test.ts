import { expect, onTestFinished, test, vi } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { readRows, startServer } from '../support/test-server.js';

async function countRowsPerTable() {
  const tables = await Promise.all((['email_code', 'rate_limit', 'push_message', 'session'] as const).map(readRows));
  return tables.map((rows) => rows.length);
}

test.each([
  [DAY_MS, [0, 0, 1, 2]],
  [180 * DAY_MS, [0, 0, 0, 0]],
])('the periodic purge deletes only the rows that have expired after %i ms', async (ageMs, expectedRowCounts) => {
  const server = await startServer();
  const { headers } = await server.signIn();
  await server.post('/push/register', undefined, { headers });
  await server.signIn();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  await server.listen();

  server.advanceTime(ageMs);
  vi.advanceTimersByTime(10 * MINUTE_MS);
  vi.useRealTimers();

  await expect.poll(countRowsPerTable, { timeout: 5000 }).toEqual(expectedRowCounts);
});
