import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ProgressRing } from '../../../components/common/ProgressRing';
import { computeAccuracy, TARGET_ACCURACY, type Score } from '../../../domain/progress/score';
import { formatPercent } from '../../../domain/text/formatNumbers';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

interface ScorePanelProps {
  score: Score;
  title: string;
  message: string;
}

export function ScorePanel({ score, title, message }: ScorePanelProps) {
  const styles = useStyles();
  const accuracy = computeAccuracy(score);
  const fraction = accuracy ?? 0;
  return (
    <View style={[layout.wrappedRow, styles.panel]}>
      <ProgressRing
        size={88}
        fraction={fraction}
        color={fraction >= TARGET_ACCURACY ? 'headerHighlight' : 'accent'}
        trackColor="headerPanel"
      >
        <AppText variant="heading" color="onSlate" isCompact>
          {formatPercent(accuracy)}
        </AppText>
      </ProgressRing>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" color="onSlate">
          {title}
        </AppText>
        <AppText variant="caption" color="onSlateMuted">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.slate,
  },
  text: { flex: 1, minWidth: 140 },
}));
