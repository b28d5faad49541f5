import { useState } from 'react';
import { portCatalog } from '../../../catalog/ports';
import { Button } from '../../../components/common/Button';
import { Section } from '../../../components/common/Section';
import { isLocationUnavailable } from '../../../domain/location/locationStatus';
import { findNearestPorts } from '../../../domain/tides/findNearestPorts';
import { useChosenPositionSelector } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { ChosenPositionRows } from '../shared/ChosenPositionRows';
import { TidePortRow } from '../shared/tides/TidePortRow';
import { useCoarseChosenPosition } from '../shared/useCoarsePosition';

const NEAREST_PORT_COUNT = 3;

/** Tides need no position, so location is mentioned only once the user asks for the nearest ports. */
export function NearestPorts({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation('tides');
  const position = useCoarseChosenPosition();
  const isUnavailable = useChosenPositionSelector(({ location }) =>
    isLocationUnavailable(location.status),
  );
  const [isRequested, setIsRequested] = useState(false);

  if (!position && isUnavailable && !isRequested) {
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
      <ChosenPositionRows>
        {position &&
          findNearestPorts(portCatalog.listAll(), position, NEAREST_PORT_COUNT).map(nearPort => (
            <TidePortRow key={nearPort.port.id} {...nearPort} nowMs={nowMs} />
          ))}
      </ChosenPositionRows>
    </Section>
  );
}
