import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { getCurrentItem, isAtLastItem, type Quiz } from '../../../domain/quiz/quiz';
import { useAppDispatch } from '../../../hooks/useStore';
import { finishQuiz } from '../../../store/quiz/finishQuiz';
import { goToQuestion, toggleQuestionFlag } from '../../../store/quiz/playQuiz';
import { layout } from '../../../styles/layout';
import { AnswerSheet } from './AnswerSheet';

/** The controls of an exam in which the candidate can flag a question and return to it. */
export function ExamControls({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quiz');
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { isFlagged } = getCurrentItem(quiz);

  function showQuestion(index: number) {
    setIsSheetVisible(false);
    dispatch(goToQuestion(quiz.id, index));
  }

  function submitExam() {
    setIsSheetVisible(false);
    dispatch(finishQuiz(quiz.id));
  }

  return (
    <View style={layout.tightRow}>
      <IconButton
        icon="chevron-left"
        background="tint"
        label={t('previousQuestion')}
        isDisabled={quiz.currentIndex === 0}
        onPress={() => showQuestion(quiz.currentIndex - 1)}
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
        onPress={() => setIsSheetVisible(true)}
      />
      {isAtLastItem(quiz) ? (
        <Button label={t('finish')} onPress={() => setIsSheetVisible(true)} style={layout.fill} />
      ) : (
        <Button
          label={t('next')}
          onPress={() => showQuestion(quiz.currentIndex + 1)}
          style={layout.fill}
        />
      )}
      <AnswerSheet
        quiz={quiz}
        isVisible={isSheetVisible}
        onSelect={showQuestion}
        onSubmit={submitExam}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
