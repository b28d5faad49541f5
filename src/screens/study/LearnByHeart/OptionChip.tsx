import { Animated, View, type ViewProps } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { useTransitionValue } from '../../../components/common/useTransitionValue';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const SHAKE = { inputRange: [0, 0.3, 0.6, 0.8, 0.95, 1], outputRange: [0, -8, 8, -5, 5, 0] };
const SHAKE_DURATION_MS = 275;

/** Shakes once, when mounted. */
function ShakingView({ style, children }: ViewProps) {
  const translateX = useTransitionValue(1, SHAKE_DURATION_MS, 0).interpolate(SHAKE);
  return <Animated.View style={[style, { transform: [{ translateX }] }]}>{children}</Animated.View>;
}

interface OptionChipProps {
  label: string;
  isRejected: boolean;
  /** A placed chip leaves an empty slot, so that the others do not move. */
  isPlaced: boolean;
  onPress(): void;
}

export function OptionChip({ label, isRejected, isPlaced, onPress }: OptionChipProps) {
  const styles = useStyles();
  const Face = isRejected ? ShakingView : View;
  return (
    <Touchable
      aria-label={label}
      aria-hidden={isPlaced}
      disabled={isPlaced}
      onPress={onPress}
      style={layout.grow}
    >
      <Face
        style={[
          layout.centered,
          styles.chip,
          isRejected && styles.rejected,
          isPlaced && styles.placed,
        ]}
      >
        <AppText
          variant="label"
          color={isRejected ? 'danger' : 'text'}
          isCentered
          isCompact
          style={isPlaced && styles.hidden}
        >
          {label}
        </AppText>
      </Face>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minWidth: 72,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.raised,
  },
  rejected: {
    borderStyle: 'dashed',
    borderBottomWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  placed: { borderColor: colors.track, backgroundColor: colors.track },
  hidden: { opacity: 0 },
}));
