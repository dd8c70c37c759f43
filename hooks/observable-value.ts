import { useSyncExternalStore } from 'react';

import type { Observable } from '@/utils/observable';

export function useObservableValue<Value>(observable: Pick<Observable<Value>, 'getValue' | 'subscribe'>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
