import type { QuizConfig } from '../domain/quiz/quiz';
import { startQuiz } from '../store/quiz/startQuiz';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useStore';

/** Returns a function that starts a quiz and opens it on the current stack. */
export function useStartQuiz(): (config: QuizConfig) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return config => navigation.navigate('Question', { quizId: dispatch(startQuiz(config)) });
}
