import type { ParseResult } from '../parseResult';
import { parseQuantity, type QuantityErrorCode } from './parseQuantity';

/** Both limits are inclusive. */
export interface QuantityLimits {
  min?: number;
  max?: number;
  isInteger?: boolean;
}

export function parseBoundedQuantity(
  text: string,
  { min = -Infinity, max = Infinity, isInteger }: QuantityLimits,
): ParseResult<number, QuantityErrorCode | 'below_min' | 'above_max' | 'not_integer'> {
  const result = parseQuantity(text);
  if (result.ok && result.value < min) return { ok: false, errorCode: 'below_min' };
  if (result.ok && result.value > max) return { ok: false, errorCode: 'above_max' };
  if (result.ok && isInteger && !Number.isInteger(result.value)) {
    return { ok: false, errorCode: 'not_integer' };
  }
  return result;
}
