import { computeSkyPosition, solvePzxTriangle } from '../../celestial/computeSkyPosition';
import { formatDegreesMinutes, roundToTenthArcmin } from '../../celestial/formatAngles';
import { RELIABLE_SIGHT_LIMITS } from '../../celestial/reduceSight';
import { ARCMIN_PER_DEGREE } from '../../geodesy/angles';
import { formatCoordinate } from '../../geodesy/formatPosition';
import { addVectors, createVector, ZERO_VECTOR } from '../../radar/planeVector';
import {
  buildAzimuthStep,
  buildCalculatedAltitudeStep,
  drawSunInput,
  readAlmanac,
  type SunInput,
} from '../parts/sunAlmanac';
import { buildAltitudePart, drawAltitudeInput, type AltitudeInput } from '../parts/sunAltitude';
import { describeMiles, formatTrueBearing, type Phrase } from '../phrase';
import { createAnswer, type Problem } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import { ARCMIN_DEG, type Sampler } from '../sampler';
import { createAttemptLine, createLine, createMark, listArcPoints } from '../shapes';

interface InterceptInput {
  sun: SunInput;
  altitude: AltitudeInput;
}

export function drawInterceptInput(level: ProblemLevel, sampler: Sampler): InterceptInput {
  const { drawNumber, drawSign } = sampler;
  const sun = drawSunInput(
    {
      lhaDeg: drawSign() * drawNumber(25, 60, 0.01),
      hasAlmanac: level === 3,
      isWorldwide: level === 3,
    },
    sampler,
  );
  const trueAltitudeDeg =
    computeSkyPosition('sun', sun.position, sun.timeMs).altitudeDeg +
    drawSign() * drawNumber(4, 12, 0.1) * ARCMIN_DEG;
  return { sun, altitude: drawAltitudeInput(trueAltitudeDeg, level > 1, sampler) };
}

function describeIntercept(interceptNm: number): Phrase {
  return [describeMiles(Math.abs(interceptNm)), { termId: interceptNm < 0 ? 'away' : 'towards' }];
}

export function buildInterceptProblem({ sun, altitude }: InterceptInput): Problem | null {
  const { lat } = sun.position;
  const { decDeg, lhaDeg, declination, hourAngle } = readAlmanac(sun);
  const { altitudeDeg, azimuthDeg } = solvePzxTriangle(lat, decDeg, lhaDeg);
  if (altitudeDeg < RELIABLE_SIGHT_LIMITS.minAltitudeDeg) return null;

  const calculatedDeg = roundToTenthArcmin(altitudeDeg);
  const calculatedText = formatDegreesMinutes(calculatedDeg);
  const solveAnswers = (observedDeg: number) => ({
    calculatedAltitude: calculatedDeg,
    intercept: (observedDeg - calculatedDeg) * ARCMIN_PER_DEGREE,
  });
  const { trueAltitudeDeg, givens, extracts, steps } = buildAltitudePart(
    altitude,
    sun.timeMs,
    solveAnswers,
  );
  const interceptNm = solveAnswers(trueAltitudeDeg).intercept;
  const terminalNm = createVector(azimuthDeg, interceptNm);
  const plotRadiusNm = 1.6 * Math.abs(interceptNm);
  const sunNm = createVector(azimuthDeg, plotRadiusNm);
  return {
    taskId: 'intercept',
    backdrop: 'ocean',
    givens: [
      ['latitude', formatCoordinate(lat, 'lat')],
      ...hourAngle.givens,
      ...declination.givens,
      ...givens,
    ],
    extracts: [...declination.extracts, ...extracts],
    shapes: [
      createLine('guide', listArcPoints(ZERO_VECTOR, plotRadiusNm)),
      createMark('ink', 'deadReckoning', ZERO_VECTOR, 'DR'),
    ],
    steps: [
      ...hourAngle.steps,
      ...declination.steps,
      {
        ...buildCalculatedAltitudeStep(lat, decDeg, lhaDeg),
        answers: [createAnswer('calculatedAltitude', 'altitude', calculatedDeg, 0.5 * ARCMIN_DEG)],
      },
      buildAzimuthStep(lat, decDeg, lhaDeg, [
        createLine('ink', [ZERO_VECTOR, sunNm], { isDashed: true }),
        createMark('accent', 'sun', sunNm, formatTrueBearing(azimuthDeg, 1)),
      ]),
      ...steps,
      {
        id: 'intercept',
        equations: [
          [
            formatDegreesMinutes(trueAltitudeDeg),
            `− ${calculatedText}`,
            describeIntercept(interceptNm),
          ],
        ],
        shapes: [
          createLine('primary', [ZERO_VECTOR, terminalNm], {
            arrowCount: 1,
            label: describeIntercept(interceptNm),
          }),
          createLine(
            'secondary',
            [-90, 90].map(turnDeg =>
              addVectors(terminalNm, createVector(azimuthDeg + turnDeg, 0.78 * plotRadiusNm)),
            ),
            { label: { termId: 'positionLine' } },
          ),
          createMark('ink', 'dot', terminalNm),
        ],
        answers: [createAnswer('intercept', 'intercept', interceptNm, 0.5)],
        mistakes: [{ id: 'interceptMisnamed', values: { intercept: -interceptNm } }],
      },
    ],
    attempt: {
      name: 'intercept',
      buildShapes: answerNm =>
        createAttemptLine(
          ZERO_VECTOR,
          createVector(azimuthDeg, answerNm),
          describeMiles(Math.abs(answerNm)),
        ),
    },
  };
}
