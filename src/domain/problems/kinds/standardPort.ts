import { formatDecimal, roundDecimal } from '../../text/formatNumbers';
import {
  computeCurveHeight,
  computeCurveTime,
  getTideRangeM,
  type TidePair,
} from '../../tides/tideTable';
import { MINUTES_PER_HOUR } from '../../time';
import {
  buildCurveGraph,
  buildRangeEquation,
  buildTideTable,
  drawCurveTimeMinutes,
  drawTideDay,
  getTidePair,
  listHeightSteps,
  type TideDay,
} from '../parts/tidalCurve';
import {
  describeMetres,
  formatAddend,
  formatClock,
  formatInterval,
  formatSigned,
  formatTenths,
} from '../phrase';
import {
  createAnswer,
  EMPTY_PART,
  includeIf,
  type Given,
  type Mistake,
  type Problem,
  type ProblemPart,
  type Step,
} from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createAttemptLine } from '../shapes';

const MIN_DRAUGHT_M = 1.5;

interface TideHeightInput {
  day: TideDay;
  /** In the table's zone. */
  timeMinutes: number;
  /** The ship's clock minus the table's, which is UT unless this is 0. */
  offsetHours: number;
}

export function drawTideHeightInput(level: ProblemLevel, sampler: Sampler): TideHeightInput {
  const day = drawTideDay(level === 1 ? 2 : 4, sampler);
  return {
    day,
    timeMinutes: drawCurveTimeMinutes(day, level === 1 ? MINUTES_PER_HOUR : 10, sampler),
    offsetHours: level === 3 ? 1 : 0,
  };
}

export function buildTideHeightProblem({
  day,
  timeMinutes,
  offsetHours,
}: TideHeightInput): Problem {
  const tides = getTidePair(day);
  const graph = buildCurveGraph(tides);
  const hasZone = offsetHours !== 0;
  const clockMinutes = timeMinutes + offsetHours * MINUTES_PER_HOUR;
  return {
    taskId: 'tideHeight',
    backdrop: 'graph',
    givens: [
      ['port', { termId: day.portId }],
      ['time', formatClock(clockMinutes)],
      ...includeIf<Given>(hasZone, ['shipClock', `UT${formatSigned(offsetHours)}`]),
    ],
    extracts: [buildTideTable(day, hasZone ? 'universalTime' : 'time')],
    shapes: graph.shapes,
    steps: [
      ...includeIf<Step>(hasZone, {
        id: 'tableTime',
        equations: [
          [
            formatClock(clockMinutes),
            formatAddend(timeMinutes - clockMinutes, formatInterval),
            `${formatClock(timeMinutes)} UT`,
          ],
        ],
        mistakes: [
          {
            id: 'zoneOmitted',
            values: { tideHeight: computeCurveHeight(tides, clockMinutes).heightM },
          },
        ],
      }),
      ...listHeightSteps(tides, timeMinutes, graph),
    ],
    attempt: {
      name: 'tideHeight',
      buildShapes(answerM) {
        const factor = (answerM - tides.lowWater.heightM) / getTideRangeM(tides);
        return createAttemptLine(
          graph.getCurvePoint(timeMinutes),
          graph.getPoint(timeMinutes, factor),
          describeMetres(answerM),
        );
      },
    },
  };
}

interface Crossing {
  draughtM: number;
  clearanceM: number;
}

interface TideTimeInput {
  day: TideDay;
  heightM: number;
  /** With null, `heightM` is stated. Otherwise the charted depth is chosen to require it. */
  crossing: Crossing | null;
}

export function drawTideTimeInput(level: ProblemLevel, sampler: Sampler): TideTimeInput {
  const { drawNumber } = sampler;
  const day = drawTideDay(level === 1 ? 2 : 4, sampler);
  const tides = getTidePair(day);
  const heightM = roundDecimal(
    tides.lowWater.heightM + drawNumber(0.25, 0.8, 0.01) * getTideRangeM(tides),
    1,
  );
  const clearanceM = drawNumber(0.5, 1, 0.1);
  const chartedDepthM = level === 3 ? -drawNumber(0.3, 0.8, 0.1) : drawNumber(2, 7, 0.1);
  const draughtM = roundDecimal(chartedDepthM + heightM - clearanceM, 1);
  return { day, heightM, crossing: level === 1 ? null : { draughtM, clearanceM } };
}

function buildRequiredHeightPart(
  tides: TidePair,
  heightM: number,
  crossing: Crossing | null,
): ProblemPart {
  if (!crossing) return { ...EMPTY_PART, givens: [['tideHeight', describeMetres(heightM)]] };
  const { draughtM, clearanceM } = crossing;
  const depthM = draughtM + clearanceM - heightM;
  const solveAnswers = (requiredM: number) => ({
    requiredHeight: requiredM,
    time: computeCurveTime(tides, requiredM)?.timeMinutes,
  });
  return {
    givens: [
      ['draught', describeMetres(draughtM)],
      [depthM < 0 ? 'dryingHeight' : 'chartedDepth', describeMetres(Math.abs(depthM))],
      ['requiredClearance', describeMetres(clearanceM)],
    ],
    extracts: [],
    steps: [
      {
        id: 'requiredHeight',
        equations: [
          [
            `${formatTenths(draughtM)} + ${formatTenths(clearanceM)}`,
            formatAddend(-depthM, formatTenths),
            describeMetres(heightM),
          ],
        ],
        answers: [createAnswer('requiredHeight', 'height', heightM, 0.1)],
        mistakes: [
          { id: 'clearanceOmitted', values: solveAnswers(heightM - clearanceM) },
          ...includeIf<Mistake>(depthM < 0, {
            id: 'dryingAsDepth',
            values: solveAnswers(heightM + 2 * depthM),
          }),
        ],
      },
    ],
  };
}

export function buildTideTimeProblem({ day, heightM, crossing }: TideTimeInput): Problem | null {
  const tides = getTidePair(day);
  const reading = computeCurveTime(tides, heightM);
  if (!reading || (crossing && crossing.draughtM < MIN_DRAUGHT_M)) return null;

  const { highWater, lowWater } = tides;
  const { factor, timeMinutes } = reading;
  const intervalMinutes = Math.round(timeMinutes) - highWater.timeMinutes;
  const graph = buildCurveGraph(tides);
  const requirement = buildRequiredHeightPart(tides, heightM, crossing);
  const crossingTaskId = intervalMinutes < 0 ? 'earliestCrossing' : 'latestCrossing';
  return {
    taskId: crossing ? crossingTaskId : 'tideTime',
    backdrop: 'graph',
    givens: [
      ...requirement.givens,
      [
        intervalMinutes < 0 ? 'risingFrom' : 'fallingFrom',
        formatClock(Math.min(highWater.timeMinutes, lowWater.timeMinutes)),
      ],
    ],
    extracts: [buildTideTable(day)],
    shapes: graph.shapes,
    steps: [
      ...requirement.steps,
      {
        id: 'requiredFactor',
        equations: [
          buildRangeEquation(tides),
          [
            `(${formatTenths(heightM)} − ${formatTenths(lowWater.heightM)})`,
            `÷ ${formatTenths(getTideRangeM(tides))}`,
            formatDecimal(factor, 2),
          ],
        ],
        shapes: graph.buildFactorLine(timeMinutes),
        mistakes: [
          {
            id: 'factorFromHighWater',
            values: { requiredHeight: heightM, time: lowWater.timeMinutes - intervalMinutes },
          },
        ],
      },
      {
        id: 'tideTime',
        equations: [
          [
            formatClock(highWater.timeMinutes),
            formatAddend(intervalMinutes, formatInterval),
            formatClock(timeMinutes),
          ],
        ],
        shapes: graph.buildTimeLine(timeMinutes),
        answers: [createAnswer('time', 'clock', timeMinutes, 10)],
        mistakes: [
          { id: 'intervalReversed', values: { time: highWater.timeMinutes - intervalMinutes } },
        ],
      },
    ],
    attempt: {
      name: 'time',
      buildShapes: answerMinutes =>
        createAttemptLine(
          graph.getCurvePoint(timeMinutes),
          graph.getPoint(answerMinutes, factor),
          formatClock(answerMinutes),
        ),
    },
  };
}
