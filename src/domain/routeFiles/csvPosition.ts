import { computeDistanceNm } from '../geodesy/greatCircle';
import { normalizePositionText } from '../geodesy/normalizePositionText';
import { parsePosition } from '../geodesy/parsePosition';
import type { Position } from '../geodesy/position';
import { mapInSteps, type Task } from '../task';
import { normalizeDigits } from '../text/digits';
import { listPositionIndexes, type CoordinateColumns, type CsvColumns } from './csvColumns';
import { parseCoordinatePair } from './routeFile';

/** Two notations of one position differ by less than this after rounding. */
const SAME_POSITION_TOLERANCE_NM = 1;
const MAX_COORDINATE_LENGTH = 200;
/** A spreadsheet's accounting format writes −24.05 as (24.05). */
const PARENTHESIZED_CELL = /^\(\s*(\d+(?:[.,]\d+)?°?)\s*\)$/;
/** In a cell with both coordinates, a comma in parentheses can be the one between them. */
const PARENTHESIZED_COORDINATE = /\(\s*(\d+(?:\.\d+)?°?)\s*\)|(?!^\([^()]*\)$)\((\d+,\d+°?)\)/g;

// The patterns match the output of `normalizePositionText`.
const HEMISPHERE_LETTER = /[NSEW]/;
const NEGATIVE_HEMISPHERE_LETTER = /[SW]/;
const NEGATIVE_HEMISPHERE_CELL = /^[SW]$/;
const WHOLE_DEGREES_CELL = /^-?\d+°?$/;
const UNSIGNED_NUMBER_CELL = /^\d[\d.,°'" :-]*$/;

type RowErrorCode =
  'separate_minutes' | 'separate_hemisphere' | 'incomplete_position' | 'multiple_positions';

function joinCells(cells: string[], indexes: number[]): string {
  return indexes
    .map(index => cells[index] ?? '')
    .join(' ')
    .trim();
}

function matchesCell(pattern: RegExp, cell = ''): boolean {
  return cell.length <= MAX_COORDINATE_LENGTH && pattern.test(normalizePositionText(cell));
}

function listAxes({ position }: CsvColumns): CoordinateColumns[] {
  return typeof position === 'number' ? [] : [position.lat, position.lon];
}

function readCoordinate(cells: string[], { indexes, hemisphere }: CoordinateColumns): string {
  const text = joinCells(cells, indexes);
  const needsHemisphere = hemisphere && text !== '' && !matchesCell(HEMISPHERE_LETTER, text);
  return needsHemisphere ? `${text} ${hemisphere}` : text;
}

export function readPosition(cells: string[], position: CsvColumns['position']) {
  if (typeof position === 'number') return parsePosition(cells[position] ?? '');
  return parseCoordinatePair(
    readCoordinate(cells, position.lat),
    readCoordinate(cells, position.lon),
  );
}

/** Returns `cells` with a minus sign in place of the parentheses around a coordinate. */
export function convertParenthesizedNegatives(cells: string[], { position }: CsvColumns): string[] {
  const positionIndexes = listPositionIndexes(position);
  return cells.map((cell, index) => {
    if (!cell.includes('(') || !positionIndexes.includes(index)) return cell;
    const text = normalizeDigits(cell);
    const signedText =
      typeof position === 'number'
        ? text.replace(PARENTHESIZED_COORDINATE, '-$1$2')
        : text.replace(PARENTHESIZED_CELL, '-$1');
    return signedText === text ? cell : signedText;
  });
}

/** Returns a check of a row's parsed `position` for cells that were ignored or are missing. */
export function* createPositionValidator(
  rows: string[][],
  columns: CsvColumns,
): Task<(cells: string[], position: Position) => RowErrorCode | undefined> {
  const axes = listAxes(columns);
  const positionIndexes = listPositionIndexes(columns.position);
  const readIndexes = [...positionIndexes, columns.nameIndex, columns.routeNameIndex];
  const adjacentIndexes = positionIndexes
    .flatMap(index => [index - 1, index + 1])
    .filter(index => !readIndexes.includes(index));
  const axisTextsByRow = yield* mapInSteps(rows, cells =>
    axes.map(({ indexes }) =>
      normalizePositionText(joinCells(cells, indexes).slice(0, MAX_COORDINATE_LENGTH)),
    ),
  );
  const listAxesMatching = (pattern: RegExp) =>
    axes.filter(
      ({ hemisphere }, axisIndex) =>
        !hemisphere && axisTextsByRow.some(texts => pattern.test(texts[axisIndex] ?? '')),
    );
  const axesWithLetters = listAxesMatching(HEMISPHERE_LETTER);
  const axesWithNegativeLetters = listAxesMatching(NEGATIVE_HEMISPHERE_LETTER);

  const hasUnreadHemisphere = (cells: string[]) =>
    adjacentIndexes.some(index => matchesCell(NEGATIVE_HEMISPHERE_CELL, cells[index]));

  const hasUnreadMinutes = (cells: string[]) =>
    axes.length > 0 &&
    axes.every(
      ({ indexes: [index = 0] }) =>
        adjacentIndexes.includes(index + 1) &&
        matchesCell(WHOLE_DEGREES_CELL, cells[index]) &&
        matchesCell(UNSIGNED_NUMBER_CELL, cells[index + 1]),
    );

  // After an empty cell, minutes would be read as degrees, or seconds as minutes.
  const hasMissingComponent = (cells: string[]) =>
    axes.some(({ indexes }) =>
      indexes
        .map(index => cells[index])
        .some(
          (cell, index, parts) =>
            parts[index - 1] === '' && matchesCell(UNSIGNED_NUMBER_CELL, cell),
        ),
    );

  function hasMissingHemisphere(cells: string[]): boolean {
    // A row without any letter is unambiguous among rows that are all north and east.
    const hasLetter = matchesCell(HEMISPHERE_LETTER, joinCells(cells, positionIndexes));
    return (hasLetter ? axesWithLetters : axesWithNegativeLetters).some(({ indexes }) =>
      matchesCell(UNSIGNED_NUMBER_CELL, joinCells(cells, indexes)),
    );
  }

  // A table of legs has two positions a row, and reading only the first would drop the destination.
  function hasSecondPosition(cells: string[], position: Position): boolean {
    if (!columns.secondPosition) return false;
    const result = readPosition(cells, columns.secondPosition);
    return result.ok && computeDistanceNm(position, result.value) > SAME_POSITION_TOLERANCE_NM;
  }

  return (cells: string[], position: Position) => {
    if (hasUnreadMinutes(cells)) return 'separate_minutes';
    if (hasUnreadHemisphere(cells)) return 'separate_hemisphere';
    if (hasMissingComponent(cells) || hasMissingHemisphere(cells)) return 'incomplete_position';
    return hasSecondPosition(cells, position) ? 'multiple_positions' : undefined;
  };
}
