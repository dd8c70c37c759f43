import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

import type { Context } from '../context.js';
import { ERROR_RESPONSES, OPTIONAL_BEARER_SECURITY } from '../http/schemas.js';
import { requestCompletion } from '../model/model-request.js';
import { parseAnswer } from './answer-parser.js';
import { buildAssistantPrompt } from './assistant-prompt.js';
import { AnswerSchema, QuestionSchema } from './assistant-schemas.js';

export const assistantRoutes: FastifyPluginAsyncTypebox<{ context: Context }> = async (app, { context }) => {
  app.post(
    '/assistant',
    {
      schema: {
        operationId: 'answerQuestion',
        summary: 'Answers a question from the passages in the request',
        security: OPTIONAL_BEARER_SECURITY,
        body: QuestionSchema,
        response: { 200: AnswerSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      const output = await requestCompletion(context, request, reply, buildAssistantPrompt(request.body));
      return parseAnswer(output, request.body.passages);
    },
  );
};
