import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import type { Quiz } from '../../../domain/quiz/quiz';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { hasAllQuestions } from '../../../store/quiz/quizSelectors';

interface QuizLoaderProps {
  quizId: string;
  children(quiz: Quiz): ReactNode;
}

/** A finished quiz changes only in `isResultPending`, which no screen of that quiz shows. */
function areQuizzesEquivalent(quiz: Quiz | undefined, nextQuiz: Quiz | undefined): boolean {
  return quiz === nextQuiz || (Boolean(quiz?.finishedAtMs) && quiz?.items === nextQuiz?.items);
}

/**
 * Renders its children while the quiz and its questions exist. Another tab can reset or replace
 * the quiz, and an update can remove a question.
 */
export function QuizLoader({ quizId, children }: QuizLoaderProps) {
  const { t } = useTranslation(['quiz', 'shell']);
  const quiz = useAppSelector(state => state.quizzes[quizId], areQuizzesEquivalent);
  if (quiz && hasAllQuestions(quiz)) return children(quiz);
  return (
    <Screen title={t('shell:tab.QuizTab')}>
      <EmptyState icon="restart" title={t('missingTitle')} message={t('missingMessage')} />
    </Screen>
  );
}
