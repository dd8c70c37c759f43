import { createEmitter } from '@/utils/emitter';

test('an unsubscribed listener gets no further event', () => {
  const emitter = createEmitter<number>();
  const listener = jest.fn();
  const unsubscribe = emitter.subscribe(listener);
  emitter.emit(1);
  unsubscribe();
  emitter.emit(2);
  expect(listener.mock.calls).toEqual([[1]]);
});

test('a listener that subscribes during an event does not get that event', () => {
  const emitter = createEmitter();
  const lateListener = jest.fn();
  emitter.subscribe(() => emitter.subscribe(lateListener));
  emitter.emit();
  expect(lateListener).not.toHaveBeenCalled();
});
