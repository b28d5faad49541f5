import type { StaticScreenProps } from '@react-navigation/native';
import { QuizLoader } from '../shared/QuizLoader';
import { QuizResult } from './QuizResult';

export function QuizResultScreen({ route }: StaticScreenProps<{ quizId: string }>) {
  return <QuizLoader quizId={route.params.quizId}>{quiz => <QuizResult quiz={quiz} />}</QuizLoader>;
}
