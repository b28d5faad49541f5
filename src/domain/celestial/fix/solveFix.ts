import { toDegrees, toRadians } from '../../geodesy/angles';
import { computeDestination } from '../../geodesy/greatCircle';
import type { Position } from '../../geodesy/position';
import { NAUTICAL_MILE_M } from '../../units/convertUnits';

/** At this angle of cut, an error of 1′ moves the fix by 4 miles. */
export const MIN_CUT_DEG = 15;
const MAX_ITERATION_COUNT = 20;
const CONVERGENCE_NM = 0.001;
/** A line disagrees if removing it lowers χ² by more than this: a residual of 3σ. */
const DISAGREEMENT_CHI_SQUARE = 9;
/** Lines whose removals leave values of χ² within this of each other are equally suspect. */
const AMBIGUITY_CHI_SQUARE = 4;

/** The straight line that approximates a circle of equal altitude near some position. */
export interface PositionLine {
  azimuthDeg: number;
  /** From that position. Positive is towards the body. */
  interceptNm: number;
}

interface FixConstraint {
  computeLine(position: Position): PositionLine;
  standardErrorNm: number;
}

export interface LeastSquaresFix {
  position: Position;
  /** The semi-major axis of the 2σ error ellipse, enlarged if the residuals exceed their errors. */
  accuracyNm: number;
  chiSquare: number;
}

function hasUsableCut(lines: readonly PositionLine[]): boolean {
  const minSine = Math.sin(toRadians(MIN_CUT_DEG));
  return lines.some(first =>
    lines.some(second => Math.sin(toRadians(first.azimuthDeg - second.azimuthDeg)) >= minSine),
  );
}

/** Returns the ratio of the lines' observed variance to their assumed one, and at least 1. */
function computeVarianceFactor(chiSquare: number, lineCount: number): number {
  return Math.max(1, chiSquare / Math.max(1, lineCount - 2));
}

/** Solves the weighted normal equations of the lines as they are at `position`. */
function solveLinearStep(constraints: readonly FixConstraint[], position: Position) {
  const rows = constraints.map(({ computeLine, standardErrorNm }) => {
    const { azimuthDeg, interceptNm } = computeLine(position);
    return {
      east: Math.sin(toRadians(azimuthDeg)) / standardErrorNm,
      north: Math.cos(toRadians(azimuthDeg)) / standardErrorNm,
      residual: interceptNm / standardErrorNm,
    };
  });
  type Column = keyof (typeof rows)[number];
  const sumProducts = (first: Column, second: Column) =>
    rows.reduce((sum, row) => sum + row[first] * row[second], 0);
  const eastEast = sumProducts('east', 'east');
  const eastNorth = sumProducts('east', 'north');
  const northNorth = sumProducts('north', 'north');
  const eastResidual = sumProducts('east', 'residual');
  const northResidual = sumProducts('north', 'residual');
  const determinant = eastEast * northNorth - eastNorth ** 2;
  return {
    eastNm: (northNorth * eastResidual - eastNorth * northResidual) / determinant,
    northNm: (eastEast * northResidual - eastNorth * eastResidual) / determinant,
    chiSquare: sumProducts('residual', 'residual'),
    minEigenvalue: (eastEast + northNorth) / 2 - Math.hypot((eastEast - northNorth) / 2, eastNorth),
  };
}

/**
 * Iterates from `estimate`, so that its error does not reach the fix. Returns null if the lines cut
 * too finely or the iteration does not converge.
 */
export function solveFix(
  constraints: readonly FixConstraint[],
  estimate: Position,
): LeastSquaresFix | null {
  let position = estimate;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    if (!hasUsableCut(constraints.map(({ computeLine }) => computeLine(position)))) return null;
    const { eastNm, northNm, chiSquare, minEigenvalue } = solveLinearStep(constraints, position);
    const stepNm = Math.hypot(eastNm, northNm);
    if (stepNm < CONVERGENCE_NM) {
      const varianceFactor = computeVarianceFactor(chiSquare, constraints.length);
      return { position, chiSquare, accuracyNm: 2 * Math.sqrt(varianceFactor / minEigenvalue) };
    }
    const bearingDeg = toDegrees(Math.atan2(eastNm, northNm));
    position = computeDestination(position, bearingDeg, stepNm * NAUTICAL_MILE_M);
  }
  return null;
}

/**
 * Returns the constraints whose removal best reconciles the rest, or none if all agree. Several are
 * returned where the geometry cannot tell them apart, as with three lines or an opposite pair.
 */
export function findSuspects<Constraint extends FixConstraint>(
  constraints: readonly Constraint[],
  estimate: Position,
): Constraint[] {
  const computeChiSquare = (subset: readonly Constraint[]) =>
    solveFix(subset, estimate)?.chiSquare ?? Infinity;
  const trials = constraints.map(constraint => ({
    constraint,
    chiSquare: computeChiSquare(constraints.filter(other => other !== constraint)),
  }));
  const minChiSquare = Math.min(...trials.map(trial => trial.chiSquare));
  if (computeChiSquare(constraints) <= minChiSquare + DISAGREEMENT_CHI_SQUARE) return [];
  // If the remaining lines scatter too, as with a wrong index error, no single line is at fault.
  const varianceFactor = computeVarianceFactor(minChiSquare, constraints.length - 1);
  return trials
    .filter(trial => trial.chiSquare <= minChiSquare + AMBIGUITY_CHI_SQUARE * varianceFactor)
    .map(trial => trial.constraint);
}
