import { curveNatural, line } from 'd3-shape';
import type { SkyPoint } from '../../../../../domain/celestial/computeBodyDay';
import type { TimeRange } from '../../../../../domain/timeZones';

export const CHART_WIDTH = 358;
export const PLOT_HEIGHT = 226;
export const AXIS_HEIGHT = 24;
/** The time axis spans the travel of the slider's thumb, so that the cursor stands above it. */
const SIDE_MARGIN = 18;
const TOP_MARGIN = 36;
const BOTTOM_MARGIN = 30;
/** The least sky and sea that are shown, so that a polar day or night still has a horizon. */
const MIN_EXTENT_DEG = 20;
/** Paths run off the bottom of the plot here, which leaves more of it for the sky. */
const MAX_DEPRESSION_DEG = 27;

export interface SkyChartScale {
  getX(timeMs: number): number;
  getY(altitudeDeg: number): number;
}

export function createSkyChartScale(
  { startMs, endMs }: TimeRange,
  points: SkyPoint[],
): SkyChartScale {
  const altitudesDeg = points.map(({ altitudeDeg }) => altitudeDeg);
  const maxDeg = Math.max(MIN_EXTENT_DEG, ...altitudesDeg);
  const minDeg = Math.max(-MAX_DEPRESSION_DEG, Math.min(-MIN_EXTENT_DEG, ...altitudesDeg));
  const unitsPerDegree = (PLOT_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN) / (maxDeg - minDeg);
  return {
    getX: timeMs =>
      SIDE_MARGIN + ((CHART_WIDTH - 2 * SIDE_MARGIN) * (timeMs - startMs)) / (endMs - startMs),
    getY: altitudeDeg => TOP_MARGIN + (maxDeg - altitudeDeg) * unitsPerDegree,
  };
}

export function buildSkyPath(scale: SkyChartScale, points: SkyPoint[]): string {
  const buildLine = line<SkyPoint>(
    ({ timeMs }) => scale.getX(timeMs),
    ({ altitudeDeg }) => scale.getY(altitudeDeg),
  );
  return buildLine.curve(curveNatural).digits(1)(points) ?? '';
}
