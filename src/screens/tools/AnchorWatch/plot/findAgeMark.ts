import type { Point } from '../../../../components/diagrams/polarGeometry';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time';

const MIN_AGE_MS = 5 * MINUTE_MS;
const LABEL_OFFSET = 12;
/** The least distance, on one axis or the other, from the label's centre to an obstacle. */
const MIN_CLEARANCE = { x: 58, y: 28 };

export interface TimedPoint extends Point {
  timeMs: number;
}

interface AgeMark {
  point: Point;
  labelCenter: Point;
  /** From one hour, it is rounded to whole hours. */
  ageMs: number;
}

function isOverlapping(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < MIN_CLEARANCE.x && Math.abs(first.y - second.y) < MIN_CLEARANCE.y
  );
}

/** Returns the oldest point of `track` whose label clears `obstacles`, or null without one. */
export function findAgeMark(
  track: TimedPoint[],
  nowMs: number,
  obstacles: Point[],
): AgeMark | null {
  for (const point of track) {
    const exactAgeMs = nowMs - point.timeMs;
    if (exactAgeMs < MIN_AGE_MS) break;
    const labelCenter = { x: point.x, y: point.y - LABEL_OFFSET };
    if (obstacles.some(obstacle => isOverlapping(obstacle, labelCenter))) continue;
    const ageMs = exactAgeMs < HOUR_MS ? exactAgeMs : Math.round(exactAgeMs / HOUR_MS) * HOUR_MS;
    return { point, labelCenter, ageMs };
  }
  return null;
}
