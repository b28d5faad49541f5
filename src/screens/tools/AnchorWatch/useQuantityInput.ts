import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  parseBoundedQuantity,
  type QuantityLimits,
} from '../../../domain/text/parseBoundedQuantity';
import { UNIT_FACTORS } from '../../../domain/units/convertUnits';

const UNIT_LENGTHS_M = { ...UNIT_FACTORS.distance, ...UNIT_FACTORS.depth };

/** Holds the text of a `QuantityField`. `quantity` is null while the text is invalid. */
export function useQuantityInput(limits: QuantityLimits) {
  const [text, setText] = useState('');
  const result = parseBoundedQuantity(text, limits);
  return {
    quantity: result.ok ? result.value : null,
    fieldProps: { ...limits, value: text, onChangeText: setText },
  };
}

/** Takes a length of up to `maxLengthM`, typed in `unit`. */
export function useLengthInput(unit: keyof typeof UNIT_LENGTHS_M, maxLengthM: number) {
  const { t } = useTranslation('units');
  const unitLengthM = UNIT_LENGTHS_M[unit];
  const max = Math.floor(maxLengthM / unitLengthM);
  const { quantity, fieldProps } = useQuantityInput({ min: 0, max });
  return {
    lengthM: quantity === null ? null : quantity * unitLengthM,
    fieldProps: { ...fieldProps, unit: t(`symbol.${unit}`) },
  };
}
