import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import { computeKeyedHash, type Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { RateLimitName, RateLimitWindow } from './rate-limits.js';

/** The limit `name` applied to one `subject`: an email, an account or an address. */
export interface Quota {
  name: RateLimitName;
  subject: string;
}

function listCounters(context: Context, quotas: Quota[]): (RateLimitWindow & { keyHash: string })[] {
  return quotas.flatMap(({ name, subject }) =>
    context.rateLimits[name].map((window) => ({
      ...window,
      keyHash: computeKeyedHash(context, 'rate-limit', name, String(window.durationMs), subject),
    })),
  );
}

/**
 * Counts one request in each fixed window of `quotas`, in one statement, and throws `rate_limited` at the first window
 * that is full. The windows after it are not charged, so rejected retries do not use up a daily or shared quota.
 * The statement locks its counters in order. To rule out deadlocks, all callers must list two limits in the same order.
 */
export async function consumeRateLimits(context: Context, quotas: Quota[]): Promise<void> {
  const now = context.getTime();
  const counters = listCounters(context, quotas);
  const { rows } = await sql<{ retry_at: Date | null }>`select consume_rate_limits(
    ${counters.map(({ keyHash }) => keyHash)},
    ${counters.map(({ maxRequestCount }) => maxRequestCount)},
    ${counters.map(({ durationMs }) => durationMs)},
    ${new Date(now)}
  ) as retry_at`.execute(context.database);
  const retryAt = rows[0]?.retry_at;
  if (retryAt) throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil((retryAt.getTime() - now) / 1000) });
}

/** Reverts one successful `consumeRateLimits` call. Each statement locks one counter, so it cannot deadlock. */
export async function refundRateLimits(context: Context, quotas: Quota[]): Promise<void> {
  for (const { keyHash } of listCounters(context, quotas)) {
    await context.database
      .updateTable('rate_limit')
      .set({ request_count: sql`greatest(request_count - 1, 0)` })
      .where('key_hash', '=', keyHash)
      .execute();
  }
}

/** Returns the client's IPv4 address, or the /64 prefix of its IPv6 address, since one subscriber holds a whole /64. */
export function getAddressSubject({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
