import type { Position } from '../geodesy/position';
import { identifyDistressBeacon } from '../nmea/aisCodes';
import type { AisMotion, Particulars } from '../nmea/aisMessage';
import { HOUR_MS, MINUTE_MS } from '../time';
import { createVector, ZERO_VECTOR, type PlaneVector } from './planeVector';
import type { ClosestApproach } from './relativeMotion';

/** Below this speed a course is noise, and receivers omit it. */
export const MIN_SPEED_KN = 0.5;
/** A transponder slower than this may report only every 3 minutes, instead of within 30 s. */
const SLOW_REPORTING_SPEED_KN = 3;
const AGE_LIMITS_MS = { stale: 3 * MINUTE_MS, expired: 10 * MINUTE_MS };
const SLOW_AGE_LIMITS_MS = { stale: 7 * MINUTE_MS, expired: 18 * MINUTE_MS };
/** No target expires sooner. */
export const MIN_EXPIRY_AGE_MS = AGE_LIMITS_MS.expired;
/** Waves mask a beacon's low antenna, and its last position is the datum of a search. */
export const BEACON_AGE_LIMITS_MS = { stale: 3 * MINUTE_MS, expired: HOUR_MS };

export interface MotionReport extends Position {
  sogKn: number | null;
  cogDeg: number | null;
  reportedAtMs: number;
}

export interface AisReport extends AisMotion, Particulars {
  mmsi: string;
  name: string | null;
  /** True if `mmsi` is also heard at another position. The particulars can be the other's. */
  isMmsiShared?: boolean;
}

/** `ship` is the ship's own AIS receiver, and `feed` the server. */
export type TargetSource = 'ship' | 'feed';

export interface TargetReport extends AisReport, MotionReport {
  /** Distinguishes the vessels that share `mmsi`. */
  trackNumber?: number;
  source?: TargetSource;
  /** True while `source` delivers nothing, so that no later report can arrive. */
  isSourceLost?: boolean;
}

export type TargetRisk =
  /** An active SART, man-overboard device or EPIRB. */
  | 'distress'
  /** Inside both the CPA limit and the TCPA limit. */
  | 'close'
  /** A distress beacon's test transmission. */
  | 'beaconTest'
  /** The speed or course of either vessel is unknown. */
  | 'unknown'
  | 'closing'
  | 'opening'
  /** Stationary relative to own ship. */
  | 'stationary'
  /** An aid to navigation. */
  | 'aid'
  /** Own ship's transponder, identified by its MMSI. */
  | 'ownShip';

export interface TrackedTarget {
  id: string;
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

/** Returns null if the speed is unknown, or if the course is unknown while moving. */
export function getVelocityKn(motion: Pick<MotionReport, 'sogKn' | 'cogDeg'>): PlaneVector | null {
  const { sogKn, cogDeg } = motion;
  if (sogKn === null) return null;
  if (sogKn < MIN_SPEED_KN) return ZERO_VECTOR;
  return cogDeg === null ? null : createVector(cogDeg, sogKn);
}

export function getAgeLimitsMs(report: AisReport): typeof AGE_LIMITS_MS {
  if (identifyDistressBeacon(report)) return BEACON_AGE_LIMITS_MS;
  const isSlow = report.sogKn !== null && report.sogKn < SLOW_REPORTING_SPEED_KN;
  return isSlow || report.stationKind === 'aid' ? SLOW_AGE_LIMITS_MS : AGE_LIMITS_MS;
}

export function isDangerous({ risk }: TrackedTarget): boolean {
  return risk === 'distress' || risk === 'close';
}

export function isBeacon({ risk }: TrackedTarget): boolean {
  return risk === 'distress' || risk === 'beaconTest';
}

export function isOtherVessel(target: TrackedTarget): boolean {
  return !isBeacon(target) && target.risk !== 'aid' && target.risk !== 'ownShip';
}
