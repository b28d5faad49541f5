import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { getCurrentItem, isAtLastItem, type Quiz } from '../../../domain/quiz/quiz';
import { useAppDispatch } from '../../../hooks/useStore';
import { finishQuiz } from '../../../store/quiz/finishQuiz';
import { goToQuestion } from '../../../store/quiz/playQuiz';

/** The one button of a quiz in which each question is answered before the next. */
export function ForwardControls({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation('quiz');
  const dispatch = useAppDispatch();
  const isLast = isAtLastItem(quiz);
  return (
    <Button
      label={t(isLast ? 'seeResults' : 'nextQuestion')}
      isDisabled={getCurrentItem(quiz).answer === null}
      onPress={() =>
        dispatch(isLast ? finishQuiz(quiz.id) : goToQuestion(quiz.id, quiz.currentIndex + 1))
      }
    />
  );
}
