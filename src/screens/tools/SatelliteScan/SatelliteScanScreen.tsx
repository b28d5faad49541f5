import { useState } from 'react';
import { AppText } from '../../../components/common/AppText';
import { Segments } from '../../../components/common/Segments';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { useOrbitalElements } from '../../../hooks/feeds/useOrbitalElements';
import { useLocationSelector } from '../../../hooks/useLocation';
import { useOwnPositionSelector } from '../../../hooks/usePosition';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../i18n/useTranslation';
import { OwnPositionStatus } from '../shared/OwnPositionStatus';
import { InterferenceLinks } from './InterferenceLinks';
import { PredictedSky } from './PredictedSky';
import { ReceivedSatellitesProvider } from './ReceivedSatellitesProvider';
import { ReceivedSky } from './ReceivedSky';
import { ScanPicture } from './ScanPicture';
import { usePredictedSatellites } from './usePredictedSatellites';

const SOURCES = ['received', 'predicted'] as const;

function PositionStatus() {
  const ownPosition = useOwnPositionSelector(own =>
    own.fix && own.evidence.length === 0 ? null : own,
  );
  return ownPosition && <OwnPositionStatus {...ownPosition} />;
}

export function SatelliteScanScreen() {
  const { t } = useTranslation(['satellites', 'tools']);
  const status = useLocationSelector(location => location.status);
  const [chosenSource, setChosenSource] = useState<(typeof SOURCES)[number]>('received');
  const isSupported = useServices().satellites.isSupported();
  const canReceive = isSupported && !isLocationUnavailable(status);
  const isPredicted = !canReceive || chosenSource === 'predicted';
  const feed = useOrbitalElements(isPredicted);
  const orbits = isPredicted ? feed.data?.satellites : undefined;
  const predictedSatellites = usePredictedSatellites(orbits);

  return (
    <ReceivedSatellitesProvider isEnabled={!isPredicted && status !== 'checking'}>
      <InstrumentScreen
        title={t('tools:tool.SatelliteScan')}
        sheetPalette="dark"
        restingFraction={0.34}
        renderPicture={area => (
          <ScanPicture
            area={area}
            isPredicted={isPredicted}
            predictedSatellites={predictedSatellites}
          />
        )}
      >
        <PositionStatus />
        {canReceive && (
          <Segments
            label={t('sourceLabel')}
            options={SOURCES.map(value => ({ value, label: t(`source.${value}`) }))}
            value={chosenSource}
            onChange={setChosenSource}
          />
        )}
        {!isSupported && (
          <AppText variant="caption" color="muted">
            {t('unsupported')}
          </AppText>
        )}
        {isPredicted ? (
          <PredictedSky feed={feed} satellites={predictedSatellites} />
        ) : (
          <ReceivedSky />
        )}
        <InterferenceLinks />
      </InstrumentScreen>
    </ReceivedSatellitesProvider>
  );
}
