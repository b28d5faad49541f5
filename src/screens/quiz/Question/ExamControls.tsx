import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { getCurrentItem, isAtLastItem, type Quiz } from '../../../domain/quiz/quiz';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { toggleQuestionFlag } from '../../../store/quiz/playQuiz';
import { layout } from '../../../styles/layout';

interface ExamControlsProps {
  quiz: Quiz;
  onSelect(index: number): void;
  onOpenSheet(): void;
}

/** The controls of an exam in which the candidate can flag a question and return to it. */
export function ExamControls({ quiz, onSelect, onOpenSheet }: ExamControlsProps) {
  const { t } = useTranslation('quiz');
  const dispatch = useAppDispatch();
  const { isFlagged } = getCurrentItem(quiz);

  return (
    <View style={layout.tightRow}>
      <IconButton
        icon="chevron-left"
        background="tint"
        label={t('previousQuestion')}
        isDisabled={quiz.currentIndex === 0}
        onPress={() => onSelect(quiz.currentIndex - 1)}
      />
      <IconButton
        icon={isFlagged ? 'flag' : 'flag-outline'}
        color={isFlagged ? 'warning' : 'primary'}
        background={isFlagged ? 'warningTint' : 'tint'}
        label={t(isFlagged ? 'removeFlag' : 'addFlag')}
        onPress={() => dispatch(toggleQuestionFlag(quiz.id))}
      />
      <IconButton
        icon="view-grid-outline"
        background="tint"
        label={t('answerSheet')}
        onPress={onOpenSheet}
      />
      {isAtLastItem(quiz) ? (
        <Button label={t('finish')} onPress={onOpenSheet} style={layout.fill} />
      ) : (
        <Button
          label={t('next')}
          onPress={() => onSelect(quiz.currentIndex + 1)}
          style={layout.fill}
        />
      )}
    </View>
  );
}
