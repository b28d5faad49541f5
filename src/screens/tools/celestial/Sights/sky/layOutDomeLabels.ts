import { estimateLabelSize } from '../../../../../components/construction/findCheapestPlacement';
import type { SizedLabel } from '../../../../../components/diagrams/layOutLabels';
import type { Point } from '../../../../../components/diagrams/polarGeometry';

const LABEL_WRAP_WIDTH = 160;
/** Right, left, above and below a marker, in order of preference. */
const SIDES = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [0.7, -1],
  [-0.7, -1],
  [0.7, 1],
  [-0.7, 1],
] as const;
const MARKER_GAP = 4;
/** Closer names on one line read as one. */
const LABEL_GAP = 8;
/** Allows for the ascenders and descenders of Arabic. */
const HEIGHT_SCALE = 1.25;

export interface DomeMarker extends Point {
  markerRadius: number;
}

type LabelText = Omit<SizedLabel, 'x' | 'y' | 'width'>;

/** A marker and its name. With an empty `text`, it only keeps labels away. */
export type NamedMarker = DomeMarker & LabelText;

/** A label that is centred on the first of `points` that is free. */
export type ScaleLabel = LabelText & { points: Point[] };

interface CenteredBox extends Point {
  width: number;
  height: number;
}

function areOverlapping(first: CenteredBox, second: CenteredBox): boolean {
  return (
    Math.abs(first.y - second.y) * 2 < first.height + second.height &&
    Math.abs(first.x - second.x) * 2 < first.width + second.width
  );
}

function getMarkerBox({ x, y, markerRadius }: DomeMarker): CenteredBox {
  return { x, y, width: 2 * markerRadius, height: 2 * markerRadius };
}

function createLabel({ text, color, fontSize, weight }: LabelText, { x, y }: Point): SizedLabel {
  return { text, color, fontSize, weight, x, y, width: LABEL_WRAP_WIDTH };
}

function getLabelBox(label: LabelText, { x, y }: Point): CenteredBox {
  const { width, height } = estimateLabelSize(label.text, label.fontSize);
  return { x, y, width, height: height * HEIGHT_SCALE };
}

function listPlacements(marker: NamedMarker): CenteredBox[] {
  const { x, y, width, height } = getLabelBox(marker, marker);
  const distance = marker.markerRadius + MARKER_GAP;
  return SIDES.map(([right, down]) => ({
    x: x + right * (distance + width / 2),
    y: y + down * (distance + height / 2),
    width,
    height,
  }));
}

/** Weighs each overlapped obstacle by its area, so that a faint star costs less than a bright one. */
function findLeastCovering(boxes: readonly CenteredBox[], obstacles: readonly CenteredBox[]) {
  const costs = boxes.map(box =>
    obstacles
      .filter(obstacle => areOverlapping(box, obstacle))
      .reduce((sum, { width, height }) => sum + width * height, 0),
  );
  return boxes[costs.indexOf(Math.min(...costs))];
}

/**
 * Puts each name in turn beside its marker, inside the horizon and clear of the markers and of
 * earlier labels. Without room, an optional label is dropped and a required one covers the least.
 * The dome's centre is at (`center`, `center`).
 */
export function layOutDomeLabels(
  markers: readonly NamedMarker[],
  scaleLabels: readonly ScaleLabel[],
  center: number,
  radius: number,
) {
  const obstacles = markers.map(getMarkerBox);
  const labelBoxes: CenteredBox[] = [];
  const labels: SizedLabel[] = [];
  const isFree = (box: CenteredBox) => !obstacles.some(obstacle => areOverlapping(box, obstacle));
  const isInside = ({ x, y, width, height }: CenteredBox) =>
    Math.hypot(Math.abs(x - center) + width / 2, Math.abs(y - center) + height / 2) < radius;

  function isMarkerCovered(marker: DomeMarker): boolean {
    const markerBox = getMarkerBox(marker);
    return labelBoxes.some(box => areOverlapping(box, markerBox));
  }

  function addLabel(label: LabelText, box: CenteredBox | undefined) {
    if (!box) return;
    obstacles.push({ ...box, width: box.width + 2 * LABEL_GAP });
    labelBoxes.push(box);
    labels.push(createLabel(label, box));
  }

  for (const marker of markers) {
    if (marker.text === '' || (marker.isOptional && isMarkerCovered(marker))) continue;
    const boxes = listPlacements(marker).filter(isInside);
    addLabel(marker, marker.isOptional ? boxes.find(isFree) : findLeastCovering(boxes, obstacles));
  }
  for (const label of scaleLabels) {
    // The margin keeps a figure of the scale from reading as the name of a star.
    const boxes = label.points.map(point =>
      getMarkerBox({ ...point, markerRadius: 1.5 * label.fontSize }),
    );
    addLabel(label, boxes.find(isFree));
  }
  return { labels, isMarkerCovered };
}
