import { getItemAt } from '../arrays';
import { computeDistanceNm } from '../geodesy/greatCircle';
import type { Position } from '../geodesy/position';
import { isOnLand, listCoastEdges, type CoastEdge } from '../map/coastline';
import {
  computeBounds,
  projectPosition,
  unprojectPoint,
  unwrapX,
  type Point,
} from '../map/mercator';
import type { PortApproach } from '../map/place';
import type { Basemap } from '../map/tile';
import { scaleProgress, type Task } from '../task';
import type { Port } from '../tides/port';
import { divideLeg, interpolateLeg, type Leg, type LegInterval } from './legs';
import type { Waypoint } from './passage';
import { findPortWithin } from './portCalls';

const PORT_POSITION_TOLERANCE_NM = 0.1;
/** Bounds one step's work. At 60° of latitude, a great circle is within 50 m of such a chord. */
const MAX_SEGMENT_LENGTH_NM = 20;

/** The parts of a leg that are on land, in sailing order. */
export type LandIntervals = readonly LegInterval[];

/** The circle around a waypoint in which land is not checked. `approach` is at sea, on its edge. */
interface Harbour {
  approach: Position;
  radiusNm: number;
}

/** Returns a multiple of the signed distance from `line` to `point`. */
function computeSideValue({ start, end }: CoastEdge, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function straddlesLine(line: CoastEdge, { start, end }: CoastEdge): boolean {
  return computeSideValue(line, start) < 0 !== computeSideValue(line, end) < 0;
}

function computeIntersection({ start, end }: CoastEdge, edge: CoastEdge): Position {
  const startValue = computeSideValue(edge, start);
  const fraction = startValue / (startValue - computeSideValue(edge, end));
  return unprojectPoint({
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  });
}

/** Returns the ascending fractions of `leg` at which it crosses a coast within the short `interval`. */
function listCoastFractions(basemap: Basemap, leg: Leg, interval: LegInterval): number[] {
  const startPosition = interpolateLeg(leg, interval.startFraction);
  const start = projectPosition(startPosition);
  const { x, y } = projectPosition(interpolateLeg(leg, interval.endFraction));
  const segment = { start, end: { x: unwrapX(x, start.x), y } };
  return listCoastEdges(basemap, computeBounds([start, segment.end]))
    .filter(edge => straddlesLine(segment, edge) && straddlesLine(edge, segment))
    .map(edge => computeDistanceNm(startPosition, computeIntersection(segment, edge)))
    .map(distanceNm =>
      Math.min(interval.startFraction + distanceNm / leg.distanceNm, interval.endFraction),
    )
    .sort((left, right) => left - right);
}

/** Checks legs against the coastline. After an edit, it checks only the legs that changed. */
export class LandChecker {
  private readonly resultsByStart = new WeakMap<
    Waypoint,
    { end: Waypoint; intervals: LandIntervals }
  >();
  /** `isOnLand` scans a whole tile, so it is skipped where a leg that crosses no land has ended. */
  private readonly waypointsAtSea = new WeakSet<Waypoint>();

  constructor(
    private readonly basemap: Basemap,
    private readonly ports: readonly Port[],
    private readonly approaches: readonly PortApproach[],
  ) {}

  /** Returns undefined for a leg that has not been checked. */
  findResult({ start, end }: Leg): LandIntervals | undefined {
    const result = this.resultsByStart.get(start);
    return result?.end === end ? result.intervals : undefined;
  }

  *checkLegs(legs: readonly Leg[]): Task<LandIntervals[]> {
    const results: LandIntervals[] = [];
    for (const leg of legs) {
      const index = results.length;
      const intervals =
        this.findResult(leg) ??
        (yield* scaleProgress(this.checkLeg(leg), index / legs.length, (index + 1) / legs.length));
      this.resultsByStart.set(leg.start, { end: leg.end, intervals });
      results.push(intervals);
    }
    return results;
  }

  /** A port's own position is a gauge or a quay, so its legs are checked from its approach outwards. */
  findHarbour(waypoint: Waypoint): Harbour | undefined {
    const port = findPortWithin(this.ports, waypoint, PORT_POSITION_TOLERANCE_NM)?.port;
    const approach = port && this.approaches.find(({ id }) => id === port.id);
    if (!approach) return undefined;
    const radiusNm = computeDistanceNm(waypoint, approach);
    // An offshore terminal is its own approach.
    return radiusNm > PORT_POSITION_TOLERANCE_NM ? { approach, radiusNm } : undefined;
  }

  private *checkLeg(leg: Leg): Task<LandIntervals> {
    if (leg.distanceNm === 0) return [];
    const startFraction = (this.findHarbour(leg.start)?.radiusNm ?? 0) / leg.distanceNm;
    const endFraction = 1 - (this.findHarbour(leg.end)?.radiusNm ?? 0) / leg.distanceNm;
    if (endFraction <= startFraction) return [];

    const fractions = [startFraction];
    for (const segment of divideLeg(leg, { startFraction, endFraction }, MAX_SEGMENT_LENGTH_NM)) {
      fractions.push(...listCoastFractions(this.basemap, leg, segment));
      yield segment.endFraction;
    }
    const isKnownClear = fractions.length === 1 && this.waypointsAtSea.has(leg.start);
    const intervals = isKnownClear
      ? []
      : yield* this.listLandIntervals(leg, [...fractions, endFraction]);
    if (intervals.length === 0 && endFraction === 1) this.waypointsAtSea.add(leg.end);
    return intervals;
  }

  /** Tests between each pair of `fractions`, since tiles and islets overlap and repeat crossings. */
  private *listLandIntervals(leg: Leg, fractions: number[]): Task<LandIntervals> {
    const intervals: LegInterval[] = [];
    for (const [index, endFraction] of fractions.slice(1).entries()) {
      const startFraction = getItemAt(fractions, index);
      if (isOnLand(this.basemap, interpolateLeg(leg, (startFraction + endFraction) / 2))) {
        const previous = intervals.at(-1);
        if (previous?.endFraction === startFraction) previous.endFraction = endFraction;
        else intervals.push({ startFraction, endFraction });
      }
      yield 1;
    }
    return intervals;
  }
}

/** Returns where `leg` first meets land, and the distance to there from its start. */
export function findLandfall(leg: Leg | undefined, intervals: LandIntervals | undefined) {
  const fraction = intervals?.[0]?.startFraction;
  if (!leg || fraction === undefined) return null;
  return { position: interpolateLeg(leg, fraction), distanceNm: fraction * leg.distanceNm };
}
