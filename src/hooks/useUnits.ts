import { useMemo } from 'react';
import type { Unit } from '../domain/units/convertUnits';
import type { Quantity } from '../domain/units/unitPreferences';
import { createUnitFormatter } from '../i18n/formatMeasure';
import { useLanguage } from '../i18n/useLanguage';
import { useAppSelector } from './useStore';

/** Returns the formatter of `quantity` in the unit chosen in Settings. */
export function useUnits<Kind extends Quantity>(quantity: Kind) {
  const { language } = useLanguage();
  const unit = useAppSelector(state => state.preferences.units[quantity]) as Unit<Kind>;
  return useMemo(() => createUnitFormatter(quantity, unit, language), [language, quantity, unit]);
}
