import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface ScoreBarProps {
  label: string;
  valueText: string;
  fraction: number;
  meetsTarget: boolean;
  caption?: string;
}

export function ScoreBar({ label, valueText, fraction, meetsTarget, caption }: ScoreBarProps) {
  return (
    <View
      accessible
      aria-label={[`${label}: ${valueText}`, caption].filter(Boolean).join('. ')}
      style={styles.score}
    >
      <View style={layout.row}>
        <AppText style={layout.fill}>{label}</AppText>
        <AppText variant="subheading">{valueText}</AppText>
      </View>
      <ProgressBar fraction={fraction} color={meetsTarget ? 'success' : 'accent'} />
      {caption !== undefined && (
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  score: { gap: SPACING.xs },
});
