import type { WeatherAssessment } from '../../../../domain/passages/assessWeather';
import type { PassagePlan } from '../../../../domain/passages/passage';
import type { Limit } from '../../../../domain/text/formatNumbers';
import { useUnits } from '../../../../hooks/useUnits';

type Units = ReturnType<typeof useUnits>;
type Assessments = readonly (WeatherAssessment | undefined)[];

const QUANTITIES = {
  windKn: { quantity: 'speed', fractionDigitCount: 0 },
  waveM: { quantity: 'depth', fractionDigitCount: 1 },
} as const;

/** Tells whether `value` needs one more digit to be shown on its own side of `limit`. */
function needsExtraDigit(units: Units, value: number | null, digitCount: number, limit: Limit) {
  return (
    value !== null &&
    Math.abs(units.convertToDisplay(value - limit.value)) < 10 ** -digitCount &&
    units.formatText(value, digitCount, [limit]) !== units.formatText(value, digitCount)
  );
}

function useQuantityFormat(field: keyof typeof QUANTITIES, assessments: Assessments, max: number) {
  const { quantity, fractionDigitCount } = QUANTITIES[field];
  const units = useUnits(quantity);
  const limit: Limit = { value: max, comparison: '>' };
  const values = new Set(assessments.map(assessment => assessment?.[field] ?? null));
  const hasExtraDigit = [...values].some(value =>
    needsExtraDigit(units, value, fractionDigitCount, limit),
  );

  function formatValue(value: number | null): string {
    const isPadded = hasExtraDigit && !needsExtraDigit(units, value, fractionDigitCount, limit);
    return units.formatText(value, fractionDigitCount + Number(isPadded), [limit]);
  }

  return { formatValue, limitText: units.formatLimitText(limit.value) };
}

/** Formats a route's winds, and its waves, to one precision: the least that agrees with each verdict. */
export function useConditionFormats(
  assessments: Assessments,
  limits: Pick<PassagePlan, 'maxWindKn' | 'maxWaveM'> | null,
) {
  const wind = useQuantityFormat('windKn', assessments, limits?.maxWindKn ?? 0);
  const waves = useQuantityFormat('waveM', assessments, limits?.maxWaveM ?? 0);
  return { wind, waves };
}

export type ConditionFormats = ReturnType<typeof useConditionFormats>;
