import type { DiagramLabel } from '../../../../components/diagrams/Diagram';
import type { TidePoint } from '../../../../domain/tides/tideCurve';
import type { TideExtreme } from '../../../../domain/tides/tideExtremes';
import type { Colors } from '../../../../styles/colors';
import { CHART_HEIGHT, PLOT_HEIGHT, type TideChartScale } from './tideChartScale';

const LABEL_WIDTH = 42;
const LABEL_HEIGHT = 15;
const HEIGHT_LABEL_X = 26;

export interface TideAnnotations {
  extremes: (TideExtreme & { text: string })[];
  hourTicks: { timeMs: number; text: string }[];
  heightTicks: { heightM: number; text: string }[];
}

/** Drops each label that would overlap an earlier one, as at a double high water. */
function removeOverlaps(labels: DiagramLabel[]): DiagramLabel[] {
  const keptLabels: DiagramLabel[] = [];
  for (const label of labels) {
    const hasOverlap = keptLabels.some(
      ({ x, y }) => Math.abs(x - label.x) < LABEL_WIDTH && Math.abs(y - label.y) < LABEL_HEIGHT,
    );
    if (!hasOverlap) keptLabels.push(label);
  }
  return keptLabels;
}

/** Returns a label position above the grid line at `heightM`, at an edge that the curve leaves free. */
function findHeightLabelPosition(
  heightM: number,
  curve: readonly TidePoint[],
  { width, getX, getY }: TideChartScale,
) {
  const y = getY(heightM) - LABEL_HEIGHT / 2 - 2;
  const crossingXs = curve
    .filter(point => Math.abs(getY(point.heightM) - y) < LABEL_HEIGHT / 2)
    .map(point => getX(point.timeMs));
  const x = [HEIGHT_LABEL_X, width - HEIGHT_LABEL_X].find(edgeX =>
    crossingXs.every(crossingX => Math.abs(crossingX - edgeX) > LABEL_WIDTH / 2),
  );
  return x === undefined ? undefined : { x, y };
}

export function buildTideLabels(
  annotations: TideAnnotations,
  curve: readonly TidePoint[],
  scale: TideChartScale,
  colors: Colors,
): DiagramLabel[] {
  const { width, getX, getY } = scale;
  const tickStyle = { color: colors.muted, weight: 'regular', isOptional: true } as const;
  const extremeLabels = annotations.extremes.map(({ timeMs, heightM, kind, text }) => ({
    x: Math.min(Math.max(getX(timeMs), LABEL_WIDTH / 2), width - LABEL_WIDTH / 2),
    y: getY(heightM) + (kind === 'high' ? -1 : 1) * (LABEL_HEIGHT + 2),
    text,
    color: colors.text,
  }));
  const heightLabels = annotations.heightTicks.flatMap(({ heightM, text }) => {
    const position = findHeightLabelPosition(heightM, curve, scale);
    return position ? { ...tickStyle, ...position, text } : [];
  });
  const hourLabels = annotations.hourTicks.map(({ timeMs, text }) => ({
    ...tickStyle,
    x: getX(timeMs),
    y: (PLOT_HEIGHT + CHART_HEIGHT) / 2,
    text,
  }));
  return [...removeOverlaps([...extremeLabels, ...heightLabels]), ...hourLabels];
}
