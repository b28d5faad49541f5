import type { Point } from '../../../../components/diagrams/polarGeometry';
import { HOUR_MS, MINUTE_MS } from '../../../../domain/time';

const MIN_AGE_MS = 5 * MINUTE_MS;
const LABEL_OFFSET = 12;
/** Half the size of the label, at the default text size. */
const LABEL_EXTENT = { x: 34, y: 8 };
const OBSTACLE_EXTENT = { x: 24, y: 20 };

interface TimedPoint extends Point {
  timeMs: number;
}

interface AgeMark {
  point: Point;
  labelCenter: Point;
  /** From one hour, it is rounded to whole hours. */
  ageMs: number;
}

interface LabelSpace {
  obstacles: Point[];
  /** The alarm circle, which the label must not cross. */
  center: Point;
  radius: number;
  textScale: number;
}

function hasRoom({ x, y }: Point, { obstacles, center, radius, textScale }: LabelSpace): boolean {
  const extentX = LABEL_EXTENT.x * textScale;
  const extentY = LABEL_EXTENT.y * textScale;
  return (
    Math.hypot(Math.abs(x - center.x) + extentX, Math.abs(y - center.y) + extentY) < radius &&
    obstacles.every(
      obstacle =>
        Math.abs(obstacle.x - x) >= extentX + OBSTACLE_EXTENT.x ||
        Math.abs(obstacle.y - y) >= extentY + OBSTACLE_EXTENT.y,
    )
  );
}

/** Returns the oldest point of `track` whose label has room in `space`, or null without one. */
export function findAgeMark(track: TimedPoint[], nowMs: number, space: LabelSpace): AgeMark | null {
  for (const point of track) {
    const exactAgeMs = nowMs - point.timeMs;
    if (exactAgeMs < MIN_AGE_MS) break;
    const labelCenter = { x: point.x, y: point.y - LABEL_OFFSET * space.textScale };
    if (!hasRoom(labelCenter, space)) continue;
    const ageMs = exactAgeMs < HOUR_MS ? exactAgeMs : Math.round(exactAgeMs / HOUR_MS) * HOUR_MS;
    return { point, labelCenter, ageMs };
  }
  return null;
}
