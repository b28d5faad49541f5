import { createRange } from '../arrays';
import { normalizePositionText } from '../geodesy/normalizePositionText';
import { parseCoordinate } from '../geodesy/parsePosition';
import type { Position } from '../geodesy/position';
import { normalizeDigits } from '../text/digits';
import {
  AXIS_HEADINGS,
  DEGREE_WORD,
  DIRECTION_HEADING,
  HEMISPHERE_HEADINGS,
  NAME_HEADINGS,
  normalizeHeading,
  POSITION_HEADING,
  ROUTE_NAME_HEADING,
  KILOMETRES_PER_HOUR_SUFFIX,
  SPEED_HEADING,
  STAY_HEADING,
  SUBDIVISION_ABBREVIATION,
  SUBDIVISION_HEADING,
} from './csvHeadings';

export interface CoordinateColumns {
  /** Several if degrees, minutes and the hemisphere have a cell each. */
  indexes: number[];
  /** The hemisphere of a heading such as "Longitude (W)". */
  hemisphere?: string;
}

type AxisColumns = Record<keyof Position, CoordinateColumns>;

/** An index of −1 means that the file has no such column. */
export interface CsvColumns {
  nameIndex: number;
  routeNameIndex: number;
  speedIndex: number;
  speedUnit: 'kn' | 'kmh';
  /** In hours. */
  stayIndex: number;
  /** A number is the index of one column that holds both coordinates. */
  position: AxisColumns | number;
  /** Another notation of the same position, or the end of a leg. */
  secondPosition?: AxisColumns;
}

const INTEGER_PATTERN = /^[+-]?\d+$/;
/** Replaces a heading that is already assigned. It is not empty, and no pattern matches it. */
const ASSIGNED_HEADING = '-';

export function listPositionIndexes(position: CsvColumns['position']): number[] {
  return typeof position === 'number'
    ? [position]
    : [...position.lat.indexes, ...position.lon.indexes];
}

function findHeadingHemisphere(qualifier: string): string | undefined {
  const words = qualifier.split(' ').filter(word => !DEGREE_WORD.test(word));
  return /^[SW]$/.exec(normalizePositionText(words.join(' ')))?.[0];
}

/** `mergedCount` is the number of columns under a merged heading, or 0. */
function findCoordinateColumns(
  headings: string[],
  axis: keyof Position,
  firstIndex: number,
  mergedCount: number,
): CoordinateColumns {
  const qualifiers = headings.map(heading => heading.replace(AXIS_HEADINGS[axis], ''));
  const hasDirectionPair = headings.filter(heading => DIRECTION_HEADING.test(heading)).length > 1;
  const indexes = [firstIndex];

  function isPart(qualifier: string, index: number): boolean {
    const isAdjacent = indexes.includes(index - 1);
    const namesAxis = qualifier !== headings[index];
    if (!namesAxis && !isAdjacent) return false;
    if (DIRECTION_HEADING.test(qualifier)) return namesAxis || hasDirectionPair;
    // Either the heading is merged, or only a symbol distinguishes it, as in "Lat °" and "Lat ′".
    if (qualifier === '') return isAdjacent && (namesAxis || indexes.length < mergedCount);
    return (
      SUBDIVISION_HEADING.test(qualifier) || (namesAxis && SUBDIVISION_ABBREVIATION.test(qualifier))
    );
  }

  qualifiers.forEach((qualifier, index) => {
    if (index > firstIndex && isPart(qualifier, index)) indexes.push(index);
  });
  const hemisphereIndex = qualifiers.findIndex(qualifier =>
    HEMISPHERE_HEADINGS[axis].test(qualifier),
  );
  if (hemisphereIndex >= 0 && hemisphereIndex !== firstIndex) indexes.push(hemisphereIndex);
  return { indexes, hemisphere: findHeadingHemisphere(qualifiers[firstIndex] ?? '') };
}

function findAxisIndex(headings: string[], axis: keyof Position): number {
  return headings.findIndex(heading => {
    const qualifier = heading.replace(AXIS_HEADINGS[axis], '');
    return qualifier !== heading && !SUBDIVISION_HEADING.test(qualifier);
  });
}

function findAxisColumns(headings: string[]): AxisColumns | undefined {
  const latIndex = findAxisIndex(headings, 'lat');
  const lonIndex = findAxisIndex(headings, 'lon');
  if (latIndex < 0 || lonIndex < 0) return undefined;
  // A heading merged over several cells is saved as one heading and then empty ones.
  const hasMergedHeadings = headings[latIndex + 1] === '' && headings[lonIndex + 1] === '';
  const mergedCount = hasMergedHeadings ? Math.abs(lonIndex - latIndex) : 0;
  return {
    lat: findCoordinateColumns(headings, 'lat', latIndex, mergedCount),
    lon: findCoordinateColumns(headings, 'lon', lonIndex, mergedCount),
  };
}

/** A title such as "Længde;180;Bredde;32" has a number after each label. */
function hasLabelledValues(cells: readonly string[], { lat, lon }: AxisColumns): boolean {
  return [lat, lon].every(({ indexes: [index = 0] }) =>
    /^-?\d/.test(normalizeDigits(cells[index + 1] ?? '')),
  );
}

/** Returns null unless `cells` is a header row that names the coordinates. */
export function matchHeaderRow(cells: readonly string[]): CsvColumns | null {
  const headings = cells.map(normalizeHeading);
  const findColumn = (pattern: RegExp) => headings.findIndex(heading => pattern.test(heading));
  const position = findAxisColumns(headings) ?? findColumn(POSITION_HEADING);
  if (typeof position === 'number' ? position < 0 : hasLabelledValues(cells, position)) return null;
  const positionIndexes = listPositionIndexes(position);
  const speedIndex = findColumn(SPEED_HEADING);
  return {
    nameIndex: NAME_HEADINGS.map(findColumn).find(index => index >= 0) ?? -1,
    routeNameIndex: findColumn(ROUTE_NAME_HEADING),
    speedIndex,
    speedUnit: KILOMETRES_PER_HOUR_SUFFIX.test(headings[speedIndex] ?? '') ? 'kmh' : 'kn',
    stayIndex: findColumn(STAY_HEADING),
    position,
    secondPosition: findAxisColumns(
      headings.map((heading, index) =>
        positionIndexes.includes(index) ? ASSIGNED_HEADING : heading,
      ),
    ),
  };
}

/** For a file without a header. Returns null unless exactly one pair of cells reads as a position. */
export function inferColumns(cells: readonly string[]): CsvColumns | null {
  // A bare integer could be a waypoint's number, or half of a number with a decimal comma.
  const isCoordinate = (axis: keyof Position, cell = '') =>
    !INTEGER_PATTERN.test(cell) && parseCoordinate(cell, axis).ok;
  const pairIndexes = createRange(cells.length).filter(
    index => isCoordinate('lat', cells[index]) && isCoordinate('lon', cells[index + 1]),
  );
  // Hemisphere letters tell a position from other numbers, such as a speed and a distance.
  const letteredIndexes = pairIndexes.filter(index =>
    [cells[index], cells[index + 1]].every((cell = '') =>
      /[NSEW]/.test(normalizePositionText(cell)),
    ),
  );
  const [latIndex, otherIndex] = letteredIndexes.length > 0 ? letteredIndexes : pairIndexes;
  if (latIndex === undefined || otherIndex !== undefined) return null;
  // An earlier decimal suggests separate columns of degrees and minutes.
  if (cells.slice(0, latIndex).some(cell => isCoordinate('lat', cell))) return null;
  return {
    nameIndex: latIndex > 0 ? latIndex - 1 : latIndex + 2,
    routeNameIndex: -1,
    speedIndex: -1,
    speedUnit: 'kn',
    stayIndex: -1,
    position: { lat: { indexes: [latIndex] }, lon: { indexes: [latIndex + 1] } },
  };
}
