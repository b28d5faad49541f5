import {
  computeHorizonDistanceNm,
  computeVerticalAngleDistanceNm,
  STANDARD_HORIZON_FACTOR,
  VERTICAL_ANGLE_FACTOR,
} from '../../chartwork/distanceOff';
import { getDirectionDeg, ZERO_VECTOR } from '../../radar/planeVector';
import { buildLightHeightPart, drawLightInput, type LightInput } from '../parts/lightHeight';
import { buildLighthouse, buildShipProfile } from '../parts/silhouettes';
import { describeIndexError } from '../parts/sunAltitude';
import { describeMetres, describeMiles, formatAddend, formatTenths } from '../phrase';
import {
  createAnswer,
  includeIf,
  type Equation,
  type Given,
  type Problem,
  type Step,
} from '../problem';
import type { ProblemLevel } from '../problemKinds';
import type { Sampler } from '../sampler';
import {
  createAngle,
  createArea,
  createLine,
  createMark,
  createPoint,
  listCurvePoints,
  listRectanglePoints,
} from '../shapes';

// Both pictures are side views about 10 units wide, with heights exaggerated.
const SEA_EXTENT = 30;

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

function getCurvedSeaPoint(east: number) {
  return createPoint(east, -0.075 * east ** 2);
}

export function buildDippingProblem({ light, eyeHeightM }: DippingInput): Problem {
  const eyeRangeNm = computeHorizonDistanceNm(eyeHeightM);
  const solveAnswers = (heightM: number) => ({
    distanceOff: computeHorizonDistanceNm(heightM) + eyeRangeNm,
  });
  const { heightM, givens, extracts, steps } = buildLightHeightPart(light, solveAnswers);
  const lightRangeNm = computeHorizonDistanceNm(heightM);
  const rangeNm = lightRangeNm + eyeRangeNm;
  const [eye, lantern] = [createPoint(-4, 0), createPoint(6, 0)];
  const listSeaPoints = (west: number, east: number) =>
    listCurvePoints(fraction => getCurvedSeaPoint(west + fraction * (east - west)));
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
    shapes: [
      ...buildLighthouse(getCurvedSeaPoint(lantern.east), lantern),
      ...buildShipProfile(getCurvedSeaPoint(eye.east), -getCurvedSeaPoint(eye.east).north),
      createArea('sea', listSeaPoints(-SEA_EXTENT / 2, SEA_EXTENT / 2)),
      createMark('ink', 'dot', eye),
    ],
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
          createLine('ink', listSeaPoints(eye.east, lantern.east), {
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

interface VerticalAngleInput {
  light: LightInput;
  sextantAngleArcmin: number;
  /** Positive on the arc. */
  indexErrorArcmin: number;
}

export function drawVerticalAngleInput(level: ProblemLevel, sampler: Sampler): VerticalAngleInput {
  const { drawNumber, drawSign } = sampler;
  const light = drawLightInput(level, sampler);
  return {
    light,
    sextantAngleArcmin: Math.round(
      (VERTICAL_ANGLE_FACTOR * light.elevationM) / drawNumber(1.5, 3.8, 0.01),
    ),
    indexErrorArcmin: level === 1 ? 0 : drawSign() * drawNumber(1, 3, 0.1),
  };
}

export function buildVerticalAngleProblem({
  light,
  sextantAngleArcmin,
  indexErrorArcmin,
}: VerticalAngleInput): Problem {
  const angleArcmin = sextantAngleArcmin - indexErrorArcmin;
  const solveAnswers = (heightM: number, usedArcmin = angleArcmin) => ({
    distanceOff: computeVerticalAngleDistanceNm(heightM, usedArcmin),
  });
  const { heightM, givens, extracts, steps } = buildLightHeightPart(light, solveAnswers);
  const distanceNm = solveAnswers(heightM).distanceOff;
  const [foot, lantern] = [createPoint(9, 0), createPoint(9, 4)];
  const formatMinutes = (valueArcmin: number) => `${formatTenths(valueArcmin)}′`;
  return {
    taskId: 'verticalAngle',
    backdrop: 'sky',
    givens: [
      ['sextantAngle', formatMinutes(sextantAngleArcmin)],
      ...includeIf<Given>(indexErrorArcmin !== 0, [
        'indexError',
        describeIndexError(indexErrorArcmin),
      ]),
      ...givens,
    ],
    extracts,
    shapes: [
      ...buildLighthouse(foot, lantern),
      ...buildShipProfile(createPoint(-1, 0), 1),
      createArea('sea', listRectanglePoints(-SEA_EXTENT, -SEA_EXTENT, SEA_EXTENT, 0)),
      createLine('ink', [ZERO_VECTOR, lantern], { isDashed: true }),
    ],
    steps: [
      ...steps,
      ...includeIf<Step>(indexErrorArcmin !== 0, {
        id: 'indexError',
        equations: [
          [
            formatMinutes(sextantAngleArcmin),
            formatAddend(-indexErrorArcmin, formatMinutes),
            formatMinutes(angleArcmin),
          ],
        ],
        mistakes: [
          {
            id: 'indexErrorReversed',
            values: solveAnswers(heightM, sextantAngleArcmin + indexErrorArcmin),
          },
        ],
      }),
      {
        id: 'verticalTriangle',
        shapes: [
          createAngle(ZERO_VECTOR, 90, getDirectionDeg(lantern) - 90, formatMinutes(angleArcmin)),
          createLine(
            'secondary',
            [createPoint(foot.east - 1, 0), createPoint(foot.east - 1, lantern.north)],
            { label: describeMetres(heightM) },
          ),
        ],
      },
      {
        id: 'verticalDistance',
        equations: [
          [
            `${VERTICAL_ANGLE_FACTOR} × ${formatTenths(heightM)}`,
            `÷ ${formatTenths(angleArcmin)}`,
            describeMiles(distanceNm, 2),
          ],
        ],
        shapes: [
          createLine('primary', [ZERO_VECTOR, foot], { label: describeMiles(distanceNm, 2) }),
        ],
        answers: [createAnswer('distanceOff', 'shortDistance', distanceNm, 0.05)],
        mistakes: [
          {
            id: 'ratioInverted',
            values: { distanceOff: (VERTICAL_ANGLE_FACTOR * angleArcmin) / heightM },
          },
        ],
      },
    ],
  };
}
