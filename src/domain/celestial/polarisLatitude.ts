import { toDegrees, toRadians } from '../geodesy/angles';
import { getBodyId, type CelestialBody } from './body';

export const POLARIS_ID = 'polaris';

export function isPolaris(body: CelestialBody): boolean {
  return getBodyId(body) === POLARIS_ID;
}

/**
 * Solves sin Ho = sin L sin D + cos L cos D cos LHA for L, which the almanac's Pole Star tables
 * approximate. Returns null if Polaris has `trueAltitudeDeg` at no latitude.
 */
export function computePolarisLatitudeDeg(
  trueAltitudeDeg: number,
  { decDeg, lhaDeg }: { decDeg: number; lhaDeg: number },
): number | null {
  const towardsPole = Math.sin(toRadians(decDeg));
  const towardsMeridian = Math.cos(toRadians(decDeg)) * Math.cos(toRadians(lhaDeg));
  const sine = Math.sin(toRadians(trueAltitudeDeg)) / Math.hypot(towardsPole, towardsMeridian);
  const latDeg = toDegrees(Math.asin(sine) - Math.atan2(towardsMeridian, towardsPole));
  return latDeg <= 90 ? latDeg : null;
}
