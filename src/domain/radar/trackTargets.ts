import { memoizeByObject } from '../memoizeByObject';
import { identifyDistressBeacon } from '../nmea/aisCodes';
import { HOUR_MS, MINUTE_MS } from '../time';
import { computeOffsetNm } from './computeOffsetNm';
import { findOwnEcho } from './ownEcho';
import { ZERO_VECTOR } from './planeVector';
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

/**
 * Returns a function that tracks one report, or gives null if it has expired or is out of range. That
 * function runs for every target each second, so it allocates only the vectors that it returns.
 */
function createTracker(ownShip: MotionReport, cpaLimitNm: number, nowMs: number) {
  const ownVelocityKn = getVelocityKn(ownShip);
  const ownAgeMinutes = Math.max(0, nowMs - ownShip.reportedAtMs) / MINUTE_MS;
  const ownRunNm = advanceOffset(ZERO_VECTOR, ownVelocityKn ?? ZERO_VECTOR, ownAgeMinutes);
  const minSpeedSquared = MIN_SPEED_KN ** 2;
  const hoursPerMs = 1 / HOUR_MS;

  return (report: TargetReport): TrackedTarget | null => {
    const ageMs = nowMs > report.reportedAtMs ? nowMs - report.reportedAtMs : 0;
    const { id, ageLimitsMs, stationRisk, velocityKn } = analyzeReport(report);
    if (ageMs > ageLimitsMs.expired) return null;

    const reportedOffsetNm = computeOffsetNm(ownShip, report);
    let east = reportedOffsetNm.east - ownRunNm.east;
    let north = reportedOffsetNm.north - ownRunNm.north;
    if (velocityKn) {
      const ageHours = ageMs * hoursPerMs;
      east += velocityKn.east * ageHours;
      north += velocityKn.north * ageHours;
    }
    const rangeNm = Math.sqrt(east * east + north * north);
    if (rangeNm > MAX_TRACKING_RANGE_NM && stationRisk !== 'distress') return null;

    const offsetNm = { east, north };
    let relativeVelocityKn = null;
    let approach = null;
    let risk = stationRisk ?? 'unknown';
    if (velocityKn && ownVelocityKn) {
      const eastKn = velocityKn.east - ownVelocityKn.east;
      const northKn = velocityKn.north - ownVelocityKn.north;
      relativeVelocityKn = { east: eastKn, north: northKn };
      if (eastKn * eastKn + northKn * northKn >= minSpeedSquared)
        approach = computePlaneApproach(offsetNm, relativeVelocityKn);
      risk = approach ? classifyApproach(approach, cpaLimitNm) : 'stationary';
    }
    const isStale = ageMs > ageLimitsMs.stale || report.isSourceLost === true;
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
  };
}

type TargetComparator = (left: TrackedTarget, right: TrackedTarget) => number;

const compareRanges: TargetComparator = (left, right) => left.rangeNm - right.rangeNm;

/** In the order of the list. Each risk has the quantity by which its targets are sorted. */
const COMPARATORS: Record<TargetRisk, TargetComparator> = {
  distress: compareRanges,
  close: (left, right) => (left.approach?.tcpaMinutes ?? 0) - (right.approach?.tcpaMinutes ?? 0),
  beaconTest: compareRanges,
  unknown: compareRanges,
  closing: (left, right) => (left.approach?.cpaNm ?? 0) - (right.approach?.cpaNm ?? 0),
  stationary: compareRanges,
  opening: compareRanges,
  aid: compareRanges,
  ownShip: compareRanges,
};
const RISKS = Object.keys(COMPARATORS) as TargetRisk[];

function sortByRisk(targets: TrackedTarget[]): TrackedTarget[] {
  const groups: Partial<Record<TargetRisk, TrackedTarget[]>> = {};
  for (const target of targets) (groups[target.risk] ??= []).push(target);
  const sortedGroups = RISKS.map(risk => groups[risk]?.sort(COMPARATORS[risk]) ?? []);
  return ([] as TrackedTarget[]).concat(...sortedGroups);
}

/** Advances own ship and each report to `nowMs`, and returns the targets by descending risk. */
export function trackTargets(
  ownShip: MotionReport,
  reports: readonly TargetReport[],
  { cpaLimitNm, ownMmsi }: Pick<RadarSettings, 'cpaLimitNm'> & { ownMmsi: string | null },
  nowMs: number,
): TrackedTarget[] {
  const targets = reports
    .map(createTracker(ownShip, cpaLimitNm, nowMs))
    .filter(target => target !== null);
  const ownEcho = ownMmsi !== null && findOwnEcho(targets, ownMmsi);
  if (ownEcho) {
    ownEcho.risk = 'ownShip';
    ownEcho.approach = null;
  }
  return sortByRisk(targets);
}
