import { MoonPhase } from 'astronomy-engine';
import { createRange } from '../arrays';
import { normalizeSignedAngle } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { TimeRange } from '../timeZones';
import { computeSkyPosition, solvePzxTriangle } from './computeSkyPosition';
import { createEphemerisTime } from './ephemeris';

const SUN_HOUR_ANGLE_DEG_PER_HR = 15;
const MOON_HOUR_ANGLE_DEG_PER_HR = 14.49;

export const SUN_STEP_MS = 30 * MINUTE_MS;

/** A day's sky for a picture. It is not accurate enough for a reading. */
export interface SkyOutline {
  /** At steps of `SUN_STEP_MS`, with both ends of the day. */
  sunAltitudesDeg: number[];
  /** The upper meridian passage nearest to the middle of the day. */
  moonPassageMs: number;
  moonElongationDeg: number;
}

/** Reads the ephemeris once, at the middle of the day, and holds the declinations constant. */
export function computeSkyOutline(position: Position, { startMs, endMs }: TimeRange): SkyOutline {
  const middayMs = (startMs + endMs) / 2;
  const sun = computeSkyPosition('sun', position, middayMs);
  const moon = computeSkyPosition('moon', position, middayMs);
  return {
    sunAltitudesDeg: createRange((endMs - startMs) / SUN_STEP_MS + 1).map(index => {
      const elapsedHours = (startMs + index * SUN_STEP_MS - middayMs) / HOUR_MS;
      const lhaDeg = sun.lhaDeg + elapsedHours * SUN_HOUR_ANGLE_DEG_PER_HR;
      return solvePzxTriangle(position.lat, sun.decDeg, lhaDeg).altitudeDeg;
    }),
    moonPassageMs:
      middayMs - (normalizeSignedAngle(moon.lhaDeg) / MOON_HOUR_ANGLE_DEG_PER_HR) * HOUR_MS,
    moonElongationDeg: MoonPhase(createEphemerisTime(middayMs)),
  };
}
