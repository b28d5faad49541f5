import { MINUTE_MS } from '../time';
import { MAX_READ_POINT_COUNT, readOptionalNumber, type XmlPoint, type XmlRoute } from './xmlRoute';
import { findChild, getChildText, listChildren, type XmlElement } from './xmlTree';

/** `author` keeps its `name` from the file's. `leg` is ours, `rpt` Garmin's, and the last two OpenCPN's. */
export const GPX_TAGS =
  'gpx metadata author name wpt rte rtept trk trkseg trkpt leg rpt planned_speed rte_properties'.split(
    ' ',
  );

function readPoint(point: XmlElement): XmlPoint {
  const { lat = '', lon = '' } = point.attributes;
  return { name: getChildText(point, 'name'), latText: lat.trim(), lonText: lon.trim() };
}

function isSamePosition(first: XmlPoint, second: XmlPoint | undefined): boolean {
  return (
    Number(first.latText) === Number(second?.latText) &&
    Number(first.lonText) === Number(second?.lonText)
  );
}

/** Garmin lists the turns that follow a route point inside it, and repeats the points at both ends. */
function listTurns(routePoint: XmlElement, nextRoutePoint: XmlElement | undefined): XmlPoint[] {
  const turns = listChildren(routePoint, 'rpt').slice(0, MAX_READ_POINT_COUNT).map(readPoint);
  if (turns.length === MAX_READ_POINT_COUNT) return turns;
  const distinctTurns = turns.filter(
    (turn, index) => !isSamePosition(turn, turns[index - 1] ?? readPoint(routePoint)),
  );
  const endsAtNextPoint =
    nextRoutePoint && isSamePosition(readPoint(nextRoutePoint), distinctTurns.at(-1));
  return endsAtNextPoint ? distinctTurns.slice(0, -1) : distinctTurns;
}

function listRoutePoints(route: XmlElement): XmlPoint[] {
  const routeSpeedKn = readOptionalNumber(getChildText(route, 'planned_speed'));
  const routePoints = listChildren(route, 'rtept');
  const points: XmlPoint[] = [];
  for (const [index, routePoint] of routePoints.entries()) {
    if (points.length >= MAX_READ_POINT_COUNT) break;
    const { geometryType, speed, stayMinutes } = findChild(routePoint, 'leg')?.attributes ?? {};
    const speedText = speed ?? findChild(routePoint, 'rte_properties')?.attributes.planned_speed;
    const point = {
      ...readPoint(routePoint),
      isGreatCircle: geometryType === 'Orthodrome',
      speedKn: readOptionalNumber(speedText) ?? routeSpeedKn,
      stayMs: Math.round(Number(stayMinutes ?? 0) * MINUTE_MS),
    };
    points.push(point, ...listTurns(routePoint, routePoints[index + 1]));
  }
  return points;
}

function listPoints(parent: XmlElement, tag: 'trkpt' | 'wpt'): XmlPoint[] {
  return listChildren(parent, tag).slice(0, MAX_READ_POINT_COUNT).map(readPoint);
}

/** Yields the routes; without any, the tracks; without those, the loose waypoints as one route. */
export function* readGpxRoutes(gpx: XmlElement): Generator<XmlRoute> {
  const fileName = getChildText(findChild(gpx, 'metadata') ?? gpx, 'name');
  const getName = (element: XmlElement) => getChildText(element, 'name') || fileName;

  const routes = listChildren(gpx, 'rte').filter(route => findChild(route, 'rtept'));
  for (const route of routes) yield { name: getName(route), segments: [listRoutePoints(route)] };
  if (routes.length > 0) return;

  const tracks = listChildren(gpx, 'trk').filter(track =>
    track.children.some(segment => findChild(segment, 'trkpt')),
  );
  for (const track of tracks) {
    const segments = listChildren(track, 'trkseg').map(segment => listPoints(segment, 'trkpt'));
    yield { name: getName(track), segments };
  }
  if (tracks.length === 0) yield { name: fileName, segments: [listPoints(gpx, 'wpt')] };
}
