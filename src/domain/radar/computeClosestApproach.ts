import { normalizeSignedAngle, toRadians } from '../geodesy/angles';
import type { Position } from '../geodesy/position';
import { createVector, subtractVectors, type PlaneVector } from './planeVector';
import { computePlaneApproach, type ClosestApproach } from './relativeMotion';

const NM_PER_DEG = 60;

interface MovingVessel extends Position {
  sogKn: number;
  cogDeg: number;
}

/** Returns the offset of `position` by mid-latitude sailing, the short way round the Earth. */
export function computeOffsetNm(origin: Position, position: Position): PlaneVector {
  const midLatitudeRad = toRadians((origin.lat + position.lat) / 2);
  return {
    east: normalizeSignedAngle(position.lon - origin.lon) * NM_PER_DEG * Math.cos(midLatitudeRad),
    north: (position.lat - origin.lat) * NM_PER_DEG,
  };
}

/** Assumes that both vessels keep their course and speed over the ground. */
export function computeClosestApproach(
  ownVessel: MovingVessel,
  targetVessel: MovingVessel,
): ClosestApproach {
  return computePlaneApproach(
    computeOffsetNm(ownVessel, targetVessel),
    subtractVectors(
      createVector(targetVessel.cogDeg, targetVessel.sogKn),
      createVector(ownVessel.cogDeg, ownVessel.sogKn),
    ),
  );
}
