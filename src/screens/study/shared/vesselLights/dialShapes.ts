import { buildLinePath } from '../../../../components/diagrams/buildLinePath';
import { buildHullPlanShape } from '../../../../components/diagrams/hullPlan';
import {
  buildCirclePath,
  buildRingSectorPath,
  getPolarPoint,
} from '../../../../components/diagrams/polarGeometry';
import { createScaleMatrix, type PathShape } from '../../../../components/diagrams/vectorShape';
import type { SectorArc } from '../../../../components/lights/sectorArcs';
import { toRadians } from '../../../../domain/geodesy/angles';
import type { Colors } from '../../../../styles/colors';
import { NAVIGATION_LIGHT_COLORS } from '../../../../styles/vesselColors';

export const DIAL_SIZE = 232;
export const DIAL_CENTER = { x: DIAL_SIZE / 2, y: DIAL_SIZE / 2 };
const SCALE_RADIUS = 77;
const OBSERVER_ORBIT_RADIUS = 80;
export const FACE_RADIUS = 86;
const VESSEL_LENGTH = 40;
/** The pupil is wound against the outline, which leaves it unfilled. */
const EYE_PATH = 'M-7 0Q0 -9 7 0Q0 9 -7 0ZM-2.4 0a2.4 2.4 0 0 0 4.8 0a2.4 2.4 0 0 0 -4.8 0Z';

/** Thickness as well as brightness marks an arc in sight. */
const ARC_STYLES = {
  inSight: { thickness: 4.4, edgeOpacity: 1, wedgeOpacity: 0.32 },
  outOfSight: { thickness: 2.2, edgeOpacity: 0.75, wedgeOpacity: 0.14 },
};

/** Draws the ticks as the dashes of a thick circle. */
function buildTickShape(stepDeg: number, length: number, stroke: string): PathShape {
  const radius = SCALE_RADIUS + length / 2;
  const pitch = toRadians(stepDeg) * radius;
  return {
    d: buildCirclePath(DIAL_CENTER, radius),
    stroke,
    strokeOpacity: 0.7,
    strokeWidth: length,
    strokeDasharray: [0.5, pitch - 1, 0.5, 0],
  };
}

export function listFaceShapes({ card, onSlateMuted }: Colors): PathShape[] {
  return [
    { d: buildCirclePath(DIAL_CENTER, FACE_RADIUS), fill: card },
    buildTickShape(5, 3, onSlateMuted),
    buildTickShape(30, 7, onSlateMuted),
  ];
}

export function listArcShapes(
  { light, radius, isAllRound }: SectorArc,
  isInSight: boolean,
): PathShape[] {
  const color = NAVIGATION_LIGHT_COLORS[light.color];
  const { thickness, edgeOpacity, wedgeOpacity } = ARC_STYLES[isInSight ? 'inSight' : 'outOfSight'];
  if (isAllRound)
    return [{ d: buildCirclePath(DIAL_CENTER, radius), stroke: color, strokeWidth: thickness }];
  const buildPath = (innerRadius: number) =>
    buildRingSectorPath(DIAL_CENTER, innerRadius, radius, light.arcStartDeg, light.arcEndDeg);
  const fillOpacity = light.color === 'white' ? wedgeOpacity / 4 : wedgeOpacity;
  return [
    { d: buildPath(0), fill: color, fillOpacity },
    { d: buildPath(radius - thickness), fill: color, fillOpacity: edgeOpacity },
  ];
}

/** Returns the observer's eye, the line of sight and the vessel. */
export function listObserverShapes(
  bearingDeg: number,
  { accent, slate, onSlate }: Colors,
): PathShape[] {
  const eye = getPolarPoint(DIAL_CENTER, OBSERVER_ORBIT_RADIUS, bearingDeg);
  return [
    {
      d: buildLinePath([DIAL_CENTER, eye]),
      stroke: accent,
      strokeWidth: 1.5,
      strokeDasharray: [3, 3],
    },
    { d: buildCirclePath(eye, 12), fill: accent, stroke: onSlate, strokeWidth: 1.5 },
    { d: EYE_PATH, transform: createScaleMatrix(1, eye), fill: slate },
    buildHullPlanShape(DIAL_CENTER, VESSEL_LENGTH, onSlate),
  ];
}
