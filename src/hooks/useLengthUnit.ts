import { MAX_USABLE_ACCURACY_M } from '../domain/anchor/anchorWatch';
import type { Limit } from '../domain/text/formatNumbers';
import { createUnitFormatter } from '../i18n/formatMeasure';
import { useLanguage } from '../i18n/useLanguage';
import { useAppSelector } from './useStore';

function listLimits(maxLengthM: number | undefined): Limit[] {
  return maxLengthM === undefined
    ? []
    : [{ value: maxLengthM, comparison: '>', fractionDigitCount: 0 }];
}

/** Short horizontal lengths are in metres, or in feet if the depth unit is feet or fathoms. */
export function useLengthUnit() {
  const { language } = useLanguage();
  const unit = useAppSelector(({ preferences }) => (preferences.units.depth === 'm' ? 'm' : 'ft'));
  const { formatParts, formatText, convertToDisplay, convertToBase } = createUnitFormatter(
    'depth',
    unit,
    language,
  );
  return {
    unit,
    /** Pass the `maxLengthM` against which the length is judged, such as the alarm radius. */
    formatLength: (lengthM: number, maxLengthM?: number) =>
      formatText(lengthM, 0, listLimits(maxLengthM)),
    formatLengthParts: (lengthM: number | null, maxLengthM?: number) =>
      formatParts(lengthM, 0, listLimits(maxLengthM)),
    /** Rounds up, but never past the limit of a usable fix. */
    formatAccuracyParts(accuracyM: number) {
      const roundedM = convertToBase(Math.ceil(convertToDisplay(accuracyM)));
      const isUsable = accuracyM <= MAX_USABLE_ACCURACY_M;
      return formatParts(isUsable ? Math.min(roundedM, MAX_USABLE_ACCURACY_M) : roundedM, 0);
    },
  } as const;
}
