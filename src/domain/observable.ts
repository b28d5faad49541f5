export type Observable<Value> = ReturnType<typeof createObservable<Value>>;

/** A value outside React and the store. `subscribe` returns a function that unsubscribes. */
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
