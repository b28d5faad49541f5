import { roundDecimal } from '../../text/formatNumbers';
import { computeCurveHeight } from '../../tides/tideTable';
import { createShipSection } from '../parts/silhouettes';
import {
  buildCurveGraph,
  buildTideTable,
  CURVE_TOLERANCE_M,
  drawCurveTimeMinutes,
  drawTideDay,
  getTidePair,
  listHeightSteps,
  type TideDay,
} from '../parts/tidalCurve';
import { describeKnots, describeMetres, formatClock, formatTenths } from '../phrase';
import {
  createAnswer,
  EMPTY_PART,
  includeIf,
  type Extract,
  type Given,
  type Problem,
  type ProblemPart,
  type Step,
} from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import {
  createArea,
  createLine,
  createMark,
  createPoint,
  listRectanglePoints,
  type Shape,
  type ShapeColor,
} from '../shapes';

/** With a curve, the picture is divided at this fraction of its width. */
const CURVE_WIDTH = 0.58;
const BLOCK_COEFFICIENT = 0.75;

/** A stated height, or a time at which to read the curve. */
type TideInput = { heightM: number } | { day: TideDay; timeMinutes: number };

function drawTideInput(level: ProblemLevel, sampler: Sampler): TideInput {
  if (level === 1) return { heightM: sampler.drawNumber(1, 4.5, 0.1) };
  const day = drawTideDay(4, sampler);
  return { day, timeMinutes: drawCurveTimeMinutes(day, 30, sampler) };
}

function getTideHeightM(tide: TideInput): number {
  return 'heightM' in tide
    ? tide.heightM
    : roundDecimal(computeCurveHeight(getTidePair(tide.day), tide.timeMinutes).heightM, 1);
}

function buildTidePart(tide: TideInput): ProblemPart & { shapes: Shape[]; toleranceM: number } {
  if ('heightM' in tide)
    return {
      ...EMPTY_PART,
      givens: [['tideHeight', describeMetres(tide.heightM)]],
      shapes: [],
      toleranceM: 0.1,
    };
  const tides = getTidePair(tide.day);
  const graph = buildCurveGraph(tides, CURVE_WIDTH);
  return {
    givens: [['time', formatClock(tide.timeMinutes)]],
    extracts: [buildTideTable(tide.day)],
    steps: listHeightSteps(tides, tide.timeMinutes, graph),
    shapes: graph.shapes,
    toleranceM: CURVE_TOLERANCE_M,
  };
}

/** Draws a cross-section, not to scale, in the part of the unit square that the curve leaves. */
function createSection(tide: TideInput) {
  const left = 'heightM' in tide ? 0 : CURVE_WIDTH + 0.06;
  const getEast = (fraction: number) => left + fraction * (1 - left);
  return {
    createBand: (color: ShapeColor, bottom: number, top: number) =>
      createArea(color, listRectanglePoints(left, bottom, 1, top)),
    createShip: (keel: number, top: number) =>
      createShipSection(createPoint(getEast(0.27), keel), 0.24 * (1 - left), top - keel),
    buildDatum: (north: number, name: string) => [
      createLine('ink', [createPoint(getEast(0.5), north), createPoint(1, north)], {
        isDashed: true,
      }),
      createMark('ink', 'none', createPoint(0.96, north + 0.05), name),
    ],
    createDimension: (
      color: ShapeColor,
      fraction: number,
      [bottom, top]: [number, number],
      heightM: number,
    ) =>
      createLine(
        color,
        [createPoint(getEast(fraction), bottom), createPoint(getEast(fraction), top)],
        { label: describeMetres(heightM) },
      ),
  };
}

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
  const { givens, extracts, steps, shapes, toleranceM } = buildTidePart(tide);
  const tideHeightM = getTideHeightM(tide);
  const depthM = chartedDepthM + tideHeightM;
  const squatM = computeSquatM(speedKn);
  const clearanceM = depthM - draughtM - squatM;
  const section = createSection(tide);
  const levels = { seabed: 0.06, keel: 0.32, datum: 0.4, surface: 0.6 };
  return {
    taskId: 'underKeel',
    backdrop: 'graph',
    givens: [
      ['chartedDepth', describeMetres(chartedDepthM)],
      ['draught', describeMetres(draughtM)],
      ...givens,
      ...includeIf<Given>(speedKn > 0, ['shipSpeed', describeKnots(speedKn)]),
    ],
    extracts: [
      ...extracts,
      ...includeIf<Extract>(speedKn > 0, {
        title: { termId: 'squatTable' },
        columns: ['shipSpeed', 'squat'],
        rows: [8, 10, 12].map(rowSpeedKn => [
          describeKnots(rowSpeedKn),
          describeMetres(computeSquatM(rowSpeedKn)),
        ]),
      }),
    ],
    shapes: [
      ...shapes,
      section.createBand('sea', levels.seabed, levels.surface),
      section.createBand('land', -0.02, levels.seabed),
      section.createShip(levels.keel, 1),
      ...section.buildDatum(levels.datum, 'CD'),
    ],
    steps: [
      ...steps,
      {
        id: 'depth',
        equations: [
          [formatTenths(chartedDepthM), `+ ${formatTenths(tideHeightM)}`, describeMetres(depthM)],
        ],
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
        equations: [
          [formatTenths(draughtM), `+ ${formatTenths(squatM)}`, describeMetres(draughtM + squatM)],
        ],
        mistakes: [
          {
            id: 'squatOmitted',
            values: { tideHeight: tideHeightM, underKeelClearance: clearanceM + squatM },
          },
        ],
      }),
      {
        id: 'underKeel',
        equations: [
          [
            formatTenths(depthM),
            `− ${formatTenths(draughtM + squatM)}`,
            describeMetres(clearanceM),
          ],
        ],
        shapes: [section.createDimension('accent', 0.15, [levels.seabed, levels.keel], clearanceM)],
        answers: [createAnswer('underKeelClearance', 'height', clearanceM, toleranceM)],
      },
    ],
  };
}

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
  const { givens, extracts, steps, shapes, toleranceM } = buildTidePart(tide);
  const tideHeightM = getTideHeightM(tide);
  const headroomM = chartedClearanceM + highestTideM - tideHeightM;
  const clearanceM = headroomM - airDraughtM;
  const solveAnswers = (addedM: number) => ({
    tideHeight: tideHeightM,
    overheadClearance: chartedClearanceM + addedM - airDraughtM,
  });
  const section = createSection(tide);
  const levels = { keel: 0.02, surface: 0.2, highestTide: 0.34, masthead: 0.72, bridge: 0.93 };
  const shipGivens: Given[] =
    draughtM > 0
      ? [
          ['keelToMasthead', describeMetres(airDraughtM + draughtM)],
          ['draught', describeMetres(draughtM)],
        ]
      : [['airDraught', describeMetres(airDraughtM)]];
  return {
    taskId: 'overhead',
    backdrop: 'graph',
    givens: [
      ['chartedClearance', describeMetres(chartedClearanceM)],
      ['highestTide', describeMetres(highestTideM)],
      ...givens,
      ...shipGivens,
    ],
    extracts,
    shapes: [
      ...shapes,
      section.createBand('sea', -0.02, levels.surface),
      section.createBand('land', levels.bridge, 1),
      section.createShip(levels.keel, levels.masthead),
      ...section.buildDatum(levels.highestTide, 'HAT'),
    ],
    steps: [
      ...steps,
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
        equations: [
          [
            formatTenths(airDraughtM + draughtM),
            `− ${formatTenths(draughtM)}`,
            describeMetres(airDraughtM),
          ],
        ],
      }),
      {
        id: 'overhead',
        equations: [
          [formatTenths(headroomM), `− ${formatTenths(airDraughtM)}`, describeMetres(clearanceM)],
        ],
        shapes: [
          section.createDimension('accent', 0.27, [levels.masthead, levels.bridge], clearanceM),
        ],
        answers: [createAnswer('overheadClearance', 'height', clearanceM, toleranceM)],
      },
    ],
  };
}
