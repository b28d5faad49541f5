import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const SHAKE_STEP_MS = 55;

interface OptionChipProps {
  label: string;
  isCorrect: boolean;
  isRejected: boolean;
  /** A placed chip leaves an empty slot, so that the others do not move. */
  isPlaced: boolean;
  onPress(): void;
}

export function OptionChip({ label, isCorrect, isRejected, isPlaced, onPress }: OptionChipProps) {
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  function pressChip() {
    if (!isCorrect) {
      offsetX.set(
        withSequence(...SHAKE_OFFSETS.map(x => withTiming(x, { duration: SHAKE_STEP_MS }))),
      );
    }
    onPress();
  }

  return (
    <Animated.View aria-hidden={isPlaced} style={[layout.grow, shakeStyle]}>
      <Touchable
        aria-label={label}
        disabled={isPlaced}
        onPress={pressChip}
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
      </Touchable>
    </Animated.View>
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
