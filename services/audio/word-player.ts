import { Mutex } from 'async-mutex';

import { downloadFile } from '@/services/downloads/file-download';
import type { AppServices } from '@/types/app-services';
import type { AudioPlayer, AudioStatus } from '@/types/audio';
import { createObservable, type Observable } from '@/utils/observable';
import { defineSingleton } from '@/utils/singleton';

import { getWordSource, type WordReference } from './audio-sources';

const STALL_TIMEOUT_MS = 8_000;

/** `offline`: the word is not cached and the host is unreachable. `unavailable`: its recording is missing or broken. */
export type WordOutcome = 'played' | 'interrupted' | 'offline' | 'unavailable';

export interface WordPlayer {
  /** The word that is loading or playing. */
  state: Observable<WordReference | null>;
  /** Plays `word` in place of the current one, and resolves when it ends. A played word is cached for offline use. */
  playWord(word: WordReference): Promise<WordOutcome>;
  stop(): void;
}

const OUTCOME_BY_STATUS: Partial<Record<AudioStatus, WordOutcome>> = {
  finished: 'played',
  paused: 'interrupted',
  failed: 'unavailable',
};

/** Returns the URI to play, after caching the recording if that is possible, or the reason why there is none. */
async function prepareWord(
  { files, network }: AppServices,
  word: WordReference,
  signal: AbortSignal,
): Promise<{ uri: string } | WordOutcome> {
  const { url, path } = getWordSource(word);
  if ((await files.getSize(path)) !== null) return { uri: files.getUri(path) };
  if (!(await network.isOnline())) return 'offline';

  const result = await downloadFile(files, { url, path, format: 'mp3', signal, stallTimeoutMs: STALL_TIMEOUT_MS });
  if (result.status === 'complete') return { uri: files.getUri(path) };
  if (result.reason === 'diskFull') return { uri: url };
  return result.reason === 'httpError' || result.reason === 'invalidContent' ? 'unavailable' : 'offline';
}

async function playToEnd({ audio }: AppServices, uri: string, signal: AbortSignal): Promise<WordOutcome> {
  let player: AudioPlayer | undefined;
  try {
    return await new Promise<WordOutcome>((resolve) => {
      signal.addEventListener('abort', () => resolve('interrupted'));
      player = audio.createPlayer((status) => {
        const outcome = OUTCOME_BY_STATUS[status];
        if (outcome) resolve(outcome);
      });
      player.play(uri);
    });
  } finally {
    player?.release();
  }
}

function createWordPlayer(services: AppServices): WordPlayer {
  const state = createObservable<WordReference | null>(null);
  // A second tap on a word must not write its file while the first download is still being cancelled.
  const mutex = new Mutex();
  let controller = new AbortController();

  async function prepareAndPlay(word: WordReference, signal: AbortSignal): Promise<WordOutcome> {
    const prepared = await prepareWord(services, word, signal);
    if (signal.aborted) return 'interrupted';
    if (typeof prepared === 'string') return prepared;

    const outcome = await playToEnd(services, prepared.uri, signal);
    if (outcome === 'unavailable') await services.files.deletePath(getWordSource(word).path);
    return outcome;
  }

  return {
    state,
    playWord: async (word) => {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      state.setValue(word);
      try {
        return await mutex.runExclusive(() => prepareAndPlay(word, signal));
      } finally {
        if (!signal.aborted) state.setValue(null);
      }
    },
    stop: () => {
      controller.abort();
      state.setValue(null);
    },
  };
}

export const getWordPlayer = defineSingleton(createWordPlayer);
