import { formatDegrees } from '../../celestial/formatAngles';
import {
  addVectors,
  createVector,
  getDirectionDeg,
  getMagnitude,
  ZERO_VECTOR,
} from '../../radar/planeVector';
import { formatBearing } from '../../text/formatNumbers';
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
import {
  describeSteeringCompass,
  drawSteeringCompass,
  readDeviationDeg,
  type SteeringCompass,
} from '../parts/steeringCompass';
import { buildStreamPart, drawDiamond, drawStream, type StreamInput } from '../parts/tidalStream';
import {
  describeKnots,
  describeMiles,
  formatAddend,
  formatCompassBearing,
  formatTenths,
  formatTrueBearing,
} from '../phrase';
import {
  createAnswer,
  includeIf,
  type AnswerValues,
  type Given,
  type Problem,
  type Step,
} from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createAttemptLine, createLine, createMark } from '../shapes';

interface EstimateInput {
  /** By `compass` or, if that is null, true. */
  courseDeg: number;
  speedKn: number;
  /** A tidal diamond states its own period instead. */
  startMinutes: number;
  durationMinutes: number;
  stream: StreamInput;
  leeway: Leeway | null;
  compass: SteeringCompass | null;
}

export function drawEstimateInput(level: ProblemLevel, sampler: Sampler): EstimateInput {
  const { drawNumber } = sampler;
  const courseDeg = drawNumber(0, 355, level === 1 ? 5 : 1);
  return {
    courseDeg,
    speedKn: drawNumber(6, 12, 0.5),
    startMinutes: drawNumber(2, 20) * MINUTES_PER_HOUR,
    durationMinutes: level === 2 ? drawNumber(90, 150, 15) : MINUTES_PER_HOUR,
    stream: level === 3 ? drawDiamond(courseDeg, true, sampler) : drawStream(courseDeg, sampler),
    leeway: level > 1 ? drawLeeway(courseDeg, sampler) : null,
    compass: level === 3 ? drawSteeringCompass(sampler) : null,
  };
}

function buildTrueCourseStep(
  compassCourseDeg: number,
  compass: SteeringCompass,
  solveAnswers: (courseErrorDeg: number) => AnswerValues,
): Step {
  const { variationDeg } = compass;
  const deviationDeg = readDeviationDeg(compass, compassCourseDeg);
  const magneticDeg = compassCourseDeg + deviationDeg;
  const magneticText = `${formatBearing(magneticDeg, 1)}M`;
  return {
    id: 'trueCourse',
    equations: [
      [
        formatCompassBearing(compassCourseDeg),
        formatAddend(deviationDeg, formatDegrees),
        magneticText,
      ],
      [
        magneticText,
        formatAddend(variationDeg, formatDegrees),
        formatTrueBearing(magneticDeg + variationDeg, 1),
      ],
    ],
    mistakes: [
      { id: 'variationReversed', values: solveAnswers(-2 * variationDeg) },
      { id: 'deviationReversed', values: solveAnswers(-2 * deviationDeg) },
    ],
  };
}

export function buildEstimateProblem(input: EstimateInput): Problem {
  const { courseDeg, speedKn, durationMinutes, leeway, compass } = input;
  const stream = buildStreamPart(input.stream);
  const trueCourseDeg =
    courseDeg + (compass ? readDeviationDeg(compass, courseDeg) + compass.variationDeg : 0);
  const leewayDeg = getSignedLeewayDeg(leeway, trueCourseDeg);
  const waterTrackDeg = trueCourseDeg + leewayDeg;
  const runNm = computeRunNm(speedKn, durationMinutes);
  const driftNm = computeRunNm(stream.rateKn, durationMinutes);

  function solveAnswers(courseErrorDeg: number, setDeg = stream.setDeg) {
    const offsetNm = addVectors(
      createVector(waterTrackDeg + courseErrorDeg, runNm),
      createVector(setDeg, driftNm),
    );
    return { estimateBearing: getDirectionDeg(offsetNm), estimateDistance: getMagnitude(offsetNm) };
  }

  const { estimateBearing, estimateDistance } = solveAnswers(0);
  const reckoningNm = createVector(trueCourseDeg, runNm);
  const waterEndNm = createVector(waterTrackDeg, runNm);
  const estimateNm = createVector(estimateBearing, estimateDistance);
  const compassData = describeSteeringCompass(compass);
  return {
    taskId: 'estimate',
    backdrop: 'chart',
    givens: [
      ['course', compass ? formatCompassBearing(courseDeg) : formatTrueBearing(courseDeg)],
      ['shipSpeed', describeKnots(speedKn)],
      ...stream.givens,
      ...includeIf<Given>('setDeg' in input.stream, [
        'period',
        formatPeriod(input.startMinutes, durationMinutes),
      ]),
      ...listLeewayGivens(leeway),
      ...compassData.givens,
    ],
    extracts: [...stream.extracts, ...compassData.extracts],
    shapes: [createMark('ink', 'fix', ZERO_VECTOR, { termId: 'fix' })],
    steps: [
      ...(compass ? [buildTrueCourseStep(courseDeg, compass, solveAnswers)] : []),
      ...listWaterTrackSteps(trueCourseDeg, leewayDeg, solveAnswers(-2 * leewayDeg)),
      {
        id: 'run',
        equations: [buildRunEquation(speedKn, durationMinutes)],
        shapes: [
          createLine('ink', [ZERO_VECTOR, reckoningNm], { isDashed: true }),
          createChartVector('waterTrack', ZERO_VECTOR, waterEndNm),
          createMark('ink', 'deadReckoning', reckoningNm, 'DR'),
        ],
        answers: [createAnswer('reckoningDistance', 'distance', runNm, 0.1)],
      },
      ...stream.steps,
      {
        id: 'streamLast',
        equations: [buildRunEquation(stream.rateKn, durationMinutes)],
        shapes: [
          createChartVector('stream', waterEndNm, estimateNm),
          createMark('ink', 'estimate', estimateNm, 'EP'),
        ],
        mistakes: [{ id: 'streamReversed', values: solveAnswers(0, stream.setDeg + 180) }],
      },
      {
        id: 'estimate',
        equations: [
          [
            `${formatTenths(runNm)} (${formatBearing(waterTrackDeg)})`,
            `+ ${formatTenths(driftNm)} (${formatBearing(stream.setDeg)})`,
            [describeMiles(estimateDistance), '·', formatTrueBearing(estimateBearing)],
          ],
        ],
        shapes: [createChartVector('groundTrack', ZERO_VECTOR, estimateNm)],
        answers: [
          createAnswer('estimateBearing', 'trueBearing', estimateBearing, 2),
          createAnswer('estimateDistance', 'distance', estimateDistance, 0.3),
        ],
      },
    ],
    attempt: {
      name: 'estimateBearing',
      buildShapes: answerDeg =>
        createAttemptLine(
          ZERO_VECTOR,
          createVector(answerDeg, estimateDistance),
          formatBearing(answerDeg),
        ),
    },
  };
}
