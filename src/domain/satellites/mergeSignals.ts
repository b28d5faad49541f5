import { memoizeByObject } from '../memoizeByObject';
import { padNumber } from '../text/formatNumbers';
import { CONSTELLATIONS, type Constellation, type LookAngles, type Satellite } from './satellite';

/** The system letters of the RINEX format. */
const SYSTEM_LETTERS: Record<Constellation, string> = {
  gps: 'G',
  glonass: 'R',
  galileo: 'E',
  beidou: 'C',
  qzss: 'J',
  navic: 'I',
  sbas: 'S',
  unknown: '?',
};

/** One frequency of one satellite. The receiver reports 0 for a measurement that it lacks. */
export interface ReceiverSignal extends LookAngles {
  constellation: Constellation;
  svid: number;
  cn0DbHz: number;
  isUsedInFix: boolean;
}

function createSilentSatellite({ constellation, svid }: ReceiverSignal): Satellite {
  const id = SYSTEM_LETTERS[constellation] + padNumber(svid, 2);
  return { id, name: id, constellation, lookAngles: null, status: 'silent', cn0DbHz: null };
}

function addSignal(satellite: Satellite, signal: ReceiverSignal): void {
  const { azimuthDeg, elevationDeg, cn0DbHz, isUsedInFix } = signal;
  if (azimuthDeg !== 0 || elevationDeg !== 0) satellite.lookAngles ??= { azimuthDeg, elevationDeg };
  if (cn0DbHz > (satellite.cn0DbHz ?? 0)) satellite.cn0DbHz = cn0DbHz;
  if (isUsedInFix) satellite.status = 'used';
  else if (cn0DbHz > 0 && satellite.status === 'silent') satellite.status = 'heard';
}

function compareSignals(left: ReceiverSignal, right: ReceiverSignal): number {
  return left.constellation === right.constellation
    ? left.svid - right.svid
    : CONSTELLATIONS.indexOf(left.constellation) - CONSTELLATIONS.indexOf(right.constellation);
}

/**
 * Returns each satellite once, with its strongest signal, by constellation and number. The watchers
 * of one report share the result.
 */
export const mergeSignals = memoizeByObject((signals: readonly ReceiverSignal[]): Satellite[] => {
  const satellites: Satellite[] = [];
  let satellite: Satellite | undefined;
  let svid = NaN;
  for (const signal of signals.slice().sort(compareSignals)) {
    if (satellite?.constellation !== signal.constellation || svid !== signal.svid) {
      satellite = createSilentSatellite(signal);
      svid = signal.svid;
      satellites.push(satellite);
    }
    addSignal(satellite, signal);
  }
  return satellites;
});
