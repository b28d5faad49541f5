import { useTranslation } from 'react-i18next';
import type { Figure } from '../../../components/common/LargeFigure';
import { getDirectionDeg } from '../../../domain/radar/planeVector';
import type { TrackedTarget } from '../../../domain/radar/target';
import { TCPA_LIMIT_MINUTES } from '../../../domain/radar/trackTargets';
import {
  formatBearing,
  formatReading,
  UNKNOWN_VALUE,
  type Limit,
} from '../../../domain/text/formatNumbers';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnits } from '../../../hooks/useUnits';

const TCPA_LIMITS: Limit[] = [
  { value: 0, comparison: '>=' },
  { value: TCPA_LIMIT_MINUTES, comparison: '>' },
];

export function useTargetFormats() {
  const { t } = useTranslation('radar');
  const speedUnits = useUnits('speed');
  const distanceUnits = useUnits('distance');
  const cpaLimitNm = useAppSelector(state => state.preferences.radar.cpaLimitNm);
  const isInNauticalMiles = useAppSelector(state => state.preferences.units.distance === 'nm');

  function formatRange(rangeNm: number, limits?: Limit[]) {
    const fractionDigitCount = distanceUnits.convertToDisplay(rangeNm) < 1 ? 2 : 1;
    const parts = distanceUnits.formatParts(rangeNm, fractionDigitCount, limits);
    // The usual Arabic symbol for NM is two words, which wrap in a row of four figures.
    return isInNauticalMiles ? { ...parts, unit: t('mileSymbol') } : parts;
  }

  return {
    getName: ({ report }: TrackedTarget): string =>
      report.name ?? t('unnamed', { mmsi: report.mmsi }),
    listMotionFigures: (sogKn: number | null, cogDeg: number | null): Figure[] => [
      { label: t('sog'), ...speedUnits.formatParts(sogKn, 1) },
      { label: t('cog'), value: formatBearing(cogDeg) },
    ],
    listPositionFigures: ({ offsetNm, rangeNm }: TrackedTarget): Figure[] => [
      { label: t('bearing'), value: formatBearing(getDirectionDeg(offsetNm)) },
      { label: t('range'), ...formatRange(rangeNm) },
    ],
    listApproachFigures({ approach }: TrackedTarget): Figure[] {
      if (!approach) return [t('cpa'), t('tcpa')].map(label => ({ label, value: UNKNOWN_VALUE }));
      return [
        {
          label: t('cpa'),
          ...formatRange(approach.cpaNm, [{ value: cpaLimitNm, comparison: '>=' }]),
        },
        {
          label: t('tcpa'),
          value: formatReading(approach.tcpaMinutes, 0, TCPA_LIMITS),
          unit: t('minuteSymbol'),
        },
      ];
    },
  };
}
