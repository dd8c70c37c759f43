import type { AudioOutput, AudioPlayer, AudioStatus, LockScreenMetadata } from '@/types/audio';

import type { PhoneState } from './phone-state';

export interface FakeAudioPlayer extends AudioPlayer {
  uri: string | null;
  status: AudioStatus | null;
  lockScreenMetadata: LockScreenMetadata | null;
  /** Reports `status` as the phone would: "finished" at the end of a recording, "paused" from the lock screen. */
  reportStatus(status: AudioStatus): void;
}

export interface FakeAudio extends AudioOutput {
  /** The players that are not released. */
  players: FakeAudioPlayer[];
  /** Set by the preview. Without it, a recording lasts until `finishPlayback`. */
  getDurationMs?: (uri: string) => number;
  playedUris: string[];
  preloadedUris: string[];
  getPlayingPlayer(): FakeAudioPlayer | undefined;
  /** Ends the recording that is playing. */
  finishPlayback(): void;
}

/** Plays silence and requests no address. */
export function createFakeAudioOutput({ audioState }: PhoneState): FakeAudio {
  function createPlayer(onStatus: (status: AudioStatus) => void): FakeAudioPlayer {
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    function startPlayback(): void {
      audio.players.forEach((otherPlayer) => otherPlayer !== player && otherPlayer.pause());
      player.reportStatus('playing');
    }

    const player: FakeAudioPlayer = {
      uri: null,
      status: null,
      lockScreenMetadata: null,
      reportStatus: (status) => {
        clearTimeout(endTimer);
        if (status === 'playing' && audio.getDurationMs) {
          endTimer = setTimeout(() => player.reportStatus('finished'), audio.getDurationMs(player.uri ?? ''));
        }
        player.status = status;
        if (audio.players.includes(player)) onStatus(status);
      },
      play: (uri) => {
        player.uri = uri;
        audio.playedUris.push(uri);
        startPlayback();
      },
      pause: () => player.status === 'playing' && player.reportStatus('paused'),
      resume: () => player.status === 'paused' && startPlayback(),
      showLockScreenControls: (metadata) => {
        player.lockScreenMetadata = metadata;
      },
      release: () => {
        clearTimeout(endTimer);
        audio.players = audio.players.filter((otherPlayer) => otherPlayer !== player);
      },
    };
    audio.players.push(player);
    return player;
  }

  const audio: FakeAudio = {
    players: [],
    playedUris: [],
    preloadedUris: [],
    createPlayer,
    preload: (uri) => void audio.preloadedUris.push(uri),
    getPlayingPlayer: () => audio.players.find((player) => player.status === 'playing'),
    finishPlayback: () => audio.getPlayingPlayer()?.reportStatus('finished'),
  };

  // A call takes the audio focus and returns it afterwards.
  let interruptedPlayer: FakeAudioPlayer | undefined;
  audioState.callState.subscribe((isCallActive) => {
    if (!isCallActive) return interruptedPlayer?.resume();
    interruptedPlayer = audio.getPlayingPlayer();
    interruptedPlayer?.pause();
  });

  return audio;
}
