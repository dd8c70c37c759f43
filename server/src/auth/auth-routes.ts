import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyRequest } from 'fastify';
import { Type } from 'typebox';

import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { BEARER_SECURITY, EMPTY_RESPONSES, ERROR_RESPONSES, LanguageSchema } from '../http/schemas.js';
import { consumeRateLimits, getAddressSubject } from '../rate-limit/rate-limiter.js';
import { deleteAccount, sendCode, signIn } from './accounts.js';
import { CODE_LENGTH, CODE_PURPOSES, consumeCode } from './email-codes.js';
import { deleteSession, requireSession } from './sessions.js';

const EmailSchema = Type.String({
  format: 'email',
  maxLength: 254,
  description: 'Case and surrounding whitespace are ignored.',
});

const CodeRequestSchema = Type.Object({
  email: EmailSchema,
  language: Type.Optional(LanguageSchema),
  purpose: Type.Optional(Type.Enum(CODE_PURPOSES)),
});

const VerificationSchema = Type.Object({ email: EmailSchema, code: Type.String({ pattern: `^\\d{${CODE_LENGTH}}$` }) });

const SessionSchema = Type.Object({
  token: Type.String(),
  account: Type.Object({ id: Type.String({ format: 'uuid' }), email: Type.String() }),
});

export const authRoutes: FastifyPluginAsyncTypebox<{ context: Context }> = async (app, { context }) => {
  function limitVerification(request: FastifyRequest): Promise<void> {
    return consumeRateLimits(context, [{ name: 'verificationPerAddress', subject: getAddressSubject(request) }]);
  }

  app.addHook('preValidation', async (request) => {
    const body = request.body as { email?: unknown } | null | undefined;
    if (typeof body?.email === 'string') body.email = body.email.trim().toLowerCase();
  });

  app.post(
    '/auth/code',
    {
      schema: {
        operationId: 'requestCode',
        summary: 'Mails a single-use code; language defaults to en and purpose to signIn',
        body: CodeRequestSchema,
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      const { email, purpose = 'signIn', language = 'en' } = request.body;
      await sendCode(context, { email, purpose, language, addressSubject: getAddressSubject(request) });
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        operationId: 'verifyCode',
        summary: 'Exchanges a signIn code for a session token',
        body: VerificationSchema,
        response: { 200: SessionSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      await limitVerification(request);
      return signIn(context, request.body.email, request.body.code);
    },
  );

  app.post(
    '/auth/verify-pin-reset',
    {
      schema: {
        operationId: 'verifyPinResetCode',
        summary: 'Consumes a pinReset code, without creating an account or a session',
        body: VerificationSchema,
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      const { email, code } = request.body;
      await limitVerification(request);
      if (!(await consumeCode(context, { email, code, purpose: 'pinReset' }))) throw new ApiError('invalid_code');
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        operationId: 'signOut',
        summary: 'Revokes the bearer token',
        security: BEARER_SECURITY,
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      const session = await requireSession(context, request);
      await deleteSession(context, session.id);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        operationId: 'deleteAccount',
        summary: 'Deletes the account with its sessions and messages',
        security: BEARER_SECURITY,
        response: EMPTY_RESPONSES,
      },
    },
    async (request, reply) => {
      const session = await requireSession(context, request);
      await deleteAccount(context, session.accountId);
      return reply.code(204).send(null);
    },
  );
};
