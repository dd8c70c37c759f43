import { createApiClient } from '@/services/api/api-client';

const BASE_URL = 'https://api.jeda.example';
const BODY = { email: 'aisyah@example.com' };

function createClient(response: Response) {
  const fetch = jest.fn(async (_request: Request) => response);
  return { api: createApiClient(BASE_URL, fetch), getRequest: () => fetch.mock.calls[0][0] };
}

afterEach(() => jest.useRealTimers());

test('posts JSON to the configured address, without a token', async () => {
  const { api, getRequest } = createClient(new Response(null, { status: 204 }));
  await api.requestCode(BODY);
  const request = getRequest();
  expect([request.url, request.headers.has('authorization'), await request.json()]).toEqual([
    `${BASE_URL}/auth/code`,
    false,
    BODY,
  ]);
});

test('sends the token as a bearer token', async () => {
  const { api, getRequest } = createClient(new Response(null, { status: 204 }));
  await api.signOut('abc');
  expect(getRequest().headers.get('authorization')).toBe('Bearer abc');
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
  await expect(createApiClient(undefined).requestCode(BODY)).rejects.toMatchObject({ code: 'unreachable' });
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
