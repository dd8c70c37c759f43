import createClient from 'openapi-fetch';

import type { ApiClient, ApiErrorCode } from '@/types/api';
import type { paths } from '@/types/generated/api';

import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;

type RequestOptions = { signal: AbortSignal; headers: { authorization?: string } };

type SendRequest<Data> = (
  options: RequestOptions,
) => Promise<{ data?: Data; error?: { code?: ApiErrorCode }; response: Response }>;

/** Creates the client of the server at `baseUrl`. Without a `baseUrl`, every request fails as `unreachable`. */
export function createApiClient(
  baseUrl: string | undefined,
  fetch?: (request: Request) => Promise<Response>,
): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch });

  async function requestData<Data>(sendRequest: SendRequest<Data>, token?: string): Promise<Data> {
    if (!baseUrl) throw new ApiError('unreachable', { cause: new Error('EXPO_PUBLIC_API_URL is not set') });
    const abortController = new AbortController();
    const { signal } = abortController;
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    const { data, error, response } = await sendRequest({
      signal,
      headers: { authorization: token && `Bearer ${token}` },
    })
      .catch((cause: unknown) => {
        throw new ApiError(signal.aborted ? 'timeout' : 'unreachable', { cause });
      })
      .finally(() => clearTimeout(timer));
    if (response.ok) return data as Data;
    // An error without a code comes from a proxy, not from the server.
    const retryAfterSeconds = Number(response.headers.get('retry-after')) || undefined;
    throw new ApiError(error?.code ?? 'unreachable', { retryAfterSeconds });
  }

  return {
    requestCode: (body) => requestData((options) => client.POST('/auth/code', { body, ...options })),
    verifyCode: (body) => requestData((options) => client.POST('/auth/verify', { body, ...options })),
    verifyPinResetCode: (body) => requestData((options) => client.POST('/auth/verify-pin-reset', { body, ...options })),
    signOut: (token) => requestData((options) => client.POST('/auth/sign-out', options), token),
    deleteAccount: (token) => requestData((options) => client.DELETE('/account', options), token),
    answerQuestion: (body, token) => requestData((options) => client.POST('/assistant', { body, ...options }), token),
    suggestLimits: (body) => requestData((options) => client.POST('/setup/suggestions', { body, ...options })),
    registerPush: (token) => requestData((options) => client.POST('/push/register', options), token),
    listPushMessages: (token) => requestData((options) => client.GET('/push/messages', options), token),
    acknowledgePushMessages: (body, token) =>
      requestData((options) => client.POST('/push/acknowledge', { body, ...options }), token),
  };
}
