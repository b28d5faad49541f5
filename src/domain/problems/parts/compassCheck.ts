import { computeCompassError } from '../../celestial/checkCompass';
import { formatEastWest } from '../../celestial/formatAngles';
import { ARCMIN_PER_DEGREE, normalizeBearing } from '../../geodesy/angles';
import { createVector, ZERO_VECTOR } from '../../radar/planeVector';
import type { TermId } from '../messageIds';
import { formatCompassBearing, formatTrueBearing } from '../phrase';
import { createAnswer, EMPTY_PART, type Problem, type ProblemPart, type Step } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import { roundToStep, type Sampler } from '../sampler';
import {
  createAngle,
  createAttemptLine,
  createLine,
  createMark,
  listArcPoints,
  type Shape,
  type ShapeColor,
} from '../shapes';

export const HORIZON_RADIUS = 3;
const CURRENT_YEAR = 2027;

interface Variation {
  chartedDeg: number;
  annualChangeArcmin: number;
  /** The age of the compass rose. With 0, the variation is simply stated. */
  yearCount: number;
}

export interface CompassInput {
  /** Sets the compass bearing, which is then rounded to half a degree. */
  approximateErrorDeg: number;
  /** With null, only the error is asked for. */
  variation: Variation | null;
}

function computeCurrentVariationDeg({
  chartedDeg,
  annualChangeArcmin,
  yearCount,
}: Variation): number {
  return chartedDeg + (annualChangeArcmin * yearCount) / ARCMIN_PER_DEGREE;
}

export function drawCompassInput(
  level: ProblemLevel,
  { drawNumber, drawSign }: Sampler,
): CompassInput {
  const deviationDeg = drawSign() * drawNumber(1.5, 6, 0.5);
  if (level === 1) return { approximateErrorDeg: deviationDeg, variation: null };
  const variation = {
    chartedDeg: drawSign() * drawNumber(3, 9, 0.5),
    annualChangeArcmin: drawSign() * drawNumber(7, 11),
    yearCount: level === 3 ? drawNumber(9, 14) : 0,
  };
  return { approximateErrorDeg: computeCurrentVariationDeg(variation) + deviationDeg, variation };
}

function buildNorthLine(
  color: ShapeColor,
  termId: TermId,
  directionDeg: number,
  radiusFraction: number,
): Shape[] {
  const end = createVector(directionDeg, radiusFraction * HORIZON_RADIUS);
  return [createLine(color, [ZERO_VECTOR, end]), createMark(color, 'dot', end, { termId })];
}

function buildDeviationPart(
  variation: Variation,
  trueBearingDeg: number,
  compassBearingDeg: number,
): ProblemPart {
  const { chartedDeg, annualChangeArcmin, yearCount } = variation;
  const variationDeg = computeCurrentVariationDeg(variation);
  const applyVariation = (appliedDeg: number) =>
    computeCompassError(trueBearingDeg, compassBearingDeg, appliedDeg);
  const { errorDeg, deviationDeg } = applyVariation(variationDeg);
  const deviationStep: Step = {
    id: 'deviation',
    equations: [
      [formatEastWest(errorDeg), `− ${formatEastWest(variationDeg)}`, formatEastWest(deviationDeg)],
    ],
    shapes: buildNorthLine('secondary', 'magneticNorth', variationDeg, 0.55),
    answers: [createAnswer('deviation', 'eastWest', deviationDeg, 0.5)],
    mistakes: [
      {
        id: 'variationReversed',
        values: { deviation: applyVariation(-variationDeg).deviationDeg },
      },
      { id: 'deviationMisnamed', values: { compassError: errorDeg, deviation: -deviationDeg } },
    ],
  };
  if (yearCount === 0)
    return {
      givens: [['variation', formatEastWest(variationDeg)]],
      extracts: [],
      steps: [deviationStep],
    };

  const changeText = `${Math.abs(annualChangeArcmin)}′${annualChangeArcmin > 0 ? 'E' : 'W'}`;
  return {
    givens: [['year', String(CURRENT_YEAR)]],
    extracts: [
      {
        title: { termId: 'compassRose' },
        columns: ['variation', 'year', 'annualChange'],
        rows: [[formatEastWest(chartedDeg), String(CURRENT_YEAR - yearCount), changeText]],
      },
    ],
    steps: [
      {
        id: 'variation',
        equations: [
          [
            formatEastWest(chartedDeg),
            `+ ${yearCount} × ${changeText}`,
            formatEastWest(variationDeg),
          ],
        ],
        mistakes: [
          {
            id: 'annualChangeOmitted',
            values: { deviation: applyVariation(chartedDeg).deviationDeg },
          },
        ],
      },
      deviationStep,
    ],
  };
}

/** Completes `bearingProblem`, which finds `trueBearingDeg`, with the check of a compass against it. */
export function appendCompassCheck(
  bearingProblem: Omit<Problem, 'backdrop'>,
  trueBearingDeg: number,
  compass: CompassInput,
): Problem {
  const compassBearingDeg = normalizeBearing(
    roundToStep(trueBearingDeg - compass.approximateErrorDeg, 0.5),
  );
  const compassText = formatCompassBearing(compassBearingDeg, 1);
  const { errorDeg } = computeCompassError(trueBearingDeg, compassBearingDeg, 0);
  const deviation = compass.variation
    ? buildDeviationPart(compass.variation, trueBearingDeg, compassBearingDeg)
    : EMPTY_PART;
  return {
    taskId: bearingProblem.taskId,
    backdrop: 'ocean',
    givens: [['compassBearing', compassText], ...bearingProblem.givens, ...deviation.givens],
    extracts: [...(bearingProblem.extracts ?? []), ...deviation.extracts],
    shapes: [
      createLine('guide', listArcPoints(ZERO_VECTOR, HORIZON_RADIUS)),
      ...buildNorthLine('ink', 'trueNorth', 0, 1.05),
      ...bearingProblem.shapes,
      createMark('ink', 'fix', ZERO_VECTOR),
    ],
    steps: [
      ...bearingProblem.steps,
      {
        id: 'compassError',
        equations: [
          [formatTrueBearing(trueBearingDeg, 1), `− ${compassText}`, formatEastWest(errorDeg)],
        ],
        shapes: [
          createAngle(ZERO_VECTOR, errorDeg, compassBearingDeg, compassText),
          ...buildNorthLine('primary', 'compassNorth', errorDeg, 0.8),
        ],
        answers: [createAnswer('compassError', 'eastWest', errorDeg, 0.5)],
        mistakes: [{ id: 'errorMisnamed', values: { compassError: -errorDeg } }],
      },
      ...deviation.steps,
    ],
    attempt: {
      name: 'compassError',
      buildShapes: angleDeg =>
        createAttemptLine(
          ZERO_VECTOR,
          createVector(angleDeg, 0.9 * HORIZON_RADIUS),
          formatEastWest(angleDeg),
        ),
    },
  };
}
