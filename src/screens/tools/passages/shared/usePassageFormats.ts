import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import type { RhumbLine } from '../../../../domain/geodesy/rhumbLine';
import type { Route, Waypoint } from '../../../../domain/passages/passage';
import { formatBearing, UNKNOWN_VALUE } from '../../../../domain/text/formatNumbers';
import { formatUtcOffset } from '../../../../domain/timeZones';
import { useUnits } from '../../../../hooks/useUnits';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';

const MAX_PRECISE_DISTANCE_NM = 100;

/** Formats in the user's units, and times in the phone's zone, which at sea is ship's time. */
export function usePassageFormats() {
  const { t } = useTranslation('passages');
  const { language } = useLanguage();
  const distanceUnits = useUnits('distance');

  const formatDistance = (distanceNm: number) =>
    distanceUnits.formatText(distanceNm, distanceNm < MAX_PRECISE_DISTANCE_NM ? 1 : 0);
  const formatOffset = (timeMs: number) => formatUtcOffset(dayjs(timeMs).utcOffset());
  const formatWaypointName = ({ name }: Waypoint, index: number) =>
    name || t('waypointNumber', { number: index + 1 });

  function formatDeparture(timeMs: number): string {
    return `${formatDate(timeMs, 'dateTime', language)} ${formatOffset(timeMs)}`;
  }

  function formatTitle({ name, waypoints }: Route): string {
    const from = waypoints[0]?.name;
    const to = waypoints.length > 1 && waypoints.at(-1)?.name;
    return name.trim() || (from && to ? t('fromTo', { from, to }) : t('untitled'));
  }

  function formatRouteSize(waypointCount: number, distanceNm: number): string {
    return `${t('waypointCount', { count: waypointCount })} · ${formatDistance(distanceNm)}`;
  }

  function formatRhumbLine({ courseDeg, distanceNm }: RhumbLine): string {
    const course = courseDeg === null ? UNKNOWN_VALUE : formatBearing(courseDeg);
    return `${course} · ${distanceUnits.formatText(distanceNm, 1)}`;
  }

  return {
    formatDistance,
    formatOffset,
    formatWaypointName,
    formatDeparture,
    formatTitle,
    formatRouteSize,
    formatRhumbLine,
  };
}
