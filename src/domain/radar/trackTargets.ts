import { groupItems } from '../arrays';
import type { Position } from '../geodesy/position';
import { memoizeByObject } from '../memoizeByObject';
import { identifyDistressBeacon } from '../nmea/aisCodes';
import { MINUTE_MS } from '../time';
import { computeOffsetNm } from './computeOffsetNm';
import { findOwnEcho } from './ownEcho';
import { getMagnitude, subtractVectors, ZERO_VECTOR, type PlaneVector } from './planeVector';
import type { RadarSettings } from './radarSettings';
import { advanceOffset, computePlaneApproach, type ClosestApproach } from './relativeMotion';
import {
  getAgeLimitsMs,
  getVelocityKn,
  MIN_SPEED_KN,
  type MotionReport,
  type TargetReport,
  type TargetRisk,
  type TrackedTarget,
} from './target';

export const TCPA_LIMIT_MINUTES = 30;
/** The feed is complete only up to this range. An active distress beacon is tracked at any range. */
export const MAX_TRACKING_RANGE_NM = 30;

/** Returns null for a vessel, whose risk depends on its motion. */
function classifyStation(report: TargetReport): TargetRisk | null {
  const beacon = identifyDistressBeacon(report);
  if (beacon) return beacon.isTest ? 'beaconTest' : 'distress';
  return report.stationKind === 'aid' ? 'aid' : null;
}

function classifyApproach({ cpaNm, tcpaMinutes }: ClosestApproach, cpaLimitNm: number): TargetRisk {
  if (tcpaMinutes < 0) return 'opening';
  return cpaNm < cpaLimitNm && tcpaMinutes <= TCPA_LIMIT_MINUTES ? 'close' : 'closing';
}

/** What depends on the report alone. A report is tracked many times before the next one arrives. */
const analyzeReport = memoizeByObject((report: TargetReport) => {
  const stationRisk = classifyStation(report);
  return {
    id: report.trackNumber ? `${report.mmsi}:${report.trackNumber}` : report.mmsi,
    ageLimitsMs: getAgeLimitsMs(report),
    stationRisk,
    // A floating beacon's velocity is mostly wave motion, so it stays at its reported position.
    velocityKn: stationRisk ? null : getVelocityKn(report),
  };
});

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
  const { id, ageLimitsMs, stationRisk, velocityKn } = analyzeReport(report);
  if (ageMs > ageLimitsMs.expired) return null;

  const reportedOffsetNm = subtractVectors(computeOffsetNm(ownPosition, report), ownRunNm);
  const offsetNm = advanceOffset(reportedOffsetNm, velocityKn ?? ZERO_VECTOR, ageMs / MINUTE_MS);
  const rangeNm = getMagnitude(offsetNm);
  if (rangeNm > MAX_TRACKING_RANGE_NM && stationRisk !== 'distress') return null;

  const relativeVelocityKn =
    velocityKn && ownVelocityKn && subtractVectors(velocityKn, ownVelocityKn);
  const approach =
    relativeVelocityKn && getMagnitude(relativeVelocityKn) >= MIN_SPEED_KN
      ? computePlaneApproach(offsetNm, relativeVelocityKn)
      : null;
  const riskWithoutApproach = stationRisk ?? (relativeVelocityKn ? 'stationary' : 'unknown');
  const risk = approach ? classifyApproach(approach, cpaLimitNm) : riskWithoutApproach;
  const isStale = ageMs > ageLimitsMs.stale || Boolean(report.isSourceLost);
  return {
    id,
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
  distress: target => target.rangeNm,
  close: target => target.approach?.tcpaMinutes ?? Infinity,
  beaconTest: target => target.rangeNm,
  unknown: target => target.rangeNm,
  closing: target => target.approach?.cpaNm ?? Infinity,
  stationary: target => target.rangeNm,
  opening: target => target.rangeNm,
  aid: target => target.rangeNm,
  ownShip: target => target.rangeNm,
};

function sortByRisk(targets: TrackedTarget[]): TrackedTarget[] {
  const groups = groupItems<TrackedTarget, string>(targets, target => target.risk);
  return Object.entries(SORT_KEYS).flatMap(([risk, getKey]) =>
    (groups.get(risk) ?? [])
      .map(target => ({ target, key: getKey(target) }))
      .sort((left, right) => left.key - right.key)
      .map(entry => entry.target),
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

  const ownEcho = findOwnEcho(targets, ownMmsi);
  if (ownEcho) {
    ownEcho.risk = 'ownShip';
    ownEcho.approach = null;
  }
  return sortByRisk(targets);
}
