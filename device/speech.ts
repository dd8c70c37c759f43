import type { SpeechRecognizer } from '@/types/speech';

export function createSpeechRecognizer(): SpeechRecognizer {
  throw new Error('createSpeechRecognizer is not implemented');
}
