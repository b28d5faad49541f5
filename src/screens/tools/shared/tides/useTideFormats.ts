import { formatClockTime } from '../../../../domain/clockZone';
import { isModelEstimate, type Port } from '../../../../domain/tides/port';
import type { TideExtreme } from '../../../../domain/tides/tideExtremes';
import {
  formatUtcOffset,
  getZoneOffsetMinutes,
  getZoneWallClock,
  type TimeRange,
} from '../../../../domain/timeZones';
import { useUnits } from '../../../../hooks/useUnits';
import { formatDate } from '../../../../i18n/formatDate';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Formats times in the port's zone, and heights in the user's unit. */
export function useTideFormats({ timeZone, datum }: Port) {
  const { t } = useTranslation('tides');
  const { language } = useLanguage();
  const depthUnits = useUnits('depth');

  const formatHeight = (heightM: number) => depthUnits.formatText(heightM, 2);
  const formatOffset = (timeMs: number) => formatUtcOffset(getZoneOffsetMinutes(timeMs, timeZone));
  const formatTime = (timeMs: number) => formatClockTime(timeMs, timeZone, 'minutes');
  const formatPortDate = (timeMs: number, style: 'dayMonth' | 'weekdayTime') =>
    formatDate(getZoneWallClock(timeMs, timeZone), style, language);

  /** Names both offsets of a day on which the clocks change. */
  function formatDayOffsets({ startMs, endMs }: TimeRange): string {
    const first = formatOffset(startMs);
    const second = formatOffset(endMs - 1);
    return first === second ? first : t('offsetChange', { first, second });
  }

  function describeExtreme({ kind, timeMs, heightM }: TideExtreme): string {
    return t(`describe.${kind}`, {
      time: formatTime(timeMs),
      height: formatHeight(heightM),
      datum,
    });
  }

  return {
    formatHeight,
    formatOffset,
    formatTime,
    formatPortDate,
    formatDayOffsets,
    describeExtreme,
  };
}

/** Returns the note on the datum of `port`, and then a caution if its heights come from a model. */
export function useHeightNotes(port: Port): string[] {
  const { t } = useTranslation(['tides', 'ports']);
  const datumNote = t(port.isDatumComputed ? 'heightsAboveComputedDatum' : 'heightsAboveDatum', {
    datum: port.datum,
  });
  return isModelEstimate(port) ? [datumNote, t('ports:modelEstimate')] : [datumNote];
}
