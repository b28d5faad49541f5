import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { LeftToRight } from '../../../../components/common/LeftToRight';
import { getItemAt } from '../../../../domain/arrays';
import type { ProblemGrade } from '../../../../domain/problems/gradeProblem';
import type { Equation } from '../../../../domain/problems/problem';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { StepRow } from './StepRow';
import { useProblemText } from './useProblemText';
import type { SolutionPlayback } from './useSolutionPlayback';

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
      <StepRow
        names={steps.map(step => step.name)}
        verdicts={stepVerdicts}
        selectedIndex={selectedIndex}
        onSelect={selectStep}
      />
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
