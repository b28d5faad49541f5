import { useSyncExternalStore } from 'react';

export type Observable<Value> = ReturnType<typeof createObservable<Value>>;

/** State that renders only the components that read it, and not the screen that owns it. */
export function createObservable<Value>(initialValue: Value) {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    get: () => value,
    set(nextValue: Value): void {
      value = nextValue;
      for (const listener of listeners) listener();
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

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
