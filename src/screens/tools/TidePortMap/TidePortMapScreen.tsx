import { useState } from 'react';
import { portCatalog } from '../../../catalog/ports';
import { InstrumentScreen } from '../../../components/frame/InstrumentScreen';
import { useHeaderInset } from '../../../components/frame/pane';
import { getItemAt } from '../../../domain/arrays';
import type { Position } from '../../../domain/geodesy/position';
import { findNearestPorts } from '../../../domain/tides/findNearestPorts';
import type { Port } from '../../../domain/tides/port';
import { useTranslation } from '../../../i18n/useTranslation';
import type { MapLabel } from '../../../map/basemap/mapLabel';
import { MapControls } from '../../../map/MapControls';
import { useCameraFit, useMapCamera } from '../../../map/useMapCamera';
import { PositionMap } from '../../shared/map/PositionMap';
import { usePlaceLabels } from '../../shared/map/usePlaceLabels';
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

/** Gives the label of `port` the highest priority, and moves it clear of the selection marker. */
function prioritizePortLabel(labels: readonly MapLabel[], port: Port): readonly MapLabel[] {
  const portLabel = labels.find(({ lat, lon }) => lat === port.lat && lon === port.lon);
  if (!portLabel) return labels;
  return [{ ...portLabel, kind: 'marker' }, ...labels.filter(label => label !== portLabel)];
}

/** A tap selects the nearest port. */
export function TidePortMapScreen() {
  const { t } = useTranslation(['tides', 'ports']);
  const position = useCoarseChosenPosition();
  const nowMs = useMinuteMs();
  const [initialPorts] = useState(() => listInitialPorts(position));
  const [port, setPort] = useState(getItemAt(initialPorts, 0));
  const labels = prioritizePortLabel(usePlaceLabels(), port);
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
      isSheetFixed
      renderPicture={({ insets }) => (
        <PositionMap
          selection={port}
          labels={labels}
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
