import { normalizeBearing } from '../../geodesy/angles';
import { formatPosition } from '../../geodesy/formatPosition';
import type { Position } from '../../geodesy/position';
import { computePlaneDestination } from '../../geodesy/sailings';
import { computeOffsetNm } from '../../radar/computeOffsetNm';
import {
  addVectors,
  createVector,
  getDirectionDeg,
  getMagnitude,
  subtractVectors,
  ZERO_VECTOR,
  type PlaneVector,
} from '../../radar/planeVector';
import { formatBearing, roundDecimal } from '../../text/formatNumbers';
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
import { drawOpenSeaPosition, roundPosition } from '../parts/sailingSteps';
import { drawStream } from '../parts/tidalStream';
import {
  describeKnots,
  describeMiles,
  formatClock,
  formatTenths,
  formatTrueBearing,
} from '../phrase';
import { createAnswer, includeIf, type Given, type Mistake, type Problem } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createAttemptLine, createMark } from '../shapes';

interface SetAndDriftInput {
  courseDeg: number;
  speedKn: number;
  startMinutes: number;
  durationMinutes: number;
  leeway: Leeway | null;
  /** From the first fix to the second. */
  trackDeg: number;
  distanceNm: number;
  /** With a position, both fixes are stated by latitude and longitude. */
  firstFix: Position | null;
}

export function drawSetAndDriftInput(level: ProblemLevel, sampler: Sampler): SetAndDriftInput {
  const { drawNumber } = sampler;
  const courseDeg = drawNumber(0, 355, 5);
  const speedKn = drawNumber(6, 11, 0.5);
  const durationMinutes = level === 1 ? MINUTES_PER_HOUR : drawNumber(90, 150, 15);
  const leeway = level > 1 ? drawLeeway(courseDeg, sampler) : null;
  const { setDeg, rateKn } = drawStream(courseDeg, sampler);
  const velocityKn = addVectors(
    createVector(courseDeg + getSignedLeewayDeg(leeway, courseDeg), speedKn),
    createVector(setDeg, rateKn),
  );
  return {
    courseDeg,
    speedKn,
    startMinutes: drawNumber(2, 20) * MINUTES_PER_HOUR,
    durationMinutes,
    leeway,
    trackDeg: Math.round(getDirectionDeg(velocityKn)),
    distanceNm: roundDecimal(computeRunNm(getMagnitude(velocityKn), durationMinutes), 1),
    firstFix: level === 3 ? drawOpenSeaPosition(sampler) : null,
  };
}

/** Returns the offset of the second fix, from the figures as they are printed. */
function describeFixes({ firstFix, trackDeg, distanceNm }: SetAndDriftInput): {
  fixNm: PlaneVector;
  givens: Given[];
} {
  if (!firstFix) {
    return {
      fixNm: createVector(trackDeg, distanceNm),
      givens: [['madeGood', [formatTrueBearing(trackDeg), '·', describeMiles(distanceNm)]]],
    };
  }
  const secondFix = roundPosition(computePlaneDestination(firstFix, trackDeg, distanceNm));
  return {
    fixNm: computeOffsetNm(firstFix, secondFix),
    givens: [
      ['firstFix', formatPosition(firstFix)],
      ['secondFix', formatPosition(secondFix)],
    ],
  };
}

export function buildSetAndDriftProblem(input: SetAndDriftInput): Problem {
  const { courseDeg, speedKn, startMinutes, durationMinutes, leeway } = input;
  const { fixNm, givens } = describeFixes(input);
  const leewayDeg = getSignedLeewayDeg(leeway, courseDeg);
  const runNm = computeRunNm(speedKn, durationMinutes);

  function solveAnswers(waterTrackDeg: number) {
    const streamNm = subtractVectors(fixNm, createVector(waterTrackDeg, runNm));
    return { set: getDirectionDeg(streamNm), drift: getMagnitude(streamNm) };
  }

  const { set: setDeg, drift: driftNm } = solveAnswers(courseDeg + leewayDeg);
  const waterEndNm = createVector(courseDeg + leewayDeg, runNm);
  const rateKn = (driftNm * MINUTES_PER_HOUR) / durationMinutes;
  return {
    taskId: 'setAndDrift',
    backdrop: 'chart',
    givens: [
      ['course', formatTrueBearing(courseDeg)],
      ['shipSpeed', describeKnots(speedKn)],
      ['period', formatPeriod(startMinutes, durationMinutes)],
      ...givens,
      ...listLeewayGivens(leeway),
    ],
    shapes: [
      createMark('ink', 'fix', ZERO_VECTOR, formatClock(startMinutes)),
      createMark('ink', 'fix', fixNm, formatClock(startMinutes + durationMinutes)),
    ],
    steps: [
      ...listWaterTrackSteps(courseDeg, leewayDeg, solveAnswers(courseDeg - leewayDeg)),
      {
        id: 'run',
        equations: [buildRunEquation(speedKn, durationMinutes)],
        shapes: [
          createChartVector('waterTrack', ZERO_VECTOR, waterEndNm),
          createMark('ink', 'deadReckoning', waterEndNm),
        ],
      },
      {
        id: 'setAndDrift',
        equations: [
          [
            `${formatTenths(getMagnitude(fixNm))} (${formatBearing(getDirectionDeg(fixNm))})`,
            `− ${formatTenths(runNm)} (${formatBearing(courseDeg + leewayDeg)})`,
            [describeMiles(driftNm), '·', formatTrueBearing(setDeg)],
          ],
        ],
        shapes: [
          createChartVector('groundTrack', ZERO_VECTOR, fixNm),
          createChartVector('stream', waterEndNm, fixNm),
        ],
        answers: [
          createAnswer('set', 'trueBearing', setDeg, 5),
          createAnswer('drift', 'distance', driftNm, 0.2),
        ],
        mistakes: [{ id: 'setReversed', values: { set: normalizeBearing(setDeg + 180) } }],
      },
      {
        id: 'rate',
        equations: [
          [
            formatTenths(driftNm),
            `× ${MINUTES_PER_HOUR} ÷ ${durationMinutes}`,
            describeKnots(rateKn),
          ],
        ],
        answers: [createAnswer('rate', 'speed', rateKn, 0.2)],
        mistakes: includeIf<Mistake>(durationMinutes !== MINUTES_PER_HOUR, {
          id: 'driftAsRate',
          values: { rate: driftNm },
        }),
      },
    ],
    attempt: {
      name: 'set',
      buildShapes: answerDeg =>
        createAttemptLine(
          waterEndNm,
          addVectors(waterEndNm, createVector(answerDeg, driftNm)),
          formatBearing(answerDeg),
        ),
    },
  };
}
