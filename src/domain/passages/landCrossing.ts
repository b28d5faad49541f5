import { createRange, getItemAt } from '../arrays';
import type { Position } from '../geodesy/position';
import { interpolateRhumbLine } from '../geodesy/rhumbLine';
import { isOnLand, listCoastEdges, type CoastEdge } from '../map/coastline';
import { computeBounds, projectPosition, unwrapX, type Point } from '../map/mercator';
import type { Basemap } from '../map/tile';
import type { Port } from '../tides/port';
import type { Leg } from './legs';
import type { Waypoint } from './passage';
import { findPortWithin } from './portCalls';

/** A port's position is a gauge or a quay up to 1 NM inland, so this much of its leg is not checked. */
export const HARBOUR_RADIUS_NM = 1.5;
const PORT_POSITION_TOLERANCE_NM = 0.1;
/** The bounding box of a whole ocean leg would decode the coasts of continents. */
const MAX_SEGMENT_LENGTH_NM = 60;

function isLeftOfLine({ start, end }: CoastEdge, point: Point): boolean {
  return (end.x - start.x) * (point.y - start.y) < (end.y - start.y) * (point.x - start.x);
}

function straddlesLine(line: CoastEdge, { start, end }: CoastEdge): boolean {
  return isLeftOfLine(line, start) !== isLeftOfLine(line, end);
}

/** A rhumb line is straight in Mercator coordinates, so this is a plane intersection test. */
function crossesCoast(basemap: Basemap, startPosition: Position, endPosition: Position): boolean {
  const start = projectPosition(startPosition);
  const { x, y } = projectPosition(endPosition);
  const segment = { start, end: { x: unwrapX(x, start.x), y } };
  return listCoastEdges(basemap, computeBounds([start, segment.end])).some(
    edge => straddlesLine(segment, edge) && straddlesLine(edge, segment),
  );
}

/** Returns the ends of the leg's segments without its margins, or nothing if the margins cover it. */
function listVertices(
  { start, end, distanceNm }: Leg,
  startMarginNm: number,
  endMarginNm: number,
): Position[] {
  const lengthNm = distanceNm - startMarginNm - endMarginNm;
  if (lengthNm <= 0) return [];
  const segmentCount = Math.ceil(lengthNm / MAX_SEGMENT_LENGTH_NM);
  return createRange(segmentCount + 1).map(index =>
    interpolateRhumbLine(
      start,
      end,
      (startMarginNm + (lengthNm * index) / segmentCount) / distanceNm,
    ),
  );
}

/** Returns a test of whether a leg crosses land. After an edit, it checks only the changed legs. */
export function createLandChecker(basemap: Basemap, ports: readonly Port[]) {
  const resultsByStart = new WeakMap<Waypoint, { end: Waypoint; crossesLand: boolean }>();
  // `isOnLand` scans a whole tile, so it is skipped where a leg that crosses no land has ended.
  const waypointsAtSea = new WeakSet<Waypoint>();
  const getMarginNm = (waypoint: Waypoint) =>
    findPortWithin(ports, waypoint, PORT_POSITION_TOLERANCE_NM) ? HARBOUR_RADIUS_NM : 0;

  function checkLeg(leg: Leg): boolean {
    const endMarginNm = getMarginNm(leg.end);
    const vertices = listVertices(leg, getMarginNm(leg.start), endMarginNm);
    const [firstVertex, ...endVertices] = vertices;
    if (!firstVertex) return false;
    const crossesLand =
      endVertices.some((end, index) => crossesCoast(basemap, getItemAt(vertices, index), end)) ||
      // A leg that is wholly inland crosses no coast.
      (!waypointsAtSea.has(leg.start) && isOnLand(basemap, firstVertex));
    if (!crossesLand && endMarginNm === 0) waypointsAtSea.add(leg.end);
    return crossesLand;
  }

  return (leg: Leg): boolean => {
    const cachedResult = resultsByStart.get(leg.start);
    if (cachedResult?.end === leg.end) return cachedResult.crossesLand;
    const crossesLand = checkLeg(leg);
    resultsByStart.set(leg.start, { end: leg.end, crossesLand });
    return crossesLand;
  };
}
