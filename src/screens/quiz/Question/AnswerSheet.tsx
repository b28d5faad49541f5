import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { Touchable } from '../../../components/common/Touchable';
import { useIsTextLarge } from '../../../components/common/useTextScale';
import { useWindowClass } from '../../../components/frame/pane';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import { countAnswers, type Quiz } from '../../../domain/quiz/quiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';

const MIN_TEN_COLUMN_WIDTH = 600;

interface AnswerSheetProps {
  quiz: Quiz;
  isVisible: boolean;
  onSelect(index: number): void;
  onSubmit(): void;
  onClose(): void;
}

function QuestionGrid({ quiz, onSelect }: Pick<AnswerSheetProps, 'quiz' | 'onSelect'>) {
  const styles = useStyles();
  const { t } = useTranslation('quiz');
  // Five or ten to a row, so that a number is found by its column.
  const cellWidth = useWindowDimensions().width >= MIN_TEN_COLUMN_WIDTH ? '9.2%' : '18.2%';
  return (
    <View style={[layout.wrappedRow, styles.grid]}>
      {quiz.items.map(({ questionId, answer, isFlagged }, index) => {
        const label = t(answer ? 'cell.answered' : 'cell.unanswered', { position: index + 1 });
        return (
          <Touchable
            key={questionId}
            aria-label={isFlagged ? t('cell.flagged', { label }) : label}
            onPress={() => onSelect(index)}
            style={[
              layout.centered,
              styles.cell,
              { width: cellWidth },
              answer && styles.answered,
              index === quiz.currentIndex && styles.current,
            ]}
          >
            <AppText variant="label" color={answer ? 'onPrimary' : 'muted'} isCompact>
              {index + 1}
            </AppText>
            {isFlagged && (
              <View style={styles.flag}>
                <Icon name="flag" size={12} color="warning" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

/** Every question of an exam with its state, and the button that ends the exam. */
export function AnswerSheet({ quiz, isVisible, onSelect, onSubmit, onClose }: AnswerSheetProps) {
  const { t } = useTranslation('quiz');
  const { isShort } = useWindowClass();
  const isTextLarge = useIsTextLarge();
  const unansweredCount = quiz.items.length - countAnswers(quiz);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('answerSheet')}
      onClose={onClose}
      footer={
        <>
          {unansweredCount > 0 && (
            <Notice
              tone="warning"
              title={t('unansweredCount', { count: unansweredCount })}
              message={isShort || isTextLarge ? undefined : t('unansweredWarning')}
            />
          )}
          <Button
            label={t('submitExam')}
            variant={unansweredCount > 0 ? 'outline' : 'filled'}
            onPress={onSubmit}
          />
        </>
      }
    >
      <QuestionGrid quiz={quiz} onSelect={onSelect} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { justifyContent: 'space-between', columnGap: 0 },
  cell: {
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  answered: { backgroundColor: colors.primary },
  current: { borderWidth: 2, borderColor: colors.accent },
  flag: {
    position: 'absolute',
    top: 2,
    end: 2,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warningTint,
  },
}));
