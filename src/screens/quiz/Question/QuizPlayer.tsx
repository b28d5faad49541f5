import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { examFormatCatalog, questionCatalog } from '../../../catalog/questions';
import { Screen } from '../../../components/common/Screen';
import { useIosAnnouncement } from '../../../components/common/useIosAnnouncement';
import { useIsMotionReduced } from '../../../components/common/useIsMotionReduced';
import { getCurrentItem, type Quiz } from '../../../domain/quiz/quiz';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../hooks/useStore';
import { answerQuestion } from '../../../store/quiz/playQuiz';
import { getVerdict, QuestionExplanation } from '../../shared/QuestionExplanation';
import { QuestionView } from '../../shared/QuestionView';
import { useQuizTitle } from '../shared/useQuizTitle';
import { ExamControls } from './ExamControls';
import { ForwardControls } from './ForwardControls';
import { QuizProgress } from './QuizProgress';

/** Keeps the options in view above an explanation that has been scrolled to. */
const EXPLANATION_OFFSET = 280;

export function QuizPlayer({ quiz }: { quiz: Quiz }) {
  const { id: quizId, config, currentIndex, finishedAtMs } = quiz;
  const { t } = useTranslation('quiz');
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isActive = useIsScreenActive();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);

  const { questionId, optionOrder, answer } = getCurrentItem(quiz);
  const question = questionCatalog.getById(questionId);
  const isExam = config.mode === 'exam';
  const canGoBack = isExam && examFormatCatalog.getById(config.formatId).canGoBack;
  const isRevealed = answer !== null && !isExam;

  useIosAnnouncement(
    isRevealed ? t(getVerdict({ question, choice: answer.choice }).key) : undefined,
  );

  useEffect(() => {
    if (finishedAtMs !== null && isActive) navigation.replace('QuizResult', { quizId });
  }, [finishedAtMs, isActive, navigation, quizId]);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [currentIndex]);

  function chooseOption(choice: number) {
    const acceptedAnswer = dispatch(answerQuestion(quizId, choice));
    if (isExam) haptics.playFeedback('selection');
    else haptics.playFeedback(acceptedAnswer?.isCorrect ? 'success' : 'error');
  }

  return (
    <Screen
      title={useQuizTitle(config)}
      subtitle={t('questionPosition', {
        position: currentIndex + 1,
        totalCount: quiz.items.length,
      })}
      headerContent={<QuizProgress quiz={quiz} />}
      scrollRef={scrollRef}
      footer={canGoBack ? <ExamControls quiz={quiz} /> : <ForwardControls quiz={quiz} />}
    >
      <QuestionView
        key={questionId}
        question={question}
        optionOrder={optionOrder}
        choice={answer?.choice ?? null}
        correctIndex={isRevealed ? question.correctIndex : undefined}
        onChoose={isRevealed ? undefined : chooseOption}
      />
      {isRevealed && (
        <View
          onLayout={({ nativeEvent }) =>
            scrollRef.current?.scrollTo({
              y: Math.max(0, nativeEvent.layout.y - EXPLANATION_OFFSET),
              animated: !isMotionReduced,
            })
          }
        >
          <QuestionExplanation question={question} choice={answer.choice} />
        </View>
      )}
    </Screen>
  );
}
