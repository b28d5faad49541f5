import type { StaticScreenProps } from '@react-navigation/native';
import { QuizLoader } from '../shared/QuizLoader';
import { QuizPlayer } from './QuizPlayer';

export function QuestionScreen({ route }: StaticScreenProps<{ quizId: string }>) {
  return <QuizLoader quizId={route.params.quizId}>{quiz => <QuizPlayer quiz={quiz} />}</QuizLoader>;
}
