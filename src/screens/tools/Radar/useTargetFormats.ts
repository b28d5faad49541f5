import { useTranslation } from 'react-i18next';
import type { Figure } from '../../../components/common/LargeFigure';
import { getDirectionDeg } from '../../../domain/radar/planeVector';
import type { TrackedTarget } from '../../../domain/radar/target';
import { formatBearing, formatDecimal, UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnits } from '../../../hooks/useUnits';

export function formatDirection(directionDeg: number | null): string {
  return directionDeg === null ? UNKNOWN_VALUE : formatBearing(directionDeg);
}

export function useTargetFormats() {
  const { t } = useTranslation('radar');
  const speedUnits = useUnits('speed');
  const distanceUnits = useUnits('distance');
  const isInNauticalMiles = useAppSelector(state => state.preferences.units.distance === 'nm');

  function formatRange(rangeNm: number) {
    const fractionDigitCount = distanceUnits.convertToDisplay(rangeNm) < 1 ? 2 : 1;
    const parts = distanceUnits.formatParts(rangeNm, fractionDigitCount);
    // The usual Arabic symbol for NM is two words, which wrap in a row of four figures.
    return isInNauticalMiles ? { ...parts, unit: t('mileSymbol') } : parts;
  }

  return {
    getName: ({ report }: TrackedTarget): string =>
      report.name ?? t('unnamed', { mmsi: report.mmsi }),
    listMotionFigures: (sogKn: number | null, cogDeg: number | null): Figure[] => [
      { label: t('sog'), ...speedUnits.formatParts(sogKn, 1) },
      { label: t('cog'), value: formatDirection(cogDeg) },
    ],
    listPositionFigures: ({ offsetNm, rangeNm }: TrackedTarget): Figure[] => [
      { label: t('bearing'), value: formatBearing(getDirectionDeg(offsetNm)) },
      { label: t('range'), ...formatRange(rangeNm) },
    ],
    listApproachFigures({ approach }: TrackedTarget): Figure[] {
      if (!approach) return [t('cpa'), t('tcpa')].map(label => ({ label, value: UNKNOWN_VALUE }));
      return [
        { label: t('cpa'), ...formatRange(approach.cpaNm) },
        {
          label: t('tcpa'),
          value: formatDecimal(approach.tcpaMinutes, 0),
          unit: t('minuteSymbol'),
        },
      ];
    },
  };
}
