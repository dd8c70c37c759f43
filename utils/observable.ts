import { createEmitter, type Unsubscribe } from './emitter';

/** A value that notifies subscribers when it is replaced. Its shape suits `useSyncExternalStore`. */
export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      emitter.emit(value);
    },
    subscribe: emitter.subscribe,
  };
}
