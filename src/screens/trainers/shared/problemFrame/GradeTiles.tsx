import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import { VerdictMark } from '../../../../components/quiz/VerdictMark';
import { gradeAnswer } from '../../../../domain/problems/gradeProblem';
import type { Answer, AnswerValues } from '../../../../domain/problems/problem';
import { UNKNOWN_VALUE } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { useProblemText } from './useProblemText';

const MIN_TILE_WIDTH = 136;

interface GradeTilesProps<Name extends string> {
  answers: readonly Answer<Name>[];
  values: AnswerValues<Name>;
  getLabel(name: Name): string;
}

/** Each of the cadet's answers with its verdict, above the right answer and its tolerance. */
export function GradeTiles<Name extends string>({
  answers,
  values,
  getLabel,
}: GradeTilesProps<Name>) {
  const styles = useStyles();
  const { t } = useTranslation('problems');
  const { formatAnswer, formatExpected } = useProblemText();
  const flexBasis = MIN_TILE_WIDTH * useTextScale();
  return (
    <View style={styles.tiles}>
      {answers.map(answer => {
        const value = values[answer.name];
        const verdict = gradeAnswer(answer, value);
        const label = getLabel(answer.name);
        const valueText = value === undefined ? UNKNOWN_VALUE : formatAnswer(value, answer.format);
        const expectedText = t('expected', { value: formatExpected(answer) });
        return (
          <View
            key={answer.name}
            accessible
            aria-label={`${label}: ${valueText}. ${t(`verdict.${verdict}`)}. ${expectedText}`}
            style={[styles.tile, { flexBasis }]}
          >
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
            <View style={[layout.tightRow, styles.box, styles[verdict]]}>
              {verdict === 'unanswered' ? (
                <AppText variant="caption" color="muted" style={layout.fill}>
                  {t('verdict.unanswered')}
                </AppText>
              ) : (
                <AppText variant="heading" style={layout.fill}>
                  {valueText}
                </AppText>
              )}
              <VerdictMark verdict={verdict} size={24} />
            </View>
            <AppText variant="micro" color={verdict === 'correct' ? 'muted' : 'text'}>
              {expectedText}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: 2 },
  box: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  correct: { borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  unanswered: { borderColor: colors.border, backgroundColor: colors.card },
}));
