import { roundDecimal } from '../../text/formatNumbers';
import {
  createHeightEquation,
  drawTideInput,
  prepareClearance,
  type TideInput,
} from '../parts/clearance';
import { describeKnots, describeMetres } from '../phrase';
import {
  createAnswer,
  includeIf,
  type Extract,
  type Given,
  type Problem,
  type Step,
} from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';

const BLOCK_COEFFICIENT = 0.75;

interface UnderKeelInput {
  tide: TideInput;
  chartedDepthM: number;
  draughtM: number;
  /** With 0, there is no squat. */
  speedKn: number;
}

export function drawUnderKeelInput(level: ProblemLevel, sampler: Sampler): UnderKeelInput {
  const tide = drawTideInput(level, sampler);
  const chartedDepthM = sampler.drawNumber(7, 13, 0.1);
  const speedKn = level === 3 ? sampler.drawNumber(8, 12, 2) : 0;
  return {
    tide,
    chartedDepthM,
    draughtM: roundDecimal(
      chartedDepthM - computeSquatM(speedKn) - sampler.drawNumber(0.1, 0.8, 0.1),
      1,
    ),
    speedKn,
  };
}

/** Barrass's formula for open water. */
function computeSquatM(speedKn: number): number {
  return roundDecimal((BLOCK_COEFFICIENT * speedKn ** 2) / 100, 1);
}

export function buildUnderKeelProblem({
  tide,
  chartedDepthM,
  draughtM,
  speedKn,
}: UnderKeelInput): Problem {
  const { tideGivens, tideHeightM, toleranceM, section, completeProblem } = prepareClearance(tide);
  const depthM = chartedDepthM + tideHeightM;
  const squatM = computeSquatM(speedKn);
  const clearanceM = depthM - draughtM - squatM;
  const levels = { seabed: 0.06, keel: 0.32, datum: 0.4, surface: 0.6 };
  return completeProblem({
    taskId: 'underKeel',
    givens: [
      ['chartedDepth', describeMetres(chartedDepthM)],
      ['draught', describeMetres(draughtM)],
      ...tideGivens,
      ...includeIf<Given>(speedKn > 0, ['shipSpeed', describeKnots(speedKn)]),
    ],
    extracts: includeIf<Extract>(speedKn > 0, {
      title: { termId: 'squatTable' },
      columns: ['shipSpeed', 'squat'],
      rows: [8, 10, 12].map(rowSpeedKn => [
        describeKnots(rowSpeedKn),
        describeMetres(computeSquatM(rowSpeedKn)),
      ]),
    }),
    shapes: [
      section.createBand('sea', levels.seabed, levels.surface),
      section.createBand('land', -0.02, levels.seabed),
      section.createShip(levels.keel, 1),
      ...section.buildDatum(levels.datum, 'CD'),
    ],
    steps: [
      {
        id: 'depth',
        equations: [createHeightEquation(chartedDepthM, '+', tideHeightM)],
        shapes: [section.createDimension('primary', 0.6, [levels.seabed, levels.surface], depthM)],
        mistakes: [
          {
            id: 'tideOmitted',
            values: { tideHeight: tideHeightM, underKeelClearance: clearanceM - tideHeightM },
          },
        ],
      },
      ...includeIf<Step>(speedKn > 0, {
        id: 'squat',
        equations: [createHeightEquation(draughtM, '+', squatM)],
        mistakes: [
          {
            id: 'squatOmitted',
            values: { tideHeight: tideHeightM, underKeelClearance: clearanceM + squatM },
          },
        ],
      }),
      {
        id: 'underKeel',
        equations: [createHeightEquation(depthM, '−', draughtM + squatM)],
        shapes: [section.createDimension('accent', 0.15, [levels.seabed, levels.keel], clearanceM)],
        answers: [createAnswer('underKeelClearance', 'height', clearanceM, toleranceM)],
      },
    ],
  });
}
