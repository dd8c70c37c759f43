import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type Responder = (response: ServerResponse) => void;

interface ModelRequest {
  url?: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: { role: string; content: string }[] };
  response: ServerResponse;
}

export function respondWithBody(statusCode: number, body: string): Responder {
  return (response) => response.writeHead(statusCode, { 'content-type': 'application/json' }).end(body);
}

export function respondWithChoice(message: object, finishReason = 'stop') {
  return respondWithBody(200, JSON.stringify({ choices: [{ message, finish_reason: finishReason }] }));
}

export function respondWithText(content: string) {
  return respondWithChoice({ role: 'assistant', content });
}

/** Starts a loopback Chat Completions endpoint. Without `responder`, each request stays pending in `requests`. */
export async function startModelMock(responder?: Responder) {
  const requests: ModelRequest[] = [];
  const server = createServer(async (request, response) => {
    const body = (await json(request)) as ModelRequest['body'];
    requests.push({ url: request.url, headers: request.headers, body, response });
    responder?.(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    config: {
      MODEL_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      MODEL_API_KEY: 'test-key',
      MODEL_NAME: 'test-model',
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
