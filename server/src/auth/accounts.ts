import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import type { Language } from '../http/schemas.js';
import { enqueuePushMessage } from '../push/push-messages.js';
import { consumeRateLimits, type Quota, refundRateLimits } from '../rate-limit/rate-limiter.js';
import { composeCodeMail } from './code-mail.js';
import { type CodePurpose, consumeCode, deleteCodes, generateCode, storeCode } from './email-codes.js';
import { createSession } from './sessions.js';

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  language: Language;
  /** The client's address, from `getAddressSubject`. */
  addressSubject: string;
}

interface SignInResult {
  token: string;
  account: { id: string; email: string };
}

function runTransaction<Result>(context: Context, callback: (context: Context) => Promise<Result>): Promise<Result> {
  return context.database.transaction().execute((database) => callback({ ...context, database }));
}

/** Mails a new code. It never reads the account table, so neither the reply nor its timing depends on an account. */
export async function sendCode(
  context: Context,
  { email, purpose, language, addressSubject }: CodeRequest,
): Promise<void> {
  const addressQuota: Quota = { name: 'codePerAddress', subject: addressSubject };
  const emailQuota: Quota = { name: 'codePerEmail', subject: email };
  await consumeRateLimits(context, [addressQuota, emailQuota]);
  const code = generateCode();
  try {
    await context.mailer.sendMail(composeCodeMail(email, code, purpose, language));
  } catch (error) {
    // A rejected recipient still counts for the address, which bounds the probing of recipients.
    const isOutage = error instanceof ApiError && error.code === 'mail_unavailable';
    await refundRateLimits(context, isOutage ? [addressQuota, emailQuota] : [emailQuota]);
    throw error;
  }
  // Stored after delivery: a failed request keeps the previous code valid and grants no new attempts.
  await storeCode(context, { email, purpose, code });
}

/** Exchanges a sign-in code for a session, and creates the account at the first sign-in. */
export async function signIn(outerContext: Context, email: string, code: string): Promise<SignInResult> {
  const result = await runTransaction(outerContext, async (context) => {
    // Returns instead of throwing, because a rollback would discard the counted attempt.
    if (!(await consumeCode(context, { email, purpose: 'signIn', code }))) return undefined;
    const account = await context.database
      .insertInto('account')
      .values({ email, created_at: new Date(context.getTime()) })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow();
    await enqueuePushMessage(context, account.id, 'newSignIn');
    return { account, token: await createSession(context, account.id) };
  });
  if (!result) throw new ApiError('invalid_code');
  return result;
}

/** Deletes the account with its sessions, push messages and codes. */
export async function deleteAccount(context: Context, accountId: string): Promise<void> {
  const account = await context.database
    .deleteFrom('account')
    .where('id', '=', accountId)
    .returning('email')
    .executeTakeFirst();
  if (account) await deleteCodes(context, account.email);
}
