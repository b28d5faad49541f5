import { toRadians } from '../geodesy/angles';
import { computeBearingDeg, computeDistanceM } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import type { AnchorCircle } from './anchorWatch';

export const MAX_TRACK_POINT_COUNT = 600;
/** The least spacing of track points, as a fraction of the radius. */
const MIN_SPACING_FRACTION = 0.03;

export interface AnchorOffset {
  eastM: number;
  northM: number;
}

export function computeAnchorOffset(anchor: Position, position: Position): AnchorOffset {
  const distanceM = computeDistanceM(anchor, position);
  const bearingRad = toRadians(computeBearingDeg(anchor, position));
  return { eastM: distanceM * Math.sin(bearingRad), northM: distanceM * Math.cos(bearingRad) };
}

/** Drops every second point of the older half, so that recent movement keeps its detail. */
function decimateTrack(track: AnchorOffset[]): AnchorOffset[] {
  return track.filter((_, index) => index % 2 === 0 || index >= track.length / 2);
}

/** Returns `track` itself if `position` is too close to its last point. */
export function extendTrack(
  track: AnchorOffset[],
  circle: AnchorCircle,
  position: Position,
): AnchorOffset[] {
  const point = computeAnchorOffset(circle, position);
  const lastPoint = track[track.length - 1];
  if (!lastPoint) return [point];
  const spacingM = Math.hypot(point.eastM - lastPoint.eastM, point.northM - lastPoint.northM);
  if (spacingM < circle.radiusM * MIN_SPACING_FRACTION) return track;
  return [...(track.length < MAX_TRACK_POINT_COUNT ? track : decimateTrack(track)), point];
}
