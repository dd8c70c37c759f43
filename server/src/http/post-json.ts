import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';

class HttpStatusError extends Error {
  constructor(readonly status: number | undefined) {
    super(`The response has status ${status}; expected 200`);
  }
}

/**
 * Posts `body` and resolves to the JSON of a 200 response. `signal` also aborts the reading of the response. This uses
 * node:http and its keep-alive agent, because the web streams of fetch() add milliseconds to each request.
 */
export async function postJson(url: URL, bearerToken: string, body: object, signal: AbortSignal): Promise<unknown> {
  const headers = {
    accept: 'application/json',
    authorization: `Bearer ${bearerToken}`,
    'content-type': 'application/json',
    'user-agent': 'jeda-server',
  };
  const { request } = url.protocol === 'https:' ? https : http;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, { method: 'POST', headers, signal }, resolve).on('error', reject).end(JSON.stringify(body));
  });
  if (response.statusCode === 200) return json(response);
  response.destroy();
  throw new HttpStatusError(response.statusCode);
}
