import type { ParseResult } from '../parseResult';
import { normalizeDigits } from './digits';

export type QuantityErrorCode = 'empty' | 'not_a_number' | 'ambiguous_comma';

/** "1,852" is 1852 to an English reader and 1.852 to a Danish one. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const DECIMAL_PATTERN = /^[+-]?(\d{1,15}([.,]\d*)?|[.,]\d+)$/;

/** Parses a typed number, with Western or Arabic digits and a decimal point or comma. */
export function parseQuantity(text: string): ParseResult<number, QuantityErrorCode> {
  const normalizedText = normalizeDigits(text).trim().replace('،', ',').replace(/[−–]/, '-');
  if (normalizedText === '') return { ok: false, errorCode: 'empty' };
  if (AMBIGUOUS_COMMA_PATTERN.test(normalizedText)) {
    return { ok: false, errorCode: 'ambiguous_comma' };
  }
  if (!DECIMAL_PATTERN.test(normalizedText)) return { ok: false, errorCode: 'not_a_number' };
  return { ok: true, value: Number(normalizedText.replace(',', '.')) };
}
