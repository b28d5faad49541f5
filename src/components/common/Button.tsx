import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'outline' | 'text' | 'danger' | 'onHeader';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { label: ColorName; background?: ColorName; border?: ColorName }
> = {
  filled: { label: 'onPrimary', background: 'primary' },
  tonal: { label: 'primary', background: 'tint' },
  outline: { label: 'primary', border: 'primary' },
  text: { label: 'primary' },
  danger: { label: 'onPrimary', background: 'danger' },
  onHeader: { label: 'header', background: 'onHeader' },
};

interface ButtonProps extends Pick<TouchableProps, 'isRepeatable'> {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled,
  isRepeatable,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { label: labelColor, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[
        layout.tightRow,
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={labelColor} />}
      <AppText variant="subheading" color={labelColor} isCentered isCompact style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE + 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
