import { useCallback, useEffect, useId, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { PaletteScope } from '../../../components/frame/PaletteScope';
import type { Position } from '../../../domain/geodesy/position';
import { projectPosition } from '../../../domain/map/mercator';
import { toScreenPoint, type Rect } from '../../../domain/map/viewport';
import { useLanguage } from '../../../i18n/useLanguage';
import type { MapCamera } from '../../../map/useMapCamera';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { PickerReading, type PickerReadingProps } from './PickerReading';

const POLE_LENGTH = 44;
const POLE_WIDTH = 2;
/** The pole starts at the edge of the position's marker. */
const MARKER_RADIUS = 9;
const CREDIT_ROW_HEIGHT = 56;
const CONTROLS_WIDTH = MIN_TOUCH_SIZE + SPACING.md;
const SETTLING_MS = 150;

/** Returns a function that reports a rectangle. Labels avoid it once it has stopped moving. */
function useMovingObstacle({ obstacles: { setRect } }: MapCamera) {
  const id = useId();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(
    () => () => {
      clearTimeout(timer.current);
      setRect(id, undefined);
    },
    [id, setRect],
  );
  return useCallback(
    (rect: Rect) => {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setRect(id, rect), SETTLING_MS);
    },
    [id, setRect],
  );
}

interface PickerProps extends PickerReadingProps {
  position: Position;
  camera: MapCamera;
  insets: EdgeInsets;
}

/** A flag on a pole at `position`. It follows the camera on the UI thread, and stays in view. */
export function Picker({ position, camera, insets, ...readingProps }: PickerProps) {
  const { viewport } = camera;
  const { direction, isRtl } = useLanguage();
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const point = useMemo(() => projectPosition(position), [position]);
  const leftMargin = insets.left + SPACING.sm + (isRtl ? CONTROLS_WIDTH : 0);
  const rightMargin = insets.right + SPACING.sm + (isRtl ? 0 : CONTROLS_WIDTH);

  const placement = useDerivedValue(() => {
    const view = viewport.get();
    const { x, y } = toScreenPoint(view, point);
    const isAbove = y - MARKER_RADIUS - POLE_LENGTH - height >= insets.top + CREDIT_ROW_HEIGHT;
    const poleY = isAbove ? y - MARKER_RADIUS - POLE_LENGTH : y + MARKER_RADIUS;
    const flagX = Math.max(leftMargin, Math.min(x - RADIUS.md, view.width - rightMargin - width));
    return {
      poleX: x - POLE_WIDTH / 2,
      poleY,
      // The flag stays on its pole, so it leaves the view with its position.
      flagX: Math.max(x + RADIUS.md - width, Math.min(flagX, x - RADIUS.md)),
      flagY: isAbove ? poleY - height : poleY + POLE_LENGTH,
    };
  });
  const reportFlagRect = useMovingObstacle(camera);
  const reportPoleRect = useMovingObstacle(camera);
  useAnimatedReaction(
    () => placement.get(),
    ({ flagX, flagY, poleX, poleY }) => {
      if (width === 0) return;
      scheduleOnRN(reportFlagRect, { x: flagX, y: flagY, width, height });
      scheduleOnRN(reportPoleRect, { x: poleX, y: poleY, width: POLE_WIDTH, height: POLE_LENGTH });
    },
  );
  const poleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: placement.get().poleX }, { translateY: placement.get().poleY }],
  }));
  const flagStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: placement.get().flagX }, { translateY: placement.get().flagY }],
  }));

  return (
    <LeftToRight style={[StyleSheet.absoluteFill, styles.area]}>
      <Animated.View style={[styles.pole, { backgroundColor: colors.text }, poleStyle]} />
      <Animated.View style={[styles.flag, flagStyle]}>
        <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={{ direction }}>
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
  pole: { position: 'absolute', width: POLE_WIDTH, height: POLE_LENGTH, pointerEvents: 'none' },
  flag: { position: 'absolute', maxWidth: '90%' },
});
