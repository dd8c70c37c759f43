import { once } from 'es-toolkit';
import { clearPreloadedSource, createAudioPlayer, preload, setAudioModeAsync } from 'expo-audio';

import { overlayModule } from '@/modules/screen-guard';
import { getAudioStatus } from '@/services/audio/native-status';
import type { AudioOutput, AudioPlayer, AudioStatus } from '@/types/audio';

/** The recording that is playing and the next one. */
const PRELOADED_SOURCE_COUNT = 2;

/** Only state changes are used, so the periodic position updates can be rare. */
const UPDATE_INTERVAL_MS = 10_000;

export function createAudioOutput(logError: (error: unknown) => void): AudioOutput {
  const players = new Set<AudioPlayer>();
  const preloadedUris: string[] = [];
  // "doNotMix" makes expo-audio request audio focus, which is how a call pauses and later resumes the players.
  const configureAudioMode = once(() =>
    setAudioModeAsync({ shouldPlayInBackground: true, playsInSilentMode: true, interruptionMode: 'doNotMix' }),
  );

  // expo-audio would continue on the speaker.
  overlayModule.addListener('onHeadphonesDisconnected', () => players.forEach((player) => player.pause()));

  function discardPreloadedSource(uri: string): void {
    clearPreloadedSource({ uri }).catch(logError);
  }

  function createPlayer(onStatus: (status: AudioStatus) => void): AudioPlayer {
    configureAudioMode().catch(logError);
    const nativePlayer = createAudioPlayer(null, { updateInterval: UPDATE_INTERVAL_MS });
    let currentUri = '';
    let currentStatus: AudioStatus = 'paused';
    let hasLockScreenControls = false;

    function setStatus(status: AudioStatus): void {
      if (status === currentStatus) return;
      currentStatus = status;
      // The preloaded bytes may be an error page, which a retry must not read again.
      if (status === 'failed') discardPreloadedSource(currentUri);
      onStatus(status);
    }

    function startPlayback(): void {
      players.forEach((otherPlayer) => otherPlayer !== player && otherPlayer.pause());
      setStatus('loading');
      nativePlayer.play();
    }

    const subscription = nativePlayer.addListener('playbackStatusUpdate', (update) =>
      setStatus(getAudioStatus(currentStatus, update)),
    );

    const player: AudioPlayer = {
      play: (uri) => {
        currentUri = uri;
        nativePlayer.replace({ uri });
        startPlayback();
      },
      pause: () => {
        nativePlayer.pause();
        if (currentStatus === 'loading' || currentStatus === 'playing') setStatus('paused');
      },
      resume: () => currentStatus === 'paused' && startPlayback(),
      showLockScreenControls: (metadata) => {
        if (hasLockScreenControls) nativePlayer.updateLockScreenMetadata(metadata);
        else nativePlayer.setActiveForLockScreen(true, metadata);
        hasLockScreenControls = true;
      },
      release: () => {
        if (!players.delete(player)) return;
        subscription.remove();
        nativePlayer.pause();
        nativePlayer.clearLockScreenControls();
        nativePlayer.remove();
        nativePlayer.release();
      },
    };
    players.add(player);
    return player;
  }

  return {
    createPlayer,
    preload: (uri) => {
      if (!uri.startsWith('https:') || preloadedUris.includes(uri)) return;
      preloadedUris.push(uri);
      preloadedUris.splice(0, preloadedUris.length - PRELOADED_SOURCE_COUNT).forEach(discardPreloadedSource);
      preload({ uri }).catch(logError);
    },
  };
}
