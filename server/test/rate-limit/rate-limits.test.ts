import { describe, expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { createRateLimits } from '../../src/rate-limit/rate-limits.js';
import { SAMPLE_QUESTION } from '../support/sample-question.js';
import { countStatusCodes, EMAIL, startServer } from '../support/test-server.js';

const ONE_PER_MINUTE = [{ maxRequestCount: 1, durationMs: MINUTE_MS }];
const ONE_CALL_PER_ADDRESS = { ...createRateLimits(5000), modelPerAddress: ONE_PER_MINUTE };

describe('sign-in', () => {
  test('two processes share the limit of 5 codes per email', async () => {
    const servers = [await startServer(), await startServer()];
    const counts = await countStatusCodes(12, (index) => servers[index % 2]!.post('/auth/code', { email: EMAIL }));
    expect(counts).toEqual({ 204: 5, 429: 7 });
  });

  test('Retry-After gives the seconds left in the window', async () => {
    const server = await startServer();
    await countStatusCodes(5, () => server.post('/auth/code', { email: EMAIL }));
    server.advanceTime(5 * MINUTE_MS);
    expect((await server.post('/auth/code', { email: EMAIL })).headers['retry-after']).toBe('600');
  });

  test('rejected retries do not use up the daily quota', async () => {
    const server = await startServer();
    await countStatusCodes(30, () => server.post('/auth/code', { email: EMAIL }));
    server.advanceTime(15 * MINUTE_MS);
    expect((await server.post('/auth/code', { email: EMAIL })).statusCode).toBe(204);
  });

  test('the limit applies again in the next window', async () => {
    const server = await startServer();
    await server.post('/auth/code', { email: EMAIL });
    server.advanceTime(15 * MINUTE_MS);
    expect(await countStatusCodes(6, () => server.post('/auth/code', { email: EMAIL }))).toEqual({ 204: 5, 429: 1 });
  });

  test('an email gets 20 codes a day', async () => {
    const server = await startServer();
    for (let windowIndex = 0; windowIndex < 5; windowIndex++) {
      await countStatusCodes(5, () => server.post('/auth/code', { email: EMAIL }));
      server.advanceTime(15 * MINUTE_MS);
    }
    expect(server.mailbox.messages).toHaveLength(20);
  });

  test('a rejected recipient counts against the address', async () => {
    const server = await startServer({ rateLimits: { ...createRateLimits(5000), codePerAddress: ONE_PER_MINUTE } });
    await server.post('/auth/code', { email: 'aisyah@mail.invalid' });
    expect((await server.post('/auth/code', { email: EMAIL })).statusCode).toBe(429);
  });

  test('50 phones behind one address each get a code', async () => {
    const server = await startServer();
    const counts = await countStatusCodes(50, (index) => server.post('/auth/code', { email: `u${index}@example.com` }));
    expect(counts).toEqual({ 204: 50 });
  });

  test.each([
    ['/auth/code', 'codePerAddress'],
    ['/auth/verify', 'verificationPerAddress'],
    ['/auth/verify-pin-reset', 'verificationPerAddress'],
  ])('%s is limited per address', async (url, name) => {
    const server = await startServer({ rateLimits: { ...createRateLimits(5000), [name]: ONE_PER_MINUTE } });
    const counts = await countStatusCodes(3, (index) =>
      server.post(url, { email: `u${index}@example.com`, code: '123456' }),
    );
    expect(counts[429]).toBe(2);
  });
});

describe('model calls', () => {
  test('an address gets 60 calls a minute', async () => {
    const server = await startServer();
    expect(await countStatusCodes(62, () => server.post('/assistant', SAMPLE_QUESTION))).toEqual({ 200: 60, 429: 2 });
  });

  test('an account has its own limit, apart from that of its address', async () => {
    const server = await startServer({ rateLimits: ONE_CALL_PER_ADDRESS });
    const { headers } = await server.signIn();
    const counts = await countStatusCodes(11, () => server.post('/assistant', SAMPLE_QUESTION, { headers }));
    expect(counts).toEqual({ 200: 10, 429: 1 });
  });

  test("an account's sessions share its limit", async () => {
    const server = await startServer();
    const sessions = [await server.signIn(), await server.signIn()];
    const counts = await countStatusCodes(11, (index) =>
      server.post('/assistant', SAMPLE_QUESTION, { headers: sessions[index % 2]!.headers }),
    );
    expect(counts).toEqual({ 200: 10, 429: 1 });
  });

  test('an account gets 100 calls a day', async () => {
    const server = await startServer();
    const { headers } = await server.signIn();
    const countsPerMinute = [];
    for (let minute = 0; minute < 11; minute++) {
      countsPerMinute.push(await countStatusCodes(10, () => server.post('/assistant', SAMPLE_QUESTION, { headers })));
      server.advanceTime(MINUTE_MS);
    }
    expect(countsPerMinute.slice(-2)).toEqual([{ 200: 10 }, { 429: 10 }]);
  });

  test('the accounts of one address get a fifth of the daily total', async () => {
    const server = await startServer({ environment: { MODEL_DAILY_CALL_LIMIT: '10' } });
    const sessions = [await server.signIn(), await server.signIn('umar@example.com')];
    const counts = await countStatusCodes(10, (index) =>
      server.post('/assistant', SAMPLE_QUESTION, { headers: sessions[index % 2]!.headers }),
    );
    expect(counts).toEqual({ 200: 2, 429: 8 });
  });

  test('the daily total applies across addresses', async () => {
    const server = await startServer({ environment: { MODEL_DAILY_CALL_LIMIT: '3' } });
    const counts = await countStatusCodes(5, (index) =>
      server.post('/assistant', SAMPLE_QUESTION, { remoteAddress: `192.0.2.${index}` }),
    );
    expect(counts).toEqual({ 200: 3, 429: 2 });
  });

  test('calls that the limit of an address rejects do not use up the daily total', async () => {
    const server = await startServer({ environment: { MODEL_DAILY_CALL_LIMIT: '5' } });
    await countStatusCodes(10, () => server.post('/assistant', SAMPLE_QUESTION));
    expect((await server.post('/assistant', SAMPLE_QUESTION, { remoteAddress: '192.0.2.1' })).statusCode).toBe(200);
  });

  test('the daily total resets after a day', async () => {
    const server = await startServer({ environment: { MODEL_DAILY_CALL_LIMIT: '1' } });
    await server.post('/assistant', SAMPLE_QUESTION);
    server.advanceTime(DAY_MS);
    expect((await server.post('/assistant', SAMPLE_QUESTION)).statusCode).toBe(200);
  });

  test('setup suggestions count as model calls', async () => {
    const server = await startServer({ rateLimits: ONE_CALL_PER_ADDRESS });
    await server.post('/assistant', SAMPLE_QUESTION);
    const response = await server.post('/setup/suggestions', { language: 'en', goals: [], audience: 'self' });
    expect(response.statusCode).toBe(429);
  });
});

describe('client address', () => {
  test.each([
    ['none', { 200: 1, 429: 1 }],
    ['192.0.2.0/24', { 200: 1, 429: 1 }],
    ['loopback', { 200: 2 }],
  ])('with TRUSTED_PROXIES=%s, two X-Forwarded-For values give %j', async (TRUSTED_PROXIES, expectedCounts) => {
    const server = await startServer({ environment: { TRUSTED_PROXIES }, rateLimits: ONE_CALL_PER_ADDRESS });
    const counts = await countStatusCodes(2, (index) =>
      server.post('/assistant', SAMPLE_QUESTION, { headers: { 'x-forwarded-for': `198.51.100.${index}` } }),
    );
    expect(counts).toEqual(expectedCounts);
  });

  test.each([
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
  ])('after a call from %s, a call from %s gives %i', async (firstAddress, secondAddress, expectedStatusCode) => {
    const server = await startServer({ rateLimits: ONE_CALL_PER_ADDRESS });
    await server.post('/assistant', SAMPLE_QUESTION, { remoteAddress: firstAddress });
    const response = await server.post('/assistant', SAMPLE_QUESTION, { remoteAddress: secondAddress });
    expect(response.statusCode).toBe(expectedStatusCode);
  });
});
