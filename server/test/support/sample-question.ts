import type { Question } from '../../src/assistant/assistant-schemas.js';

export const SAMPLE_QUESTION: Question = {
  question: 'How do I stay patient?',
  language: 'en',
  passages: [
    { reference: 'quran:2:153', title: 'Al-Baqarah 2:153', text: 'Seek help through patience and prayer.' },
    { reference: 'quran:3:200', title: "Ali 'Imran 3:200", text: 'Persevere and endure.' },
    { reference: 'hadith:arbain:19', title: 'Arbain Nawawi 19', text: 'Victory comes with patience. (Tirmidhi)' },
  ],
};
