import type { Question } from '../../src/assistant/assistant-schemas.js';
import type { ChatModel } from '../../src/model/chat-model.js';

/** Returns a fixed answer that cites every passage sent. */
export const fixedAnswerModel: ChatModel = {
  async completePrompt({ data }) {
    return `Be patient ${(data as Question).passages.map(({ reference }) => `[${reference}]`).join('')}.`;
  },
};
