import type { TideExtreme } from '../../domain/tides/tideExtremes';
import type { Colors } from '../../styles/colors';
import type { DiagramLabel } from '../diagrams/Diagram';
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

export function buildTideLabels(
  annotations: TideAnnotations,
  { width, getX, getY }: TideChartScale,
  colors: Colors,
): DiagramLabel[] {
  const tickStyle = { color: colors.muted, weight: 'regular' } as const;
  const extremeLabels = annotations.extremes.map(({ timeMs, heightM, kind, text }) => ({
    x: Math.min(Math.max(getX(timeMs), LABEL_WIDTH / 2), width - LABEL_WIDTH / 2),
    y: getY(heightM) + (kind === 'high' ? -1 : 1) * (LABEL_HEIGHT + 2),
    text,
    color: colors.text,
  }));
  const heightLabels = annotations.heightTicks.map(({ heightM, text }) => ({
    ...tickStyle,
    x: HEIGHT_LABEL_X,
    y: getY(heightM) - LABEL_HEIGHT / 2 - 2,
    text,
  }));
  const hourLabels = annotations.hourTicks.map(({ timeMs, text }) => ({
    ...tickStyle,
    x: getX(timeMs),
    y: (PLOT_HEIGHT + CHART_HEIGHT) / 2,
    text,
  }));
  return [...removeOverlaps([...extremeLabels, ...heightLabels]), ...hourLabels];
}
