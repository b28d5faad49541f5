import type { DiagramLabel } from '../../../../../components/diagrams/layOutLabels';
import type { SkyDay } from '../../../../../domain/celestial/computeSkyDay';
import { formatClockTime, type ClockZone } from '../../../../../domain/clockZone';
import { HOUR_MS } from '../../../../../domain/time';
import { AXIS_HEIGHT, CHART_WIDTH, PLOT_HEIGHT, type SkyChartScale } from './skyChartScale';

const AXIS_HOURS = [3, 6, 9, 12, 15, 18, 21];
const LABEL_MARGIN = 22;
const PASSAGE_LABEL_OFFSET = 20;
const CROSSING_LABEL_OFFSET = { x: 19, y: 14 };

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

/** Labels the Sun's events. The passage's label is on the side of the path away from the horizon. */
export function buildEventLabels(
  { range, sunDay }: SkyDay,
  zone: ClockZone,
  scale: SkyChartScale,
  color: string,
): DiagramLabel[] {
  // On a short day there is no room between sunrise and sunset, so their labels go outside.
  const isDayShort = scale.getX(range.startMs + sunDay.daylightMs) < 4 * LABEL_MARGIN;
  const riseOffsetX = isDayShort ? -CROSSING_LABEL_OFFSET.x : CROSSING_LABEL_OFFSET.x;
  const isPolarNight = sunDay.horizonStatus === 'alwaysBelow';
  const offsets = {
    rise: { x: riseOffsetX, y: CROSSING_LABEL_OFFSET.y },
    meridianPassage: { x: 0, y: isPolarNight ? PASSAGE_LABEL_OFFSET : -PASSAGE_LABEL_OFFSET },
    set: { x: -riseOffsetX, y: CROSSING_LABEL_OFFSET.y },
  };
  return sunDay.events.map(({ kind, timeMs, altitudeDeg }) => {
    const x = scale.getX(timeMs) + offsets[kind].x;
    return {
      x: Math.min(Math.max(x, LABEL_MARGIN), CHART_WIDTH - LABEL_MARGIN),
      y: scale.getY(altitudeDeg) + offsets[kind].y,
      text: formatClockTime(timeMs, zone),
      color,
    };
  });
}
