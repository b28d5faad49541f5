import { parse } from 'papaparse';
import { MAX_WAYPOINT_COUNT } from '../passages/passage';
import { scaleProgress, type Task } from '../task';
import { normalizeDigits } from '../text/digits';
import { inferColumns, listPositionIndexes, matchHeaderRow, type CsvColumns } from './csvColumns';

/** The comma is last, because files with the other delimiters often have decimal commas. */
const DELIMITERS = ['\t', ';', '|', '؛', ','];
const MAX_TITLE_ROW_COUNT = 50;
const MAX_HEADERLESS_TITLE_ROW_COUNT = 4;
/** A wider row is not examined as a header. */
const MAX_COLUMN_COUNT = 256;
/** Leaves room for titles, repeated headers and totals beside the largest route. */
const MAX_ROW_COUNT = 2 * MAX_WAYPOINT_COUNT;
/** A spreadsheet with formatted columns can end in a million of these. */
const EMPTY_ROW = /^[,;\t]+$/gm;
/** The text that one step parses. A longer row has an unclosed quotation mark. */
const WINDOW_LENGTH = 32_000;
const MAX_STEP_ROW_COUNT = 200;

export interface CsvRow {
  /** From 1, counting empty rows, as a spreadsheet shows it. */
  number: number;
  cells: string[];
  hasQuoteError: boolean;
}

interface CsvLayout {
  delimiter: string;
  columns: CsvColumns;
  header?: CsvRow;
  firstRowNumber: number;
}

export interface CsvTable extends CsvLayout {
  /** The first cell above a table that has no header. */
  title: string;
  /** The rows below the titles and the header. */
  rows: CsvRow[];
  isTruncated: boolean;
}

export function hasDigits(cells: string[]): boolean {
  return /\d/.test(normalizeDigits(cells.join()));
}

function* normalizeLines(text: string): Task<string> {
  const chunks: string[] = [];
  for (let offset = 0; offset < text.length;) {
    const window = text.slice(offset, offset + 2 * WINDOW_LENGTH);
    const lineEnd = /\r\n?|\n/.exec(window.slice(WINDOW_LENGTH));
    const length = lineEnd ? WINDOW_LENGTH + lineEnd.index + lineEnd[0].length : window.length;
    chunks.push(
      window
        .slice(0, length)
        .replace(/\r\n?/g, '\n')
        .replace(/\ufeff/g, '')
        .replace(EMPTY_ROW, ''),
    );
    offset += length;
    yield offset / text.length;
  }
  return chunks.join('').trimEnd();
}

/** Parses the whole rows that follow `offset`, up to the limits of one step. */
function readWindow(text: string, offset: number, delimiter: string) {
  const rows: (Omit<CsvRow, 'number'> & { endOffset: number })[] = [];
  const isLastWindow = offset + WINDOW_LENGTH >= text.length;
  parse<string[]>(text.slice(offset, offset + WINDOW_LENGTH), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before its first step.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const cells = data.map(cell => cell.trim());
      const isCut = !isLastWindow && meta.cursor >= WINDOW_LENGTH;
      if (!isCut)
        rows.push({ cells, hasQuoteError: errors.length > 0, endOffset: offset + meta.cursor });
      else if (rows.length === 0) rows.push({ cells, hasQuoteError: true, endOffset: text.length });
      if (isCut || rows.length === MAX_STEP_ROW_COUNT) parser.abort();
    },
  });
  return rows;
}

/** Returns the first `maxCount` rows that are not empty. */
function* readRows(text: string, delimiter: string, maxCount: number): Task<CsvRow[]> {
  const rows: CsvRow[] = [];
  let number = 0;
  for (let offset = 0; offset < text.length && rows.length < maxCount;) {
    for (const { cells, hasQuoteError, endOffset } of readWindow(text, offset, delimiter)) {
      number++;
      offset = endOffset;
      if (hasQuoteError || cells.some(Boolean)) rows.push({ number, cells, hasQuoteError });
    }
    yield Math.min(1, Math.max(offset / text.length, rows.length / maxCount));
  }
  return rows.slice(0, maxCount);
}

/** A row with a digit where the later rows have their position is a waypoint, valid or not. */
function isTitleRow({ cells }: CsvRow, { position }: CsvColumns): boolean {
  return !hasDigits(listPositionIndexes(position).map(index => cells[index] ?? ''));
}

function inferLayout(delimiter: string, rows: CsvRow[]): CsvLayout | null {
  for (const row of rows.slice(0, MAX_HEADERLESS_TITLE_ROW_COUNT + 1)) {
    const columns = inferColumns(row.cells);
    const firstRow = columns && rows.find(candidate => !isTitleRow(candidate, columns));
    if (columns && firstRow) return { delimiter, columns, firstRowNumber: firstRow.number };
    // Unknown headings, such as "X,Y", could put the longitude first.
    if (row.cells.filter(Boolean).length >= (rows.at(-1)?.cells.length ?? 0)) return null;
  }
  return null;
}

/** The delimiter is the one that reveals the coordinates' columns. */
function* findLayout(text: string): Task<CsvLayout | null> {
  const headerLayouts: CsvLayout[] = [];
  let inferredLayout: CsvLayout | null = null;
  for (const delimiter of DELIMITERS.filter(candidate => text.includes(candidate))) {
    const rows = (yield* readRows(text, delimiter, MAX_TITLE_ROW_COUNT)).filter(
      ({ cells }) => cells.length <= MAX_COLUMN_COUNT && cells.filter(Boolean).length > 1,
    );
    for (const header of rows) {
      const columns = matchHeaderRow(header.cells);
      if (columns)
        headerLayouts.push({ delimiter, columns, header, firstRowNumber: header.number + 1 });
      yield 0;
    }
    inferredLayout ??= inferLayout(delimiter, rows);
  }
  headerLayouts.sort((left, right) => left.firstRowNumber - right.firstRowNumber);
  // "Position" alone can be a label among the titles, so separate axis headings take precedence.
  return (
    headerLayouts.find(({ columns }) => typeof columns.position !== 'number') ??
    headerLayouts[0] ??
    inferredLayout
  );
}

/** Returns null if no columns hold coordinates. */
export function* readCsvTable(fileText: string): Task<CsvTable | null> {
  const text = yield* scaleProgress(normalizeLines(fileText), 0, 0.5);
  const layout = yield* scaleProgress(findLayout(text), 0.5, 0.5);
  if (!layout) return null;
  const rows = yield* scaleProgress(readRows(text, layout.delimiter, MAX_ROW_COUNT), 0.5, 1);
  const titleRow = layout.header ? undefined : rows.find(row => row.number < layout.firstRowNumber);
  return {
    ...layout,
    title: titleRow?.cells[0] ?? '',
    rows: rows.filter(row => row.number >= layout.firstRowNumber),
    isTruncated: rows.length === MAX_ROW_COUNT,
  };
}
