import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { computeDistanceNm } from '../../../domain/geodesy/greatCircle';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { formatBearing } from '../../../domain/text/formatNumbers';
import { DAY_MS } from '../../../domain/time';
import { useAppDispatch } from '../../../hooks/useStore';
import { useUnits } from '../../../hooks/useUnits';
import { formatDate } from '../../../i18n/formatDate';
import { formatTimeSpan } from '../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { endReckoning } from '../../../store/position/reckoningActions';

/** A smaller error is within a receiver's accuracy, so its bearing has no meaning. */
const MIN_SHOWN_ERROR_NM = 0.01;

/** Compares the DR with a receiver's current fix, and with the fix that last corrected it. */
export function ReckoningNotices(ownPosition: ResolvedPosition) {
  const { fix, receiverFix, reckoning, reckoningError } = ownPosition;
  const { t } = useTranslation('ownPosition');
  const { language } = useLanguage();
  const { formatText } = useUnits('distance');
  const dispatch = useAppDispatch();
  if (!fix) return null;
  const hasRecentError = reckoningError && fix.timeMs - reckoningError.timeMs <= DAY_MS;
  return (
    <>
      {reckoning && receiverFix && (
        <Notice
          icon="crosshairs-gps"
          title={t('reckoning.gpsTitle', {
            distance: formatText(computeDistanceNm(fix, receiverFix), 1),
          })}
          message={t('reckoning.gpsMessage')}
        >
          <Button label={t('reckoning.useGps')} onPress={() => dispatch(endReckoning())} />
        </Notice>
      )}
      {hasRecentError && reckoningError.distanceNm < MIN_SHOWN_ERROR_NM && (
        <Notice tone="success" title={t('error.none')} />
      )}
      {hasRecentError && reckoningError.distanceNm >= MIN_SHOWN_ERROR_NM && (
        <Notice
          tone="neutral"
          icon="map-marker-distance"
          title={t('error.title', { distance: formatText(reckoningError.distanceNm, 2) })}
          message={t('error.message', {
            time: formatDate(reckoningError.timeMs, 'time', language),
            elapsed: formatTimeSpan(reckoningError.elapsedMs, language, {
              smallestUnit: 'second',
              grammaticalCase: 'genitive',
            }),
            bearing: formatBearing(reckoningError.bearingDeg),
          })}
        />
      )}
    </>
  );
}
