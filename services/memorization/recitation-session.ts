import { debounce } from 'es-toolkit';

import { getAdhanPlayback, stopAdhan } from '@/services/adhan/adhan-playback';
import type { AppServices } from '@/types/app-services';
import type { MemorizeAttempt, RecitationProgress, TextMode } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';
import type { RecognitionEvent, RecognitionOutcome } from '@/types/speech';
import { SECOND_MS } from '@/utils/local-date';
import { createObservable, type Observable } from '@/utils/observable';

import type { RangeVerse } from './range-words';
import { buildRecitationGrammar } from './recitation-grammar';
import { createRecitationScorer, type RecitationScorer } from './recitation-score';
import { MODEL_PATH } from './speech-model';

/** Recording ends after this long without reaching another word. It leaves time to recall the next verse. */
export const INACTIVITY_TIMEOUT_MS = 20 * SECOND_MS;

export type SessionProblem =
  'microphoneDenied' | 'notHeard' | 'recognizerError' | Exclude<RecognitionOutcome, 'stopped'>;

export interface SessionState extends RecitationProgress {
  phase: 'idle' | 'starting' | 'recording' | 'finished';
  /** Why the session returned to `idle`. */
  problem: SessionProblem | null;
  /** Set in the `finished` phase. */
  attempt: MemorizeAttempt | null;
}

export interface RecitationSession {
  state: Observable<SessionState>;
  /** The loudness of the input from 0 to 1. It is apart from `state` because it changes ten times a second. */
  level: Observable<number>;
  /** Records until the range ends or `stop` is called, continuing an interrupted recitation. Resolves to its attempt. */
  record(textMode: TextMode): Promise<MemorizeAttempt | null>;
  /** Ends the recording and scores it. */
  stop(): void;
  /** Ends the recording without a score. */
  interrupt(): void;
  /** Discards the marks of a finished or interrupted recitation. */
  reset(): void;
}

const INITIAL_STATE: SessionState = { phase: 'idle', problem: null, attempt: null, statuses: [], nextWordIndex: 0 };

/** A grammar makes noise decode as arbitrary words of the range, so a single match in a longer range proves nothing. */
function isRecitationHeard(correctCount: number, wordCount: number): boolean {
  return correctCount >= Math.min(2, wordCount / 2);
}

export function createRecitationSession(
  services: AppServices,
  range: VerseRange,
  verses: RangeVerse[],
): RecitationSession {
  const { clock, files, lifecycle, permissions, speech, system } = services;
  const verseWords = verses.map((verse) => verse.words.map((word) => word.text_imlai));
  const expectedWords = verseWords.flat();
  const state = createObservable(INITIAL_STATE);
  const level = createObservable(0);
  let scorer: RecitationScorer | null = null;
  let controller = new AbortController();
  let isInterrupted = false;

  const updateState = (changes: Partial<SessionState>): void => state.setValue({ ...state.getValue(), ...changes });
  const stop = (): void => controller.abort();
  const restartInactivityTimer = debounce(stop, INACTIVITY_TIMEOUT_MS);

  function interrupt(): void {
    isInterrupted = true;
    stop();
  }

  function reset(): void {
    scorer = null;
    state.setValue(INITIAL_STATE);
  }

  async function recognizeSpeech(activeScorer: RecitationScorer): Promise<RecognitionOutcome> {
    let partialText = '';

    function handleEvent(event: RecognitionEvent): void {
      if (event.type === 'level') return level.setValue(event.level);
      if (event.type === 'ready') {
        restartInactivityTimer();
        system.playHaptic('tap');
        return updateState({ phase: 'recording' });
      }
      const isFinal = event.type === 'final';
      const progress = activeScorer.updateUtterance(event.text, isFinal);
      partialText = isFinal ? '' : event.text;
      if (progress.nextWordIndex !== state.getValue().nextWordIndex) restartInactivityTimer();
      updateState(progress);
      if (isFinal && progress.nextWordIndex === expectedWords.length) stop();
    }

    // The microphone would hear the Adhan and score it.
    stopAdhan(services);
    const unsubscribeFromAdhan = getAdhanPlayback(services).subscribe((playback) => playback && interrupt());
    const releaseWakeLock = system.keepScreenAwake();
    const unsubscribe = lifecycle.subscribe((isForeground) => isForeground || interrupt());
    try {
      const grammar = buildRecitationGrammar(verseWords);
      const { signal } = controller;
      return await speech.recognize({ modelUri: files.getUri(MODEL_PATH), grammar, signal, onEvent: handleEvent });
    } finally {
      // An interruption delivers no final text, and the words before it must survive the continuation.
      activeScorer.updateUtterance(partialText, true);
      restartInactivityTimer.cancel();
      level.setValue(0);
      unsubscribe();
      unsubscribeFromAdhan();
      releaseWakeLock();
    }
  }

  function finishRecitation(activeScorer: RecitationScorer, textMode: TextMode): MemorizeAttempt | SessionProblem {
    const { score, wordResults } = activeScorer.getResult();
    const statuses = wordResults.map((result) => result.status);
    if (!isRecitationHeard(statuses.filter((status) => status === 'correct').length, statuses.length)) {
      reset();
      return 'notHeard';
    }
    const initials = statuses.map((status) => status[0]).join('');
    const attempt = { ...range, id: system.createId(), atMs: clock.getNowMs(), score, textMode, wordResults: initials };
    updateState({ phase: 'finished', statuses, attempt });
    return attempt;
  }

  async function recordAttempt(textMode: TextMode): Promise<MemorizeAttempt | SessionProblem> {
    if (!(await permissions.isGranted('microphone')) && !(await permissions.request('microphone'))) {
      return 'microphoneDenied';
    }
    const activeScorer = (scorer ??= createRecitationScorer(expectedWords));
    const outcome = await recognizeSpeech(activeScorer);
    if (outcome !== 'stopped') return outcome;
    return isInterrupted ? 'interrupted' : finishRecitation(activeScorer, textMode);
  }

  async function record(textMode: TextMode): Promise<MemorizeAttempt | null> {
    const { phase } = state.getValue();
    if (phase === 'starting' || phase === 'recording') return null;
    if (phase === 'finished') reset();
    controller = new AbortController();
    isInterrupted = false;
    updateState({ phase: 'starting', problem: null });

    const result = await recordAttempt(textMode).catch((error: unknown): SessionProblem => {
      system.logError(error);
      return 'recognizerError';
    });
    if (typeof result !== 'string') return result;
    updateState({ phase: 'idle', problem: result });
    return null;
  }

  return { state, level, record, stop, interrupt, reset };
}
