import type { ParseResult } from '../parseResult';
import { parseQuantity, type QuantityErrorCode } from './parseQuantity';

/** Both limits are inclusive. */
export interface QuantityLimits {
  min?: number;
  max?: number;
}

export function parseBoundedQuantity(
  text: string,
  { min = -Infinity, max = Infinity }: QuantityLimits,
): ParseResult<number, QuantityErrorCode | 'below_min' | 'above_max'> {
  const result = parseQuantity(text);
  if (result.ok && result.value < min) return { ok: false, errorCode: 'below_min' };
  if (result.ok && result.value > max) return { ok: false, errorCode: 'above_max' };
  return result;
}
