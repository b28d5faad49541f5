import {
  getPolarPoint,
  listBearingsDeg,
  type Point,
} from '../../../../components/diagrams/polarGeometry';
import { createRange, getItemAt } from '../../../../domain/arrays';
import { normalizeSignedAngle } from '../../../../domain/geodesy/angles';
import type { Bounds } from '../../../../domain/map/mercator';
import { padNumber } from '../../../../domain/text/formatNumbers';
import { countCoveredSymbols, createBox, isBoxClear } from './layOutCallouts';
import { getOuterRadius, isInsideCanvas, type ScopeView } from './scopeView';

export const SCALE_FONT_SIZE = 11;
export const BEARING_LABEL_STEP_DEG = 30;
/** Half the size of a range ring's label, at the default text size. */
export const RANGE_LABEL_EXTENT = { x: 22, y: 9 };
const BEARING_LABEL_EXTENT = { x: 11, y: 6 };
const BEARING_LABEL_GAP = 4;
const LABEL_BEARINGS_DEG = listBearingsDeg(BEARING_LABEL_STEP_DEG);
/** In order of preference. */
const RANGE_LABEL_ANGLES_DEG = [0, 30, -30, 60, -60, 120, -120, 150, -150, 180];
const COURSE_CLEARANCE_DEG = 25;
/** Includes the part of the canvas that the sheet covers. */
const BOTTOM_MARGIN = 44;

interface RangeRing {
  rangeNm: number;
  /** Null if the label would be cut off. */
  labelPoint: Point | null;
}

/** Lists the rings inside the bearing scale, with their labels in the direction `labelAngleDeg`. */
export function listRangeRings(view: ScopeView, labelAngleDeg: number): RangeRing[] {
  const center = { x: view.centerX, y: view.centerY };
  return createRange(view.isFramed ? view.ringCount : view.ringCount - 1).map(index => {
    const rangeNm = Math.round((index + 1) * view.ringStepNm * 1000) / 1000;
    const point = getPolarPoint(center, rangeNm * view.unitsPerNm, labelAngleDeg);
    const hasRoom =
      isInsideCanvas(point, view, RANGE_LABEL_EXTENT.x) && point.y < view.height - BOTTOM_MARGIN;
    return { rangeNm, labelPoint: hasRoom ? point : null };
  });
}

export function createRangeLabelBox(labelPoint: Point, textScale: number): Bounds {
  return createBox(labelPoint, RANGE_LABEL_EXTENT.x * textScale, RANGE_LABEL_EXTENT.y * textScale);
}

/** Returns a direction for the rings' labels: off own course and the boxes, and on the fewest symbols. */
export function selectRangeLabelAngleDeg(
  view: ScopeView,
  courseDeg: number | null,
  { coveredBoxes, symbolPoints }: { coveredBoxes: Bounds[]; symbolPoints: Point[] },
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

  let best = { angleDeg: getItemAt(anglesDeg, 0), symbolCount: Infinity };
  for (const angleDeg of anglesDeg) {
    const boxes = listRangeRings(view, angleDeg).flatMap(({ labelPoint }) =>
      labelPoint ? createRangeLabelBox(labelPoint, textScale) : [],
    );
    if (boxes.length === 0 || !boxes.every(box => isBoxClear(box, coveredBoxes))) continue;
    const symbolCount = boxes.reduce((sum, box) => sum + countCoveredSymbols(box, symbolPoints), 0);
    if (symbolCount === 0) return angleDeg;
    if (symbolCount < best.symbolCount) best = { angleDeg, symbolCount };
  }
  return best.angleDeg;
}

/** Lists the bearing scale's labels that are on the canvas. */
export function listBearingLabels(view: ScopeView, textScale: number) {
  const radius = getOuterRadius(view) + BEARING_LABEL_GAP;
  const extentX = BEARING_LABEL_EXTENT.x * textScale;
  const extentY = BEARING_LABEL_EXTENT.y * textScale;
  return LABEL_BEARINGS_DEG.flatMap(bearingDeg => {
    const direction = getPolarPoint({ x: 0, y: 0 }, 1, bearingDeg - view.upBearingDeg);
    const distance = radius + Math.abs(direction.x) * extentX + Math.abs(direction.y) * extentY;
    const point = {
      x: view.centerX + direction.x * distance,
      y: view.centerY + direction.y * distance,
    };
    const box = createBox(point, extentX, extentY);
    const text = bearingDeg === 0 ? 'N' : padNumber(bearingDeg, 3);
    return box.left >= 0 && box.right <= view.width ? { x: point.x, y: point.y, text, box } : [];
  });
}
