import { computeHorizonDistanceNm, STANDARD_HORIZON_FACTOR } from '../../chartwork/distanceOff';
import { ZERO_VECTOR } from '../../radar/planeVector';
import {
  buildLightHeightPart,
  computeLightHeightM,
  drawLightInput,
  type LightInput,
} from '../parts/lightHeight';
import { buildHorizonScene, listCurvedSeaPoints } from '../parts/silhouettes';
import { describeMetres, describeMiles, formatTenths } from '../phrase';
import { createAnswer, type Equation, type Problem } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import { createLine, createMark, createPoint } from '../shapes';

interface DippingInput {
  light: LightInput;
  eyeHeightM: number;
}

export function drawDippingInput(level: ProblemLevel, sampler: Sampler): DippingInput {
  return {
    light: drawLightInput(level, sampler),
    eyeHeightM: sampler.drawNumber(4, 24, level === 1 ? 1 : 0.5),
  };
}

export function buildDippingProblem({ light, eyeHeightM }: DippingInput): Problem {
  const eyeRangeNm = computeHorizonDistanceNm(eyeHeightM);
  const solveAnswers = (heightM: number) => ({
    distanceOff: computeHorizonDistanceNm(heightM) + eyeRangeNm,
  });
  const heightM = computeLightHeightM(light);
  const { givens, extracts, steps } = buildLightHeightPart(light, solveAnswers);
  const lightRangeNm = computeHorizonDistanceNm(heightM);
  const rangeNm = lightRangeNm + eyeRangeNm;
  const [eye, lantern] = [createPoint(-4, 0), createPoint(6, 0)];
  const buildHorizonEquation = (aboveSeaM: number): Equation => [
    String(STANDARD_HORIZON_FACTOR),
    `× √${formatTenths(aboveSeaM)}`,
    describeMiles(computeHorizonDistanceNm(aboveSeaM), 2),
  ];
  return {
    taskId: 'dippingRange',
    backdrop: 'sky',
    givens: [
      ['eyeHeight', describeMetres(eyeHeightM)],
      ...givens,
      ['horizonFormula', `${STANDARD_HORIZON_FACTOR} √h`],
    ],
    extracts,
    shapes: buildHorizonScene(eye, lantern),
    steps: [
      ...steps,
      {
        id: 'lightHorizon',
        equations: [buildHorizonEquation(heightM)],
        shapes: [
          createLine('accent', [lantern, ZERO_VECTOR], { label: describeMiles(lightRangeNm, 2) }),
          createMark('ink', 'dot', ZERO_VECTOR, { termId: 'horizon' }),
        ],
      },
      {
        id: 'eyeHorizon',
        equations: [buildHorizonEquation(eyeHeightM)],
        shapes: [
          createLine('primary', [eye, ZERO_VECTOR], { label: describeMiles(eyeRangeNm, 2) }),
        ],
        mistakes: [{ id: 'eyeHeightOmitted', values: { distanceOff: lightRangeNm } }],
      },
      {
        id: 'dippingRange',
        equations: [
          [lightRangeNm.toFixed(2), `+ ${eyeRangeNm.toFixed(2)}`, describeMiles(rangeNm)],
        ],
        shapes: [
          createLine('ink', listCurvedSeaPoints(eye.east, lantern.east), {
            label: describeMiles(rangeNm),
          }),
        ],
        answers: [createAnswer('distanceOff', 'distance', rangeNm, 0.2)],
        mistakes: [
          {
            id: 'heightsAdded',
            values: { distanceOff: computeHorizonDistanceNm(heightM + eyeHeightM) },
          },
        ],
      },
    ],
  };
}
