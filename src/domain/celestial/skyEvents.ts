// Each search returns the events of `range` in time order.
import { toRadians } from '../geodesy/angles';
import type { TimeRange } from '../timeZones';
import { HORIZON_REFRACTION_DEG } from './computeSkyPosition';
import { EARTH_FLATTENING } from './correctAltitude';
import type { SkyTrack, TrackPoint } from './createSkyTrack';
import { findZeroCrossings, type Crossing } from './findZeroCrossings';

function applyParallax({ altitudeDeg, horizontalParallaxDeg }: TrackPoint, latDeg: number): number {
  const radiusFraction = 1 - EARTH_FLATTENING * Math.sin(toRadians(latDeg)) ** 2;
  return altitudeDeg - horizontalParallaxDeg * radiusFraction * Math.cos(toRadians(altitudeDeg));
}

/** Returns the altitude of the centre as seen from sea level, without refraction. */
export function getCenterAltitudeDeg({ position, getPoint }: SkyTrack, timeMs: number): number {
  return applyParallax(getPoint(timeMs), position.lat);
}

/** Returns a value that is positive while the refracted upper limb is above the sea horizon. */
export function getLimbAltitudeDeg({ position, getPoint }: SkyTrack, timeMs: number): number {
  const point = getPoint(timeMs);
  return applyParallax(point, position.lat) + point.semiDiameterDeg + HORIZON_REFRACTION_DEG;
}

export function findRiseSetEvents(track: SkyTrack, range: TimeRange): Crossing[] {
  return findZeroCrossings(timeMs => getLimbAltitudeDeg(track, timeMs), range);
}

export function findAltitudeCrossings(
  track: SkyTrack,
  altitudeDeg: number,
  range: TimeRange,
): Crossing[] {
  return findZeroCrossings(timeMs => getCenterAltitudeDeg(track, timeMs) - altitudeDeg, range);
}

/** Returns the times of upper transit, whether or not the body is above the horizon. */
export function findMeridianPassages({ getPoint }: SkyTrack, range: TimeRange): number[] {
  return findZeroCrossings(timeMs => Math.sin(toRadians(getPoint(timeMs).lhaDeg)), range)
    .filter(({ kind }) => kind === 'rise')
    .map(({ timeMs }) => timeMs);
}
