import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChallengeEvent } from '../../../../../protocol/challengeEvents';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { getItemAt } from '../../../../domain/arrays';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';

const MAX_BAR_HEIGHT = 64;

interface AnswerSpreadProps {
  outcome: ChallengeEvent<'leaderboard'>;
  optionOrder: readonly number[];
}

/** A bar chart of the class's choices, lettered like the options above it. */
export function AnswerSpread({
  outcome: { choiceCounts, correctIndex },
  optionOrder,
}: AnswerSpreadProps) {
  const styles = useStyles();
  const { t } = useTranslation(['challenge', 'quiz']);
  const letters = t('quiz:optionLetters').split(' ');
  const maxChoiceCount = Math.max(1, ...choiceCounts);
  return (
    <Card style={layout.tightColumn}>
      <AppText role="heading" variant="subheading">
        {t('spread')}
      </AppText>
      <View style={styles.chart}>
        {optionOrder.map((optionIndex, shownIndex) => {
          const letter = getItemAt(letters, shownIndex);
          const choiceCount = getItemAt(choiceCounts, optionIndex);
          const isCorrect = optionIndex === correctIndex;
          const color = isCorrect ? 'success' : 'muted';
          const height = (MAX_BAR_HEIGHT * choiceCount) / maxChoiceCount;
          return (
            <View
              key={optionIndex}
              accessible
              role="img"
              aria-label={t(isCorrect ? 'spreadCorrectOption' : 'spreadOption', {
                letter,
                choiceCount,
              })}
              style={layout.fill}
            >
              <AppText variant="subheading" color={color} isCentered isCompact>
                {choiceCount}
              </AppText>
              <View style={[styles.bar, isCorrect && styles.correctBar, { height }]} />
              <View style={[layout.centered, styles.letter]}>
                <AppText variant="label" color={color} isCompact>
                  {letter}
                </AppText>
                {isCorrect && <Icon name="check-circle" size={16} color={color} />}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.lg },
  bar: { minHeight: 3, borderRadius: 6, backgroundColor: colors.track },
  correctBar: { backgroundColor: colors.success },
  letter: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
}));
