import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { questionCatalog } from '../../../catalog/questions';
import { Pill } from '../../../components/common/Pill';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import type { Quiz, QuizItem } from '../../../domain/quiz/quiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { QuestionExplanation } from '../../shared/QuestionExplanation';
import { QuestionView } from '../../shared/QuestionView';
import { QuizLoader } from '../shared/QuizLoader';
import { useQuizTitle } from '../shared/useQuizTitle';

type AnswerFilter = 'wrong' | 'all';

/** An answer has two rows, which nearly fill a phone's screen. The window is in list heights. */
const VIRTUALIZATION = { initialNumToRender: 3, maxToRenderPerBatch: 1, windowSize: 5 };

function QuestionRow({ quiz, item }: { quiz: Quiz; item: QuizItem }) {
  const { t } = useTranslation('quiz');
  const question = questionCatalog.getById(item.questionId);
  return (
    <View style={layout.column}>
      <View style={layout.wrappedRow}>
        <Pill
          label={t('questionPosition', {
            position: quiz.items.indexOf(item) + 1,
            totalCount: quiz.items.length,
          })}
        />
        <Pill tone="neutral" label={t(`category.${item.category}`)} />
      </View>
      <QuestionView
        question={question}
        optionOrder={item.optionOrder}
        choice={item.answer?.choice ?? null}
        correctIndexes={[question.correctIndex]}
      />
    </View>
  );
}

function ExplanationRow({ item: { questionId, answer } }: { item: QuizItem }) {
  return (
    <View style={styles.explanation}>
      <QuestionExplanation
        question={questionCatalog.getById(questionId)}
        choice={answer?.choice ?? null}
      />
    </View>
  );
}

function AnswerList({ quiz, filter }: { quiz: Quiz; filter: AnswerFilter }) {
  const { t } = useTranslation('quiz');
  const rows = quiz.items
    .filter(item => filter === 'all' || !item.answer?.isCorrect)
    .flatMap(item => [
      { key: `question-${item.questionId}`, element: <QuestionRow quiz={quiz} item={item} /> },
      { key: `explanation-${item.questionId}`, element: <ExplanationRow item={item} /> },
    ]);
  return (
    <Screen title={t(`review.${filter}`)} subtitle={useQuizTitle(quiz.config)} isScrollable={false}>
      <ScreenList data={rows} renderItem={({ item }) => item.element} {...VIRTUALIZATION} />
    </Screen>
  );
}

export function AnswerReviewScreen({
  route,
}: StaticScreenProps<{ quizId: string; filter: AnswerFilter }>) {
  return (
    <QuizLoader quizId={route.params.quizId}>
      {quiz => <AnswerList quiz={quiz} filter={route.params.filter} />}
    </QuizLoader>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
