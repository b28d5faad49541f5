import { useCallback, useEffect, useId, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import type { MapCamera } from './useMapCamera';

interface MapObstacleProps extends Pick<ViewProps, 'style' | 'children'> {
  camera: MapCamera;
}

/** A view over the map, such as a group of controls, that the map's labels keep clear of. */
export function MapObstacle({ camera: { obstacles, size }, style, children }: MapObstacleProps) {
  const id = useId();
  const viewRef = useRef<View>(null);
  const { isRtl } = useLanguage();
  const { mapView, setRect } = obstacles;

  const measureRect = useCallback(() => {
    mapView?.measureInWindow((mapX, mapY) =>
      viewRef.current?.measureInWindow((x, y, width, height) =>
        setRect(id, { x: x - mapX, y: y - mapY, width, height }),
      ),
    );
  }, [id, mapView, setRect]);

  // The map's size and the direction can move an ancestor, which causes no layout event here.
  useEffect(measureRect, [measureRect, size, isRtl]);
  useEffect(() => () => setRect(id, undefined), [id, setRect]);

  return (
    <View ref={viewRef} onLayout={measureRect} style={[styles.obstacle, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  obstacle: { pointerEvents: 'box-none' },
});
