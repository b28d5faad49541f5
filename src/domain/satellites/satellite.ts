export const CONSTELLATIONS = [
  'gps',
  'glonass',
  'galileo',
  'beidou',
  'qzss',
  'navic',
  'sbas',
  'unknown',
] as const;

export type Constellation = (typeof CONSTELLATIONS)[number];

export interface LookAngles {
  azimuthDeg: number;
  elevationDeg: number;
}

export interface Satellite {
  id: string;
  name: string;
  constellation: Constellation;
  /** Null until the receiver knows the satellite's orbit. */
  lookAngles: LookAngles | null;
  /** `silent` means that the receiver expects the satellite and has no signal from it. */
  status: 'used' | 'heard' | 'silent' | 'predicted';
  /** The carrier-to-noise density. Null without a signal. */
  cn0DbHz: number | null;
}

export function countUsedSatellites(satellites: readonly Satellite[]): number {
  return satellites.filter(satellite => satellite.status === 'used').length;
}

/** Tells whether two reports differ in nothing but signal strength. */
export function isSameSky(first: readonly Satellite[], second: readonly Satellite[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ id, status, lookAngles }, index) => {
      const other = second[index];
      return (
        id === other?.id &&
        status === other.status &&
        lookAngles?.azimuthDeg === other.lookAngles?.azimuthDeg &&
        lookAngles?.elevationDeg === other.lookAngles?.elevationDeg
      );
    })
  );
}
