import { useSyncExternalStore } from 'react';
import { normalizeBearing } from '../../../../domain/geodesy/angles';
import { isBearingInArc, type Light } from '../../../../domain/lights/light';

export type BearingStore = ReturnType<typeof createBearingStore>;

/** Holds the observer's bearing outside React, so that a drag renders only what it changes. */
export function createBearingStore(initialBearingDeg: number) {
  const listeners = new Set<() => void>();
  // A slow drag accumulates fractions of a degree.
  let unroundedBearingDeg = initialBearingDeg;

  function setBearing(bearingDeg: number): void {
    unroundedBearingDeg = bearingDeg;
    listeners.forEach(listener => listener());
  }

  return {
    setBearing,
    changeBearing: (changeDeg: number) => setBearing(unroundedBearingDeg + changeDeg),
    getBearingDeg: () => normalizeBearing(Math.round(unroundedBearingDeg)),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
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
