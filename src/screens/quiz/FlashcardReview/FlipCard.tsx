import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { useTransitionValue } from '../../../components/common/useTransitionValue';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const FLIP_ROTATION = { inputRange: [0, 1], outputRange: ['-90deg', '0deg'] };
const FLIP_DURATION_MS = 280;

interface FlipCardProps {
  isFlipped: boolean;
  onFlip(): void;
  /** The side in view. */
  children: ReactNode;
}

function CardSide({ isFlipped, onFlip, children }: FlipCardProps) {
  const styles = useStyles();
  const progress = useTransitionValue(1, FLIP_DURATION_MS, isFlipped ? 0 : 1);
  const transform = [{ perspective: 1200 }, { rotateY: progress.interpolate(FLIP_ROTATION) }];
  return (
    <Animated.View style={[styles.card, isFlipped && styles.flipped, { transform }]}>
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
