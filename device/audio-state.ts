import type { AudioState } from '@/types/audio-state';

export function createAudioState(): AudioState {
  throw new Error('createAudioState is not implemented');
}
