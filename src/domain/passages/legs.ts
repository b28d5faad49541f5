import { getItemAt } from '../arrays';
import { computeRhumbLine, type RhumbLine } from '../geodesy/rhumbLine';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { PassagePlan, Waypoint } from './passage';

/** A part of a route, as distances from its first waypoint. */
export interface RouteInterval {
  startNm: number;
  endNm: number;
}

export interface Leg extends RhumbLine, RouteInterval {
  start: Waypoint;
  end: Waypoint;
}

export function computeLegs(waypoints: readonly Waypoint[]): Leg[] {
  let endNm = 0;
  return waypoints.slice(1).map((end, index) => {
    const start = getItemAt(waypoints, index);
    const { courseDeg, distanceNm } = computeRhumbLine(start, end);
    const startNm = endNm;
    endNm += distanceNm;
    return { start, end, courseDeg, distanceNm, startNm, endNm };
  });
}

export function getTotalDistanceNm(intervals: readonly RouteInterval[]): number {
  return intervals.at(-1)?.endNm ?? 0;
}

/** Returns the time, to the nearest minute, at which the ship has run `distanceNm`. */
export function computeEtaMs({ departAtMs, speedKn }: PassagePlan, distanceNm: number): number {
  return departAtMs + Math.round(((distanceNm / speedKn) * HOUR_MS) / MINUTE_MS) * MINUTE_MS;
}
