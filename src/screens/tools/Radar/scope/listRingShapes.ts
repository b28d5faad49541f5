import { lruMemoize } from '@reduxjs/toolkit';
import {
  getPolarPoint,
  listBearingsDeg,
  type Point,
} from '../../../../components/diagrams/polarGeometry';
import { createRotationMatrix, type PathShape } from '../../../../components/diagrams/vectorShape';
import { toDegrees } from '../../../../domain/geodesy/angles';
import type { RadarColors } from '../../../../styles/radarColors';
import { buildCirclePath, formatPoint } from './buildTargetLayers';
import { BEARING_LABEL_STEP_DEG, listRangeRings, RANGE_LABEL_EXTENT } from './layOutScaleLabels';
import { getOuterRadius, type ScopeView } from './scopeView';

const TICK_STEP_DEG = 5;
const TICK_LENGTHS = { minor: 4, major: 9 };
const MAX_HALF_GAP_DEG = 80;

/** The ring is broken where it would strike through its label. */
function buildBrokenRingPath(
  center: Point,
  radius: number,
  labelAngleDeg: number,
  textScale: number,
): string {
  const direction = getPolarPoint({ x: 0, y: 0 }, textScale, labelAngleDeg);
  const halfGap = Math.hypot(
    direction.y * RANGE_LABEL_EXTENT.x,
    direction.x * RANGE_LABEL_EXTENT.y,
  );
  const halfGapDeg = Math.min(MAX_HALF_GAP_DEG, toDegrees(halfGap / radius));
  const start = getPolarPoint(center, radius, labelAngleDeg + halfGapDeg);
  const end = getPolarPoint(center, radius, labelAngleDeg - halfGapDeg);
  // Rounding the close ends of so long an arc would move its centre.
  return `M${start.x} ${start.y}A${radius} ${radius} 0 1 1 ${end.x} ${end.y}`;
}

/** The ring and its bearing ticks, around the origin. */
const getOuterRingPath = lruMemoize((radius: number) => {
  const tickPaths = listBearingsDeg(TICK_STEP_DEG).map(bearingDeg => {
    const length = TICK_LENGTHS[bearingDeg % BEARING_LABEL_STEP_DEG === 0 ? 'major' : 'minor'];
    const formatEnd = (endRadius: number) =>
      formatPoint(getPolarPoint({ x: 0, y: 0 }, endRadius, bearingDeg));
    return `M${formatEnd(radius)}L${formatEnd(radius - length)}`;
  });
  return `M0 0${buildCirclePath(radius)}${tickPaths.join('')}`;
});

/** The range rings, labelled towards `labelAngleDeg`, and the bearing ticks unless `view` is framed. */
export function listRingShapes(
  view: ScopeView,
  labelAngleDeg: number,
  textScale: number,
  colors: RadarColors,
): PathShape[] {
  const center = { x: view.centerX, y: view.centerY };
  const ringPaths = listRangeRings(view, labelAngleDeg).map(({ rangeNm, labelPoint }) => {
    const radius = rangeNm * view.unitsPerNm;
    return labelPoint
      ? buildBrokenRingPath(center, radius, labelAngleDeg, textScale)
      : `M${formatPoint(center)}${buildCirclePath(radius)}`;
  });
  const innerRings = { d: ringPaths.join(''), stroke: colors.ring, strokeOpacity: 0.45 };
  if (view.isFramed) return [innerRings];
  const outerRing = {
    d: getOuterRingPath(Math.round(getOuterRadius(view) * 10) / 10),
    transform: createRotationMatrix(-view.upBearingDeg, center),
    stroke: colors.scale,
    strokeOpacity: 0.55,
  };
  return [innerRings, outerRing];
}
