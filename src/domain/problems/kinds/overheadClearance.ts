import { roundDecimal } from '../../text/formatNumbers';
import {
  createHeightEquation,
  drawTideInput,
  prepareClearance,
  type TideInput,
} from '../parts/clearance';
import { describeMetres, formatTenths } from '../phrase';
import { createAnswer, includeIf, type Given, type Problem, type Step } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';

interface OverheadInput {
  tide: TideInput;
  /** Above HAT. */
  chartedClearanceM: number;
  highestTideM: number;
  airDraughtM: number;
  /** With 0, the air draught is stated. Otherwise the height from keel to masthead is. */
  draughtM: number;
}

export function drawOverheadInput(level: ProblemLevel, sampler: Sampler): OverheadInput {
  const { drawNumber } = sampler;
  const chartedClearanceM = drawNumber(28, 52);
  return {
    tide: drawTideInput(level, sampler),
    chartedClearanceM,
    highestTideM: drawNumber(6.8, 7.4, 0.1),
    airDraughtM: roundDecimal(chartedClearanceM - drawNumber(0.3, 2.5, 0.1), 1),
    draughtM: level === 3 ? drawNumber(6, 11, 0.1) : 0,
  };
}

export function buildOverheadProblem({
  tide,
  chartedClearanceM,
  highestTideM,
  airDraughtM,
  draughtM,
}: OverheadInput): Problem {
  const { tideGivens, tideHeightM, toleranceM, section, completeProblem } = prepareClearance(tide);
  const headroomM = chartedClearanceM + highestTideM - tideHeightM;
  const clearanceM = headroomM - airDraughtM;
  const solveAnswers = (addedM: number) => ({
    tideHeight: tideHeightM,
    overheadClearance: chartedClearanceM + addedM - airDraughtM,
  });
  const levels = { keel: 0.02, surface: 0.2, highestTide: 0.34, masthead: 0.72, bridge: 0.93 };
  const shipGivens: Given[] =
    draughtM > 0
      ? [
          ['keelToMasthead', describeMetres(airDraughtM + draughtM)],
          ['draught', describeMetres(draughtM)],
        ]
      : [['airDraught', describeMetres(airDraughtM)]];
  return completeProblem({
    taskId: 'overhead',
    givens: [
      ['chartedClearance', describeMetres(chartedClearanceM)],
      ['highestTide', describeMetres(highestTideM)],
      ...tideGivens,
      ...shipGivens,
    ],
    shapes: [
      section.createBand('sea', -0.02, levels.surface),
      section.createBand('land', levels.bridge, 1),
      section.createShip(levels.keel, levels.masthead),
      ...section.buildDatum(levels.highestTide, 'HAT'),
    ],
    steps: [
      {
        id: 'headroom',
        equations: [
          [
            formatTenths(chartedClearanceM),
            `+ (${formatTenths(highestTideM)} − ${formatTenths(tideHeightM)})`,
            describeMetres(headroomM),
          ],
        ],
        shapes: [
          section.createDimension('primary', 0.6, [levels.surface, levels.bridge], headroomM),
        ],
        mistakes: [
          { id: 'tideOmitted', values: solveAnswers(0) },
          { id: 'tideAddedToClearance', values: solveAnswers(tideHeightM) },
        ],
      },
      ...includeIf<Step>(draughtM > 0, {
        id: 'airDraught',
        equations: [createHeightEquation(airDraughtM + draughtM, '−', draughtM)],
      }),
      {
        id: 'overhead',
        equations: [createHeightEquation(headroomM, '−', airDraughtM)],
        shapes: [
          section.createDimension('accent', 0.27, [levels.masthead, levels.bridge], clearanceM),
        ],
        answers: [createAnswer('overheadClearance', 'height', clearanceM, toleranceM)],
      },
    ],
  });
}
