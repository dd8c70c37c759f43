import { useQueryClient } from '@tanstack/react-query';

import type { StoredRecord } from '@/types/storage';

import { getRecordQueryKey, type OptimisticUpdate } from './query-cache';
import { useServiceMutation } from './service-mutation';

type UpdateRecord<Value> = (updateValue: (value: Value) => Value, onSaved?: () => void) => void;

/** Returns a function that updates `record` optimistically. `onSaved` runs after the write, unless a later call replaced it. */
export function useRecordUpdate<Value>(record: StoredRecord<Value>): UpdateRecord<Value> {
  const { mutate } = useServiceMutation(
    ({ repository }, update: OptimisticUpdate<Value>) => repository.update(update.record, update.updateValue),
    { getOptimisticUpdate: (update) => update },
  );
  return (updateValue, onSaved) => mutate({ record, updateValue }, { onSuccess: onSaved });
}

/** Returns a getter for the value of `record` that includes the optimistic updates not yet rendered. */
export function useGetLatestValue<Value>(record: StoredRecord<Value>): () => Value {
  const queryClient = useQueryClient();
  return () => queryClient.getQueryData<Value>(getRecordQueryKey(record.key)) ?? record.defaultValue;
}
