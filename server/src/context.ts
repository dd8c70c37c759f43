import { createHmac } from 'node:crypto';

import type { Database } from './database/tables.js';
import type { Mailer } from './mail/mailer.js';
import type { ChatModel } from './model/chat-model.js';
import type { RateLimits } from './rate-limit/rate-limits.js';

/** The dependencies of the routes. An entry point builds it. */
export interface Context {
  database: Database;
  mailer: Mailer;
  model: ChatModel;
  rateLimits: RateLimits;
  hashSecret: string;
  /** Returns epoch milliseconds. */
  getTime(): number;
}

/** Returns the HMAC-SHA-256 of `parts`. The first part names the kind of value, which separates the domains. */
export function computeKeyedHash({ hashSecret }: Context, ...parts: string[]): string {
  return createHmac('sha256', hashSecret).update(JSON.stringify(parts)).digest('base64url');
}
