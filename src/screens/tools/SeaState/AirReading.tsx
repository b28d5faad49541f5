import { FigureRow } from '../../../components/common/FigureRow';
import { NAUTICAL_MILE_M } from '../../../domain/units/convertUnits';
import type { Conditions } from '../../../domain/weather/conditions';
import { classifyTendency } from '../../../domain/weather/pressureTrend';
import { classifyVisibility, VISIBILITY_LIMITS } from '../../../domain/weather/visibility';
import { useUnits } from '../../../hooks/useUnits';
import { getPressureDigitCount } from '../../../i18n/describeForecast';
import { useTranslation } from '../../../i18n/useTranslation';

interface AirReadingProps {
  conditions: Conditions;
  /** The change of pressure over the next three hours. */
  tendencyHpa: number | null;
}

export function AirReading({
  conditions: { visibilityM, pressureHpa },
  tendencyHpa,
}: AirReadingProps) {
  const { t } = useTranslation('seaState');
  const distanceUnits = useUnits('distance');
  const pressureUnits = useUnits('pressure');
  return (
    <FigureRow
      figures={[
        {
          label:
            visibilityM === null
              ? t('visibility')
              : t(`visibility.${classifyVisibility(visibilityM)}`),
          ...distanceUnits.formatParts(
            visibilityM && visibilityM / NAUTICAL_MILE_M,
            1,
            VISIBILITY_LIMITS,
          ),
        },
        {
          label: tendencyHpa === null ? t('pressure') : t(`trend.${classifyTendency(tendencyHpa)}`),
          ...pressureUnits.formatParts(pressureHpa, getPressureDigitCount(pressureUnits.unit)),
        },
      ]}
    />
  );
}
