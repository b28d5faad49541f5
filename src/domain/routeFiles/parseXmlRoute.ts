import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { MAX_WAYPOINT_COUNT, type Waypoint } from '../passages/passage';
import { parseCoordinatePair, type RouteFileResult } from './routeFile';

/** In order of preference: GPX route, track and loose points, then RTZ. */
const POINT_TAGS = ['rtept', 'trkpt', 'wpt', 'waypoint'];
const ROOT_TAG = /<(?:\w+:)?(?:gpx|route)\b/;

const PARSER_OPTIONS = {
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  // A waypoint named 007 is not the number 7.
  parseTagValue: false,
  // Enables numeric character references, in which some plotters write Arabic.
  htmlEntities: true,
  stopNodes: ['*.extensions'],
};

/** Lists the child elements or the attribute called `name`. */
function listChildren(element: unknown, name: string): unknown[] {
  if (typeof element !== 'object' || element === null) return [];
  return [(element as Record<string, unknown>)[name] ?? []].flat();
}

function getChildText(element: unknown, name: string): string {
  const [child] = listChildren(element, name);
  if (child === undefined) return '';
  return typeof child === 'string' ? child.trim() : getChildText(child, '#text');
}

/** Counts without parsing, so that an oversized route is refused at once. */
function countPoints(text: string): number {
  const pointCounts = POINT_TAGS.map(
    tag => text.match(new RegExp(`<(?:\\w+:)?${tag}[\\s>]`, 'g'))?.length,
  );
  return pointCounts.find(pointCount => pointCount !== undefined) ?? 0;
}

function readPoints(routeName: string, points: unknown[]): RouteFileResult {
  if (points.length === 0) return { ok: false, errorCode: 'no_waypoints' };
  if (points.length > MAX_WAYPOINT_COUNT) return { ok: false, errorCode: 'too_many_waypoints' };
  const waypoints: Waypoint[] = [];
  for (const [index, point] of points.entries()) {
    const name = getChildText(point, 'name');
    // RTZ has the coordinates on a child element, and GPX on the point itself.
    const [positionElement = point] = listChildren(point, 'position');
    const latText = getChildText(positionElement, 'lat');
    const lonText = getChildText(positionElement, 'lon');
    const position = parseCoordinatePair(latText, lonText);
    if (!position.ok) {
      const excerpt = [name, latText, lonText].filter(Boolean).join(', ');
      const location = { kind: 'waypoint', number: index + 1, excerpt } as const;
      return {
        ok: false,
        errorCode: 'invalid_position',
        positionErrorCode: position.errorCode,
        location,
      };
    }
    waypoints.push({ name, ...position.value });
  }
  return { ok: true, value: { name: routeName, waypoints } };
}

function listGpxRoutes(gpx: unknown, tag: 'rte' | 'trk') {
  return listChildren(gpx, tag)
    .map(element => ({
      name: getChildText(element, 'name'),
      points:
        tag === 'rte'
          ? listChildren(element, 'rtept')
          : listChildren(element, 'trkseg').flatMap(segment => listChildren(segment, 'trkpt')),
    }))
    .filter(({ points }) => points.length > 0);
}

function readGpx(gpx: unknown): RouteFileResult {
  const routes = listGpxRoutes(gpx, 'rte');
  const [route, otherRoute] = routes.length > 0 ? routes : listGpxRoutes(gpx, 'trk');
  if (otherRoute) return { ok: false, errorCode: 'multiple_routes' };
  const [metadata = gpx] = listChildren(gpx, 'metadata');
  return readPoints(
    route?.name || getChildText(metadata, 'name'),
    route?.points ?? listChildren(gpx, 'wpt'),
  );
}

function readRtz(route: unknown): RouteFileResult {
  const [routeInfo] = listChildren(route, 'routeInfo');
  const points = listChildren(route, 'waypoints').flatMap(list => listChildren(list, 'waypoint'));
  return readPoints(getChildText(routeInfo, 'routeName'), points);
}

export function parseXmlRoute(text: string): RouteFileResult {
  if (!ROOT_TAG.test(text)) return { ok: false, errorCode: 'unknown_format' };
  // Neither format uses entity declarations, and the parser leaves nested ones unexpanded.
  if (text.includes('<!ENTITY')) return { ok: false, errorCode: 'entity_declaration' };
  if (countPoints(text) > MAX_WAYPOINT_COUNT) return { ok: false, errorCode: 'too_many_waypoints' };
  // The parser alone would accept a truncated file, and return the first part of its route.
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    const { code, line } = validation.err;
    // An InvalidXml error concerns the whole document, and always has line 1.
    if (code === 'InvalidXml') return { ok: false, errorCode: 'malformed' };
    return {
      ok: false,
      errorCode: 'malformed',
      location: { kind: 'line', number: line, excerpt: '' },
    };
  }
  let document: { gpx?: unknown; route?: unknown };
  try {
    document = new XMLParser(PARSER_OPTIONS).parse(text);
  } catch (error) {
    // The parser throws at its nesting limit.
    return { ok: false, errorCode: 'malformed', cause: error };
  }
  if (document.gpx !== undefined) return readGpx(document.gpx);
  if (document.route === undefined) return { ok: false, errorCode: 'unknown_format' };
  const result = readRtz(document.route);
  const hasGreatCircleLegs = /geometryType\s*=\s*["']Orthodrome/.test(text);
  if (!result.ok || !hasGreatCircleLegs) return result;
  return { ok: true, value: { ...result.value, warning: 'great_circle_legs' } };
}
