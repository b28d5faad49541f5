import { StyleSheet, View } from 'react-native';
import type { Verdict } from '../../domain/quiz/verdict';
import { layout } from '../../styles/layout';
import { RADIUS } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';

/** Keeps a pale disc visible on a tile of the same tint. */
const OUTLINE_WIDTH = 1.5;
const APPEARANCES = {
  correct: { icon: 'check-bold', color: 'success', tint: 'successTint' },
  wrong: { icon: 'close-thick', color: 'danger', tint: 'dangerTint' },
  unanswered: { icon: 'minus-thick', color: 'warning', tint: 'warningTint' },
} as const;

interface VerdictMarkProps {
  verdict: Verdict;
  size: number;
  /** Draws the icon in the verdict's colour on a pale disc, for a ground of that colour. */
  isInverted?: boolean;
}

/** Only a correct answer has a solid disc, so the verdicts differ without colour too. */
export function VerdictMark({ verdict, size, isInverted }: VerdictMarkProps) {
  const { colors } = useTheme();
  const { icon, color, tint } = APPEARANCES[verdict];
  const isSolid = verdict === 'correct' && !isInverted;
  return (
    <View
      style={[
        layout.centered,
        styles.disc,
        { width: size, height: size, backgroundColor: colors[isSolid ? color : tint] },
        !isInverted && { borderWidth: OUTLINE_WIDTH, borderColor: colors[color] },
      ]}
    >
      <Icon name={icon} size={size * 0.62} color={isSolid ? 'onPrimary' : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round },
});
