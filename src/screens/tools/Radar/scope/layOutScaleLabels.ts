import {
  getPolarPoint,
  listBearingsDeg,
  type Point,
} from '../../../../components/diagrams/polarGeometry';
import { createRange, getItemAt } from '../../../../domain/arrays';
import { normalizeSignedAngle } from '../../../../domain/geodesy/angles';
import type { Bounds } from '../../../../domain/map/mercator';
import { roundDecimal } from '../../../../domain/text/formatNumbers';
import { areOverlapping, createBox } from './layOutCallouts';
import { getOuterRadius, isInsideCanvas, type ScopeView } from './scopeView';

export const BEARING_LABEL_STEP_DEG = 30;
/** Half the size of a range ring's label, at the default text size. */
export const RANGE_LABEL_EXTENT = { x: 22, y: 9 };
const BEARING_LABEL_EXTENT = { x: 12, y: 6 };
const BEARING_LABEL_OFFSET = 13;
const LABEL_BEARINGS_DEG = listBearingsDeg(BEARING_LABEL_STEP_DEG);
/** In order of preference. */
const RANGE_LABEL_ANGLES_DEG = [0, 30, -30, 60, -60, 120, -120, 150, -150, 180];
const COURSE_CLEARANCE_DEG = 25;
/** At the bottom of a framed view, with the part that the sheet covers. */
const CAPTION_HEIGHT = 56;

interface RangeRing {
  rangeNm: number;
  /** Null if the label would be cut off. */
  labelPoint: Point | null;
}

/** Lists the rings inside the bearing scale, with their labels in the direction `labelAngleDeg`. */
export function listRangeRings(view: ScopeView, labelAngleDeg: number): RangeRing[] {
  const center = { x: view.centerX, y: view.centerY };
  return createRange(view.isFramed ? view.ringCount : view.ringCount - 1).map(index => {
    const rangeNm = roundDecimal((index + 1) * view.ringStepNm, 3);
    const point = getPolarPoint(center, rangeNm * view.unitsPerNm, labelAngleDeg);
    const hasRoom =
      isInsideCanvas(point, view, RANGE_LABEL_EXTENT.x) && point.y < view.height - CAPTION_HEIGHT;
    return { rangeNm, labelPoint: hasRoom ? point : null };
  });
}

/** Returns a direction for the rings' labels: off own course and, if possible, off the boxes. */
export function selectRangeLabelAngleDeg(
  view: ScopeView,
  courseDeg: number | null,
  { coveredBoxes, symbolBoxes }: Record<'coveredBoxes' | 'symbolBoxes', readonly Bounds[]>,
  textScale: number,
): number {
  const isUpperHalf = view.isFramed && view.centerY < view.height / 2;
  const anglesDeg = RANGE_LABEL_ANGLES_DEG.map(
    angleDeg => angleDeg + (isUpperHalf ? 180 : 0),
  ).filter(
    angleDeg =>
      courseDeg === null ||
      Math.abs(normalizeSignedAngle(angleDeg + view.upBearingDeg - courseDeg)) >=
        COURSE_CLEARANCE_DEG,
  );

  const { x, y } = RANGE_LABEL_EXTENT;
  let uncoveredAngleDeg;
  for (const angleDeg of anglesDeg) {
    const boxes = listRangeRings(view, angleDeg).flatMap(({ labelPoint }) =>
      labelPoint ? createBox(labelPoint, x * textScale, y * textScale) : [],
    );
    const isOnLabel = (other: Bounds) => boxes.some(box => areOverlapping(box, other));
    if (boxes.length === 0 || coveredBoxes.some(isOnLabel)) continue;
    if (!symbolBoxes.some(isOnLabel)) return angleDeg;
    uncoveredAngleDeg ??= angleDeg;
  }
  return uncoveredAngleDeg ?? getItemAt(anglesDeg, 0);
}

/** Lists the bearing scale's labels that are on the canvas and outside `coveredBoxes`. */
export function listBearingLabels(view: ScopeView, coveredBoxes: readonly Bounds[]) {
  const center = { x: view.centerX, y: view.centerY };
  const radius = getOuterRadius(view) + BEARING_LABEL_OFFSET;
  return LABEL_BEARINGS_DEG.flatMap(bearingDeg => {
    const point = getPolarPoint(center, radius, bearingDeg - view.upBearingDeg);
    const box = createBox(point, BEARING_LABEL_EXTENT.x, BEARING_LABEL_EXTENT.y);
    const isShown =
      isInsideCanvas(point, view, BEARING_LABEL_EXTENT.x) &&
      !coveredBoxes.some(other => areOverlapping(box, other));
    return isShown ? { bearingDeg, point } : [];
  });
}
