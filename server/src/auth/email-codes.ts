import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { computeKeyedHash, type Context } from '../context.js';
import { MINUTE_MS } from '../durations.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export const CODE_PURPOSES = ['signIn', 'pinReset'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

interface EmailCode {
  email: string;
  purpose: CodePurpose;
  code: string;
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function computeEmailHash(context: Context, email: string): string {
  return computeKeyedHash(context, 'email', email);
}

function computeCodeHash(context: Context, { email, purpose, code }: EmailCode): string {
  return computeKeyedHash(context, 'code', email, purpose, code);
}

/** Stores `emailCode`, replacing the previous code of the same email and purpose. */
export async function storeCode(context: Context, emailCode: EmailCode): Promise<void> {
  const columns = {
    code_hash: computeCodeHash(context, emailCode),
    attempt_count: 0,
    expires_at: new Date(context.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await context.database
    .insertInto('email_code')
    .values({ email_hash: computeEmailHash(context, emailCode.email), purpose: emailCode.purpose, ...columns })
    .onConflict((conflict) => conflict.columns(['email_hash', 'purpose']).doUpdateSet(columns))
    .execute();
}

/**
 * Returns whether `emailCode` is valid. A wrong code uses one attempt, and the correct code uses all that remain. It is
 * one statement, so the row lock serializes concurrent attempts across processes.
 */
export async function consumeCode(context: Context, emailCode: EmailCode): Promise<boolean> {
  const isMatch = sql<boolean>`code_hash = ${computeCodeHash(context, emailCode)}`;
  const attempt = await context.database
    .updateTable('email_code')
    .set({ attempt_count: sql`case when ${isMatch} then ${MAX_ATTEMPT_COUNT} else attempt_count + 1 end` })
    .where('email_hash', '=', computeEmailHash(context, emailCode.email))
    .where('purpose', '=', emailCode.purpose)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', new Date(context.getTime()))
    .returning(isMatch.as('isMatch'))
    .executeTakeFirst();
  return attempt?.isMatch ?? false;
}

export async function deleteCodes(context: Context, email: string): Promise<void> {
  await context.database.deleteFrom('email_code').where('email_hash', '=', computeEmailHash(context, email)).execute();
}
