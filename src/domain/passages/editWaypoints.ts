import { getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { createWaypoint, type Waypoint } from './passage';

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

/** The waypoint keeps its name and options. */
export function moveWaypoint(
  waypoints: readonly Waypoint[],
  index: number,
  position: Position,
): Waypoint[] {
  return waypoints.map((waypoint, otherIndex) =>
    otherIndex === index ? createWaypoint(position, waypoint.name, waypoint) : waypoint,
  );
}

/** Both new legs have the sailing and the speed of the one that they replace. */
export function splitLeg(
  waypoints: readonly Waypoint[],
  legIndex: number,
  position: Position,
): Waypoint[] {
  const { isGreatCircle, speedKn } = getItemAt(waypoints, legIndex + 1);
  return insertWaypoint(
    waypoints,
    legIndex + 1,
    createWaypoint(position, '', { isGreatCircle, speedKn }),
  );
}
