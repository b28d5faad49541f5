import { parseCoordinate, type PositionErrorCode } from '../geodesy/parsePosition';
import type { Position } from '../geodesy/position';
import type { ParseResult } from '../parseResult';
import type { ImportWarning } from '../passages/importWarning';
import { isValidSpeed, isValidStay, type Route, type Waypoint } from '../passages/passage';

export const MAX_ROUTE_FILE_MEGABYTES = 5;
export const MAX_ROUTE_FILE_BYTES = MAX_ROUTE_FILE_MEGABYTES * 1_000_000;

type FileErrorCode =
  | 'unreadable'
  | 'too_large'
  | 'too_many_waypoints'
  | 'not_utf8'
  | 'unknown_format'
  | 'no_waypoints'
  | 'multiple_routes'
  | 'no_route_in_archive'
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
  | {
      errorCode: Exclude<FileErrorCode, 'invalid_position' | 'multiple_routes'>;
      location?: FileLocation;
    }
  | { errorCode: 'multiple_routes'; location?: undefined; choices: RouteChoice[] }
  | { errorCode: 'invalid_position'; location: FileLocation; positionErrorCode: PositionErrorCode };

export interface FileRoute extends Route {
  departAtMs?: number;
  warnings: ImportWarning[];
}

export type RouteFileResult = ParseResult<FileRoute, FileErrorCode, FileFailureDetails>;

/** One of several routes in a file. Each is valid or invalid on its own. */
export interface RouteChoice {
  name: string;
  /** For a track with a long gap: the number of one part, from 1, or all parts joined. */
  part?: number | 'joined';
  result: RouteFileResult;
}

/** `5.0E-4`, `5E-04`, `-.5` or `56.`. In `56E15`, the letter is a hemisphere. */
const PROGRAM_NUMBER = /^[+-]?(?:\d+[.,]\d*e[+-]?\d+|\d+e[+-]\d+|[.,]\d+|\d+\.)$/i;
const EXPANDED_FRACTION_DIGIT_COUNT = 12;

function parseFileCoordinate(text: string, axis: keyof Position) {
  const decimalText = PROGRAM_NUMBER.test(text)
    ? Number(text.replace(',', '.')).toFixed(EXPANDED_FRACTION_DIGIT_COUNT)
    : text;
  return parseCoordinate(decimalText, axis);
}

export function parseCoordinatePair(
  latText: string,
  lonText: string,
): ParseResult<Position, PositionErrorCode> {
  const lat = parseFileCoordinate(latText, 'lat');
  if (!lat.ok) return lat;
  const lon = parseFileCoordinate(lonText, 'lon');
  return lon.ok ? { ok: true, value: { lat: lat.value, lon: lon.value } } : lon;
}

/** Returns `route` without speeds and stays that are out of range, and with a warning of them. */
export function createRouteResult(route: FileRoute): RouteFileResult {
  const warnings = new Set(route.warnings);
  const waypoints = route.waypoints.map(
    ({ name, lat, lon, isGreatCircle, speedKn, stayMs }, index) => {
      const waypoint: Waypoint = { name, lat, lon };
      // No leg ends at the first waypoint.
      if (index === 0) return waypoint;
      if (isGreatCircle) waypoint.isGreatCircle = true;
      // Programs write 0 for a value that is not set.
      if (speedKn !== undefined && speedKn !== 0) {
        if (isValidSpeed(speedKn)) waypoint.speedKn = speedKn;
        else warnings.add('ignored_schedule');
      }
      if (stayMs !== undefined && stayMs !== 0) {
        if (isValidStay(stayMs)) waypoint.stayMs = stayMs;
        else warnings.add('ignored_schedule');
      }
      return waypoint;
    },
  );
  return { ok: true, value: { ...route, waypoints, warnings: [...warnings] } };
}

/** Returns the only route of a file, or else a failure that lists the routes to choose from. */
export function resolveChoices(choices: RouteChoice[]): RouteFileResult {
  if (choices.length > 1) return { ok: false, errorCode: 'multiple_routes', choices };
  return choices[0]?.result ?? { ok: false, errorCode: 'no_waypoints' };
}
