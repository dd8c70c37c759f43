import { useSyncExternalStore } from 'react';

import type { WordReference } from '@/services/audio/audio-sources';
import { getRecitationPlayer, type Recitation } from '@/services/audio/recitation-player';
import { getWordPlayer } from '@/services/audio/word-player';
import { hasNetworkFailure } from '@/services/downloads/recitation-downloads';
import type { SurahRecitation } from '@/services/downloads/stored-recitations';
import { readerSettingsRecord } from '@/services/quran/reader-settings';
import { isSameVerse, type VerseReference } from '@/services/quran/verse-reference';

import { useDownloadJob, useStoredRecitation } from './downloads-store';
import { useIsOnline } from './network-store';
import { useObservableValue } from './observable-value';
import { useTranslation } from './preferences-provider';
import { useReaderSettings } from './reading-store';
import { useServices } from './services-provider';
import { useSnackbar } from './snackbar-provider';

/** Null when nothing is playing or paused. Send commands through `getRecitationPlayer(services)`. */
export function useRecitation(): Recitation | null {
  return useObservableValue(getRecitationPlayer(useServices()).state);
}

/** Returns `surah` by the chosen reciter. */
export function useSurahRecitation(surah: number): SurahRecitation {
  const { reciterId } = useReaderSettings().data ?? readerSettingsRecord.defaultValue;
  return { reciterId, surah };
}

/** False when `surah` is not downloaded, and either the phone is offline or the download has failed. */
export function useCanPlaySurah(surah: number): boolean {
  const recitation = useSurahRecitation(surah);
  const storedRecitation = useStoredRecitation(recitation);
  const hasFailedDownload = useDownloadJob(recitation, hasNetworkFailure);
  const isOnline = useIsOnline();
  return !storedRecitation || storedRecitation.progress === 1 || (isOnline && !hasFailedDownload);
}

/** Returns the 1-based index of the word of `verse` that is playing, or null. A word of another verse renders nothing. */
export function usePlayingWordIndex(verse: VerseReference): number | null {
  const { state } = getWordPlayer(useServices());
  return useSyncExternalStore(state.subscribe, () => {
    const word = state.getValue();
    return word && isSameVerse(word, verse) ? word.wordIndex : null;
  });
}

/** Returns a function that plays a word, and shows a snackbar when it cannot. */
export function usePlayWord(): (word: WordReference) => void {
  const services = useServices();
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  return (word) =>
    void getWordPlayer(services)
      .playWord(word)
      .then((outcome) => {
        if (outcome === 'offline') showSnackbar({ message: t('audio.needsInternet') });
        if (outcome === 'unavailable') showSnackbar({ message: t('audio.wordUnavailable') });
      })
      .catch((error: unknown) => {
        services.system.logError(error);
        showSnackbar({ message: t('audio.wordUnavailable') });
      });
}
