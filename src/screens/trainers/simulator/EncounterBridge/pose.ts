import type { Ship } from '../../../../domain/encounters/ship';
import type { Frame } from '../../../../domain/encounters/simulation';
import type { PlaneVector } from '../../../../domain/radar/planeVector';

/** The position is in NM. */
export interface ShipPose extends PlaneVector {
  headingDeg: number;
  speedKn: number;
}

/** The part of a frame that the UI thread needs. */
export interface Pose {
  timeS: number;
  own: ShipPose;
  targets: ShipPose[];
}

function createShipPose({ positionNm, headingDeg, speedKn }: Ship): ShipPose {
  return { ...positionNm, headingDeg, speedKn };
}

export function createPose({ timeS, own, targets }: Frame): Pose {
  return { timeS, own: createShipPose(own), targets: targets.map(createShipPose) };
}

function interpolateShipPose(start: ShipPose, end: ShipPose, fraction: number): ShipPose {
  'worklet';
  const getValue = (key: keyof ShipPose) => start[key] + (end[key] - start[key]) * fraction;
  return {
    east: getValue('east'),
    north: getValue('north'),
    headingDeg: getValue('headingDeg'),
    speedKn: getValue('speedKn'),
  };
}

export function interpolatePose(start: Pose, end: Pose, timeS: number): Pose {
  'worklet';
  if (timeS >= end.timeS || start.timeS === end.timeS) return end;
  const fraction = (timeS - start.timeS) / (end.timeS - start.timeS);
  return {
    timeS,
    own: interpolateShipPose(start.own, end.own, fraction),
    targets: end.targets.map((target, index) =>
      interpolateShipPose(start.targets[index] ?? target, target, fraction),
    ),
  };
}

/** Returns the direction and distance from `origin` to `point`. */
export function measureOffset(origin: PlaneVector, point: PlaneVector) {
  'worklet';
  const east = point.east - origin.east;
  const north = point.north - origin.north;
  return {
    bearingDeg: (Math.atan2(east, north) * 180) / Math.PI,
    distance: Math.hypot(east, north),
  };
}

/** Returns the true bearing of the target at `targetIndex`, or own ship's heading without one. */
export function getReferenceDeg({ own, targets }: Pose, targetIndex: number | undefined): number {
  'worklet';
  const target = targets[targetIndex ?? -1];
  return target ? measureOffset(own, target).bearingDeg : own.headingDeg;
}

/** Returns `value` modulo `period`, in [0, `period`). */
export function wrapValue(value: number, period: number): number {
  'worklet';
  return value - Math.floor(value / period) * period;
}

/** Returns the angle from `startDeg` to `endDeg`, in [-180, 180). */
export function getAngleBetweenDeg(startDeg: number, endDeg: number): number {
  'worklet';
  return wrapValue(endDeg - startDeg + 180, 360) - 180;
}
