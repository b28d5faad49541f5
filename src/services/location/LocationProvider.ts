import type { Fix } from '../../domain/location/fix';

/** `denied` can be requested. Android reports `blocked` only in answer to a request. */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'blocked';

export interface FixObserver {
  onFix(fix: Fix): void;
  /** Location is switched off. The watch may deliver nothing more, even once it is switched on. */
  onSwitchedOff(): void;
}

/** The platform's location service. The app uses it only through `LocationTracker`. */
export interface LocationProvider {
  checkPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Reports that the permission may have changed. Returns a function that removes the listener. */
  addPermissionListener(listener: () => void): () => void;
  /** Only one watch may run at a time. Returns a function that stops it. */
  watchFixes(observer: FixObserver): () => void;
  openSettings(page: 'app' | 'location'): Promise<void>;
}
