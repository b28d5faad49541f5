import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Touchable } from '../../../../components/common/Touchable';
import { useTextScale } from '../../../../components/common/useTextScale';
import { usePane } from '../../../../components/frame/pane';
import { VerdictMark } from '../../../../components/quiz/VerdictMark';
import type { ProblemGrade } from '../../../../domain/problems/gradeProblem';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../styles/metrics';
import { createThemedStyles } from '../../../../styles/theme';
import { MAX_COMPACT_TEXT_SCALE } from '../../../../styles/typography';

const MARK_SIZE = 20;
/** The mean for a name, in points. */
const CHARACTER_WIDTH = 6.4;
const MIN_STEP_WIDTH = 36;
const ROW_INSET = SPACING.lg + SPACING.xs;

interface StepRowProps {
  names: readonly string[];
  verdicts: ProblemGrade['stepVerdicts'];
  selectedIndex: number;
  onSelect(index: number): void;
}

/** The steps and their verdicts on one line. Numbers replace the names where those do not fit. */
export function StepRow({ names, verdicts, selectedIndex, onSelect }: StepRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('problems');
  const characterWidth = CHARACTER_WIDTH * Math.min(useTextScale(), MAX_COMPACT_TEXT_SCALE);
  const namedWidth = names.reduce(
    (sum, name) => sum + Math.max(name.length * characterWidth + SPACING.xs, MIN_STEP_WIDTH),
    0,
  );
  const hasNames = namedWidth <= usePane().width - 2 * ROW_INSET;
  return (
    <View role="radiogroup" aria-label={t('steps')} style={styles.steps}>
      {names.map((name, index) => {
        const verdict = verdicts[index];
        const isSelected = index === selectedIndex;
        const label = t('stepTitle', { position: index + 1, title: name });
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={isSelected}
            aria-label={verdict ? `${label}. ${t(`verdict.${verdict}`)}` : label}
            onPress={() => onSelect(index)}
            style={[styles.step, isSelected && styles.selectedStep]}
          >
            {verdict === 'correct' || verdict === 'wrong' ? (
              <VerdictMark verdict={verdict} size={MARK_SIZE} />
            ) : (
              <View style={styles.emptyMark} />
            )}
            <AppText
              variant="micro"
              weight={isSelected ? 'semibold' : 'regular'}
              color={verdict === 'wrong' ? 'danger' : 'text'}
              isCompact
              numberOfLines={1}
            >
              {hasNames ? name : index + 1}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: {
    flexDirection: 'row',
    marginHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    minWidth: MIN_STEP_WIDTH,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.sm,
    paddingBottom: 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedStep: { borderColor: colors.primary },
  emptyMark: {
    width: MARK_SIZE - 2 * SPACING.xs,
    height: MARK_SIZE - 2 * SPACING.xs,
    margin: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.muted,
  },
}));
