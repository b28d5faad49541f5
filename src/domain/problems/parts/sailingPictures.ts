import { formatDegrees } from '../../celestial/formatAngles';
import { toRadians } from '../../geodesy/angles';
import {
  createVector,
  getDirectionDeg,
  getMagnitude,
  ZERO_VECTOR,
  type PlaneVector,
} from '../../radar/planeVector';
import { formatBearing } from '../../text/formatNumbers';
import { describeMiles, type Phrase } from '../phrase';
import type { Problem } from '../problem';
import {
  createAngle,
  createArea,
  createAttemptLine,
  createLine,
  createMark,
  createPoint,
  listArcPoints,
  listCurvePoints,
} from '../shapes';
import { formatDifference, getQuadrantalAngleDeg } from './sailingSteps';

/** The meridians of A and B are drawn this far either side of the centre, whatever the d.long. */
const DRAWN_LONGITUDE_DEG = 35;

/** The parts of the right-angled triangle from A, at the origin, to B at `end`. */
export function buildSailingTriangle(end: PlaneVector) {
  const corner = createPoint(0, end.north);
  const courseDeg = getDirectionDeg(end);
  const angleDeg = getQuadrantalAngleDeg(courseDeg);
  const courseAttempt: Problem['attempt'] = {
    name: 'course',
    buildShapes: answerDeg =>
      createAttemptLine(
        ZERO_VECTOR,
        createVector(answerDeg, getMagnitude(end) / 2),
        formatBearing(answerDeg),
      ),
  };
  return {
    ends: [createMark('ink', 'fix', ZERO_VECTOR, 'A'), createMark('ink', 'dot', end, 'B')],
    courseAngle: createAngle(
      ZERO_VECTOR,
      courseDeg - angleDeg,
      angleDeg,
      formatDegrees(Math.abs(angleDeg)),
    ),
    courseAttempt,
    createNorthing: (label: Phrase) => createLine('primary', [ZERO_VECTOR, corner], { label }),
    createEasting: (label: Phrase) => createLine('secondary', [corner, end], { label }),
    createTrack: (label: Phrase) => createLine('ink', [ZERO_VECTOR, end], { label, arrowCount: 1 }),
  };
}

/** Draws the northern hemisphere from the side, with the same two meridians cut at two latitudes. */
export function buildParallelPicture(latDeg: number, lonArcmin: number, departureNm: number) {
  const projectPoint = (lat: number, lon: number) =>
    createPoint(Math.cos(toRadians(lat)) * Math.sin(toRadians(lon)), Math.sin(toRadians(lat)));
  const endLonDeg = Math.sign(lonArcmin) * DRAWN_LONGITUDE_DEG;
  const [start, end] = [projectPoint(latDeg, -endLonDeg), projectPoint(latDeg, endLonDeg)];
  const outline = listArcPoints(ZERO_VECTOR, 1, -90, 180);
  return {
    globe: [
      createArea('sea', outline),
      createLine('guide', outline),
      ...[0, latDeg].map(lat =>
        createLine('ink', [projectPoint(lat, -90), projectPoint(lat, 90)], { isDashed: true }),
      ),
      ...[-endLonDeg, endLonDeg].map(lon =>
        createLine(
          'ink',
          listCurvePoints(fraction => projectPoint(90 * fraction, lon)),
          { isDashed: true },
        ),
      ),
      createMark('ink', 'fix', start, 'A'),
      createMark('ink', 'dot', end, 'B'),
      createMark('guide', 'none', createPoint(-0.78, -0.08), { termId: 'equator' }),
    ],
    departure: [
      createLine('primary', [start, end], { arrowCount: 1, label: describeMiles(departureNm) }),
    ],
    longitude: [
      createLine('secondary', [projectPoint(0, -endLonDeg), projectPoint(0, endLonDeg)], {
        label: formatDifference(lonArcmin, 'lon'),
      }),
    ],
  };
}
