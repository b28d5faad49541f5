import { getItemAt, groupItems } from '../arrays';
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

function getSatelliteId({ constellation, svid }: ReceiverSignal): string {
  return SYSTEM_LETTERS[constellation] + padNumber(svid, 2);
}

function getStatus(signals: ReceiverSignal[]): Satellite['status'] {
  if (signals.some(signal => signal.isUsedInFix)) return 'used';
  return signals.some(signal => signal.cn0DbHz > 0) ? 'heard' : 'silent';
}

function createSatellite(id: string, signals: ReceiverSignal[]): Satellite {
  const cn0DbHz = Math.max(...signals.map(signal => signal.cn0DbHz));
  const angles = signals.find(signal => signal.azimuthDeg !== 0 || signal.elevationDeg !== 0);
  return {
    id,
    name: id,
    constellation: getItemAt(signals, 0).constellation,
    lookAngles: angles
      ? { azimuthDeg: angles.azimuthDeg, elevationDeg: angles.elevationDeg }
      : null,
    status: getStatus(signals),
    cn0DbHz: cn0DbHz > 0 ? cn0DbHz : null,
  };
}

function compareSignals(left: ReceiverSignal, right: ReceiverSignal): number {
  return left.constellation === right.constellation
    ? left.svid - right.svid
    : CONSTELLATIONS.indexOf(left.constellation) - CONSTELLATIONS.indexOf(right.constellation);
}

/** Returns each satellite once, with its strongest signal, by constellation and number. */
export function mergeSignals(signals: readonly ReceiverSignal[]): Satellite[] {
  const signalsById = groupItems([...signals].sort(compareSignals), getSatelliteId);
  return Array.from(signalsById, ([id, group]) => createSatellite(id, group));
}
