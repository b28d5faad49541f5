import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Segments } from '../../../components/common/Segments';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { useOrbitalElements } from '../../../hooks/feeds/useOrbitalElements';
import { useOwnPosition } from '../../../hooks/usePosition';
import { useServices } from '../../../hooks/useServices';
import { OwnPositionStatus } from '../shared/OwnPositionStatus';
import { ScopePicture } from '../shared/ScopePicture';
import { InterferenceLinks } from './InterferenceLinks';
import { PredictedSky } from './PredictedSky';
import { ReceivedSky } from './ReceivedSky';
import { ScanReadings } from './ScanReadings';
import { SkyPlot } from './SkyPlot';
import { usePredictedSatellites } from './usePredictedSatellites';
import { useReceivedSatellites } from './useReceivedSatellites';

const SOURCES = ['received', 'predicted'] as const;

export function SatelliteScanScreen() {
  const { t } = useTranslation(['satellites', 'tools']);
  const ownPosition = useOwnPosition();
  const { status } = ownPosition.location;
  const [chosenSource, setChosenSource] = useState<(typeof SOURCES)[number]>('received');
  const isSupported = useServices().satellites.isSupported();
  const canReceive = isSupported && !isLocationUnavailable(status);
  const isPredicted = !canReceive || chosenSource === 'predicted';
  const feed = useOrbitalElements(isPredicted);
  const orbits = isPredicted ? feed.data?.satellites : undefined;
  const predictedSatellites = usePredictedSatellites(orbits, ownPosition.position);
  const receivedSatellites = useReceivedSatellites(!isPredicted && status !== 'checking');
  const satellites = predictedSatellites ?? receivedSatellites;

  return (
    <InstrumentScreen
      title={t('tools:tool.SatelliteScan')}
      sheetPalette="dark"
      restingFraction={0.34}
      renderPicture={area => (
        <ScopePicture
          area={area}
          readings={
            <ScanReadings
              ownPosition={ownPosition}
              satellites={satellites}
              isPredicted={isPredicted}
            />
          }
        >
          <SkyPlot satellites={satellites} />
        </ScopePicture>
      )}
    >
      <OwnPositionStatus {...ownPosition} />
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
        <ReceivedSky satellites={receivedSatellites} />
      )}
      <InterferenceLinks />
    </InstrumentScreen>
  );
}
