import { getReferenceDeg, wrapValue, type Pose } from '../pose';
import { getBearingX, type ViewGeometry } from './viewGeometry';

export const MARKER_SIZE = { width: 56, height: 24 };
export const SCALE_HEIGHT = 40;
const MARKER_GAP = 4;
/** A label this near to a marker would be partly covered. */
const MIN_MARKER_DISTANCE = 44;
/** A label this near to an edge would be cut, so that 190 would read as 90. */
const MIN_EDGE_DISTANCE = 18;

export function getLabelStepDeg({ isMagnified }: ViewGeometry): number {
  'worklet';
  return isMagnified ? 2 : 10;
}

/** The digits of `formatBearing`, which is not a worklet. */
export function formatTapeFigure(bearingDeg: number): string {
  'worklet';
  return String(wrapValue(Math.round(bearingDeg), 360)).padStart(3, '0');
}

/** Keeps a label inside the view, and beside another whose marker is at `avoidedX`. */
export function getMarkerLabelX(
  { leftInset, width }: ViewGeometry,
  x: number,
  avoidedX: number | undefined,
): number {
  'worklet';
  const inset = MARKER_SIZE.width / 2 + MARKER_GAP;
  const limitX = (markerX: number) => Math.max(leftInset + inset, Math.min(markerX, width - inset));
  if (avoidedX === undefined) return limitX(x);
  const spacing = MARKER_SIZE.width + MARKER_GAP;
  return x <= avoidedX
    ? Math.min(limitX(x), limitX(avoidedX) - spacing)
    : Math.max(limitX(x), limitX(avoidedX) + spacing);
}

/** Lists the labels that are whole and clear of the markers. Like `lookDeg`, they are not normalized. */
export function listLabelBearingsDeg(
  geometry: ViewGeometry,
  pose: Pose,
  lookDeg: number,
  targetIndex: number | undefined,
): number[] {
  'worklet';
  const { width, leftInset, pointsPerDeg } = geometry;
  const stepDeg = getLabelStepDeg(geometry);
  const getX = (bearingDeg: number) => getBearingX(geometry, lookDeg, bearingDeg);
  const headingX = getX(pose.own.headingDeg);
  const targetX = targetIndex === undefined ? undefined : getX(getReferenceDeg(pose, targetIndex));
  const markerPositions = [
    getMarkerLabelX(geometry, headingX, targetX),
    getMarkerLabelX(geometry, targetX ?? headingX, undefined),
  ];
  const minDeg = lookDeg + (leftInset + MIN_EDGE_DISTANCE - width / 2) / pointsPerDeg;
  const maxDeg = lookDeg + (width / 2 - MIN_EDGE_DISTANCE) / pointsPerDeg;
  const bearingsDeg: number[] = [];
  for (let index = Math.ceil(minDeg / stepDeg); index * stepDeg <= maxDeg; index++) {
    const x = getX(index * stepDeg);
    if (markerPositions.every(markerX => Math.abs(markerX - x) >= MIN_MARKER_DISTANCE))
      bearingsDeg.push(index * stepDeg);
  }
  return bearingsDeg;
}
