import type { ReceiverSignal } from '../../domain/satellites/mergeSignals';

export interface SatelliteReceiver {
  /** False on a platform that does not report its satellites. */
  isSupported(): boolean;
  /**
   * Requires precise location permission, and reports only while a location watch keeps the
   * receiver on. Returns a function that stops the watch.
   */
  watchSignals(onSignals: (signals: ReceiverSignal[]) => void): () => void;
}
