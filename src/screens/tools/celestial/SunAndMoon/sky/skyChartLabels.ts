import type { DiagramLabel } from '../../../../../components/diagrams/layOutLabels';
import type { SkyDay } from '../../../../../domain/celestial/computeSkyDay';
import { formatClockTime, type ClockZone } from '../../../../../domain/clockZone';
import { HOUR_MS } from '../../../../../domain/time';
import { AXIS_HEIGHT, CHART_WIDTH, PLOT_HEIGHT, type SkyChartScale } from './skyChartScale';

const AXIS_HOURS = [3, 6, 9, 12, 15, 18, 21];
const LABEL_MARGIN = 22;
/** Half the size of an event's label at 100% text. */
const LABEL_EXTENT = { x: 18, y: 7 };
const PASSAGE_LABEL_GAP = 10;
const CROSSING_LABEL_GAP = 6;

export function buildAxisLabels(
  { range }: SkyDay,
  zone: ClockZone,
  scale: SkyChartScale,
  color: string,
): DiagramLabel[] {
  return AXIS_HOURS.map(hour => range.startMs + hour * HOUR_MS).map(timeMs => ({
    x: scale.getX(timeMs),
    y: PLOT_HEIGHT + AXIS_HEIGHT / 2,
    text: formatClockTime(timeMs, zone),
    color,
    fontSize: 11,
    weight: 'regular',
    isOptional: true,
  }));
}

/** Labels the Sun's events, clear of its path and of the horizon at `textScale`. */
export function buildEventLabels(
  { range, sunDay }: SkyDay,
  zone: ClockZone,
  scale: SkyChartScale,
  color: string,
  textScale: number,
): DiagramLabel[] {
  const extentX = LABEL_EXTENT.x * textScale;
  const extentY = LABEL_EXTENT.y * textScale;
  // The path passes above the horizon between sunrise and sunset, and below it outside them.
  const isDayShort =
    scale.getX(range.startMs + sunDay.daylightMs) - scale.getX(range.startMs) < 5 * extentX;
  const side = isDayShort ? -1 : 1;
  const crossingOffset = {
    x: side * (extentX + CROSSING_LABEL_GAP),
    y: side * (extentY + CROSSING_LABEL_GAP),
  };
  // A low passage's label would meet the other two, so it goes below the path and the horizon.
  const getPassageY = (pathY: number) =>
    isDayShort && pathY > scale.getY(0) - 2 * extentY
      ? Math.max(pathY, scale.getY(0)) + extentY + PASSAGE_LABEL_GAP
      : Math.min(pathY, scale.getY(0)) - extentY - PASSAGE_LABEL_GAP;
  return sunDay.events.map(({ kind, timeMs, altitudeDeg }) => {
    const pathY = scale.getY(altitudeDeg);
    const x =
      scale.getX(timeMs) + { rise: 1, meridianPassage: 0, set: -1 }[kind] * crossingOffset.x;
    return {
      x: Math.min(Math.max(x, LABEL_MARGIN), CHART_WIDTH - LABEL_MARGIN),
      y: kind === 'meridianPassage' ? getPassageY(pathY) : scale.getY(0) + crossingOffset.y,
      text: formatClockTime(timeMs, zone),
      color,
    };
  });
}

/** Returns the plot's outline with a hole, wound in the opposite direction, for each of `labels`. */
export function buildLabelClipPath(labels: readonly DiagramLabel[], textScale: number): string {
  const extentX = LABEL_EXTENT.x * textScale;
  const extentY = (LABEL_EXTENT.y + 1) * textScale;
  const holes = labels.map(
    ({ x, y }) => `M${x - extentX} ${y - extentY}V${y + extentY}H${x + extentX}V${y - extentY}Z`,
  );
  return `M0 0H${CHART_WIDTH}V${PLOT_HEIGHT}H0Z${holes.join('')}`;
}
