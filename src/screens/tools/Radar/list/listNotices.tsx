import { Notice } from '../../../../components/common/Notice';
import { formatPosition } from '../../../../domain/geodesy/formatPosition';
import { MAX_TRACKING_RANGE_NM } from '../../../../domain/radar/trackTargets';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PositionBanner, selectDoubtfulPosition } from '../../../shared/position/PositionBanner';
import { useRadarSelector } from '../useRadar';
import { joinDetails } from '../useTargetFormats';

/** The distress signals that cannot be plotted, and any doubt about own position. */
export function PositionNotices() {
  const { t } = useTranslation('radar');
  const ownPosition = useRadarSelector(snapshot => selectDoubtfulPosition(snapshot.ownPosition));
  const unplottedSignals = useRadarSelector(snapshot =>
    snapshot.distressSignals.filter(signal => !signal.position || !snapshot.ownPosition.position),
  );
  return (
    <>
      {unplottedSignals.map(({ mmsi, kind, position }) => (
        <Notice
          key={mmsi}
          tone="danger"
          title={t('distressTitle', { kind: t(`beacon.${kind}`) })}
          message={joinDetails(
            t('unnamed', { mmsi }),
            position ? formatPosition(position, 3) : t('noBeaconPosition'),
          )}
        />
      ))}
      {ownPosition && <PositionBanner {...ownPosition} />}
    </>
  );
}

export function NoMatchNotice() {
  const { t } = useTranslation('radar');
  return (
    <Notice
      tone="neutral"
      icon="magnify"
      title={t('noMatch.title')}
      message={t('noMatch.message', { value: MAX_TRACKING_RANGE_NM })}
    />
  );
}
