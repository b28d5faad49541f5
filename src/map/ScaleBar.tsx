import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../components/common/AppText';
import { useObservedValue } from '../components/common/useObservable';
import { computeNmPerPixel, roundDownToScaleStep } from '../domain/map/viewport';
import type { MapPalette } from '../styles/mapColors';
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

interface BarProps {
  viewport: MapCamera['viewport'];
  distanceNm: number;
  color: string;
}

function Bar({ viewport, distanceNm, color }: BarProps) {
  const widthStyle = useAnimatedStyle(() => ({
    width: distanceNm / computeNmPerPixel(viewport.get()),
  }));
  return <Animated.View style={[styles.bar, { borderColor: color }, widthStyle]} />;
}

export function ScaleBar({ camera: { viewport, coarseViewport }, unit, palette }: ScaleBarProps) {
  const distanceNm = useObservedValue(
    coarseViewport,
    view =>
      view &&
      unit.lengthNm * roundDownToScaleStep((computeNmPerPixel(view) * MAX_WIDTH) / unit.lengthNm),
  );
  if (distanceNm === null) return null;
  return (
    <>
      <AppText variant="micro" weight="semibold" isCompact style={{ color: palette.label }}>
        {unit.formatDistance(distanceNm)}
      </AppText>
      <Bar viewport={viewport} distanceNm={distanceNm} color={palette.label} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, marginBottom: 2, borderWidth: 1.5, borderTopWidth: 0 },
});
