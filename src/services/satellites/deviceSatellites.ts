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

/** The native updates are global, so one watch must not stop them while another runs. */
let watchCount = 0;

export const deviceSatellites: SatelliteReceiver = {
  isSupported: () => Boolean(nativeSatelliteStatus),
  watchSignals(onSignals) {
    const subscription = nativeSatelliteStatus?.onStatus(({ entries }) =>
      onSignals(entries.map(createSignal)),
    );
    if (++watchCount === 1) nativeSatelliteStatus?.startUpdates();
    return () => {
      if (--watchCount === 0) nativeSatelliteStatus?.stopUpdates();
      subscription?.remove();
    };
  },
};
