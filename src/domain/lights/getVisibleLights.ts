import { isBearingInArc, type Light } from './light';
import { compareDepths, createProjector, type ViewPoint } from './projection';
import type { VesselRecord } from './vessel';

export type LitVessel = Pick<VesselRecord, 'lights'>;

export interface ProjectedLight extends ViewPoint {
  light: Light;
}

export function hasMakingWayLights(vessel: LitVessel): boolean {
  return vessel.lights.some(light => light.isMakingWayOnly);
}

export function getExhibitedLights(vessel: LitVessel, isMakingWay: boolean): Light[] {
  return vessel.lights.filter(light => isMakingWay || !light.isMakingWayOnly);
}

/** `bearingDeg` is the observer's bearing from the vessel, clockwise from its bow. */
export function getVisibleLights(
  vessel: LitVessel,
  bearingDeg: number,
  isMakingWay = true,
): Light[] {
  return getExhibitedLights(vessel, isMakingWay).filter(light => isBearingInArc(light, bearingDeg));
}

/** Returns the visible lights where the observer sees them, the farthest first. */
export function projectLights(
  vessel: LitVessel,
  bearingDeg: number,
  isMakingWay = true,
): ProjectedLight[] {
  const projectPoint = createProjector(bearingDeg);
  return getVisibleLights(vessel, bearingDeg, isMakingWay)
    .map(light => ({ ...projectPoint(light), light }))
    .sort(compareDepths);
}
