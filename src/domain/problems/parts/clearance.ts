import { roundDecimal } from '../../text/formatNumbers';
import { computeCurveHeight } from '../../tides/tideTable';
import { describeMetres, formatClock, formatTenths } from '../phrase';
import { EMPTY_PART, type Equation, type Problem, type ProblemPart } from '../problem';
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
import { createShipSection } from './silhouettes';
import {
  buildCurveGraph,
  buildTideTable,
  CURVE_TOLERANCE_M,
  drawCurveTimeMinutes,
  drawTideDay,
  getTidePair,
  listHeightSteps,
  type TideDay,
} from './tidalCurve';

/** With a curve, the picture is divided at this fraction of its width. */
const CURVE_WIDTH = 0.58;

/** A stated height, or a time at which to read the curve. */
export type TideInput = { heightM: number } | { day: TideDay; timeMinutes: number };

export function drawTideInput(level: ProblemLevel, sampler: Sampler): TideInput {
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

export function createHeightEquation(
  firstM: number,
  operator: '+' | '−',
  secondM: number,
): Equation {
  const resultM = operator === '+' ? firstM + secondM : firstM - secondM;
  return [formatTenths(firstM), `${operator} ${formatTenths(secondM)}`, describeMetres(resultM)];
}

/** Returns what a clearance problem takes from its tide. */
export function prepareClearance(tide: TideInput) {
  const { givens, extracts, steps, shapes, toleranceM } = buildTidePart(tide);
  return {
    tideGivens: givens,
    tideHeightM: getTideHeightM(tide),
    toleranceM,
    section: createSection(tide),
    /** Puts the tide's table, curve and steps before those of `clearance`. */
    completeProblem: (clearance: Omit<Problem, 'backdrop'>): Problem => ({
      ...clearance,
      backdrop: 'graph',
      extracts: [...extracts, ...(clearance.extracts ?? [])],
      shapes: [...shapes, ...clearance.shapes],
      steps: [...steps, ...clearance.steps],
    }),
  };
}
