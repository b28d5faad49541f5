import { computeRunningFix } from '../../chartwork/computeRunningFix';
import { normalizeBearing, normalizeSignedAngle } from '../../geodesy/angles';
import {
  addVectors,
  createVector,
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  ZERO_VECTOR,
} from '../../radar/planeVector';
import { MINUTES_PER_HOUR } from '../../time';
import {
  buildRunEquation,
  computeRunNm,
  createChartVector,
  formatPeriod,
} from '../parts/chartVectors';
import {
  drawLeeway,
  getSignedLeewayDeg,
  listLeewayGivens,
  listWaterTrackSteps,
  type Leeway,
} from '../parts/leeway';
import { buildStreamPart, drawStream, type Stream } from '../parts/tidalStream';
import {
  describeKnots,
  describeMiles,
  formatTenths,
  formatTrueBearing,
  formatWholeDegrees,
} from '../phrase';
import { createAnswer, includeIf, type Problem, type Step } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createAttemptLine, createLine, createMark } from '../shapes';

interface RunningFixInput {
  courseDeg: number;
  speedKn: number;
  startMinutes: number;
  durationMinutes: number;
  firstBearingDeg: number;
  secondBearingDeg: number;
  stream: Stream | null;
  leeway: Leeway | null;
}

export function drawRunningFixInput(level: ProblemLevel, sampler: Sampler): RunningFixInput {
  const { drawNumber, drawSign } = sampler;
  const courseDeg = drawNumber(0, 355, 5);
  const sideSign = drawSign();
  return {
    courseDeg,
    speedKn: drawNumber(8, 13),
    startMinutes: drawNumber(2, 22) * MINUTES_PER_HOUR,
    durationMinutes: drawNumber(30, 48, 6),
    firstBearingDeg: normalizeBearing(courseDeg + sideSign * drawNumber(35, 55)),
    secondBearingDeg: normalizeBearing(courseDeg + sideSign * drawNumber(95, 125)),
    stream: level > 1 ? drawStream(courseDeg, sampler) : null,
    leeway: level === 3 ? drawLeeway(courseDeg, sampler) : null,
  };
}

export function buildRunningFixProblem(input: RunningFixInput): Problem | null {
  const { courseDeg, speedKn, durationMinutes, firstBearingDeg, secondBearingDeg, stream, leeway } =
    input;
  const leewayDeg = getSignedLeewayDeg(leeway, courseDeg);
  const runNm = computeRunNm(speedKn, durationMinutes);
  const { setDeg, rateKn } = stream ?? { setDeg: 0, rateKn: 0 };
  const waterRunNm = createVector(courseDeg + leewayDeg, runNm);
  const driftNm = createVector(setDeg, computeRunNm(rateKn, durationMinutes));
  const groundRunNm = addVectors(waterRunNm, driftNm);
  const [fix, reversedStreamFix, reversedLeewayFix] = [
    groundRunNm,
    subtractVectors(waterRunNm, driftNm),
    addVectors(createVector(courseDeg - leewayDeg, runNm), driftNm),
  ].map(offsetNm => computeRunningFix(firstBearingDeg, secondBearingDeg, offsetNm));
  if (!fix || !reversedStreamFix || !reversedLeewayFix) return null;

  // The light is at the origin. The run can be laid off from any point of the first position line.
  const getShipOffsetNm = (bearingDeg: number, distanceNm: number) =>
    createVector(bearingDeg + 180, distanceNm);
  const startNm = getShipOffsetNm(firstBearingDeg, 1.25 * fix.firstDistanceNm);
  const waterEndNm = addVectors(startNm, waterRunNm);
  const groundEndNm = addVectors(startNm, groundRunNm);
  const fixNm = getShipOffsetNm(secondBearingDeg, fix.secondDistanceNm);
  const createPositionLine = (bearingDeg: number, distanceNm: number) =>
    createLine('ink', [ZERO_VECTOR, getShipOffsetNm(bearingDeg, 1.35 * distanceNm)], {
      label: formatTrueBearing(bearingDeg),
    });
  const formatAngleFromFirst = (directionDeg: number) =>
    formatWholeDegrees(Math.abs(normalizeSignedAngle(directionDeg - firstBearingDeg)));
  return {
    taskId: 'runningFix',
    backdrop: 'chart',
    givens: [
      ['firstBearing', formatTrueBearing(firstBearingDeg)],
      ['secondBearing', formatTrueBearing(secondBearingDeg)],
      ['period', formatPeriod(input.startMinutes, durationMinutes)],
      ['course', formatTrueBearing(courseDeg)],
      ['shipSpeed', describeKnots(speedKn)],
      ...(stream ? buildStreamPart(stream).givens : []),
      ...listLeewayGivens(leeway),
    ],
    shapes: [
      createPositionLine(firstBearingDeg, fix.firstDistanceNm),
      createPositionLine(secondBearingDeg, fix.secondDistanceNm),
      createMark('ink', 'light', ZERO_VECTOR),
    ],
    steps: [
      ...listWaterTrackSteps(courseDeg, leewayDeg, {
        distanceOff: reversedLeewayFix.secondDistanceNm,
      }),
      {
        id: 'runFromLine',
        equations: [buildRunEquation(speedKn, durationMinutes)],
        shapes: [
          createChartVector('waterTrack', startNm, waterEndNm),
          createMark('ink', 'dot', startNm),
        ],
      },
      ...includeIf<Step>(stream !== null, {
        id: 'streamLast',
        equations: [buildRunEquation(rateKn, durationMinutes)],
        shapes: [createChartVector('stream', waterEndNm, groundEndNm)],
        mistakes: [
          { id: 'streamReversed', values: { distanceOff: reversedStreamFix.secondDistanceNm } },
        ],
      }),
      {
        id: 'transfer',
        shapes: [
          createLine(
            'accent',
            [
              groundEndNm,
              addVectors(fixNm, createVector(firstBearingDeg, 0.3 * fix.firstDistanceNm)),
            ],
            { arrowCount: 2 },
          ),
        ],
      },
      {
        id: 'runningFix',
        equations: [
          [
            formatTenths(getMagnitude(groundRunNm)),
            `× sin ${formatAngleFromFirst(getDirectionDeg(groundRunNm))} ÷ sin ${formatAngleFromFirst(secondBearingDeg)}`,
            describeMiles(fix.secondDistanceNm),
          ],
        ],
        shapes: [createMark('ink', 'fix', fixNm, describeMiles(fix.secondDistanceNm))],
        answers: [createAnswer('distanceOff', 'distance', fix.secondDistanceNm, 0.2)],
        mistakes: [{ id: 'firstBearingDistance', values: { distanceOff: fix.firstDistanceNm } }],
      },
    ],
    attempt: {
      name: 'distanceOff',
      buildShapes: answerNm =>
        createAttemptLine(
          fixNm,
          getShipOffsetNm(secondBearingDeg, answerNm),
          describeMiles(answerNm),
        ),
    },
  };
}
