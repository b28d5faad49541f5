import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Section } from '../../../components/common/Section';
import { VerdictMark } from '../../../components/quiz/VerdictMark';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

/** Each character of `answer`, marked against the one at its index in `group`. */
export function TypedGroup({ answer, group }: { answer: string; group: string }) {
  const styles = useStyles();
  const { t } = useTranslation(['morse', 'problems']);
  return (
    <Section title={t('drill.typed')}>
      <LeftToRight style={layout.tightRow}>
        {[...answer].map((character, index) => {
          const verdict = character === group[index] ? 'correct' : 'wrong';
          return (
            <View
              key={index}
              accessible
              aria-label={`${character}: ${t(`problems:verdict.${verdict}`)}`}
              style={[styles.cell, styles[verdict]]}
            >
              <AppText variant="title">{character}</AppText>
              <VerdictMark verdict={verdict} size={20} />
            </View>
          );
        })}
      </LeftToRight>
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  correct: { borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
