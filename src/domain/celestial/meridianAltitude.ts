export const MERIDIAN_BEARINGS = ['south', 'north'] as const;

export type MeridianBearing = (typeof MERIDIAN_BEARINGS)[number];

export interface MeridianSight {
  /** Ho at upper transit. */
  trueAltitudeDeg: number;
  /** North is positive. */
  decDeg: number;
  /** The bearing of the body from the observer. */
  bearing: MeridianBearing;
}

/** North is positive in both results. The zenith distance is named opposite to `bearing`. */
export function computeMeridianLatitude({ trueAltitudeDeg, decDeg, bearing }: MeridianSight) {
  const zenithDistanceDeg = (90 - trueAltitudeDeg) * (bearing === 'south' ? 1 : -1);
  return { zenithDistanceDeg, latDeg: zenithDistanceDeg + decDeg };
}

/** The inverse of `computeMeridianLatitude`. The altitude exceeds 90° if `bearing` is the wrong one. */
export function predictMeridianAltitude(latDeg: number, decDeg: number, bearing: MeridianBearing) {
  return bearing === 'south'
    ? { altitudeDeg: 90 - (latDeg - decDeg), azimuthDeg: 180 }
    : { altitudeDeg: 90 - (decDeg - latDeg), azimuthDeg: 0 };
}
