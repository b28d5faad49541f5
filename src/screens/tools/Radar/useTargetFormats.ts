import type { Figure } from '../../../components/common/LargeFigure';
import { getShipType, identifyDistressBeacon } from '../../../domain/nmea/aisCodes';
import { getAidType } from '../../../domain/radar/getAidType';
import { getDirectionDeg } from '../../../domain/radar/planeVector';
import type { ClosestApproach } from '../../../domain/radar/relativeMotion';
import { isOtherVessel, type MotionReport, type TrackedTarget } from '../../../domain/radar/target';
import { TCPA_LIMIT_MINUTES } from '../../../domain/radar/trackTargets';
import {
  formatBearing,
  formatReading,
  UNKNOWN_VALUE,
  type Limit,
} from '../../../domain/text/formatNumbers';
import { MINUTE_MS } from '../../../domain/time';
import { useAppSelector } from '../../../hooks/useStore';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../i18n/formatDate';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';

/** Ranges and CPAs share it, so that rounding never makes a CPA exceed its range. */
const DISTANCE_DIGIT_COUNT = 2;
const TCPA_LIMITS: Limit[] = [
  { value: 0, comparison: '>=' },
  { value: TCPA_LIMIT_MINUTES, comparison: '>' },
];

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function joinReading({ value, unit }: { value: string; unit: string }): string {
  return `${value}\u00a0${unit}`;
}

export function useTargetFormats() {
  const { t } = useTranslation('radar');
  const { language } = useLanguage();
  const speedUnits = useUnits('speed');
  const distanceUnits = useUnits('distance');
  const cpaLimitNm = useAppSelector(state => state.preferences.radar.cpaLimitNm);
  const cpaLimits: Limit[] = [{ value: cpaLimitNm, comparison: '>=' }];

  function formatRangeParts(rangeNm: number, limits?: Limit[]) {
    return distanceUnits.formatCompactParts(rangeNm, DISTANCE_DIGIT_COUNT, limits);
  }

  function formatCpaParts({ cpaNm }: ClosestApproach) {
    return formatRangeParts(cpaNm, cpaLimits);
  }

  function formatTcpaParts({ tcpaMinutes }: ClosestApproach) {
    const digitCount = Math.abs(tcpaMinutes) < 1 ? 1 : 0;
    return { value: formatReading(tcpaMinutes, digitCount, TCPA_LIMITS), unit: t('minuteSymbol') };
  }

  function getName({ report }: TrackedTarget): string {
    const beacon = identifyDistressBeacon(report);
    if (beacon) return t(`beacon.${beacon.kind}`);
    return report.name ?? t('unnamed', { mmsi: report.mmsi });
  }

  function getTypeName({ report, risk }: TrackedTarget): string {
    if (identifyDistressBeacon(report)) return t('unnamed', { mmsi: report.mmsi });
    if (risk !== 'aid') return t(`type.${getShipType(report) ?? 'unknown'}`);
    const aidType = getAidType(report);
    const name = aidType ? t(`aid.${aidType}`) : t('risk.aid');
    return report.isVirtual ? t('virtualAid', { name }) : name;
  }

  function listFigures(target: TrackedTarget): Figure[] {
    const { offsetNm, rangeNm, approach, risk } = target;
    const positionFigures = [
      { label: t('bearing'), value: formatBearing(getDirectionDeg(offsetNm)) },
      { label: t('range'), ...formatRangeParts(rangeNm) },
    ];
    if (!isOtherVessel(target)) return positionFigures;
    const color = risk === 'close' ? 'accent' : undefined;
    const unknownParts = { value: UNKNOWN_VALUE };
    return [
      ...positionFigures,
      {
        label: t('cpa'),
        color,
        ...(approach ? formatCpaParts(approach) : unknownParts),
      },
      { label: t('tcpa'), color, ...(approach ? formatTcpaParts(approach) : unknownParts) },
    ];
  }

  return {
    getName,
    getTypeName,
    listFigures,
    formatRange: (rangeNm: number) => joinReading(formatRangeParts(rangeNm)),
    formatCpaParts,
    formatCpa: (approach: ClosestApproach) =>
      t('cpaValue', { cpa: joinReading(formatCpaParts(approach)) }),
    formatTcpa: (approach: ClosestApproach): string => joinReading(formatTcpaParts(approach)),
    formatCpaTime: ({ tcpaMinutes }: ClosestApproach, nowMs: number) =>
      formatDate(nowMs + tcpaMinutes * MINUTE_MS, 'time', language),
    formatMotion: ({ sogKn, cogDeg }: Pick<MotionReport, 'sogKn' | 'cogDeg'>) =>
      joinDetails(
        sogKn !== null && speedUnits.formatText(sogKn, 1),
        cogDeg !== null && formatBearing(cogDeg),
      ),
    listMotionFigures: (sogKn: number | null, cogDeg: number | null): Figure[] => [
      { label: t('sog'), ...speedUnits.formatParts(sogKn, 1) },
      { label: t('cog'), value: formatBearing(cogDeg) },
    ],
  };
}
