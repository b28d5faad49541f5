import { normalizeBearing } from '../geodesy/angles';
import { describeKnots, formatTenths } from '../problems/phrase';
import type { Step } from '../problems/problem';
import {
  createAngle,
  createLine,
  createMark,
  listArcPoints,
  type Shape,
  type ShapeColor,
} from '../problems/shapes';
import {
  addVectors,
  createVector,
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  ZERO_VECTOR,
  type PlaneVector,
} from '../radar/planeVector';
import { formatDecimal } from '../text/formatNumbers';
import { MINUTES_PER_HOUR } from '../time';
import { listPlotAnswers, type PlotAnswerName } from './plotAnswers';
import { formatPlotTime, PLOT_DURATION_MINUTES, type PlottingProblem } from './plottingProblem';
import { getEchoOffsetNm, type PlotSolution } from './solvePlot';

/** Longer than the diameter of the largest scope. */
const RAY_LENGTH_NM = 30;

type PlotStepId = 'approach' | 'ownWay' | 'targetWay' | 'aspect' | 'newTrack' | 'newCourse';

export function createRay(color: ShapeColor, startNm: PlaneVector, directionDeg: number): Shape {
  return {
    type: 'ray',
    color,
    isDashed: true,
    points: [startNm, addVectors(startNm, createVector(directionDeg, RAY_LENGTH_NM))],
  };
}

export function createCpaRing({ requiredCpaNm }: PlottingProblem): Shape {
  return createLine('accent', listArcPoints(ZERO_VECTOR, requiredCpaNm), { isDashed: true });
}

/** The three echoes, and own ship. */
export function listScopeMarks(problem: PlottingProblem, hasTimes = false): Shape[] {
  const formatLabel = (letter: string, elapsedMinutes: number) =>
    hasTimes ? `${letter} (${formatPlotTime(problem, elapsedMinutes)})` : letter;
  const labels = [formatLabel('O', 0), undefined, formatLabel('A', PLOT_DURATION_MINUTES)];
  return [
    ...problem.observations.map((echo, index) =>
      createMark('primary', 'dot', getEchoOffsetNm(echo), labels[index]),
    ),
    createMark('ink', 'disc', ZERO_VECTOR),
  ];
}

export function formatSideLength(startNm: PlaneVector, endNm: PlaneVector): string {
  return formatDecimal(getMagnitude(subtractVectors(endNm, startNm)), 2);
}

export function listPlotSteps(
  problem: PlottingProblem,
  solution: PlotSolution,
): Step<PlotStepId, PlotAnswerName>[] {
  const { pointONm, pointANm, pointWNm, cpaPointNm, actionPointNm, newPointONm, targetCourseDeg } =
    solution;
  const relativeTrackDeg = getDirectionDeg(subtractVectors(pointANm, pointONm));
  const perHourText = `× ${MINUTES_PER_HOUR / PLOT_DURATION_MINUTES}`;
  return [
    {
      id: 'approach',
      equations: [
        [
          formatSideLength(pointONm, pointANm),
          perHourText,
          describeKnots(solution.relativeSpeedKn),
        ],
        [
          formatSideLength(pointANm, cpaPointNm),
          `× ${MINUTES_PER_HOUR} ÷ ${formatTenths(solution.relativeSpeedKn)}`,
          { figure: formatDecimal(solution.tcpaMinutes, 0), unit: 'minute' },
        ],
      ],
      shapes: [
        createLine('primary', [pointONm, pointANm], { arrowCount: 1 }),
        createRay('primary', pointANm, relativeTrackDeg),
        createLine('primary', [ZERO_VECTOR, cpaPointNm]),
        createMark('primary', 'dot', cpaPointNm, 'CPA'),
      ],
      answers: listPlotAnswers(solution, ['trackDeg', 'cpaNm', 'tcpaMinutes']),
      mistakes: [
        {
          id: 'timeFromFirstEcho',
          values: { tcpaMinutes: solution.tcpaMinutes + PLOT_DURATION_MINUTES },
        },
      ],
    },
    {
      id: 'ownWay',
      equations: [
        [
          String(problem.ownSpeedKn),
          `× ${PLOT_DURATION_MINUTES} ÷ ${MINUTES_PER_HOUR}`,
          { figure: formatSideLength(pointWNm, pointONm), unit: 'mile' },
        ],
      ],
      shapes: [
        createLine('ink', [pointWNm, pointONm], { arrowCount: 1 }),
        createMark('ink', 'dot', pointWNm, 'W'),
      ],
      answers: listPlotAnswers(solution, ['pointWDeg', 'pointWNm']),
      mistakes: [{ id: 'ownWayReversed', values: { pointWDeg: problem.ownCourseDeg } }],
    },
    {
      id: 'targetWay',
      equations: [
        [formatSideLength(pointWNm, pointANm), perHourText, describeKnots(solution.targetSpeedKn)],
      ],
      shapes: [createLine('secondary', [pointWNm, pointANm], { arrowCount: 1 })],
      answers: listPlotAnswers(solution, ['targetCourseDeg', 'targetSpeedKn']),
      mistakes: [
        {
          id: 'relativeAsTrue',
          values: { targetCourseDeg: relativeTrackDeg, targetSpeedKn: solution.relativeSpeedKn },
        },
        {
          id: 'targetCourseReversed',
          values: { targetCourseDeg: normalizeBearing(targetCourseDeg + 180) },
        },
      ],
    },
    {
      id: 'aspect',
      shapes: [
        createAngle(pointANm, targetCourseDeg, solution.aspectDeg),
        createLine('guide', [pointANm, ZERO_VECTOR]),
      ],
      answers: listPlotAnswers(solution, ['aspectDeg']),
      mistakes: [{ id: 'aspectMisnamed', values: { aspectDeg: -solution.aspectDeg } }],
    },
    {
      id: 'newTrack',
      shapes: [
        createCpaRing(problem),
        createRay('accent', actionPointNm, solution.newTrackDeg),
        createMark('accent', 'dot', actionPointNm, 'P'),
      ],
    },
    {
      id: 'newCourse',
      shapes: [
        createLine('accent', [pointANm, newPointONm], { isDashed: true }),
        createLine('accent', [pointWNm, newPointONm], { arrowCount: 1 }),
        createMark('accent', 'dot', newPointONm, 'O1'),
      ],
      answers: listPlotAnswers(solution, ['newVectorDeg', 'newVectorNm', 'newCourseDeg']),
    },
  ];
}
