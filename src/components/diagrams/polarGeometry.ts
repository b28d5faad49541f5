import { createRange } from '../../domain/arrays';
import { normalizeBearing, toRadians } from '../../domain/geodesy/angles';

export interface Point {
  x: number;
  y: number;
}

/** Returns every multiple of `stepDeg` in [0, 360). */
export function listBearingsDeg(stepDeg: number): number[] {
  return createRange(360 / stepDeg).map(index => index * stepDeg);
}

/** Returns the canvas point at `bearingDeg`, clockwise from straight up. */
export function getPolarPoint(center: Point, radius: number, bearingDeg: number): Point {
  return {
    x: center.x + radius * Math.sin(toRadians(bearingDeg)),
    y: center.y - radius * Math.cos(toRadians(bearingDeg)),
  };
}

/**
 * Returns the SVG path of a ring's sector, clockwise from `startDeg` to `endDeg` and less than a
 * full turn. An `innerRadius` of 0 gives a wedge.
 */
export function buildRingSectorPath(
  center: Point,
  innerRadius: number,
  outerRadius: number,
  startDeg: number,
  endDeg: number,
): string {
  const largeArcFlag = normalizeBearing(endDeg - startDeg) > 180 ? 1 : 0;
  const formatPoint = (radius: number, bearingDeg: number) => {
    const { x, y } = getPolarPoint(center, radius, bearingDeg);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  };
  return [
    `M${formatPoint(outerRadius, startDeg)}`,
    `A${outerRadius} ${outerRadius} 0 ${largeArcFlag} 1 ${formatPoint(outerRadius, endDeg)}`,
    `L${formatPoint(innerRadius, endDeg)}`,
    `A${innerRadius} ${innerRadius} 0 ${largeArcFlag} 0 ${formatPoint(innerRadius, startDeg)}Z`,
  ].join('');
}

export function buildCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Returns a circle that runs clockwise from its top, so that one dash draws a gauge's value. */
export function buildGaugePath({ x, y }: Point, radius: number): string {
  const halfCircle = `A${radius} ${radius} 0 0 1 ${x}`;
  return `M${x} ${y - radius}${halfCircle} ${y + radius}${halfCircle} ${y - radius}`;
}
