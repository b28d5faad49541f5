import { projectHull, type ProjectedMarking } from '../../domain/lights/projectHull';
import type { ViewPoint } from '../../domain/lights/projection';
import type { Vessel } from '../../domain/lights/vessel';
import { MATERIAL_COLORS, SCENE_COLORS, type TimeOfDay } from '../../styles/vesselColors';

/** Paths are in whole millimetres, because integers are the cheapest to format. */
export const PATH_UNITS_PER_M = 1000;
const MAX_SHADE_OPACITY = 0.32;

const convertToUnits = (lengthM: number) => Math.round(lengthM * PATH_UNITS_PER_M);

function buildLinePath(points: ViewPoint[]): string {
  let path = '';
  for (const { rightM, heightM } of points) {
    path += `${path ? 'L' : 'M'}${convertToUnits(rightM)} ${convertToUnits(-heightM)}`;
  }
  return path;
}

/** Heights are never foreshortened, so all dashes of a marking are one stroke of one width. */
function buildMarkingStroke(marking: ProjectedMarking, timeOfDay: TimeOfDay) {
  let d = '';
  for (const { start, end, dashCount } of marking.rows) {
    const pitchM = (end.rightM - start.rightM) / dashCount;
    const firstRightM = start.rightM + (pitchM * (1 - marking.dashFraction)) / 2;
    const dashLength = convertToUnits(pitchM * marking.dashFraction);
    const nextDash = `m${convertToUnits(pitchM) - dashLength} 0h${dashLength}`;
    d += `M${convertToUnits(firstRightM)} ${convertToUnits(-start.heightM)}h${dashLength}`;
    d += nextDash.repeat(dashCount - 1);
  }
  return {
    d,
    fillOpacity: 0,
    stroke: MATERIAL_COLORS[marking.material][timeOfDay],
    strokeWidth: convertToUnits(marking.thicknessM),
    strokeOpacity: marking.opacity,
  };
}

/** `isDetailed` adds the markings, which a distant vessel is too small to show. */
export function buildHullPaths(
  vessel: Vessel,
  bearingDeg: number,
  timeOfDay: TimeOfDay,
  isDetailed = false,
) {
  const { parts, spars, wires } = projectHull(vessel, bearingDeg, isDetailed);
  return {
    sparPath: spars.map(buildLinePath).join(''),
    wirePath: wires.map(buildLinePath).join(''),
    surfaces: parts.flatMap(({ material, outline, shadedFaces, markings }) => [
      { d: `${buildLinePath(outline)}Z`, fill: MATERIAL_COLORS[material][timeOfDay] },
      ...shadedFaces.map(({ vertices, shade }) => ({
        d: `${buildLinePath(vertices)}Z`,
        fill: SCENE_COLORS[timeOfDay].shade,
        fillOpacity: shade * MAX_SHADE_OPACITY,
      })),
      ...markings.map(marking => buildMarkingStroke(marking, timeOfDay)),
    ]),
  };
}
