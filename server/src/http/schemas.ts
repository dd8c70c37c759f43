import { type Static, Type } from 'typebox';

import { ERROR_CODES } from './api-error.js';

export const LanguageSchema = Type.Enum(['en', 'id']);
export type Language = Static<typeof LanguageSchema>;

export const ErrorSchema = Type.Object(
  { code: Type.Enum(ERROR_CODES), message: Type.String() },
  { $id: 'Error', description: 'The request failed.' },
);

export const ERROR_RESPONSES = { '4xx': Type.Ref('Error'), '5xx': Type.Ref('Error') };

export const EMPTY_RESPONSES = { 204: Type.Null({ description: 'The request succeeded.' }), ...ERROR_RESPONSES };

export const BEARER_SECURITY = [{ bearer: [] }];
export const OPTIONAL_BEARER_SECURITY = [{}, ...BEARER_SECURITY];
