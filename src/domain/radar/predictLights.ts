import { normalizeBearing } from '../geodesy/angles';
import { getExhibitedLights, hasMakingWayLights } from '../lights/getVisibleLights';
import { FULL_CIRCLE_DEG, getArcWidthDeg } from '../lights/light';
import type { Vessel } from '../lights/vessel';
import { isNearSectorLimit } from '../lights/vesselView';
import {
  getNavigationStatus,
  getShipType,
  type NavigationStatus,
  type ShipType,
} from '../nmea/aisCodes';
import {
  selectLightConfigurations,
  type ConfigurationNote,
  type LightConfiguration,
} from './lightConfigurations';
import { getDirectionDeg, type PlaneVector } from './planeVector';
import { MIN_SPEED_KN, type AisReport } from './target';

/** Faster than a vessel swings or drags at anchor. */
const MAX_STATIONARY_SPEED_KN = 3;
/** Below this speed, current and leeway make the course no estimate of the heading. */
const MIN_SPEED_FOR_HEADING_KN = 3;
const STATIONARY_STATUSES: NavigationStatus[] = ['atAnchor', 'moored', 'aground'];
const POWER_DRIVEN_TYPES: (ShipType | null)[] = [
  'cargo',
  'tanker',
  'tug',
  'highSpeed',
  'dredger',
  'pilot',
];

type LightsNote =
  | ConfigurationNote
  | 'statusUnknown'
  | 'statusContradicted'
  | 'headingUnknown'
  | 'headingFromCourse'
  | 'makingWay'
  | 'stopped'
  | 'speedUnknown'
  | 'nearSectorLimit';

export interface LightsPrediction {
  /** The alternatives that the report allows, or none. Each `id` is that of its Study page. */
  vessels: Vessel[];
  /** Own ship's bearing from the target, in whole degrees from its bow. Null without a heading. */
  aspectDeg: number | null;
  isMakingWay: boolean;
  /** What the prediction assumes or cannot know. */
  notes: LightsNote[];
}

/** Returns own ship's bearing from the bow of the target at `offsetNm`, in whole degrees. */
export function computeAspectDeg(report: AisReport, offsetNm: PlaneVector): number | null {
  const isCourseUsable = (report.sogKn ?? 0) >= MIN_SPEED_FOR_HEADING_KN;
  const headingDeg = report.headingDeg ?? (isCourseUsable ? report.cogDeg : null);
  if (headingDeg === null) return null;
  return normalizeBearing(Math.round(getDirectionDeg(offsetNm) + 180 - headingDeg));
}

function isStatusContradicted(status: NavigationStatus, report: AisReport): boolean {
  if (status === 'sailing') return POWER_DRIVEN_TYPES.includes(getShipType(report));
  return STATIONARY_STATUSES.includes(status) && (report.sogKn ?? 0) > MAX_STATIONARY_SPEED_KN;
}

function applyConfiguration(vessel: Vessel, { omittedLight, studyId }: LightConfiguration): Vessel {
  const mastheadLights = vessel.lights.filter(light => light.kind === 'masthead');
  const foremostM = Math.max(...mastheadLights.map(light => light.forwardM));
  const lights = vessel.lights.filter(({ kind, forwardM }) =>
    omittedLight === 'afterMasthead'
      ? kind !== 'masthead' || forwardM === foremostM
      : kind !== omittedLight,
  );
  return { ...vessel, id: studyId ?? vessel.id, lights };
}

/** Returns `vessel` with only the lights that show on every bearing, or nothing if it has none. */
function keepAllRoundLights(vessel: Vessel, isMakingWay: boolean): Vessel[] {
  const lights = getExhibitedLights(vessel, isMakingWay).filter(
    light => getArcWidthDeg(light) === FULL_CIRCLE_DEG,
  );
  return lights.length > 0 ? [{ ...vessel, lights }] : [];
}

function getWayNote({ sogKn }: AisReport, isMakingWay: boolean): LightsNote {
  if (sogKn === null) return 'speedUnknown';
  return isMakingWay ? 'makingWay' : 'stopped';
}

/** Returns the lights that the Rules give a vessel with the status and length in `report`. */
export function predictLights(
  report: AisReport,
  aspectDeg: number | null,
  getVessel: (vesselId: string) => Vessel,
): LightsPrediction {
  const status = getNavigationStatus(report);
  const isMakingWay = (report.sogKn ?? 0) >= MIN_SPEED_KN;
  const view = { aspectDeg, isMakingWay };
  if (!status) return { ...view, vessels: [], notes: ['statusUnknown'] };
  if (isStatusContradicted(status, report)) {
    return { ...view, vessels: [], notes: ['statusContradicted'] };
  }

  const lengthM = report.isMmsiShared ? null : (report.lengthM ?? null);
  const selection = selectLightConfigurations(status, lengthM, getShipType(report));
  const notes: LightsNote[] = [...selection.notes];
  const vessels = selection.configurations.map(configuration =>
    applyConfiguration(getVessel(configuration.vesselId), configuration),
  );
  if (vessels.length === 0) return { ...view, vessels, notes };
  if (vessels.some(hasMakingWayLights)) notes.push(getWayNote(report, isMakingWay));
  if (aspectDeg === null) {
    const allRoundVessels = vessels.flatMap(vessel => keepAllRoundLights(vessel, isMakingWay));
    return { ...view, vessels: allRoundVessels, notes: ['headingUnknown', ...notes] };
  }

  if (report.headingDeg === null) notes.push('headingFromCourse');
  if (vessels.some(vessel => isNearSectorLimit({ vessel, bearingDeg: aspectDeg, isMakingWay }))) {
    notes.push('nearSectorLimit');
  }
  return { ...view, vessels, notes };
}
