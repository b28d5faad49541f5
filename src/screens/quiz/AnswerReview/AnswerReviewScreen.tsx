import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { questionCatalog } from '../../../catalog/questions';
import { LanguageScope } from '../../../components/common/LanguageScope';
import { Pill } from '../../../components/common/Pill';
import { Screen } from '../../../components/common/Screen';
import { ScreenList } from '../../../components/common/ScreenList';
import { useMountedRange } from '../../../components/common/useMountedRange';
import { AnswerOptions } from '../../../components/quiz/AnswerOptions';
import type { Quiz, QuizItem } from '../../../domain/quiz/quiz';
import { useQuestionLanguages } from '../../../hooks/useQuestionLanguages';
import { useTranslation } from '../../../i18n/useTranslation';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { QuestionExplanation } from '../../shared/QuestionExplanation';
import { QuestionPrompt } from '../../shared/QuestionView';
import { QuizLoader } from '../shared/QuizLoader';
import { useQuizTitle } from '../shared/useQuizTitle';

type AnswerFilter = 'wrong' | 'all';

/** A third of a short answer, with its share of the frame. */
const ROW_HEIGHT = 170;
/** These are added a window at a time, or the list would mount a second batch before its first frame. */
const OPENING_ROW_COUNT = 10;

function PromptRow({ quiz, item }: { quiz: Quiz; item: QuizItem }) {
  const { t } = useTranslation('quiz');
  const { questionLanguage } = useQuestionLanguages();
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
      <LanguageScope language={questionLanguage} style={[layout.column, styles.prompt]}>
        <QuestionPrompt question={questionCatalog.getById(item.questionId)} />
      </LanguageScope>
    </View>
  );
}

function OptionsRow({ item: { questionId, optionOrder, answer } }: { item: QuizItem }) {
  const { questionLanguage } = useQuestionLanguages();
  const { options, correctIndex } = questionCatalog.getById(questionId);
  return (
    <LanguageScope language={questionLanguage}>
      <AnswerOptions
        options={options}
        optionOrder={optionOrder}
        choice={answer?.choice ?? null}
        correctIndexes={[correctIndex]}
      />
    </LanguageScope>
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

function RowList({ rows }: { rows: readonly { key: string; element: ReactElement }[] }) {
  const { endIndex } = useMountedRange({
    blockCount: OPENING_ROW_COUNT,
    initialIndex: 0,
    blockHeight: ROW_HEIGHT,
  });
  return (
    <ScreenList
      data={endIndex < OPENING_ROW_COUNT ? rows.slice(0, endIndex) : rows}
      renderItem={({ item }) => item.element}
      initialNumToRender={endIndex}
      maxToRenderPerBatch={3}
    />
  );
}

function AnswerList({ quiz, filter }: { quiz: Quiz; filter: AnswerFilter }) {
  const { t } = useTranslation('quiz');
  const subtitle = useQuizTitle(quiz.config);
  const rows = quiz.items
    .filter(item => filter === 'all' || !item.answer?.isCorrect)
    .flatMap(item => [
      { key: `prompt-${item.questionId}`, element: <PromptRow quiz={quiz} item={item} /> },
      { key: `options-${item.questionId}`, element: <OptionsRow item={item} /> },
      { key: `explanation-${item.questionId}`, element: <ExplanationRow item={item} /> },
    ]);
  return (
    <Screen title={t(`review.${filter}`)} subtitle={subtitle} isScrollable={false}>
      <RowList rows={rows} />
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
  prompt: { paddingBottom: SPACING.xs },
  explanation: { paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
});
