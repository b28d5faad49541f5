import type { Position } from '../geodesy/position';
import { computeRhumbLine } from '../geodesy/rhumbLine';
import type { Leg } from './legs';
import type { Waypoint } from './passage';

export function insertWaypoint(
  waypoints: readonly Waypoint[],
  index: number,
  waypoint: Waypoint,
): Waypoint[] {
  return [...waypoints.slice(0, index), waypoint, ...waypoints.slice(index)];
}

export function removeWaypoint(waypoints: readonly Waypoint[], index: number): Waypoint[] {
  return [...waypoints.slice(0, index), ...waypoints.slice(index + 1)];
}

/** Returns the waypoint index that splits the leg which `position` lengthens least. `legs` must not be empty. */
export function findInsertionIndex(legs: readonly Leg[], position: Position): number {
  const detoursNm = legs.map(
    ({ start, end, distanceNm }) =>
      computeRhumbLine(start, position).distanceNm +
      computeRhumbLine(position, end).distanceNm -
      distanceNm,
  );
  return detoursNm.indexOf(Math.min(...detoursNm)) + 1;
}
