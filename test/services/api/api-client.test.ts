import { createApiClient } from '@/services/api/api-client';

const BASE_URL = 'https://api.jeda.example';
const TOKEN = 'abc';
const BODY = { email: 'aisyah@example.com' };

function createClient(response: Response) {
  const fetch = jest.fn(async (_request: Request) => response);
  return { api: createApiClient(BASE_URL, fetch), getRequest: () => fetch.mock.calls[0][0] };
}

afterEach(() => jest.useRealTimers());

test.each([
  ['requestCode', [BODY], 'POST /auth/code'],
  ['verifyCode', [BODY], 'POST /auth/verify'],
  ['verifyPinResetCode', [BODY], 'POST /auth/verify-pin-reset'],
  ['suggestLimits', [BODY], 'POST /setup/suggestions'],
  ['answerQuestion', [BODY], 'POST /assistant'],
  ['answerQuestion', [BODY, TOKEN], 'POST /assistant'],
  ['acknowledgePushMessages', [BODY, TOKEN], 'POST /push/acknowledge'],
  ['signOut', [TOKEN], 'POST /auth/sign-out'],
  ['deleteAccount', [TOKEN], 'DELETE /account'],
  ['registerPush', [TOKEN], 'POST /push/register'],
  ['listPushMessages', [TOKEN], 'GET /push/messages'],
])('%s sends exactly %j to %s', async (operation, values, expectedRoute) => {
  const { api, getRequest } = createClient(new Response(null, { status: 204 }));
  await api[operation](...values);
  const request = getRequest();
  expect({
    route: `${request.method} ${request.url.replace(BASE_URL, '')}`,
    authorization: request.headers.get('authorization'),
    body: await request.text(),
  }).toEqual({
    route: expectedRoute,
    authorization: values.includes(TOKEN) ? `Bearer ${TOKEN}` : null,
    body: values.includes(BODY) ? JSON.stringify(BODY) : '',
  });
});

test('resolves to the JSON of the response', async () => {
  expect(await createClient(Response.json({ messages: [] })).api.listPushMessages(TOKEN)).toEqual({ messages: [] });
});

test('treats an error without a body as unreachable', async () => {
  const { api } = createClient(new Response(null, { status: 502, headers: { 'content-length': '0' } }));
  await expect(api.requestCode(BODY)).rejects.toMatchObject({ code: 'unreachable' });
});

test('a completed request leaves no timer', async () => {
  jest.useFakeTimers();
  await createClient(new Response(null, { status: 204 })).api.requestCode(BODY);
  expect(jest.getTimerCount()).toBe(0);
});

test("rejects with the server's code and Retry-After", async () => {
  const { api } = createClient(
    Response.json({ code: 'rate_limited' }, { status: 429, headers: { 'retry-after': '90' } }),
  );
  await expect(api.requestCode(BODY)).rejects.toMatchObject({ code: 'rate_limited', retryAfterSeconds: 90 });
});

test.each([502, 200])('treats an HTML page with status %i as unreachable', async (status) => {
  const { api } = createClient(new Response('<html></html>', { status }));
  await expect(api.requestCode(BODY)).rejects.toMatchObject({ code: 'unreachable' });
});

test('treats a missing address as unreachable', async () => {
  await expect(createApiClient(undefined).requestCode(BODY)).rejects.toMatchObject({
    code: 'unreachable',
    cause: { message: 'EXPO_PUBLIC_API_URL is not set' },
  });
});

test('aborts a request after 20 s', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  const waitForAbort = ({ signal }: Request) =>
    new Promise<Response>((_resolve, reject) => signal.addEventListener('abort', reject));
  createApiClient(BASE_URL, waitForAbort).requestCode(BODY).catch(onError);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
