import type { AnswerTexts } from '../problems/answerFields';
import { describeMiles, type Phrase } from '../problems/phrase';
import type { AnswerValues } from '../problems/problem';
import {
  createAttemptLine,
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
import { advanceOffset, computePlaneApproach } from '../radar/relativeMotion';
import { formatBearing } from '../text/formatNumbers';
import type { PlotAnswerName, PlotStage } from './plotAnswers';
import { createCpaRing, createRay } from './plotSteps';
import type { PlottingProblem } from './plottingProblem';
import type { PlotSolution } from './solvePlot';

type PlotValues = AnswerValues<PlotAnswerName>;

interface DrawnLine {
  /** Undefined until the line that it starts from is drawn. */
  startNm?: PlaneVector;
  endNm?: PlaneVector;
}

function layOff(startNm?: PlaneVector, directionDeg?: number, lengthNm?: number): DrawnLine {
  const isDrawn = startNm && directionDeg !== undefined && lengthNm !== undefined;
  return {
    startNm,
    endNm: isDrawn ? addVectors(startNm, createVector(directionDeg, lengthNm)) : undefined,
  };
}

function findClosestPointNm(startNm: PlaneVector, directionDeg: number): PlaneVector {
  const velocityKn = createVector(directionDeg, 1);
  return advanceOffset(
    startNm,
    velocityKn,
    Math.max(0, computePlaneApproach(startNm, velocityKn).tcpaMinutes),
  );
}

/** Returns the cadet's line of each stage. The relative track ends at its closest point. */
export function locateDrawnLines(
  { pointONm }: PlotSolution,
  values: PlotValues,
): Record<PlotStage['id'], DrawnLine> {
  const pointW = layOff(pointONm, values.pointWDeg, values.pointWNm);
  return {
    relativeTrack: {
      startNm: pointONm,
      endNm:
        values.trackDeg === undefined ? undefined : findClosestPointNm(pointONm, values.trackDeg),
    },
    pointW,
    newVector: layOff(pointW.endNm, values.newVectorDeg, values.newVectorNm),
  };
}

/** Returns the texts that store the line of `stage`. They are those that could be typed for it. */
export function formatDrawnLine(
  { drawnNames: [directionName, lengthName] }: PlotStage,
  lineNm: PlaneVector,
): AnswerTexts {
  return {
    [directionName]: getDirectionDeg(lineNm).toFixed(1),
    ...(lengthName && { [lengthName]: getMagnitude(lineNm).toFixed(2) }),
  };
}

export function describeSide(startNm: PlaneVector, endNm: PlaneVector): Phrase {
  const sideNm = subtractVectors(endNm, startNm);
  return [formatBearing(getDirectionDeg(sideNm)), '·', describeMiles(getMagnitude(sideNm), 2)];
}

function createMeasuredSide(color: ShapeColor, startNm: PlaneVector, endNm: PlaneVector): Shape {
  return createLine(color, [startNm, endNm], {
    arrowCount: 1,
    label: describeSide(startNm, endNm),
  });
}

function createMeasuredLength(startNm: PlaneVector, endNm: PlaneVector): Shape {
  return createLine('primary', [startNm, endNm], {
    label: describeMiles(getMagnitude(subtractVectors(endNm, startNm))),
  });
}

function buildTrackShapes({ pointONm, pointANm }: PlotSolution, trackDeg: number): Shape[] {
  const closestNm = findClosestPointNm(pointONm, trackDeg);
  const besideANm = addVectors(
    pointONm,
    createVector(trackDeg, getMagnitude(subtractVectors(pointANm, pointONm))),
  );
  return [
    createRay('primary', pointONm, trackDeg),
    createMeasuredLength(pointONm, besideANm),
    createMeasuredLength(besideANm, closestNm),
    createLine('ink', [ZERO_VECTOR, closestNm]),
    createMark('ink', 'dot', closestNm, describeMiles(getMagnitude(closestNm))),
  ];
}

/** Draws the cadet's lines, with what dividers and parallel rulers would add in `stage`. */
export function buildDrawingShapes(
  problem: PlottingProblem,
  solution: PlotSolution,
  values: PlotValues,
  stage: PlotStage,
): Shape[] {
  const { pointONm, pointANm, actionPointNm } = solution;
  const { startNm: pointWNm, endNm: newPointONm } = locateDrawnLines(solution, values).newVector;
  const shapesByStage: Record<PlotStage['id'], Shape[]> = {
    relativeTrack: values.trackDeg === undefined ? [] : buildTrackShapes(solution, values.trackDeg),
    pointW: pointWNm
      ? [
          createMeasuredSide('ink', pointWNm, pointONm),
          createMeasuredSide('secondary', pointWNm, pointANm),
          createMark('ink', 'fix', pointWNm, 'W'),
        ]
      : [],
    newVector:
      pointWNm && newPointONm
        ? [
            createMeasuredSide('accent', pointWNm, newPointONm),
            createLine('accent', [newPointONm, pointANm], { isDashed: true }),
            createRay(
              'accent',
              actionPointNm,
              getDirectionDeg(subtractVectors(pointANm, newPointONm)),
            ),
            createMark('accent', 'fix', newPointONm, 'O1'),
          ]
        : [],
  };
  const shapes = Object.entries(shapesByStage).flatMap(([stageId, stageShapes]) =>
    // Other stages keep their letters, which are strings, and lose their measurements.
    stageShapes.map(shape =>
      stageId === stage.id || typeof shape.label === 'string'
        ? shape
        : { ...shape, label: undefined },
    ),
  );
  if (stage.id !== 'newVector' || !pointWNm) return shapes;
  const speedCircle = createLine(
    'guide',
    listArcPoints(pointWNm, getMagnitude(subtractVectors(pointONm, pointWNm))),
  );
  return [
    speedCircle,
    createCpaRing(problem),
    ...shapes,
    createMark('accent', 'dot', actionPointNm, 'P'),
  ];
}

/** Draws the cadet's line of each of `stages` as a wrong answer. */
export function buildWrongLineShapes(
  solution: PlotSolution,
  values: PlotValues,
  stages: readonly PlotStage[],
): Shape[] {
  const lines = locateDrawnLines(solution, values);
  return stages.flatMap(({ id }) => {
    const { startNm, endNm } = lines[id];
    return startNm && endNm
      ? createAttemptLine(
          startNm,
          endNm,
          formatBearing(getDirectionDeg(subtractVectors(endNm, startNm))),
        )
      : [];
  });
}
