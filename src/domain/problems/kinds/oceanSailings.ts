import { formatDegreesMinutes } from '../../celestial/formatAngles';
import { ARCMIN_PER_DEGREE, normalizeBearing, normalizeSignedAngle } from '../../geodesy/angles';
import { formatCoordinate } from '../../geodesy/formatPosition';
import { computeDestination, computeGreatCircleSailing } from '../../geodesy/greatCircle';
import type { Position } from '../../geodesy/position';
import {
  computeDifferencesArcmin,
  computeMercatorSailing,
  computeMeridionalParts,
  computeVertex,
} from '../../geodesy/sailings';
import {
  createVector,
  getDirectionDeg,
  getMagnitude,
  ZERO_VECTOR,
  type PlaneVector,
} from '../../radar/planeVector';
import { formatBearing } from '../../text/formatNumbers';
import { NAUTICAL_MILE_M } from '../../units/convertUnits';
import { buildSailingTriangle } from '../parts/sailingPictures';
import {
  buildDifferenceEquation,
  formatDifference,
  getQuadrantalAngleDeg,
  listArccosineEquations,
  listCourseEquations,
  listEndGivens,
  listQuadrantMistakes,
  listStartGivens,
} from '../parts/sailingSteps';
import { describeMiles, formatAddend, formatArgument, formatTenths } from '../phrase';
import {
  createAnswer,
  includeIf,
  type Extract,
  type Mistake,
  type Problem,
  type Step,
} from '../problem';
import type { ProblemLevel } from '../problemKinds';
import { ARCMIN_DEG, type Sampler } from '../sampler';
import {
  createAngle,
  createAttemptLine,
  createLine,
  createMark,
  createPoint,
  listCurvePoints,
} from '../shapes';

const TABLE_STEP_ARCMIN = 10;

interface OceanPassage {
  from: Position;
  to: Position;
}

function drawDirection(first: Position, second: Position, { drawSign }: Sampler): OceanPassage {
  return drawSign() > 0 ? { from: first, to: second } : { from: second, to: first };
}

/** Returns the offset of `position` on a Mercator chart, in minutes of longitude. */
function projectPosition(origin: Position, position: Position): PlaneVector {
  return createPoint(
    computeDifferencesArcmin(origin, position).lonArcmin,
    computeMeridionalParts(position.lat) - computeMeridionalParts(origin.lat),
  );
}

/** Level 1 needs no interpolation. Level 3 crosses the equator and the 180th meridian. */
export function drawMercatorInput(level: ProblemLevel, sampler: Sampler): OceanPassage {
  const drawAngle = (minDeg: number, maxDeg: number) =>
    sampler.drawNumber(minDeg, maxDeg, (level === 1 ? TABLE_STEP_ARCMIN : 1) * ARCMIN_DEG);
  if (level === 3) {
    return drawDirection(
      { lat: drawAngle(-13, -6), lon: drawAngle(168, 176) },
      { lat: drawAngle(12, 20), lon: drawAngle(-172, -160) },
      sampler,
    );
  }
  const south = { lat: drawAngle(22, 31), lon: drawAngle(-44, -36) };
  return drawDirection(
    south,
    { lat: drawAngle(38, 43), lon: south.lon + sampler.drawSign() * drawAngle(10, 20) },
    sampler,
  );
}

/** Prints the rows on either side of each latitude. */
function buildPartsTable({ from, to }: OceanPassage): Extract {
  const rowIndexes = [from, to].flatMap(({ lat }) => {
    const rowIndex = Math.floor(Math.round(Math.abs(lat) * ARCMIN_PER_DEGREE) / TABLE_STEP_ARCMIN);
    return [rowIndex, rowIndex + 1];
  });
  return {
    title: { termId: 'meridionalPartsTable' },
    columns: ['latitude', 'meridionalParts'],
    rows: [...new Set(rowIndexes)]
      .sort((left, right) => left - right)
      .map(rowIndex => rowIndex * TABLE_STEP_ARCMIN * ARCMIN_DEG)
      .map(latDeg => [formatDegreesMinutes(latDeg), formatTenths(computeMeridionalParts(latDeg))]),
  };
}

export function buildMercatorProblem({ from, to }: OceanPassage): Problem {
  const { courseDeg, distanceNm } = computeMercatorSailing(from, to);
  const { latArcmin, lonArcmin } = computeDifferencesArcmin(from, to);
  const end = projectPosition(from, to);
  const triangle = buildSailingTriangle(end);
  const parts = [from, to].map(({ lat }) => Math.abs(computeMeridionalParts(lat)));
  const [largerParts, smallerParts] = [Math.max(...parts), Math.min(...parts)];
  const isAcrossEquator = from.lat * to.lat < 0;
  const differenceText = formatTenths(Math.abs(end.north));
  const solveCourse = (northing: number) => ({
    course: getDirectionDeg(createPoint(lonArcmin, northing)),
  });
  return {
    taskId: 'mercator',
    backdrop: 'ocean',
    givens: [...listStartGivens(from), ...listEndGivens(to)],
    extracts: [buildPartsTable({ from, to })],
    shapes: triangle.ends,
    steps: [
      {
        id: 'differences',
        equations: [
          buildDifferenceEquation(from, to, 'lat'),
          buildDifferenceEquation(from, to, 'lon'),
        ],
        shapes: [triangle.createEasting(formatDifference(lonArcmin, 'lon'))],
      },
      {
        id: 'meridionalParts',
        equations: [
          [
            formatTenths(largerParts),
            formatAddend(isAcrossEquator ? smallerParts : -smallerParts, formatTenths),
            differenceText,
          ],
        ],
        shapes: [triangle.createNorthing(`DMP ${differenceText}`)],
        mistakes: [
          isAcrossEquator
            ? {
                id: 'partsSubtracted',
                values: solveCourse(Math.sign(latArcmin) * (largerParts - smallerParts)),
              }
            : { id: 'latitudeForParts', values: solveCourse(latArcmin) },
        ],
      },
      {
        id: 'mercatorCourse',
        equations: listCourseEquations(lonArcmin, end.north, courseDeg),
        shapes: [triangle.courseAngle],
        answers: [createAnswer('course', 'azimuth', courseDeg, 0.5)],
        mistakes: listQuadrantMistakes(courseDeg),
      },
      {
        id: 'mercatorDistance',
        equations: [
          [
            formatTenths(Math.abs(latArcmin)),
            `÷ cos ${formatArgument(Math.abs(getQuadrantalAngleDeg(courseDeg)))}`,
            describeMiles(distanceNm, 0),
          ],
        ],
        shapes: [triangle.createTrack(describeMiles(distanceNm, 0))],
        answers: [createAnswer('distance', 'longDistance', distanceNm, 5)],
        mistakes: [{ id: 'partsForLatitude', values: { distance: getMagnitude(end) } }],
      },
    ],
    attempt: triangle.courseAttempt,
  };
}

interface GreatCircleInput extends OceanPassage {
  hasCourse: boolean;
  hasVertex: boolean;
}

/** Draws a Pacific crossing whose vertex lies between its ends. */
export function drawGreatCircleInput(level: ProblemLevel, sampler: Sampler): GreatCircleInput {
  const drawAngle = (minDeg: number, maxDeg: number) =>
    sampler.drawNumber(minDeg, maxDeg, level === 1 ? 1 : ARCMIN_DEG);
  const isSouthern = level > 1 && sampler.drawSign() < 0;
  const drawLatitude = () => (isSouthern ? -1 : 1) * drawAngle(28, 42);
  const west = {
    lat: drawLatitude(),
    lon: isSouthern ? drawAngle(-175, -155) : drawAngle(146, 160),
  };
  const east = {
    lat: drawLatitude(),
    lon: isSouthern ? drawAngle(-88, -76) : drawAngle(-135, -125),
  };
  return { ...drawDirection(west, east, sampler), hasCourse: level > 1, hasVertex: level === 3 };
}

export function buildGreatCircleProblem({
  from,
  to,
  hasCourse,
  hasVertex,
}: GreatCircleInput): Problem {
  const { distanceNm, initialCourseDeg } = computeGreatCircleSailing(from, to);
  const vertex = computeVertex(from, initialCourseDeg);
  const vertexText = formatCoordinate(vertex.lat, 'lat');
  const end = projectPosition(from, to);
  const courseAngleDeg = normalizeSignedAngle(initialCourseDeg);
  const [fromText, toText] = [formatArgument(from.lat), formatArgument(to.lat)];
  const lonText = formatArgument(Math.abs(end.east) / ARCMIN_PER_DEGREE);
  const arcText = formatArgument(distanceNm / ARCMIN_PER_DEGREE);
  const track = listCurvePoints(fraction =>
    projectPosition(
      from,
      computeDestination(from, initialCourseDeg, fraction * distanceNm * NAUTICAL_MILE_M),
    ),
  );
  return {
    taskId: 'greatCircle',
    backdrop: 'ocean',
    givens: [...listStartGivens(from), ...listEndGivens(to)],
    shapes: [
      createLine('ink', [ZERO_VECTOR, end], { isDashed: true, label: { termId: 'rhumbLine' } }),
      ...buildSailingTriangle(end).ends,
    ],
    steps: [
      { id: 'differences', equations: [buildDifferenceEquation(from, to, 'lon')] },
      {
        id: 'greatCircleDistance',
        equations: [
          [
            'cos⁻¹',
            `(sin ${fromText} sin ${toText} + cos ${fromText} cos ${toText} cos ${lonText})`,
            arcText,
          ],
          [arcText, `× ${ARCMIN_PER_DEGREE}`, describeMiles(distanceNm, 0)],
        ],
        shapes: [createLine('primary', track, { label: describeMiles(distanceNm, 0) })],
        answers: [createAnswer('distance', 'longDistance', distanceNm, 3)],
        mistakes: [
          {
            id: 'rhumbLineUsed',
            values: { distance: computeMercatorSailing(from, to).distanceNm },
          },
        ],
      },
      ...includeIf<Step>(hasCourse, {
        id: 'initialCourse',
        equations: listArccosineEquations(
          `((sin ${toText} − sin ${fromText} cos ${arcText}) ÷ (cos ${fromText} sin ${arcText}))`,
          initialCourseDeg,
        ),
        shapes: [
          createAngle(
            ZERO_VECTOR,
            0,
            courseAngleDeg,
            `N ${formatTenths(Math.abs(courseAngleDeg))}° ${courseAngleDeg < 0 ? 'W' : 'E'}`,
          ),
        ],
        answers: [createAnswer('initialCourse', 'azimuth', initialCourseDeg, 0.5)],
        mistakes: [-initialCourseDeg, 180 - initialCourseDeg].map((courseDeg): Mistake => ({
          id: 'initialCourseMisnamed',
          values: { initialCourse: normalizeBearing(courseDeg) },
        })),
      }),
      ...includeIf<Step>(hasVertex, {
        id: 'vertex',
        equations: [
          [
            'cos⁻¹',
            `(cos ${fromText} sin ${formatArgument(Math.abs(courseAngleDeg))})`,
            vertexText,
          ],
        ],
        shapes: [createMark('secondary', 'dot', projectPosition(from, vertex), vertexText)],
        answers: [createAnswer('vertexLatitude', 'latitude', vertex.lat, 3 * ARCMIN_DEG)],
      }),
    ],
    attempt: {
      name: 'initialCourse',
      buildShapes: answerDeg =>
        createAttemptLine(
          ZERO_VECTOR,
          createVector(answerDeg, getMagnitude(end) / 2),
          formatBearing(answerDeg),
        ),
    },
  };
}
