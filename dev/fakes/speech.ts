import type { SpeechRecognizer } from '@/types/speech';

import type { PhoneState } from './phone-state';

export function createFakeSpeechRecognizer(_state: PhoneState): SpeechRecognizer {
  return {} as SpeechRecognizer;
}
