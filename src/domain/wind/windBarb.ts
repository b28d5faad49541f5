import { createRange } from '../arrays';
import type { Point } from '../map/mercator';

const SHAFT_LENGTH = 26;
const FEATHER_LENGTH = 9;
const FEATHER_SPACING = 4;

/** In screen pixels around the shaft's midpoint. */
interface WindBarb {
  /** The shaft from its downwind end, a line for each 10 kn, and a half line for 5 kn. */
  lines: Point[][];
  /** A filled triangle for each 50 kn. */
  pennants: Point[][];
}

/**
 * Builds the WMO symbol for the nearest 5 kn, or returns null for a calm. The feathers are at the
 * upwind end, on the side of low pressure: left of the wind in the north, right in the south.
 */
export function buildWindBarb(uKn: number, vKn: number, isSouthern: boolean): WindBarb | null {
  const speedKn = Math.hypot(uKn, vKn);
  const roundedKn = 5 * Math.round(speedKn / 5);
  if (roundedKn === 0) return null;

  function createPoint(slot: number, featherFraction: number): Point {
    const downwind = slot * FEATHER_SPACING - SHAFT_LENGTH / 2;
    const leftward = featherFraction * (isSouthern ? -FEATHER_LENGTH : FEATHER_LENGTH);
    return {
      x: (downwind * uKn - leftward * vKn) / speedKn,
      y: -(downwind * vKn + leftward * uKn) / speedKn,
    };
  }

  const pennantCount = Math.floor(roundedKn / 50);
  const featherCount = (roundedKn % 50) / 10;
  // A lone half feather is set in from the end, so that it is not read as a whole one.
  const firstSlot = pennantCount > 0 || roundedKn === 5 ? pennantCount + 1 : 0;
  const feathers = createRange(Math.ceil(featherCount)).map(index => {
    const fraction = Math.min(1, featherCount - index);
    return [createPoint(firstSlot + index, 0), createPoint(firstSlot + index - fraction, fraction)];
  });
  return {
    lines: [[createPoint(SHAFT_LENGTH / FEATHER_SPACING, 0), createPoint(0, 0)], ...feathers],
    pennants: createRange(pennantCount).map(slot => [
      createPoint(slot, 0),
      createPoint(slot, 1),
      createPoint(slot + 1, 0),
    ]),
  };
}

/** Builds a plain arrow along the eastward and northward components `u` and `v`. */
export function buildArrow(u: number, v: number): WindBarb | null {
  const length = Math.hypot(u, v);
  if (length === 0) return null;
  const createPoint = (forward: number, leftward: number): Point => ({
    x: (forward * u - leftward * v) / length,
    y: -(forward * v + leftward * u) / length,
  });
  return {
    lines: [[createPoint(-9, 0), createPoint(3, 0)]],
    pennants: [[createPoint(9, 0), createPoint(2, 3.5), createPoint(2, -3.5)]],
  };
}
