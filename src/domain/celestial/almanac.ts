import { createRange, getItemAt } from '../arrays';
import { normalizeBearing } from '../geodesy/angles';
import { DAY_MS, HOUR_MS } from '../time';
import type { SolarSystemBody } from './body';
import { computeAriesGhaDeg, computeBodyPosition, type BodyPosition } from './computeBodyPosition';
import { createSkyTrack } from './createSkyTrack';
import { DEGREES_PER_HOUR } from './ephemeris';
import { findMeridianPassages } from './skyEvents';
import type { Star } from './star';

const HOUR_COUNT = 24;
const GREENWICH_MERIDIAN = { lat: 0, lon: 0 };
/** The hourly change of the Moon's GHA that the almanac's table of increments assumes. */
const MOON_STANDARD_RATE_DEG = 14 + 19 / 60;

export interface AlmanacHour extends BodyPosition {
  /** The excess of the next hour's change of GHA over the standard rate. */
  vDeg: number;
  /** The next hour's change of declination. Northward is positive. */
  dDeg: number;
}

interface BodyAlmanac {
  /** Indexed by the hour of UT. */
  hours: AlmanacHour[];
  midday: AlmanacHour;
  /** At Greenwich. The Moon has none on one day of each month. */
  meridianPassageMs: number | null;
}

/** Each `date` in this module is a day of UT, as YYYY-MM-DD. */
export function computeBodyAlmanac(body: SolarSystemBody, date: string): BodyAlmanac {
  const startMs = Date.parse(date);
  const standardRateDeg = body === 'moon' ? MOON_STANDARD_RATE_DEG : DEGREES_PER_HOUR;
  const positions = createRange(HOUR_COUNT + 1).map(hour =>
    computeBodyPosition(body, startMs + hour * HOUR_MS),
  );
  const hours = positions.slice(1).map((next, hour) => {
    const current = getItemAt(positions, hour);
    return {
      ...current,
      vDeg: normalizeBearing(next.ghaDeg - current.ghaDeg) - standardRateDeg,
      dDeg: next.decDeg - current.decDeg,
    };
  });
  const range = { startMs, endMs: startMs + DAY_MS };
  const [meridianPassageMs = null] = findMeridianPassages(
    createSkyTrack(body, GREENWICH_MERIDIAN),
    range,
  );
  return { hours, midday: getItemAt(hours, HOUR_COUNT / 2), meridianPassageMs };
}

export function computeHourlyAriesGhaDeg(date: string): number[] {
  return createRange(HOUR_COUNT).map(hour => computeAriesGhaDeg(Date.parse(date) + hour * HOUR_MS));
}

/** Returns each star's position at 12:00 UT, which serves for the whole day. */
export function computeStarAlmanac(
  stars: readonly Star[],
  date: string,
): (BodyPosition & { star: Star })[] {
  return stars.map(star => ({ star, ...computeBodyPosition(star, Date.parse(date) + DAY_MS / 2) }));
}
