import dayjs from 'dayjs';
import {
  type ClockZone,
  formatClockOffset,
  formatClockTime,
  getClockDate,
} from '../../../../domain/clockZone';
import { countDaysBetween } from '../../../../domain/time';
import { formatUtcOffset } from '../../../../domain/timeZones';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { TileReading } from './LiveTile';

/** Returns a formatter for a coming event. It names a later date, and a zone that is not the phone's. */
export function useEventReading(nowMs: number) {
  const { t } = useTranslation('tools');
  const { language } = useLanguage();

  return function formatEventReading(
    timeMs: number,
    zone: ClockZone,
    notes: (string | false)[],
  ): TileReading {
    const date = getClockDate(timeMs, zone);
    const dayCount = countDaysBetween(getClockDate(nowMs, zone), date);
    const offset = formatClockOffset(timeMs, zone);
    const laterDay = dayCount === 1 ? t('tomorrow') : formatDate(date, 'weekday', language);
    const details = [...notes, offset !== formatUtcOffset(dayjs(timeMs).utcOffset()) && offset];
    return {
      value: formatClockTime(timeMs, zone),
      unit: dayCount > 0 ? laterDay : undefined,
      detail: details.filter(Boolean).join(' · '),
    };
  };
}
