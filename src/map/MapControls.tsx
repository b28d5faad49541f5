import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../components/common/RoundButton';
import { useTranslation } from '../i18n/useTranslation';
import { SPACING } from '../styles/metrics';
import { MapObstacle } from './MapObstacle';
import { ZOOM_STEP, type MapCamera } from './useMapCamera';

interface MapControlsProps {
  camera: MapCamera;
  /** Further `RoundButton`s, shown above the zoom buttons. */
  children?: ReactNode;
}

/** Round buttons in the bottom corner of a map, for the `overlay` of an `InstrumentScreen`. */
export function MapControls({ camera, children }: MapControlsProps) {
  const { t } = useTranslation('map');
  return (
    <View style={styles.area}>
      <MapObstacle camera={camera} style={styles.column}>
        {children}
        <RoundButton
          icon="plus"
          isRepeatable
          label={t('zoomIn')}
          onPress={() => camera.zoomBy(ZOOM_STEP)}
        />
        <RoundButton
          icon="minus"
          isRepeatable
          label={t('zoomOut')}
          onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
        />
      </MapObstacle>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: SPACING.md,
    bottom: SPACING.md,
    end: SPACING.md,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  column: { maxHeight: '100%', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
