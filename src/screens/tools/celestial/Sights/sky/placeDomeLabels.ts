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

/** Returns a label whose estimated box covers the marker. */
function createMarkerObstacle(label: DomeLabel): SizedLabel {
  return { ...label, text: '00', fontSize: 2 * label.markerRadius, width: LABEL_WRAP_WIDTH };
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
 * earlier labels. An optional label without room is dropped. The dome's centre is at (`center`, `center`).
 */
export function placeDomeLabels(
  labels: readonly DomeLabel[],
  center: number,
  radius: number,
): SizedLabel[] {
  const markers = labels.map(createMarkerObstacle);
  const placedLabels: SizedLabel[] = [];
  const isInside = (label: SizedLabel) =>
    Math.hypot(
      Math.abs(label.x - center) + estimateTextSize(label).width / 2,
      Math.abs(label.y - center) + label.fontSize / 2,
    ) < radius;

  labels.forEach((label, index) => {
    if (label.text === '') return;
    const otherMarkers = markers.filter((_, markerIndex) => markerIndex !== index);
    const placements = listPlacements(label).filter(isInside);
    const findPlacement = (candidates: SizedLabel[], obstacles: SizedLabel[]) =>
      candidates.find(candidate =>
        obstacles.every(obstacle => !areLabelsOverlapping(candidate, obstacle)),
      );
    // Above or below its marker, a required label is the least likely to lie along its spoke.
    const fallback = label.isOptional
      ? undefined
      : (findPlacement(
          placements.filter(({ y }) => y !== label.y),
          placedLabels,
        ) ?? placements[0]);
    const placement = findPlacement(placements, [...placedLabels, ...otherMarkers]) ?? fallback;
    if (placement) placedLabels.push(placement);
  });
  return placedLabels;
}
