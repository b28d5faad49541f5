import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const HEADER_CIRCLE_SIZE = 40;

interface RoundButtonProps extends Pick<TouchableProps, 'isRepeatable'> {
  /** The name for screen readers. */
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Shown in place of an icon or below it, such as "6 NM". Use the colour `onControl`. */
  children?: ReactNode;
  /** `header` is smaller and flat. Its touch area is the same. */
  variant?: 'floating' | 'header';
  /** Makes the button a toggle, which is filled while it is on. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

/** The round control of headers, maps and instruments. */
export function RoundButton({
  label,
  onPress,
  icon,
  children,
  variant = 'floating',
  isSelected,
  isDisabled,
  isRepeatable,
}: RoundButtonProps) {
  const styles = useStyles();
  const button = (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[layout.centered, styles.target]}
    >
      <View
        style={[layout.centered, styles.circle, styles[variant], isSelected && styles.selected]}
      >
        {icon && <Icon name={icon} size={22} color={isSelected ? 'onPrimary' : 'onControl'} />}
        {children}
      </View>
    </Touchable>
  );
  // A disabled button is translucent, so an opaque disc keeps the map from showing through it.
  const hasBacking = variant === 'floating' && isDisabled !== undefined;
  return hasBacking ? <View style={styles.backing}>{button}</View> : button;
}

const useStyles = createThemedStyles(colors => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  circle: { borderRadius: RADIUS.round },
  backing: { width: MIN_TOUCH_SIZE, borderRadius: RADIUS.round, backgroundColor: colors.control },
  floating: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.2)',
  },
  header: {
    width: HEADER_CIRCLE_SIZE,
    height: HEADER_CIRCLE_SIZE,
    backgroundColor: colors.headerControl,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
