import { getItemAt } from '../arrays';
import type { Point } from './mercator';

/** Tests `point` against closed, non-empty `rings` by the even-odd rule. */
export function isInsideRings({ x, y }: Point, rings: readonly Point[][]): boolean {
  let isInside = false;
  for (const ring of rings) {
    let start = getItemAt(ring, ring.length - 1);
    for (const end of ring) {
      if (start.y > y !== end.y > y) {
        const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
        if (x < crossingX) isInside = !isInside;
      }
      start = end;
    }
  }
  return isInside;
}
