import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { portApproachCatalog } from '../../../../catalog/chart';
import { RoundButton } from '../../../../components/common/RoundButton';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import { createWaypoint, type Waypoint } from '../../../../domain/passages/passage';
import type { Port } from '../../../../domain/tides/port';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MapControls } from '../../../../map/MapControls';
import { MapObstacle } from '../../../../map/MapObstacle';
import type { MapCamera } from '../../../../map/useMapCamera';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../../styles/metrics';
import { PortPickerSheet } from '../../../shared/PortPickerSheet';

interface ChartControlsProps {
  camera: MapCamera;
  isFull: boolean;
  onTypePosition(): void;
  onAdd(waypoint: Waypoint): void;
  /** Undefined if there is nothing to undo. */
  onUndo: (() => void) | undefined;
}

export function ChartControls({
  camera,
  isFull,
  onTypePosition,
  onAdd,
  onUndo,
}: ChartControlsProps) {
  const { t } = useTranslation('passages');
  const { getText } = useLanguage();
  // Large text widens the map's credit.
  const isTextLarge = useIsTextLarge();
  const [isPickingPort, setIsPickingPort] = useState(false);

  function addPort(port: Port) {
    onAdd(createWaypoint(portApproachCatalog.getById(port.id), getText(port, 'name')));
    camera.resumeFitting();
  }

  return (
    <>
      <MapObstacle
        camera={camera}
        style={[isTextLarge ? layout.tightColumn : layout.tightRow, styles.editing]}
      >
        <RoundButton
          icon="undo"
          label={t('undo')}
          isRepeatable
          isDisabled={!onUndo}
          onPress={() => onUndo?.()}
        />
        <RoundButton
          icon="anchor"
          label={t('add.port')}
          isDisabled={isFull}
          onPress={() => setIsPickingPort(true)}
        />
      </MapObstacle>
      <MapControls camera={camera}>
        <RoundButton
          icon="map-marker-plus-outline"
          label={t('add.typed')}
          isDisabled={isFull}
          onPress={onTypePosition}
        />
      </MapControls>
      <PortPickerSheet
        isVisible={isPickingPort}
        onSelect={addPort}
        onClose={() => setIsPickingPort(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  editing: {
    position: 'absolute',
    bottom: SPACING.md,
    end: SPACING.md + MIN_TOUCH_SIZE + SPACING.sm,
  },
});
