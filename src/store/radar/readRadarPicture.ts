import { resolveOwnPosition, type ResolvedPosition } from '../../domain/location/positionChoice';
import { findOwnEchoCandidate } from '../../domain/radar/ownEcho';
import type { PlaneVector } from '../../domain/radar/planeVector';
import type { RadarSettings } from '../../domain/radar/radarSettings';
import {
  getVelocityKn,
  type MotionReport,
  type TargetSource,
  type TrackedTarget,
} from '../../domain/radar/target';
import type { DistressSignal } from '../../domain/radar/TargetTable';
import { trackTargets } from '../../domain/radar/trackTargets';
import type { Services } from '../../services/Services';
import type { AppStore } from '../createAppStore';
import { createOwnPositionReader } from '../position/createOwnPositionReader';

/** Own ship and the targets at one moment. */
export interface RadarPicture {
  timeMs: number;
  settings: RadarSettings;
  /** The orientation in effect, since course-up needs a course. */
  orientation: RadarSettings['orientation'];
  upBearingDeg: number;
  ownPosition: ResolvedPosition;
  ownHeadingDeg: number | null;
  ownVelocityKn: PlaneVector | null;
  /** Only with a live source does an empty scope mean that no vessel is reporting. */
  liveSources: TargetSource[];
  /** By descending risk. Empty without own position. */
  targets: TrackedTarget[];
  /** The vessels and beacons within the selected range. */
  targetCount: number;
  ownEchoCandidate: TrackedTarget | undefined;
  distressSignals: DistressSignal[];
}

function getOwnMotion({ fix, position }: ResolvedPosition, nowMs: number): MotionReport | null {
  if (fix) return { ...fix, reportedAtMs: fix.timeMs };
  return position && { ...position, sogKn: null, cogDeg: null, reportedAtMs: nowMs };
}

export function countTargets(targets: readonly TrackedTarget[], maxRangeNm: number): number {
  return targets.filter(
    ({ rangeNm, risk }) => rangeNm <= maxRangeNm && risk !== 'aid' && risk !== 'ownShip',
  ).length;
}

export function readRadarPicture(
  { getState, targetTable }: AppStore,
  services: Services,
  isFeedLive: boolean,
  nowMs: number,
  readOwnPosition = createOwnPositionReader(services),
): RadarPicture {
  const state = getState();
  const { radar: settings, shipProfile } = state.preferences;
  const shipData = services.shipData.getSnapshot();
  const isShipLive = shipData.status === 'receiving' && targetTable.hasShipAis(nowMs);
  const liveSources: TargetSource[] = [];
  if (isShipLive) liveSources.push('ship');
  if (isFeedLive) liveSources.push('feed');

  // The feed's copy of the connected transponder is own ship however far it lags. Another vessel
  // with that MMSI is heard by the ship's receiver, and stays a target.
  const transponderMmsi = isShipLive ? shipData.ownMmsi : null;
  // A render's `nowMs` can be minutes old, and the table would backdate every later report to it.
  targetTable.removeExpired(Date.now());
  const allReports = targetTable.listReports(liveSources);
  const reports = transponderMmsi
    ? allReports.filter(({ mmsi, source }) => mmsi !== transponderMmsi || source === 'ship')
    : allReports;

  const ownPosition = resolveOwnPosition(state.positionChoice, readOwnPosition(state, nowMs));
  const ownShip = getOwnMotion(ownPosition, nowMs);
  const ownMmsi = transponderMmsi ?? shipProfile.mmsi;
  const targets = ownShip ? trackTargets(ownShip, reports, { ...settings, ownMmsi }, nowMs) : [];
  const upCourseDeg = settings.orientation === 'courseUp' ? (ownShip?.cogDeg ?? null) : null;
  return {
    timeMs: nowMs,
    settings,
    orientation: upCourseDeg === null ? 'northUp' : 'courseUp',
    upBearingDeg: Math.round(upCourseDeg ?? 0),
    ownPosition,
    ownHeadingDeg: shipData.headingDeg,
    ownVelocityKn: ownShip && getVelocityKn(ownShip),
    liveSources,
    targets,
    targetCount: countTargets(targets, settings.rangeNm),
    ownEchoCandidate:
      ownShip && !transponderMmsi ? findOwnEchoCandidate(targets, ownShip) : undefined,
    distressSignals: targetTable.listDistressSignals(),
  };
}
