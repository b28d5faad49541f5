import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { questionCatalog } from '../../../catalog/questions';
import { Pill } from '../../../components/common/Pill';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import type { Quiz, QuizItem } from '../../../domain/quiz/quiz';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { QuestionExplanation } from '../../shared/QuestionExplanation';
import { QuestionView } from '../../shared/QuestionView';
import { QuizLoader } from '../shared/QuizLoader';
import { useQuizTitle } from '../shared/useQuizTitle';

type AnswerFilter = 'wrong' | 'all';

/** One answer nearly fills a phone's screen. The window is in list heights. */
const VIRTUALIZATION = { initialNumToRender: 2, maxToRenderPerBatch: 1, windowSize: 5 };

function ReviewedAnswer({ quiz, item }: { quiz: Quiz; item: QuizItem }) {
  const { t } = useTranslation('quiz');
  const question = questionCatalog.getById(item.questionId);
  const choice = item.answer?.choice ?? null;
  return (
    <View style={styles.item}>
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
        choice={choice}
        correctIndexes={[question.correctIndex]}
      />
      <QuestionExplanation question={question} choice={choice} />
    </View>
  );
}

function AnswerList({ quiz, filter }: { quiz: Quiz; filter: AnswerFilter }) {
  const { t } = useTranslation('quiz');
  return (
    <Screen title={t(`review.${filter}`)} subtitle={useQuizTitle(quiz.config)} isScrollable={false}>
      <ScreenList
        data={quiz.items.filter(item => filter === 'all' || !item.answer?.isCorrect)}
        keyExtractor={item => item.questionId}
        renderItem={({ item }) => <ReviewedAnswer quiz={quiz} item={item} />}
        {...VIRTUALIZATION}
      />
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
  item: { gap: SPACING.md, paddingBottom: SPACING.xl },
});
