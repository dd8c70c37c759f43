import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

import type { Context } from '../context.js';
import { ERROR_RESPONSES, OPTIONAL_BEARER_SECURITY } from '../http/schemas.js';
import { requestCompletion } from '../model/model-request.js';
import { buildSuggestionPrompt, parseSuggestion, SuggestionSchema, WizardAnswersSchema } from './suggestions.js';

export const setupRoutes: FastifyPluginAsyncTypebox<{ context: Context }> = async (app, { context }) => {
  app.post(
    '/setup/suggestions',
    {
      schema: {
        operationId: 'suggestLimits',
        summary: "Suggests starting limits from the setup wizard's answers",
        security: OPTIONAL_BEARER_SECURITY,
        body: WizardAnswersSchema,
        response: { 200: SuggestionSchema, ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      return parseSuggestion(await requestCompletion(context, request, reply, buildSuggestionPrompt(request.body)));
    },
  );
};
