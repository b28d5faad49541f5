import {
  buildRingSectorPath,
  getPolarPoint,
  type Point,
} from '../../../components/diagrams/polarGeometry';
import { SCOPE_SIZE, type RadarProjection } from '../../../components/radar/radarProjection';
import type { PlottingProblem } from '../../../domain/plotting/plottingProblem';
import { getEchoOffsetNm, type PlotSolution } from '../../../domain/plotting/solvePlot';
import {
  getDirectionDeg,
  subtractVectors,
  ZERO_VECTOR,
  type PlaneVector,
} from '../../../domain/radar/planeVector';
import type { PlotColors } from '../../../styles/plotColors';

export type PlotProjection = Pick<RadarProjection, 'getPoint' | 'unitsPerNm'>;

export const CONSTRUCTION_STEPS = [
  'echoes',
  'approach',
  'ownWay',
  'targetWay',
  'aspect',
  'newTrack',
  'newCourse',
] as const;

export type ConstructionStep = (typeof CONSTRUCTION_STEPS)[number];

/** What one step adds to the plot. The paths are SVG path data. */
interface ConstructionLayer {
  color: keyof PlotColors;
  solidPath: string;
  dashedPath?: string;
  labels: (Point & { text: string })[];
}

const MARK_RADIUS = 2.5;
const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_ANGLE_DEG = 150;
const ASPECT_ARC_RADIUS = 36;
const LABEL_DISTANCE = 15;
const WORD_LABEL_DISTANCE = 20;
/** Reaches the edge of the canvas from any point on it. */
const RAY_LENGTH = Math.SQRT2 * SCOPE_SIZE;

function buildPolyline(...points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function getSideDirectionDeg(startNm: PlaneVector, endNm: PlaneVector): number {
  return getDirectionDeg(subtractVectors(endNm, startNm));
}

/** Returns functions that build canvas paths from offsets on a north-up `projection`. */
function createPathBuilders({ getPoint }: PlotProjection) {
  return {
    buildCircle(centerNm: PlaneVector, radius = MARK_RADIUS): string {
      const { x, y } = getPoint(centerNm);
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
    },
    buildLine: (...offsetsNm: PlaneVector[]) => buildPolyline(...offsetsNm.map(getPoint)),
    buildRay(startNm: PlaneVector, directionDeg: number, length = RAY_LENGTH): string {
      const start = getPoint(startNm);
      return buildPolyline(start, getPolarPoint(start, length, directionDeg));
    },
    /** The arrowhead is just past the middle of the side, clear of the second echo. */
    buildArrow(startNm: PlaneVector, endNm: PlaneVector): string {
      const [start, end] = [getPoint(startNm), getPoint(endNm)];
      const directionDeg = getSideDirectionDeg(startNm, endNm);
      const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
      const tip = getPolarPoint(middle, 2 * ARROWHEAD_LENGTH, directionDeg);
      const getBarb = (angleDeg: number) =>
        getPolarPoint(tip, ARROWHEAD_LENGTH, directionDeg + angleDeg);
      return (
        buildPolyline(start, end) +
        buildPolyline(getBarb(-ARROWHEAD_ANGLE_DEG), tip, getBarb(ARROWHEAD_ANGLE_DEG))
      );
    },
    /** `angleDeg` is signed, clockwise from `startDeg`. */
    buildWedge(centerNm: PlaneVector, startDeg: number, angleDeg: number): string {
      return buildRingSectorPath(
        getPoint(centerNm),
        0,
        ASPECT_ARC_RADIUS,
        startDeg + Math.min(angleDeg, 0),
        startDeg + Math.max(angleDeg, 0),
      );
    },
  };
}

/** Sets the labels of the relative track on its side away from W, clear of the triangle. */
function buildLabels(solution: PlotSolution, { getPoint }: PlotProjection) {
  const { pointONm, pointANm, pointWNm } = solution;
  const sideOA = subtractVectors(pointANm, pointONm);
  const sideOW = subtractVectors(pointWNm, pointONm);
  const isWOnLeft = sideOA.east * sideOW.north > sideOA.north * sideOW.east;
  const outwardDeg = getDirectionDeg(sideOA) + (isWOnLeft ? 90 : -90);
  const createLabel = (
    text: string,
    offsetNm: PlaneVector,
    directionDeg = outwardDeg,
    distance = LABEL_DISTANCE,
  ) => ({
    text,
    ...getPolarPoint(getPoint(offsetNm), distance, directionDeg),
  });
  return {
    o: createLabel('O', pointONm),
    a: createLabel('A', pointANm),
    w: createLabel('W', pointWNm, outwardDeg + 180),
    action: createLabel('P', solution.actionPointNm, outwardDeg + 180),
    newO: createLabel('O1', solution.newPointONm, solution.newCourseDeg),
    cpa: createLabel(
      'CPA',
      solution.cpaPointNm,
      getDirectionDeg(solution.cpaPointNm),
      WORD_LABEL_DISTANCE,
    ),
  };
}

export function buildConstruction(
  problem: PlottingProblem,
  solution: PlotSolution,
  projection: PlotProjection,
): Record<ConstructionStep, ConstructionLayer> {
  const { pointONm, pointANm, pointWNm, cpaPointNm, actionPointNm, newPointONm } = solution;
  const { buildArrow, buildCircle, buildLine, buildRay, buildWedge } =
    createPathBuilders(projection);
  const labels = buildLabels(solution, projection);
  return {
    echoes: {
      color: 'relative',
      solidPath: problem.observations.map(echo => buildCircle(getEchoOffsetNm(echo))).join(''),
      labels: [labels.o, labels.a],
    },
    approach: {
      color: 'relative',
      solidPath: buildArrow(pointONm, pointANm) + buildLine(ZERO_VECTOR, cpaPointNm),
      dashedPath: buildRay(pointANm, getSideDirectionDeg(pointONm, pointANm)),
      labels: [labels.cpa],
    },
    ownWay: {
      color: 'ownShip',
      solidPath: buildCircle(pointWNm) + buildArrow(pointWNm, pointONm),
      labels: [labels.w],
    },
    targetWay: { color: 'target', solidPath: buildArrow(pointWNm, pointANm), labels: [] },
    aspect: {
      color: 'target',
      solidPath: buildWedge(pointANm, solution.targetCourseDeg, solution.aspectDeg),
      dashedPath:
        buildLine(pointANm, ZERO_VECTOR) +
        buildRay(pointANm, solution.targetCourseDeg, 2 * ASPECT_ARC_RADIUS),
      labels: [],
    },
    newTrack: {
      color: 'alteration',
      solidPath: buildCircle(actionPointNm) + buildRay(actionPointNm, solution.newTrackDeg),
      dashedPath: buildCircle(ZERO_VECTOR, problem.requiredCpaNm * projection.unitsPerNm),
      labels: [labels.action],
    },
    newCourse: {
      color: 'alteration',
      solidPath: buildCircle(newPointONm) + buildArrow(pointWNm, newPointONm),
      dashedPath: buildLine(pointANm, newPointONm),
      labels: [labels.newO],
    },
  };
}
