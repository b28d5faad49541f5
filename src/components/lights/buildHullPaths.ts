import { projectHull } from '../../domain/lights/projectHull';
import type { ViewPoint } from '../../domain/lights/projection';
import type { Vessel } from '../../domain/lights/vessel';
import { MATERIAL_COLORS, SCENE_COLORS, type TimeOfDay } from '../../styles/vesselColors';

/** Paths are in whole centimetres, because integers are the cheapest to format. */
export const PATH_UNITS_PER_M = 100;
const MAX_SHADE_OPACITY = 0.32;

function buildLinePath(points: ViewPoint[]): string {
  const coordinates = points.map(
    ({ rightM, heightM }) =>
      `${Math.round(rightM * PATH_UNITS_PER_M)} ${Math.round(-heightM * PATH_UNITS_PER_M)}`,
  );
  return `M${coordinates.join('L')}`;
}

export function buildHullPaths(vessel: Vessel, bearingDeg: number, timeOfDay: TimeOfDay) {
  const { parts, spars, wires } = projectHull(vessel, bearingDeg);
  return {
    sparPath: spars.map(buildLinePath).join(''),
    wirePath: wires.map(buildLinePath).join(''),
    surfaces: parts.flatMap(({ material, outline, shadedFaces }) => [
      { d: `${buildLinePath(outline)}Z`, fill: MATERIAL_COLORS[material][timeOfDay] },
      ...shadedFaces.map(({ vertices, shade }) => ({
        d: `${buildLinePath(vertices)}Z`,
        fill: SCENE_COLORS[timeOfDay].shade,
        fillOpacity: shade * MAX_SHADE_OPACITY,
      })),
    ]),
  };
}
