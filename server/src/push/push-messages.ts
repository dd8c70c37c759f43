import { getSessionExpiry } from '../auth/sessions.js';
import type { Context } from '../context.js';
import type { Tables } from '../database/tables.js';
import { DAY_MS } from '../durations.js';

export const MAX_MESSAGE_COUNT = 50;
const MESSAGE_LIFETIME_MS = 30 * DAY_MS;

interface PushMessage {
  id: string;
  type: Tables['push_message']['type'];
  createdAt: number;
}

/** Subscribes the session to its account's messages and renews its lifetime. */
export async function registerSession(context: Context, sessionId: string): Promise<void> {
  await context.database
    .updateTable('session')
    .set({ is_push_registered: true, expires_at: getSessionExpiry(context) })
    .where('id', '=', sessionId)
    .execute();
}

/** Queues one message for each registered session of `accountId`. */
export async function enqueuePushMessage(
  { database, getTime }: Context,
  accountId: string,
  type: PushMessage['type'],
): Promise<void> {
  const now = getTime();
  const recipients = database
    .selectFrom('session')
    .select(({ val }) => [
      'id',
      val(type).as('type'),
      val(new Date(now)).as('created_at'),
      val(new Date(now + MESSAGE_LIFETIME_MS)).as('expires_at'),
    ])
    .where('account_id', '=', accountId)
    .where('is_push_registered', '=', true)
    // Skips a session that a concurrent sign-out deletes, which would otherwise violate the foreign key.
    .forKeyShare();
  await database
    .insertInto('push_message')
    .columns(['session_id', 'type', 'created_at', 'expires_at'])
    .expression(recipients)
    .execute();
}

export async function listPushMessages({ database, getTime }: Context, sessionId: string): Promise<PushMessage[]> {
  const rows = await database
    .selectFrom('push_message')
    .select(['id', 'type', 'created_at'])
    .where('session_id', '=', sessionId)
    .where('expires_at', '>', new Date(getTime()))
    .orderBy('created_at')
    .limit(MAX_MESSAGE_COUNT)
    .execute();
  return rows.map((row) => ({ id: row.id, type: row.type, createdAt: row.created_at.getTime() }));
}

export async function deletePushMessages({ database }: Context, sessionId: string, ids: string[]): Promise<void> {
  await database.deleteFrom('push_message').where('session_id', '=', sessionId).where('id', 'in', ids).execute();
}
