import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Icon, type IconName } from '../../../../../components/common/Icon';
import { Touchable, type TouchableProps } from '../../../../../components/common/Touchable';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../../../styles/metrics';
import { useTheme } from '../../../../../styles/theme';

interface RoundControlProps extends Pick<TouchableProps, 'isRepeatable'> {
  icon: IconName;
  label: string;
  /** Replaces `label` for screen readers. */
  description?: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function RoundControl({
  icon,
  label,
  description = label,
  isPrimary,
  isRepeatable,
  onPress,
}: RoundControlProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={description}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View
        style={[
          layout.centered,
          styles.circle,
          { backgroundColor: isPrimary ? colors.primary : colors.tint },
        ]}
      >
        <Icon name={icon} color={isPrimary ? 'onPrimary' : 'primary'} />
      </View>
      <AppText variant="micro" weight="semibold" isCentered isCompact numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: 2 },
  circle: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.round },
});
