import { computeDistanceNm } from '../geodesy/greatCircle';
import { MAX_WAYPOINT_COUNT, type Waypoint } from '../passages/passage';
import { scaleProgress, type Task } from '../task';
import { GPX_TAGS, readGpxRoutes } from './gpx';
import { KML_TAGS, readKmlRoutes } from './kml';
import {
  createRouteResult,
  parseCoordinatePair,
  resolveChoices,
  type RouteChoice,
  type RouteFileResult,
} from './routeFile';
import { readRtzRoute, RTZ_TAGS } from './rtz';
import type { XmlPoint, XmlRoute } from './xmlRoute';
import { parseXmlTree, type XmlElement } from './xmlTree';

const ROOT_TAG = /<(?:\w+:)?(?:gpx|route|kml)\b/;
/** The root element follows the declaration and any comments within this many characters. */
const MAX_PROLOG_LENGTH = 100_000;
const KEPT_TAGS = new Set([...GPX_TAGS, ...KML_TAGS, ...RTZ_TAGS]);
/** Across a longer gap, a track's segments are offered separately. */
const MAX_JOINED_GAP_NM = 5;
const TREE_PROGRESS_FRACTION = 0.9;

function readRoutes(root: XmlElement | undefined): Iterable<XmlRoute> | null {
  if (root?.tag === 'gpx') return readGpxRoutes(root);
  if (root?.tag === 'kml') return readKmlRoutes(root);
  return root?.tag === 'route' ? [readRtzRoute(root)] : null;
}

function* validateRoute({ segments, ...route }: XmlRoute): Task<RouteFileResult> {
  const pointCount = segments.reduce((total, segment) => total + segment.length, 0);
  if (pointCount > MAX_WAYPOINT_COUNT) return { ok: false, errorCode: 'too_many_waypoints' };
  const waypoints: Waypoint[] = [];
  for (const { latText, lonText, ...point } of segments.flat()) {
    const position = parseCoordinatePair(latText, lonText);
    if (!position.ok) {
      const excerpt = [point.name, latText, lonText].filter(Boolean).join(', ');
      const location = { kind: 'waypoint', number: waypoints.length + 1, excerpt } as const;
      return {
        ok: false,
        errorCode: 'invalid_position',
        positionErrorCode: position.errorCode,
        location,
      };
    }
    yield waypoints.push({ ...point, ...position.value }) / pointCount;
  }
  return createRouteResult({
    ...route,
    waypoints,
    warnings: segments.length > 1 ? ['joined_segments'] : [],
  });
}

function isLongGap(...points: (XmlPoint | undefined)[]): boolean {
  const [start, end] = points.map(
    point => point && parseCoordinatePair(point.latText, point.lonText),
  );
  return Boolean(
    start?.ok && end?.ok && computeDistanceNm(start.value, end.value) > MAX_JOINED_GAP_NM,
  );
}

/** Returns the whole route, after its parts if it has a long gap. An empty route gives nothing. */
function* listChoices(route: XmlRoute): Task<RouteChoice[]> {
  const { name } = route;
  const segments = route.segments.filter(segment => segment.length > 0);
  const parts: XmlPoint[][][] = [];
  for (const segment of segments) {
    const currentPart = parts.at(-1);
    if (!currentPart || isLongGap(currentPart.at(-1)?.at(-1), segment[0])) parts.push([segment]);
    else currentPart.push(segment);
    yield 0;
  }
  if (parts.length === 0) return [];
  const joinedResult = yield* validateRoute({ ...route, segments });
  if (parts.length === 1) return [{ name, result: joinedResult }];

  const choices: RouteChoice[] = [];
  for (const partSegments of parts) {
    const result = yield* validateRoute({ ...route, segments: partSegments });
    choices.push({ name, part: choices.length + 1, result });
  }
  return [...choices, { name, part: 'joined', result: joinedResult }];
}

export function* parseXmlRoute(text: string): Task<RouteFileResult> {
  if (!ROOT_TAG.test(text.slice(0, MAX_PROLOG_LENGTH)))
    return { ok: false, errorCode: 'unknown_format' };
  // No route format uses entity declarations, and the parser does not expand them.
  if (text.includes('<!ENTITY')) return { ok: false, errorCode: 'entity_declaration' };
  const document = yield* scaleProgress(parseXmlTree(text, KEPT_TAGS), 0, TREE_PROGRESS_FRACTION);
  if (!document.ok) return document;
  const routes = readRoutes(document.value.children[0]);
  if (!routes) return { ok: false, errorCode: 'unknown_format' };

  const choicesByRoute: RouteChoice[][] = [];
  for (const route of routes) {
    choicesByRoute.push(
      yield* scaleProgress(listChoices(route), TREE_PROGRESS_FRACTION, TREE_PROGRESS_FRACTION),
    );
  }
  return resolveChoices(choicesByRoute.flat());
}
