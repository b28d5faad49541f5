import { ARCMIN_PER_DEGREE, normalizeSignedAngle, toRadians } from '../../geodesy/angles';
import { formatCoordinate } from '../../geodesy/formatPosition';
import type { Position } from '../../geodesy/position';
import { computeDifferencesArcmin, computePlaneDestination } from '../../geodesy/sailings';
import { computeOffsetNm } from '../../radar/computeOffsetNm';
import { createVector, getDirectionDeg, getMagnitude } from '../../radar/planeVector';
import { formatBearing } from '../../text/formatNumbers';
import { buildParallelPicture, buildSailingTriangle } from '../parts/sailingPictures';
import {
  buildArrivalEquation,
  buildDifferenceEquation,
  drawOpenSeaPosition,
  formatDifference,
  listCourseEquations,
  listEndGivens,
  listQuadrantMistakes,
  listStartGivens,
  roundPosition,
} from '../parts/sailingSteps';
import { describeMiles, formatArgument, formatTenths, formatTrueBearing } from '../phrase';
import { createAnswer, includeIf, type Problem, type Step } from '../problem';
import type { ProblemLevel } from '../problemKinds';
import { ARCMIN_DEG, type Sampler } from '../sampler';
import { createPoint } from '../shapes';

const POSITION_TOLERANCE_DEG = 0.5 * ARCMIN_DEG;

interface Leg {
  from: Position;
  courseDeg: number;
  distanceNm: number;
}

/** Converts the departure into d.long, and applies it. */
function buildLongitudeStep(from: Position, to: Position): Step {
  const departureNm = computeOffsetNm(from, to).east;
  const meanLatDeg = Math.abs(from.lat + to.lat) / 2;
  const addLongitude = (lonArcmin: number) => ({
    endLongitude: normalizeSignedAngle(from.lon + lonArcmin / ARCMIN_PER_DEGREE),
  });
  const { lonArcmin } = computeDifferencesArcmin(from, to);
  return {
    id: 'longitude',
    equations: [
      [
        formatTenths(Math.abs(departureNm)),
        `÷ cos ${formatArgument(meanLatDeg)}`,
        formatDifference(lonArcmin, 'lon'),
      ],
      buildArrivalEquation(from, to, 'lon'),
    ],
    answers: [createAnswer('endLongitude', 'longitude', to.lon, POSITION_TOLERANCE_DEG)],
    mistakes: [
      { id: 'departureAsLongitude', values: addLongitude(departureNm) },
      { id: 'cosineInverted', values: addLongitude(departureNm * Math.cos(toRadians(meanLatDeg))) },
      { id: 'differenceOfLongitudeReversed', values: addLongitude(-lonArcmin) },
    ],
  };
}

function buildDepartureStep(from: Position, to: Position): Step {
  const lonText = formatTenths(Math.abs(computeDifferencesArcmin(from, to).lonArcmin));
  const departure = describeMiles(Math.abs(computeOffsetNm(from, to).east));
  return {
    id: 'departure',
    equations: [[lonText, `× cos ${formatArgument(Math.abs(from.lat + to.lat) / 2)}`, departure]],
  };
}

interface ParallelInput extends Leg {
  unknown: 'distance' | 'position';
}

export function drawParallelInput(
  level: ProblemLevel,
  { drawNumber, drawSign }: Sampler,
): ParallelInput {
  const eastSign = drawSign();
  // At level 3 the run crosses the 180th meridian.
  const lon =
    level === 3
      ? eastSign * drawNumber(177.5, 179.5, ARCMIN_DEG)
      : drawNumber(-40, -25, ARCMIN_DEG);
  return {
    from: { lat: drawNumber(41, 50, level === 1 ? 1 : ARCMIN_DEG), lon },
    courseDeg: eastSign > 0 ? 90 : 270,
    distanceNm: drawNumber(140, 420),
    unknown: level === 1 ? 'distance' : 'position',
  };
}

export function buildParallelProblem({
  from,
  courseDeg,
  distanceNm,
  unknown,
}: ParallelInput): Problem {
  const to = roundPosition(computePlaneDestination(from, courseDeg, distanceNm));
  const { lonArcmin } = computeDifferencesArcmin(from, to);
  if (unknown === 'position') {
    const picture = buildParallelPicture(from.lat, lonArcmin, distanceNm);
    return {
      taskId: 'parallelLongitude',
      backdrop: 'sky',
      givens: [
        ...listStartGivens(from),
        ['course', formatTrueBearing(courseDeg)],
        ['distance', describeMiles(distanceNm, 0)],
      ],
      shapes: picture.globe,
      steps: [
        { id: 'parallelDeparture', shapes: picture.departure },
        { ...buildLongitudeStep(from, to), shapes: picture.longitude },
      ],
    };
  }
  const departureNm = Math.abs(computeOffsetNm(from, to).east);
  const picture = buildParallelPicture(from.lat, lonArcmin, departureNm);
  return {
    taskId: 'parallelDistance',
    backdrop: 'sky',
    givens: [...listStartGivens(from), ['endLongitude', formatCoordinate(to.lon, 'lon')]],
    shapes: picture.globe,
    steps: [
      {
        id: 'differences',
        equations: [buildDifferenceEquation(from, to, 'lon')],
        shapes: picture.longitude,
      },
      {
        ...buildDepartureStep(from, to),
        shapes: picture.departure,
        answers: [createAnswer('distance', 'distance', departureNm, 0.5)],
        mistakes: [
          { id: 'departureAsLongitude', values: { distance: Math.abs(lonArcmin) } },
          {
            id: 'cosineInverted',
            values: { distance: Math.abs(lonArcmin) / Math.cos(toRadians(from.lat)) },
          },
        ],
      },
    ],
  };
}

interface PlaneInput extends Leg {
  unknown: 'components' | 'position' | 'course';
}

const PLANE_UNKNOWNS = { 1: 'components', 2: 'position', 3: 'course' } as const;

export function drawPlaneInput(level: ProblemLevel, sampler: Sampler): PlaneInput {
  const { drawNumber } = sampler;
  return {
    from: drawOpenSeaPosition(sampler),
    courseDeg: drawNumber(0, 270, 90) + drawNumber(20, 70),
    distanceNm: drawNumber(80, 250),
    unknown: PLANE_UNKNOWNS[level],
  };
}

function buildPlaneCourseProblem(from: Position, to: Position): Problem {
  const offsetNm = computeOffsetNm(from, to);
  const [courseDeg, distanceNm] = [getDirectionDeg(offsetNm), getMagnitude(offsetNm)];
  const unscaledOffset = createPoint(computeDifferencesArcmin(from, to).lonArcmin, offsetNm.north);
  const triangle = buildSailingTriangle(offsetNm);
  const [northText, eastText] = [offsetNm.north, offsetNm.east].map(sideNm =>
    formatTenths(Math.abs(sideNm)),
  );
  return {
    taskId: 'planeCourse',
    backdrop: 'ocean',
    givens: [...listStartGivens(from), ...listEndGivens(to)],
    shapes: triangle.ends,
    steps: [
      {
        id: 'differences',
        equations: [
          buildDifferenceEquation(from, to, 'lat'),
          buildDifferenceEquation(from, to, 'lon'),
        ],
        shapes: [triangle.createNorthing(formatDifference(offsetNm.north, 'lat'))],
      },
      {
        ...buildDepartureStep(from, to),
        shapes: [triangle.createEasting(describeMiles(Math.abs(offsetNm.east)))],
        mistakes: [
          {
            id: 'departureAsLongitude',
            values: {
              course: getDirectionDeg(unscaledOffset),
              distance: getMagnitude(unscaledOffset),
            },
          },
        ],
      },
      {
        id: 'planeCourse',
        equations: listCourseEquations(offsetNm.east, offsetNm.north, courseDeg),
        shapes: [triangle.courseAngle],
        answers: [createAnswer('course', 'azimuth', courseDeg, 0.5)],
        mistakes: listQuadrantMistakes(courseDeg),
      },
      {
        id: 'planeDistance',
        equations: [['√', `(${northText}² + ${eastText}²)`, describeMiles(distanceNm)]],
        shapes: [triangle.createTrack(describeMiles(distanceNm))],
        answers: [createAnswer('distance', 'distance', distanceNm, 1)],
      },
    ],
    attempt: triangle.courseAttempt,
  };
}

export function buildPlaneProblem({ from, courseDeg, distanceNm, unknown }: PlaneInput): Problem {
  const to = computePlaneDestination(from, courseDeg, distanceNm);
  if (unknown === 'course') return buildPlaneCourseProblem(from, roundPosition(to));

  const hasPosition = unknown === 'position';
  const { east, north } = createVector(courseDeg, distanceNm);
  const swappedNorthNm = Math.sign(north) * Math.abs(east);
  const triangle = buildSailingTriangle({ east, north });
  return {
    taskId: hasPosition ? 'planePosition' : 'planeComponents',
    backdrop: 'ocean',
    givens: [
      ...includeIf(hasPosition, ...listStartGivens(from)),
      ['course', formatTrueBearing(courseDeg)],
      ['distance', describeMiles(distanceNm, 0)],
    ],
    shapes: [triangle.createTrack(describeMiles(distanceNm, 0)), ...triangle.ends],
    steps: [
      {
        id: 'northing',
        equations: [
          [String(distanceNm), `× cos ${formatBearing(courseDeg)}`, formatDifference(north, 'lat')],
          ...includeIf(hasPosition, buildArrivalEquation(from, to, 'lat')),
        ],
        shapes: [triangle.courseAngle, triangle.createNorthing(formatDifference(north, 'lat'))],
        answers: [
          hasPosition
            ? createAnswer('endLatitude', 'latitude', to.lat, POSITION_TOLERANCE_DEG)
            : createAnswer('latitudeDifference', 'northing', north, 0.5),
        ],
        mistakes: [
          {
            id: 'sineForCosine',
            values: {
              latitudeDifference: swappedNorthNm,
              endLatitude: from.lat + swappedNorthNm / ARCMIN_PER_DEGREE,
            },
          },
        ],
      },
      {
        id: 'easting',
        equations: [
          [String(distanceNm), `× sin ${formatBearing(courseDeg)}`, formatDifference(east, 'lon')],
        ],
        shapes: [triangle.createEasting(describeMiles(Math.abs(east)))],
        answers: includeIf(!hasPosition, createAnswer('departure', 'easting', east, 0.5)),
      },
      ...includeIf(hasPosition, buildLongitudeStep(from, to)),
    ],
  };
}
