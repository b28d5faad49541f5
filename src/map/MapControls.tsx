import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { SPACING } from '../styles/metrics';
import { ZOOM_STEP, type MapCamera } from './useMapCamera';

type MapButtonProps = Omit<ComponentProps<typeof IconButton>, 'color' | 'background'>;

export function MapButton(buttonProps: MapButtonProps) {
  return <IconButton color="onSlate" background="slate" {...buttonProps} />;
}

interface MapControlsProps {
  camera: MapCamera;
  /** Further `MapButton`s, shown above the zoom buttons. */
  children?: ReactNode;
}

/** Round buttons over the corner of a map. Render it after the map, in the same parent. */
export function MapControls({ camera, children }: MapControlsProps) {
  const { t } = useTranslation('map');
  return (
    <View style={styles.column}>
      {children}
      <MapButton
        icon="plus"
        isRepeatable
        label={t('zoomIn')}
        onPress={() => camera.zoomBy(ZOOM_STEP)}
      />
      <MapButton
        icon="minus"
        isRepeatable
        label={t('zoomOut')}
        onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: SPACING.md,
    end: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
