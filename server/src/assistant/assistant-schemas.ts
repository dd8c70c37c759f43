import { type Static, Type } from 'typebox';

import { LanguageSchema } from '../http/schemas.js';

export const REFERENCE_PATTERN = String.raw`(?:quran:\d{1,3}:\d{1,3}|hadith:[a-z]{1,20}:\d{1,5})`;

const ReferenceSchema = Type.String({
  pattern: `^${REFERENCE_PATTERN}$`,
  description: 'quran:SURAH:AYAH or hadith:COLLECTION:NUMBER',
});

const PassageSchema = Type.Object(
  {
    reference: ReferenceSchema,
    title: Type.String({ minLength: 1, maxLength: 100, description: 'For example "Al-Baqarah 2:153".' }),
    text: Type.String({ minLength: 1, maxLength: 4000 }),
  },
  { additionalProperties: false },
);

export const QuestionSchema = Type.Object(
  {
    question: Type.String({ maxLength: 500, pattern: '\\S' }),
    language: LanguageSchema,
    passages: Type.Array(PassageSchema, { minItems: 1, maxItems: 5 }),
  },
  { additionalProperties: false },
);

export const AnswerSchema = Type.Object({
  answer: Type.String({ description: 'Plain text. The marker [n] refers to the nth citation, counted from 1.' }),
  citations: Type.Array(ReferenceSchema, { minItems: 1, description: 'References of passages in the request.' }),
});

export type Passage = Static<typeof PassageSchema>;
export type Question = Static<typeof QuestionSchema>;
export type Answer = Static<typeof AnswerSchema>;
