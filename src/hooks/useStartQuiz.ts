import type { QuizConfig } from '../domain/quiz/quiz';
import { startQuiz } from '../store/quiz/startQuiz';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useStore';

/**
 * Returns a function that starts or resumes a quiz and opens it on the current stack. A selection
 * that matches no question opens in the builder, which explains why.
 */
export function useStartQuiz(method: 'push' | 'replace' = 'push'): (config: QuizConfig) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return config => {
    const quizId = dispatch(startQuiz(config));
    if (quizId !== undefined) navigation[method]('Question', { quizId });
    else if (config.mode === 'custom') navigation[method]('QuizBuilder', config.selection);
  };
}
