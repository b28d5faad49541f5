import { getItemAt } from '../arrays';
import { normalizeBearing } from '../geodesy/angles';
import { gradeAnswer } from '../problems/gradeProblem';
import { createVector, getDirectionDeg, getMagnitude, subtractVectors } from '../radar/planeVector';
import { advanceOffset } from '../radar/relativeMotion';
import type { RandomSource } from '../random';
import { listPlotAnswers, TYPED_NAMES } from './plotAnswers';
import {
  PLOT_DURATION_MINUTES,
  PLOT_INTERVAL_MINUTES,
  type PlottingProblem,
  type RadarObservation,
} from './plottingProblem';
import { solvePlot, type PlotSolution } from './solvePlot';

type Interval = readonly [min: number, max: number];

export const RING_INTERVAL_NM = 2;
const MAX_RANGE_SCALE_NM = 12;
/** Keeps the label of each point inside the bearing scale. */
const LABEL_MARGIN_NM = 0.8;
const REQUIRED_CPAS_NM = [1.5, 2, 2.5];
/** Relative bearings on either side, clear of the beam and the stern, where Rule 19(d) changes side. */
const SECTORS_DEG = { forward: [0, 70], abaft: [115, 160] } as const;
const ABAFT_PROBABILITY = 0.2;
/** Well short of 112.5°, beyond which own ship is overtaking and may turn either way. */
const MAX_ASPECT_DEG = 100;
const TARGET_SPEEDS_KN: Interval = [6, 24];
/** Large enough to be readily apparent on radar (Rule 8(b)). */
const ALTERATIONS_DEG: Interval = [30, 90];
/** With less relative motion after the turn, the ships run nearly together and take hours to pass. */
const MIN_NEW_RELATIVE_RUN_NM = 1.2;
/** The error of a careful pencil mark. */
const PLOTTING_ERROR = { bearingDeg: 0.5, rangeNm: 0.05 };

function isInInterval(value: number, [min, max]: Interval): boolean {
  return value >= min && value <= max;
}

/** Returns the smallest range scale that holds the whole construction. */
export function getRangeScaleNm({ pointONm, pointWNm, newPointONm }: PlotSolution): number {
  const maxRangeNm = Math.max(...[pointONm, pointWNm, newPointONm].map(getMagnitude));
  return Math.ceil((maxRangeNm + LABEL_MARGIN_NM) / RING_INTERVAL_NM) * RING_INTERVAL_NM;
}

function createCandidate(sectorDeg: Interval, random: RandomSource): PlottingProblem {
  const drawNumber = (min: number, max: number) => min + random() * (max - min);
  const drawInteger = (min: number, max: number) => Math.floor(drawNumber(min, max + 1));
  const ownCourseDeg = 5 * drawInteger(0, 71);
  const lastBearingDeg = ownCourseDeg + drawNumber(...sectorDeg) * (random() < 0.5 ? -1 : 1);
  const lastOffsetNm = createVector(lastBearingDeg, drawNumber(3.5, 6.5));
  const relativeVelocityKn = createVector(
    lastBearingDeg + 180 + drawNumber(-9, 9),
    drawNumber(8, 28),
  );

  function observeEcho(minutesBeforeLast: number): RadarObservation {
    const offsetNm = advanceOffset(lastOffsetNm, relativeVelocityKn, -minutesBeforeLast);
    return {
      bearingDeg: normalizeBearing(Math.round(getDirectionDeg(offsetNm))),
      rangeNm: Number(getMagnitude(offsetNm).toFixed(1)),
    };
  }

  return {
    ownCourseDeg,
    ownSpeedKn: drawInteger(8, 16),
    startHour: drawInteger(0, 23),
    observations: [
      observeEcho(PLOT_DURATION_MINUTES),
      observeEcho(PLOT_INTERVAL_MINUTES),
      observeEcho(0),
    ],
    requiredCpaNm: getItemAt(REQUIRED_CPAS_NM, drawInteger(0, REQUIRED_CPAS_NM.length - 1)),
  };
}

function listPerturbations({ bearingDeg, rangeNm }: RadarObservation): RadarObservation[] {
  return [-1, 1].flatMap(sign => [
    { bearingDeg: bearingDeg + sign * PLOTTING_ERROR.bearingDeg, rangeNm },
    { bearingDeg, rangeNm: rangeNm + sign * PLOTTING_ERROR.rangeNm },
  ]);
}

/** True if one plotting error in O or A leaves every answer within its tolerance. */
function isWellConditioned(problem: PlottingProblem, solution: PlotSolution): boolean {
  const [first, middle, last] = problem.observations;
  const answers = listPlotAnswers(solution, TYPED_NAMES);
  function isStillCorrect(observations: PlottingProblem['observations']): boolean {
    const values = solvePlot({ ...problem, observations });
    return (
      values !== undefined &&
      answers.every(answer => gradeAnswer(answer, values[answer.name]) === 'correct')
    );
  }
  return (
    listPerturbations(first).every(perturbed => isStillCorrect([perturbed, middle, last])) &&
    listPerturbations(last).every(perturbed => isStillCorrect([first, middle, perturbed]))
  );
}

function isRealistic(solution: PlotSolution, sectorDeg: Interval): boolean {
  return (
    isInInterval(Math.abs(solution.relativeBearingDeg), sectorDeg) &&
    Math.abs(solution.aspectDeg) <= MAX_ASPECT_DEG &&
    isInInterval(solution.targetSpeedKn, TARGET_SPEEDS_KN) &&
    isInInterval(Math.abs(solution.alterationDeg), ALTERATIONS_DEG) &&
    getMagnitude(subtractVectors(solution.pointANm, solution.newPointONm)) >=
      MIN_NEW_RELATIVE_RUN_NM &&
    getRangeScaleNm(solution) <= MAX_RANGE_SCALE_NM
  );
}

/** Draws close-quarters encounters until one is solvable, realistic and well conditioned. */
export function generateProblem(random: RandomSource): PlottingProblem {
  const sectorDeg = random() < ABAFT_PROBABILITY ? SECTORS_DEG.abaft : SECTORS_DEG.forward;
  for (;;) {
    const problem = createCandidate(sectorDeg, random);
    const solution = solvePlot(problem);
    if (solution && isRealistic(solution, sectorDeg) && isWellConditioned(problem, solution))
      return problem;
  }
}
