import { Notice } from '../../../components/common/Notice';
import type { Satellite } from '../../../domain/satellites/satellite';
import type { useOrbitalElements } from '../../../hooks/feeds/useOrbitalElements';
import { useTranslation } from '../../../i18n/useTranslation';
import { AttributionLink } from '../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { ConstellationList } from './ConstellationList';

interface PredictedSkyProps {
  feed: ReturnType<typeof useOrbitalElements>;
  satellites: Satellite[] | null;
}

export function PredictedSky({ feed, satellites }: PredictedSkyProps) {
  const { t } = useTranslation('satellites');
  return (
    <>
      <FeedStatus feed={feed} subject="orbitalElements" isInline />
      {satellites?.length === 0 && (
        <Notice tone="warning" title={t('outdated.title')} message={t('outdated.message')} />
      )}
      {satellites && satellites.length > 0 && (
        <>
          <Notice title={t('predicted.title')} message={t('predicted.message')} />
          <ConstellationList source="predicted" satellites={satellites} />
        </>
      )}
      {feed.data && (
        <>
          <DataAgeLabel data={feed.data} />
          <AttributionLink attribution={feed.data.attribution} />
        </>
      )}
    </>
  );
}
