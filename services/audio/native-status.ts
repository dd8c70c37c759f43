import type { AudioStatus } from '@/types/audio';

/** The fields of expo-audio's status update that decide an `AudioStatus`. */
export interface NativeStatusUpdate {
  playbackState: string;
  playing: boolean;
  didJustFinish: boolean;
  error: string | null;
}

/**
 * Returns the status after `update`. expo-audio does not report whether a player that is not sounding intends to play,
 * so only a player that was playing can become paused here; the adapter reports its own pause calls itself.
 */
export function getAudioStatus(currentStatus: AudioStatus, update: NativeStatusUpdate): AudioStatus {
  if (currentStatus === 'finished' || currentStatus === 'failed') return currentStatus;
  if (update.error) return 'failed';
  if (update.didJustFinish) return 'finished';
  if (update.playbackState === 'buffering') return currentStatus === 'paused' ? 'paused' : 'loading';
  if (update.playbackState !== 'ready') return currentStatus;
  if (update.playing) return 'playing';
  return currentStatus === 'playing' ? 'paused' : currentStatus;
}
