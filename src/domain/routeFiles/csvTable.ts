import { parse } from 'papaparse';
import { MAX_WAYPOINT_COUNT } from '../passages/passage';
import { inferColumns, matchHeaderRow, type CsvColumns } from './csvColumns';

/** The comma is last, because files with the other delimiters often have decimal commas. */
const DELIMITERS = ['\t', ';', '|', '؛', ','];
const MAX_TITLE_ROW_COUNT = 50;
/** A wider row is not examined as a header. */
const MAX_COLUMN_COUNT = 256;
/** Leaves room for titles, repeated headers and totals beside the largest route. */
const MAX_ROW_COUNT = 2 * MAX_WAYPOINT_COUNT;
/** A spreadsheet with formatted columns can end in a million of these. */
const EMPTY_ROW = /^[,;\t]+$/gm;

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

/** Returns the first `maxCount` rows that are not empty. */
function readRows(text: string, delimiter: string, maxCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let number = 0;
  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before its first step.
    fastMode: false,
    step({ data, errors }, parser) {
      number++;
      const cells = data.map(cell => cell.trim());
      if (cells.some(Boolean)) rows.push({ number, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxCount) parser.abort();
    },
  });
  return rows;
}

/** The delimiter is the one that reveals the coordinates' columns. */
function findLayout(text: string): CsvLayout | null {
  const previews = DELIMITERS.filter(delimiter => text.includes(delimiter)).map(delimiter => ({
    delimiter,
    rows: readRows(text, delimiter, MAX_TITLE_ROW_COUNT).filter(
      ({ cells }) => cells.length <= MAX_COLUMN_COUNT && cells.filter(Boolean).length > 1,
    ),
  }));
  const headerLayouts = previews
    .flatMap(({ delimiter, rows }) =>
      rows.flatMap(header => {
        const columns = matchHeaderRow(header.cells);
        return columns ? { delimiter, columns, header, firstRowNumber: header.number + 1 } : [];
      }),
    )
    .sort((left, right) => left.firstRowNumber - right.firstRowNumber);
  // "Position" alone can be a label among the titles, so separate axis headings take precedence.
  const headerLayout =
    headerLayouts.find(({ columns }) => typeof columns.position !== 'number') ?? headerLayouts[0];
  if (headerLayout) return headerLayout;

  for (const { delimiter, rows } of previews) {
    const [firstRow] = rows;
    const columns = firstRow && inferColumns(firstRow.cells);
    if (columns) return { delimiter, columns, firstRowNumber: firstRow.number };
  }
  return null;
}

/** Returns the rows below the titles and the header, or null if no columns hold coordinates. */
export function readCsvTable(fileText: string) {
  const text = fileText.replace(/\r\n?/g, '\n').replace(EMPTY_ROW, '').trimEnd();
  const layout = findLayout(text);
  if (!layout) return null;
  const { delimiter, columns, header, firstRowNumber } = layout;
  const rows = readRows(text, delimiter, MAX_ROW_COUNT);
  const isTruncated = rows.length === MAX_ROW_COUNT;
  return { columns, header, rows: rows.filter(row => row.number >= firstRowNumber), isTruncated };
}
