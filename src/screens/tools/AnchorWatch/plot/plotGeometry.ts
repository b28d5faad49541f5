import { getPolarPoint, type Point } from '../../../../components/diagrams/polarGeometry';
import type { AnchorOffset } from '../../../../domain/anchor/swingTrack';
import { createRange } from '../../../../domain/arrays';

/** The room around the alarm circle for its label, its handle and the vessel. */
const PLOT_MARGIN = 30;
const TICK_INTERVAL_DEG = 10;
/** The leading digits of a range ring's label. */
const RING_MANTISSAS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

export interface Projection {
  /** The side of the square plot, which has the anchor at its centre. */
  size: number;
  pointsPerM: number;
}

/** Fits the alarm circle and a vessel at `distanceM` into a square of `size`. */
export function createProjection(size: number, radiusM: number, distanceM: number): Projection {
  const pointsPerM = (size / 2 - PLOT_MARGIN) / Math.max(radiusM, distanceM);
  return { size, pointsPerM };
}

export function projectOffset(
  { size, pointsPerM }: Projection,
  { eastM, northM }: AnchorOffset,
): Point {
  return { x: size / 2 + eastM * pointsPerM, y: size / 2 - northM * pointsPerM };
}

/** Returns the largest round number up to a third of `radius`, in the same unit. */
export function findRingInterval(radius: number): number {
  const maxInterval = radius / 3;
  const magnitude = 10 ** Math.floor(Math.log10(maxInterval));
  return (
    magnitude * Math.max(1, ...RING_MANTISSAS.filter(value => value * magnitude <= maxInterval))
  );
}

/** The bearing ticks inside a circle of radius 1 around the origin. Every third one is longer. */
export const UNIT_TICK_PATH = createRange(360 / TICK_INTERVAL_DEG)
  .map(index => {
    const { x, y } = getPolarPoint({ x: 0, y: 0 }, 1, index * TICK_INTERVAL_DEG);
    const formatEnd = (radius: number) => `${(radius * x).toFixed(4)} ${(radius * y).toFixed(4)}`;
    return `M${formatEnd(1)}L${formatEnd(index % 3 === 0 ? 0.945 : 0.972)}`;
  })
  .join('');
