import type { AudioOutput } from '@/types/audio';

import type { PhoneState } from './phone-state';

export function createFakeAudioOutput(_state: PhoneState): AudioOutput {
  return {} as AudioOutput;
}
