import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { computeNmPerPixel, roundDownToScaleStep, type Viewport } from '../domain/map/viewport';
import type { MapPalette } from '../styles/mapColors';
import { MapText } from './MapText';

const MAX_WIDTH = 96;

export interface DistanceUnit {
  lengthNm: number;
  formatDistance(distanceNm: number): string;
}

interface ScaleBarProps {
  viewport: SharedValue<Viewport>;
  coarseViewport: Viewport;
  unit: DistanceUnit;
  palette: MapPalette;
}

export function ScaleBar({ viewport, coarseViewport, unit, palette }: ScaleBarProps) {
  const distance = roundDownToScaleStep(
    (computeNmPerPixel(coarseViewport) * MAX_WIDTH) / unit.lengthNm,
  );
  const distanceNm = distance * unit.lengthNm;
  const widthStyle = useAnimatedStyle(() => ({
    width: distanceNm / computeNmPerPixel(viewport.get()),
  }));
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
