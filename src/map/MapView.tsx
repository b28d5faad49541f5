import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Basemap } from '../domain/map/tile';
import { MAP_PALETTES } from '../styles/mapColors';
import { useTheme } from '../styles/theme';
import { LabelLayer } from './basemap/LabelLayer';
import type { LabelSpace } from './basemap/labelScene';
import { LandLayer } from './basemap/LandLayer';
import type { MapLabel } from './basemap/mapLabel';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';
import { MapTouchArea, type MapTouchAreaProps } from './MapTouchArea';
import type { DistanceUnit } from './ScaleBar';

/** Memoize `labels`, `markerPoints` and `lines`. */
export interface MapViewProps
  extends MapTouchAreaProps, Pick<LabelSpace, 'markerPoints' | 'lines'> {
  basemap: Basemap;
  /** In order of priority where they would overlap. */
  labels: readonly MapLabel[];
  distanceUnit: DistanceUnit;
  palettes?: typeof MAP_PALETTES;
  /** The margins that the frame covers. The labels, the credit and the scale bar keep clear of them. */
  insets: EdgeInsets;
  creditEdge?: 'top' | 'bottom';
  /** Further layers. `layerStack.ts` sets their order. */
  children?: ReactNode;
}

/** Fills its parent. The canvas mounts after the first layout. */
export function MapView({
  basemap,
  labels,
  markerPoints,
  lines,
  distanceUnit,
  palettes = MAP_PALETTES,
  insets,
  creditEdge = 'top',
  children,
  ...touchProps
}: MapViewProps) {
  const palette = palettes[useTheme().name];
  const { camera } = touchProps;
  const attachMap = (view: View | null) => camera.obstacles.attachMap(view);
  return (
    <View
      ref={attachMap}
      onLayout={camera.onLayout}
      style={[styles.map, { backgroundColor: palette.water }]}
    >
      <MapCanvas camera={camera} palette={palette}>
        <LandLayer basemap={basemap} />
        {children}
        <LabelLayer
          labels={labels}
          insets={insets}
          markerPoints={markerPoints}
          lines={lines}
          obstacles={camera.obstacles.rects}
        />
      </MapCanvas>
      <MapTouchArea {...touchProps} />
      <MapCredit
        camera={camera}
        palette={palette}
        distanceUnit={distanceUnit}
        insets={insets}
        edge={creditEdge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
