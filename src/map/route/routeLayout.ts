import { getItemAt } from '../../domain/arrays';
import type { Position } from '../../domain/geodesy/position';
import { clipLine } from '../../domain/map/clipLine';
import {
  computeBounds,
  projectPolyline,
  projectPosition,
  unwrapX,
  type Bounds,
  type Line,
  type Point,
} from '../../domain/map/mercator';
import { getPreloadBounds, getViewportBounds, type Viewport } from '../../domain/map/viewport';
import type { LandIntervals } from '../../domain/passages/landCrossing';
import {
  divideLeg,
  getTotalDistanceNm,
  interpolateLeg,
  WHOLE_LEG,
  type Leg,
  type LegInterval,
} from '../../domain/passages/legs';
import type { MapHandle } from '../handleDrag';

const MIN_CHORD_LENGTH_NM = 20;
const MAX_CHORD_COUNT = 1000;
/** In pixels. Closer markers are omitted and shorter lines merged, which bounds the draw calls. */
const MIN_MARKER_SPACING = 26;
const MIN_LINE_LENGTH = 4;
/** Each chord restarts a dash pattern, so it must be long enough to show a gap. */
const MIN_CHORD_LENGTH = 25;
/** A leg of which less is in view has no handle or label. */
const MIN_HANDLED_LEG_LENGTH = 56;
const MAX_HANDLE_COUNT = 80;
/** Between the centres of a landfall's mark and a waypoint's marker that it touches. */
const MIN_LANDFALL_SPACING = 22;

interface RouteLine extends Line {
  legIndex: number;
}

export interface LegHandle extends MapHandle {
  /** The unit vector of the track on the screen. */
  direction: Point;
}

/** A route in Mercator coordinates, which continue across 180° so that it is in one piece. */
interface RouteTrace {
  legs: readonly Leg[];
  waypointPoints: Point[];
  legLines: Point[][];
  /** For each leg, one line for each part on land. */
  landLines: Point[][][];
  center: Point;
}

/** Returns the positions between which `interval` is straight on the chart, with both ends. */
function listVertices(leg: Leg, interval: LegInterval, chordLengthNm: number): Position[] {
  const chords = leg.end.isGreatCircle ? divideLeg(leg, interval, chordLengthNm) : [interval];
  return [interval.startFraction, ...chords.map(chord => chord.endFraction)].map(fraction =>
    interpolateLeg(leg, fraction),
  );
}

/** Returns the waypoints, and about `chordCount` positions along the route's great circles. */
export function listTrackPositions(legs: readonly Leg[], chordCount: number): Position[] {
  const chordLengthNm = Math.max(getTotalDistanceNm(legs) / chordCount, MIN_CHORD_LENGTH_NM);
  return [
    ...legs.slice(0, 1).map(leg => leg.start),
    ...legs.flatMap(leg =>
      leg.end.isGreatCircle ? listVertices(leg, WHOLE_LEG, chordLengthNm).slice(1) : leg.end,
    ),
  ];
}

export function traceRoute(
  waypoints: readonly Position[],
  legs: readonly Leg[],
  landIntervals: readonly (LandIntervals | undefined)[],
): RouteTrace {
  const waypointPoints = projectPolyline(waypoints);
  const chordLengthNm = Math.max(getTotalDistanceNm(legs) / MAX_CHORD_COUNT, MIN_CHORD_LENGTH_NM);

  function traceInterval(leg: Leg, legIndex: number, interval: LegInterval): Point[] {
    const middleX =
      (getItemAt(waypointPoints, legIndex).x + getItemAt(waypointPoints, legIndex + 1).x) / 2;
    return listVertices(leg, interval, chordLengthNm)
      .map(projectPosition)
      .map(({ x, y }) => ({ x: unwrapX(x, middleX), y }));
  }

  const { left, top, right, bottom } = computeBounds(waypointPoints);
  return {
    legs,
    waypointPoints,
    legLines: legs.map((leg, index) =>
      leg.end.isGreatCircle
        ? traceInterval(leg, index, WHOLE_LEG)
        : waypointPoints.slice(index, index + 2),
    ),
    landLines: legs.map(
      (leg, index) =>
        landIntervals[index]?.map(interval => traceInterval(leg, index, interval)) ?? [],
    ),
    center:
      waypoints.length > 0 ? { x: (left + right) / 2, y: (top + bottom) / 2 } : { x: 0, y: 0 },
  };
}

/** Returns the handle in the middle of the part of a leg's `points` that is within `bounds`. */
function findLegHandle(
  index: number,
  points: Point[],
  bounds: Bounds,
  minLength: number,
): LegHandle | null {
  const chords = points
    .slice(1)
    .map((end, pointIndex) => clipLine(getItemAt(points, pointIndex), end, bounds))
    .filter(chord => chord !== null);
  const length = chords.reduce(
    (sum, [start, end]) => sum + Math.hypot(end.x - start.x, end.y - start.y),
    0,
  );
  if (length < minLength) return null;
  const [start, end] = getItemAt(chords, Math.floor(chords.length / 2));
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  return {
    kind: 'leg',
    index,
    point: chords.length % 2 === 0 ? start : { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    direction: { x: Math.cos(angleRad), y: Math.sin(angleRad) },
  };
}

/** Moves `point` at right angles to `legLine` until it is `minDistance` from the nearest of `markers`. */
function offsetFromMarkers(
  point: Point,
  legLine: Point[],
  markers: MapHandle[],
  minDistance: number,
) {
  const distance = Math.min(
    ...markers.map(marker => Math.hypot(marker.point.x - point.x, marker.point.y - point.y)),
  );
  if (distance >= minDistance) return point;
  const [start, end] = [getItemAt(legLine, 0), getItemAt(legLine, legLine.length - 1)];
  const angleRad = Math.atan2(end.y - start.y, end.x - start.x);
  const offset = Math.sqrt(minDistance ** 2 - distance ** 2);
  return { x: point.x + offset * Math.sin(angleRad), y: point.y - offset * Math.cos(angleRad) };
}

/** Selects what is drawn at the scale and place of `viewport`. `selectedIndex` always has a marker. */
export function layOutRoute(
  trace: RouteTrace,
  viewport: Viewport,
  selectedIndex: number | undefined,
) {
  const { waypointPoints, center } = trace;
  const routeViewport = { ...viewport, x: unwrapX(viewport.x, center.x) };
  const bounds = getPreloadBounds(routeViewport);
  const measurePixels = (start: Point, end: Point) =>
    Math.hypot(end.x - start.x, end.y - start.y) / viewport.resolution;
  const isInView = (start: Point, end = start) =>
    (start.x >= bounds.left || end.x >= bounds.left) &&
    (start.x <= bounds.right || end.x <= bounds.right) &&
    (start.y >= bounds.top || end.y >= bounds.top) &&
    (start.y <= bounds.bottom || end.y <= bounds.bottom);

  /** Drops each handle that is out of view or too near an earlier one. */
  function thinHandles<Handle extends { point: Point }>(candidates: Handle[]): Handle[] {
    const kept: Handle[] = [];
    for (const candidate of candidates) {
      const isNear = ({ point }: Handle) =>
        measurePixels(point, candidate.point) < MIN_MARKER_SPACING;
      // The latest handle is the likeliest to be near, so it is kept first.
      if (isInView(candidate.point) && !kept.some(isNear)) kept.unshift(candidate);
      if (kept.length === MAX_HANDLE_COUNT) break;
    }
    return kept;
  }

  /** Drops the vertices of a curve that are too close together to show. */
  function simplifyCurve(points: Point[]): Point[] {
    const kept = points.slice(0, 1);
    for (const point of points.slice(1, -1)) {
      if (measurePixels(getItemAt(kept, kept.length - 1), point) >= MIN_CHORD_LENGTH)
        kept.push(point);
    }
    return [...kept, ...points.slice(-1)];
  }

  /** Joins consecutive lines that are together too short to see. */
  function listLines(polylinesByLeg: Point[][][]): RouteLine[] {
    const lines: RouteLine[] = [];
    function addLine(legIndex: number, start: Point, end: Point) {
      const previous = lines.at(-1);
      const isTooShort =
        previous &&
        measurePixels(previous.start, previous.end) + measurePixels(previous.end, end) <
          MIN_LINE_LENGTH;
      if (isTooShort) previous.end = end;
      else if (isInView(start, end)) lines.push({ legIndex, start, end });
    }

    polylinesByLeg.forEach((polylines, legIndex) => {
      for (const polyline of polylines) {
        const points = polyline.length > 2 ? simplifyCurve(polyline) : polyline;
        for (let index = 1; index < points.length; index++) {
          addLine(legIndex, getItemAt(points, index - 1), getItemAt(points, index));
        }
      }
    });
    return lines;
  }

  const allHandles = waypointPoints.map((point, index): MapHandle => ({
    kind: 'waypoint',
    index,
    point,
  }));
  const keptHandles = [selectedIndex ?? 0, 0, allHandles.length - 1].flatMap(
    index => allHandles[index] ?? [],
  );
  const waypointHandles = thinHandles(keptHandles.concat(allHandles));
  const legHandles = thinHandles(
    trace.legLines.flatMap((points, index) => {
      const length = measurePixels(
        getItemAt(waypointPoints, index),
        getItemAt(waypointPoints, index + 1),
      );
      if (length < MIN_HANDLED_LEG_LENGTH) return [];
      const minLength = MIN_HANDLED_LEG_LENGTH * viewport.resolution;
      return findLegHandle(index, points, getViewportBounds(routeViewport), minLength) ?? [];
    }),
  );
  const landfalls = thinHandles(
    trace.landLines.flatMap((polylines, index) =>
      polylines[0] ? { index, point: getItemAt(polylines[0], 0) } : [],
    ),
  );

  return {
    center,
    lines: listLines(trace.legLines.map(points => [points])),
    landLines: listLines(trace.landLines),
    landfallPoints: landfalls.map(({ index, point }) =>
      offsetFromMarkers(
        point,
        getItemAt(trace.legLines, index),
        waypointHandles,
        MIN_LANDFALL_SPACING * viewport.resolution,
      ),
    ),
    waypointHandles,
    legHandles,
  };
}

export type RouteLayout = ReturnType<typeof layOutRoute>;
