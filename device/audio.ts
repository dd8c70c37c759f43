import type { AudioOutput } from '@/types/audio';

export function createAudioOutput(_logError: (error: unknown) => void): AudioOutput {
  throw new Error('createAudioOutput is not implemented');
}
