import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';

import { startMailbox } from '../dev/mailbox.js';
import { HOUR_MS } from '../src/durations.js';
import { createRateLimits } from '../src/rate-limit/rate-limits.js';
import { startTcpProxy } from './support/tcp-proxy.js';
import { countStatusCodes, databaseUrl, EMAIL, startServer } from './support/test-server.js';

describe('PostgreSQL outage', () => {
  async function startBehindProxy() {
    const proxy = await startTcpProxy(databaseUrl, 5432);
    const server = await startServer({ environment: { DATABASE_URL: proxy.url } });
    return { proxy, server, code: await server.requestCode() };
  }

  test('a refused connection gives 503', async () => {
    const { proxy, server, code } = await startBehindProxy();
    proxy.stopListening();
    const response = await server.post('/auth/verify', { email: EMAIL, code });
    expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
  });

  test('the health route fails and recovers without a restart', async () => {
    const { proxy, server } = await startBehindProxy();
    proxy.stopListening();
    const duringOutage = await server.app.inject('/health');
    await proxy.resumeListening();
    const afterOutage = await server.app.inject('/health');
    expect([duringOutage.statusCode, afterOutage.statusCode]).toEqual([503, 200]);
  });

  test('a connection that stops responding gives 503 and is not reused', async () => {
    const { proxy, server, code } = await startBehindProxy();
    proxy.setForwarding(false);
    const duringOutage = await server.post('/auth/verify', { email: EMAIL, code });
    proxy.setForwarding(true);
    const afterOutage = await server.post('/auth/verify', { email: EMAIL, code });
    expect([duringOutage.statusCode, afterOutage.statusCode]).toEqual([503, 200]);
  });

  test('a read-only server, as after a failover, gives 503', async () => {
    const url = new URL(databaseUrl);
    url.searchParams.set('options', '-c default_transaction_read_only=on');
    const server = await startServer({ environment: { DATABASE_URL: url.href } });
    const response = await server.post('/auth/code', { email: EMAIL });
    expect([response.statusCode, response.json().code]).toEqual([503, 'database_unavailable']);
  });
});

describe('SMTP outage', () => {
  async function startBehindProxy() {
    const mailbox = await startMailbox();
    onTestFinished(mailbox.close);
    const proxy = await startTcpProxy(mailbox.smtpUrl);
    return { proxy, mailbox, server: await startServer({ environment: { SMTP_URL: proxy.url } }) };
  }

  test.each(['refused', 'unresponsive'])('a connection that is %s gives 503', async (failure) => {
    const { proxy, server } = await startBehindProxy();
    if (failure === 'refused') proxy.stopListening();
    else proxy.setForwarding(false);
    const response = await server.post('/auth/code', { email: EMAIL });
    expect([response.statusCode, response.json().code]).toEqual([503, 'mail_unavailable']);
  });

  test('mail resumes without a restart', async () => {
    const { proxy, mailbox, server } = await startBehindProxy();
    proxy.stopListening();
    await server.post('/auth/code', { email: EMAIL });
    await proxy.resumeListening();
    await server.post('/auth/code', { email: EMAIL });
    expect(mailbox.messages).toHaveLength(1);
  });

  test('failed requests have not used up the limit of the email', async () => {
    const { proxy, server } = await startBehindProxy();
    proxy.stopListening();
    await countStatusCodes(5, () => server.post('/auth/code', { email: EMAIL }));
    await proxy.resumeListening();
    expect((await server.post('/auth/code', { email: EMAIL })).statusCode).toBe(204);
  });

  test('failed requests have not used up the limit of the address', async () => {
    const { proxy } = await startBehindProxy();
    const rateLimits = { ...createRateLimits(5000), codePerAddress: [{ maxRequestCount: 1, durationMs: HOUR_MS }] };
    const server = await startServer({ environment: { SMTP_URL: proxy.url }, rateLimits });
    proxy.stopListening();
    await server.post('/auth/code', { email: EMAIL });
    await proxy.resumeListening();
    expect((await server.post('/auth/code', { email: EMAIL })).statusCode).toBe(204);
  });

  test.each([
    [451, 'Try again later'],
    [530, 'Authentication required'],
    [554, '5.7.1 Relay access denied'],
  ])('the reply "%i %s" to RCPT TO gives 503', async (responseCode, message) => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, callback) => callback(Object.assign(new Error(message), { responseCode })),
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    onTestFinished(() => void listener.close());
    await once(listener, 'listening');
    const { port } = listener.address() as AddressInfo;
    const server = await startServer({ environment: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
    const response = await server.post('/auth/code', { email: EMAIL });
    expect([response.statusCode, response.json().code]).toEqual([503, 'mail_unavailable']);
  });

  test('a failed resend keeps the previous code valid', async () => {
    const { proxy, mailbox, server } = await startBehindProxy();
    await server.post('/auth/code', { email: EMAIL });
    proxy.stopListening();
    await server.post('/auth/code', { email: EMAIL });
    const response = await server.post('/auth/verify', { email: EMAIL, code: mailbox.messages[0]?.code });
    expect(response.statusCode).toBe(200);
  });
});
