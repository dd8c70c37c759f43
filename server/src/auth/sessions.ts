import { randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { computeKeyedHash, type Context } from '../context.js';
import { DAY_MS } from '../durations.js';
import { ApiError } from '../http/api-error.js';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

export interface Session {
  id: string;
  accountId: string;
}

export function getSessionExpiry(context: Context): Date {
  return new Date(context.getTime() + SESSION_LIFETIME_MS);
}

/** Creates a session for `accountId` and returns its bearer token, of which only the hash is stored. */
export async function createSession(context: Context, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await context.database
    .insertInto('session')
    .values({
      account_id: accountId,
      token_hash: computeKeyedHash(context, 'token', token),
      expires_at: getSessionExpiry(context),
    })
    .execute();
  return token;
}

/** Returns the session of the request's bearer token, or undefined if the token is missing, unknown or expired. */
export async function findSession(context: Context, request: FastifyRequest): Promise<Session | undefined> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) return undefined;
  return context.database
    .selectFrom('session')
    .select(['id', 'account_id as accountId'])
    .where('token_hash', '=', computeKeyedHash(context, 'token', token))
    .where('expires_at', '>', new Date(context.getTime()))
    .executeTakeFirst();
}

export async function requireSession(context: Context, request: FastifyRequest): Promise<Session> {
  const session = await findSession(context, request);
  if (!session) throw new ApiError('invalid_token');
  return session;
}

export async function deleteSession({ database }: Context, sessionId: string): Promise<void> {
  await database.deleteFrom('session').where('id', '=', sessionId).execute();
}
