import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useArrowKeys } from './useArrowKeys';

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

/** Presents its children to a screen reader or a keyboard as one control with a value that can be stepped. */
export function AdjustableView(props: AdjustableViewProps) {
  const { label, value, valueText, min, max, step, onValueChange, children } = props;

  function stepValue(stepCount: number) {
    const stepIndex = Math.round((value - min) / step) + stepCount;
    onValueChange(Math.min(max, Math.max(min, min + stepIndex * step)));
  }

  function adjustValue({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const stepCount = Math.ceil((max - min) / step / MAX_ACTION_COUNT);
    stepValue(actionName === 'increment' ? stepCount : -stepCount);
  }

  const keyboardProps = useArrowKeys(stepValue);

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that enables VoiceOver's swipes.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
      {...keyboardProps}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}
