import {
  areLabelsOverlapping,
  estimateTextSize,
  type SizedLabel,
} from '../../../../../components/diagrams/layOutLabels';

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
const MARKER_GAP = 3;

/** A label, centred on its marker. With an empty `text`, it only keeps other labels away. */
export interface DomeLabel extends Omit<SizedLabel, 'width'> {
  markerRadius: number;
}

type DomeMarker = Pick<DomeLabel, 'x' | 'y' | 'markerRadius'>;

/** Returns a label whose estimated box covers the marker. */
function createMarkerObstacle({ x, y, markerRadius }: DomeMarker): SizedLabel {
  return { x, y, text: '00', color: '', fontSize: 2 * markerRadius, width: LABEL_WRAP_WIDTH };
}

export function isMarkerCovered(marker: DomeMarker, labels: readonly SizedLabel[]): boolean {
  return labels.some(label => areLabelsOverlapping(label, createMarkerObstacle(marker)));
}

/** Sums the areas of the overlapped `obstacles`, so that a faint star costs less than a bright one. */
function computeOverlapCost(label: SizedLabel, obstacles: readonly SizedLabel[]): number {
  return obstacles
    .filter(obstacle => areLabelsOverlapping(label, obstacle))
    .map(estimateTextSize)
    .reduce((sum, { width, height }) => sum + width * height, 0);
}

function listPlacements({ markerRadius, ...label }: DomeLabel): SizedLabel[] {
  const centered = { ...label, width: LABEL_WRAP_WIDTH };
  const { width, height } = estimateTextSize(centered);
  return SIDES.map(([right, down]) => ({
    ...centered,
    x: label.x + right * (markerRadius + MARKER_GAP + width / 2),
    y: label.y + down * (markerRadius + MARKER_GAP + height / 2),
  }));
}

/**
 * Moves each label in turn beside its marker, inside the horizon and clear of the markers and of
 * earlier labels. Without room, an optional label is dropped and a required one covers the least.
 * The dome's centre is at (`center`, `center`).
 */
export function layOutDomeLabels(
  labels: readonly DomeLabel[],
  center: number,
  radius: number,
): SizedLabel[] {
  const markers = labels.map(createMarkerObstacle);
  const positionedLabels: SizedLabel[] = [];
  const isInside = (label: SizedLabel) =>
    Math.hypot(
      Math.abs(label.x - center) + estimateTextSize(label).width / 2,
      Math.abs(label.y - center) + label.fontSize / 2,
    ) < radius;

  labels.forEach((label, index) => {
    if (label.text === '' || (label.isOptional && isMarkerCovered(label, positionedLabels))) return;
    const obstacles = [
      ...positionedLabels,
      ...markers.filter((_, markerIndex) => markerIndex !== index),
    ];
    const candidates = listPlacements(label).filter(isInside);
    const costs = candidates.map(candidate => computeOverlapCost(candidate, obstacles));
    const candidate = candidates[costs.indexOf(label.isOptional ? 0 : Math.min(...costs))];
    if (candidate) positionedLabels.push(candidate);
  });
  return positionedLabels;
}
