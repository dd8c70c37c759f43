/**
 * `paused` is also reported when something else pauses the player: a call, another player or the lock screen.
 * `playing` follows when the call ends. `finished` and `failed` are reported once per source.
 */
export type AudioStatus = 'loading' | 'playing' | 'paused' | 'finished' | 'failed';

export interface LockScreenMetadata {
  title: string;
  artist: string;
}

export interface AudioPlayer {
  /** Replaces the source with `uri` (https:// or file://) and plays it from the start. */
  play(uri: string): void;
  pause(): void;
  resume(): void;
  /** Shows or updates the lock-screen controls, which also keep playback alive in the background. */
  showLockScreenControls(metadata: LockScreenMetadata): void;
  /** Stops playback, removes the lock-screen controls and frees the player. No status is reported afterwards. */
  release(): void;
}

/** One player sounds at a time: `play` and `resume` pause every other player. */
export interface AudioOutput {
  createPlayer(onStatus: (status: AudioStatus) => void): AudioPlayer;
  /** Buffers `uri` in memory, so that a later `play(uri)` starts without a gap. Only the latest few are kept. */
  preload(uri: string): void;
}
