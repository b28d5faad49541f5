import { Notice } from '../../../../components/common/Notice';
import { useShipData } from '../../../../hooks/useShipData';
import { useTranslation } from '../../../../i18n/useTranslation';
import { FeedStatus } from '../../../shared/feeds/FeedStatus';
import { useRadarSelector, type VesselFeed } from '../useRadar';

function FeedNotice({ feed, hasTargets }: { feed: VesselFeed; hasTargets: boolean }) {
  const { t } = useTranslation('radar');
  const { error, coverage } = feed;
  if (error === 'not_available')
    return <Notice tone="warning" title={t('noSource.title')} message={t('noSource.message')} />;
  if (error || !coverage) return <FeedStatus feed={feed} subject="vessels" isInline />;
  if (coverage === 'covered' && hasTargets) return null;
  return (
    <Notice
      tone={coverage === 'covered' ? 'neutral' : 'warning'}
      title={t(`empty.${coverage}.title`)}
      message={t(`empty.${coverage}.message`)}
    />
  );
}

/** Says why the scope is empty or out of date, so that it never reads as an empty sea. */
export function SourceStatus({ feed }: { feed: VesselFeed }) {
  const { t } = useTranslation('radar');
  const linkStatus = useShipData(snapshot => snapshot.status);
  const isShipLive = useRadarSelector(snapshot => snapshot.liveSources.includes('ship'));
  const hasPosition = useRadarSelector(snapshot => snapshot.ownPosition.position !== null);
  const hasTargets = useRadarSelector(snapshot => snapshot.targetCount > 0);

  if (!hasPosition) return null;
  // At sea the feed is normally out of reach, which is no fault while the ship's receiver is heard.
  if (isShipLive) {
    if (hasTargets) return null;
    return (
      <Notice tone="neutral" title={t('empty.covered.title')} message={t('empty.ship.message')} />
    );
  }
  return (
    <>
      {linkStatus !== 'off' && linkStatus !== 'connecting' && (
        <Notice tone="warning" title={t('shipSilent.title')} message={t('shipSilent.message')} />
      )}
      <FeedNotice feed={feed} hasTargets={hasTargets} />
    </>
  );
}
