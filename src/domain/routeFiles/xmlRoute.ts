import { MAX_WAYPOINT_COUNT, type WaypointOptions } from '../passages/passage';

/** One more than a passage holds, which is enough to refuse a longer line without reading it all. */
export const MAX_READ_POINT_COUNT = MAX_WAYPOINT_COUNT + 1;

/** A point as an XML format writes it, before validation. */
export interface XmlPoint extends WaypointOptions {
  name: string;
  latText: string;
  lonText: string;
}

export interface XmlRoute {
  name: string;
  departAtMs?: number;
  /** Several if a track was interrupted. */
  segments: XmlPoint[][];
}

export function readOptionalNumber(text: string | undefined): number | undefined {
  return text ? Number(text) : undefined;
}
