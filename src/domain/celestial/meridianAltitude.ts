export interface MeridianSight {
  /** Ho at upper transit. */
  trueAltitudeDeg: number;
  /** North is positive. */
  decDeg: number;
  /** The bearing of the body from the observer. */
  bearing: 'north' | 'south';
}

/** North is positive in both results. The zenith distance is named opposite to `bearing`. */
export function computeMeridianLatitude({ trueAltitudeDeg, decDeg, bearing }: MeridianSight) {
  const zenithDistanceDeg = (90 - trueAltitudeDeg) * (bearing === 'south' ? 1 : -1);
  return { zenithDistanceDeg, latDeg: zenithDistanceDeg + decDeg };
}
