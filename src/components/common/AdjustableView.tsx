import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A longer range moves by several steps for each action. */
const MAX_ACTION_COUNT = 36;

interface AdjustableViewProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onValueChange(value: number): void;
  children: ReactNode;
}

/** Presents its children to a screen reader as one control with a value that can be stepped. */
export function AdjustableView(props: AdjustableViewProps) {
  const { label, value, valueText, min, max, step, onValueChange, children } = props;

  function adjustValue({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const stepCount = Math.ceil((max - min) / step / MAX_ACTION_COUNT);
    const stepIndex =
      Math.round((value - min) / step) + (actionName === 'increment' ? stepCount : -stepCount);
    onValueChange(Math.min(max, Math.max(min, min + stepIndex * step)));
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that enables VoiceOver's swipes.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}
