import { useSyncExternalStore } from 'react';
import { normalizeBearing } from '../../../../domain/geodesy/angles';
import { isBearingInArc, type Light } from '../../../../domain/lights/light';
import { createObservable } from '../../../../domain/observable';

export type BearingStore = ReturnType<typeof createBearingStore>;

/** Holds the observer's bearing outside React, so that a drag renders only what it changes. */
export function createBearingStore(initialBearingDeg: number) {
  // A slow drag accumulates fractions of a degree.
  const unroundedBearingDeg = createObservable(initialBearingDeg);
  return {
    setBearing: unroundedBearingDeg.set,
    changeBearing: (changeDeg: number) =>
      unroundedBearingDeg.set(unroundedBearingDeg.get() + changeDeg),
    getBearingDeg: () => normalizeBearing(Math.round(unroundedBearingDeg.get())),
    subscribe: unroundedBearingDeg.subscribe,
  };
}

/** `selectValue` must return a primitive. */
export function useBearingSelector<Value>(
  store: BearingStore,
  selectValue: (bearingDeg: number) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getBearingDeg()));
}

export function useBearingDeg(store: BearingStore): number {
  return useSyncExternalStore(store.subscribe, store.getBearingDeg);
}

export function useIsLightInSight(store: BearingStore, light: Light): boolean {
  return useBearingSelector(store, bearingDeg => isBearingInArc(light, bearingDeg));
}
