import { NM_PER_DEGREE, toDegrees, toRadians } from '../geodesy/angles';
import { computeBearingDeg, computeDistanceNm } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import { projectPosition, unprojectPoint, unwrapX } from '../map/mercator';
import type { Leg } from './legs';

interface TrackOffset {
  /** 0 abeam of the leg's start and 1 abeam of its end. It continues beyond both. */
  abeamFraction: number;
  /** The distance from the track or its extension, positive to starboard. */
  crossTrackNm: number;
}

/** Solves the right spherical triangle of the start, the position and the point abeam. */
function computeGreatCircleOffset(leg: Leg, courseDeg: number, position: Position): TrackOffset {
  const arcRad = toRadians(computeDistanceNm(leg.start, position) / NM_PER_DEGREE);
  const angleRad = toRadians(computeBearingDeg(leg.start, position) - courseDeg);
  const alongRad = Math.atan2(Math.sin(arcRad) * Math.cos(angleRad), Math.cos(arcRad));
  return {
    abeamFraction: (toDegrees(alongRad) * NM_PER_DEGREE) / leg.distanceNm,
    crossTrackNm: toDegrees(Math.asin(Math.sin(arcRad) * Math.sin(angleRad))) * NM_PER_DEGREE,
  };
}

/** On a Mercator chart the track is straight and angles are true, so this drops a perpendicular. */
function computeRhumbLineOffset(leg: Leg, position: Position): TrackOffset {
  const start = projectPosition(leg.start);
  const end = projectPosition(leg.end);
  const point = projectPosition(position);
  const track = { x: unwrapX(end.x, start.x) - start.x, y: end.y - start.y };
  const offset = { x: unwrapX(point.x, start.x + track.x / 2) - start.x, y: point.y - start.y };
  const abeamFraction =
    (offset.x * track.x + offset.y * track.y) / (track.x ** 2 + track.y ** 2 || 1);
  const abeam = unprojectPoint({
    x: start.x + track.x * abeamFraction,
    y: start.y + track.y * abeamFraction,
  });
  const side = Math.sign(track.x * offset.y - track.y * offset.x);
  return { abeamFraction, crossTrackNm: side * computeDistanceNm(position, abeam) };
}

export function computeTrackOffset(leg: Leg, position: Position): TrackOffset {
  if (leg.courseDeg === null) return { abeamFraction: 1, crossTrackNm: 0 };
  return leg.end.isGreatCircle
    ? computeGreatCircleOffset(leg, leg.courseDeg, position)
    : computeRhumbLineOffset(leg, position);
}

/** Returns the distance to the nearest point between the leg's ends. */
export function computeDistanceToLegNm(leg: Leg, position: Position): number {
  const { abeamFraction, crossTrackNm } = computeTrackOffset(leg, position);
  if (abeamFraction > 0 && abeamFraction < 1) return Math.abs(crossTrackNm);
  return computeDistanceNm(position, abeamFraction <= 0 ? leg.start : leg.end);
}
