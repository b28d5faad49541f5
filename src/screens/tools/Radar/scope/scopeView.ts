import type { Point } from '../../../../components/diagrams/polarGeometry';
import type { PictureArea } from '../../../../components/frame/instrumentLayout';
import {
  createRadarProjection,
  type RadarProjection,
} from '../../../../components/radar/radarProjection';
import { computeBounds, type Bounds } from '../../../../domain/map/mercator';
import { roundDownToScaleStep } from '../../../../domain/map/viewport';
import { ZERO_VECTOR, type PlaneVector } from '../../../../domain/radar/planeVector';
import { RANGE_SCALES_NM } from '../../../../domain/radar/radarSettings';
import { advanceOffset } from '../../../../domain/radar/relativeMotion';
import type { TrackedTarget } from '../../../../domain/radar/target';

/** Of own speed and course, above the scope. In a wide picture they stand beside it. */
const READOUT_HEIGHT = 84;
/** A narrower pane has smaller figures, and no room for the MOB button in its header. */
export const MIN_REGULAR_WIDTH = 375;
const SIDE_MARGIN = 14;
const BEARING_LABEL_MARGIN = 22;
/** Keeps a whole symbol below the captions. It is less than the outer ring's margin. */
const CAPTION_CLEARANCE = 16;
export const CORNER_READOUT_SIZE = 116;
/** Of the line of captions at the top of a framed view. */
const CAPTION_HEIGHT = 22;
const FRAME_PADDING = { x: 72, y: 38 };
const MIN_FRAMED_SPAN_NM = 0.25;
/** A CPA that is further ahead is not drawn, because framing it would make both ships one point. */
const MAX_FRAMED_TCPA_MINUTES = 60;
/** A framed view changes in steps, so that the chart does not creep at each update. */
const FRAME_SCALE_STEPS_PER_OCTAVE = 4;
const FRAME_CENTER_STEP = 12;
const MAX_RING_SPACING = 120;

/** The geometry of the scope, in points. It holds only primitives, for a shallow comparison. */
export interface ScopeView {
  width: number;
  height: number;
  /** Above this lie the header and the readings. */
  top: number;
  /** True for a wide picture, whose readings and captions lie in its corners. */
  hasCornerText: boolean;
  /** Own ship's position. */
  centerX: number;
  centerY: number;
  unitsPerNm: number;
  upBearingDeg: number;
  ringStepNm: number;
  ringCount: number;
  /** True if the view is fitted to one target. It then has no outer ring. */
  isFramed: boolean;
}

/** Where both ships will be at the CPA, as offsets from own ship's present position. */
export interface ApproachOffsets {
  ownNm: PlaneVector;
  targetNm: PlaneVector;
}

export function createViewProjection(view: ScopeView): RadarProjection {
  'worklet';
  const center = { x: view.centerX, y: view.centerY };
  return createRadarProjection(1, view.upBearingDeg, center, view.unitsPerNm);
}

export function getOuterRadius({ ringStepNm, ringCount, unitsPerNm }: ScopeView): number {
  'worklet';
  return ringStepNm * ringCount * unitsPerNm;
}

export function computeCornerDistance({ width, height, centerX, centerY }: ScopeView): number {
  return Math.hypot(Math.max(centerX, width - centerX), Math.max(centerY, height - centerY));
}

export function getUncoveredBounds({ width, height, insets }: PictureArea): Bounds {
  return { ...insets, right: width - insets.right, bottom: height - insets.bottom };
}

export function isAreaWide(area: PictureArea): boolean {
  const { left, top, right, bottom } = getUncoveredBounds(area);
  return right - left > bottom - top;
}

export function isInsideCanvas({ x, y }: Point, view: ScopeView, margin = 0): boolean {
  'worklet';
  const { width, height, top } = view;
  return x >= margin && x <= width - margin && y >= top && y <= height - margin;
}

function isInOuterCorner({ x, y }: Point, view: ScopeView): boolean {
  'worklet';
  const { width, height, top, centerX, centerY } = view;
  return (
    Math.max(Math.min(x, width - x), Math.min(y - top, height - y)) < CORNER_READOUT_SIZE &&
    Math.hypot(x - centerX, y - centerY) > getOuterRadius(view) + 1
  );
}

/** A target under a reading or a caption would obscure it, so it is drawn only if it is dangerous. */
export function isTargetDrawn(point: Point, isDangerous: boolean, view: ScopeView): boolean {
  'worklet';
  const isUnderText =
    point.y < view.top + CAPTION_CLEARANCE || (view.hasCornerText && isInOuterCorner(point, view));
  if (!isUnderText) return isInsideCanvas(point, view);
  return isDangerous && isInsideCanvas(point, { ...view, top: 0 });
}

/** Returns the end of a vector, cut where it would run under the captions. `start` is below them. */
export function clipVectorEnd(start: Point, end: Point, view: ScopeView): Point {
  'worklet';
  const minY = view.top + CAPTION_CLEARANCE / 2;
  if (end.y >= minY) return end;
  return { x: start.x + ((end.x - start.x) * (start.y - minY)) / (start.y - end.y), y: minY };
}

export function computeApproachOffsets(
  { approach, offsetNm, velocityKn }: TrackedTarget,
  ownVelocityKn: PlaneVector | null,
): ApproachOffsets | null {
  if (!approach || !velocityKn || !ownVelocityKn) return null;
  const { tcpaMinutes } = approach;
  if (tcpaMinutes < 0 || tcpaMinutes > MAX_FRAMED_TCPA_MINUTES) return null;
  return {
    ownNm: advanceOffset(ZERO_VECTOR, ownVelocityKn, tcpaMinutes),
    targetNm: advanceOffset(offsetNm, velocityKn, tcpaMinutes),
  };
}

/** Centres own ship, with the outer ring at `rangeNm` and as large as fits `area`. */
export function createCenteredView(
  area: PictureArea,
  rangeNm: number,
  upBearingDeg: number,
  textScale = 1,
): ScopeView {
  const { left, top, right, bottom } = getUncoveredBounds(area);
  const scopeTop = top + (isAreaWide(area) ? 0 : READOUT_HEIGHT * textScale);
  const radius = Math.min(
    (right - left) / 2 - SIDE_MARGIN,
    (bottom - scopeTop) / 2 - (BEARING_LABEL_MARGIN * (1 + textScale)) / 2,
  );
  // The shortest range scale is the only one that does not divide by three.
  const ringCount = rangeNm === RANGE_SCALES_NM[0] ? 2 : 3;
  return {
    width: area.width,
    height: area.height,
    top: scopeTop,
    hasCornerText: isAreaWide(area),
    centerX: (left + right) / 2,
    centerY: (scopeTop + bottom) / 2,
    unitsPerNm: Math.max(BEARING_LABEL_MARGIN, radius) / rangeNm,
    upBearingDeg,
    ringStepNm: rangeNm / ringCount,
    ringCount,
    isFramed: false,
  };
}

/** Fits own ship and `offsetsNm` into the uncovered part of `area`. */
export function createFramedView(
  area: PictureArea,
  offsetsNm: readonly PlaneVector[],
  upBearingDeg: number,
): ScopeView {
  const { left, right, bottom } = getUncoveredBounds(area);
  const top = area.insets.top + CAPTION_HEIGHT;
  const rotation = createRadarProjection(1, upBearingDeg, { x: 0, y: 0 }, 1);
  const boundsNm = computeBounds(
    [ZERO_VECTOR, ...offsetsNm].map(offsetNm => rotation.getPoint(offsetNm)),
  );
  const computeScale = (length: number, padding: number, spanNm: number) =>
    Math.max(padding, length - 2 * padding) / Math.max(MIN_FRAMED_SPAN_NM, spanNm);
  const maxUnitsPerNm = Math.min(
    computeScale(right - left, FRAME_PADDING.x, boundsNm.right - boundsNm.left),
    computeScale(bottom - top, FRAME_PADDING.y, boundsNm.bottom - boundsNm.top),
  );
  const stepCount = Math.floor(Math.log2(maxUnitsPerNm) * FRAME_SCALE_STEPS_PER_OCTAVE);
  const unitsPerNm = 2 ** (stepCount / FRAME_SCALE_STEPS_PER_OCTAVE);
  const computeCenter = (middle: number, middleNm: number) =>
    Math.round((middle - middleNm * unitsPerNm) / FRAME_CENTER_STEP) * FRAME_CENTER_STEP;
  const ringStepNm = roundDownToScaleStep(MAX_RING_SPACING / unitsPerNm);
  return {
    width: area.width,
    height: area.height,
    top,
    hasCornerText: false,
    centerX: computeCenter((left + right) / 2, (boundsNm.left + boundsNm.right) / 2),
    centerY: computeCenter((top + bottom) / 2, (boundsNm.top + boundsNm.bottom) / 2),
    unitsPerNm,
    upBearingDeg,
    ringStepNm,
    ringCount: Math.floor(Math.max(area.width, area.height) / (ringStepNm * unitsPerNm)),
    isFramed: true,
  };
}
