import {
  AngleBetween,
  Body,
  EquatorFromVector,
  GeoVector,
  KM_PER_AU,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
  Vector,
} from 'astronomy-engine';
import { normalizeBearing, toDegrees, toRadians } from '../geodesy/angles';
import { hasDisc, type CelestialBody } from './body';
import { createEphemerisTime, DEGREES_PER_HOUR, resolveEphemerisBody } from './ephemeris';

const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
const DISC_RADII_KM = { sun: 696_000, moon: 1737.4 };
const VENUS_RADIUS_AU = 6051.8 / KM_PER_AU;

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

/**
 * Moves the geocentric vector of Venus to the centroid of its lit part, which is what a sextant
 * observes and the almanac tabulates. At phase angle i, that is 4 (1 − cos i) / 3π radii sunwards.
 */
function applyVenusPhase(venus: Vector): Vector {
  const sun = GeoVector(Body.Sun, venus.t, true);
  const sunlight = new Vector(venus.x - sun.x, venus.y - sun.y, venus.z - sun.z, venus.t);
  const phaseAngleRad = toRadians(AngleBetween(venus, sunlight));
  // A shift along `sunlight` is foreshortened by sin i, and (1 − cos i) / sin i = tan (i / 2).
  const shiftAu = (4 / (3 * Math.PI)) * VENUS_RADIUS_AU * Math.tan(phaseAngleRad / 2);
  const scale = shiftAu / sunlight.Length();
  return new Vector(
    venus.x - scale * sunlight.x,
    venus.y - scale * sunlight.y,
    venus.z - scale * sunlight.z,
    venus.t,
  );
}

/** Returns the apparent geocentric position, on the true equator and equinox of `timeMs`. */
export function computeBodyPosition(body: CelestialBody, timeMs: number): BodyPosition {
  const time = createEphemerisTime(timeMs);
  const centerVector = GeoVector(resolveEphemerisBody(body, time), time, true);
  const j2000Vector = body === 'venus' ? applyVenusPhase(centerVector) : centerVector;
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
