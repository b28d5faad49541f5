import type { Point } from '../../../../components/diagrams/polarGeometry';
import type { Size } from '../../../../domain/map/viewport';

export const SHIP_LENGTH = 24;
/** Half the label's size with the largest text. */
const HALF_SIZE = { x: 44, y: 17 };
/** Between the centres of the label and of a ship. */
const CLEARANCE = { x: HALF_SIZE.x + SHIP_LENGTH / 2, y: HALF_SIZE.y + SHIP_LENGTH / 2 };

/**
 * Returns the label's centre on the line through two ships: between them or, if they are too close
 * for that, beyond one. At the closest approach that line runs across the tracks, so it hides least.
 */
export function layOutRangeLabel(own: Point, target: Point, { width, height }: Size): Point {
  const delta = { x: own.x - target.x || 0.001, y: own.y - target.y };
  // As a multiple of `delta`.
  const clearance = Math.min(CLEARANCE.x / Math.abs(delta.x), CLEARANCE.y / Math.abs(delta.y));
  const candidates = (clearance <= 0.5 ? [0.5] : [1 + clearance, -clearance]).map(fraction => {
    const x = target.x + fraction * delta.x;
    const y = target.y + fraction * delta.y;
    const center = {
      x: Math.max(HALF_SIZE.x, Math.min(x, width - HALF_SIZE.x)),
      y: Math.max(HALF_SIZE.y, Math.min(y, height - HALF_SIZE.y)),
    };
    return { center, overflow: Math.hypot(center.x - x, center.y - y) };
  });
  return candidates.reduce((best, other) => (other.overflow < best.overflow ? other : best)).center;
}
