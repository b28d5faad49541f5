import type { AppNotification } from '../notifications/Notifications';

export const TICK_INTERVAL_MS = 1000;

/** The Android settings that can stop or mute a watch, with the most harmful first. */
export const RESTRICTIONS = [
  'doNotDisturb',
  'backgroundRestriction',
  'batterySaver',
  'batteryOptimization',
] as const;

export type Restriction = (typeof RESTRICTIONS)[number];

/** Keeps the anchor watch running with the screen off, and tells the user if it stops. */
export interface WatchRuntime {
  /** A change of the wall clock does not affect ticks. Returns a function that removes `listener`. */
  addTickListener(listener: () => void): () => void;
  /** Reads a clock that ignores changes of the wall clock and includes the time asleep. */
  getMonotonicMs(): number;

  /**
   * Starts Android's location service or updates its notification. Rejects if it does not start, as
   * in the background or without the location permission.
   */
  startService(notification: AppNotification): Promise<void>;
  stopService(): void;
  /** Reports that the system ended a running service. Returns a function that removes `listener`. */
  addServiceEndListener(listener: () => void): () => void;

  /**
   * Has the system ring `notification` after `timeoutMs`, also if the app is killed. It replaces the
   * previous one, whether pending or shown.
   */
  scheduleWatchdog(notification: AppNotification, timeoutMs: number): Promise<void>;
  cancelWatchdog(): Promise<void>;

  listRestrictions(): Promise<Restriction[]>;
  openSettings(restriction: Restriction): Promise<void>;
}
