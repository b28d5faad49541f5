import { unparse } from 'papaparse';

/** Without it, Excel does not read Arabic as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** A text such as "=1+1" stays text in a spreadsheet. */
export function formatCsv(rows: (string | number)[][]): string {
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: true });
}
