import { useTranslation } from 'react-i18next';
import { formatDecimal, UNKNOWN_VALUE } from '../domain/text/formatNumbers';
import { convertUnits, type Unit } from '../domain/units/convertUnits';
import { DEFAULT_UNITS, type Quantity } from '../domain/units/unitPreferences';
import { useAppSelector } from './useStore';

/**
 * Converts between the unit in which the app computes `quantity` (kn, NM, m or hPa) and the unit
 * chosen in Settings.
 */
export function useUnits<Kind extends Quantity>(quantity: Kind) {
  const { t } = useTranslation('units');
  const displayUnit = useAppSelector(state => state.preferences.units[quantity]) as Unit<Kind>;
  const baseUnit = DEFAULT_UNITS[quantity] as Unit<Kind>;
  const symbol: string = t(`symbol.${displayUnit}`);

  const convertToDisplay = (value: number) => convertUnits(quantity, value, baseUnit, displayUnit);
  const convertToBase = (value: number) => convertUnits(quantity, value, displayUnit, baseUnit);

  /** Returns the fields of a `Figure`. Null is shown as unknown, without a unit. */
  function formatParts(value: number | null, fractionDigitCount: number) {
    if (value === null) return { value: UNKNOWN_VALUE, unit: '' };
    return { value: formatDecimal(convertToDisplay(value), fractionDigitCount), unit: symbol };
  }

  function formatText(value: number | null, fractionDigitCount: number): string {
    const parts = formatParts(value, fractionDigitCount);
    return `${parts.value} ${parts.unit}`.trim();
  }

  return { unit: displayUnit, symbol, convertToDisplay, convertToBase, formatParts, formatText };
}
