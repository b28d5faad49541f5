import {
  EquatorFromVector,
  GeoVector,
  KM_PER_AU,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
} from 'astronomy-engine';
import { normalizeBearing, toDegrees } from '../geodesy/angles';
import { hasDisc, type CelestialBody } from './body';
import { createEphemerisTime, DEGREES_PER_HOUR, resolveEphemerisBody } from './ephemeris';

const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
const DISC_RADII_KM = { sun: 696_000, moon: 1737.4 };

export interface BodyPosition {
  ghaDeg: number;
  /** North is positive. */
  decDeg: number;
  shaDeg: number;
  /** Zero for planets and stars. */
  semiDiameterDeg: number;
  horizontalParallaxDeg: number;
}

/** Returns the GHA of the first point of Aries, which is Greenwich apparent sidereal time. */
export function computeAriesGhaDeg(timeMs: number): number {
  return SiderealTime(createEphemerisTime(timeMs)) * DEGREES_PER_HOUR;
}

/** Returns the apparent geocentric position, on the true equator and equinox of `timeMs`. */
export function computeBodyPosition(body: CelestialBody, timeMs: number): BodyPosition {
  const time = createEphemerisTime(timeMs);
  const j2000Vector = GeoVector(resolveEphemerisBody(body, time), time, true);
  const { ra, dec, dist } = EquatorFromVector(RotateVector(Rotation_EQJ_EQD(time), j2000Vector));
  const shaDeg = normalizeBearing(-ra * DEGREES_PER_HOUR);
  const distanceKm = dist * KM_PER_AU;
  return {
    ghaDeg: normalizeBearing(computeAriesGhaDeg(timeMs) + shaDeg),
    decDeg: dec,
    shaDeg,
    semiDiameterDeg: hasDisc(body) ? toDegrees(Math.asin(DISC_RADII_KM[body] / distanceKm)) : 0,
    horizontalParallaxDeg: toDegrees(Math.asin(EARTH_EQUATORIAL_RADIUS_KM / distanceKm)),
  };
}
