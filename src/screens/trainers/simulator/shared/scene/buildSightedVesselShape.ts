import {
  createScaleMatrix,
  ORIGIN,
  type PathShape,
  type VectorShape,
} from '../../../../../components/diagrams/vectorShape';
import {
  buildSilhouetteShape,
  listDayVesselShapes,
  type HullView,
} from '../../../../../components/lights/hullShapes';
import { listBeamShapes, listLampShapes } from '../../../../../components/lights/lightShapes';
import { fitVessel, getCanvasPoint } from '../../../../../components/lights/vesselPlacement';
import { FOG_VISIBILITY_NM } from '../../../../../domain/encounters/perception';
import type { Visibility } from '../../../../../domain/encounters/scenario';
import type { Sighting } from '../../../../../domain/encounters/sightings';
import { toRadians } from '../../../../../domain/geodesy/angles';
import { projectLights } from '../../../../../domain/lights/getVisibleLights';
import { SEASCAPE_COLORS } from '../../../../../styles/bridgeColors';
import { NAVIGATION_LIGHT_COLORS } from '../../../../../styles/vesselColors';
import { buildGlitterPath, buildWaveletPath } from './scenePaths';

const HULL_REFLECTION_OPACITY = 0.3;
const LIGHT_REFLECTION_PATH = buildGlitterPath(9, 42, 22);
/** Beyond this range at night, sails are not drawn, since they would show the tack: Rule 12(a)(iii). */
const NIGHT_SAIL_RANGE_NM = 0.3;
const NIGHT_SILHOUETTE_RANGE_NM = 9;
const MIN_LAMP_RADIUS = 1.25;
const MAX_LAMP_RADIUS = 2.7;

function getHullOpacity({ vessel, rangeNm }: Sighting, visibility: Visibility): number {
  if (visibility === 'day') return 1;
  const nightRangeNm = vessel.group === 'sailing' ? NIGHT_SAIL_RANGE_NM : NIGHT_SILHOUETTE_RANGE_NM;
  return Math.max(
    1 - (rangeNm / (visibility === 'fog' ? FOG_VISIBILITY_NM : nightRangeNm)) ** 2,
    0,
  );
}

interface SightedVessel {
  sighting: Sighting;
  visibility: Visibility;
  /** The box that the vessel fits at a `scale` of 1. */
  maxSize: { width: number; height: number };
  scale: number;
  /** The time within the period of the flashing lights. Without it, all are lit. */
  phaseMs?: number;
}

function buildFoamPath({ vessel: { hull }, bearingDeg, placement }: HullView): string {
  const { x, unitsPerM } = placement;
  const bowOffset = (hull.lengthM / 2) * unitsPerM * Math.sin(toRadians(bearingDeg));
  return (
    buildWaveletPath(x + bowOffset * 0.8, 0, hull.breadthM * unitsPerM * 1.4, 5) +
    buildWaveletPath(x - bowOffset * 0.2, 1, Math.abs(bowOffset) * 2.1, 2.5)
  );
}

/** Returns the hull with its reflection and its foam, or only the part above the horizon. */
function buildBodyShape(
  { sighting, visibility, maxSize }: SightedVessel,
  view: HullView,
): VectorShape {
  const { trough, foam } = SEASCAPE_COLORS[visibility];
  const { width, height } = maxSize;
  const isHullDown = sighting.hiddenHeightM > 0;
  const silhouette = buildSilhouetteShape(view, trough);
  const shapes: VectorShape[] = visibility === 'night' ? [silhouette] : listDayVesselShapes(view);
  if (!isHullDown) {
    const { transform, shapes: paths } = silhouette;
    const fading = { fillOpacity: HULL_REFLECTION_OPACITY, strokeOpacity: HULL_REFLECTION_OPACITY };
    const reflection = { transform, shapes: paths.map(path => ({ ...path, ...fading })) };
    shapes.unshift({ transform: [1, 0, 0, -0.3, 0, 0], shapes: [reflection] });
    if (sighting.isMakingWay) shapes.push({ d: buildFoamPath(view), fill: foam, fillOpacity: 0.8 });
  }
  const bottomY = isHullDown ? 0 : height;
  return {
    opacity: getHullOpacity(sighting, visibility),
    clipRect: { x: -width, y: -2 * height, width: 2 * width, height: 2 * height + bottomY },
    shapes,
  };
}

function listNightShapes({ sighting, scale, phaseMs }: SightedVessel, view: HullView): PathShape[] {
  const { vessel, aspectDeg, isMakingWay } = sighting;
  const { illumination } = vessel;
  const reflections = projectLights(vessel, aspectDeg, isMakingWay)
    .filter(({ light }) => !light.flash)
    .map((point): PathShape => ({
      d: LIGHT_REFLECTION_PATH,
      fill: NAVIGATION_LIGHT_COLORS[point.light.color],
      fillOpacity: 0.6,
      transform: [0.7 / scale, 0, 0, 0.9 / scale, getCanvasPoint(point, view.placement).x, 2],
    }));
  const lampRadius = MIN_LAMP_RADIUS / scale + MAX_LAMP_RADIUS - MIN_LAMP_RADIUS;
  return reflections.concat(
    illumination ? listBeamShapes({ ...view, illumination }) : [],
    listLampShapes({ ...view, isMakingWay, lampRadius }, phaseMs),
  );
}

/** Returns a vessel and its reflection, with the origin on the waterline. */
export function buildSightedVesselShape(sightedVessel: SightedVessel): VectorShape {
  const { sighting, visibility, maxSize, scale } = sightedVessel;
  const { vessel, aspectDeg, hiddenHeightM } = sighting;
  const fit = fitVessel(vessel, aspectDeg, { centerX: 0, waterlineY: 0, ...maxSize });
  const placement = { ...fit, y: hiddenHeightM * fit.unitsPerM };
  const view = { vessel, bearingDeg: aspectDeg, placement };
  const lights = visibility === 'night' ? listNightShapes(sightedVessel, view) : [];
  // The group is scaled as a whole, so that the rigging thins with distance.
  return {
    transform: createScaleMatrix(scale, ORIGIN),
    shapes: [buildBodyShape(sightedVessel, view), ...lights],
  };
}
