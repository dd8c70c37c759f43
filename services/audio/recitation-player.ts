import { getPreferences } from '@/services/preferences/preferences-service';
import { getSurah, getSurahRange } from '@/services/quran/quran-content';
import { readerSettingsRecord } from '@/services/quran/reader-settings';
import { getSurahName } from '@/services/quran/verse-text';
import { formatVerseReference, SURAH_COUNT, type VerseReference } from '@/services/quran/verse-reference';
import type { AppServices } from '@/types/app-services';
import type { AudioPlayer, AudioStatus } from '@/types/audio';
import type { VerseRange } from '@/types/quran';
import { createObservable, type Observable } from '@/utils/observable';
import { defineSingleton } from '@/utils/singleton';

import { getVerseSource } from './audio-sources';
import {
  getNextPosition,
  getNextVersePosition,
  getPreviousVersePosition,
  getStartPosition,
  type PlaybackPlan,
  type PlaybackPosition,
} from './playback-order';
import { type ReciterId, RECITERS } from './reciters';

/** `offline`: the verse is not downloaded and there is no connection. `failed`: its recording could not be played. */
export type RecitationStatus = 'loading' | 'playing' | 'paused' | 'offline' | 'failed';

interface RecitationTrack {
  plan: PlaybackPlan;
  position: PlaybackPosition;
  /** True when playback was started without an end, and so may continue into the next surah. */
  isContinuous: boolean;
}

export interface Recitation extends RecitationTrack {
  status: RecitationStatus;
}

export interface RecitationPlayer {
  /** Null when nothing is playing or paused. */
  state: Observable<Recitation | null>;
  /** Plays from `verse` onwards. */
  playFrom(verse: VerseReference): void;
  /** Plays a range and stops. Both repeat counts default to 1. */
  playRange(plan: VerseRange & Partial<PlaybackPlan>): void;
  pause(): void;
  /** Continues after a pause, or tries the verse again after a failure. */
  resume(): void;
  playNextVerse(): void;
  playPreviousVerse(): void;
  stop(): void;
}

function createContinuousTrack({ surah, ayah }: VerseReference): RecitationTrack {
  const plan = { ...getSurahRange(surah), verseRepeatCount: 1, rangeRepeatCount: 1 };
  return { plan, position: getStartPosition(surah, ayah), isContinuous: true };
}

/** Returns the verse to show as playing. The basmala counts as part of verse 1. */
export function getRecitedVerse({ plan, position }: RecitationTrack): VerseReference {
  return { surah: plan.surah, ayah: Math.max(1, position.ayah) };
}

export function isRecitationActive(status: RecitationStatus | null): boolean {
  return status === 'loading' || status === 'playing';
}

// Android suspends JavaScript timers while the screen is off, so every step here is driven by a player event.
function createRecitationPlayer(services: AppServices): RecitationPlayer {
  const state = createObservable<Recitation | null>(null);
  let audioPlayer: AudioPlayer | null = null;
  /** The track whose recording is in `audioPlayer`. Null while the next one is looked up, and after a failure. */
  let loadedTrack: RecitationTrack | null = null;
  /** Increases with every command, so that a slower, earlier look-up cannot override a later command. */
  let commandCount = 0;

  function setStatus(status: RecitationStatus): void {
    const recitation = state.getValue();
    if (recitation && recitation.status !== status) state.setValue({ ...recitation, status });
  }

  function selectTrack(track: RecitationTrack, status: RecitationStatus): void {
    commandCount++;
    loadedTrack = null;
    state.setValue({ ...track, status });
  }

  /** Runs the synchronous action that `prepareAction` resolves to, unless another command has arrived meanwhile. */
  function runUnlessSuperseded(prepareAction: () => Promise<() => void>): void {
    const commandId = commandCount;
    prepareAction()
      .then((action) => commandId === commandCount && action())
      .catch((error: unknown) => {
        services.system.logError(error);
        if (commandId === commandCount) setStatus('failed');
      });
  }

  async function findUri(reciterId: ReciterId, surah: number, ayah: number): Promise<string | null> {
    const { url, path } = getVerseSource(reciterId, { surah, ayah });
    if ((await services.files.getSize(path)) !== null) return services.files.getUri(path);
    return (await services.network.isOnline()) ? url : null;
  }

  async function getTitle(track: RecitationTrack): Promise<string> {
    const { language } = await getPreferences(services);
    const surah = await getSurah(services.contentDatabase, track.plan.surah);
    return `${getSurahName(surah, language)} ${formatVerseReference(getRecitedVerse(track))}`;
  }

  function playTrack(track: RecitationTrack): void {
    selectTrack(track, 'loading');
    runUnlessSuperseded(async () => {
      const { plan, position } = track;
      const { reciterId } = await services.repository.read(readerSettingsRecord);
      const nextPosition = getNextVersePosition(plan, position);
      const uri = await findUri(reciterId, plan.surah, position.ayah);
      const nextUri = nextPosition && (await findUri(reciterId, plan.surah, nextPosition.ayah));
      const title = await getTitle(track);

      return () => {
        if (!uri) {
          audioPlayer?.pause();
          return setStatus('offline');
        }
        audioPlayer ??= services.audio.createPlayer(handleAudioStatus);
        loadedTrack = track;
        audioPlayer.play(uri);
        audioPlayer.showLockScreenControls({ title, artist: RECITERS[reciterId].name });
        if (nextUri) services.audio.preload(nextUri);
      };
    });
  }

  /** Between two recordings the player holds no audio focus, so it is not told about a call that starts then. */
  function playUnlessInCall(track: RecitationTrack): void {
    if (!services.audioState.isCallActive()) return playTrack(track);
    selectTrack(track, 'paused');
    audioPlayer?.pause();
  }

  function advanceTrack(track: RecitationTrack, position: PlaybackPosition | null): void {
    if (position) return playUnlessInCall({ ...track, position });
    if (!track.isContinuous || track.plan.surah === SURAH_COUNT) return stop();

    selectTrack(track, 'loading');
    runUnlessSuperseded(async () => {
      const { continuesToNextSurah } = await services.repository.read(readerSettingsRecord);
      const nextTrack = createContinuousTrack({ surah: track.plan.surah + 1, ayah: 1 });
      return continuesToNextSurah ? () => playUnlessInCall(nextTrack) : stop;
    });
  }

  function handleAudioStatus(status: AudioStatus): void {
    if (!loadedTrack) return;
    if (status === 'finished') {
      return advanceTrack(loadedTrack, getNextPosition(loadedTrack.plan, loadedTrack.position));
    }
    if (status === 'failed') return selectTrack(loadedTrack, 'failed');
    setStatus(status);
  }

  function stop(): void {
    commandCount++;
    audioPlayer?.release();
    audioPlayer = null;
    loadedTrack = null;
    state.setValue(null);
  }

  function withRecitation(command: (recitation: Recitation) => void): () => void {
    return () => {
      const recitation = state.getValue();
      if (recitation) command(recitation);
    };
  }

  return {
    state,
    stop,
    playFrom: (verse) => playTrack(createContinuousTrack(verse)),
    playRange: ({ surah, fromAyah, toAyah, verseRepeatCount = 1, rangeRepeatCount = 1 }) =>
      playTrack({
        plan: { surah, fromAyah, toAyah, verseRepeatCount, rangeRepeatCount },
        position: getStartPosition(surah, fromAyah),
        isContinuous: false,
      }),
    pause: () => {
      commandCount++;
      audioPlayer?.pause();
      setStatus('paused');
    },
    resume: withRecitation((recitation) => (loadedTrack ? audioPlayer?.resume() : playTrack(recitation))),
    playNextVerse: withRecitation((recitation) => {
      const position = { ...recitation.position, ayah: getRecitedVerse(recitation).ayah };
      advanceTrack(recitation, getNextVersePosition(recitation.plan, position));
    }),
    playPreviousVerse: withRecitation((recitation) =>
      playTrack({ ...recitation, position: getPreviousVersePosition(recitation.plan, recitation.position) }),
    ),
  };
}

export const getRecitationPlayer = defineSingleton(createRecitationPlayer);
