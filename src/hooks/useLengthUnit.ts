import { useTranslation } from 'react-i18next';
import { convertUnits } from '../domain/units/convertUnits';
import { useAppSelector } from './useStore';

/** Short horizontal lengths are in metres, or in feet if the depth unit is feet or fathoms. */
export function useLengthUnit() {
  const { t } = useTranslation('units');
  const unit = useAppSelector(state => (state.preferences.units.depth === 'm' ? 'm' : 'ft'));
  const symbol: string = t(`symbol.${unit}`);
  const convertToDisplay = (lengthM: number) => convertUnits('depth', lengthM, 'm', unit);
  return {
    unit,
    symbol,
    convertToDisplay,
    formatLength: (lengthM: number, roundLength = Math.round) =>
      `${roundLength(convertToDisplay(lengthM))} ${symbol}`,
  } as const;
}
