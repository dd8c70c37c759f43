import { Type } from 'typebox';
import { Compile } from 'typebox/compile';
import { request } from 'undici';

import type { ModelConfig } from '../config.js';
import { ApiError } from '../http/api-error.js';

/** Below the app's timeout of 20 s. */
const MODEL_TIMEOUT_MS = 18_000;

export interface Prompt {
  /** The system message. It never contains text from the request. */
  instructions: string;
  /** Sent as JSON in the user message. */
  data: object;
}

export interface ChatModel {
  /** Resolves to the non-empty text of the completion, or rejects with an `ApiError` whose code starts with `model_`. */
  completePrompt(prompt: Prompt, signal: AbortSignal): Promise<string>;
}

const OptionalTextSchema = Type.Optional(Type.Union([Type.String(), Type.Null()]));

const completionValidator = Compile(
  Type.Object({
    choices: Type.Array(
      Type.Object({
        finish_reason: OptionalTextSchema,
        message: Type.Object({ content: OptionalTextSchema, refusal: OptionalTextSchema }),
      }),
    ),
  }),
);

function extractText(completion: unknown): string {
  const choice = completionValidator.Check(completion) ? completion.choices[0] : undefined;
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter') throw new ApiError('model_refused');
  // Some endpoints prepend the model's reasoning to the content.
  const text = choice?.message.content?.replace(/^\s*<think>.*?<\/think>/s, '').trim();
  if (!text || choice?.finish_reason === 'length') throw new ApiError('model_output_invalid');
  return text;
}

/** Creates a client of a Chat Completions endpoint. It sends only `model` and `messages`, which all of them accept. */
export function createChatCompletionsModel(config: ModelConfig, timeoutMs = MODEL_TIMEOUT_MS): ChatModel {
  const url = new URL(config.MODEL_BASE_URL);
  url.pathname = url.pathname.replace(/\/?$/, '/chat/completions');
  const headers = {
    authorization: `Bearer ${config.MODEL_API_KEY}`,
    'content-type': 'application/json',
    'user-agent': 'jeda-server',
  };

  async function postMessages(messages: object[], signal: AbortSignal): Promise<unknown> {
    const body = JSON.stringify({ model: config.MODEL_NAME, messages });
    const response = await request(url, { method: 'POST', headers, body, signal });
    if (response.statusCode === 200) return response.body.json();
    await response.body.dump();
    throw Object.assign(new Error('The model endpoint returned an error status'), { status: response.statusCode });
  }

  return {
    async completePrompt({ instructions, data }, signal) {
      const timeout = new AbortController();
      const timer = setTimeout(() => timeout.abort(), timeoutMs);
      const messages = [
        { role: 'system', content: instructions },
        { role: 'user', content: JSON.stringify(data) },
      ];
      const completion = await postMessages(messages, AbortSignal.any([signal, timeout.signal]))
        .catch((cause: unknown) => {
          throw new ApiError(timeout.signal.aborted ? 'model_timeout' : 'model_failed', { cause });
        })
        .finally(() => clearTimeout(timer));
      return extractText(completion);
    },
  };
}
