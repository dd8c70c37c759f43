import { type Static, Type } from 'typebox';
import { Value } from 'typebox/value';

import { ApiError } from '../http/api-error.js';
import { LanguageSchema } from '../http/schemas.js';
import type { Prompt } from '../model/chat-model.js';
import { LANGUAGE_NAMES } from '../model/model-request.js';

const STEP_MINUTES = 5;
const MAX_MINUTES = 720;

export const WizardAnswersSchema = Type.Object(
  {
    language: LanguageSchema,
    goals: Type.Array(Type.Enum(['screenTime', 'protection', 'worship']), { maxItems: 3, uniqueItems: true }),
    audience: Type.Enum(['self', 'child', 'shared'], { description: 'Who uses the phone.' }),
  },
  { additionalProperties: false },
);

// The minimum is one step, because 0 minutes means "no limit" on the wheel.
const MinutesSchema = Type.Integer({ minimum: STEP_MINUTES, maximum: MAX_MINUTES, multipleOf: STEP_MINUTES });

export const SuggestionSchema = Type.Object({
  limits: Type.Object(
    { social: MinutesSchema, messaging: MinutesSchema, games: MinutesSchema },
    { description: 'Minutes per day.' },
  ),
  reason: Type.String({ pattern: '\\S', maxLength: 300 }),
});

export type WizardAnswers = Static<typeof WizardAnswersSchema>;
type Suggestion = Static<typeof SuggestionSchema>;

export function buildSuggestionPrompt({ language, goals, audience }: WizardAnswers): Prompt {
  const instructions = `You suggest starting daily time limits in a screen-time app for Muslim families.

The user message is a JSON object. "goals" may contain screenTime (less time in apps), protection (block harmful content) and worship (more time for worship). "audience" is self (an adult's phone), child (a child's phone) or shared (a family phone).

Suggest limits that are realistic in the first week. The defaults for an adult are 60 minutes of social media, 60 of messaging and 45 of games.

Reply with only this JSON object: {"limits":{"social":MINUTES,"messaging":MINUTES,"games":MINUTES},"reason":TEXT}
MINUTES is a multiple of ${STEP_MINUTES} from ${STEP_MINUTES} to ${MAX_MINUTES}. TEXT is one or two kind sentences in ${LANGUAGE_NAMES[language]}, under 200 characters, without scripture or rulings.`;
  return { instructions, data: { goals, audience } };
}

/** Parses the JSON object in the model's `output`, which may be wrapped in a code fence or in prose. */
export function parseSuggestion(output: string): Suggestion {
  let suggestion: unknown;
  try {
    suggestion = JSON.parse(output.slice(output.indexOf('{'), output.lastIndexOf('}') + 1));
  } catch (cause) {
    throw new ApiError('model_output_invalid', { cause });
  }
  if (!Value.Check(SuggestionSchema, suggestion)) throw new ApiError('model_output_invalid');
  return suggestion;
}
