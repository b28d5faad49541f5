import { Body, DefineStar, MakeTime, type AstroTime } from 'astronomy-engine';
import { normalizeBearing, toRadians } from '../geodesy/angles';
import type { CelestialBody, SolarSystemBody } from './body';

export const DEGREES_PER_HOUR = 15;
const MAS_PER_DEGREE = 3_600_000;
const DAYS_PER_JULIAN_YEAR = 365.25;
/** The distance at which the annual parallax is one milliarcsecond. */
const KILOPARSEC_LIGHT_YEARS = 3261.56;

const EPHEMERIS_BODIES: Record<SolarSystemBody, Body> = {
  sun: Body.Sun,
  moon: Body.Moon,
  venus: Body.Venus,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
};

/** `timeMs` is taken as UT1, as in the printed almanac. UTC differs from it by under 0.9 s. */
export function createEphemerisTime(timeMs: number): AstroTime {
  return MakeTime(new Date(timeMs));
}

/**
 * Returns astronomy-engine's identifier of `body`. All stars share one identifier, which is valid
 * until the next call. `DefineStar` applies no proper motion, so it is applied here up to `time`.
 */
export function resolveEphemerisBody(body: CelestialBody, time: AstroTime): Body {
  if (typeof body === 'string') return EPHEMERIS_BODIES[body];
  const elapsedYears = time.tt / DAYS_PER_JULIAN_YEAR;
  const eastDeg = (body.properMotionEastMasPerYear * elapsedYears) / MAS_PER_DEGREE;
  const northDeg = (body.properMotionNorthMasPerYear * elapsedYears) / MAS_PER_DEGREE;
  const raDeg = normalizeBearing(body.raDeg + eastDeg / Math.cos(toRadians(body.decDeg)));
  const distanceLightYears = KILOPARSEC_LIGHT_YEARS / body.parallaxMas;
  DefineStar(Body.Star1, raDeg / DEGREES_PER_HOUR, body.decDeg + northDeg, distanceLightYears);
  return Body.Star1;
}
