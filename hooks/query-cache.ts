import { focusManager, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { AppServices } from '@/types/app-services';
import type { StoredRecord } from '@/types/storage';
import { defineSingleton } from '@/utils/singleton';

declare module '@tanstack/react-query' {
  interface Register {
    /** `recordNames` are the record types that the query reads. */
    queryMeta: { recordNames?: string[] };
  }
}

export interface OptimisticUpdate<Value> {
  record: StoredRecord<Value>;
  updateValue: (value: Value) => Value;
}

interface AppQueryCache {
  queryClient: QueryClient;
  /** Shows `update` at once. The returned function ends it; when a record's last update ends, it is read again. */
  beginOptimisticUpdate<Value>(update: OptimisticUpdate<Value>): () => Promise<void>;
}

export function getRecordQueryKey(key: string): QueryKey {
  return ['record', key];
}

/** The react-query cache that both roots share. It refetches whatever a repository write affects. */
export const getQueryCache = defineSingleton((services: AppServices): AppQueryCache => {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => services.system.logError(error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  const pendingCountByKey = new Map<string, number>();

  async function refetchRecord(key: string): Promise<void> {
    if (!pendingCountByKey.get(key)) await queryClient.invalidateQueries({ queryKey: getRecordQueryKey(key) });
  }

  /** Cancels first, because an invalidation alone lets a first fetch that began before the write finish. */
  async function refetchDependents(name: string): Promise<void> {
    const filters = { predicate: ({ meta }) => meta?.recordNames?.includes(name) ?? false } satisfies Parameters<
      QueryClient['cancelQueries']
    >[0];
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  services.lifecycle.subscribe((isForeground) => focusManager.setFocused(isForeground));
  services.repository.subscribe((event) => {
    if (event.type === 'changed') void Promise.all([refetchRecord(event.key), refetchDependents(event.name)]);
    else void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
  });

  return {
    queryClient,
    beginOptimisticUpdate<Value>({ record, updateValue }: OptimisticUpdate<Value>) {
      const queryKey = getRecordQueryKey(record.key);
      const addPendingCount = (change: number): void =>
        void pendingCountByKey.set(record.key, (pendingCountByKey.get(record.key) ?? 0) + change);
      addPendingCount(1);
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Value>(queryKey, (value) => (value === undefined ? undefined : updateValue(value)));
      return () => {
        addPendingCount(-1);
        return refetchRecord(record.key);
      };
    },
  };
});
