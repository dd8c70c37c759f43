import { chunk } from 'es-toolkit';

import type { AppServices } from '@/types/app-services';
import { defineSingleton } from '@/utils/singleton';

import { resolveReply } from './assistant-reply';
import {
  assistantNoticeRecord,
  chatRecord,
  MAXIMUM_MESSAGE_COUNT,
  MAXIMUM_QUESTION_LENGTH,
  type ChatMessage,
  type ReplyStatus,
} from './chat-records';

/** A question with its reply. `id` is the id of the reply. */
export interface Exchange extends Pick<ChatMessage, 'id' | 'text' | 'citations'> {
  question: string;
  status: ReplyStatus;
}

export interface QuestionRequest {
  question: string;
  /** The exchange that this retry replaces. */
  replacedId?: string;
  /** True when the user has just accepted the notice of what leaves the phone. */
  acceptsNotice?: boolean;
  /** Called once the question is in the history, before its reply arrives. */
  onStored?: () => void;
}

/** The replies that this process is waiting for. Any other pending reply was interrupted by a restart. */
const getPendingReplyIds = defineSingleton((_services: AppServices) => new Set<string>());

export async function listExchanges(services: AppServices): Promise<Exchange[]> {
  const pairs = chunk(await services.repository.read(chatRecord), 2);
  return pairs.flatMap(([question, reply]) => {
    if (!question || !reply?.status) return [];
    const { id, text, citations, status } = reply;
    const isInterrupted = status === 'pending' && !getPendingReplyIds(services).has(id);
    return [{ id, question: question.text, text, citations, status: isInterrupted ? 'unavailable' : status }];
  });
}

/** Stores a question and then its reply. Does nothing if the question would leave the phone before the notice is accepted. */
export async function askQuestion(
  services: AppServices,
  request: QuestionRequest,
): Promise<'asked' | 'noticeRequired'> {
  const { clock, network, repository, system } = services;
  const question = request.question.trim();
  if (question.length === 0 || question.length > MAXIMUM_QUESTION_LENGTH) {
    throw new RangeError(`question has ${question.length} characters; expected 1 to ${MAXIMUM_QUESTION_LENGTH}`);
  }
  if (request.acceptsNotice) await repository.update(assistantNoticeRecord, () => true);
  const isOnline = await network.isOnline();
  if (isOnline && !(await repository.read(assistantNoticeRecord))) return 'noticeRequired';

  const replyId = system.createId();
  const at = clock.getNowMs();
  const newMessages: ChatMessage[] = [
    { id: system.createId(), role: 'user', text: question, citations: [], at },
    { id: replyId, role: 'assistant', text: '', citations: [], at, status: isOnline ? 'pending' : 'unavailable' },
  ];
  getPendingReplyIds(services).add(replyId);
  try {
    await repository.update(chatRecord, (messages) => {
      const keptPairs = chunk(messages, 2).filter(([, reply]) => reply && reply.id !== request.replacedId);
      return [...keptPairs.flat(), ...newMessages].slice(-MAXIMUM_MESSAGE_COUNT);
    });
    request.onStored?.();
    if (isOnline) {
      const reply = await resolveReply(services, question);
      await repository.update(chatRecord, (messages) =>
        messages.map((message) => (message.id === replyId ? { ...message, ...reply } : message)),
      );
    }
  } finally {
    getPendingReplyIds(services).delete(replyId);
  }
  return 'asked';
}

export function clearChat({ repository }: AppServices): Promise<void> {
  return repository.remove(chatRecord);
}
