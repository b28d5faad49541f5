import { parseCoordinate, type PositionErrorCode } from '../geodesy/parsePosition';
import type { Position } from '../geodesy/position';
import type { ParseResult } from '../parseResult';
import type { Route } from '../passages/passage';

export const MAX_ROUTE_FILE_MEGABYTES = 5;
export const MAX_ROUTE_FILE_BYTES = MAX_ROUTE_FILE_MEGABYTES * 1_000_000;

export type FileErrorCode =
  | 'unreadable'
  | 'too_large'
  | 'too_many_waypoints'
  | 'not_utf8'
  | 'unknown_format'
  | 'no_waypoints'
  | 'multiple_routes'
  | 'malformed'
  | 'extra_cells'
  | 'entity_declaration'
  | 'separate_hemisphere'
  | 'separate_minutes'
  | 'invalid_position'
  | 'incomplete_position'
  | 'multiple_positions';

/** `number` counts from 1. A row is a spreadsheet's row, and a line is a line of XML. */
export interface FileLocation {
  kind: 'row' | 'line' | 'waypoint';
  number: number;
  /** The waypoint's name and coordinates, or the row, as written. */
  excerpt: string;
}

export type FileFailureDetails =
  | { errorCode: Exclude<FileErrorCode, 'invalid_position'>; location?: FileLocation }
  | { errorCode: 'invalid_position'; location: FileLocation; positionErrorCode: PositionErrorCode };

/** An interpretation of the file that the user should check. */
export type RouteFileWarning = 'great_circle_legs' | 'assumed_column_order';

export type RouteFileResult = ParseResult<
  Route & { warning?: RouteFileWarning },
  FileErrorCode,
  FileFailureDetails
>;

export function parseCoordinatePair(
  latText: string,
  lonText: string,
): ParseResult<Position, PositionErrorCode> {
  const lat = parseCoordinate(latText, 'lat');
  if (!lat.ok) return lat;
  const lon = parseCoordinate(lonText, 'lon');
  return lon.ok ? { ok: true, value: { lat: lat.value, lon: lon.value } } : lon;
}
