import { computeBodyPosition } from '../../celestial/computeBodyPosition';
import { formatDegreesMinutes } from '../../celestial/formatAngles';
import { computeMeridianLatitude, type MeridianSight } from '../../celestial/meridianAltitude';
import { formatCoordinate } from '../../geodesy/formatPosition';
import { createVector, ZERO_VECTOR } from '../../radar/planeVector';
import { drawSunInput, readAlmanac, type SunInput } from '../parts/sunAlmanac';
import { buildAltitudePart, drawAltitudeInput, type AltitudeInput } from '../parts/sunAltitude';
import { createAnswer, type Problem } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import { ARCMIN_DEG, type Sampler } from '../sampler';
import {
  createAngle,
  createArea,
  createLine,
  createMark,
  listArcPoints,
  listRectanglePoints,
} from '../shapes';

/** Keeps the altitude or the zenith distance, with a declination of either name, a valid latitude. */
const ALTITUDE_LIMITS_DEG = { min: 24, max: 66 };

interface MeridianInput {
  sun: SunInput;
  altitude: AltitudeInput;
  bearing: MeridianSight['bearing'];
}

export function drawMeridianInput(level: ProblemLevel, sampler: Sampler): MeridianInput {
  const sun = drawSunInput(
    { lhaDeg: 0, hasAlmanac: level === 3, isWorldwide: level === 3 },
    sampler,
  );
  const zenithDistanceDeg = sun.position.lat - computeBodyPosition('sun', sun.timeMs).decDeg;
  return {
    sun,
    altitude: drawAltitudeInput(90 - Math.abs(zenithDistanceDeg), level > 1, sampler),
    bearing: zenithDistanceDeg > 0 ? 'south' : 'north',
  };
}

export function buildMeridianProblem({ sun, altitude, bearing }: MeridianInput): Problem | null {
  const { decDeg, declination } = readAlmanac(sun);
  const solveAnswers = (trueAltitudeDeg: number) => ({
    latitude: computeMeridianLatitude({ trueAltitudeDeg, decDeg, bearing }).latDeg,
  });
  const { trueAltitudeDeg, givens, extracts, steps } = buildAltitudePart(
    altitude,
    sun.timeMs,
    solveAnswers,
  );
  if (trueAltitudeDeg < ALTITUDE_LIMITS_DEG.min || trueAltitudeDeg > ALTITUDE_LIMITS_DEG.max)
    return null;

  const { zenithDistanceDeg, latDeg } = computeMeridianLatitude({
    trueAltitudeDeg,
    decDeg,
    bearing,
  });
  const zenithDistanceText = formatCoordinate(zenithDistanceDeg, 'lat');
  const [decText, latText] = [formatCoordinate(decDeg, 'lat'), formatCoordinate(latDeg, 'lat')];
  // The picture is the plane of the meridian, with north on the right. Directions are from the zenith.
  const [sunDeg, equatorDeg] = [-zenithDistanceDeg, -latDeg];
  return {
    taskId: 'meridianAltitude',
    backdrop: 'sky',
    givens: [['sunBears', { termId: bearing }], ...declination.givens, ...givens],
    extracts: [...declination.extracts, ...extracts],
    shapes: [
      createArea('sea', listRectanglePoints(-9, -9, 9, 0)),
      createLine('guide', listArcPoints(ZERO_VECTOR, 1, -90, 180)),
      createLine('ink', [ZERO_VECTOR, createVector(0, 1)], { isDashed: true }),
      createAngle(ZERO_VECTOR, sunDeg, Math.sign(sunDeg) * trueAltitudeDeg),
      createLine('accent', [ZERO_VECTOR, createVector(sunDeg, 1)]),
      createMark('ink', 'dot', createVector(0, 1), { termId: 'zenith' }),
      createMark('ink', 'dot', createVector(90, 1), { termId: 'north' }),
      createMark('ink', 'dot', createVector(270, 1), { termId: 'south' }),
      createMark('accent', 'sun', createVector(sunDeg, 1)),
    ],
    steps: [
      ...steps,
      {
        id: 'zenithDistance',
        equations: [['90°', `− ${formatDegreesMinutes(trueAltitudeDeg)}`, zenithDistanceText]],
        shapes: [
          createLine('primary', listArcPoints(ZERO_VECTOR, 1, sunDeg, zenithDistanceDeg), {
            label: zenithDistanceText,
          }),
        ],
        mistakes: [{ id: 'altitudeAsZenithDistance', values: solveAnswers(90 - trueAltitudeDeg) }],
      },
      ...declination.steps,
      {
        id: 'latitude',
        equations: [[zenithDistanceText, `+ ${decText}`, latText]],
        shapes: [
          createLine('secondary', [ZERO_VECTOR, createVector(equatorDeg, 1)], { isDashed: true }),
          createMark('secondary', 'dot', createVector(equatorDeg, 1), { termId: 'equator' }),
          createLine('secondary', listArcPoints(ZERO_VECTOR, 0.62, equatorDeg, latDeg), {
            label: latText,
          }),
        ],
        answers: [createAnswer('latitude', 'latitude', latDeg, 0.5 * ARCMIN_DEG)],
        mistakes: [
          { id: 'declinationReversed', values: { latitude: zenithDistanceDeg - decDeg } },
          { id: 'latitudeMisnamed', values: { latitude: -latDeg } },
        ],
      },
    ],
  };
}
