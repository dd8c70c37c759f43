import { array, boolean, number, object, string, type InferType } from 'yup';

import { MAXIMUM_QUERY_LENGTH } from '@/services/search/search-index';
import { defineRecord } from '@/services/storage/records';

/** Retrieval ignores a longer question. */
export const MAXIMUM_QUESTION_LENGTH = MAXIMUM_QUERY_LENGTH;
export const MAXIMUM_MESSAGE_COUNT = 100;
export const PASSAGE_COUNT = 5;
const MAXIMUM_TEXT_LENGTH = 4000;

const REPLY_STATUSES = [
  'pending',
  'answered',
  'unavailable',
  'rateLimited',
  'noPassages',
  'noAnswer',
  'scholarRequired',
] as const;

export type ReplyStatus = (typeof REPLY_STATUSES)[number];

const chatMessageSchema = object({
  id: string().max(64).required(),
  role: string()
    .oneOf(['user', 'assistant'] as const)
    .required(),
  /** In an answer, the marker [n] refers to the nth citation. */
  text: string().max(MAXIMUM_TEXT_LENGTH).defined(),
  citations: array(string().max(64).required()).max(PASSAGE_COUNT).required(),
  at: number().required(),
  /** Set on the assistant's messages, whose `text` is empty unless the status is `answered`. */
  status: string().oneOf(REPLY_STATUSES),
}).required();

export type ChatMessage = InferType<typeof chatMessageSchema>;

/** Oldest first. Each question is followed by its reply. */
export const chatRecord = defineRecord('chat', array(chatMessageSchema).max(MAXIMUM_MESSAGE_COUNT).required(), []);

/** True once the user has accepted the notice of what leaves the phone. */
export const assistantNoticeRecord = defineRecord('assistantNotice', boolean().required(), false);
