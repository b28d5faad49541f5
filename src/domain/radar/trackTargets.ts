import type { Position } from '../geodesy/position';
import { MINUTE_MS } from '../time';
import { computeOffsetNm } from './computeOffsetNm';
import { findOwnEcho } from './findOwnEcho';
import {
  createVector,
  getMagnitude,
  subtractVectors,
  ZERO_VECTOR,
  type PlaneVector,
} from './planeVector';
import type { RadarSettings } from './radarSettings';
import { advanceOffset, computePlaneApproach, type ClosestApproach } from './relativeMotion';
import type { MotionReport, TargetReport, TargetRisk, TrackedTarget } from './target';

export const TCPA_LIMIT_MINUTES = 30;
/** The feed is complete only up to this range. */
const MAX_TRACKING_RANGE_NM = 30;
/** Below this speed a course is noise, and receivers omit it. */
const MIN_SPEED_KN = 0.5;
/** A transponder slower than this may report only every 3 minutes, instead of within 30 s. */
const SLOW_REPORTING_SPEED_KN = 3;
const AGE_LIMITS_MS = { stale: 3 * MINUTE_MS, expired: 10 * MINUTE_MS };
const SLOW_AGE_LIMITS_MS = { stale: 7 * MINUTE_MS, expired: 18 * MINUTE_MS };

/** Returns null if the speed is unknown, or if the course is unknown while moving. */
export function getVelocityKn({ sogKn, cogDeg }: MotionReport): PlaneVector | null {
  if (sogKn === null) return null;
  if (sogKn < MIN_SPEED_KN) return ZERO_VECTOR;
  return cogDeg === null ? null : createVector(cogDeg, sogKn);
}

function classifyApproach({ cpaNm, tcpaMinutes }: ClosestApproach, cpaLimitNm: number): TargetRisk {
  if (tcpaMinutes < 0) return 'opening';
  return cpaNm < cpaLimitNm && tcpaMinutes <= TCPA_LIMIT_MINUTES ? 'close' : 'closing';
}

interface TrackingContext {
  ownPosition: Position;
  ownVelocityKn: PlaneVector | null;
  /** Own ship's movement since `ownPosition` was fixed. */
  ownRunNm: PlaneVector;
  cpaLimitNm: number;
  nowMs: number;
}

/** Returns null if the report has expired or is out of range. */
function trackTarget(report: TargetReport, context: TrackingContext): TrackedTarget | null {
  const { ownPosition, ownVelocityKn, ownRunNm, cpaLimitNm, nowMs } = context;
  const ageMs = Math.max(0, nowMs - report.reportedAtMs);
  const isSlow = report.sogKn !== null && report.sogKn < SLOW_REPORTING_SPEED_KN;
  const ageLimitsMs = isSlow ? SLOW_AGE_LIMITS_MS : AGE_LIMITS_MS;
  if (ageMs > ageLimitsMs.expired) return null;

  const velocityKn = getVelocityKn(report);
  const reportedOffsetNm = subtractVectors(computeOffsetNm(ownPosition, report), ownRunNm);
  const offsetNm = advanceOffset(reportedOffsetNm, velocityKn ?? ZERO_VECTOR, ageMs / MINUTE_MS);
  const rangeNm = getMagnitude(offsetNm);
  if (rangeNm > MAX_TRACKING_RANGE_NM) return null;

  const relativeVelocityKn =
    velocityKn && ownVelocityKn && subtractVectors(velocityKn, ownVelocityKn);
  const approach =
    relativeVelocityKn && getMagnitude(relativeVelocityKn) >= MIN_SPEED_KN
      ? computePlaneApproach(offsetNm, relativeVelocityKn)
      : null;
  const riskWithoutApproach = relativeVelocityKn ? 'stationary' : 'unknown';
  const risk = approach ? classifyApproach(approach, cpaLimitNm) : riskWithoutApproach;
  const isStale = ageMs > ageLimitsMs.stale;
  return {
    report,
    ageMs,
    isStale,
    offsetNm,
    rangeNm,
    velocityKn,
    relativeVelocityKn,
    approach,
    risk,
  };
}

/** In the order of the list. Each risk has the quantity by which its targets are sorted. */
const SORT_KEYS: Record<TargetRisk, (target: TrackedTarget) => number> = {
  close: target => target.approach?.tcpaMinutes ?? Infinity,
  unknown: target => target.rangeNm,
  closing: target => target.approach?.cpaNm ?? Infinity,
  stationary: target => target.rangeNm,
  opening: target => target.rangeNm,
  ownShip: target => target.rangeNm,
};

function sortByRisk(targets: TrackedTarget[]): TrackedTarget[] {
  return Object.entries(SORT_KEYS).flatMap(([risk, getKey]) =>
    targets
      .filter(target => target.risk === risk)
      .sort((left, right) => getKey(left) - getKey(right)),
  );
}

/** Advances own ship and each report to `nowMs`, and returns the targets by descending risk. */
export function trackTargets(
  ownShip: MotionReport,
  reports: readonly TargetReport[],
  { cpaLimitNm, ownMmsi }: Pick<RadarSettings, 'cpaLimitNm'> & { ownMmsi: string | null },
  nowMs: number,
): TrackedTarget[] {
  const ownVelocityKn = getVelocityKn(ownShip);
  const ownAgeMinutes = Math.max(0, nowMs - ownShip.reportedAtMs) / MINUTE_MS;
  const ownRunNm = advanceOffset(ZERO_VECTOR, ownVelocityKn ?? ZERO_VECTOR, ownAgeMinutes);
  const context = { ownPosition: ownShip, ownVelocityKn, ownRunNm, cpaLimitNm, nowMs };
  const targets = reports
    .map(report => trackTarget(report, context))
    .filter(target => target !== null);

  const ownEcho = findOwnEcho(targets, ownShip, ownMmsi);
  if (ownEcho) {
    ownEcho.risk = 'ownShip';
    ownEcho.approach = null;
  }
  return sortByRisk(targets);
}
