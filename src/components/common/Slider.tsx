import NativeSlider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AdjustableView } from './AdjustableView';
import { LeftToRight } from './LeftToRight';
import { useGestureGuard } from './tapGuard';

interface SliderProps {
  label: string;
  value: number;
  /** The value with its unit, for screen readers. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  /** Called once, when the finger lifts or a screen reader sets a value. */
  onCommit?(value: number): void;
}

/** Runs left to right in both languages, like the scales and time axes that it sets. */
export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  onCommit,
}: SliderProps) {
  const { colors } = useTheme();
  const { touchProps, acceptTouch } = useGestureGuard();
  // A rejected touch still moves the native thumb. Remounting returns it to `value`.
  const [rejectedTouchCount, setRejectedTouchCount] = useState(0);

  function commitValue(nextValue: number) {
    onChange(nextValue);
    onCommit?.(nextValue);
  }

  function completeSliding(nextValue: number) {
    if (acceptTouch()) onCommit?.(nextValue);
    else setRejectedTouchCount(rejectedTouchCount + 1);
  }

  return (
    <LeftToRight {...touchProps}>
      {/* The native slider ignores aria props and never calls onAccessibilityAction. */}
      <AdjustableView {...{ label, value, valueText, min, max, step }} onValueChange={commitValue}>
        <NativeSlider
          key={rejectedTouchCount}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          tapToSeek
          onValueChange={nextValue => acceptTouch() && onChange(nextValue)}
          onSlidingComplete={completeSliding}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </AdjustableView>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
