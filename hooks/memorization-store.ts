import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import {
  listMissedWords,
  listSurahProgress,
  type MissedWord,
  removeReview,
} from '@/services/memorization/memorization-progress';
import { surahProgressRecords } from '@/services/memorization/memorization-records';
import { listRangeVerses, type RangeVerse } from '@/services/memorization/range-words';
import {
  deleteSpeechModel,
  getSpeechModel,
  type SpeechModel,
  type SpeechModelState,
} from '@/services/memorization/speech-model';
import type { SurahProgress } from '@/types/memorization';
import type { VerseRange } from '@/types/quran';

import { useObservableValue } from './observable-value';
import { useTranslation } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useServiceQuery } from './service-query';
import { useServices } from './services-provider';

export function useRangeVerses(range: VerseRange): UseQueryResult<RangeVerse[]> {
  return useServiceQuery(['memorization', 'verses', range], ({ contentDatabase }) =>
    listRangeVerses(contentDatabase, range),
  );
}

export function useSurahProgressList(): UseQueryResult<SurahProgress[]> {
  return useServiceQuery(['memorization', 'progress'], listSurahProgress, { dependsOn: [surahProgressRecords] });
}

export function useMissedWords(surah: number): UseQueryResult<MissedWord[]> {
  return useServiceQuery(['memorization', 'missedWords', surah], (services) => listMissedWords(services, surah), {
    dependsOn: [surahProgressRecords],
  });
}

export function useRemoveReview(): UseMutationResult<void, Error, VerseRange> {
  return useServiceMutation(removeReview);
}

export function useSpeechModel(): { model: SpeechModel; modelState: SpeechModelState } {
  const model = getSpeechModel(useServices());
  return { model, modelState: useObservableValue(model.state) };
}

export function useDeleteSpeechModel(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  return useServiceMutation(deleteSpeechModel, { getErrorMessage: () => t('memorization.model.deleteFailed') });
}
