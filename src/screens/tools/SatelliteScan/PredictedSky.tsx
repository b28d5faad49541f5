import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import type { Position } from '../../../domain/geodesy/position';
import type { ResolvedPosition } from '../../../domain/location/positionChoice';
import { predictSatellites, type Orbit } from '../../../domain/satellites/predictSatellites';
import { UNKNOWN_VALUE } from '../../../domain/text/formatNumbers';
import { SECOND_MS } from '../../../domain/time';
import { useOrbitalElements } from '../../../hooks/feeds/useOrbitalElements';
import { useNowMs } from '../../../hooks/useNowMs';
import { AttributionLink } from '../../shared/feeds/AttributionLink';
import { DataAgeLabel } from '../../shared/feeds/DataAgeLabel';
import { FeedStatus } from '../../shared/feeds/FeedStatus';
import { FixPanel } from '../shared/FixPanel';
import { ScopeBackdrop } from '../shared/ScopeBackdrop';
import { ConstellationList } from './ConstellationList';
import { SkyPlot } from './SkyPlot';

/** A satellite crosses about a quarter of a degree of sky in this time. */
const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

function usePredictedSatellites(orbits: Orbit[] | undefined, position: Position | null) {
  const nowMs = useNowMs(UPDATE_INTERVAL_MS);
  // Rounding to 0.1° keeps each new fix from repeating the prediction.
  const lat = position && Number(position.lat.toFixed(1));
  const lon = position && Number(position.lon.toFixed(1));
  return useMemo(() => {
    if (!orbits || lat === null || lon === null) return null;
    return predictSatellites(orbits, { lat, lon }, nowMs);
  }, [orbits, lat, lon, nowMs]);
}

export function PredictedSky({ position, location }: ResolvedPosition) {
  const { t } = useTranslation('satellites');
  const feed = useOrbitalElements();
  const satellites = usePredictedSatellites(feed.data?.satellites, position);
  const countText = satellites?.length ? String(satellites.length) : UNKNOWN_VALUE;
  return (
    <>
      <FixPanel fix={location.fix} figures={[{ label: t('predictedInView'), value: countText }]} />
      <FeedStatus feed={feed} subject="orbitalElements" />
      {satellites?.length === 0 && (
        <Notice tone="warning" title={t('outdated.title')} message={t('outdated.message')} />
      )}
      {satellites && satellites.length > 0 && (
        <>
          <SkyPlot
            title={t('source.predicted')}
            satellites={satellites}
            backdrop={<ScopeBackdrop />}
          />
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
