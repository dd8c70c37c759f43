import type { PhoneState } from '@/dev/fakes/phone-state';
import { ApiError } from '@/services/api/api-error';
import type { ApiClient } from '@/types/api';
import type { PushMessage } from '@/types/push';

export const FIXED_ANSWER = 'This is the fixed answer';

/** An in-memory server. It is unreachable while the phone is offline. Use `jest.spyOn` for any other failure. */
export function createTestApi({ clock, network }: PhoneState) {
  const codeByRecipient = new Map<string, string>();
  const mails: { email: string; code: string; language?: string }[] = [];
  const sessions = new Map<string, { email: string; messages?: PushMessage[] }>();

  function consumeCode(email: string, purpose: string, code: string) {
    if (codeByRecipient.get(`${purpose} ${email}`) !== code) throw new ApiError('invalid_code');
    codeByRecipient.delete(`${purpose} ${email}`);
  }

  function requireSession(token: string) {
    const session = sessions.get(token);
    if (!session) throw new ApiError('invalid_token');
    return session;
  }

  function defineOperation<Arguments extends unknown[], Result>(handler: (...values: Arguments) => Result) {
    return async (...values: Arguments) => {
      if (!(await network.isOnline())) throw new ApiError('unreachable');
      return handler(...values);
    };
  }

  const client: ApiClient = {
    requestCode: defineOperation(({ email, language, purpose = 'signIn' }) => {
      const code = String(482_915 + mails.length);
      codeByRecipient.set(`${purpose} ${email}`, code);
      mails.push({ email, code, language });
    }),
    verifyCode: defineOperation(({ email, code }) => {
      consumeCode(email, 'signIn', code);
      for (const session of sessions.values()) {
        if (session.email === email)
          session.messages?.push({ id: code, type: 'newSignIn', createdAt: clock.getNowMs() });
      }
      sessions.set(`token-${code}`, { email });
      return { token: `token-${code}`, account: { id: `account-${email}`, email } };
    }),
    verifyPinResetCode: defineOperation(({ email, code }) => consumeCode(email, 'pinReset', code)),
    signOut: defineOperation((token) => void sessions.delete(token)),
    deleteAccount: defineOperation((token) => {
      const { email } = requireSession(token);
      for (const [key, session] of sessions) if (session.email === email) sessions.delete(key);
    }),
    answerQuestion: defineOperation(({ passages }) => ({
      answer: `${FIXED_ANSWER} ${passages.map((_, index) => `[${index + 1}]`).join('')}.`,
      citations: passages.map(({ reference }) => reference),
    })),
    suggestLimits: defineOperation(() => ({
      limits: { social: 30, messaging: 45, games: 20 },
      reason: 'This is the fixed reason.',
    })),
    registerPush: defineOperation((token) => void (requireSession(token).messages ??= [])),
    listPushMessages: defineOperation((token) => ({ messages: requireSession(token).messages ?? [] })),
    acknowledgePushMessages: defineOperation(({ ids }, token) => {
      const session = requireSession(token);
      session.messages = session.messages?.filter(({ id }) => !ids.includes(id));
    }),
  };

  return {
    ...client,
    mails,
    sessions,
    getLatestCode: (email: string) => mails.findLast((mail) => mail.email === email)?.code ?? '',
  };
}

export function getTestApi({ api }: { api: ApiClient }) {
  return api as ReturnType<typeof createTestApi>;
}
