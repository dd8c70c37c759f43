import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { chatRecord } from '@/services/assistant/chat-records';
import {
  askQuestion,
  clearChat,
  listExchanges,
  type Exchange,
  type QuestionRequest,
} from '@/services/assistant/chat-service';
import { listCitedPassages, type CitedPassage } from '@/services/assistant/cited-passages';

import { usePreferences } from './preferences-provider';
import { useServiceMutation } from './service-mutation';
import { useServiceQuery } from './service-query';

const EXCHANGES_KEY = ['chat', 'exchanges'];

export function useExchanges(): UseQueryResult<Exchange[]> {
  return useServiceQuery(EXCHANGES_KEY, listExchanges, { dependsOn: [chatRecord] });
}

export function useCitedPassages(references: string[]): UseQueryResult<CitedPassage[]> {
  const { translationLanguage } = usePreferences();
  return useServiceQuery(['chat', 'passages', translationLanguage, references], ({ contentDatabase }) =>
    listCitedPassages(contentDatabase, references, translationLanguage),
  );
}

export function useAskQuestion(): UseMutationResult<Awaited<ReturnType<typeof askQuestion>>, Error, QuestionRequest> {
  // The invalidation ends the pending state when the reply could not be written.
  return useServiceMutation(askQuestion, { invalidates: [EXCHANGES_KEY] });
}

export function useClearChat(): UseMutationResult<void, Error, void> {
  return useServiceMutation(clearChat);
}
