import { projectHull, type ProjectedMarking } from '../../domain/lights/projectHull';
import { createProjector, type ViewPoint } from '../../domain/lights/projection';
import type { Vessel } from '../../domain/lights/vessel';
import { MATERIAL_COLORS, SCENE_COLORS, type TimeOfDay } from '../../styles/vesselColors';
import { createScaleMatrix, type PathShape, type VectorShape } from '../diagrams/vectorShape';
import { buildHoistShape } from '../shapes/buildHoistShape';
import { getCanvasPoint, type VesselPlacement } from './vesselPlacement';

/** Paths are in whole millimetres, because integers are the cheapest to format. */
const PATH_UNITS_PER_M = 1000;
const MAX_SHADE_OPACITY = 0.32;
const SPAR_WIDTH = 1.8;
const WIRE_WIDTH = 0.7;
const SILHOUETTE_SPAR_WIDTH = 2;

export interface HullView {
  vessel: Vessel;
  bearingDeg: number;
  placement: VesselPlacement;
  /** Adds windows, rails and other markings, for a picture that is large enough to show them. */
  isDetailed?: boolean;
}

const convertToUnits = (lengthM: number) => Math.round(lengthM * PATH_UNITS_PER_M);

function buildLinePath(points: ViewPoint[]): string {
  let path = '';
  for (const { rightM, heightM } of points) {
    path += `${path ? 'L' : 'M'}${convertToUnits(rightM)} ${convertToUnits(-heightM)}`;
  }
  return path;
}

/** Heights are never foreshortened, so all dashes of a marking are one stroke of one width. */
function buildMarkingStroke(marking: ProjectedMarking, timeOfDay: TimeOfDay): PathShape {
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
    stroke: MATERIAL_COLORS[marking.material][timeOfDay],
    strokeWidth: convertToUnits(marking.thicknessM),
    strokeOpacity: marking.opacity,
  };
}

/** Returns a vessel's hull, tow and rigging seen from `bearingDeg`. */
export function buildHullShape(view: HullView, timeOfDay: TimeOfDay): VectorShape {
  const { vessel, bearingDeg, placement, isDetailed } = view;
  const { parts, spars, wires } = projectHull(vessel, bearingDeg, isDetailed);
  const { spar: stroke, shade: shadeColor } = SCENE_COLORS[timeOfDay];
  const scale = placement.unitsPerM / PATH_UNITS_PER_M;
  const shapes: PathShape[] = [
    { d: wires.map(buildLinePath).join(''), stroke, strokeWidth: WIRE_WIDTH / scale },
    { d: spars.map(buildLinePath).join(''), stroke, strokeWidth: SPAR_WIDTH / scale },
  ];
  for (const { material, outline, shadedFaces, markings } of parts) {
    shapes.push({ d: `${buildLinePath(outline)}Z`, fill: MATERIAL_COLORS[material][timeOfDay] });
    for (const { vertices, shade } of shadedFaces) {
      const fillOpacity = shade * MAX_SHADE_OPACITY;
      shapes.push({ d: `${buildLinePath(vertices)}Z`, fill: shadeColor, fillOpacity });
    }
    for (const marking of markings) shapes.push(buildMarkingStroke(marking, timeOfDay));
  }
  return { transform: createScaleMatrix(scale, placement), shapes };
}

/** Returns the hull and the spars in one `color`. */
export function buildSilhouetteShape({ vessel, bearingDeg, placement }: HullView, color: string) {
  const { parts, spars } = projectHull(vessel, bearingDeg);
  const scale = placement.unitsPerM / PATH_UNITS_PER_M;
  const strokeWidth = SILHOUETTE_SPAR_WIDTH / scale;
  const shapes: PathShape[] = [
    { d: spars.map(buildLinePath).join(''), stroke: color, strokeWidth },
    // Every outline has the same winding, so one path fills their union.
    { d: parts.map(({ outline }) => `${buildLinePath(outline)}Z`).join(''), fill: color },
  ];
  return { transform: createScaleMatrix(scale, placement), shapes };
}

/** Returns a vessel in daylight with its day shapes. */
export function listDayVesselShapes(view: HullView): VectorShape[] {
  const { vessel, bearingDeg, placement } = view;
  const projectPoint = createProjector(bearingDeg);
  const diameter = vessel.hull.shapeDiameterM * placement.unitsPerM;
  const hoistShapes = vessel.hoists.map(hoist =>
    buildHoistShape(hoist.forms, getCanvasPoint(projectPoint(hoist), placement), diameter),
  );
  return [buildHullShape(view, 'day'), ...hoistShapes];
}
