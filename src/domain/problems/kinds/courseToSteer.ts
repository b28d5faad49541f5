import { formatDegrees } from '../../celestial/formatAngles';
import { computeCourseToSteer } from '../../chartwork/computeCourseToSteer';
import { normalizeBearing, normalizeSignedAngle } from '../../geodesy/angles';
import { addVectors, createVector, ZERO_VECTOR } from '../../radar/planeVector';
import { formatBearing } from '../../text/formatNumbers';
import { MINUTES_PER_HOUR } from '../../time';
import { buildRunEquation, createChartVector } from '../parts/chartVectors';
import { drawLeeway, getSignedLeewayDeg, listLeewayGivens, type Leeway } from '../parts/leeway';
import {
  describeSteeringCompass,
  drawSteeringCompass,
  findDeviationDeg,
  type SteeringCompass,
} from '../parts/steeringCompass';
import { buildStreamPart, drawDiamond, drawStream, type StreamInput } from '../parts/tidalStream';
import {
  describeKnots,
  formatAddend,
  formatCompassBearing,
  formatTenths,
  formatTrueBearing,
  formatWholeDegrees,
} from '../phrase';
import { createAnswer, includeIf, type Problem, type Step } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createAngle, createAttemptLine, createLine, createMark } from '../shapes';

const COURSE_TOLERANCE_DEG = 2;

interface CourseToSteerInput {
  trackDeg: number;
  speedKn: number;
  stream: StreamInput;
  leeway: Leeway | null;
  compass: SteeringCompass | null;
}

export function drawCourseToSteerInput(level: ProblemLevel, sampler: Sampler): CourseToSteerInput {
  const trackDeg = sampler.drawNumber(0, 355, level === 1 ? 5 : 1);
  return {
    trackDeg,
    speedKn: sampler.drawNumber(6, 11, 0.5),
    stream:
      level === 1 ? drawStream(trackDeg, sampler) : drawDiamond(trackDeg, level === 3, sampler),
    leeway: level > 1 ? drawLeeway(trackDeg, sampler) : null,
    compass: level === 3 ? drawSteeringCompass(sampler) : null,
  };
}

function buildCompassCourseStep(trueCourseDeg: number, compass: SteeringCompass): Step {
  const { variationDeg } = compass;
  const magneticDeg = trueCourseDeg - variationDeg;
  const deviationDeg = findDeviationDeg(compass, magneticDeg);
  const convertToCompass = (courseDeg: number) =>
    normalizeBearing(courseDeg - findDeviationDeg(compass, courseDeg));
  const magneticText = `${formatBearing(magneticDeg)}M`;
  return {
    id: 'compassCourse',
    equations: [
      [formatTrueBearing(trueCourseDeg), formatAddend(-variationDeg, formatDegrees), magneticText],
      [
        magneticText,
        formatAddend(-deviationDeg, formatDegrees),
        formatCompassBearing(convertToCompass(magneticDeg)),
      ],
    ],
    answers: [
      createAnswer(
        'compassCourse',
        'compassBearing',
        convertToCompass(magneticDeg),
        COURSE_TOLERANCE_DEG,
      ),
    ],
    mistakes: [
      {
        id: 'variationReversed',
        values: {
          courseToSteer: trueCourseDeg,
          compassCourse: convertToCompass(trueCourseDeg + variationDeg),
        },
      },
      {
        id: 'deviationReversed',
        values: {
          courseToSteer: trueCourseDeg,
          compassCourse: normalizeBearing(magneticDeg + deviationDeg),
        },
      },
    ],
  };
}

export function buildCourseToSteerProblem(input: CourseToSteerInput): Problem | null {
  const { trackDeg, speedKn, leeway, compass } = input;
  const stream = buildStreamPart(input.stream);
  const triangle = { trackDeg, speedKn, setDeg: stream.setDeg, driftKn: stream.rateKn };
  const solution = computeCourseToSteer(triangle);
  const reversed = computeCourseToSteer({ ...triangle, setDeg: stream.setDeg + 180 });
  if (!solution || !reversed) return null;

  const { courseDeg: waterTrackDeg, speedMadeGoodKn } = solution;
  const leewayDeg = getSignedLeewayDeg(leeway, waterTrackDeg);
  const courseDeg = normalizeBearing(Math.round(waterTrackDeg - leewayDeg));
  const downstreamCourseDeg = normalizeBearing(reversed.courseDeg - leewayDeg);
  const allowanceDeg = normalizeSignedAngle(waterTrackDeg - trackDeg);
  const allowanceText = formatWholeDegrees(Math.abs(allowanceDeg));
  const streamAngleText = formatWholeDegrees(
    Math.abs(normalizeSignedAngle(stream.setDeg - trackDeg)),
  );
  const [rateText, speedText] = [formatTenths(stream.rateKn), formatTenths(speedKn)];
  const streamEndNm = createVector(stream.setDeg, stream.rateKn);
  const trackEndNm = createVector(trackDeg, speedMadeGoodKn);
  const getRunEndNm = (directionDeg: number) =>
    addVectors(streamEndNm, createVector(directionDeg, speedKn));
  const courseAnswer = createAnswer(
    'courseToSteer',
    'trueBearing',
    courseDeg,
    COURSE_TOLERANCE_DEG,
  );
  const compassData = describeSteeringCompass(compass);

  return {
    taskId: 'courseToSteer',
    backdrop: 'chart',
    givens: [
      ['makeGood', formatTrueBearing(trackDeg)],
      ['shipSpeed', describeKnots(speedKn)],
      ...stream.givens,
      ...listLeewayGivens(leeway),
      ...compassData.givens,
    ],
    extracts: [...stream.extracts, ...compassData.extracts],
    shapes: [
      createLine('ink', [ZERO_VECTOR, createVector(trackDeg, speedKn + stream.rateKn)], {
        isDashed: true,
      }),
      createMark('ink', 'fix', ZERO_VECTOR),
    ],
    steps: [
      ...stream.steps,
      {
        id: 'streamFirst',
        equations: [buildRunEquation(stream.rateKn, MINUTES_PER_HOUR)],
        shapes: [
          createChartVector('stream', ZERO_VECTOR, streamEndNm),
          createMark('ink', 'dot', streamEndNm),
        ],
        mistakes: [
          {
            id: 'streamReversed',
            values: { courseToSteer: downstreamCourseDeg, groundSpeed: reversed.speedMadeGoodKn },
          },
        ],
      },
      {
        id: 'allowance',
        equations: [
          ['sin⁻¹', `(${rateText} × sin ${streamAngleText} ÷ ${speedText})`, allowanceText],
        ],
        shapes: [
          createAngle(trackEndNm, trackDeg + 180, allowanceDeg, allowanceText),
          createMark('ink', 'dot', trackEndNm),
        ],
      },
      {
        id: 'steer',
        equations: [
          [
            formatBearing(trackDeg),
            formatAddend(allowanceDeg, formatWholeDegrees),
            formatTrueBearing(waterTrackDeg),
          ],
        ],
        shapes: [createChartVector('waterTrack', streamEndNm, trackEndNm)],
        answers: includeIf(!leeway, courseAnswer),
        mistakes: [
          {
            id: 'allowanceReversed',
            values: { courseToSteer: downstreamCourseDeg, groundSpeed: speedMadeGoodKn },
          },
        ],
      },
      ...includeIf<Step>(leeway !== null, {
        id: 'headUp',
        equations: [
          [
            formatBearing(waterTrackDeg),
            formatAddend(-leewayDeg, formatWholeDegrees),
            formatTrueBearing(courseDeg),
          ],
        ],
        shapes: [
          createLine('primary', [streamEndNm, getRunEndNm(courseDeg)], { isDashed: true }),
          createMark('primary', 'dot', getRunEndNm(courseDeg), formatTrueBearing(courseDeg)),
        ],
        answers: [courseAnswer],
        mistakes: [
          {
            id: 'leewayReversed',
            values: { courseToSteer: normalizeBearing(waterTrackDeg + leewayDeg) },
          },
        ],
      }),
      ...(compass ? [buildCompassCourseStep(courseDeg, compass)] : []),
      {
        id: 'groundSpeed',
        equations: [
          [
            `${speedText} cos ${allowanceText}`,
            `+ ${rateText} cos ${streamAngleText}`,
            describeKnots(speedMadeGoodKn),
          ],
        ],
        shapes: [createChartVector('groundTrack', ZERO_VECTOR, trackEndNm)],
        answers: [createAnswer('groundSpeed', 'speed', speedMadeGoodKn, 0.2)],
      },
    ],
    attempt: {
      name: 'courseToSteer',
      buildShapes: answerDeg =>
        createAttemptLine(streamEndNm, getRunEndNm(answerDeg), formatBearing(answerDeg)),
    },
  };
}
