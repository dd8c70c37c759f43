import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import { computeKeyedHash, type Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { RateLimitName } from './rate-limits.js';

function computeCounterKey(context: Context, name: RateLimitName, subject: string, durationMs: number): string {
  return computeKeyedHash(context, 'rate-limit', name, String(durationMs), subject);
}

/**
 * Counts one request of `subject` in each fixed window of the limit `name`, and throws `rate_limited` at the first
 * window that is full. The windows after it are not charged, so rejected retries do not use up a daily quota.
 */
export async function consumeRateLimit(context: Context, name: RateLimitName, subject: string): Promise<void> {
  const now = context.getTime();
  const isExpired = sql`rate_limit.expires_at <= ${new Date(now)}`;
  for (const { maxRequestCount, durationMs } of context.rateLimits[name]) {
    const counter = await context.database
      .insertInto('rate_limit')
      .values({
        key_hash: computeCounterKey(context, name, subject, durationMs),
        request_count: 1,
        expires_at: new Date(now + durationMs),
      })
      .onConflict((conflict) =>
        conflict.column('key_hash').doUpdateSet({
          request_count: sql`case when ${isExpired} then 1 else rate_limit.request_count + 1 end`,
          expires_at: sql`case when ${isExpired} then excluded.expires_at else rate_limit.expires_at end`,
        }),
      )
      .returning(['request_count', 'expires_at'])
      .executeTakeFirstOrThrow();
    if (counter.request_count > maxRequestCount) {
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil((counter.expires_at.getTime() - now) / 1000) });
    }
  }
}

/** Reverts one successful `consumeRateLimit` call. */
export async function refundRateLimit(context: Context, name: RateLimitName, subject: string): Promise<void> {
  const keys = context.rateLimits[name].map(({ durationMs }) => computeCounterKey(context, name, subject, durationMs));
  await context.database
    .updateTable('rate_limit')
    .set({ request_count: sql`greatest(request_count - 1, 0)` })
    .where('key_hash', 'in', keys)
    .execute();
}

/** Returns the client's IPv4 address, or the /64 prefix of its IPv6 address, since one subscriber holds a whole /64. */
export function getAddressSubject({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
