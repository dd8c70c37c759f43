import type { FastifyReply, FastifyRequest } from 'fastify';

import { findSession } from '../auth/sessions.js';
import type { Context } from '../context.js';
import type { Language } from '../http/schemas.js';
import { consumeRateLimits, getAddressSubject, type Quota } from '../rate-limit/rate-limiter.js';
import type { Prompt } from './chat-model.js';

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', id: 'Indonesian' };

/**
 * Applies the rate limits of model calls to `request`, then completes `prompt`. No database connection is held during
 * the model call, which is cancelled when the client disconnects.
 */
export async function requestCompletion(
  context: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  prompt: Prompt,
): Promise<string> {
  // request.signal is unsuitable: it follows the request stream, which closes as soon as the body has been read.
  const abortController = new AbortController();
  reply.raw.once('close', () => {
    if (!reply.sent) abortController.abort();
  });

  const session = await findSession(context, request);
  const addressSubject = getAddressSubject(request);
  const clientQuotas: Quota[] = session
    ? [
        { name: 'modelPerAccount', subject: session.accountId },
        { name: 'signedInModelPerAddress', subject: addressSubject },
      ]
    : [{ name: 'modelPerAddress', subject: addressSubject }];
  await consumeRateLimits(context, [...clientQuotas, { name: 'modelTotal', subject: 'all' }]);

  return context.model.completePrompt(prompt, abortController.signal);
}
