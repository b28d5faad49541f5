import { DIP_ARCMIN_PER_ROOT_METRE } from '../../celestial/correctAltitude';
import {
  computeHiddenBaseDistanceNm,
  computeHorizonDistanceNm,
  computeVerticalAngleDistanceNm,
  HIDDEN_BASE_ANGLE_FACTOR,
  HIDDEN_BASE_HEIGHT_FACTOR,
  VERTICAL_ANGLE_FACTOR,
} from '../../chartwork/distanceOff';
import { getDirectionDeg, subtractVectors, ZERO_VECTOR } from '../../radar/planeVector';
import {
  buildLightHeightPart,
  computeLightHeightM,
  drawLightInput,
  type LightInput,
} from '../parts/lightHeight';
import {
  buildHorizonScene,
  buildLighthouse,
  buildShipProfile,
  buildWaves,
  listCurvedSeaPoints,
  SEA_EXTENT,
} from '../parts/silhouettes';
import { describeIndexError } from '../parts/sunAltitude';
import { describeMetres, describeMiles, formatAddend, formatTenths } from '../phrase';
import { createAnswer, includeIf, type Given, type Problem, type Step } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import { roundToStep, type Sampler } from '../sampler';
import {
  createAngle,
  createArea,
  createLine,
  createMark,
  createPoint,
  listRectanglePoints,
} from '../shapes';

interface VerticalAngleInput {
  light: LightInput;
  sextantAngleArcmin: number;
  /** Positive on the arc. */
  indexErrorArcmin: number;
  eyeHeightM: number;
}

/** The part of a problem that depends on whether the light's waterline is visible. */
interface Method extends Pick<Problem, 'taskId' | 'givens' | 'shapes' | 'steps'> {
  computeDistanceNm(heightM: number, angleArcmin: number): number;
}

export function drawVerticalAngleInput(level: ProblemLevel, sampler: Sampler): VerticalAngleInput {
  const { drawItem, drawNumber, drawSign } = sampler;
  const light = drawLightInput(level, sampler);
  // These ranges keep the light well to one side of the horizon, and the angle above the dip.
  const isDistant = level === 3 && drawItem([true, false, false]);
  const nominalDistanceNm = isDistant ? drawNumber(6.5, 7.5, 0.01) : drawNumber(1.5, 3.8, 0.01);
  return {
    light,
    sextantAngleArcmin: Math.round((VERTICAL_ANGLE_FACTOR * light.elevationM) / nominalDistanceNm),
    indexErrorArcmin: level === 1 ? 0 : drawSign() * drawNumber(1, 3, 0.1),
    eyeHeightM: isDistant ? drawNumber(2, 4, 0.5) : drawNumber(9, 15),
  };
}

function formatMinutes(angleArcmin: number): string {
  return `${formatTenths(angleArcmin)}′`;
}

function buildWaterlineMethod(heightM: number, angleArcmin: number): Method {
  const distanceNm = computeVerticalAngleDistanceNm(heightM, angleArcmin);
  const [foot, lantern] = [createPoint(9, 0), createPoint(9, 4)];
  return {
    taskId: 'verticalAngle',
    computeDistanceNm: computeVerticalAngleDistanceNm,
    givens: [],
    shapes: [
      ...buildLighthouse(foot, lantern),
      ...buildShipProfile(createPoint(-1, 0), createPoint(-1, 1)),
      createArea('sea', listRectanglePoints(-SEA_EXTENT, -SEA_EXTENT, SEA_EXTENT, 0)),
      ...buildWaves(east => createPoint(east + 4, 0)),
      createLine('ink', [ZERO_VECTOR, lantern], { isDashed: true }),
    ],
    steps: [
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

function buildHiddenBaseMethod(heightM: number, angleArcmin: number, eyeHeightM: number): Method {
  const dipArcmin = roundToStep(DIP_ARCMIN_PER_ROOT_METRE * Math.sqrt(eyeHeightM), 0.1);
  const computeDistanceNm = (usedHeightM: number, usedAngleArcmin: number) =>
    computeHiddenBaseDistanceNm(usedHeightM - eyeHeightM, usedAngleArcmin - dipArcmin);
  const distanceNm = computeDistanceNm(heightM, angleArcmin);
  const altitudeArcmin = angleArcmin - dipArcmin;
  const angleTerm = (HIDDEN_BASE_ANGLE_FACTOR * altitudeArcmin).toFixed(2);
  const [eye, lantern] = [createPoint(-4, 0), createPoint(6, 2.6)];
  return {
    taskId: 'hiddenBase',
    computeDistanceNm,
    givens: [
      ['dip', formatMinutes(dipArcmin)],
      [
        'distanceOff',
        `√((${HIDDEN_BASE_ANGLE_FACTOR}A)² + ${HIDDEN_BASE_HEIGHT_FACTOR}H) − ${HIDDEN_BASE_ANGLE_FACTOR}A`,
      ],
    ],
    shapes: [
      ...buildHorizonScene(eye, lantern),
      createLine('ink', [lantern, eye, createPoint(lantern.east, 0)], { isDashed: true }),
    ],
    steps: [
      {
        id: 'dip',
        equations: [
          [
            formatMinutes(angleArcmin),
            `− ${formatMinutes(dipArcmin)}`,
            formatMinutes(altitudeArcmin),
          ],
        ],
        shapes: [
          createAngle(
            eye,
            90,
            getDirectionDeg(subtractVectors(lantern, eye)) - 90,
            formatMinutes(angleArcmin),
          ),
          createMark('ink', 'dot', ZERO_VECTOR, { termId: 'horizon' }),
        ],
        mistakes: [
          {
            id: 'dipAdded',
            values: { distanceOff: computeDistanceNm(heightM, angleArcmin + 2 * dipArcmin) },
          },
        ],
      },
      {
        id: 'hiddenBaseDistance',
        equations: [
          [
            formatTenths(heightM),
            `− ${formatTenths(eyeHeightM)}`,
            describeMetres(heightM - eyeHeightM),
          ],
          [String(HIDDEN_BASE_ANGLE_FACTOR), `× ${formatTenths(altitudeArcmin)}`, angleTerm],
          [
            `√(${angleTerm}² + ${HIDDEN_BASE_HEIGHT_FACTOR} × ${formatTenths(heightM - eyeHeightM)})`,
            `− ${angleTerm}`,
            describeMiles(distanceNm),
          ],
        ],
        shapes: [
          createLine('primary', listCurvedSeaPoints(eye.east, lantern.east), {
            label: describeMiles(distanceNm),
          }),
        ],
        answers: [createAnswer('distanceOff', 'distance', distanceNm, 0.1)],
        mistakes: [
          {
            id: 'waterlineAssumed',
            values: { distanceOff: computeVerticalAngleDistanceNm(heightM, angleArcmin) },
          },
        ],
      },
    ],
  };
}

function selectMethod(heightM: number, angleArcmin: number, eyeHeightM: number): Method {
  return computeVerticalAngleDistanceNm(heightM, angleArcmin) <=
    computeHorizonDistanceNm(eyeHeightM)
    ? buildWaterlineMethod(heightM, angleArcmin)
    : buildHiddenBaseMethod(heightM, angleArcmin, eyeHeightM);
}

export function buildVerticalAngleProblem({
  light,
  sextantAngleArcmin,
  indexErrorArcmin,
  eyeHeightM,
}: VerticalAngleInput): Problem {
  const angleArcmin = sextantAngleArcmin - indexErrorArcmin;
  const heightM = computeLightHeightM(light);
  const method = selectMethod(heightM, angleArcmin, eyeHeightM);
  const solveAnswers = (usedHeightM: number, usedAngleArcmin = angleArcmin) => ({
    distanceOff: method.computeDistanceNm(usedHeightM, usedAngleArcmin),
  });
  const { givens, extracts, steps } = buildLightHeightPart(light, solveAnswers);
  return {
    taskId: method.taskId,
    backdrop: 'sky',
    givens: [
      ['sextantAngle', formatMinutes(sextantAngleArcmin)],
      ...includeIf<Given>(indexErrorArcmin !== 0, [
        'indexError',
        describeIndexError(indexErrorArcmin),
      ]),
      ['eyeHeight', describeMetres(eyeHeightM)],
      ...givens,
      ...method.givens,
    ],
    extracts,
    shapes: method.shapes,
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
      ...method.steps,
    ],
  };
}
