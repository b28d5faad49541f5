import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { Touchable } from '../../../../components/common/Touchable';
import { VerdictMark } from '../../../../components/quiz/VerdictMark';
import { getItemAt } from '../../../../domain/arrays';
import type { ProblemGrade } from '../../../../domain/problems/gradeProblem';
import type { Equation } from '../../../../domain/problems/problem';
import { layout } from '../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { useProblemText } from './useProblemText';
import type { SolutionPlayback } from './useSolutionPlayback';

const MARK_SIZE = 18;

interface StepText {
  /** One word, for the row of steps. */
  name: string;
  title: string;
  working: string;
  equations?: readonly Equation[];
}

function EquationRow({ equation: [operand, operation, result] }: { equation: Equation }) {
  const styles = useStyles();
  const resultText = useProblemText().formatPhrase(result);
  const variant = `${operand}${operation}${resultText}`.length > 24 ? 'label' : 'heading';
  return (
    <LeftToRight accessible style={styles.equation}>
      <AppText variant={variant} weight="regular">
        {operand}
      </AppText>
      <AppText variant={variant} color="warning" style={styles.operation}>
        {operation}
      </AppText>
      <View style={layout.tightRow}>
        <AppText variant={variant} weight="regular">
          =
        </AppText>
        <AppText variant={variant} color="primary">
          {resultText}
        </AppText>
      </View>
    </LeftToRight>
  );
}

interface WorkedSolutionProps {
  steps: readonly StepText[];
  grade: ProblemGrade;
  playback: SolutionPlayback;
  /** Shown at the end of the selected step. */
  children?: ReactNode;
}

/** A row of the steps with their verdicts, above the working of the selected one. */
export function WorkedSolution({
  steps,
  grade: { stepVerdicts, mistake },
  playback: { selectedIndex, selectStep },
  children,
}: WorkedSolutionProps) {
  const styles = useStyles();
  const { t } = useTranslation(['problems', 'problemMistakes']);
  const { title, working, equations = [] } = getItemAt(steps, selectedIndex);
  return (
    <View style={styles.card}>
      <View role="radiogroup" aria-label={t('steps')} style={styles.steps}>
        {steps.map(({ name }, index) => {
          const verdict = stepVerdicts[index];
          const isSelected = index === selectedIndex;
          const label = t('stepTitle', { position: index + 1, title: name });
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isSelected}
              aria-label={verdict ? `${label}. ${t(`verdict.${verdict}`)}` : label}
              onPress={() => selectStep(index)}
              style={[styles.step, isSelected && styles.selectedStep]}
            >
              {verdict === 'correct' || verdict === 'wrong' ? (
                <VerdictMark verdict={verdict} size={MARK_SIZE} />
              ) : (
                <View style={styles.emptyMark} />
              )}
              <AppText
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                color={verdict === 'wrong' ? 'danger' : 'text'}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View aria-live="polite" style={styles.working}>
        <AppText role="heading" variant="subheading">
          {t('stepTitle', { position: selectedIndex + 1, title })}
        </AppText>
        {mistake?.stepIndex === selectedIndex && (
          <AppText variant="label" color="danger">
            {t(`problemMistakes:${mistake.id}`)}
          </AppText>
        )}
        <AppText variant="label" weight="regular" color="muted">
          {working}
        </AppText>
        {equations.map((equation, index) => (
          <EquationRow key={index} equation={equation} />
        ))}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.card },
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  step: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedStep: { borderColor: colors.primary },
  emptyMark: {
    width: 10,
    height: 10,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.muted,
  },
  working: { gap: SPACING.xs, padding: SPACING.md },
  equation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.page,
  },
  operation: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.warningTint,
  },
}));
