import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { computeDistanceNm } from '../../../domain/geodesy/greatCircle';
import type { ReckoningError } from '../../../domain/location/deadReckoning';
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

/** Always states `timeMs`, because the notice remains during a later reckoning. */
function ReckoningErrorNotice({ timeMs, elapsedMs, bearingDeg, distanceNm }: ReckoningError) {
  const { t } = useTranslation('ownPosition');
  const { language } = useLanguage();
  const { formatText } = useUnits('distance');
  const messageKey = distanceNm < MIN_SHOWN_ERROR_NM ? 'agreement' : 'error';
  return (
    <Notice
      tone="neutral"
      icon="map-marker-distance"
      title={t(`${messageKey}.title`, { distance: formatText(distanceNm, 2) })}
      message={t(`${messageKey}.message`, {
        time: formatDate(timeMs, 'time', language),
        elapsed: formatTimeSpan(elapsedMs, language, {
          smallestUnit: 'second',
          grammaticalCase: 'genitive',
        }),
        bearing: formatBearing(bearingDeg),
      })}
    />
  );
}

/** Compares the DR with a receiver's current fix, and with the fix that last corrected it. */
export function ReckoningNotices(ownPosition: ResolvedPosition) {
  const { fix, receiverFix, reckoning, reckoningError } = ownPosition;
  const { t } = useTranslation('ownPosition');
  const { formatText } = useUnits('distance');
  const dispatch = useAppDispatch();
  if (!fix) return null;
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
      {reckoningError && fix.timeMs - reckoningError.timeMs <= DAY_MS && (
        <ReckoningErrorNotice {...reckoningError} />
      )}
    </>
  );
}
