import { useEffect, useState } from 'react';
import { examFormatCatalog, questionCatalog } from '../../../catalog/questions';
import { Button } from '../../../components/common/Button';
import { getItemAt } from '../../../domain/arrays';
import { getCurrentItem, getItemVerdict, isAtLastItem, type Quiz } from '../../../domain/quiz/quiz';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { finishQuiz } from '../../../store/quiz/finishQuiz';
import { answerQuestion, goToQuestion } from '../../../store/quiz/playQuiz';
import { AnswerVerdict } from '../../shared/questionFrame/AnswerVerdict';
import { QuestionFrame } from '../../shared/questionFrame/QuestionFrame';
import { useQuizTitle } from '../shared/useQuizTitle';
import { AnswerSheet } from './AnswerSheet';
import { ExamControls } from './ExamControls';
import { QuizProgress } from './QuizProgress';

export function QuizPlayer({ quiz }: { quiz: Quiz }) {
  const { id: quizId, config, items, currentIndex, finishedAtMs } = quiz;
  const { t } = useTranslation('quiz');
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isActive = useIsScreenActive();
  const title = useQuizTitle(config);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const { questionId, optionOrder, answer } = getCurrentItem(quiz);
  const question = questionCatalog.getById(questionId);
  const isExam = config.mode === 'exam';
  const canGoBack = isExam && examFormatCatalog.getById(config.formatId).canGoBack;
  const isRevealed = answer !== null && !isExam;

  useEffect(() => {
    if (finishedAtMs !== null && isActive) navigation.replace('QuizResult', { quizId });
  }, [finishedAtMs, isActive, navigation, quizId]);

  function chooseOption(choice: number) {
    const acceptedAnswer = dispatch(answerQuestion(quizId, choice));
    if (isExam) haptics.playFeedback('selection');
    else haptics.playFeedback(acceptedAnswer?.isCorrect ? 'success' : 'error');
  }

  function showQuestion(index: number) {
    setIsSheetVisible(false);
    dispatch(goToQuestion(quizId, index));
  }

  function submitQuiz() {
    setIsSheetVisible(false);
    dispatch(finishQuiz(quizId));
  }

  function renderFooter() {
    if (canGoBack) {
      return (
        <ExamControls
          quiz={quiz}
          onSelect={showQuestion}
          onOpenSheet={() => setIsSheetVisible(true)}
        />
      );
    }
    const action = isAtLastItem(quiz)
      ? { label: t('seeResults'), onPress: submitQuiz }
      : { label: t('nextQuestion'), onPress: () => showQuestion(currentIndex + 1) };
    if (isExam) return <Button {...action} isDisabled={answer === null} />;
    return (
      isRevealed && (
        <AnswerVerdict
          verdicts={items.slice(0, currentIndex + 1).map(getItemVerdict)}
          correctOption={
            answer.isCorrect ? undefined : getItemAt(question.options, question.correctIndex)
          }
          explanation={question}
          action={action}
        />
      )
    );
  }

  return (
    <>
      <QuestionFrame
        key={questionId}
        title={title}
        status={<QuizProgress quiz={quiz} />}
        question={question}
        optionOrder={optionOrder}
        choice={answer?.choice ?? null}
        correctIndexes={isRevealed ? [question.correctIndex] : undefined}
        onChoose={isRevealed ? undefined : chooseOption}
        footer={renderFooter()}
        isFooterEdgeToEdge={isRevealed}
      />
      {canGoBack && (
        <AnswerSheet
          quiz={quiz}
          isVisible={isSheetVisible}
          onSelect={showQuestion}
          onSubmit={submitQuiz}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
