import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Position } from '../domain/geodesy/position';
import type { Basemap } from '../domain/map/tile';
import { layout } from '../styles/layout';
import { MAP_PALETTES } from '../styles/mapColors';
import { RADIUS, SPACING } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { LabelLayer } from './basemap/LabelLayer';
import type { MapLabel } from './basemap/labelScene';
import { LandLayer } from './basemap/LandLayer';
import { MapCanvas } from './MapCanvas';
import { MapText } from './MapText';
import { ScaleBar, type DistanceUnit } from './ScaleBar';
import type { MapCamera } from './useMapCamera';
import { useMapGestures } from './useMapGestures';

export interface MapViewProps {
  camera: MapCamera;
  /** What the map shows, for screen readers. */
  description: string;
  basemap: Basemap;
  /** In order of priority where they would overlap. */
  labels: readonly MapLabel[];
  distanceUnit: DistanceUnit;
  palettes?: typeof MAP_PALETTES;
  /** False for a preview: touches pass to the parent, and there is no scale bar. */
  isInteractive?: boolean;
  /** The margins that the frame covers. The credit and the scale bar keep clear of them. */
  insets?: EdgeInsets;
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
  distanceUnit,
  palettes = MAP_PALETTES,
  isInteractive = true,
  insets,
  onPressPosition,
  underlay,
  children,
  overlay,
}: MapViewProps) {
  const { t } = useTranslation('map');
  const palette = palettes[useTheme().name];
  const { gesture, touchProps } = useMapGestures(camera, onPressPosition);
  const { viewport, coarseViewport } = camera;
  const viewProps = coarseViewport && { viewport, coarseViewport, palette };

  const surface = (
    <View accessible role="img" aria-label={description} collapsable={false} style={layout.fill}>
      {viewProps && (
        <MapCanvas {...viewProps}>
          {underlay}
          <LandLayer basemap={basemap} />
          {children}
          <LabelLayer labels={labels} />
          {overlay}
        </MapCanvas>
      )}
    </View>
  );

  return (
    <View
      {...touchProps}
      onLayout={camera.onLayout}
      style={[styles.map, { backgroundColor: palette.water }, !isInteractive && styles.inert]}
    >
      {isInteractive ? <GestureDetector gesture={gesture}>{surface}</GestureDetector> : surface}
      <View style={[StyleSheet.absoluteFill, insets, styles.inert]}>
        <View style={[styles.corner, !isInteractive && styles.compactCorner]}>
          <View style={[styles.backdrop, { backgroundColor: palette.halo }]} />
          <MapText palette={palette}>{t('credit')}</MapText>
          {viewProps && isInteractive && <ScaleBar {...viewProps} unit={distanceUnit} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    top: SPACING.md,
    start: SPACING.md,
    alignItems: 'flex-start',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  // Stays inside the padding that `fitViewport` leaves around the fitted positions.
  compactCorner: { top: 0, start: 0, paddingVertical: 0 },
  backdrop: { position: 'absolute', inset: 0, borderRadius: RADIUS.sm, opacity: 0.65 },
});
