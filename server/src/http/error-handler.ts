import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './api-error.js';

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  if (!(error instanceof ApiError) && error.statusCode !== undefined && error.statusCode < 500) {
    // Fastify's own validation, content-type and body-size errors, whose messages name the offending field or limit.
    reply.code(error.statusCode).send({ code: 'invalid_request', message: error.message });
    return;
  }
  const apiError = error instanceof ApiError ? error : new ApiError('internal_error', { cause: error });
  if (apiError.statusCode >= 500 || apiError.cause) request.log.error({ err: apiError }, apiError.message);
  if (apiError.retryAfterSeconds !== undefined) reply.header('retry-after', apiError.retryAfterSeconds);
  reply.code(apiError.statusCode).send({ code: apiError.code, message: apiError.message });
}
