import { useState, type ComponentProps } from 'react';
import { portCatalog } from '../../../catalog/ports';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { useHeaderInset } from '../../../components/frame/pane';
import { getItemAt } from '../../../domain/arrays';
import type { Position } from '../../../domain/geodesy/position';
import { findNearestPorts } from '../../../domain/tides/findNearestPorts';
import type { Port } from '../../../domain/tides/port';
import { useChosenPosition } from '../../../hooks/usePosition';
import { useTranslation } from '../../../i18n/useTranslation';
import { MapControls } from '../../../map/MapControls';
import { MarkerLayer } from '../../../map/MarkerLayer';
import { useCameraFit, useMapCamera } from '../../../map/useMapCamera';
import { AppMap } from '../../shared/map/AppMap';
import { TidePortRow } from '../shared/tides/TidePortRow';
import { useCoarseChosenPosition } from '../shared/useCoarsePosition';
import { useMinuteMs } from '../shared/useMinuteMs';

const FITTED_PORT_COUNT = 8;

/** Returns the ports nearest to `position` or, without one, those of the Arabian Gulf. */
function listInitialPorts(position: Position | null): Port[] {
  const ports = portCatalog.listAll();
  return position
    ? findNearestPorts(ports, position, FITTED_PORT_COUNT).map(({ port }) => port)
    : ports.filter(port => port.region === 'arabian-gulf');
}

type PortMapProps = Omit<ComponentProps<typeof AppMap>, 'children'> & { port: Port };

/** Follows the position itself, so that a fix does not render the screen. */
function PortMap({ port, ...mapProps }: PortMapProps) {
  const { position } = useChosenPosition();
  return (
    <AppMap {...mapProps}>
      {position && <MarkerLayer kind="ownPosition" position={position} />}
      <MarkerLayer kind="selection" position={port} />
    </AppMap>
  );
}

/** A tap selects the nearest port. */
export function TidePortMapScreen() {
  const { t } = useTranslation(['tides', 'ports']);
  const position = useCoarseChosenPosition();
  const nowMs = useMinuteMs();
  const [initialPorts] = useState(() => listInitialPorts(position));
  const [port, setPort] = useState(getItemAt(initialPorts, 0));
  const camera = useMapCamera();
  useCameraFit(camera, initialPorts, useHeaderInset());

  function selectNearestPort(tappedPosition: Position) {
    setPort(getItemAt(findNearestPorts(portCatalog.listAll(), tappedPosition, 1), 0).port);
  }

  return (
    <InstrumentScreen
      title={t('ports:choosePort')}
      subtitle={t('map.hint')}
      picturePalette="inherit"
      hasHeaderScrim
      isSheetFitted
      renderPicture={({ insets }) => (
        <PortMap
          port={port}
          camera={camera}
          insets={insets}
          description={t('map.description')}
          onPressPosition={selectNearestPort}
        />
      )}
      overlay={<MapControls camera={camera} />}
    >
      <TidePortRow port={port} nowMs={nowMs} />
    </InstrumentScreen>
  );
}
