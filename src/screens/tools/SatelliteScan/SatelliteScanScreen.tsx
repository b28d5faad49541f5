import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Segments } from '../../../components/common/Segments';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOwnPosition } from '../../../hooks/usePosition';
import { useServices } from '../../../hooks/useServices';
import { OwnPositionStatus } from '../shared/OwnPositionStatus';
import { PredictedSky } from './PredictedSky';
import { ReceivedSky } from './ReceivedSky';

const SOURCES = ['received', 'predicted'] as const;

export function SatelliteScanScreen() {
  const { t } = useTranslation(['satellites', 'tools']);
  const ownPosition = useOwnPosition();
  const navigation = useAppNavigation();
  const [chosenSource, setChosenSource] = useState<(typeof SOURCES)[number]>('received');
  const isSupported = useServices().satellites.isSupported();
  const canReceive = isSupported && !isLocationUnavailable(ownPosition.location.status);
  const source = canReceive ? chosenSource : 'predicted';

  return (
    <Screen title={t('tools:tool.SatelliteScan')} subtitle={t(`subtitle.${source}`)}>
      <OwnPositionStatus {...ownPosition} />
      {canReceive && (
        <Segments
          label={t('sourceLabel')}
          options={SOURCES.map(value => ({ value, label: t(`source.${value}`) }))}
          value={source}
          onChange={setChosenSource}
        />
      )}
      {!isSupported && (
        <AppText variant="caption" color="muted">
          {t('unsupported')}
        </AppText>
      )}
      {source === 'received' ? (
        <ReceivedSky {...ownPosition.location} />
      ) : (
        <PredictedSky {...ownPosition} />
      )}
      <ListGroup>
        <ListRow
          leading={<Badge icon="hexagon-multiple-outline" />}
          title={t('jammingMap')}
          subtitle={t('jammingMapHint')}
          onPress={() => navigation.navigate('JammingMap')}
        />
      </ListGroup>
    </Screen>
  );
}
