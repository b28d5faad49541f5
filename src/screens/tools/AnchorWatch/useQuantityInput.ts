import { useState } from 'react';
import {
  parseBoundedQuantity,
  type QuantityLimits,
} from '../../../domain/text/parseBoundedQuantity';

/** Holds the text of a `QuantityField`. `quantity` is null while the text is invalid. */
export function useQuantityInput(limits: QuantityLimits) {
  const [text, setText] = useState('');
  const result = parseBoundedQuantity(text, limits);
  return {
    quantity: result.ok ? result.value : null,
    fieldProps: { ...limits, value: text, onChangeText: setText },
  };
}
