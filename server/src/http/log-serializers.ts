import type { FastifyRequest } from 'fastify';

type SerializedError = { type: string; message: string; stack: string; [key: string]: unknown };

/**
 * Keeps the class, codes and stack frames of `error` and of its causes. Messages are omitted: the model endpoint, the
 * SMTP server and PostgreSQL can each quote request data in theirs.
 */
function serializeError(error: Error & { code?: unknown; status?: unknown; responseCode?: unknown }): SerializedError {
  const stackFrames = error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  return {
    type: error.constructor.name,
    message: '[omitted]',
    code: error.code,
    status: error.status ?? error.responseCode,
    stack: stackFrames.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the matched route, and neither the raw URL, the headers nor the client's address. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
