import { MINUTE_MS } from '../time';
import type { TimeRange } from '../timeZones';
import { getCurvePoint, type TideCurve, type TidePoint } from './tideCurve';

/** Returns the time at which the line from `point` to `neighbor` has `heightM`. */
function interpolateTimeMs(point: TidePoint, neighbor: TidePoint | undefined, heightM: number) {
  if (!neighbor) return point.timeMs;
  const fraction = (heightM - point.heightM) / (neighbor.heightM - point.heightM);
  return point.timeMs + fraction * (neighbor.timeMs - point.timeMs);
}

/**
 * Returns the periods of `curve` at or above `thresholdM`. Each is rounded inward to whole minutes,
 * so that it never promises more water than is predicted.
 */
export function findWindowsAbove(curve: TideCurve, thresholdM: number): TimeRange[] {
  const points = curve.heightsM.map((_, index) => getCurvePoint(curve, index));
  const isAbove = (point?: TidePoint) => point !== undefined && point.heightM >= thresholdM;
  const windows: TimeRange[] = [];
  let startMs = 0;
  points.forEach((point, index) => {
    if (!isAbove(point)) return;
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!isAbove(previous)) {
      startMs = Math.ceil(interpolateTimeMs(point, previous, thresholdM) / MINUTE_MS) * MINUTE_MS;
    }
    if (!isAbove(next)) {
      const endMs = Math.floor(interpolateTimeMs(point, next, thresholdM) / MINUTE_MS) * MINUTE_MS;
      if (endMs > startMs) windows.push({ startMs, endMs });
    }
  });
  return windows;
}
