import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { portCatalog } from '../../../catalog/ports';
import { Button } from '../../../components/common/Button';
import { Section } from '../../../components/common/Section';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { findNearestPorts } from '../../../domain/tides/findNearestPorts';
import type { Port } from '../../../domain/tides/port';
import { useChosenPosition } from '../../../hooks/usePosition';
import { PortRow } from '../../shared/PortRow';
import { PositionChooser } from '../../shared/position/PositionChooser';

const NEAREST_PORT_COUNT = 3;

/** Tides need no position, so location is mentioned only once the user asks for the nearest ports. */
export function NearestPorts({ onSelect }: { onSelect(port: Port): void }) {
  const { t } = useTranslation('tides');
  const chosen = useChosenPosition();
  const [isRequested, setIsRequested] = useState(false);
  const { position, location } = chosen;

  if (!position && isLocationUnavailable(location.status) && !isRequested) {
    return (
      <Button
        variant="outline"
        icon="crosshairs-gps"
        label={t('findNearest')}
        onPress={() => setIsRequested(true)}
      />
    );
  }
  return (
    <Section title={t('nearest')}>
      <PositionChooser {...chosen}>
        {position &&
          findNearestPorts(portCatalog.listAll(), position, NEAREST_PORT_COUNT).map(nearPort => (
            <PortRow key={nearPort.port.id} {...nearPort} isTideSourceShown onSelect={onSelect} />
          ))}
      </PositionChooser>
    </Section>
  );
}
