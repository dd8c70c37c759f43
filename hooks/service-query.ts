import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { AppServices } from '@/types/app-services';
import type { RecordType, StoredRecord } from '@/types/storage';

import { getRecordQueryKey } from './query-cache';
import { useServices } from './services-provider';

interface ServiceQueryOptions<Value> extends Pick<
  UseQueryOptions<Value>,
  'enabled' | 'placeholderData' | 'refetchInterval' | 'gcTime'
> {
  /** The records or families that `load` reads. A write to any of them refetches the query. */
  dependsOn?: RecordType[];
  /** True for state that changes outside the app: it is refetched on mount and on each return to the foreground. */
  isLive?: boolean;
}

/** Reads `record` and follows every write to it. */
export function useRecord<Value>(record: StoredRecord<Value>): UseQueryResult<Value> {
  return useServiceQuery(getRecordQueryKey(record.key), (services) => services.repository.read(record));
}

export function useServiceQuery<Value>(
  queryKey: QueryKey,
  load: (services: AppServices) => Promise<Value>,
  { dependsOn = [], isLive = false, ...options }: ServiceQueryOptions<Value> = {},
): UseQueryResult<Value> {
  const services = useServices();
  return useQuery({
    queryKey,
    queryFn: () => load(services),
    meta: { recordNames: dependsOn.map((recordType) => recordType.name) },
    staleTime: isLive ? 0 : Infinity,
    ...options,
  });
}
