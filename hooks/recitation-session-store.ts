import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { getRecitationPlayer } from '@/services/audio/recitation-player';
import { getWordPlayer } from '@/services/audio/word-player';
import { saveAttempt } from '@/services/memorization/memorization-progress';
import type { RangeVerse } from '@/services/memorization/range-words';
import {
  createRecitationSession,
  type RecitationSession,
  type SessionState,
} from '@/services/memorization/recitation-session';
import type { TextMode } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';

import { useObservableValue } from './observable-value';
import { useServiceMutation } from './service-mutation';
import { useServices } from './services-provider';

interface RecitationSessionStore {
  session: RecitationSession;
  state: SessionState;
  /** Silences playback, records, and saves the attempt. */
  startRecording(textMode: TextMode): Promise<void>;
  /** Set while the shown attempt is unsaved because saving failed. */
  retrySave: (() => void) | null;
}

/** Holds one session for the life of the component, and interrupts it when the screen loses focus. */
export function useRecitationSession(range: VerseRange, verses: RangeVerse[]): RecitationSessionStore {
  const services = useServices();
  const [session] = useState(() => createRecitationSession(services, range, verses));
  const state = useObservableValue(session.state);
  const saveMutation = useServiceMutation(saveAttempt, { getErrorMessage: () => null });
  useFocusEffect(useCallback(() => session.interrupt, [session]));

  async function startRecording(textMode: TextMode): Promise<void> {
    getRecitationPlayer(services).stop();
    getWordPlayer(services).stop();
    const attempt = await session.record(textMode);
    if (attempt) saveMutation.mutate(attempt);
  }

  const { attempt } = state;
  const isUnsaved = attempt !== null && saveMutation.isError && saveMutation.variables === attempt;
  return { session, state, startRecording, retrySave: isUnsaved ? () => saveMutation.mutate(attempt) : null };
}
