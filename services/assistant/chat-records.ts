import * as v from 'valibot';

import { MAXIMUM_QUERY_LENGTH } from '@/services/search/search-index';
import { defineRecord } from '@/services/storage/records';
import { createIdSchema, createListSchema, createTextSchema, finiteNumberSchema } from '@/services/storage/schemas';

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

const chatMessageSchema = v.object({
  id: createIdSchema(64),
  role: v.picklist(['user', 'assistant']),
  /** In an answer, the marker [n] refers to the nth citation. */
  text: createTextSchema(MAXIMUM_TEXT_LENGTH),
  citations: createListSchema(createIdSchema(64), PASSAGE_COUNT),
  at: finiteNumberSchema,
  /** Set on the assistant's messages, whose `text` is empty unless the status is `answered`. */
  status: v.optional(v.picklist(REPLY_STATUSES)),
});

export type ChatMessage = v.InferOutput<typeof chatMessageSchema>;

/** Oldest first. Each question is followed by its reply. */
export const chatRecord = defineRecord('chat', createListSchema(chatMessageSchema, MAXIMUM_MESSAGE_COUNT), []);

/** True once the user has accepted the notice of what leaves the phone. */
export const assistantNoticeRecord = defineRecord('assistantNotice', v.boolean(), false);
