import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { PaletteScope } from '../../../components/frame/PaletteScope';
import type { Position } from '../../../domain/geodesy/position';
import { projectPosition } from '../../../domain/map/mercator';
import { toScreenPoint, type Viewport } from '../../../domain/map/viewport';
import { useLanguage } from '../../../i18n/useLanguage';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { PickerReading, type PickerReadingProps } from './PickerReading';

const POLE_LENGTH = 44;
const POLE_WIDTH = 2;
/** The pole starts at the edge of the position's marker. */
const MARKER_RADIUS = 9;
const CONTROLS_WIDTH = MIN_TOUCH_SIZE + SPACING.md;

interface PickerProps extends PickerReadingProps {
  position: Position;
  viewport: SharedValue<Viewport>;
  insets: EdgeInsets;
}

/** A flag on a pole at `position`. It follows the camera on the UI thread, and stays in view. */
export function Picker({ position, viewport, insets, ...readingProps }: PickerProps) {
  const { direction, isRtl } = useLanguage();
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const point = projectPosition(position);
  const leftMargin = insets.left + SPACING.sm + (isRtl ? CONTROLS_WIDTH : 0);
  const rightMargin = insets.right + SPACING.sm + (isRtl ? 0 : CONTROLS_WIDTH);

  const placement = useDerivedValue(() => {
    const view = viewport.get();
    const { x, y } = toScreenPoint(view, point);
    const isAbove = y - MARKER_RADIUS - POLE_LENGTH - height >= insets.top;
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
