import { useLayoutEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Touchable } from '../../../components/common/Touchable';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const EDGE_ON_DEG = -90;
const FLIP_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

interface FlipCardProps {
  isFlipped: boolean;
  onFlip(): void;
  /** The side in view. */
  children: ReactNode;
}

function CardSide({ isFlipped, onFlip, children }: FlipCardProps) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const rotationDeg = useSharedValue(isFlipped && !isMotionReduced ? EDGE_ON_DEG : 0);
  useLayoutEffect(() => rotationDeg.set(withTiming(0, FLIP_TIMING)), [rotationDeg]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1200 }, { rotateY: `${rotationDeg.get()}deg` }],
  }));
  return (
    <Animated.View style={[styles.card, isFlipped && styles.flipped, rotationStyle]}>
      {/* Not one accessibility element, so that a screen reader reaches the figure's controls. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={onFlip}
        style={styles.content}
      >
        {children}
      </Touchable>
    </Animated.View>
  );
}

/** A card that turns over when tapped. Pair it with a button that also calls `onFlip`. */
export function FlipCard(props: FlipCardProps) {
  return <CardSide key={String(props.isFlipped)} {...props} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  flipped: { borderColor: colors.primary, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
}));
