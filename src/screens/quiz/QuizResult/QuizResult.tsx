import { useTranslation } from 'react-i18next';
import { examFormatCatalog } from '../../../catalog/questions';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { findWeakestScore } from '../../../domain/progress/score';
import type { Quiz } from '../../../domain/quiz/quiz';
import { gradeExam, scoreCategories, scoreItems } from '../../../domain/quiz/scoreQuiz';
import { MINUTE_MS } from '../../../domain/time';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStartQuiz } from '../../../hooks/useStartQuiz';
import { useQuizTitle } from '../shared/useQuizTitle';
import { ScoreBreakdown } from './ScoreBreakdown';
import { ScoreSummary } from './ScoreSummary';

export function QuizResult({ quiz }: { quiz: Quiz }) {
  const { config, items, startedAtMs, finishedAtMs } = quiz;
  const { t } = useTranslation('quiz');
  const navigation = useAppNavigation();
  const startQuiz = useStartQuiz();

  const score = scoreItems(items);
  const wrongCount = score.totalCount - score.correctCount;
  const categoryScores = scoreCategories(items);
  const weakestCategory = findWeakestScore(categoryScores)?.category;
  const examResult =
    config.mode === 'exam'
      ? gradeExam(items, examFormatCatalog.getById(config.formatId))
      : undefined;
  const minutes = Math.ceil(((finishedAtMs ?? startedAtMs) - startedAtMs) / MINUTE_MS);

  return (
    <Screen
      title={useQuizTitle(config)}
      subtitle={examResult ? t('finishedIn', { count: Math.max(1, minutes) }) : t('results')}
      footer={
        weakestCategory ? (
          <>
            <Button
              label={t('reviewWrong', { count: wrongCount })}
              onPress={() => navigation.navigate('AnswerReview', { quizId: quiz.id })}
            />
            <Button
              variant="outline"
              label={t('drillCategory', {
                category: t(`category.${weakestCategory}`).toLowerCase(),
              })}
              onPress={() => startQuiz({ mode: 'category', category: weakestCategory })}
            />
          </>
        ) : (
          <Button label={t('tryAnother')} onPress={() => startQuiz(config)} />
        )
      }
    >
      <ScoreSummary score={score} examResult={examResult} />
      <ScoreBreakdown categoryScores={categoryScores} sectionResults={examResult?.sections ?? []} />
    </Screen>
  );
}
