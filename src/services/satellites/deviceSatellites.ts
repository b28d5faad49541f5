import type { ReceiverSignal } from '../../domain/satellites/mergeSignals';
import type { Constellation } from '../../domain/satellites/satellite';
import { nativeSatelliteStatus, type StatusEntry } from '../../native/NativeSatelliteStatus';
import type { SatelliteReceiver } from './SatelliteReceiver';

/** The values of Android's `GnssStatus.CONSTELLATION_*`. */
const CONSTELLATIONS_BY_TYPE: Record<number, Constellation> = {
  1: 'gps',
  2: 'sbas',
  3: 'glonass',
  4: 'qzss',
  5: 'beidou',
  6: 'galileo',
  7: 'navic',
};

function createSignal({ constellationType, ...measurements }: StatusEntry): ReceiverSignal {
  return { ...measurements, constellation: CONSTELLATIONS_BY_TYPE[constellationType] ?? 'unknown' };
}

/** The native updates are global, so all watches share one subscription and each report. */
const listeners = new Set<(signals: ReceiverSignal[]) => void>();
let subscription: { remove(): void } | undefined;

function emitReport({ entries }: { entries: readonly StatusEntry[] }): void {
  const signals = entries.map(createSignal);
  for (const listener of [...listeners]) listener(signals);
}

export const deviceSatellites: SatelliteReceiver = {
  isSupported: () => Boolean(nativeSatelliteStatus),
  watchSignals(onSignals) {
    if (listeners.size === 0) {
      subscription = nativeSatelliteStatus?.onStatus(emitReport);
      nativeSatelliteStatus?.startUpdates();
    }
    listeners.add(onSignals);
    return () => {
      if (!listeners.delete(onSignals) || listeners.size > 0) return;
      nativeSatelliteStatus?.stopUpdates();
      subscription?.remove();
    };
  },
};
