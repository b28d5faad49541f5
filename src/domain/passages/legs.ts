import { createRange, getItemAt } from '../arrays';
import { computeDestination, computeGreatCircleSailing } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import { computeRhumbLine, interpolateRhumbLine } from '../geodesy/rhumbLine';
import { memoizeByObject } from '../memoizeByObject';
import { NAUTICAL_MILE_M } from '../units/convertUnits';
import type { Waypoint } from './passage';

/** A part of a route, as distances from its first waypoint. */
export interface RouteInterval {
  startNm: number;
  endNm: number;
}

export interface Sailing {
  /** The true course; on a great circle, the initial one. Null if the positions coincide. */
  courseDeg: number | null;
  distanceNm: number;
}

export interface Leg extends Sailing, RouteInterval {
  start: Waypoint;
  /** Holds the leg's `WaypointOptions`. */
  end: Waypoint;
}

/** Follows a great circle or a rhumb line, as `end` says. */
export function computeSailing(start: Position, end: Waypoint): Sailing {
  if (!end.isGreatCircle) return computeRhumbLine(start, end);
  const { distanceNm, initialCourseDeg } = computeGreatCircleSailing(start, end);
  return { courseDeg: distanceNm === 0 ? null : initialCourseDeg, distanceNm };
}

/** Takes the course and distance of each leg that is also in `knownLegs` from there. */
export function updateLegs(knownLegs: readonly Leg[], waypoints: readonly Waypoint[]): Leg[] {
  // The legs after an inserted or deleted waypoint have other indices.
  const indexShift = knownLegs.length + 1 - waypoints.length;
  let endNm = 0;
  return waypoints.slice(1).map((end, index) => {
    const start = getItemAt(waypoints, index);
    const knownLeg = knownLegs[knownLegs[index]?.end === end ? index : index + indexShift];
    const isKnown = knownLeg?.start === start && knownLeg.end === end;
    const { courseDeg, distanceNm } = isKnown ? knownLeg : computeSailing(start, end);
    const startNm = endNm;
    endNm += distanceNm;
    return { start, end, courseDeg, distanceNm, startNm, endNm };
  });
}

/** Computes the legs of each array once, so `waypoints` must not be mutated. */
export const computeLegs = memoizeByObject((waypoints: readonly Waypoint[]): readonly Leg[] =>
  updateLegs([], waypoints),
);

export function getTotalDistanceNm(intervals: readonly RouteInterval[]): number {
  return intervals.at(-1)?.endNm ?? 0;
}

/** Returns the position at `fraction` of the leg's length. */
export function interpolateLeg(
  { start, end, courseDeg, distanceNm }: Leg,
  fraction: number,
): Position {
  if (fraction === 0 || courseDeg === null) return { lat: start.lat, lon: start.lon };
  if (fraction === 1) return { lat: end.lat, lon: end.lon };
  return end.isGreatCircle
    ? computeDestination(start, courseDeg, fraction * distanceNm * NAUTICAL_MILE_M)
    : interpolateRhumbLine(start, end, fraction);
}

/** A part of a leg, as fractions of its length. */
export interface LegInterval {
  startFraction: number;
  endFraction: number;
}

export const WHOLE_LEG: LegInterval = { startFraction: 0, endFraction: 1 };

/** Divides `interval` into equal parts of at most `maxLengthNm`. */
export function divideLeg(leg: Leg, interval: LegInterval, maxLengthNm: number): LegInterval[] {
  const span = interval.endFraction - interval.startFraction;
  const partCount = Math.max(1, Math.ceil((span * leg.distanceNm) / maxLengthNm));
  return createRange(partCount).map(index => ({
    startFraction: interval.startFraction + span * (index / partCount),
    endFraction: interval.startFraction + span * ((index + 1) / partCount),
  }));
}
