import { StyleSheet } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'isRepeatable'> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Draws a filled circle behind the icon. */
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  background,
  isDisabled,
  isRepeatable,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[
        layout.centered,
        styles.button,
        background && { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.round },
});
