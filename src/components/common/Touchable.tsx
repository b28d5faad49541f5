import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { guardPress } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Acts on each of several quick taps: for a stepper, a key or a zoom button. */
  isRepeatable?: boolean;
}

/**
 * The base of every control: a button by default, dimmed while pressed or disabled. It ignores the
 * second tap of a double tap, also if the first was on another control.
 */
export function Touchable({
  style,
  disabled,
  isRepeatable,
  onPress,
  ...pressableProps
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && guardPress(onPress, isRepeatable)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
