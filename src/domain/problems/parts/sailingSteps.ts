import { formatDegrees, roundToTenthArcmin } from '../../celestial/formatAngles';
import { normalizeBearing, normalizeSignedAngle } from '../../geodesy/angles';
import { formatCoordinate } from '../../geodesy/formatPosition';
import type { Position } from '../../geodesy/position';
import { computeDifferencesArcmin } from '../../geodesy/sailings';
import { formatAddend, formatTenths, formatTrueBearing } from '../phrase';
import type { Equation, Given, Mistake } from '../problem';
import { ARCMIN_DEG, type Sampler } from '../sampler';

const AXIS_LETTERS = { lat: 'NS', lon: 'EW' };

/** Draws a position in the Arabian Sea, more than 250 miles from land. */
export function drawOpenSeaPosition({ drawNumber }: Sampler): Position {
  return { lat: drawNumber(14, 19, ARCMIN_DEG), lon: drawNumber(63, 66, ARCMIN_DEG) };
}

export function roundPosition({ lat, lon }: Position): Position {
  return { lat: roundToTenthArcmin(lat), lon: roundToTenthArcmin(lon) };
}

/** Formats a d.lat or a d.long, as 48.8′S. */
export function formatDifference(differenceArcmin: number, axis: keyof Position): string {
  return `${formatTenths(Math.abs(differenceArcmin))}′${AXIS_LETTERS[axis].charAt(Number(differenceArcmin < 0))}`;
}

export function listStartGivens({ lat, lon }: Position): Given[] {
  return [
    ['startLatitude', formatCoordinate(lat, 'lat')],
    ['startLongitude', formatCoordinate(lon, 'lon')],
  ];
}

export function listEndGivens({ lat, lon }: Position): Given[] {
  return [
    ['endLatitude', formatCoordinate(lat, 'lat')],
    ['endLongitude', formatCoordinate(lon, 'lon')],
  ];
}

function formatAxisDifference(from: Position, to: Position, axis: keyof Position): string {
  return formatDifference(computeDifferencesArcmin(from, to)[`${axis}Arcmin`], axis);
}

export function buildDifferenceEquation(
  from: Position,
  to: Position,
  axis: keyof Position,
): Equation {
  return [
    formatCoordinate(to[axis], axis),
    `− ${formatCoordinate(from[axis], axis)}`,
    formatAxisDifference(from, to, axis),
  ];
}

export function buildArrivalEquation(from: Position, to: Position, axis: keyof Position): Equation {
  return [
    formatCoordinate(from[axis], axis),
    `+ ${formatAxisDifference(from, to, axis)}`,
    formatCoordinate(to[axis], axis),
  ];
}

/** Returns the angle from the nearer end of the meridian to `courseDeg`, clockwise positive. */
export function getQuadrantalAngleDeg(courseDeg: number): number {
  return courseDeg - 180 * Math.round(courseDeg / 180);
}

/** Finds the course angle from two sides of its triangle, then converts it to three figures. */
export function listCourseEquations(
  easting: number,
  northing: number,
  courseDeg: number,
): Equation[] {
  const angleDeg = getQuadrantalAngleDeg(courseDeg);
  return [
    [
      'tan⁻¹',
      `(${formatTenths(Math.abs(easting))} ÷ ${formatTenths(Math.abs(northing))})`,
      formatDegrees(Math.abs(angleDeg)),
    ],
    [
      `${Math.round(courseDeg - angleDeg)}°`,
      formatAddend(angleDeg, formatDegrees),
      formatTrueBearing(courseDeg, 1),
    ],
  ];
}

/** Takes the arccosine of `cosineText`, which is measured east or west from north, to three figures. */
export function listArccosineEquations(cosineText: string, bearingDeg: number): Equation[] {
  const angleDeg = normalizeSignedAngle(bearingDeg);
  return [
    ['cos⁻¹', cosineText, formatDegrees(Math.abs(angleDeg))],
    [
      angleDeg < 0 ? '360°' : '0°',
      formatAddend(angleDeg, formatDegrees),
      formatTrueBearing(bearingDeg, 1),
    ],
  ];
}

export function listQuadrantMistakes(courseDeg: number): Mistake[] {
  return [-courseDeg, 180 - courseDeg, 180 + courseDeg].map(wrongCourseDeg => ({
    id: 'wrongQuadrant',
    values: { course: normalizeBearing(wrongCourseDeg) },
  }));
}
