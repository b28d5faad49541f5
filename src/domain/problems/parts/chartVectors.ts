import {
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  type PlaneVector,
} from '../../radar/planeVector';
import { formatBearing } from '../../text/formatNumbers';
import { MINUTES_PER_HOUR } from '../../time';
import { describeMiles, formatClock, formatTenths } from '../phrase';
import type { Equation } from '../problem';
import { createLine, type Shape } from '../shapes';

const VECTOR_STYLES = {
  waterTrack: { color: 'primary', arrowCount: 1 },
  groundTrack: { color: 'ink', arrowCount: 2 },
  stream: { color: 'secondary', arrowCount: 3 },
} as const;

/** Draws one side of the triangle with its conventional arrows, direction and length. */
export function createChartVector(
  termId: keyof typeof VECTOR_STYLES,
  startNm: PlaneVector,
  endNm: PlaneVector,
): Shape {
  const { color, arrowCount } = VECTOR_STYLES[termId];
  const sideNm = subtractVectors(endNm, startNm);
  const label = [
    { termId },
    formatBearing(getDirectionDeg(sideNm)),
    '·',
    describeMiles(getMagnitude(sideNm)),
  ];
  return createLine(color, [startNm, endNm], { arrowCount, label });
}

export function computeRunNm(speedKn: number, durationMinutes: number): number {
  return (speedKn * durationMinutes) / MINUTES_PER_HOUR;
}

export function buildRunEquation(speedKn: number, durationMinutes: number): Equation {
  return [
    formatTenths(speedKn),
    `× ${durationMinutes} ÷ ${MINUTES_PER_HOUR}`,
    describeMiles(computeRunNm(speedKn, durationMinutes)),
  ];
}

export function formatPeriod(startMinutes: number, durationMinutes: number): string {
  return `${formatClock(startMinutes)}–${formatClock(startMinutes + durationMinutes)}`;
}
