import type { FastifyReply, FastifyRequest } from 'fastify';

import { findSession } from '../auth/sessions.js';
import type { Context } from '../context.js';
import type { Language } from '../http/schemas.js';
import { consumeRateLimit, getAddressSubject } from '../rate-limit/rate-limiter.js';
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
  reply.raw.once('close', () => abortController.abort());

  const session = await findSession(context, request);
  if (session) await consumeRateLimit(context, 'modelPerAccount', session.accountId);
  await consumeRateLimit(context, session ? 'signedInModelPerAddress' : 'modelPerAddress', getAddressSubject(request));
  await consumeRateLimit(context, 'modelTotal', 'all');

  return context.model.completePrompt(prompt, abortController.signal);
}
