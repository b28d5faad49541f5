import { createRange, groupItems } from '../arrays';
import { normalizeBearing, normalizeSignedAngle } from '../geodesy/angles';
import { getExhibitedLights, getVisibleLights, hasMakingWayLights } from './getVisibleLights';
import { FULL_CIRCLE_DEG, getArcWidthDeg, type Light } from './light';
import { getLightPattern } from './lightPattern';
import type { Vessel } from './vessel';

const SECTOR_MARGIN_DEG = 5;
const BEARING_STEP_DEG = 10;

/** One vessel as one observer sees it at night. */
export interface VesselView {
  vessel: Vessel;
  bearingDeg: number;
  isMakingWay: boolean;
}

export function listVesselViews(vessel: Vessel): VesselView[] {
  return (hasMakingWayLights(vessel) ? [true, false] : [true]).flatMap(isMakingWay =>
    createRange(FULL_CIRCLE_DEG / BEARING_STEP_DEG).map(index => ({
      vessel,
      bearingDeg: index * BEARING_STEP_DEG,
      isMakingWay,
    })),
  );
}

/** Groups the views of `vessel` between its sector limits, so each group shows one set of lights. */
export function groupViewsBySector(vessel: Vessel): VesselView[][] {
  const limitsDeg = [
    ...new Set(
      vessel.lights.flatMap(light => [light.arcStartDeg, light.arcEndDeg]).map(normalizeBearing),
    ),
  ];
  const sectors = groupItems(listVesselViews(vessel), ({ bearingDeg, isMakingWay }) => {
    let sectorIndex = 0;
    for (const limitDeg of limitsDeg) sectorIndex += Math.sign(bearingDeg - limitDeg);
    return 2 * sectorIndex + Number(isMakingWay);
  });
  return [...sectors.values()];
}

/** True within 5° of a sector limit, where a real light fades. Dead ahead is well defined. */
export function isNearSectorLimit({ vessel, bearingDeg, isMakingWay }: VesselView): boolean {
  if (bearingDeg === 0) return false;
  return getExhibitedLights(vessel, isMakingWay)
    .filter(light => getArcWidthDeg(light) < FULL_CIRCLE_DEG)
    .flatMap(light => [light.arcStartDeg, light.arcEndDeg])
    .some(limitDeg => Math.abs(normalizeSignedAngle(bearingDeg - limitDeg)) <= SECTOR_MARGIN_DEG);
}

export function listViewLights({ vessel, bearingDeg, isMakingWay }: VesselView): Light[] {
  return getVisibleLights(vessel, bearingDeg, isMakingWay);
}

/** Equal for the same number of `lights` of each colour, however arranged. */
export function getColorKey(lights: readonly Light[]): string {
  return lights
    .map(({ color, flash }) => (flash ? `flashing ${color}` : color))
    .sort()
    .join();
}

/** Equal for views that an observer cannot tell apart. */
export function getPatternKey({ vessel, bearingDeg, isMakingWay }: VesselView): string {
  return JSON.stringify([
    getLightPattern(vessel, bearingDeg, isMakingWay),
    vessel.illumination?.kind,
  ]);
}
