import { useSyncExternalStore } from 'react';
import type { Observable } from '../../domain/observable';

/** A change renders only the caller, and not the component that owns `observable`. */
export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/** Renders its caller only when the result of `select` changes. That result must be a primitive. */
export function useObservedValue<Value, Result>(
  observable: Observable<Value>,
  select: (value: Value) => Result,
): Result {
  return useSyncExternalStore(observable.subscribe, () => select(observable.get()));
}
