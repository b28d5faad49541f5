import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { PaletteScope } from '../../../components/frame/PaletteScope';
import { usePane } from '../../../components/frame/pane';
import type { Position } from '../../../domain/geodesy/position';
import { projectPosition, type Point } from '../../../domain/map/mercator';
import { toScreenPoint, type Rect } from '../../../domain/map/viewport';
import { useLanguage } from '../../../i18n/useLanguage';
import { useCreditInset } from '../../../map/MapCredit';
import type { MapCamera } from '../../../map/useMapCamera';
import { MIN_TOUCH_SIZE, SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { layOutPicker, POLE_WIDTH, type PickerRects } from './layOutPicker';
import { PickerReading, type PickerReadingProps } from './PickerReading';

/** With its margin, at the largest text. */
const LEGEND_HEIGHT = 56;
const CONTROLS_WIDTH = MIN_TOUCH_SIZE + SPACING.md;
const SETTLING_MS = 150;

function getTranslation({ x, y }: Rect) {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }] };
}

/** Returns a function that reports the flag and its pole. Labels avoid them once they have stopped. */
function useMovingObstacles({ obstacles: { setRect } }: MapCamera) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(
    () => () => {
      clearTimeout(timer.current);
      setRect('flag', undefined);
      setRect('pole', undefined);
    },
    [setRect],
  );
  return ({ flag, pole }: PickerRects) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      setRect('flag', flag);
      setRect('pole', pole);
    }, SETTLING_MS);
  };
}

interface PickerProps extends PickerReadingProps {
  position: Position;
  /** The highs and lows on the map, which the flag avoids. */
  centers: readonly Point[];
  camera: MapCamera;
  insets: EdgeInsets;
}

/** A flag on a pole at `position`. It follows the camera on the UI thread, and stays in view. */
export function Picker({ position, centers, camera, insets, ...readingProps }: PickerProps) {
  const { viewport } = camera;
  const { direction, isRtl } = useLanguage();
  const { colors } = useTheme();
  const flagSize = useSharedValue({ width: 0, height: 0 });
  const point = projectPosition(position);
  const top = insets.top + useCreditInset();
  const bottom = insets.bottom + LEGEND_HEIGHT;
  const left = insets.left + SPACING.sm + (isRtl ? CONTROLS_WIDTH : 0);
  const right = insets.right + SPACING.sm + (isRtl ? 0 : CONTROLS_WIDTH);
  const maxWidth = usePane().width - left - right;
  const reportRects = useMovingObstacles(camera);

  const rects = useDerivedValue(() => {
    const view = viewport.get();
    const nextRects = layOutPicker(
      toScreenPoint(view, point),
      flagSize.get(),
      view,
      { top, bottom, left, right },
      centers.map(center => toScreenPoint(view, center)),
    );
    if (nextRects.flag.width > 0) scheduleOnRN(reportRects, nextRects);
    return nextRects;
  });
  const poleStyle = useAnimatedStyle(() => {
    const { pole } = rects.get();
    return { ...getTranslation(pole), height: pole.height };
  });
  const flagStyle = useAnimatedStyle(() => getTranslation(rects.get().flag));

  return (
    <LeftToRight style={[StyleSheet.absoluteFill, styles.area]}>
      <Animated.View style={[styles.pole, { backgroundColor: colors.text }, poleStyle]} />
      <Animated.View style={[styles.flag, { maxWidth }, flagStyle]}>
        <View
          onLayout={({ nativeEvent }) => flagSize.set(nativeEvent.layout)}
          style={{ direction }}
        >
          <PaletteScope palette="light">
            <PickerReading {...readingProps} />
          </PaletteScope>
        </View>
      </Animated.View>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  area: { pointerEvents: 'box-none' },
  pole: { position: 'absolute', width: POLE_WIDTH, pointerEvents: 'none' },
  flag: { position: 'absolute' },
});
