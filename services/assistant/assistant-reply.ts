import { isSubset } from 'es-toolkit';

import { getSession } from '@/services/account/session';
import { ApiError } from '@/services/api/api-error';
import { getPreferences } from '@/services/preferences/preferences-service';
import { searchPassages } from '@/services/search/passage-search';
import type { ApiErrorCode } from '@/types/api';
import type { AppServices } from '@/types/app-services';

import { PASSAGE_COUNT, type ChatMessage, type ReplyStatus } from './chat-records';
import { formatPassageReference, listCitedPassages } from './cited-passages';

/** The server's limit for the text of one passage. */
const MAXIMUM_PASSAGE_LENGTH = 4000;

const STATUS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, ReplyStatus>> = {
  no_answer: 'noAnswer',
  scholar_required: 'scholarRequired',
  rate_limited: 'rateLimited',
};

type Reply = { status: ReplyStatus } & Partial<Pick<ChatMessage, 'text' | 'citations'>>;

async function requestAnswer(services: AppServices, question: string): Promise<Reply> {
  const { api, contentDatabase } = services;
  const { language } = await getPreferences(services);
  const matches = await searchPassages(contentDatabase, question, { language, limit: PASSAGE_COUNT });
  if (matches.length === 0) return { status: 'noPassages' };

  const references = matches.map(formatPassageReference);
  const passages = (await listCitedPassages(contentDatabase, references, language)).map((passage) => ({
    reference: passage.reference,
    title: passage.title,
    text: [passage.translation, passage.attribution].join('\n').trim().slice(0, MAXIMUM_PASSAGE_LENGTH),
  }));
  const session = await getSession(services);
  const { answer, citations } = await api.answerQuestion({ question, language, passages }, session?.token);
  if (citations.length === 0 || !isSubset(references, citations)) throw new ApiError('model_output_invalid');
  return { status: 'answered', text: answer, citations };
}

/** Retrieves passages for `question` and asks the server. A failure is logged and becomes the reply's status. */
export async function resolveReply(services: AppServices, question: string): Promise<Reply> {
  try {
    return await requestAnswer(services, question);
  } catch (error) {
    services.system.logError(error);
    return { status: (error instanceof ApiError && STATUS_BY_ERROR_CODE[error.code]) || 'unavailable' };
  }
}
