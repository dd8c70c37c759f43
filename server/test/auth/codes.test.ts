import { describe, expect, test } from 'vitest';

import { generateCode } from '../../src/auth/email-codes.js';
import { MINUTE_MS } from '../../src/durations.js';
import { countStatusCodes, dumpDatabase, EMAIL, readRows, startServer } from '../support/test-server.js';

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

test('a code keeps its leading zeros', () => {
  expect(Array.from({ length: 1000 }, generateCode).filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
});

describe('POST /auth/code', () => {
  test('mails a six-digit code to the normalized address', async () => {
    const server = await startServer();
    await server.post('/auth/code', { email: '  Aisyah@Example.COM\n' });
    expect(server.mailbox.messages).toMatchObject([{ recipient: EMAIL, code: expect.stringMatching(/^\d{6}$/) }]);
  });

  test.each([
    ['en', 'signIn', 'Your Jeda sign-in code'],
    ['id', 'signIn', 'Kode masuk Jeda Anda'],
    ['id', 'pinReset', 'Kode untuk mengatur ulang PIN Jeda'],
  ])('writes the mail in %s for %s', async (language, purpose, subject) => {
    const server = await startServer();
    await server.post('/auth/code', { email: EMAIL, language, purpose });
    expect(server.mailbox.messages[0]?.subject).toBe(subject);
  });

  test('replies identically whether or not the account exists', async () => {
    const server = await startServer();
    await server.signIn();
    const existing = await server.post('/auth/code', { email: EMAIL });
    const unknown = await server.post('/auth/code', { email: 'unknown@example.com' });
    expect([existing.statusCode, existing.body]).toEqual([unknown.statusCode, unknown.body]);
  });

  test.each(['', 'aisyah', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 42, null])(
    'rejects the email %j and names the field',
    async (email) => {
      const server = await startServer();
      const response = await server.post('/auth/code', { email });
      expect(response.json()).toEqual({ code: 'invalid_request', message: expect.stringContaining('body/email') });
    },
  );

  test('reports a recipient that the SMTP server rejects', async () => {
    const server = await startServer();
    const response = await server.post('/auth/code', { email: 'aisyah@mail.invalid' });
    expect([response.statusCode, response.json().code]).toEqual([400, 'email_rejected']);
  });

  test('stores neither the code nor the email', async () => {
    const server = await startServer();
    const code = await server.requestCode();
    expect(await dumpDatabase()).not.toMatch(new RegExp(`${code}|${EMAIL}`));
  });
});

describe('POST /auth/verify', () => {
  test('ignores the case and surrounding spaces of the email', async () => {
    const server = await startServer();
    const response = await server.post('/auth/verify', {
      email: ' AISYAH@example.com ',
      code: await server.requestCode(),
    });
    expect(response.json()).toEqual({ token: expect.any(String), account: { id: expect.any(String), email: EMAIL } });
  });

  test('replies identically to a wrong code and to an email without a code', async () => {
    const server = await startServer();
    const code = getWrongCode(await server.requestCode());
    const wrong = await server.post('/auth/verify', { email: EMAIL, code });
    const unknown = await server.post('/auth/verify', { email: 'unknown@example.com', code });
    expect([wrong.statusCode, wrong.body]).toEqual([401, unknown.body]);
  });

  test.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('replies to a code of age %i ms with %i', async (ageMs, expectedStatusCode) => {
    const server = await startServer();
    const code = await server.requestCode();
    server.advanceTime(ageMs);
    expect((await server.post('/auth/verify', { email: EMAIL, code })).statusCode).toBe(expectedStatusCode);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('replies to the correct code after %i concurrent wrong attempts with %i', async (count, expectedStatusCode) => {
    const server = await startServer();
    const code = await server.requestCode();
    await countStatusCodes(count, () => server.post('/auth/verify', { email: EMAIL, code: getWrongCode(code) }));
    expect((await server.post('/auth/verify', { email: EMAIL, code })).statusCode).toBe(expectedStatusCode);
  });

  test('compares only 5 of 30 concurrent wrong attempts', async () => {
    const server = await startServer();
    const code = getWrongCode(await server.requestCode());
    await countStatusCodes(30, () => server.post('/auth/verify', { email: EMAIL, code }));
    expect(await readRows('email_code')).toMatchObject([{ attempt_count: 5 }]);
  });

  test('accepts a code once when two processes receive it concurrently', async () => {
    const servers = [await startServer(), await startServer()];
    const code = await servers[0]!.requestCode();
    const counts = await countStatusCodes(10, (index) =>
      servers[index % 2]!.post('/auth/verify', { email: EMAIL, code }),
    );
    expect(counts).toEqual({ 200: 1, 401: 9 });
  });

  test('rejects the previous code after a resend', async () => {
    const server = await startServer();
    const code = await server.requestCode();
    await server.requestCode();
    expect((await server.post('/auth/verify', { email: EMAIL, code })).statusCode).toBe(401);
  });

  test('a resend after 5 wrong attempts gives a code that works', async () => {
    const server = await startServer();
    const wrongCode = getWrongCode(await server.requestCode());
    await countStatusCodes(5, () => server.post('/auth/verify', { email: EMAIL, code: wrongCode }));
    const code = await server.requestCode();
    expect((await server.post('/auth/verify', { email: EMAIL, code })).statusCode).toBe(200);
  });

  test('rejects a code that was mailed to another address', async () => {
    const server = await startServer();
    await server.requestCode();
    const code = await server.requestCode('umar@example.com');
    expect((await server.post('/auth/verify', { email: EMAIL, code })).statusCode).toBe(401);
  });
});

describe('POST /auth/verify-pin-reset', () => {
  test('accepts a pinReset code', async () => {
    const server = await startServer();
    const code = await server.requestCode(EMAIL, 'pinReset');
    expect((await server.post('/auth/verify-pin-reset', { email: EMAIL, code })).statusCode).toBe(204);
  });

  test('creates no session', async () => {
    const server = await startServer();
    await server.post('/auth/verify-pin-reset', { email: EMAIL, code: await server.requestCode(EMAIL, 'pinReset') });
    expect(await readRows('session')).toEqual([]);
  });

  test('wrong attempts do not count against the signIn code', async () => {
    const server = await startServer();
    const code = await server.requestCode();
    await countStatusCodes(5, () => server.post('/auth/verify-pin-reset', { email: EMAIL, code: getWrongCode(code) }));
    expect((await server.post('/auth/verify', { email: EMAIL, code })).statusCode).toBe(200);
  });

  test('rejects a signIn code', async () => {
    const server = await startServer();
    const response = await server.post('/auth/verify-pin-reset', { email: EMAIL, code: await server.requestCode() });
    expect(response.statusCode).toBe(401);
  });
});
