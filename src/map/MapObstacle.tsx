import { useEffect, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import type { MapCamera } from './useMapCamera';

interface MapObstacleProps extends Pick<ViewProps, 'style' | 'children'> {
  camera: MapCamera;
}

/** A view over the map, such as a group of controls, that labels and a fitted route keep clear of. */
export function MapObstacle({ camera, style, children }: MapObstacleProps) {
  const id = useId();
  const { isRtl } = useLanguage();
  const { attachView, measureViews } = camera.obstacles;
  const attachObstacle = (view: View | null) => attachView(id, view);

  // The direction can move an ancestor, which causes no layout event here.
  useEffect(measureViews, [measureViews, isRtl]);

  return (
    <View ref={attachObstacle} onLayout={measureViews} style={[styles.obstacle, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  obstacle: { pointerEvents: 'box-none' },
});
