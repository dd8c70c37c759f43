import type { Question } from '../src/assistant/assistant-schemas.js';
import type { ChatModel } from '../src/model/chat-model.js';
import { LANGUAGE_NAMES } from '../src/model/model-request.js';
import type { WizardAnswers } from '../src/setup/suggestions.js';

const CITATION_COUNT = 2;

const TEXTS = {
  en: {
    answer:
      'This is a fake model for development, so it cannot explain anything. The passages closest to your question are',
    reason: 'Fake model for development: these limits are fixed examples.',
  },
  id: {
    answer:
      'Ini model tiruan untuk pengembangan, jadi tidak bisa menjelaskan apa pun. Kutipan yang paling dekat dengan pertanyaan Anda adalah',
    reason: 'Model tiruan untuk pengembangan: batas ini hanya contoh.',
  },
};

const LIMITS = {
  self: { social: 45, messaging: 60, games: 30 },
  child: { social: 15, messaging: 30, games: 30 },
  shared: { social: 60, messaging: 90, games: 45 },
};

/** Replaces the model when none is configured. Every output says that it comes from a fake. */
export const fakeModel: ChatModel = {
  async completePrompt({ instructions, data }) {
    const texts = instructions.includes(LANGUAGE_NAMES.id) ? TEXTS.id : TEXTS.en;
    const request = data as Question | WizardAnswers;
    if ('audience' in request) return JSON.stringify({ limits: LIMITS[request.audience], reason: texts.reason });
    const markers = request.passages.slice(0, CITATION_COUNT).map(({ reference }) => `[${reference}]`);
    return `${texts.answer} ${markers.join(' ')}.`;
  },
};
