import type { Position } from '../geodesy/position';
import type { PlaneVector } from './planeVector';
import type { ClosestApproach } from './relativeMotion';

export interface MotionReport extends Position {
  sogKn: number | null;
  cogDeg: number | null;
  reportedAtMs: number;
}

export interface TargetReport extends MotionReport {
  mmsi: string;
  name: string | null;
  headingDeg: number | null;
}

export type TargetRisk =
  /** Inside both the CPA limit and the TCPA limit. */
  | 'close'
  /** The speed or course of either vessel is unknown. */
  | 'unknown'
  | 'closing'
  | 'opening'
  /** Stationary relative to own ship. */
  | 'stationary'
  /** Own ship's transponder, as the feed relays it. */
  | 'ownShip';

export interface TrackedTarget {
  report: TargetReport;
  ageMs: number;
  isStale: boolean;
  offsetNm: PlaneVector;
  rangeNm: number;
  velocityKn: PlaneVector | null;
  relativeVelocityKn: PlaneVector | null;
  /** Null unless `risk` is `close`, `closing` or `opening`. */
  approach: ClosestApproach | null;
  risk: TargetRisk;
}
