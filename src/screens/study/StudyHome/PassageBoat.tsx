import { Animated } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTransitionValue } from '../../../components/common/useTransitionValue';
import type { Point } from '../../../components/diagrams/polarGeometry';
import { useLanguage } from '../../../i18n/useLanguage';
import { layout } from '../../../styles/layout';
import { RADIUS } from '../../../styles/metrics';
import { createThemedStyles, useTheme } from '../../../styles/theme';

const BOAT_SIZE = 54;
const MOVE_DURATION_MS = 900;

/** Marks the next step, and moves there when that changes. */
export function PassageBoat({ x, y }: Point) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isRtl } = useLanguage();
  const translateX = useTransitionValue(x, MOVE_DURATION_MS);
  const translateY = useTransitionValue(y, MOVE_DURATION_MS);
  return (
    <Animated.View
      style={[
        layout.centered,
        styles.boat,
        { transform: [{ translateX }, { translateY }, { scaleX: isRtl ? -1 : 1 }] },
      ]}
    >
      <Svg width={40} height={40} viewBox="-20 -21 40 40">
        <Path d="M-10 2V-4H-7V-10H-3V-7H0V-16H1.5V-7H6L9 2Z" fill={colors.text} />
        <Path d="M-2 -5h2.5v2.5H-2zM2 -5h2.5v2.5H2z" fill={colors.raised} />
        <Path d="M-16 2H7L17 -2L11 10H-13ZM1.5 -16L8 -14L1.5 -12Z" fill={colors.accent} />
        <Path
          d="M-15 12q2.5 -3 5 0t5 0t5 0t5 0t5 0t5 0"
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  boat: {
    position: 'absolute',
    top: -BOAT_SIZE / 2,
    left: -BOAT_SIZE / 2,
    width: BOAT_SIZE,
    height: BOAT_SIZE,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
  },
}));
