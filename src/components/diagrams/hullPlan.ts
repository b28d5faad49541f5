import { toRadians } from '../../domain/geodesy/angles';
import type { Point } from './polarGeometry';
import type { Matrix } from './vectorShape';

/** A hull seen from above, bow up and centred on the origin. */
const HULL_PATH = 'M0 -22C5 -16 8 -10 8 -3V20Q8 22 6 22H-6Q-8 22 -8 20V-3C-8 -10 -5 -16 0 -22Z';
export const HULL_LENGTH = 44;

export function buildHullPlanShape(
  { x, y, headingDeg = 0 }: Point & { headingDeg?: number },
  length: number,
  fill: string,
) {
  const sine = (length / HULL_LENGTH) * Math.sin(toRadians(headingDeg));
  const cosine = (length / HULL_LENGTH) * Math.cos(toRadians(headingDeg));
  const transform: Matrix = [cosine, sine, -sine, cosine, x, y];
  return { d: HULL_PATH, transform, fill };
}
