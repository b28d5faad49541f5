import { projectLights } from '../../domain/lights/getVisibleLights';
import type { VesselView } from '../../domain/lights/vesselView';
import { SCENE_FRAME } from './sceneFrame';
import { fitVessel, getCanvasPoint } from './vesselPlacement';

/** In canvas units. A lamp is 6.8 units across. */
const MIN_LAMP_SPACING = 10;

/** True if a scene draws two lights of `view` too close together to be counted. */
export function hasMergedLamps({ vessel, bearingDeg, isMakingWay }: VesselView): boolean {
  const placement = fitVessel(vessel, bearingDeg, SCENE_FRAME);
  const lights = projectLights(vessel, bearingDeg, isMakingWay);
  const points = lights.map(light => getCanvasPoint(light, placement));
  return points.some(({ x, y }, index) =>
    points.slice(0, index).some(other => Math.hypot(x - other.x, y - other.y) < MIN_LAMP_SPACING),
  );
}
