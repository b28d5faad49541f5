import dayjs from 'dayjs';
import { useMemo } from 'react';
import type { Leg } from '../../../../domain/passages/legs';
import type { Route, Waypoint } from '../../../../domain/passages/passage';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { formatUtcOffset } from '../../../../domain/timeZones';
import { useUnits } from '../../../../hooks/useUnits';
import { formatDate } from '../../../../i18n/formatDate';
import { inflectSymbol } from '../../../../i18n/formatMeasure';
import { formatPassageTitle } from '../../../../i18n/formatPassageTitle';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

const MAX_PRECISE_DISTANCE_NM = 100;

function countFractionDigits(distanceNm: number): number {
  return distanceNm < MAX_PRECISE_DISTANCE_NM ? 1 : 0;
}

function isInPresentYear(timeMs: number): boolean {
  return new Date(timeMs).getFullYear() === new Date(Date.now()).getFullYear();
}

/** Formats in the user's units, and times in the phone's zone, which at sea is ship's time. */
export function usePassageFormats() {
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const distanceUnits = useUnits('distance');

  return useMemo(() => {
    const formatDistance = (distanceNm: number) =>
      distanceUnits.formatText(distanceNm, countFractionDigits(distanceNm));
    const formatDistanceParts = (distanceNm: number) =>
      distanceUnits.formatParts(distanceNm, countFractionDigits(distanceNm));
    const formatOffset = (timeMs: number) => formatUtcOffset(dayjs(timeMs).utcOffset());
    const formatWaypointName = ({ name }: Waypoint, index: number) =>
      name || t('waypointNumber', { number: index + 1 });

    /** For a chart or a large figure, where Arabic shortens the nautical mile to "mile". */
    function formatShortDistanceParts(distanceNm: number, fractionDigitCount?: number) {
      const { value, unit } = distanceUnits.formatParts(
        distanceNm,
        fractionDigitCount ?? countFractionDigits(distanceNm),
      );
      const isShortened = language === 'ar' && distanceUnits.unit === 'nm';
      return { value, unit: isShortened ? inflectSymbol(value, 'mile', language) : unit };
    }

    /** Includes the year unless it is the present one. */
    function formatDay(timeMs: number): string {
      return formatDate(timeMs, isInPresentYear(timeMs) ? 'weekdayDate' : 'date', language);
    }

    function formatShortDay(timeMs: number): string {
      return formatDate(timeMs, isInPresentYear(timeMs) ? 'dayMonth' : 'date', language);
    }

    const formatTime = (timeMs: number) => formatDate(timeMs, 'time', language);
    const formatDayTime = (timeMs: number) =>
      t('dayTime', { day: formatDay(timeMs), time: formatTime(timeMs) });
    const formatDeparture = (timeMs: number) =>
      `${formatDayTime(timeMs)}\u00a0${formatOffset(timeMs)}`;

    const formatTitle = (route: Route) => formatPassageTitle(route, language);

    function formatRouteSize(waypointCount: number, distanceNm: number): string {
      return `${t('waypointCount', { count: waypointCount })} · ${formatDistance(distanceNm)}`;
    }

    function formatLeg({ courseDeg, distanceNm, end }: Leg): string {
      const text = `${formatBearing(courseDeg)} · ${distanceUnits.formatText(distanceNm, 1)}`;
      return end.isGreatCircle ? `${text} · ${t('sailing.greatCircle')}` : text;
    }

    return {
      formatDistance,
      formatDistanceParts,
      formatShortDistanceParts,
      formatOffset,
      formatWaypointName,
      formatDay,
      formatShortDay,
      formatTime,
      formatDayTime,
      formatDeparture,
      formatTitle,
      formatRouteSize,
      formatLeg,
    };
  }, [distanceUnits, language, t]);
}
