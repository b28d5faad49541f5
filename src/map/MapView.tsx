import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Position } from '../domain/geodesy/position';
import type { Point } from '../domain/map/mercator';
import type { Basemap } from '../domain/map/tile';
import { layout } from '../styles/layout';
import { MAP_PALETTES } from '../styles/mapColors';
import { RADIUS, SPACING } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { LabelLayer } from './basemap/LabelLayer';
import { LandLayer } from './basemap/LandLayer';
import type { MapLabel } from './basemap/mapLabel';
import { MapCanvas } from './MapCanvas';
import { MapObstacle } from './MapObstacle';
import { MapText } from './MapText';
import { ScaleBar, type DistanceUnit } from './ScaleBar';
import type { HandleControls } from './useHandleDrag';
import type { MapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

export interface MapViewProps {
  camera: MapCamera;
  /** What the map shows, for screen readers. */
  description: string;
  basemap: Basemap;
  /** In order of priority where they would overlap. */
  labels: readonly MapLabel[];
  /** Markers that the labels keep clear of. Memoize it. */
  markerPoints?: readonly Point[];
  distanceUnit: DistanceUnit;
  palettes?: typeof MAP_PALETTES;
  /** False for a preview: touches pass to the parent, and there is no scale bar. */
  isInteractive?: boolean;
  /** The margins that the frame covers. The labels, the credit and the scale bar keep clear of them. */
  insets?: EdgeInsets;
  creditEdge?: 'top' | 'bottom';
  handleControls?: HandleControls;
  onPressPosition?(position: Position): void;
  /** Layers between the water and the land. */
  underlay?: ReactNode;
  /** Layers between the land and the labels. */
  children?: ReactNode;
  /** Layers above the labels. */
  overlay?: ReactNode;
}

/** Fills its parent. The canvas mounts after the first layout. */
export function MapView({
  camera,
  description,
  basemap,
  labels,
  markerPoints,
  distanceUnit,
  palettes = MAP_PALETTES,
  isInteractive = true,
  insets,
  creditEdge = 'top',
  handleControls,
  onPressPosition,
  underlay,
  children,
  overlay,
}: MapViewProps) {
  const { t } = useTranslation('map');
  const palette = palettes[useTheme().name];
  const { gesture, touchProps } = useMapGestures(camera, onPressPosition, handleControls);
  const { viewport, coarseViewport } = camera;
  const { attachMap, rects: obstacleRects } = camera.obstacles;
  const labelSpace = useMemo(
    () => ({ insets, obstacleRects, markerPoints }),
    [insets, markerPoints, obstacleRects],
  );
  const viewProps = coarseViewport && { viewport, coarseViewport, palette };

  const surface = (
    <View accessible role="img" aria-label={description} collapsable={false} style={layout.fill}>
      {viewProps && (
        <MapCanvas {...viewProps}>
          {underlay}
          <LandLayer basemap={basemap} />
          {children}
          <LabelLayer labels={labels} space={labelSpace} />
          {overlay}
        </MapCanvas>
      )}
    </View>
  );

  return (
    <View
      {...touchProps}
      ref={attachMap}
      onLayout={camera.onLayout}
      style={[styles.map, { backgroundColor: palette.water }, !isInteractive && styles.inert]}
    >
      {isInteractive ? <GestureDetector gesture={gesture}>{surface}</GestureDetector> : surface}
      <View style={[StyleSheet.absoluteFill, insets, styles.inert]}>
        <MapObstacle
          camera={camera}
          style={[
            styles.corner,
            { [creditEdge]: isInteractive ? SPACING.md : 0 },
            !isInteractive && styles.compactCorner,
          ]}
        >
          <View style={[styles.backdrop, { backgroundColor: palette.halo }]} />
          <MapText palette={palette}>{t('credit')}</MapText>
          {viewProps && isInteractive && <ScaleBar {...viewProps} unit={distanceUnit} />}
        </MapObstacle>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    start: SPACING.md,
    alignItems: 'flex-start',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  // Stays inside the padding that `fitViewport` leaves around the fitted positions.
  compactCorner: { start: 0, paddingVertical: 0 },
  backdrop: { position: 'absolute', inset: 0, borderRadius: RADIUS.sm, opacity: 0.65 },
});
