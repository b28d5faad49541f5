import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '../../../hooks/useStore';
import { markResultShown } from '../../../store/quiz/quizzesSlice';
import { QuizLoader } from '../shared/QuizLoader';
import { QuizResult } from './QuizResult';

export function QuizResultScreen({ route }: StaticScreenProps<{ quizId: string }>) {
  const { quizId } = route.params;
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(markResultShown(quizId));
  }, [dispatch, quizId]);

  return <QuizLoader quizId={quizId}>{quiz => <QuizResult quiz={quiz} />}</QuizLoader>;
}
