import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { computeNmPerPixel, roundDownToScaleStep } from '../domain/map/viewport';
import type { MapPalette } from '../styles/mapColors';
import { MapText } from './MapText';
import type { MapCamera } from './useMapCamera';

const MAX_WIDTH = 96;

export interface DistanceUnit {
  lengthNm: number;
  formatDistance(distanceNm: number): string;
}

interface ScaleBarProps {
  camera: MapCamera;
  unit: DistanceUnit;
  palette: MapPalette;
}

export function ScaleBar({ camera: { viewport, coarseViewport }, unit, palette }: ScaleBarProps) {
  const distanceNm = useSyncExternalStore(coarseViewport.subscribe, () => {
    const view = coarseViewport.get();
    if (!view) return 0;
    return (
      unit.lengthNm * roundDownToScaleStep((computeNmPerPixel(view) * MAX_WIDTH) / unit.lengthNm)
    );
  });
  const widthStyle = useAnimatedStyle(() => ({
    width: distanceNm / computeNmPerPixel(viewport.get()),
  }));
  if (distanceNm === 0) return null;
  return (
    <View style={styles.container}>
      <MapText palette={palette} weight="semibold">
        {unit.formatDistance(distanceNm)}
      </MapText>
      <Animated.View style={[styles.bar, { borderColor: palette.label }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', paddingBottom: 2 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
